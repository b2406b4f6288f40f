import asyncio

import pytest

from tests.support.chat import list_messages, list_texts, open_thread


async def test_send_is_acknowledged_with_stored_message(patient, patient_socket, thread):
    acknowledgement = await patient_socket.send_message(thread)

    assert await list_messages(patient, thread) == [acknowledgement]


async def test_both_sides_receive_new_message(patient_socket, clinic_socket, thread):
    message = await patient_socket.send_message(thread)

    assert await clinic_socket.receive_event("message:new") == message
    assert await patient_socket.receive_event("message:new") == message


async def test_other_patient_receives_only_own_messages(
    connect_socket, other_patient, clinic, clinic_socket, thread
):
    other_socket = await connect_socket(other_patient.token)
    await clinic_socket.send_message(thread)

    own_message = await clinic_socket.send_message(await open_thread(other_patient, clinic))

    assert await other_socket.receive_event("message:new") == own_message


async def test_recipient_receives_unread_count(patient_socket, clinic_socket, thread):
    await clinic_socket.send_message(thread)

    event = await patient_socket.receive_event("thread:unread")

    assert event == {"threadId": thread["id"], "unreadCount": 1}


async def test_sender_receives_read_receipt(patient_socket, clinic_socket, thread):
    await patient_socket.send_message(thread)

    await clinic_socket.emit_event("thread:read", {"threadId": thread["id"]})

    receipt = await patient_socket.receive_event("thread:read")
    assert receipt == {"threadId": thread["id"], "sequence": 1}


async def test_messages_emitted_without_waiting_keep_their_order(patient, patient_socket, thread):
    texts = [str(number) for number in range(20)]

    await asyncio.gather(*(patient_socket.send_message(thread, text=text) for text in texts))

    assert await list_texts(patient, thread, afterSequence=0) == texts


@pytest.mark.parametrize("payload", [None, "text", [], ({}, {}), {"threadId": "1"}])
async def test_malformed_payload_is_acknowledged_with_error(patient_socket, payload):
    acknowledgement = await patient_socket.emit_event("message:send", payload)

    assert acknowledgement["code"] == "invalid_request"


@pytest.mark.parametrize("text", ["a" * 2001, "\x00", "\ud800"], ids=["long", "nul", "surrogate"])
async def test_error_acknowledgement_names_invalid_field(patient_socket, thread, text):
    acknowledgement = await patient_socket.send_message(thread, text=text)

    assert list(acknowledgement["fieldErrors"]) == ["text"]


async def test_other_patient_cannot_send(connect_socket, other_patient, thread):
    other_socket = await connect_socket(other_patient.token)

    assert (await other_socket.send_message(thread))["code"] == "not_found"


async def test_booking_decision_reaches_socket(clinic, requested_booking, patient_socket):
    await clinic.decide_booking(requested_booking, "confirm")

    event = await patient_socket.receive_event("resource:changed")

    assert event == {"resource": "bookings", "id": requested_booking["id"]}
