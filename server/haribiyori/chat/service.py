"""Opens threads and stores messages, for the REST routes and the socket alike."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat.models import ChatRole, ChatThread, Message
from haribiyori.chat.notices import notify_participant
from haribiyori.chat.participants import Participant
from haribiyori.chat.queries import SELECT_MESSAGES, SELECT_THREAD_DETAILS, get_thread
from haribiyori.chat.read_state import increment_unread_count
from haribiyori.chat.schemas import MessageRead, MessageRequest
from haribiyori.clinics.service import get_listed_clinic
from haribiyori.clock import get_now
from haribiyori.errors import InvalidRequestError
from haribiyori.events.models import EventType
from haribiyori.events.service import queue_clinic_event
from haribiyori.media.models import Media
from haribiyori.rate_limits import RateLimiter
from haribiyori.settings import get_settings


async def open_thread(session: AsyncSession, *, user_id: UUID, clinic_id: UUID) -> ChatThread:
    """Return the patient's thread with the clinic. Only a new thread needs a listed clinic."""
    statement = SELECT_THREAD_DETAILS.where(
        ChatThread.user_id == user_id, ChatThread.clinic_id == clinic_id
    )
    if thread := await session.scalar(statement):
        return thread
    await get_listed_clinic(session, clinic_id)
    await session.execute(
        insert(ChatThread).values(user_id=user_id, clinic_id=clinic_id).on_conflict_do_nothing()
    )
    return (await session.scalars(statement)).one()


async def lock_own_upload(session: AsyncSession, sender: Participant, media_id: UUID) -> Media:
    """The lock keeps the cleanup job from deleting the upload before the commit."""
    media = await session.scalar(
        select(Media)
        .where(Media.id == media_id, sender.match_own_upload())
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise InvalidRequestError({"mediaId": f"Media {media_id} is not an upload of the sender"})
    return media


def announce_message(session: AsyncSession, thread: ChatThread, message: MessageRead) -> None:
    for role in ChatRole:
        notify_participant(session, thread, role, "message:new", message)
    if message.sender_role is ChatRole.PATIENT:
        queue_clinic_event(
            session,
            clinic_id=thread.clinic_id,
            event_type=EventType.MESSAGE_SENT,
            resource_id=thread.id,
        )


async def send_message(
    session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    sender: Participant,
    thread_id: UUID,
    request: MessageRequest,
) -> MessageRead:
    await rate_limiter.enforce_limit(
        get_settings().message_rate_limit, action="message", subject=sender.id
    )
    # The row lock makes `sequence` gapless and equal to the commit order.
    thread = await get_thread(session, participant=sender, thread_id=thread_id, for_update=True)
    stored_message = await session.scalar(
        SELECT_MESSAGES.where(
            Message.thread_id == thread.id,
            Message.sender_role == sender.role,
            Message.client_message_id == request.client_message_id,
        )
    )
    if stored_message:
        return MessageRead.model_validate(stored_message)

    media = await lock_own_upload(session, sender, request.media_id) if request.media_id else None
    message = Message(
        id=uuid4(),
        thread_id=thread.id,
        sequence=thread.last_sequence + 1,
        sender_role=sender.role,
        client_message_id=request.client_message_id,
        text=request.text or None,
        media=media,
        sent_at=get_now(),
    )
    session.add(message)
    thread.last_sequence = message.sequence
    thread.last_message_at = message.sent_at

    payload = MessageRead.model_validate(message)
    announce_message(session, thread, payload)
    increment_unread_count(session, thread, sender.role.peer)
    return payload
