"""Sign-up, login and password reset."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.attempts import (
    PASSWORD_LIMIT,
    VERIFICATION_LIMIT,
    clear_attempts,
    count_attempt,
)
from haribiyori.accounts.authentication import (
    lock_user_by_code,
    lock_user_by_password,
    send_code_to_account,
)
from haribiyori.accounts.codes import send_code
from haribiyori.accounts.errors import EmailTakenError, InvalidCredentialsError
from haribiyori.accounts.mails import RESET_CODE, VERIFICATION_CODE
from haribiyori.accounts.manager import UserManager
from haribiyori.accounts.models import AttemptCounter, MailedCode, SignIn, User
from haribiyori.accounts.schemas import AuthResponse, ResetConfirmRequest, SignUpRequest
from haribiyori.accounts.tokens import create_sign_in, revoke_user_sign_ins
from haribiyori.clock import get_now

# Identifies the health-data consent text that the app shows. Change both together.
CONSENT_VERSION = "2027-01"


async def register_user(session: AsyncSession, *, request: SignUpRequest) -> AuthResponse:
    manager = UserManager(session)
    if await manager.find_user(request.email) is not None:
        raise EmailTakenError
    # Otherwise repeated sign-up and deletion would give unlimited guesses at verification codes.
    await count_attempt(session, limit=VERIFICATION_LIMIT, email=request.email)
    profile = request.model_dump(exclude={"password", "health_data_consent"})
    user = await manager.create_user(
        password=request.password, profile={**profile, "consent_version": CONSENT_VERSION}
    )
    await send_code(session, user=user, code_type=VERIFICATION_CODE, recipient=user.email)
    return create_sign_in(session, user)


async def authenticate_user(session: AsyncSession, *, email: str, password: str) -> AuthResponse:
    user = await lock_user_by_password(session, email=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    return create_sign_in(session, user)


async def request_password_reset(session: AsyncSession, *, email: str) -> None:
    await send_code_to_account(session, email=email, code_type=RESET_CODE)


async def confirm_password_reset(session: AsyncSession, *, request: ResetConfirmRequest) -> None:
    hashed_password = await UserManager(session).hash_password(request.password)
    user = await lock_user_by_code(
        session,
        email=request.email,
        code_type=RESET_CODE,
        code=request.reset_code,
        birth_year=request.birth_year,
    )
    await replace_password(session, user=user, hashed_password=hashed_password)
    await clear_attempts(session, limit=PASSWORD_LIMIT, email=user.email)


async def replace_password(
    session: AsyncSession, *, user: User, hashed_password: str, kept_sign_in_id: UUID | None = None
) -> None:
    """Also end what the previous password authorized: sign-ins and a pending e-mail change."""
    user.hashed_password = hashed_password
    user.pending_email = None
    await revoke_user_sign_ins(session, user_id=user.id, kept_sign_in_id=kept_sign_in_id)


async def delete_expired_credentials(session: AsyncSession) -> None:
    for model in (MailedCode, SignIn, AttemptCounter):
        await session.execute(delete(model).where(model.expires_at <= get_now()))
