from contextlib import suppress
from uuid import uuid4

import pytest
import socketio

from tests.support.clients import PASSWORD, read_json
from tests.support.processes import STARTUP_TIMEOUT_SECONDS, ServerProcess, wait_until

pytestmark = pytest.mark.parametrize(
    "inject_fault", [ServerProcess.keep_stopped, ServerProcess.keep_stalled]
)


async def test_writes_succeed_without_redis(deployment, write_load, inject_fault):
    async with write_load, inject_fault(deployment.redis):
        await write_load.wait_for_writes()

    assert await write_load.read_stored_ids() == write_load.acknowledged_ids


async def test_login_succeeds_without_redis(deployment, client, patient, inject_fault):
    request = {"email": patient.email, "password": PASSWORD}

    async with inject_fault(deployment.redis):
        response = await client.post("/auth/login", json=request)

    assert response.status_code == 200


async def test_socket_events_cross_processes_again_after_outage(
    deployment, second_api, patient, clinic, inject_fault
):
    thread = read_json(await patient.post("/threads", json={"clinicId": clinic.id}))

    async def post_message():
        request = {"clientMessageId": str(uuid4()), "text": "Hello"}
        read_json(await patient.post(f"/threads/{thread['id']}/messages", json=request))

    async def post_and_receive_message():
        await post_message()
        with suppress(socketio.exceptions.TimeoutError):
            return await socket.receive(timeout=0.5)

    async with socketio.AsyncSimpleClient(reconnection=False) as socket:
        await socket.connect(second_api.url, auth={"token": clinic.token}, transports=["websocket"])
        async with inject_fault(deployment.redis):
            await post_message()

        event_name, _ = await wait_until(post_and_receive_message, STARTUP_TIMEOUT_SECONDS)

    assert event_name == "message:new"
