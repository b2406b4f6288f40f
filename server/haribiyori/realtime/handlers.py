"""Handles the handshake and the events that patients and clinics emit."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any

import socketio
import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat import read_state, service
from haribiyori.chat.participants import Participant, authenticate_participant
from haribiyori.chat.schemas import SocketMarkReadRequest, SocketMessageRequest
from haribiyori.errors import ApiError, InternalError, ServiceUnavailableError
from haribiyori.outages import is_outage
from haribiyori.realtime.credentials import SocketCredential, build_credential
from haribiyori.realtime.schemas import SocketHandshake
from haribiyori.resources import Resources
from haribiyori.schemas import Schema
from haribiyori.validation import parse_input

Operation = Callable[[AsyncSession, Participant, object], Awaitable[Schema]]

logger = structlog.get_logger()


def serialize_error(error: Exception) -> dict[str, Any]:
    if not isinstance(error, ApiError):
        logger.error("socket_event_failed", exc_info=error)
        error_class = ServiceUnavailableError if is_outage(error) else InternalError
        error = error_class("The server could not handle the event")
    return error.body.model_dump(by_alias=True, exclude_none=True)


class SocketHandlers:
    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        self.credentials_by_socket: dict[str, SocketCredential] = {}

    def register_events(self) -> None:
        server = self.resources.socket_server
        server.on("connect", self.accept_socket)
        server.on("disconnect", self.remove_socket)
        server.on("message:send", partial(self.handle_event, self.send_message))
        server.on("thread:read", partial(self.handle_event, self.mark_thread_read))

    async def accept_socket(self, socket_id: str, environ: object, auth: object) -> None:
        try:
            token = parse_input(SocketHandshake, auth, source="auth").token
            async with self.resources.open_transaction() as session:
                participant = await authenticate_participant(session, token)
            self.credentials_by_socket[socket_id] = build_credential(token, participant.role)
        except Exception as error:
            body = serialize_error(error)
            raise socketio.exceptions.ConnectionRefusedError(body["code"], body) from error
        await self.resources.socket_server.enter_room(socket_id, participant.room)

    async def remove_socket(self, socket_id: str, reason: str) -> None:
        self.credentials_by_socket.pop(socket_id, None)

    async def handle_event(
        self, operation: Operation, socket_id: str, payload: object = None, *ignored: object
    ) -> dict[str, Any]:
        """Run `operation` as a request does, and return the event's acknowledgement."""
        try:
            token = self.credentials_by_socket[socket_id].token
            async with self.resources.open_transaction() as session:
                participant = await authenticate_participant(session, token)
                result = await operation(session, participant, payload)
        except Exception as error:
            return serialize_error(error)
        return result.model_dump(mode="json", by_alias=True)

    async def send_message(
        self, session: AsyncSession, sender: Participant, payload: object
    ) -> Schema:
        request = parse_input(SocketMessageRequest, payload, source="payload")
        rate_limiter = self.resources.rate_limiter
        return await service.send_message(
            session, rate_limiter, sender=sender, thread_id=request.thread_id, request=request
        )

    async def mark_thread_read(
        self, session: AsyncSession, reader: Participant, payload: object
    ) -> Schema:
        request = parse_input(SocketMarkReadRequest, payload, source="payload")
        return await read_state.mark_thread_read(
            session, reader=reader, thread_id=request.thread_id, sequence=request.sequence
        )
