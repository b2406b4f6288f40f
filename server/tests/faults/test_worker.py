import pytest

from tests.support.processes import (
    STARTUP_TIMEOUT_SECONDS,
    PythonProcess,
    ServerProcess,
    run_module,
    wait_until,
)

CELERY_ARGUMENTS = ("celery", "--quiet", "--app=haribiyori.worker")


@pytest.fixture(scope="module")
async def worker(running_deployment, tmp_path_factory):
    environment = running_deployment.environment
    schedule_file = tmp_path_factory.mktemp("beat") / "schedule"
    await running_deployment.postgres.fetch_column("DELETE FROM outbox_mail")
    async with (
        PythonProcess(environment, *CELERY_ARGUMENTS, "beat", f"--schedule={schedule_file}"),
        PythonProcess(environment, *CELERY_ARGUMENTS, "worker", "--concurrency=2") as worker,
    ):
        await wait_for_empty_outbox(running_deployment, await running_deployment.create_patient())
        yield worker


async def wait_for_row(deployment, sql, *parameters):
    await wait_until(
        lambda: deployment.postgres.fetch_column(sql, *parameters), STARTUP_TIMEOUT_SECONDS
    )


async def wait_for_empty_outbox(deployment, patient):
    sql = "SELECT 1 WHERE NOT EXISTS (SELECT FROM outbox_mail WHERE user_id = $1)"
    await wait_for_row(deployment, sql, patient.id)


async def wait_for_failed_attempt(deployment, patient):
    sql = "SELECT 1 FROM outbox_mail WHERE user_id = $1 AND attempt_count > 0"
    await wait_for_row(deployment, sql, patient.id)


async def wait_for_attempt_in_progress(deployment):
    sql = """
        SELECT 1 FROM pg_stat_activity
        WHERE state = 'idle in transaction' AND backend_xid IS NOT NULL
            AND query LIKE 'SELECT outbox_mail.%'
    """
    await wait_for_row(deployment, sql)


async def test_mail_is_sent_once_after_smtp_outage(deployment, worker):
    async with deployment.smtp.keep_stopped():
        patient = await deployment.create_patient()
        await wait_for_failed_attempt(deployment, patient)

    await wait_for_empty_outbox(deployment, patient)

    assert deployment.smtp.count_mails(patient.email) == 1


@pytest.mark.parametrize("inject_fault", [ServerProcess.keep_stopped, ServerProcess.keep_stalled])
async def test_mail_is_sent_once_after_redis_outage(deployment, worker, inject_fault):
    async with inject_fault(deployment.redis):
        patient = await deployment.create_patient()

    await wait_for_empty_outbox(deployment, patient)

    assert deployment.smtp.count_mails(patient.email) == 1


async def test_mail_is_sent_once_after_worker_is_killed_while_sending(deployment, worker):
    async with deployment.smtp.keep_stalled():
        patient = await deployment.create_patient()
        await wait_for_attempt_in_progress(deployment)
        await worker.restart_process()

    await wait_for_empty_outbox(deployment, patient)

    assert deployment.smtp.count_mails(patient.email) == 1


async def test_mail_is_sent_after_database_restart(deployment, worker):
    await deployment.postgres.restart_process()
    patient = await deployment.create_patient()

    await wait_for_empty_outbox(deployment, patient)

    assert deployment.smtp.count_mails(patient.email) == 1


async def test_request_expires_while_smtp_is_stalled(
    deployment, worker, patient, requested_booking
):
    async def read_cancel_reason():
        return (await patient.reload_booking(requested_booking))["cancelReason"]

    async with deployment.smtp.keep_stalled():
        await deployment.create_patients(4)
        await wait_for_attempt_in_progress(deployment)
        await deployment.postgres.fetch_column(
            "UPDATE booking SET start = now() WHERE id = $1", requested_booking["id"]
        )
        task_name = "haribiyori.bookings.tasks.expire_requests"
        await run_module(deployment.environment, *CELERY_ARGUMENTS, "call", task_name)

        assert await wait_until(read_cancel_reason) == "expired"


async def test_failed_job_is_logged_without_database_error_detail(deployment, worker):
    async def has_logged_failure():
        return '"constraint_name": "reject_writes"' in worker.read_log()

    async with deployment.smtp.keep_stopped():
        patient = await deployment.create_patient()
        async with deployment.postgres.keep_rejecting_writes("outbox_mail"):
            await wait_until(has_logged_failure, STARTUP_TIMEOUT_SECONDS)

    assert patient.email not in worker.read_log()
