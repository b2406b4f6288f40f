"""Deletes the images that nothing refers to, and those of a purged account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat.models import ChatThread, Message
from haribiyori.clock import get_now
from haribiyori.media.models import Media
from haribiyori.media.store import delete_media_files
from haribiyori.models import metadata

UNATTACHED_MEDIA_LIFETIME = timedelta(days=7)


def match_unattached_media() -> ColumnElement[bool]:
    """Clinic and article images are public while in use. Every other use is a foreign key."""
    referring_columns = [
        foreign_key.parent
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    return and_(
        ~Media.is_public, *(~exists().where(column == Media.id) for column in referring_columns)
    )


async def delete_media(session: AsyncSession, media: Media) -> None:
    await session.delete(media)
    # If a reference was added meanwhile, its foreign key fails here and the files stay.
    await session.flush()
    await delete_media_files(media.id)


async def mark_unattached_media(session: AsyncSession) -> None:
    is_unattached = match_unattached_media()
    await session.execute(
        update(Media)
        .where(Media.unattached_since.is_not(None), ~is_unattached)
        .values(unattached_since=None)
    )
    await session.execute(
        update(Media)
        .where(Media.unattached_since.is_(None), is_unattached)
        .values(unattached_since=get_now())
    )


async def delete_next_expired_media(session: AsyncSession) -> bool:
    is_expired = Media.unattached_since <= get_now() - UNATTACHED_MEDIA_LIFETIME
    media = await session.scalar(
        select(Media)
        .where(is_expired, match_unattached_media())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if media is None:
        return False
    await delete_media(session, media)
    return True


async def delete_user_media(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete the patient's uploads and the photo messages of their threads, with the files.

    A clinic's photo stays if its profile, a record or another thread also uses it.
    """
    thread_ids = select(ChatThread.id).where(ChatThread.user_id == user_id)
    message_media_ids = await session.scalars(
        delete(Message)
        .where(Message.thread_id.in_(thread_ids), Message.media_id.is_not(None))
        .returning(Message.media_id)
    )
    is_patient_media = (Media.user_id == user_id) | Media.id.in_(set(message_media_ids))
    statement = select(Media).where(is_patient_media, match_unattached_media())
    for media in await session.scalars(statement):
        await delete_media(session, media)
