from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haribiyori.accounts.models import SignIn, User
from haribiyori.accounts.tokens import authenticate_access_token
from haribiyori.dependencies import AppResources, Session
from haribiyori.errors import UnauthorizedError
from haribiyori.settings import get_settings

ACCESS_TOKEN_SCHEME = HTTPBearer(scheme_name="AccessToken", auto_error=False)

PatientCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(ACCESS_TOKEN_SCHEME)]


def get_access_token(credentials: PatientCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError("Authorization header with a Bearer access token is required")
    return credentials.credentials


async def get_current_sign_in(session: Session, credentials: PatientCredentials) -> SignIn:
    return await authenticate_access_token(session, get_access_token(credentials))


async def get_current_user(session: Session, credentials: PatientCredentials) -> User:
    return (await get_current_sign_in(session, credentials)).user


async def lock_current_user(session: Session, credentials: PatientCredentials) -> User:
    """Authenticate and take the lock of `lock_user` in one statement."""
    access_token = get_access_token(credentials)
    return (await authenticate_access_token(session, access_token, lock_user=True)).user


CurrentUser = Annotated[User, Depends(get_current_user)]
LockedUser = Annotated[User, Depends(lock_current_user)]


async def enforce_auth_rate_limit(request: Request, resources: AppResources) -> None:
    client_ip = request.client.host if request.client else None
    await resources.rate_limiter.enforce_limit(
        get_settings().auth_rate_limit, action="auth", subject=client_ip
    )


AUTH_RATE_LIMIT = Depends(enforce_auth_rate_limit)
