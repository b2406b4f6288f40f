"""Tells each side of a thread what changed, by socket and by mail."""

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat.mails import UNREAD_REPLY_MAIL
from haribiyori.chat.models import ChatRole, ChatThread
from haribiyori.chat.participants import Participant
from haribiyori.chat.queries import SELECT_THREAD_DETAILS
from haribiyori.clock import get_now
from haribiyori.mail.service import queue_notice
from haribiyori.realtime.publishing import queue_socket_event
from haribiyori.schemas import Schema


def notify_participant(
    session: AsyncSession, thread: ChatThread, role: ChatRole, event_name: str, payload: Schema
) -> None:
    """Queue a socket event for every connection of the side `role` of `thread`."""
    recipient = Participant(role, thread.user_id if role is ChatRole.PATIENT else thread.clinic_id)
    queue_socket_event(session, room=recipient.room, name=event_name, payload=payload)


async def mail_next_unread_reply(session: AsyncSession) -> bool:
    thread = await session.scalar(
        SELECT_THREAD_DETAILS.where(ChatThread.unread_mail_due_at <= get_now())
        .limit(1)
        .with_for_update(of=ChatThread, skip_locked=True)
    )
    if thread is None:
        return False
    thread.unread_mail_due_at = None
    values = {"clinic_name": thread.clinic.name}
    queue_notice(session, user=thread.patient, template=UNREAD_REPLY_MAIL, values=values)
    return True
