"""Converts exceptions to the `{code, message}` response body."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from haribiyori.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from haribiyori.outages import POSSIBLE_OUTAGE_ERRORS, is_outage
from haribiyori.request_log import REQUEST_ID_HEADER, get_request_id
from haribiyori.validation import convert_validation_issues

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(
        error.body.model_dump(by_alias=True, exclude_none=True), error.status_code, error.headers
    )


def convert_http_exception(request: Request, exception: HTTPException) -> ApiError:
    match exception.status_code:
        case 404:
            return NotFoundError("Route", request.url.path)
        case 405:
            return MethodNotAllowedError(exception.detail, headers=dict(exception.headers or {}))
        case 413:
            return PayloadTooLargeError(exception.detail)
        case _ if isinstance(exception.__cause__, UnicodeDecodeError):
            return InvalidRequestError({"body": "Encoding must be UTF-8"})
        case _:
            return InvalidRequestError({"body": exception.detail})


async def handle_possible_outage(request: Request, error: Exception) -> JSONResponse:
    if not is_outage(error):
        raise error
    logger.warning("service_unavailable", exc_info=error)
    return build_error_response(
        ServiceUnavailableError("The database or the media store is unavailable; retry later")
    )


def register_error_handlers(app: FastAPI) -> None:
    for error_class in POSSIBLE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_possible_outage)

    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_issues(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(convert_http_exception(request, error))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        """Starlette raises `error` again after this response, and Uvicorn logs it."""
        headers = {REQUEST_ID_HEADER: get_request_id()}
        return build_error_response(InternalError("Unexpected server error", headers=headers))
