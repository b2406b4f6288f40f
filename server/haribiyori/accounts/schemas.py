import unicodedata
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from haribiyori.accounts.models import Locale, Sex
from haribiyori.clock import get_today
from haribiyori.schemas import NO_NUL_PATTERN, Label, Schema, normalize_width

MAX_TYPED_LENGTH = 300


def normalize_typed_value(value: object) -> object:
    if not isinstance(value, str):
        return value
    # Normalization takes quadratic time on combining marks, and it runs on the event loop.
    if len(value) > MAX_TYPED_LENGTH:
        raise ValueError(f"{len(value)} characters exceed the limit of {MAX_TYPED_LENGTH}")
    return normalize_width(value)


def remove_spaces(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form. A Japanese input method types ー in place of a hyphen."""
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return str(address.ascii_email).lower()


def normalize_password(value: str) -> str:
    """Make a password typed on a full-width keyboard equal to its half-width form."""
    return unicodedata.normalize("NFKC", value)


def reject_future_year(year: int) -> int:
    if year > get_today("Asia/Tokyo").year:
        raise ValueError(f"year {year} is in the future")
    return year


Email = Annotated[EmailStr, BeforeValidator(normalize_typed_value), AfterValidator(normalize_email)]
Password = Annotated[
    str, Field(max_length=128, pattern=NO_NUL_PATTERN), AfterValidator(normalize_password)
]
NewPassword = Annotated[Password, Field(min_length=8)]
BirthYear = Annotated[
    int, Field(ge=1900), BeforeValidator(normalize_typed_value), AfterValidator(reject_future_year)
]
SixDigitCode = Annotated[
    str,
    Field(pattern=r"^[0-9]{6}$"),
    BeforeValidator(remove_spaces),
    BeforeValidator(normalize_typed_value),
]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    display_name: Label
    birth_year: BirthYear
    sex: Sex
    health_data_consent: Literal[True]
    locale: Locale = Locale.JA


class LoginRequest(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: Label


class LogoutRequest(Schema):
    refresh_token: Label | None = None


class ResetRequest(Schema):
    email: Email


class ResetConfirmRequest(Schema):
    email: Email
    reset_code: SixDigitCode
    password: NewPassword
    birth_year: BirthYear | None = None


class PatientSummary(Schema):
    """Everything that a clinic sees of an account."""

    id: UUID
    display_name: str
    birth_year: int
    sex: Sex


class UserRead(PatientSummary):
    email: str
    pending_email: str | None
    is_verified: bool
    can_change_birth_year: bool
    locale: Locale
    consent_version: str
    consented_at: datetime
    created_at: datetime
    deletion_requested_at: datetime | None


class AuthResponse(Schema):
    access_token: str
    refresh_token: str
    user: UserRead
