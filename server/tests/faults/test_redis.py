import pytest

from tests.support.chat import open_thread, send_texts
from tests.support.clients import PASSWORD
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
    deployment, second_api, connect_socket, patient, clinic, inject_fault
):
    thread = await open_thread(patient, clinic)
    socket = await connect_socket(second_api.url, patient)
    async with inject_fault(deployment.redis):
        await send_texts(clinic, thread, "During the outage")

    async def receive_new_text():
        await send_texts(clinic, thread, "After the outage")
        messages = socket.queues["message:new"]
        return not messages.empty() and messages.get_nowait()["text"] == "After the outage"

    assert await wait_until(receive_new_text, STARTUP_TIMEOUT_SECONDS)
