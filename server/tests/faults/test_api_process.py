import asyncio
import signal
from uuid import uuid4

from tests.support.clients import read_json
from tests.support.processes import wait_until


async def test_killed_api_neither_loses_nor_repeats_a_write(deployment, write_load):
    async with write_load:
        await deployment.api.restart_process()

    assert await write_load.read_stored_ids() == write_load.acknowledged_ids


async def test_retry_after_restart_returns_the_same_booking(deployment, patient, clinic, slot):
    key = uuid4()
    booking = read_json(await patient.book_slot(slot, clinic.menu, idempotency_key=key))
    await deployment.api.restart_process()

    response = await patient.book_slot(slot, clinic.menu, idempotency_key=key)

    assert read_json(response)["id"] == booking["id"]


async def test_shutdown_finishes_request_in_progress(deployment, second_api, clinic, slot):
    patient = await deployment.create_patient(second_api)

    async def is_port_closed():
        return not await second_api.is_listening()

    async with deployment.postgres.keep_table_locked("booking"):
        request = asyncio.create_task(patient.book_slot(slot, clinic.menu))
        await wait_until(deployment.postgres.list_blocked_backends)
        second_api.send_signal(signal.SIGTERM)
        await wait_until(is_port_closed)

    assert (await request).status_code == 201


async def test_shutdown_completes_with_open_socket(second_api, connect_socket, patient):
    await connect_socket(second_api.url, patient)

    second_api.send_signal(signal.SIGTERM)
    await second_api.wait_for_exit()

    assert "Application shutdown complete." in second_api.read_log()
