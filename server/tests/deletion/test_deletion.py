import asyncio

from sqlalchemy import select

from haribiyori.accounts.attempts import VERIFICATION_LIMIT
from haribiyori.accounts.models import User
from haribiyori.waitlist.models import WaitlistEntry
from tests.support.clients import PASSWORD, build_sign_up_request, read_error, read_items
from tests.support.patient_data import create_patient_data
from tests.support.treatment import put_link


async def list_deleted_patient_ids(clinic):
    events = read_items(await clinic.get("/events"))
    return [event["resourceId"] for event in events if event["type"] == "patient.deleted"]


async def test_deletion_sets_request_time(patient, execute_sql):
    await patient.delete("/me")

    assert (await execute_sql(select(User.deletion_requested_at))).scalar_one() is not None


async def test_deletion_revokes_access_token(patient):
    await patient.delete("/me")

    assert read_error(await patient.get("/me")) == (401, "unauthorized")


async def test_deletion_revokes_refresh_token(client, patient):
    await patient.delete("/me")

    response = await client.post("/auth/refresh", json={"refreshToken": patient.refresh_token})
    assert read_error(response) == (401, "unauthorized")


async def test_deleted_account_cannot_log_in(client, patient):
    await patient.delete("/me")

    response = await client.post("/auth/login", json={"email": patient.email, "password": PASSWORD})
    assert read_error(response) == (401, "invalid_credentials")


async def test_deletion_reopens_slots_at_every_clinic(
    patient, clinic, other_clinic, requested_booking
):
    await patient.book_slot(await other_clinic.put_slot("15:00"), other_clinic.menu)

    await patient.delete("/me")

    states = await clinic.list_slot_states() + await other_clinic.list_slot_states()
    assert states == ["open", "open"]


async def test_booking_concurrent_with_deletion_holds_no_slot(patient, clinic, slot):
    await asyncio.gather(patient.delete("/me"), patient.book_slot(slot, clinic.menu))

    assert await clinic.list_slot_states() == ["open"]


async def test_deletion_keeps_booking_of_other_patient(other_patient, clinic, confirmed_booking):
    await other_patient.delete("/me")

    assert await clinic.list_slot_states() == ["booked"]


async def test_deletion_ends_waitlist_entries(verified_patient, clinic, execute_sql):
    await create_patient_data(verified_patient, clinic)

    await verified_patient.delete("/me")

    assert (await execute_sql(select(WaitlistEntry.id))).all() == []


async def test_deletion_ends_links(verified_patient, clinic):
    await put_link(clinic, verified_patient.email)

    await verified_patient.delete("/me")

    assert read_items(await clinic.get("/links")) == []


async def test_clinic_is_notified_once(verified_patient, clinic):
    await create_patient_data(verified_patient, clinic)

    await verified_patient.delete("/me")

    assert await list_deleted_patient_ids(clinic) == [verified_patient.id]


async def test_clinic_with_only_link_is_notified(verified_patient, clinic):
    await put_link(clinic, verified_patient.email)

    await verified_patient.delete("/me")

    assert await list_deleted_patient_ids(clinic) == [verified_patient.id]


async def test_favorite_clinic_is_not_notified(patient, clinic):
    await patient.put(f"/favorites/{clinic.id}")

    await patient.delete("/me")

    assert await list_deleted_patient_ids(clinic) == []


async def test_new_account_with_same_email_inherits_no_records(
    verified_patient, clinic, create_patient, outbox
):
    await create_patient_data(verified_patient, clinic)
    await verified_patient.delete("/me")

    new_patient = await create_patient(email=verified_patient.email)
    request = {"verificationCode": await outbox.read_latest_code(new_patient.email)}
    (await new_patient.post("/auth/verify-email", json=request)).raise_for_status()

    assert read_items(await new_patient.get("/records")) == []


async def test_repeated_sign_up_and_deletion_is_rate_limited(client, create_patient):
    request = build_sign_up_request()
    for _ in range(VERIFICATION_LIMIT.max_attempt_count):
        await (await create_patient(**request)).delete("/me")

    assert read_error(await client.post("/auth/signup", json=request)) == (429, "rate_limited")
