import asyncio

import pytest

from tests.support.clients import read_error, read_items, read_json
from tests.support.questionnaires import (
    build_questionnaire,
    build_questionnaire_url,
    send_questionnaire,
)


@pytest.fixture
async def questionnaire(patient, confirmed_booking):
    return read_json(await send_questionnaire(patient, confirmed_booking))


@pytest.fixture
async def later_slot(clinic):
    return await clinic.put_slot("15:00")


async def list_announced_booking_ids(clinic):
    events = read_items(await clinic.get("/events"))
    return [event["resourceId"] for event in events if event["type"] == "questionnaire.sent"]


async def test_unsent_questionnaire_is_not_found(patient, confirmed_booking):
    response = await patient.get(build_questionnaire_url(confirmed_booking))

    assert read_error(response) == (404, "not_found")


async def test_patient_reads_sent_questionnaire(patient, confirmed_booking, questionnaire):
    response = await patient.get(build_questionnaire_url(confirmed_booking))

    assert read_json(response) == questionnaire


async def test_booking_shows_sending_time(patient, confirmed_booking, questionnaire):
    booking = await patient.reload_booking(confirmed_booking)

    assert booking["questionnaireSentAt"] == questionnaire["sentAt"]


async def test_clinic_reads_questionnaire_with_booking(clinic, questionnaire):
    [booking] = read_items(await clinic.get("/bookings"))

    assert booking["questionnaire"] == questionnaire


async def test_repeated_request_returns_first_result(patient, confirmed_booking, questionnaire):
    response = await send_questionnaire(patient, confirmed_booking)

    assert read_json(response) == questionnaire


async def test_clinic_gets_one_event_for_concurrent_repeats(patient, clinic, confirmed_booking):
    await asyncio.gather(*(send_questionnaire(patient, confirmed_booking) for _ in range(3)))

    assert await list_announced_booking_ids(clinic) == [confirmed_booking["id"]]


async def test_sent_questionnaire_is_read_only(patient, confirmed_booking, questionnaire):
    edited_body = build_questionnaire(pacemaker="yes")

    response = await send_questionnaire(patient, confirmed_booking, edited_body)

    assert read_error(response) == (409, "questionnaire_already_sent")


async def test_requested_booking_accepts_questionnaire(patient, requested_booking):
    assert (await send_questionnaire(patient, requested_booking)).status_code == 200


async def test_cancelled_booking_refuses_questionnaire(patient, confirmed_booking):
    await patient.cancel_booking(confirmed_booking)

    response = await send_questionnaire(patient, confirmed_booking)

    assert read_error(response) == (409, "booking_status_conflict")


async def test_change_carries_questionnaire_over(
    patient, clinic, confirmed_booking, later_slot, questionnaire
):
    booking = read_json(await patient.change_booking(confirmed_booking, later_slot, clinic.menu))

    response = await patient.get(build_questionnaire_url(booking))

    assert read_json(response) == questionnaire | {"bookingId": booking["id"]}


async def test_questionnaire_sent_during_change_is_carried_over_or_refused(
    patient, clinic, confirmed_booking, later_slot
):
    change_response, send_response = await asyncio.gather(
        patient.change_booking(confirmed_booking, later_slot, clinic.menu),
        send_questionnaire(patient, confirmed_booking),
    )

    read_response = await patient.get(build_questionnaire_url(read_json(change_response)))
    assert (send_response.status_code, read_response.status_code) in [(200, 200), (409, 404)]


async def test_list_starts_with_latest_questionnaire(patient, clinic, later_slot, questionnaire):
    booking = read_json(await patient.book_slot(later_slot, clinic.menu))
    latest_questionnaire = read_json(await send_questionnaire(patient, booking))

    response = await patient.get("/questionnaires")

    assert read_items(response) == [latest_questionnaire, questionnaire]


async def test_other_patient_cannot_read(other_patient, confirmed_booking, questionnaire):
    response = await other_patient.get(build_questionnaire_url(confirmed_booking))

    assert read_error(response) == (404, "not_found")


async def test_other_patient_cannot_list(other_patient, questionnaire):
    assert read_items(await other_patient.get("/questionnaires")) == []


async def test_other_patient_cannot_send(other_patient, confirmed_booking):
    response = await send_questionnaire(other_patient, confirmed_booking)

    assert read_error(response) == (404, "not_found")


async def test_other_clinic_cannot_read(other_clinic, questionnaire):
    response = await other_clinic.get(f"/bookings/{questionnaire['bookingId']}")

    assert read_error(response) == (404, "not_found")


async def test_guest_cannot_read(client, confirmed_booking, questionnaire):
    response = await client.get(build_questionnaire_url(confirmed_booking))

    assert read_error(response) == (401, "unauthorized")
