"""The fastapi-users manager, on passlib and on the request's transaction."""

import secrets
from typing import Any
from uuid import UUID

from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.db import BaseUserDatabase
from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.errors import EmailTakenError
from haribiyori.accounts.models import User
from haribiyori.concurrency import run_cpu_bound

# Plain bcrypt ignores everything after 72 bytes, which is 24 kana.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


class PasslibPasswordHelper:
    def hash(self, password: str) -> str:
        return PASSWORD_CONTEXT.hash(password)

    def verify_and_update(
        self, plain_password: str, hashed_password: str
    ) -> tuple[bool, str | None]:
        return PASSWORD_CONTEXT.verify_and_update(plain_password, hashed_password)

    def generate(self) -> str:
        return secrets.token_urlsafe()


# mypy does not match `Mapped` attributes against the plain ones of the user protocol.
class UserDatabase(BaseUserDatabase[User, UUID]):  # type: ignore[type-var]
    """Unlike the fastapi-users SQLAlchemy adapter, never commits and skips deleted accounts."""

    def __init__(self, session: AsyncSession) -> None:
        self.session = session

    async def get_by_email(self, email: str) -> User | None:
        users = await self.session.scalars(select(User).where(User.email == email, User.is_active))
        return users.one_or_none()

    async def create(self, create_dict: dict[str, Any]) -> User:
        user = await self.session.scalar(
            insert(User).values(create_dict).on_conflict_do_nothing().returning(User)
        )
        if user is None:
            raise EmailTakenError
        return user


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):  # type: ignore[type-var]
    """Hashes in a thread: the inherited `create` and `authenticate` block the event loop."""

    def __init__(self, session: AsyncSession) -> None:
        super().__init__(UserDatabase(session), PasslibPasswordHelper())

    async def find_user(self, email: str) -> User | None:
        return await self.user_db.get_by_email(email)

    async def create_user(self, *, password: str, profile: dict[str, Any]) -> User:
        hashed_password = await self.hash_password(password)
        return await self.user_db.create({**profile, "hashed_password": hashed_password})

    async def hash_password(self, password: str) -> str:
        return await run_cpu_bound(self.password_helper.hash, password)

    async def verify_password(self, user: User | None, password: str) -> bool:
        if user is None:
            # Take as long as a real check, so that timing does not reveal the account.
            await self.hash_password(password)
            return False
        is_valid, _ = await run_cpu_bound(
            self.password_helper.verify_and_update, password, user.hashed_password
        )
        return is_valid
