import secrets
from time import perf_counter

import structlog
from fastapi import FastAPI
from fastapi.routing import iter_route_contexts
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "x-request-id"

logger = structlog.get_logger()


def get_request_id() -> str:
    return str(structlog.contextvars.get_contextvars()["request_id"])


class RequestLogMiddleware:
    """Gives each request an id and logs its route template.

    The URL is never logged: it can hold coordinates, search text or a chart number.
    """

    def __init__(self, app: ASGIApp, api: FastAPI) -> None:
        self.app = app
        self.route_templates = {
            route.endpoint: route.path_format for route in iter_route_contexts(api.routes)
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        # The response to an unexpected exception is sent outside of all middleware.
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message["headers"], header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=self.route_templates.get(scope.get("endpoint")),
                status=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
