"""Six-digit, single-use codes that prove access to a mailbox. Callers hold the user's lock."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.errors import InvalidCodeError
from haribiyori.accounts.models import CodePurpose, MailedCode, User
from haribiyori.clock import get_now
from haribiyori.hashing import compute_keyed_hash
from haribiyori.mail.service import MailTemplate, queue_mail

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5


@dataclass(frozen=True)
class CodeType:
    purpose: CodePurpose
    # The request field that an `InvalidCodeError` names.
    field_name: str
    mail_template: MailTemplate


async def send_code(
    session: AsyncSession, *, user: User, code_type: CodeType, recipient: str
) -> None:
    """Mail a new code, which replaces the previous one of the same type."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    lifetime = timedelta(minutes=CODE_LIFETIME_MINUTES)
    # An update of the previous row would fail when the cleanup job has just deleted it.
    await session.execute(delete(MailedCode).filter_by(user_id=user.id, purpose=code_type.purpose))
    session.add(
        MailedCode(
            user_id=user.id,
            purpose=code_type.purpose,
            code_hash=compute_keyed_hash(user.id, recipient, code),
            failed_attempt_count=0,
            expires_at=get_now() + lifetime,
        )
    )
    queue_mail(
        session,
        user=user,
        recipient=recipient,
        template=code_type.mail_template,
        values={"code": code, "minutes": CODE_LIFETIME_MINUTES},
        lifetime=lifetime,
    )


async def count_failed_attempt(session: AsyncSession, mailed_code: MailedCode) -> None:
    mailed_code.failed_attempt_count += 1
    # The attempt must stay counted when the request fails and rolls back.
    await session.commit()


async def verify_code(
    session: AsyncSession, *, user: User, code_type: CodeType, recipient: str, code: str
) -> MailedCode:
    """Return the stored code if `code` was mailed to `recipient`. The caller deletes it."""
    mailed_code = await session.get(MailedCode, (user.id, code_type.purpose))
    if (
        mailed_code is None
        or mailed_code.expires_at <= get_now()
        or mailed_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        raise InvalidCodeError(code_type.field_name)
    code_hash = compute_keyed_hash(user.id, recipient, code)
    if not secrets.compare_digest(mailed_code.code_hash, code_hash):
        await count_failed_attempt(session, mailed_code)
        raise InvalidCodeError(code_type.field_name)
    return mailed_code
