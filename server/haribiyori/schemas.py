"""The base of all API schemas, and the field types that features share."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL. Matching any pattern also rejects lone surrogates.
NO_NUL_PATTERN = r"^[^\x00]*$"
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f\x85\u2028\u2029]*$"


class Schema(BaseModel):
    """Python names are snake_case; JSON names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class StrictSchema(Schema):
    """Refuses unknown fields, so that a misspelled optional one does not get its default."""

    model_config = ConfigDict(extra="forbid")


def normalize_newlines(value: object) -> object:
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


def normalize_width(text: str) -> str:
    """Convert full-width characters to their ASCII form and trim spaces and a BOM."""
    return unicodedata.normalize("NFKC", text).replace("\ufeff", "").strip()


def reject_unix_time(value: object) -> object:
    """Pydantic reads a number as Unix time, which puts `"20270109"` in 1970."""
    if ":" not in str(value):
        raise ValueError("expected ISO 8601 with an offset, such as 2027-01-09T10:00:00+09:00")
    return value


def convert_to_utc(value: datetime) -> datetime:
    if not 1900 <= value.year <= 2999:
        raise ValueError(f"year must be between 1900 and 2999, got {value.year}")
    return value.astimezone(UTC)


Text = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN),
    BeforeValidator(normalize_newlines),
]
Label = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=100, pattern=SINGLE_LINE_PATTERN
    ),
]
Timestamp = Annotated[
    AwareDatetime, BeforeValidator(reject_unix_time), AfterValidator(convert_to_utc)
]
PainScore = Annotated[int, Field(ge=0, le=10, strict=True)]
Minutes = Annotated[int, Field(ge=5, le=480)]
Yen = Annotated[int, Field(ge=0, le=10_000_000)]
