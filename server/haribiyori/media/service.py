from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.concurrency import run_cpu_bound
from haribiyori.errors import InvalidRequestError
from haribiyori.media.images import process_image
from haribiyori.media.models import Media
from haribiyori.media.schemas import MediaVariant
from haribiyori.media.store import write_media_file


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
