import pytest

from haribiyori.accounts.locking import lock_user
from haribiyori.links.service import delete_user_links
from tests.support.clients import read_items
from tests.support.treatment import list_linked_clinic_ids, put_link

NEW_EMAIL = "new@example.com"


async def delete_patient_links(session, *, patient):
    await delete_user_links(session, user=await lock_user(session, patient.id))


async def test_link_survives_email_change(patient, clinic, link, change_email):
    await change_email(patient, NEW_EMAIL)

    assert await list_linked_clinic_ids(patient) == [clinic.id]


async def test_put_with_old_or_new_email_keeps_link(patient, clinic, link, change_email):
    await change_email(patient, NEW_EMAIL)

    links = [await put_link(clinic, email) for email in (patient.email, NEW_EMAIL, patient.email)]

    assert links == [link] * 3


async def test_next_owner_of_old_email_is_not_linked(
    create_patient, patient, clinic, link, change_email, verify_email
):
    await change_email(patient, NEW_EMAIL)
    next_owner = await create_patient(email=patient.email)
    await verify_email(next_owner, patient.email)

    await put_link(clinic, patient.email)

    assert await list_linked_clinic_ids(next_owner) == []


@pytest.mark.parametrize("birth_year", [1990, 1991])
async def test_link_survives_birth_year_correction(patient, clinic, link, birth_year):
    await patient.patch("/me", json={"birthYear": 1991})

    updated_link = await put_link(clinic, patient.email, birthYear=birth_year)

    assert updated_link["linkedAt"] == link["linkedAt"]


async def test_chart_with_other_email_unlinks_patient(patient, clinic, link):
    await put_link(clinic, "someone-else@example.com")

    assert await list_linked_clinic_ids(patient) == []


async def test_chart_with_other_birth_year_unlinks_patient(patient, clinic, link):
    await put_link(clinic, patient.email, birthYear=1958)

    assert await list_linked_clinic_ids(patient) == []


async def test_corrected_chart_links_other_patient(other_patient, clinic, link, verify_email):
    await verify_email(other_patient, other_patient.email)

    corrected_link = await put_link(clinic, other_patient.email)

    assert corrected_link["patient"]["id"] == other_patient.id


async def test_clinic_deletes_link(patient, clinic, link):
    await clinic.delete("/links/chart-1")

    assert await list_linked_clinic_ids(patient) == []


async def test_second_chart_becomes_active_when_first_is_deleted(patient, clinic, link):
    await put_link(clinic, patient.email, "second-chart")

    await clinic.delete("/links/chart-1")

    assert await list_linked_clinic_ids(patient) == [clinic.id]


async def test_second_chart_becomes_active_when_first_is_corrected(patient, clinic, link):
    await put_link(clinic, patient.email, "second-chart")

    await put_link(clinic, "someone-else@example.com")

    assert await list_linked_clinic_ids(patient) == [clinic.id]


async def test_other_clinic_cannot_delete_link(other_clinic, link):
    assert (await other_clinic.delete("/links/chart-1")).status_code == 404


async def test_deletion_removes_every_chart_of_patient(patient, clinic, link, run_transaction):
    await put_link(clinic, patient.email, "duplicate-chart")

    await run_transaction(delete_patient_links, patient=patient)

    assert read_items(await clinic.get("/links")) == []


async def test_deletion_of_unverified_account_keeps_chart(patient, clinic, run_transaction):
    pending_link = await put_link(clinic, patient.email)

    await run_transaction(delete_patient_links, patient=patient)

    assert read_items(await clinic.get("/links")) == [pending_link]
