from typing import Annotated

from fastapi import APIRouter, Depends

from haribiyori.accounts.dependencies import AUTH_RATE_LIMIT, CurrentUser, get_current_sign_in
from haribiyori.accounts.errors import EmailTakenError, InvalidCodeError
from haribiyori.accounts.models import SignIn
from haribiyori.accounts.schemas import UserRead
from haribiyori.dependencies import Session
from haribiyori.errors import InvalidRequestError, RateLimitedError, describe_errors
from haribiyori.profiles import service, verification
from haribiyori.profiles.errors import BirthYearLockedError, WrongPasswordError
from haribiyori.profiles.schemas import (
    EmailChangeRequest,
    EmailVerificationRequest,
    PasswordChangeRequest,
    UserUpdate,
)

CurrentSignIn = Annotated[SignIn, Depends(get_current_sign_in)]

router = APIRouter()


@router.get("/me")
async def get_user(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("/me", responses=describe_errors(InvalidRequestError, BirthYearLockedError))
async def update_user(session: Session, user: CurrentUser, changes: UserUpdate) -> UserRead:
    updated_user = await service.update_user(session, user_id=user.id, changes=changes)
    return UserRead.model_validate(updated_user)


@router.post(
    "/me/password",
    status_code=204,
    dependencies=[AUTH_RATE_LIMIT],
    responses=describe_errors(InvalidRequestError, WrongPasswordError, RateLimitedError),
)
async def change_password(
    session: Session, sign_in: CurrentSignIn, request: PasswordChangeRequest
) -> None:
    """Revokes the tokens of every other device."""
    await service.change_password(session, sign_in=sign_in, request=request)


@router.post(
    "/me/email",
    dependencies=[AUTH_RATE_LIMIT],
    responses=describe_errors(
        InvalidRequestError, WrongPasswordError, EmailTakenError, RateLimitedError
    ),
)
async def request_email_change(
    session: Session, user: CurrentUser, request: EmailChangeRequest
) -> UserRead:
    """The current e-mail stays in use until `POST /auth/verify-email` verifies the new one."""
    updated_user = await verification.request_email_change(
        session, current_email=user.email, request=request
    )
    return UserRead.model_validate(updated_user)


@router.delete("/me/pending-email")
async def cancel_email_change(session: Session, user: CurrentUser) -> UserRead:
    return UserRead.model_validate(await verification.cancel_email_change(session, user_id=user.id))


@router.post(
    "/auth/verify-email",
    dependencies=[AUTH_RATE_LIMIT],
    responses=describe_errors(
        InvalidRequestError, InvalidCodeError, EmailTakenError, RateLimitedError
    ),
)
async def verify_email(
    session: Session, user: CurrentUser, request: EmailVerificationRequest
) -> UserRead:
    """Verifies `pendingEmail` if there is one, and otherwise `email`."""
    verified_user = await verification.verify_email(
        session, user_id=user.id, code=request.verification_code
    )
    return UserRead.model_validate(verified_user)


@router.post(
    "/auth/verify-email/resend",
    status_code=204,
    dependencies=[AUTH_RATE_LIMIT],
    responses=describe_errors(RateLimitedError),
)
async def resend_verification_code(session: Session, user: CurrentUser) -> None:
    await verification.resend_code(session, user=user)
