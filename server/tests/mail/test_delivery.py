import asyncio
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from pydantic import AnyUrl
from sqlalchemy import update

from haribiyori.accounts.codes import CODE_LIFETIME_MINUTES
from haribiyori.clock import get_now
from haribiyori.mail.delivery import deliver_next_mail
from haribiyori.mail.models import OutboxMail
from tests.support.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return self.reply


@pytest.fixture
def smtp_handler(settings, monkeypatch):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    monkeypatch.setattr(settings, "smtp_url", AnyUrl(f"smtp://127.0.0.1:{controller.port}"))
    yield controller.handler
    controller.stop()


@pytest.fixture
async def stalled_connections(settings, monkeypatch):
    """A queue of the connections to an SMTP server that never greets."""
    writers = asyncio.Queue()
    server = await asyncio.start_server(lambda _, writer: writers.put_nowait(writer), "127.0.0.1")
    port = server.sockets[0].getsockname()[1]
    monkeypatch.setattr(settings, "smtp_url", AnyUrl(f"smtp://127.0.0.1:{port}"))
    yield writers
    server.close()


async def deliver_due_mails(run_transaction):
    while await run_transaction(deliver_next_mail):
        pass


async def test_mail_arrives_in_language_of_patient(create_patient, run_transaction, smtp_handler):
    await create_patient(locale="ja")

    await run_transaction(deliver_next_mail)

    assert smtp_handler.messages[0]["Subject"] == "【はり日和】メールアドレスの確認コード"


async def test_delivered_mail_leaves_outbox(patient, run_transaction, smtp_handler, outbox):
    await run_transaction(deliver_next_mail)

    assert await outbox.list_mails(patient.email) == []


async def test_refused_mail_stays_for_retry(patient, run_transaction, smtp_handler, outbox):
    smtp_handler.reply = "451 Try again later"

    await run_transaction(deliver_next_mail)

    assert [mail.attempt_count for mail in await outbox.list_mails(patient.email)] == [1]


async def test_refused_mail_does_not_end_the_run(patient, run_transaction, smtp_handler):
    smtp_handler.reply = "550 No such mailbox"

    assert await run_transaction(deliver_next_mail) is True


async def test_expired_code_is_not_mailed(patient, run_transaction, smtp_handler):
    with time_machine.travel(timedelta(minutes=CODE_LIFETIME_MINUTES)):
        await run_transaction(deliver_next_mail)

    assert smtp_handler.messages == []


async def test_connection_failure_ends_the_run(patient, run_transaction, stalled_connections):
    run = asyncio.create_task(run_transaction(deliver_next_mail))

    (await stalled_connections.get()).close()

    assert await run is False


async def test_second_run_attempts_nothing_while_first_is_stalled(
    patient, other_patient, run_transaction, stalled_connections, outbox
):
    first_run = asyncio.create_task(run_transaction(deliver_next_mail))
    connection = await stalled_connections.get()

    await run_transaction(deliver_next_mail)
    connection.close()
    await first_run

    assert [mail.attempt_count for mail in await outbox.list_mails(other_patient.email)] == [0]


async def test_mail_that_cannot_be_built_does_not_block_others(
    create_patient, run_transaction, smtp_handler
):
    await create_patient(email="=?utf-8?q?line=0abreak?=@example.com")
    patient = await create_patient()

    await deliver_due_mails(run_transaction)

    assert smtp_handler.recipients == [patient.email]


async def test_mail_waits_for_retry_of_earlier_mail_to_its_recipient(
    client, patient, run_transaction, execute_sql, smtp_handler
):
    retry_time = get_now() + timedelta(minutes=2)
    await execute_sql(update(OutboxMail).values(next_attempt_at=retry_time))
    (await client.post("/auth/reset", json={"email": patient.email})).raise_for_status()

    await deliver_due_mails(run_transaction)

    assert smtp_handler.messages == []
