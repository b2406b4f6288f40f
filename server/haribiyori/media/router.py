from uuid import UUID

from fastapi import APIRouter, Request, Response

from haribiyori.accounts.dependencies import CurrentUser, PatientCredentials
from haribiyori.dependencies import AppResources, Session
from haribiyori.media import service
from haribiyori.media.access import get_readable_media
from haribiyori.media.schemas import MediaRead, MediaVariant
from haribiyori.media.store import read_media_file
from haribiyori.media.uploads import UPLOAD_ERRORS, UPLOAD_OPENAPI, read_uploaded_file
from haribiyori.settings import get_settings

PUBLIC_CACHE_CONTROL = "public, max-age=31536000, immutable"
PRIVATE_CACHE_CONTROL = "private, no-store"

router = APIRouter(prefix="/media")


@router.get(
    "/{id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def get_media(
    session: Session,
    credentials: PatientCredentials,
    id: UUID,
    variant: MediaVariant = MediaVariant.FULL,
) -> Response:
    """A chat or record photo needs the access token of its patient or the API key of its clinic."""
    token = credentials.credentials if credentials else None
    media = await get_readable_media(session, media_id=id, token=token)
    await service.release_connection(session)
    return Response(
        await read_media_file(id, variant),
        media_type=media.content_type,
        headers={
            "Cache-Control": PUBLIC_CACHE_CONTROL if media.is_public else PRIVATE_CACHE_CONTROL,
            "X-Content-Type-Options": "nosniff",
        },
    )


@router.post("", status_code=201, responses=UPLOAD_ERRORS, openapi_extra=UPLOAD_OPENAPI)
async def upload_media(
    session: Session, resources: AppResources, user: CurrentUser, request: Request
) -> MediaRead:
    """Takes a JPEG or PNG of up to 10 MB. Send its `id` as the `mediaId` of a message."""
    await service.release_connection(session)
    await resources.rate_limiter.enforce_limit(
        get_settings().upload_rate_limit, action="upload", subject=user.id
    )
    content = await read_uploaded_file(request)
    media = await service.store_upload(session, content, user_id=user.id)
    return MediaRead.model_validate(media)
