import asyncio
from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from haribiyori.waitlist.models import WaitlistEntry
from haribiyori.waitlist.service import delete_past_entries
from tests.support.clients import read_error, read_invalid_fields, read_items, read_json


async def list_entries(patient):
    return read_items(await patient.get("/waitlist"))


async def test_entry_is_listed(patient, clinic, join_waitlist):
    entry = read_json(await join_waitlist(staffId=clinic.staff["id"]))

    assert await list_entries(patient) == [entry]


async def test_entry_is_hidden_from_another_patient(other_patient, entry):
    assert await list_entries(other_patient) == []


async def test_repeated_join_keeps_one_entry(patient, entry, join_waitlist):
    repeated_entry = read_json(await join_waitlist())

    assert await list_entries(patient) == [repeated_entry]


async def test_removed_entry_leaves_list(patient, entry):
    await patient.delete(f"/waitlist/{entry['id']}")

    assert await list_entries(patient) == []


async def test_another_patient_cannot_remove_entry(other_patient, entry):
    assert read_error(await other_patient.delete(f"/waitlist/{entry['id']}")) == (404, "not_found")


@pytest.mark.parametrize("day_offset", [-1, 14])
async def test_date_outside_bookable_days_is_refused(join_waitlist, day_offset):
    assert read_invalid_fields(await join_waitlist(day_offset)) == ["date"]


@pytest.mark.parametrize("field", ["clinicId", "menuId", "staffId"])
async def test_unknown_id_is_not_found(join_waitlist, field):
    assert read_error(await join_waitlist(**{field: str(uuid4())})) == (404, "not_found")


async def test_menu_of_another_clinic_is_not_found(other_clinic, join_waitlist):
    assert read_error(await join_waitlist(menuId=other_clinic.menu["id"])) == (404, "not_found")


async def test_concurrent_joins_stop_at_ten_entries(join_waitlist):
    responses = await asyncio.gather(*(join_waitlist(day_offset) for day_offset in range(1, 13)))

    assert Counter(map(read_error, responses)) == {
        (201, None): 10,
        (409, "waitlist_limit_exceeded"): 2,
    }


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(1, 1), (2, 0)])
async def test_entry_ends_with_its_day(patient, entry, execute_sql, elapsed_days, expected_count):
    await execute_sql(update(WaitlistEntry).values(date=WaitlistEntry.date - elapsed_days))

    assert len(await list_entries(patient)) == expected_count


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(1, 1), (4, 0)])
async def test_job_deletes_only_past_entries(
    entry, execute_sql, run_transaction, elapsed_days, expected_count
):
    await execute_sql(update(WaitlistEntry).values(date=WaitlistEntry.date - elapsed_days))

    await run_transaction(delete_past_entries)

    assert len((await execute_sql(select(WaitlistEntry.id))).all()) == expected_count


@pytest.mark.parametrize(("day_offset", "expected_count"), [(1, 0), (2, 1)])
async def test_only_booking_for_its_day_ends_entry(
    patient, clinic, entry, day_offset, expected_count
):
    slot = await clinic.put_slot("08:00", day_offset=day_offset)

    read_json(await patient.book_slot(slot, clinic.menu))

    assert len(await list_entries(patient)) == expected_count


async def test_entry_stays_ended_after_cancel(patient, clinic, entry, slot):
    booking = read_json(await patient.book_slot(slot, clinic.menu))

    await patient.cancel_booking(booking)

    assert await list_entries(patient) == []


async def test_booking_at_another_clinic_keeps_entry(patient, other_clinic, entry):
    read_json(await patient.book_slot(await other_clinic.put_slot("10:00"), other_clinic.menu))

    assert await list_entries(patient) == [entry]


async def test_booking_before_joining_keeps_entry(patient, confirmed_booking, join_waitlist):
    entry = read_json(await join_waitlist())

    assert await list_entries(patient) == [entry]


async def test_entry_ends_with_its_menu(patient, clinic, entry):
    await clinic.delete("/menus/menu-1")

    assert await list_entries(patient) == []


async def test_entry_ends_with_its_practitioner(patient, clinic, join_waitlist):
    read_json(await join_waitlist(staffId=clinic.staff["id"]))

    await clinic.delete("/staff/staff-1")

    assert await list_entries(patient) == []
