from fastapi import APIRouter

from haribiyori.accounts import service, tokens
from haribiyori.accounts.dependencies import AUTH_RATE_LIMIT
from haribiyori.accounts.errors import (
    BirthYearRequiredError,
    EmailTakenError,
    InvalidCodeError,
    InvalidCredentialsError,
)
from haribiyori.accounts.schemas import (
    AuthResponse,
    LoginRequest,
    RefreshRequest,
    ResetConfirmRequest,
    ResetRequest,
    SignUpRequest,
)
from haribiyori.dependencies import Session
from haribiyori.errors import InvalidRequestError, RateLimitedError, describe_errors

router = APIRouter(prefix="/auth", responses=describe_errors(RateLimitedError))


@router.post(
    "/signup",
    status_code=201,
    dependencies=[AUTH_RATE_LIMIT],
    responses=describe_errors(EmailTakenError),
)
async def sign_up(session: Session, request: SignUpRequest) -> AuthResponse:
    return await service.register_user(session, request=request)


@router.post(
    "/login", dependencies=[AUTH_RATE_LIMIT], responses=describe_errors(InvalidCredentialsError)
)
async def log_in(session: Session, request: LoginRequest) -> AuthResponse:
    return await service.authenticate_user(session, email=request.email, password=request.password)


@router.post("/refresh")
async def refresh_tokens(session: Session, request: RefreshRequest) -> AuthResponse:
    """`refreshToken` stays valid until the token that replaces it is used."""
    return await tokens.rotate_refresh_token(session, request.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(session: Session, request: RefreshRequest) -> None:
    await tokens.revoke_sign_in(session, request.refresh_token)


@router.post("/reset", status_code=204, dependencies=[AUTH_RATE_LIMIT])
async def request_password_reset(session: Session, request: ResetRequest) -> None:
    """The response is the same whether or not `email` has an account."""
    await service.request_password_reset(session, email=request.email)


@router.post(
    "/reset/confirm",
    status_code=204,
    dependencies=[AUTH_RATE_LIMIT],
    responses=describe_errors(InvalidRequestError, InvalidCodeError, BirthYearRequiredError),
)
async def confirm_password_reset(session: Session, request: ResetConfirmRequest) -> None:
    await service.confirm_password_reset(session, request=request)
