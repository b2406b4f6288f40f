from datetime import timedelta

import pytest
import time_machine

from haribiyori.chat.notices import mail_next_unread_reply
from haribiyori.clock import get_now
from tests.support.chat import list_threads, mark_read, send_texts


@pytest.fixture
def run_mail_job(run_transaction, outbox, patient):
    """Run the job `minutes` from now, and return all mails to `patient` about a reply."""

    async def run_job(*, minutes):
        with time_machine.travel(get_now() + timedelta(minutes=minutes)):
            await run_transaction(mail_next_unread_reply)
        mails = await outbox.list_mails(patient.email)
        return [mail for mail in mails if "new message" in mail.subject]

    return run_job


async def test_unread_count_counts_messages_of_other_side(patient, clinic, thread):
    await send_texts(patient, thread, "question")
    await send_texts(clinic, thread, "answer", "postscript")

    [patient_thread], [clinic_thread] = await list_threads(patient), await list_threads(clinic)

    assert (patient_thread["unreadCount"], clinic_thread["unreadCount"]) == (2, 1)


async def test_reply_after_read_sequence_stays_unread(patient, clinic, thread):
    await send_texts(clinic, thread, "1", "2")

    assert (await mark_read(patient, thread, sequence=1))["unreadCount"] == 1


async def test_read_sequence_never_moves_backwards(patient, clinic, thread):
    await send_texts(clinic, thread, "1", "2")
    await mark_read(patient, thread)

    assert (await mark_read(patient, thread, sequence=1))["unreadCount"] == 0


async def test_read_sequence_stops_at_last_message(patient, clinic, thread):
    await send_texts(patient, thread, "1")

    await mark_read(clinic, thread, sequence=99)

    [patient_thread] = await list_threads(patient)
    assert patient_thread["clinicReadSequence"] == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 0), (15, 1)])
async def test_reply_is_mailed_after_15_minutes(
    verified_patient, clinic, thread, run_mail_job, minutes, expected_count
):
    await send_texts(clinic, thread, "answer")

    assert len(await run_mail_job(minutes=minutes)) == expected_count


async def test_mail_names_clinic_and_omits_text(verified_patient, clinic, thread, run_mail_job):
    await send_texts(clinic, thread, "About your migraine")

    [mail] = await run_mail_job(minutes=15)

    assert "Test Clinic" in mail.body
    assert "migraine" not in mail.body


async def test_unread_run_is_mailed_once(verified_patient, clinic, thread, run_mail_job):
    await send_texts(clinic, thread, "answer")
    await run_mail_job(minutes=15)
    await send_texts(clinic, thread, "postscript")

    assert len(await run_mail_job(minutes=30)) == 1


async def test_reply_after_reading_is_mailed_again(verified_patient, clinic, thread, run_mail_job):
    await send_texts(clinic, thread, "answer")
    await run_mail_job(minutes=15)
    await mark_read(verified_patient, thread)
    await send_texts(clinic, thread, "postscript")

    assert len(await run_mail_job(minutes=30)) == 2


async def test_read_reply_is_not_mailed(verified_patient, clinic, thread, run_mail_job):
    await send_texts(clinic, thread, "answer")
    await mark_read(verified_patient, thread)

    assert await run_mail_job(minutes=15) == []


async def test_unverified_email_is_not_mailed(clinic, thread, run_mail_job):
    await send_texts(clinic, thread, "answer")

    assert await run_mail_job(minutes=15) == []
