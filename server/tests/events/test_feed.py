import asyncio

from tests.support.clients import read_items, read_json


async def test_events_are_listed_in_order(patient, clinic, confirmed_booking):
    await patient.cancel_booking(confirmed_booking)

    events = read_items(await clinic.get("/events"))

    assert [event["type"] for event in events] == ["booking.created", "booking.cancelled"]


async def test_cursor_resumes_after_last_event(patient, clinic, confirmed_booking):
    cursor = read_json(await clinic.get("/events"))["nextCursor"]
    await patient.cancel_booking(confirmed_booking)

    events = read_items(await clinic.get("/events", params={"cursor": cursor}))

    assert [event["type"] for event in events] == ["booking.cancelled"]


async def test_empty_page_keeps_cursor(clinic, confirmed_booking):
    cursor = read_json(await clinic.get("/events"))["nextCursor"]

    page = read_json(await clinic.get("/events", params={"cursor": cursor}))

    assert page == {"items": [], "nextCursor": cursor}


async def test_concurrent_events_have_gapless_sequence(create_patient, clinic):
    slots = await clinic.put_slots("10:00", "11:00", "12:00", "13:00")
    requests = [(await create_patient()).book_slot(slot, clinic.menu) for slot in slots]

    await asyncio.gather(*requests)

    assert [event["sequence"] for event in read_items(await clinic.get("/events"))] == [1, 2, 3, 4]


async def test_other_clinic_reads_no_event(other_clinic, confirmed_booking):
    assert read_items(await other_clinic.get("/events")) == []
