from fastapi import APIRouter, Request

from haribiyori.clinics.dependencies import CurrentClinic
from haribiyori.dependencies import AppResources, Session
from haribiyori.media import service
from haribiyori.media.schemas import MediaRead
from haribiyori.media.uploads import UPLOAD_ERRORS, UPLOAD_OPENAPI, read_uploaded_file

# Above a patient's limit, because a records system uploads its existing photos in one run.
CLINIC_UPLOAD_RATE_LIMIT = "3000/hour"

router = APIRouter()


@router.post("/media", status_code=201, responses=UPLOAD_ERRORS, openapi_extra=UPLOAD_OPENAPI)
async def upload_clinic_media(
    session: Session, resources: AppResources, clinic: CurrentClinic, request: Request
) -> MediaRead:
    """The image is public only while the clinic's profile or a practitioner uses it."""
    await service.release_connection(session)
    await resources.rate_limiter.enforce_limit(
        CLINIC_UPLOAD_RATE_LIMIT, action="upload", subject=clinic.id
    )
    content = await read_uploaded_file(request)
    media = await service.store_upload(session, content, clinic_id=clinic.id)
    return MediaRead.model_validate(media)
