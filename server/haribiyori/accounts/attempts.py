"""Attempt limits per e-mail. They are counted in PostgreSQL, so they hold while Redis is down."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.models import AttemptCounter
from haribiyori.clock import get_now
from haribiyori.errors import RateLimitedError
from haribiyori.hashing import compute_keyed_hash


@dataclass(frozen=True)
class AttemptLimit:
    action: str
    max_attempt_count: int
    window: timedelta


PASSWORD_LIMIT = AttemptLimit("password", max_attempt_count=10, window=timedelta(minutes=15))
CODE_MAIL_LIMIT = AttemptLimit("code_mail", max_attempt_count=5, window=timedelta(hours=1))
VERIFICATION_LIMIT = AttemptLimit("verification", max_attempt_count=10, window=timedelta(hours=1))
EMAIL_CHANGE_LIMIT = AttemptLimit("email_change", max_attempt_count=10, window=timedelta(hours=1))


async def count_attempt(session: AsyncSession, *, limit: AttemptLimit, email: str) -> None:
    """Count and commit one attempt, whether or not `email` has an account."""
    now = get_now()
    is_expired = AttemptCounter.expires_at <= now
    new_expiry = now + limit.window
    result = await session.execute(
        insert(AttemptCounter)
        .values(
            key_hash=compute_keyed_hash(limit.action, email), attempt_count=1, expires_at=new_expiry
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    # The attempt must stay counted when the request fails and rolls back.
    await session.commit()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitedError(retry_after_seconds=int((expires_at - now).total_seconds()) + 1)


async def clear_attempts(session: AsyncSession, *, limit: AttemptLimit, email: str) -> None:
    key_hash = compute_keyed_hash(limit.action, email)
    await session.execute(delete(AttemptCounter).where(AttemptCounter.key_hash == key_hash))
