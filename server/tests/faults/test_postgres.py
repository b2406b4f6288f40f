import asyncio

import pytest

from tests.support.clients import read_error, read_json
from tests.support.processes import STARTUP_TIMEOUT_SECONDS, assert_success, run_module, wait_until

UNAVAILABLE = (503, "service_unavailable")


async def test_crash_neither_loses_nor_repeats_a_write(deployment, write_load):
    async with write_load:
        await deployment.postgres.restart_process()

    assert await write_load.read_stored_ids() == write_load.acknowledged_ids


async def test_terminated_connections_neither_lose_nor_repeat_a_write(deployment, write_load):
    async with write_load:
        await deployment.postgres.fetch_column(
            """
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()
            """
        )

    assert await write_load.read_stored_ids() == write_load.acknowledged_ids


@pytest.mark.parametrize("path", ["/clinics", "/bookings", "/health/ready"])
async def test_stopped_database_gives_503(deployment, patient, path):
    async with deployment.postgres.keep_stopped():
        response = await patient.get(path)

    assert read_error(response) == UNAVAILABLE


async def test_liveness_needs_no_database(deployment, client):
    async with deployment.postgres.keep_stopped():
        response = await client.get("/health/live")

    assert response.status_code == 204


async def test_stalled_database_fails_readiness(deployment, client):
    await client.get("/health/ready")

    async with deployment.postgres.keep_stalled():
        response = await client.get("/health/ready")

    assert read_error(response) == UNAVAILABLE


@pytest.mark.parametrize("path", ["/clinics", "/bookings"])
async def test_stalled_database_gives_503(deployment, patient, path):
    read_json(await patient.get(path))

    async with deployment.postgres.keep_stalled():
        response = await patient.get(path)

    assert read_error(response) == UNAVAILABLE


async def test_booking_that_timed_out_holds_no_slot(
    deployment, patient, other_patient, clinic, slot
):
    async with deployment.postgres.keep_table_locked("clinic_event"):
        await patient.book_slot(slot, clinic.menu)

    assert (await other_patient.book_slot(slot, clinic.menu)).status_code == 201


async def test_command_outlasts_query_timeout_of_requests(deployment, client):
    arguments = ("haribiyori", "create-clinic", "--name=Clinic")

    async with deployment.postgres.keep_table_locked("clinic"):
        command = asyncio.create_task(run_module(deployment.environment, *arguments))
        await wait_until(deployment.postgres.list_blocked_backends, STARTUP_TIMEOUT_SECONDS)
        await client.get("/clinics")

    assert_success(await command)


async def test_first_request_after_restart_succeeds(deployment, patient):
    await deployment.postgres.restart_process()

    assert (await patient.get("/bookings")).status_code == 200


async def test_exhausted_pool_gives_503(deployment, patient):
    request_count = int(deployment.environment["DATABASE_POOL_SIZE"]) + 1

    async with deployment.postgres.keep_table_locked("booking"):
        requests = [asyncio.create_task(patient.get("/bookings")) for _ in range(request_count)]
        first_response = await next(asyncio.as_completed(requests))
    await asyncio.gather(*requests)

    assert read_error(first_response) == UNAVAILABLE


async def test_upload_that_is_not_committed_leaves_no_file(deployment, patient):
    stored_paths = set(deployment.media_directory.rglob("*"))

    async with deployment.postgres.keep_rejecting_writes("media"):
        await patient.upload_image()

    assert set(deployment.media_directory.rglob("*")) == stored_paths
