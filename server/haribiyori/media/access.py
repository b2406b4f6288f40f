"""Decides who may fetch an image."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat.models import ChatRole, ChatThread, Message
from haribiyori.chat.participants import Participant, authenticate_participant
from haribiyori.chat.queries import SELECT_THREADS
from haribiyori.errors import NotFoundError, UnauthorizedError
from haribiyori.media.models import Media
from haribiyori.records.models import RecordPhoto, TreatmentRecord
from haribiyori.records.visibility import match_visible_record


def match_readable_media(viewer: Participant) -> ColumnElement[bool]:
    is_in_own_thread = (
        SELECT_THREADS.join(Message, Message.thread_id == ChatThread.id)
        .where(Message.media_id == Media.id, viewer.match_own_thread())
        .exists()
    )
    if viewer.role is ChatRole.CLINIC:
        return viewer.match_own_upload() | is_in_own_thread
    is_in_visible_record = exists().where(
        RecordPhoto.media_id == Media.id,
        RecordPhoto.record_id == TreatmentRecord.id,
        match_visible_record(viewer.id),
    )
    return viewer.match_own_upload() | is_in_own_thread | is_in_visible_record


async def get_readable_media(session: AsyncSession, *, media_id: UUID, token: str | None) -> Media:
    media = await session.get(Media, media_id)
    if media is None:
        raise NotFoundError("Media", media_id)
    if media.is_public:
        return media
    if token is None:
        raise UnauthorizedError(f"Media {media_id} requires a Bearer token")
    viewer = await authenticate_participant(session, token)
    is_readable = exists().where(Media.id == media_id, match_readable_media(viewer))
    if not await session.scalar(select(is_readable)):
        raise NotFoundError("Media", media_id)
    return media
