from datetime import timedelta

import pytest
import socketio
import time_machine

from haribiyori.accounts.tokens import ACCESS_TOKEN_LIFETIME
from haribiyori.clinics.administration import rotate_api_key
from haribiyori.clock import get_now
from tests.support.sockets import SocketClient


async def log_out(patient):
    await patient.post("/auth/logout", json={"refreshToken": patient.refresh_token})


@pytest.mark.parametrize(
    ("auth", "expected_code"),
    [
        (None, "invalid_request"),
        ({"token": 1}, "invalid_request"),
        ({"token": "invalid"}, "unauthorized"),
        ({"token": "hbk_invalid"}, "unauthorized"),
    ],
)
async def test_handshake_without_valid_token_is_refused(api_process, auth, expected_code):
    client = SocketClient()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await client.open_connection(api_process.url, auth)

    assert (await client.receive_event("connect_error"))["data"]["code"] == expected_code


async def test_socket_closes_after_logout(patient, patient_socket):
    await log_out(patient)

    assert await patient_socket.receive_event("disconnect") == "server disconnect"


async def test_logout_leaves_other_sockets_open(patient, patient_socket, clinic_socket, thread):
    await log_out(patient)
    await patient_socket.receive_event("disconnect")

    assert (await clinic_socket.send_message(thread))["sequence"] == 1


async def test_socket_closes_after_key_rotation(clinic, clinic_socket, run_transaction):
    await run_transaction(rotate_api_key, clinic_id=clinic.id)

    assert await clinic_socket.receive_event("disconnect") == "server disconnect"


async def test_socket_closes_when_token_expires(create_patient, connect_socket):
    with time_machine.travel(get_now() - ACCESS_TOKEN_LIFETIME + timedelta(seconds=5)):
        patient = await create_patient()

    socket = await connect_socket(patient.token)

    assert await socket.receive_event("disconnect") == "server disconnect"
