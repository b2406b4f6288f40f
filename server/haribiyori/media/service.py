from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.concurrency import run_cpu_bound
from haribiyori.errors import InvalidRequestError
from haribiyori.media.images import ProcessedImage, process_image
from haribiyori.media.models import Media
from haribiyori.media.store import write_media_files


async def release_connection(session: AsyncSession) -> None:
    """Return the connection of `session` to the pool before a slow transfer or decode."""
    await session.commit()


def add_media(
    session: AsyncSession,
    image: ProcessedImage,
    *,
    user_id: UUID | None = None,
    clinic_id: UUID | None = None,
    is_public: bool = False,
) -> Media:
    media = Media(
        id=uuid4(),
        user_id=user_id,
        clinic_id=clinic_id,
        is_public=is_public,
        content_type=image.content_type,
        width=image.width,
        height=image.height,
    )
    session.add(media)
    return media


async def store_upload(
    session: AsyncSession,
    content: bytes,
    *,
    user_id: UUID | None = None,
    clinic_id: UUID | None = None,
) -> Media:
    image = await run_cpu_bound(process_image, content)
    media = add_media(session, image, user_id=user_id, clinic_id=clinic_id)
    # The row comes first: the cleanup and the purge cannot find a file that has none.
    await session.commit()
    await write_media_files(media.id, image)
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
