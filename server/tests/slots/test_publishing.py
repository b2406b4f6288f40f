from datetime import timedelta

import pytest

from haribiyori.slots.publishing import delete_past_slots
from tests.support.clients import (
    build_slot,
    build_tokyo_time,
    format_wall_time,
    read_error,
    read_invalid_fields,
    read_items,
)


def build_batch(slot_count):
    first_start = build_tokyo_time("00:00")
    starts = [first_start + timedelta(minutes=30 * index) for index in range(slot_count)]
    items = [build_slot("00:00", externalId=str(start), start=str(start)) for start in starts]
    return {"items": items}


async def test_republishing_moves_open_slot(clinic, slot):
    moved_slot = await clinic.put_slot("12:00", externalId=slot["externalId"])

    assert (moved_slot["id"], format_wall_time(moved_slot["start"])) == (slot["id"], "12:00")


async def test_republishing_leaves_booked_slot_unchanged(clinic, slot, confirmed_booking):
    stored_slot = await clinic.put_slot("12:00", externalId=slot["externalId"])

    assert stored_slot == slot | {"state": "booked"}


async def test_republishing_reopens_withdrawn_slot(clinic, slot):
    await clinic.delete(f"/slots/{slot['externalId']}")

    assert await clinic.put_slot("10:00") == slot


async def test_batch_of_5000_is_stored(clinic):
    assert len(read_items(await clinic.put("/slots", json=build_batch(5000)))) == 5000


async def test_batch_of_5001_is_refused(clinic):
    assert read_invalid_fields(await clinic.put("/slots", json=build_batch(5001))) == ["items"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("start", "2027-03-10T10:00:00"), ("staffExternalId", "unknown"), ("minutes", 0)],
)
async def test_invalid_item_is_named(clinic, field_name, value):
    items = [build_slot("10:00"), build_slot("11:00", **{field_name: value})]

    response = await clinic.put("/slots", json={"items": items})

    assert read_invalid_fields(response) == [f"items.1.{field_name}"]


async def test_overlapping_slots_of_one_practitioner_are_refused(clinic, slot):
    response = await clinic.put("/slots", json={"items": [build_slot("10:15")]})

    assert read_error(response) == (409, "slot_overlap")


async def test_refused_batch_stores_nothing(clinic):
    items = [build_slot("09:00"), build_slot("10:00"), build_slot("10:15")]

    await clinic.put("/slots", json={"items": items})

    assert await clinic.list_slot_states() == []


async def test_booked_slot_cannot_be_withdrawn(clinic, slot, confirmed_booking):
    assert read_error(await clinic.delete(f"/slots/{slot['externalId']}")) == (409, "slot_taken")


async def test_job_deletes_only_past_slots(clinic, slot, run_transaction, time_machine):
    future_slot = await clinic.put_slot("10:00", day_offset=5)
    time_machine.move_to(build_tokyo_time("10:00", day_offset=4).timestamp())

    await run_transaction(delete_past_slots)

    assert read_items(await clinic.get("/slots")) == [future_slot]


async def test_slot_with_slash_in_external_id_can_be_withdrawn(clinic):
    await clinic.put_slot("10:00", externalId="2027/01/09")

    await clinic.delete("/slots/2027%2F01%2F09")

    assert await clinic.list_slot_states() == []
