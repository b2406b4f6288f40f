from uuid import UUID

from fastapi import APIRouter, Response

from haribiyori.dependencies import Session
from haribiyori.errors import NotFoundError
from haribiyori.media.models import Media
from haribiyori.media.schemas import MediaVariant
from haribiyori.media.store import read_media_file

router = APIRouter()


@router.get(
    "/media/{id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def get_media(
    session: Session, id: UUID, variant: MediaVariant = MediaVariant.FULL
) -> Response:
    media = await session.get(Media, id)
    if media is None or not media.is_public:
        raise NotFoundError("Media", id)
    return Response(
        await read_media_file(id, variant),
        media_type=media.content_type,
        headers={
            "Cache-Control": "public, max-age=31536000, immutable",
            "X-Content-Type-Options": "nosniff",
        },
    )
