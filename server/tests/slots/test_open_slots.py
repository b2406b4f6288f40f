import pytest

from haribiyori.slots.schemas import OpenSlotPage
from tests.support.clients import (
    build_tokyo_time,
    format_wall_time,
    read_error,
    read_items,
    read_json,
)


@pytest.fixture
def list_open_times(client, clinic):
    async def fetch_times(caller=client, **parameters):
        response = await caller.get(f"/clinics/{clinic.id}/slots", params=parameters)
        return [format_wall_time(slot["start"]) for slot in read_items(response)]

    return fetch_times


async def test_response_equals_serialized_schema(client, clinic, slot):
    body = read_json(await client.get(f"/clinics/{clinic.id}/slots"))

    assert body == OpenSlotPage.model_validate(body).model_dump(mode="json", by_alias=True)


async def test_start_keeps_fractional_seconds(client, clinic):
    published_slot = await clinic.put_slot("10:00:00.123456")

    [open_slot] = read_items(await client.get(f"/clinics/{clinic.id}/slots"))

    assert open_slot["start"] == published_slot["start"]


async def test_minutes_is_length_of_slot(client, clinic):
    await clinic.put_slot("10:00", minutes=90)

    [open_slot] = read_items(await client.get(f"/clinics/{clinic.id}/slots"))

    assert open_slot["minutes"] == 90


async def test_today_uses_clinic_time_zone(client, clinic, time_machine):
    now = build_tokyo_time("01:00")
    time_machine.move_to(now.timestamp())

    page = read_json(await client.get(f"/clinics/{clinic.id}/slots"))

    assert page["today"] == now.date().isoformat()


async def test_menu_of_other_clinic_is_not_found(client, clinic, other_clinic):
    response = await client.get(
        f"/clinics/{clinic.id}/slots", params={"menuId": other_clinic.menu["id"]}
    )

    assert read_error(response) == (404, "not_found")


async def test_long_menu_needs_consecutive_slots(clinic, hour_menu, list_open_times):
    await clinic.put_slots("10:00", "10:30", "11:30")

    assert await list_open_times(menuId=hour_menu["id"]) == ["10:00"]


async def test_start_before_taken_slot_is_not_offered(patient, clinic, hour_menu, list_open_times):
    _, second_slot = await clinic.put_slots("10:00", "10:30")
    await patient.book_slot(second_slot, clinic.menu)

    assert await list_open_times(menuId=hour_menu["id"]) == []


async def test_menu_does_not_span_practitioners(
    clinic, slot, female_staff, hour_menu, list_open_times
):
    await clinic.put_slot("10:30", staff_external_id="staff-2")

    assert await list_open_times(menuId=hour_menu["id"]) == []


async def test_menu_spans_slots_without_practitioner(clinic, hour_menu, list_open_times):
    await clinic.put_slots("10:00", "10:30", staff_external_id=None)

    assert await list_open_times(menuId=hour_menu["id"]) == ["10:00"]


async def test_time_of_two_practitioners_appears_once(clinic, slot, female_staff, list_open_times):
    await clinic.put_slot("10:00", staff_external_id="staff-2")

    assert await list_open_times() == ["10:00"]


async def test_staff_filter(clinic, slot, female_staff, list_open_times):
    await clinic.put_slot("15:00", staff_external_id="staff-2")

    assert await list_open_times(staffId=female_staff["id"]) == ["15:00"]


async def test_female_filter(clinic, slot, female_staff, list_open_times):
    await clinic.put_slot("15:00", staff_external_id="staff-2")

    assert await list_open_times(female=True) == ["15:00"]


async def test_start_within_30_minutes_is_not_offered(clinic, list_open_times, time_machine):
    await clinic.put_slots("10:00", "10:30")
    time_machine.move_to(build_tokyo_time("09:31").timestamp())

    assert await list_open_times() == ["10:30"]


async def test_list_ends_after_14_days(clinic, list_open_times):
    await clinic.put_slot("23:30", day_offset=13)
    await clinic.put_slot("00:00", day_offset=14)

    assert await list_open_times() == ["23:30"]


async def test_excluded_booking_counts_as_open(patient, confirmed_booking, list_open_times):
    assert await list_open_times(patient, excludeBookingId=confirmed_booking["id"]) == ["10:00"]


async def test_booking_of_other_patient_cannot_be_excluded(
    other_patient, clinic, confirmed_booking
):
    response = await other_patient.get(
        f"/clinics/{clinic.id}/slots", params={"excludeBookingId": confirmed_booking["id"]}
    )

    assert read_error(response) == (404, "not_found")
