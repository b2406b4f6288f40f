from haribiyori.accounts.schemas import BirthYear, Email, SixDigitCode
from haribiyori.schemas import Schema


class DeletionRequest(Schema):
    email: Email


class DeletionConfirmation(DeletionRequest):
    deletion_code: SixDigitCode
    birth_year: BirthYear | None = None
