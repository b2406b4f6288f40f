"""How far each side has read a thread."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat.models import ChatRole, ChatThread, Message, ReadState
from haribiyori.chat.notices import notify_participant
from haribiyori.chat.participants import Participant
from haribiyori.chat.queries import get_thread
from haribiyori.chat.schemas import ReadReceipt, ThreadUnreadCount
from haribiyori.clock import get_now

UNREAD_MAIL_DELAY = timedelta(minutes=15)


def build_unread_count(thread: ChatThread, role: ChatRole) -> ThreadUnreadCount:
    return ThreadUnreadCount(
        thread_id=thread.id, unread_count=thread.get_read_state(role).unread_count
    )


def update_read_state(
    session: AsyncSession, thread: ChatThread, role: ChatRole, state: ReadState
) -> None:
    thread.set_read_state(role, state)
    notify_participant(session, thread, role, "thread:unread", build_unread_count(thread, role))


def increment_unread_count(session: AsyncSession, thread: ChatThread, role: ChatRole) -> None:
    sequence, unread_count = thread.get_read_state(role)
    if role is ChatRole.PATIENT and unread_count == 0:
        thread.unread_mail_due_at = get_now() + UNREAD_MAIL_DELAY
    update_read_state(session, thread, role, ReadState(sequence, unread_count + 1))


async def mark_thread_read(
    session: AsyncSession, *, reader: Participant, thread_id: UUID, sequence: int | None
) -> ThreadUnreadCount:
    """Mark the messages up to `sequence`, or all of them, as read. This never moves backwards."""
    thread = await get_thread(session, participant=reader, thread_id=thread_id, for_update=True)
    if sequence is None or sequence > thread.last_sequence:
        sequence = thread.last_sequence
    if sequence <= thread.get_read_state(reader.role).sequence:
        return build_unread_count(thread, reader.role)

    unread_summary = await session.execute(
        select(func.count(), func.min(Message.sent_at)).where(
            Message.thread_id == thread.id,
            Message.sequence > sequence,
            Message.sender_role == reader.role.peer,
        )
    )
    unread_count, first_unread_at = unread_summary.one()
    if reader.role is ChatRole.PATIENT and thread.unread_mail_due_at:
        thread.unread_mail_due_at = first_unread_at + UNREAD_MAIL_DELAY if unread_count else None
    update_read_state(session, thread, reader.role, ReadState(sequence, unread_count))
    receipt = ReadReceipt(thread_id=thread.id, sequence=sequence)
    notify_participant(session, thread, reader.role.peer, "thread:read", receipt)
    return build_unread_count(thread, reader.role)
