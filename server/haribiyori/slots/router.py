from uuid import UUID

from fastapi import APIRouter, Request

from haribiyori.accounts.dependencies import ACCESS_TOKEN_SCHEME, get_current_user
from haribiyori.bookings.queries import get_patient_booking
from haribiyori.dependencies import get_resources
from haribiyori.query_strings import describe_query_string, parse_query_string
from haribiyori.slots import service
from haribiyori.slots.schemas import OpenSlotPage, OpenSlotParameters
from haribiyori.sql_json import SerializedJsonResponse

router = APIRouter()


@router.get(
    "/clinics/{id}/slots",
    response_model=OpenSlotPage,
    openapi_extra={
        "parameters": describe_query_string(OpenSlotParameters),
        # The empty requirement makes the token optional.
        "security": [{ACCESS_TOKEN_SCHEME.scheme_name: []}, {}],
    },
)
async def list_open_slots(request: Request, id: UUID) -> SerializedJsonResponse:
    """`excludeBookingId` needs its owner's token, and counts that booking's slots as open."""
    query = parse_query_string(request, OpenSlotParameters)
    resources = await get_resources(request)
    if query.exclude_booking_id:
        async with resources.open_transaction() as session:
            user = await get_current_user(session, await ACCESS_TOKEN_SCHEME(request))
            await get_patient_booking(session, user_id=user.id, booking_id=query.exclude_booking_id)
    async with resources.autocommit_engine.connect() as connection:
        page_json = await service.fetch_open_slots_json(connection, clinic_id=id, query=query)
    return SerializedJsonResponse(page_json)
