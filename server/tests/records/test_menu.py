import pytest

from tests.support.clients import build_tokyo_time, read_items, read_json
from tests.support.treatment import put_record


async def get_menu_id(patient):
    return read_items(await patient.get("/records"))[0]["menuId"]


@pytest.fixture
async def later_booking(patient, clinic, hour_menu, confirmed_booking):
    slots = await clinic.put_slots("10:00", "10:30", day_offset=5)
    return read_json(await patient.book_slot(slots[0], hour_menu))


async def test_menu_comes_from_booking_of_treatment(patient, clinic, later_booking):
    await put_record(clinic, patient, date=build_tokyo_time("10:20").isoformat())

    assert await get_menu_id(patient) == clinic.menu["id"]


async def test_menu_defaults_to_last_booking(patient, hour_menu, later_booking, record):
    assert await get_menu_id(patient) == hour_menu["id"]


async def test_cancelled_booking_is_ignored(patient, clinic, later_booking, record):
    await patient.cancel_booking(later_booking)

    assert await get_menu_id(patient) == clinic.menu["id"]


async def test_menu_is_null_without_own_booking(patient, other_patient, clinic, slot, record):
    await other_patient.book_slot(slot, clinic.menu)

    assert await get_menu_id(patient) is None
