import pytest

from tests.support.clients import read_error, read_json


async def book_hourly_slots(patient, clinic, slot_count):
    for slot in await clinic.put_slots(
        *(f"{hour:02d}:00" for hour in range(slot_count)), day_offset=2
    ):
        read_json(await patient.book_slot(slot, clinic.menu))


@pytest.mark.parametrize(
    ("wall_time", "expected"), [("10:30", (409, "booking_overlap")), ("11:00", (201, None))]
)
async def test_overlap_with_own_booking_at_other_clinic(
    patient, clinic, other_clinic, slot, hour_menu, wall_time, expected
):
    await clinic.put_slot("10:30")
    await patient.book_slot(slot, hour_menu)

    response = await patient.book_slot(await other_clinic.put_slot(wall_time), other_clinic.menu)

    assert read_error(response) == expected


async def test_fourth_open_request_at_one_clinic_is_refused(patient, clinic, slot):
    await clinic.put_profile(autoConfirm=False)
    await book_hourly_slots(patient, clinic, 3)

    assert read_error(await patient.book_slot(slot, clinic.menu)) == (409, "booking_limit_exceeded")


async def test_21st_upcoming_booking_is_refused(patient, clinic, slot):
    await book_hourly_slots(patient, clinic, 20)

    assert read_error(await patient.book_slot(slot, clinic.menu)) == (409, "booking_limit_exceeded")
