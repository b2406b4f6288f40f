from uuid import UUID

from fastapi import APIRouter, Request

from haribiyori.clinics import search, service
from haribiyori.clinics.schemas import ClinicCard, ClinicRead, SearchParameters
from haribiyori.dependencies import Session, get_resources
from haribiyori.pagination import Page
from haribiyori.query_strings import describe_query_string, parse_query_string
from haribiyori.sql_json import SerializedJsonResponse

router = APIRouter()


@router.get(
    "/clinics",
    response_model=Page[ClinicCard],
    openapi_extra={"parameters": describe_query_string(SearchParameters)},
)
async def search_clinics(request: Request) -> SerializedJsonResponse:
    """Ordered by distance when `lat` and `lng` are given, otherwise by area name."""
    query = parse_query_string(request, SearchParameters)
    resources = await get_resources(request)
    async with resources.autocommit_engine.connect() as connection:
        return SerializedJsonResponse(await search.fetch_cards_json(connection, query))


@router.get("/clinics/{id}")
async def get_clinic(session: Session, id: UUID) -> ClinicRead:
    clinic = await service.get_listed_clinic(session, id)
    return ClinicRead.model_validate(await service.load_clinic_details(session, clinic.id))
