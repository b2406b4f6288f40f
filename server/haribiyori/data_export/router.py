from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.data_export.archive import stream_archive
from haribiyori.data_export.service import stream_export_entries
from haribiyori.dependencies import AppResources
from haribiyori.errors import RateLimitedError, describe_errors
from haribiyori.settings import get_settings

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter()


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(RateLimitedError),
    },
)
async def export_user_data(resources: AppResources, user: CurrentUser) -> StreamingResponse:
    """One ZIP archive with everything that is stored about the patient, photos included."""
    await resources.rate_limiter.enforce_limit(
        get_settings().export_rate_limit, action="export", subject=user.id
    )
    entries = stream_export_entries(resources.engine, user_id=user.id)
    return StreamingResponse(
        stream_archive(entries),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="haribiyori-data.zip"'},
    )
