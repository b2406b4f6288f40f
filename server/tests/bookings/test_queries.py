import pytest

from tests.support.clients import format_wall_time, read_error, read_items


@pytest.mark.parametrize(
    ("period", "expected"), [("upcoming", ["11:00", "12:00"]), ("past", ["10:00"])]
)
async def test_period_splits_active_from_cancelled(
    patient, clinic, confirmed_booking, period, expected
):
    await patient.cancel_booking(confirmed_booking)
    for slot in await clinic.put_slots("12:00", "11:00"):
        await patient.book_slot(slot, clinic.menu)

    bookings = read_items(await patient.get("/bookings", params={"period": period}))

    assert [format_wall_time(booking["start"]) for booking in bookings] == expected


async def test_booking_of_other_patient_is_not_found(other_patient, confirmed_booking):
    response = await other_patient.get(f"/bookings/{confirmed_booking['id']}")

    assert read_error(response) == (404, "not_found")


async def test_other_clinic_lists_no_booking(other_clinic, confirmed_booking):
    assert read_items(await other_clinic.get("/bookings")) == []


async def test_clinic_sees_patient_without_email(clinic, confirmed_booking):
    [booking] = read_items(await clinic.get("/bookings"))

    assert set(booking["patient"]) == {"id", "displayName", "birthYear", "sex"}
