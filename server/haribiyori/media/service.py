from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.chat.models import ChatThread, Message
from haribiyori.concurrency import run_cpu_bound
from haribiyori.errors import InvalidRequestError
from haribiyori.media.cleanup import delete_media, match_unattached_media
from haribiyori.media.images import process_image
from haribiyori.media.models import Media
from haribiyori.media.schemas import MediaVariant
from haribiyori.media.store import write_media_file


async def release_connection(session: AsyncSession) -> None:
    """Return the connection of `session` to the pool before a slow transfer or decode."""
    await session.commit()


async def create_media(
    session: AsyncSession,
    *,
    content: bytes,
    user_id: UUID | None = None,
    clinic_id: UUID | None = None,
    is_public: bool = False,
) -> Media:
    image = await run_cpu_bound(process_image, content)
    media = Media(
        id=uuid4(),
        user_id=user_id,
        clinic_id=clinic_id,
        is_public=is_public,
        content_type=image.content_type,
        width=image.width,
        height=image.height,
    )
    await write_media_file(media.id, MediaVariant.FULL, image.full_content)
    await write_media_file(media.id, MediaVariant.THUMBNAIL, image.thumbnail_content)
    session.add(media)
    return media


async def require_clinic_media(
    session: AsyncSession, *, clinic_id: UUID, media_ids: Collection[UUID], field_name: str
) -> None:
    """Refuse `media_ids` unless the clinic uploaded all of them."""
    uploaded_ids = await session.scalars(
        select(Media.id).where(Media.id.in_(media_ids), Media.clinic_id == clinic_id)
    )
    unknown_ids = set(media_ids) - set(uploaded_ids)
    if unknown_ids:
        raise InvalidRequestError(
            {field_name: f"Media {min(unknown_ids)} was not uploaded by this clinic"}
        )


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
