from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl

from haribiyori.mail.delivery import deliver_next_mail
from tests.support.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_handler(settings, monkeypatch):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    monkeypatch.setattr(settings, "smtp_url", AnyUrl(f"smtp://127.0.0.1:{controller.port}"))
    yield controller.handler
    controller.stop()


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
