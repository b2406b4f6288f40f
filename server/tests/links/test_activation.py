import asyncio

import pytest
from sqlalchemy import text

from haribiyori.links import service
from haribiyori.links.schemas import LinkWrite
from tests.support.clients import read_invalid_fields, read_items
from tests.support.treatment import list_linked_clinic_ids, put_link

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event = 'advisory'"
)


async def wait_until_blocked_or_done(task, execute_sql):
    while not task.done() and not (await execute_sql(COUNT_BLOCKED_SESSIONS)).scalar():
        await asyncio.wait([task], timeout=0.01)


async def test_active_link_has_patient_summary(patient, link):
    expected = {"id": patient.id, "displayName": "Test Patient", "birthYear": 1990, "sex": "f"}

    assert (link["status"], link["patient"]) == ("active", expected)


async def test_typed_email_matches_clean_form(create_patient, clinic, verify_email):
    patient = await create_patient(email="hana@example.com")
    await verify_email(patient, patient.email)

    link = await put_link(clinic, " Hana＠Example.com ", birthYear="１９９０")

    assert link["status"] == "active"


async def test_registration_may_precede_sign_up(create_patient, clinic, verify_email):
    await put_link(clinic, "hana@example.com")
    patient = await create_patient(email="hana@example.com")

    await verify_email(patient, patient.email)

    assert await list_linked_clinic_ids(patient) == [clinic.id]


async def test_verification_during_uncommitted_registration_links(
    app, patient, clinic, verify_email, execute_sql
):
    request = LinkWrite(email=patient.email, birth_year=1990)

    async with app.state.resources.open_transaction() as session:
        await service.put_link(session, clinic_id=clinic.id, external_id="chart", request=request)
        verification = asyncio.create_task(verify_email(patient, patient.email))
        await wait_until_blocked_or_done(verification, execute_sql)
    await verification

    assert await list_linked_clinic_ids(patient) == [clinic.id]


async def test_unverified_account_is_not_linked(patient, clinic):
    await put_link(clinic, patient.email)

    assert await list_linked_clinic_ids(patient) == []


async def test_verification_ignores_chart_with_other_birth_year(patient, clinic, verify_email):
    await put_link(clinic, patient.email, birthYear=1958)

    await verify_email(patient, patient.email)

    assert await list_linked_clinic_ids(patient) == []


async def test_corrected_birth_year_links(verified_patient, clinic):
    await put_link(clinic, verified_patient.email, birthYear=1958)

    await verified_patient.patch("/me", json={"birthYear": 1958})

    assert await list_linked_clinic_ids(verified_patient) == [clinic.id]


async def test_corrected_birth_year_needs_verified_email(patient, clinic):
    await put_link(clinic, patient.email, birthYear=1958)

    await patient.patch("/me", json={"birthYear": 1958})

    assert await list_linked_clinic_ids(patient) == []


async def test_pending_link_does_not_reveal_account(verified_patient, other_patient, clinic):
    expected = await put_link(clinic, "no-account@example.com")

    unverified_link = await put_link(clinic, other_patient.email)
    other_year_link = await put_link(clinic, verified_patient.email, birthYear=1958)

    assert unverified_link == other_year_link == expected


async def test_repeated_put_emits_one_activation_event(patient, clinic, link):
    await put_link(clinic, patient.email)

    events = read_items(await clinic.get("/events"))

    assert [(event["type"], event["resourceId"]) for event in events] == [
        ("link.activated", link["id"])
    ]


async def test_clinic_finds_link_of_event(clinic, link):
    await put_link(clinic, "no-account@example.com", "chart-2")

    assert read_items(await clinic.get("/links", params={"id": link["id"]})) == [link]


async def test_duplicate_chart_stays_pending(patient, clinic, verify_email):
    await put_link(clinic, patient.email, "chart-1")
    await put_link(clinic, patient.email, "chart-2")

    await verify_email(patient, patient.email)

    links = read_items(await clinic.get("/links"))
    assert [link["status"] for link in links] == ["active", "pending"]


async def test_other_clinic_lists_no_link(other_clinic, link):
    assert read_items(await other_clinic.get("/links")) == []


async def test_other_patient_lists_no_link(other_patient, link):
    assert await list_linked_clinic_ids(other_patient) == []


@pytest.mark.parametrize(
    ("field_name", "value"), [("email", "hana"), ("birthYear", 58), ("progressIntervalDays", 0)]
)
async def test_invalid_field_is_named(clinic, field_name, value):
    request = {"email": "hana@example.com", "birthYear": 1990, field_name: value}

    assert read_invalid_fields(await clinic.put("/links/chart-1", json=request)) == [field_name]
