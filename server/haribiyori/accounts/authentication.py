"""The two ways to prove ownership of an account without a token: a password or a mailed code."""

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.attempts import (
    CODE_MAIL_LIMIT,
    PASSWORD_LIMIT,
    clear_attempts,
    count_attempt,
)
from haribiyori.accounts.codes import CodeType, count_failed_attempt, send_code, verify_code
from haribiyori.accounts.errors import BirthYearRequiredError, InvalidCodeError
from haribiyori.accounts.locking import lock_active_user, lock_user
from haribiyori.accounts.manager import UserManager
from haribiyori.accounts.models import User


async def lock_user_by_password(session: AsyncSession, *, email: str, password: str) -> User | None:
    """Count an attempt, and return the locked user, or None for a wrong `email` or `password`."""
    manager = UserManager(session)
    user = await manager.find_user(email)
    # Counting commits, which returns the connection to the pool before the slow hash.
    await count_attempt(session, limit=PASSWORD_LIMIT, email=email)
    is_valid = await manager.verify_password(user, password)
    if user is None or not is_valid:
        return None

    # A reset that finished during the hash invalidates the password that was just verified.
    verified_hash = user.hashed_password
    user = await lock_active_user(session, user.id)
    if user.hashed_password != verified_hash:
        return None
    await clear_attempts(session, limit=PASSWORD_LIMIT, email=email)
    return user


async def send_code_to_account(session: AsyncSession, *, email: str, code_type: CodeType) -> None:
    """Mail a code if `email` has an account. The caller cannot tell whether it has one."""
    await count_attempt(session, limit=CODE_MAIL_LIMIT, email=email)
    user = await UserManager(session).find_user(email)
    if user is not None:
        await lock_user(session, user.id)
        await send_code(session, user=user, code_type=code_type, recipient=email)


async def lock_user_by_code(
    session: AsyncSession, *, email: str, code_type: CodeType, code: str, birth_year: int | None
) -> User:
    """Consume a `code` from `send_code_to_account` and return the locked user."""
    user = await UserManager(session).find_user(email)
    if user is None:
        raise InvalidCodeError(code_type.field_name)

    await lock_user(session, user.id)
    mailed_code = await verify_code(
        session, user=user, code_type=code_type, recipient=user.email, code=code
    )
    # An unverified e-mail may be a typo, so its owner may not be the patient.
    if not user.is_verified and birth_year != user.birth_year:
        if birth_year is not None:
            await count_failed_attempt(session, mailed_code)
        raise BirthYearRequiredError
    await session.delete(mailed_code)
    return user
