from haribiyori.accounts.models import Locale, Sex
from haribiyori.accounts.schemas import BirthYear, Email, NewPassword, Password, SixDigitCode
from haribiyori.schemas import Label, Schema


class UserUpdate(Schema):
    """A field that is missing or null keeps its value."""

    display_name: Label | None = None
    birth_year: BirthYear | None = None
    sex: Sex | None = None
    locale: Locale | None = None


class EmailChangeRequest(Schema):
    email: Email
    password: Password


class EmailVerificationRequest(Schema):
    verification_code: SixDigitCode


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword
