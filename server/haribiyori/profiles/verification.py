"""Verification of the sign-up e-mail, and of the new address of an e-mail change."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.attempts import EMAIL_CHANGE_LIMIT, VERIFICATION_LIMIT, count_attempt
from haribiyori.accounts.authentication import lock_user_by_password
from haribiyori.accounts.codes import send_code, verify_code
from haribiyori.accounts.errors import EmailTakenError
from haribiyori.accounts.locking import lock_active_user
from haribiyori.accounts.mails import VERIFICATION_CODE
from haribiyori.accounts.manager import UserManager
from haribiyori.accounts.models import User
from haribiyori.links.service import activate_links
from haribiyori.mail.service import queue_notice
from haribiyori.profiles.errors import WrongPasswordError
from haribiyori.profiles.mails import EMAIL_CHANGED_MAIL
from haribiyori.profiles.schemas import EmailChangeRequest


def find_unverified_email(user: User) -> str | None:
    if user.pending_email is not None:
        return user.pending_email
    return None if user.is_verified else user.email


async def resend_code(session: AsyncSession, *, user: User) -> None:
    email = find_unverified_email(user)
    if email is None:
        return
    await count_attempt(session, limit=VERIFICATION_LIMIT, email=email)
    user = await lock_active_user(session, user.id)
    await send_code(session, user=user, code_type=VERIFICATION_CODE, recipient=email)


async def verify_email(session: AsyncSession, *, user_id: UUID, code: str) -> User:
    user = await lock_active_user(session, user_id)
    email = find_unverified_email(user)
    if email is None:
        # A retry after a lost response finds its code already consumed.
        return user

    mailed_code = await verify_code(
        session, user=user, code_type=VERIFICATION_CODE, recipient=email, code=code
    )
    await session.delete(mailed_code)
    if email != user.email:
        await replace_email(session, user=user, email=email)
    user.is_verified = True
    await activate_links(session, user=user)
    return user


async def replace_email(session: AsyncSession, *, user: User, email: str) -> None:
    queue_notice(session, user=user, template=EMAIL_CHANGED_MAIL, values={})
    user.email = email
    user.pending_email = None
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error


async def request_email_change(
    session: AsyncSession, *, current_email: str, request: EmailChangeRequest
) -> User:
    # Counting commits, so it must precede the user's lock.
    await count_attempt(session, limit=EMAIL_CHANGE_LIMIT, email=current_email)
    await count_attempt(session, limit=VERIFICATION_LIMIT, email=request.email)
    user = await lock_user_by_password(session, email=current_email, password=request.password)
    if user is None:
        raise WrongPasswordError("password")
    if await UserManager(session).find_user(request.email) is not None:
        raise EmailTakenError
    user.pending_email = request.email
    await send_code(session, user=user, code_type=VERIFICATION_CODE, recipient=request.email)
    return user


async def cancel_email_change(session: AsyncSession, *, user_id: UUID) -> User:
    user = await lock_active_user(session, user_id)
    user.pending_email = None
    return user
