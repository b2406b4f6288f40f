"""Closes the sockets whose token has expired or was revoked after the handshake."""

import asyncio
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

import socketio
import structlog
from sqlalchemy import Text, Uuid, any_, cast, literal, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from haribiyori.accounts.models import SignIn
from haribiyori.accounts.tokens import decode_access_token
from haribiyori.chat.models import ChatRole
from haribiyori.clinics.models import Clinic
from haribiyori.clock import get_now
from haribiyori.hashing import hash_token
from haribiyori.resources import Resources

CHECK_INTERVAL_SECONDS = 1

logger = structlog.get_logger()


@dataclass(frozen=True)
class SocketCredential:
    token: str = field(repr=False)
    role: ChatRole
    # `SignIn.id` for a patient, `Clinic.api_key_hash` for a clinic.
    lookup_key: str
    expires_at: datetime | None


def build_credential(token: str, role: ChatRole) -> SocketCredential:
    if role is ChatRole.CLINIC:
        return SocketCredential(token, role, hash_token(token), expires_at=None)
    claims = decode_access_token(token)
    return SocketCredential(token, role, str(claims.sign_in_id), claims.expires_at)


async def fetch_valid_lookup_keys(
    resources: Resources, credentials: Collection[SocketCredential]
) -> set[str]:
    sign_in_ids = [UUID(item.lookup_key) for item in credentials if item.role is ChatRole.PATIENT]
    key_hashes = [item.lookup_key for item in credentials if item.role is ChatRole.CLINIC]
    # An array is one parameter. IN would take one for each socket, and allows 32,767.
    statement = union_all(
        select(cast(SignIn.id, Text)).where(SignIn.id == any_(literal(sign_in_ids, ARRAY(Uuid)))),
        select(Clinic.api_key_hash).where(
            Clinic.api_key_hash == any_(literal(key_hashes, ARRAY(Text)))
        ),
    )
    async with resources.open_transaction() as session:
        return set(await session.scalars(statement))


async def close_expired_sockets(
    socket_server: socketio.AsyncServer, credentials_by_socket: Mapping[str, SocketCredential]
) -> None:
    now = get_now()
    for socket_id, credential in list(credentials_by_socket.items()):
        if credential.expires_at and credential.expires_at <= now:
            await socket_server.disconnect(socket_id, ignore_queue=True)


async def close_revoked_sockets(
    resources: Resources, credentials_by_socket: Mapping[str, SocketCredential]
) -> None:
    # The query does not cover a socket that connects while it runs.
    snapshot = dict(credentials_by_socket)
    if not snapshot:
        return
    valid_keys = await fetch_valid_lookup_keys(resources, snapshot.values())
    for socket_id, credential in snapshot.items():
        if credential.lookup_key not in valid_keys:
            await resources.socket_server.disconnect(socket_id, ignore_queue=True)


async def monitor_credentials(
    resources: Resources, credentials_by_socket: Mapping[str, SocketCredential]
) -> None:
    """Each process polls PostgreSQL for its own sockets, so revocation does not need Redis."""
    while True:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        try:
            await close_expired_sockets(resources.socket_server, credentials_by_socket)
            await close_revoked_sockets(resources, credentials_by_socket)
        except Exception as error:
            logger.warning("socket_credential_check_failed", error_type=type(error).__name__)
