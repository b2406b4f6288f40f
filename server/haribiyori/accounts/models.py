from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haribiyori.database import Base, CreationTime, PrimaryKey, UserForeignKey


class Sex(StrEnum):
    FEMALE = "f"
    MALE = "m"
    OTHER = "other"
    UNSPECIFIED = "unspecified"


class Locale(StrEnum):
    JA = "ja"
    EN = "en"


class CodePurpose(StrEnum):
    VERIFY_EMAIL = "verify_email"
    RESET_PASSWORD = "reset_password"
    DELETE_ACCOUNT = "delete_account"


class User(Base):
    __tablename__ = "user_account"
    __table_args__ = (
        # A deleted account frees its e-mail for a new sign-up.
        Index("uq_user_account_email", "email", unique=True, postgresql_where=text("is_active")),
        Index(None, "deletion_requested_at", postgresql_where=text("NOT is_active")),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    # The address that replaces `email` once it is verified.
    pending_email: Mapped[str | None]
    hashed_password: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    is_verified: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str]
    birth_year: Mapped[int]
    # Links require a matching birth year, so unlimited changes would allow guessing it.
    can_change_birth_year: Mapped[bool] = mapped_column(server_default=true())
    sex: Mapped[Sex]
    locale: Mapped[Locale]
    consent_version: Mapped[str]
    consented_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]

    # Required by the fastapi-users user protocol. The app has no administrators.
    is_superuser = False


class SignIn(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "sign_in"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")


class MailedCode(Base):
    __tablename__ = "mailed_code"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    __tablename__ = "attempt_counter"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
