from uuid import uuid4

import pytest

from tests.support.clients import read_error, read_invalid_fields, read_json


@pytest.fixture
async def later_slot(clinic):
    return await clinic.put_slot("15:00")


async def test_change_moves_booking_to_new_slot(patient, clinic, confirmed_booking, later_slot):
    await patient.change_booking(confirmed_booking, later_slot, clinic.menu)

    assert await clinic.list_slot_states() == ["open", "booked"]


async def test_change_cancels_old_booking(patient, clinic, confirmed_booking, later_slot):
    await patient.change_booking(confirmed_booking, later_slot, clinic.menu)

    old_booking = await patient.reload_booking(confirmed_booking)
    assert (old_booking["status"], old_booking["cancelReason"]) == ("cancelled", "changed")


async def test_change_can_overlap_own_slots(patient, clinic, slot, hour_menu):
    second_slot, _ = await clinic.put_slots("10:30", "11:00")
    booking = read_json(await patient.book_slot(slot, hour_menu))

    await patient.change_booking(booking, second_slot, hour_menu)

    assert await clinic.list_slot_states() == ["open", "booked", "booked"]


@pytest.mark.parametrize("field_name", ["note", "visitId"])
async def test_change_carries_over_field(patient, clinic, slot, later_slot, field_name):
    booking = read_json(await patient.book_slot(slot, clinic.menu, note="First visit"))

    response = await patient.change_booking(booking, later_slot, clinic.menu)

    assert read_json(response)[field_name] == booking[field_name]


async def test_change_to_taken_slot_keeps_old_booking(
    patient, other_patient, clinic, confirmed_booking, later_slot
):
    await other_patient.book_slot(later_slot, clinic.menu)

    await patient.change_booking(confirmed_booking, later_slot, clinic.menu)

    assert await patient.reload_booking(confirmed_booking) == confirmed_booking


async def test_retried_change_returns_same_booking(patient, clinic, confirmed_booking, later_slot):
    arguments = (confirmed_booking, later_slot, clinic.menu)
    key = uuid4()
    lost_response = await patient.change_booking(*arguments, idempotency_key=key)

    response = await patient.change_booking(*arguments, idempotency_key=key)

    assert read_json(response) == read_json(lost_response)


async def test_null_coupon_is_another_body_than_omitted_coupon(
    patient, clinic, confirmed_booking, later_slot
):
    arguments = (confirmed_booking, later_slot, clinic.menu)
    key = uuid4()
    await patient.change_booking(*arguments, idempotency_key=key)

    response = await patient.change_booking(*arguments, idempotency_key=key, couponId=None)

    assert read_error(response) == (409, "idempotency_key_reused")


async def test_cancelled_booking_cannot_be_changed(patient, clinic, confirmed_booking, later_slot):
    await patient.cancel_booking(confirmed_booking)

    response = await patient.change_booking(confirmed_booking, later_slot, clinic.menu)

    assert read_error(response) == (409, "booking_status_conflict")


async def test_change_cannot_move_to_other_clinic(patient, other_clinic, confirmed_booking):
    slot = await other_clinic.put_slot("15:00")

    response = await patient.change_booking(confirmed_booking, slot, other_clinic.menu)

    assert read_invalid_fields(response) == ["slotId"]
