from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat.models import ChatRole, ChatThread
from haribiyori.chat.participants import Participant
from haribiyori.realtime.publishing import queue_socket_event
from haribiyori.schemas import Schema


def notify_participant(
    session: AsyncSession, thread: ChatThread, role: ChatRole, event_name: str, payload: Schema
) -> None:
    """Queue a socket event for every connection of the side `role` of `thread`."""
    recipient = Participant(role, thread.user_id if role is ChatRole.PATIENT else thread.clinic_id)
    queue_socket_event(session, room=recipient.room, name=event_name, payload=payload)
