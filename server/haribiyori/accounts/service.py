"""Sign-up, login and password reset."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.attempts import (
    CODE_MAIL_LIMIT,
    PASSWORD_LIMIT,
    clear_attempts,
    count_attempt,
)
from haribiyori.accounts.codes import count_failed_attempt, send_code, verify_code
from haribiyori.accounts.errors import (
    BirthYearRequiredError,
    InvalidCodeError,
    InvalidCredentialsError,
)
from haribiyori.accounts.locking import lock_active_user, lock_user
from haribiyori.accounts.mails import RESET_CODE, VERIFICATION_CODE
from haribiyori.accounts.manager import UserManager
from haribiyori.accounts.models import AttemptCounter, MailedCode, SignIn
from haribiyori.accounts.schemas import AuthResponse, ResetConfirmRequest, SignUpRequest
from haribiyori.accounts.tokens import create_sign_in, revoke_user_sign_ins
from haribiyori.clock import get_now

# Identifies the health-data consent text that the app shows. Change both together.
CONSENT_VERSION = "2027-01"


async def register_user(session: AsyncSession, *, request: SignUpRequest) -> AuthResponse:
    profile = request.model_dump(exclude={"password", "health_data_consent"})
    user = await UserManager(session).create_user(
        password=request.password, profile={**profile, "consent_version": CONSENT_VERSION}
    )
    await send_code(session, user=user, code_type=VERIFICATION_CODE, recipient=user.email)
    return create_sign_in(session, user)


async def authenticate_user(session: AsyncSession, *, email: str, password: str) -> AuthResponse:
    manager = UserManager(session)
    user = await manager.find_user(email)
    # Counting commits, which returns the connection to the pool before the slow hash.
    await count_attempt(session, limit=PASSWORD_LIMIT, email=email)
    is_valid = await manager.verify_password(user, password)
    if user is None or not is_valid:
        raise InvalidCredentialsError

    # A reset that finished during the hash must not be followed by an old-password sign-in.
    verified_hash = user.hashed_password
    user = await lock_active_user(session, user.id)
    if user.hashed_password != verified_hash:
        raise InvalidCredentialsError
    await clear_attempts(session, limit=PASSWORD_LIMIT, email=email)
    return create_sign_in(session, user)


async def request_password_reset(session: AsyncSession, *, email: str) -> None:
    await count_attempt(session, limit=CODE_MAIL_LIMIT, email=email)
    user = await UserManager(session).find_user(email)
    if user is not None:
        await lock_user(session, user.id)
        await send_code(session, user=user, code_type=RESET_CODE, recipient=email)


async def confirm_password_reset(session: AsyncSession, *, request: ResetConfirmRequest) -> None:
    manager = UserManager(session)
    hashed_password = await manager.hash_password(request.password)
    user = await manager.find_user(request.email)
    if user is None:
        raise InvalidCodeError(RESET_CODE.field_name)

    await lock_user(session, user.id)
    mailed_code = await verify_code(
        session, user=user, code_type=RESET_CODE, recipient=user.email, code=request.reset_code
    )
    # An unverified e-mail may be a typo, so its owner may not be the patient.
    if not user.is_verified and request.birth_year != user.birth_year:
        if request.birth_year is not None:
            await count_failed_attempt(session, mailed_code)
        raise BirthYearRequiredError

    user.hashed_password = hashed_password
    user.pending_email = None
    await session.delete(mailed_code)
    await revoke_user_sign_ins(session, user_id=user.id)
    await clear_attempts(session, limit=PASSWORD_LIMIT, email=user.email)


async def delete_expired_credentials(session: AsyncSession) -> None:
    for model in (MailedCode, SignIn, AttemptCounter):
        await session.execute(delete(model).where(model.expires_at <= get_now()))
