from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haribiyori.clinics import search, service
from haribiyori.clinics.schemas import ClinicCard, ClinicRead, SearchParameters
from haribiyori.dependencies import ReadConnection, Session
from haribiyori.pagination import Page

router = APIRouter()


@router.get("/clinics")
async def search_clinics(
    connection: ReadConnection, query: Annotated[SearchParameters, Query()]
) -> Page[ClinicCard]:
    """Ordered by distance when `lat` and `lng` are given, otherwise by area name."""
    return await search.search_clinics(connection, query)


@router.get("/clinics/{id}")
async def get_clinic(session: Session, id: UUID) -> ClinicRead:
    clinic = await service.get_listed_clinic(session, id)
    return ClinicRead.model_validate(await service.load_clinic_details(session, clinic.id))
