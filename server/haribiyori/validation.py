"""Converts Pydantic's validation issues to a 400 that names each field."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

from pydantic import ValidationError

from haribiyori.errors import ApiError, InvalidRequestError
from haribiyori.schemas import Schema

Input = TypeVar("Input", bound=Schema)

MAX_FIELD_ERROR_COUNT = 20


def get_field_path(issue: Mapping[str, Any]) -> str:
    """Return `items.3.start` for the location `("body", "items", 3, "start")`."""
    source, *path = issue["loc"]
    if not path or issue["type"] == "json_invalid":
        return str(source)
    return ".".join(str(part) for part in path)


def describe_issue(issue: Mapping[str, Any]) -> str:
    match issue:
        case {"type": "json_invalid", "loc": ("body", position), "ctx": {"error": reason}}:
            return f"Invalid JSON at character {position}: {reason}"
        # FastAPI leaves a body of any other content type unparsed.
        case {"loc": ("body",), "input": bytes()}:
            return "Content-Type must be application/json"
        case _:
            return str(issue["msg"])


def convert_validation_issues(issues: Sequence[Mapping[str, Any]]) -> ApiError:
    return InvalidRequestError(
        {get_field_path(issue): describe_issue(issue) for issue in issues[:MAX_FIELD_ERROR_COUNT]}
    )


def parse_input(schema: type[Input], value: object, *, source: str) -> Input:
    """Validate input that FastAPI does not. An issue of `value` as a whole names `source`."""
    try:
        return schema.model_validate(value)
    except ValidationError as error:
        issues = [{**issue, "loc": (source, *issue["loc"])} for issue in error.errors()]
        raise convert_validation_issues(issues) from error
