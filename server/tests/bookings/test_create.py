import json
from datetime import timedelta
from uuid import uuid4

import pytest

from haribiyori.clock import get_now
from tests.support.clients import read_error, read_invalid_fields, read_json


async def test_autoconfirm_books_the_slot(clinic, confirmed_booking):
    assert (confirmed_booking["status"], await clinic.list_slot_states()) == (
        "confirmed",
        ["booked"],
    )


async def test_request_holds_the_slot(clinic, requested_booking):
    assert (requested_booking["status"], await clinic.list_slot_states()) == ("requested", ["held"])


async def test_long_menu_takes_consecutive_slots(patient, clinic, slot, hour_menu):
    await clinic.put_slots("10:30", "11:00")

    await patient.book_slot(slot, hour_menu)

    assert await clinic.list_slot_states() == ["booked", "booked", "open"]


async def test_long_menu_into_taken_slot_holds_nothing(
    patient, other_patient, clinic, slot, hour_menu
):
    await other_patient.book_slot(await clinic.put_slot("10:30"), clinic.menu)

    response = await patient.book_slot(slot, hour_menu)

    assert read_error(response) == (409, "slot_taken")
    assert await clinic.list_slot_states() == ["open", "booked"]


@pytest.mark.parametrize("preference", ["any", "female"])
async def test_preference_takes_another_free_practitioner(
    other_patient, clinic, slot, confirmed_booking, female_staff, preference
):
    await clinic.put_slot("10:00", staff_external_id="staff-2")

    response = await other_patient.book_slot(slot, clinic.menu, staffPreference=preference)

    assert read_json(response)["staffId"] == female_staff["id"]


async def test_named_practitioner_is_not_replaced(
    other_patient, clinic, slot, confirmed_booking, female_staff
):
    await clinic.put_slot("10:00", staff_external_id="staff-2")

    assert read_error(await other_patient.book_slot(slot, clinic.menu)) == (409, "slot_taken")


async def test_female_preference_refuses_male_practitioner(patient, clinic, slot):
    response = await patient.book_slot(slot, clinic.menu, staffPreference="female")

    assert read_error(response) == (409, "slot_taken")


async def test_withdrawn_slot_is_taken(patient, clinic, slot):
    await clinic.delete(f"/slots/{slot['externalId']}")

    assert read_error(await patient.book_slot(slot, clinic.menu)) == (409, "slot_taken")


async def test_slot_moved_since_patient_saw_it_is_taken(patient, clinic, slot):
    await clinic.put_slot("12:00", externalId=slot["externalId"])

    response = await patient.book_slot(slot, clinic.menu, expectedStart=slot["start"])

    assert read_error(response) == (409, "slot_taken")


async def test_slot_within_30_minutes_is_refused(patient, clinic):
    slot = await clinic.put_slot("00:00", start=str(get_now() + timedelta(minutes=29)))

    assert read_error(await patient.book_slot(slot, clinic.menu)) == (409, "slot_too_soon")


async def test_archived_menu_is_refused(patient, clinic, slot):
    await clinic.delete("/menus/menu-1")

    assert read_error(await patient.book_slot(slot, clinic.menu)) == (409, "menu_unavailable")


async def test_menu_of_other_clinic_is_not_found(patient, other_clinic, slot):
    assert read_error(await patient.book_slot(slot, other_clinic.menu)) == (404, "not_found")


async def test_booking_keeps_menu_as_booked(patient, clinic, confirmed_booking):
    await clinic.put_menu(name="Renamed", minutes=45, priceYen=9900)

    assert await patient.reload_booking(confirmed_booking) == confirmed_booking


async def test_retry_with_same_key_returns_same_booking(patient, clinic, slot):
    key = uuid4()
    lost_response = await patient.book_slot(slot, clinic.menu, idempotency_key=key)

    response = await patient.book_slot(slot, clinic.menu, idempotency_key=key)

    assert read_json(response) == read_json(lost_response)


async def test_same_key_with_other_body_is_refused(patient, clinic, slot):
    key = uuid4()
    await patient.book_slot(slot, clinic.menu, idempotency_key=key)

    response = await patient.book_slot(slot, clinic.menu, idempotency_key=key, note="Edited")

    assert read_error(response) == (409, "idempotency_key_reused")


async def test_note_of_500_emoji_is_accepted(patient, clinic, slot):
    response = await patient.book_slot(slot, clinic.menu, note="😀" * 500)

    assert read_json(response)["note"] == "😀" * 500


@pytest.mark.parametrize(
    "note", ["a" * 501, "a\x00b", "a\ud800b"], ids=["long", "nul", "surrogate"]
)
async def test_invalid_note_is_named(patient, clinic, slot, note):
    response = await patient.post(
        "/bookings",
        content=json.dumps({"slotId": slot["id"], "menuId": clinic.menu["id"], "note": note}),
        headers={"Idempotency-Key": str(uuid4()), "Content-Type": "application/json"},
    )

    assert read_invalid_fields(response) == ["note"]
