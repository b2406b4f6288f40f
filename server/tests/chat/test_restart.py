import asyncio

import pytest

from tests.support.chat import list_messages
from tests.support.processes import ApiProcess


@pytest.fixture
async def patient_process(environment):
    async with ApiProcess(environment) as process:
        yield process


async def send_numbers(socket, thread, numbers):
    for number in numbers:
        await socket.send_message(thread, clientMessageId=str(number), text=str(number))


async def receive_numbers(socket, sender_role, *, last_number):
    numbers = []
    while last_number not in numbers:
        message = await socket.receive_event("message:new")
        if message["senderRole"] == sender_role:
            numbers.append(int(message["text"]))
    return numbers


async def test_500_messages_each_arrive_once_and_in_order_across_restart(
    connect_socket, patient_process, patient, clinic_socket, thread
):
    patient_socket = await connect_socket(patient.token, patient_process)
    await asyncio.gather(
        send_numbers(patient_socket, thread, range(250)),
        send_numbers(clinic_socket, thread, range(250)),
    )
    received_by_patient = await receive_numbers(patient_socket, "clinic", last_number=249)

    await patient_process.kill_process()
    await send_numbers(clinic_socket, thread, range(250, 310))
    await patient_process.start_process()
    patient_socket = await connect_socket(patient.token, patient_process)
    missed_messages = await list_messages(patient, thread, afterSequence=500, limit=200)
    received_by_patient += [int(message["text"]) for message in missed_messages]
    await asyncio.gather(
        # The patient repeats 240 to 249, as after lost acknowledgements.
        send_numbers(patient_socket, thread, range(240, 500)),
        send_numbers(clinic_socket, thread, range(310, 500)),
    )
    received_by_patient += await receive_numbers(patient_socket, "clinic", last_number=499)

    assert received_by_patient == list(range(500))
    assert await receive_numbers(clinic_socket, "patient", last_number=499) == list(range(500))
