"""Errors that reach API clients. Features subclass `ApiError` in their own `errors.py`."""

from collections import defaultdict
from typing import Any, ClassVar

from pydantic import ConfigDict, Field

from haribiyori.schemas import Schema


def add_error_codes(json_schema: dict[str, Any]) -> None:
    json_schema["enum"] = sorted(error_class.code for error_class in ApiError.__subclasses__())


class ErrorBody(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str = Field(json_schema_extra=add_error_codes)
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=self.code, message=message, field_errors=field_errors)
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = 400
    code = "invalid_request"

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"Invalid fields: {', '.join(field_errors)}", field_errors=field_errors)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} {resource_id} was not found")


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit exceeded; retry after {retry_after_seconds} seconds",
            headers={"Retry-After": str(retry_after_seconds)},
        )


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that raises `error_classes`."""
    codes_by_status = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[error_class.status_code].append(error_class.code)
    return {
        status_code: {"model": ErrorBody, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
