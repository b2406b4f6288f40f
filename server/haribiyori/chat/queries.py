"""Reads the threads and messages of one participant."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from haribiyori.accounts.models import User
from haribiyori.chat.models import ChatThread, Message
from haribiyori.chat.participants import Participant
from haribiyori.chat.schemas import MessageListParameters, MessageRead
from haribiyori.errors import NotFoundError
from haribiyori.pagination import Item, Page, PageParameters, fetch_page

# The thread of a deleted account is gone for its clinic at once, not only after the purge.
SELECT_THREADS = select(ChatThread).join(ChatThread.patient).where(User.is_active)
SELECT_THREAD_DETAILS = SELECT_THREADS.options(
    contains_eager(ChatThread.patient),
    joinedload(ChatThread.clinic, innerjoin=True),
    joinedload(ChatThread.last_message).joinedload(Message.media),
)
LOCK_THREADS = SELECT_THREADS.with_for_update(of=ChatThread)
SELECT_MESSAGES = select(Message).options(joinedload(Message.media))


async def get_thread(
    session: AsyncSession, *, participant: Participant, thread_id: UUID, for_update: bool = False
) -> ChatThread:
    """With `for_update`, lock the row and load none of its relationships."""
    statement = LOCK_THREADS if for_update else SELECT_THREAD_DETAILS
    thread = await session.scalar(
        statement.where(ChatThread.id == thread_id, participant.match_own_thread())
    )
    if thread is None:
        raise NotFoundError("Thread", thread_id)
    return thread


async def list_threads(
    session: AsyncSession,
    *,
    participant: Participant,
    item_schema: type[Item],
    page: PageParameters,
) -> Page[Item]:
    return await fetch_page(
        session,
        SELECT_THREAD_DETAILS.where(
            participant.match_own_thread(), ChatThread.last_message_at.is_not(None)
        ),
        item_schema=item_schema,
        order_by=[ChatThread.last_message_at, ChatThread.id],
        descending=True,
        page=page,
    )


async def list_messages(
    session: AsyncSession,
    *,
    participant: Participant,
    thread_id: UUID,
    query: MessageListParameters,
) -> Page[MessageRead]:
    thread = await get_thread(session, participant=participant, thread_id=thread_id)
    statement = SELECT_MESSAGES.where(Message.thread_id == thread.id)
    if query.before_sequence is not None:
        statement = statement.where(Message.sequence < query.before_sequence)
    if query.after_sequence is not None:
        statement = statement.where(Message.sequence > query.after_sequence)
    return await fetch_page(
        session,
        statement,
        item_schema=MessageRead,
        order_by=[Message.sequence],
        descending=query.after_sequence is None,
        page=query,
    )
