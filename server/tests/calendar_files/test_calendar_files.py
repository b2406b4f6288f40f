import pytest
import vobject

from tests.support.clients import build_tokyo_time, read_error, read_json


async def get_calendar_file(patient, booking):
    return await patient.get(f"/bookings/{booking['id']}/calendar.ics")


async def read_event(patient, booking):
    response = await get_calendar_file(patient, booking)
    return vobject.readOne(response.text, validate=True).vevent


@pytest.mark.parametrize(
    "name", ["はり,きゅう; あおば鍼灸院", "恵比寿駅前, 鍼灸; マッサージ治療院" * 5]
)
async def test_independent_parser_reads_clinic_name(patient, clinic, confirmed_booking, name):
    await clinic.put_profile(name=name)

    assert (await read_event(patient, confirmed_booking)).summary.value == name


async def test_address_with_line_break_stays_one_value(patient, clinic, confirmed_booking):
    address = "恵比寿2-4-1\nあおばビル; 3F, 4F"
    await clinic.put_profile(address=address)

    assert (await read_event(patient, confirmed_booking)).location.value == address


async def test_event_spans_booking(patient, confirmed_booking):
    event = await read_event(patient, confirmed_booking)

    assert event.dtstart.value == build_tokyo_time("10:00")
    assert event.dtend.value == build_tokyo_time("10:30")


async def test_file_has_no_menu_or_note(patient, clinic, slot):
    menu = await clinic.put_menu(name="Migraine care")
    booking = read_json(await patient.book_slot(slot, menu, note="Migraine since May"))

    assert "Migraine" not in (await read_event(patient, booking)).serialize()


async def test_change_keeps_uid_and_raises_sequence(patient, clinic, confirmed_booking):
    original = await read_event(patient, confirmed_booking)
    later_slot = await clinic.put_slot("15:00")

    response = await patient.change_booking(confirmed_booking, later_slot, clinic.menu)

    changed = await read_event(patient, read_json(response))
    assert changed.uid.value == original.uid.value
    assert (original.sequence.value, changed.sequence.value) == ("0", "1")


async def test_request_has_no_file(patient, requested_booking):
    response = await get_calendar_file(patient, requested_booking)

    assert read_error(response) == (409, "booking_status_conflict")


async def test_booking_of_another_patient_is_not_found(other_patient, confirmed_booking):
    response = await get_calendar_file(other_patient, confirmed_booking)

    assert read_error(response) == (404, "not_found")
