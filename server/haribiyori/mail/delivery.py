"""Sends the outbox over SMTP."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime
from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog
from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from haribiyori.clock import get_now
from haribiyori.mail.models import OutboxMail
from haribiyori.settings import get_settings

SMTP_TIMEOUT_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 120
TRY_DELIVERY_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtext("mail_delivery")))

EARLIER_MAIL = aliased(OutboxMail)
# Retries must not deliver a booking's confirmation after its cancellation.
IS_NEXT_FOR_RECIPIENT = ~exists().where(
    EARLIER_MAIL.user_id == OutboxMail.user_id,
    EARLIER_MAIL.recipient == OutboxMail.recipient,
    EARLIER_MAIL.created_at < OutboxMail.created_at,
)

logger = structlog.get_logger()


def build_message(mail: OutboxMail) -> EmailMessage:
    settings = get_settings()
    host = urlsplit(settings.public_url).hostname
    message = EmailMessage()
    message["From"] = settings.mail_sender or f"Haribiyori <no-reply@{host}>"
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(get_now())
    # A constant id lets the mailbox drop a copy that is resent after a worker crash.
    message["Message-ID"] = f"<{mail.id}@{host}>"
    message.set_content(mail.body)
    return message


async def send_mail(mail: OutboxMail) -> None:
    smtp_url = get_settings().smtp_url
    uses_implicit_tls = smtp_url.scheme == "smtps"
    requires_starttls = bool(smtp_url.password) and not uses_implicit_tls
    await aiosmtplib.send(
        build_message(mail),
        hostname=smtp_url.host,
        port=smtp_url.port,
        username=smtp_url.username and unquote(smtp_url.username),
        password=smtp_url.password and unquote(smtp_url.password),
        use_tls=uses_implicit_tls,
        # None upgrades the connection when the server offers STARTTLS.
        start_tls=requires_starttls or None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def schedule_retry(mail: OutboxMail) -> None:
    mail.attempt_count += 1
    delay_seconds = min(2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS)
    mail.next_attempt_at = get_now() + timedelta(seconds=delay_seconds)


async def deliver_next_mail(session: AsyncSession) -> bool:
    """Attempt the mail that has been due longest. Return whether to go on with the next one.

    One run sends at a time and ends at a connection failure, so that a stalled SMTP server
    cannot occupy the worker processes that the other jobs need.
    """
    if not await session.scalar(TRY_DELIVERY_LOCK):
        return False
    mail = await session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= get_now(), IS_NEXT_FOR_RECIPIENT)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return False
    if mail.expires_at <= get_now():
        logger.error("mail_expired", mail_id=str(mail.id), attempt_count=mail.attempt_count)
        await session.delete(mail)
        return True

    try:
        await send_mail(mail)
    except Exception as error:
        # An error that escaped would leave this mail at the head of the queue and block the rest.
        logger.warning("mail_not_sent", mail_id=str(mail.id), error_type=type(error).__name__)
        schedule_retry(mail)
        # aiosmtplib's connection errors and timeouts are also instances of OSError.
        return not isinstance(error, OSError)
    await session.delete(mail)
    return True
