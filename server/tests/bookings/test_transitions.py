import pytest

from haribiyori.bookings.transitions import expire_next_request
from tests.support.clients import read_error, read_json


async def test_cancel_reopens_slot(patient, clinic, confirmed_booking):
    await patient.cancel_booking(confirmed_booking)

    assert await clinic.list_slot_states() == ["open"]


async def test_repeated_cancel_leaves_next_booking_of_slot(
    patient, other_patient, clinic, slot, confirmed_booking
):
    await patient.cancel_booking(confirmed_booking)
    await other_patient.book_slot(slot, clinic.menu)

    read_json(await patient.cancel_booking(confirmed_booking))

    assert await clinic.list_slot_states() == ["booked"]


async def test_started_booking_cannot_be_cancelled(patient, confirmed_booking, start_bookings):
    await start_bookings()

    assert read_error(await patient.cancel_booking(confirmed_booking)) == (409, "booking_started")


@pytest.mark.parametrize(
    ("decision", "expected"),
    [("confirm", ("confirmed", ["booked"])), ("decline", ("cancelled", ["open"]))],
)
async def test_decision_updates_booking_and_slot(clinic, requested_booking, decision, expected):
    booking = read_json(await clinic.decide_booking(requested_booking, decision))

    assert (booking["status"], await clinic.list_slot_states()) == expected


async def test_decline_cancels_confirmed_booking(clinic, confirmed_booking):
    booking = read_json(await clinic.decide_booking(confirmed_booking, "decline"))

    assert booking["cancelReason"] == "clinic"


@pytest.mark.parametrize(
    ("decision", "status"), [("complete", "completed"), ("no-show", "no_show")]
)
async def test_clinic_records_outcome(clinic, confirmed_booking, start_bookings, decision, status):
    await start_bookings()

    assert read_json(await clinic.decide_booking(confirmed_booking, decision))["status"] == status


async def test_outcome_before_start_is_refused(clinic, confirmed_booking):
    response = await clinic.decide_booking(confirmed_booking, "no-show")

    assert read_error(response) == (409, "booking_not_started")


async def test_unanswered_request_expires_at_its_start(
    patient, requested_booking, start_bookings, run_transaction
):
    await start_bookings()

    await run_transaction(expire_next_request)

    assert (await patient.reload_booking(requested_booking))["cancelReason"] == "expired"


async def test_future_request_does_not_expire(requested_booking, run_transaction):
    assert await run_transaction(expire_next_request) is False


async def test_expiry_is_mailed(
    verified_patient, requested_booking, start_bookings, run_transaction, outbox
):
    await start_bookings()

    await run_transaction(expire_next_request)

    assert "has expired" in (await outbox.list_subjects(verified_patient.email))[-1]


@pytest.mark.parametrize(("decision", "word"), [("confirm", "confirmed"), ("decline", "declined")])
async def test_decision_is_mailed(
    verified_patient, clinic, requested_booking, outbox, decision, word
):
    await clinic.decide_booking(requested_booking, decision)

    assert word in (await outbox.list_subjects(verified_patient.email))[-1]


async def test_decision_is_not_mailed_to_unverified_email(
    patient, clinic, requested_booking, outbox
):
    await clinic.decide_booking(requested_booking, "confirm")

    assert await outbox.list_subjects(patient.email) == ["Haribiyori: Verify your e-mail"]
