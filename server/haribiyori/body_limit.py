from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from haribiyori.media.images import MAX_IMAGE_BYTES

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def get_body_limit(path: str) -> int:
    if path.endswith("/media"):
        return MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    Starlette's own middleware answers in plain text, which breaks the error contract.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            declared_bytes = int(Headers(scope=scope).get("content-length", 0))
            limit = get_body_limit(scope["path"])
            if max(declared_bytes, received_bytes) > limit:
                # FastAPI turns any other exception type raised during body parsing into a 400.
                raise HTTPException(413, f"Request body exceeds {limit} bytes")
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
