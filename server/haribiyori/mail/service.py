"""Queues mail in the transaction of the change that it reports."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.models import Locale, User
from haribiyori.clock import get_now
from haribiyori.mail.models import OutboxMail

MAIL_LIFETIME = timedelta(days=3)
SUBJECT_PREFIXES = {Locale.JA: "【はり日和】", Locale.EN: "Haribiyori: "}


@dataclass(frozen=True)
class MailText:
    """`body` is a `str.format` template. `subject` is constant: no user text enters a header."""

    subject: str
    body: str


MailTemplate = Mapping[Locale, MailText]


def queue_mail(
    session: AsyncSession,
    *,
    user: User,
    recipient: str,
    template: MailTemplate,
    values: Mapping[str, object],
    lifetime: timedelta = MAIL_LIFETIME,
) -> None:
    """Queue a mail, which is dropped if it cannot be sent within `lifetime`."""
    text = template[user.locale]
    session.add(
        OutboxMail(
            user_id=user.id,
            recipient=recipient,
            subject=SUBJECT_PREFIXES[user.locale] + text.subject,
            body=text.body.format_map(values),
            expires_at=get_now() + lifetime,
        )
    )


def queue_notice(
    session: AsyncSession, *, user: User, template: MailTemplate, values: Mapping[str, object]
) -> None:
    """Queue a mail about the patient's care. An unverified e-mail may be a stranger's."""
    if user.is_verified and user.is_active:
        queue_mail(session, user=user, recipient=user.email, template=template, values=values)
