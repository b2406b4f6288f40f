from typing import Annotated

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haribiyori.clinics.models import Clinic
from haribiyori.clinics.service import authenticate_api_key
from haribiyori.dependencies import Session
from haribiyori.errors import UnauthorizedError
from haribiyori.schemas import Label

ApiKeyCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="ClinicApiKey", auto_error=False)),
]


async def get_current_clinic(session: Session, credentials: ApiKeyCredentials) -> Clinic:
    if credentials is None:
        raise UnauthorizedError("Authorization header with a Bearer API key is required")
    return await authenticate_api_key(session, credentials.credentials)


CurrentClinic = Annotated[Clinic, Depends(get_current_clinic)]
# Routes declare it as `{externalId:path}`, because a records system's id may hold a slash.
ExternalId = Annotated[Label, Path(alias="externalId")]
