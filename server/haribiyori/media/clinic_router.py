from fastapi import APIRouter, UploadFile

from haribiyori.clinics.dependencies import CurrentClinic
from haribiyori.dependencies import Session
from haribiyori.errors import describe_errors
from haribiyori.media import service
from haribiyori.media.errors import UnsupportedMediaTypeError
from haribiyori.media.schemas import MediaRead

router = APIRouter()


@router.post("/media", status_code=201, responses=describe_errors(UnsupportedMediaTypeError))
async def upload_clinic_media(
    session: Session, clinic: CurrentClinic, file: UploadFile
) -> MediaRead:
    """The image is public only while the clinic's profile or a practitioner uses it."""
    media = await service.create_media(session, content=await file.read(), clinic_id=clinic.id)
    return MediaRead.model_validate(media)
