"""Access tokens (JWT) and rotating refresh tokens. Both belong to a `SignIn` row."""

import secrets
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy import ColumnElement, bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from haribiyori.accounts.models import SignIn, User
from haribiyori.accounts.schemas import AuthResponse, UserRead
from haribiyori.clock import get_now
from haribiyori.errors import UnauthorizedError
from haribiyori.hashing import compute_keyed_hash, hash_token
from haribiyori.settings import get_settings

ACCESS_TOKEN_AUDIENCE = "haribiyori:patient"
ACCESS_TOKEN_ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)

SELECT_SIGN_INS = (
    select(SignIn).join(SignIn.user).where(User.is_active).options(contains_eager(SignIn.user))
)
SELECT_SIGN_IN_BY_ID = SELECT_SIGN_INS.where(SignIn.id == bindparam("sign_in_id"))
LOCK_SIGN_IN_USER = SELECT_SIGN_IN_BY_ID.with_for_update(of=User, key_share=True)


class AccessTokenClaims(BaseModel):
    sign_in_id: UUID = Field(alias="sid")
    expires_at: datetime = Field(alias="exp")


@cache
def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ACCESS_TOKEN_ALGORITHM)


def encode_access_token(sign_in: SignIn) -> str:
    claims = {
        "sub": str(sign_in.user_id),
        "sid": str(sign_in.id),
        "aud": ACCESS_TOKEN_AUDIENCE,
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(), ACCESS_TOKEN_ALGORITHM)


def decode_access_token(access_token: str) -> AccessTokenClaims:
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(),
            [ACCESS_TOKEN_ALGORITHM],
            audience=ACCESS_TOKEN_AUDIENCE,
        )
        return AccessTokenClaims.model_validate(claims)
    except (jwt.PyJWTError, ValidationError) as error:
        raise UnauthorizedError("Access token is invalid or expired") from error


async def authenticate_access_token(
    session: AsyncSession, access_token: str, *, lock_user: bool = False
) -> SignIn:
    claims = decode_access_token(access_token)
    statement = LOCK_SIGN_IN_USER if lock_user else SELECT_SIGN_IN_BY_ID
    sign_in = await session.scalar(statement, {"sign_in_id": claims.sign_in_id})
    if sign_in is None:
        raise UnauthorizedError("Access token is revoked")
    return sign_in


def build_auth_response(sign_in: SignIn, refresh_token: str) -> AuthResponse:
    return AuthResponse(
        access_token=encode_access_token(sign_in),
        refresh_token=refresh_token,
        user=UserRead.model_validate(sign_in.user),
    )


def create_sign_in(session: AsyncSession, user: User) -> AuthResponse:
    refresh_token = secrets.token_hex(32)
    sign_in = SignIn(
        id=uuid4(),
        user_id=user.id,
        user=user,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=get_now() + REFRESH_TOKEN_LIFETIME,
    )
    session.add(sign_in)
    return build_auth_response(sign_in, refresh_token)


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    token_hash = hash_token(refresh_token)
    return or_(
        SignIn.refresh_token_hash == token_hash, SignIn.previous_refresh_token_hash == token_hash
    )


async def rotate_refresh_token(session: AsyncSession, refresh_token: str) -> AuthResponse:
    sign_in = await session.scalar(
        SELECT_SIGN_INS.where(
            match_refresh_token(refresh_token), SignIn.expires_at > get_now()
        ).with_for_update(of=SignIn)
    )
    if sign_in is None:
        raise UnauthorizedError("refreshToken is invalid, expired or revoked")

    # The successor is derived, not random, so a retry after a lost response gets the same one.
    successor = compute_keyed_hash("refresh_token", refresh_token)
    sign_in.previous_refresh_token_hash = hash_token(refresh_token)
    sign_in.refresh_token_hash = hash_token(successor)
    sign_in.expires_at = get_now() + REFRESH_TOKEN_LIFETIME
    return build_auth_response(sign_in, successor)


async def revoke_access_token(session: AsyncSession, access_token: str) -> None:
    claims = decode_access_token(access_token)
    await session.execute(delete(SignIn).where(SignIn.id == claims.sign_in_id))


async def revoke_refresh_token(session: AsyncSession, refresh_token: str) -> None:
    await session.execute(delete(SignIn).where(match_refresh_token(refresh_token)))


async def revoke_user_sign_ins(
    session: AsyncSession, *, user_id: UUID, kept_sign_in_id: UUID | None = None
) -> None:
    await session.execute(
        delete(SignIn).where(SignIn.user_id == user_id, SignIn.id != kept_sign_in_id)
    )
