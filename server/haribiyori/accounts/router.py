from fastapi import APIRouter

from haribiyori.accounts import service, tokens
from haribiyori.accounts.dependencies import AUTH_RATE_LIMIT, PatientCredentials
from haribiyori.accounts.errors import (
    BirthYearRequiredError,
    EmailTakenError,
    InvalidCodeError,
    InvalidCredentialsError,
)
from haribiyori.accounts.schemas import (
    AuthResponse,
    LoginRequest,
    LogoutRequest,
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


# The empty security requirement makes the access token optional.
@router.post("/logout", status_code=204, openapi_extra={"security": [{}]})
async def log_out(
    session: Session, credentials: PatientCredentials, request: LogoutRequest | None = None
) -> None:
    """Signs out the device of `refreshToken` or, without one, of the access token."""
    if request and request.refresh_token:
        await tokens.revoke_refresh_token(session, request.refresh_token)
    elif credentials:
        await tokens.revoke_access_token(session, credentials.credentials)
    else:
        raise InvalidRequestError({"refreshToken": "Required without a Bearer access token"})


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
