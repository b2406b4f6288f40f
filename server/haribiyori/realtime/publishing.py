"""Socket events that services queue during a transaction and that follow its commit."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

import socketio
import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.schemas import Schema

EMIT_TIMEOUT_SECONDS = 1
SESSION_INFO_KEY = "socket_events"

logger = structlog.get_logger()


@dataclass(frozen=True)
class SocketEvent:
    room: str
    name: str
    payload: Schema


def get_patient_room(user_id: UUID) -> str:
    return f"patient:{user_id}"


def get_clinic_room(clinic_id: UUID) -> str:
    return f"clinic:{clinic_id}"


def queue_socket_event(session: AsyncSession, *, room: str, name: str, payload: Schema) -> None:
    session.info.setdefault(SESSION_INFO_KEY, []).append(SocketEvent(room, name, payload))


async def emit_socket_event(socket_server: socketio.AsyncServer, event: SocketEvent) -> None:
    payload = event.payload.model_dump(mode="json", by_alias=True)
    try:
        async with asyncio.timeout(EMIT_TIMEOUT_SECONDS):
            await socket_server.emit(event.name, payload, room=event.room)
    except TimeoutError:
        # The write is committed, and clients recover a lost event when they refetch.
        logger.warning("socket_emit_timeout", event_name=event.name)


async def emit_queued_socket_events(
    session: AsyncSession, socket_server: socketio.AsyncServer
) -> None:
    events = session.info.pop(SESSION_INFO_KEY, [])
    await asyncio.gather(*(emit_socket_event(socket_server, event) for event in events))
