from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haribiyori.accounts.dependencies import PatientCredentials, get_current_user
from haribiyori.bookings.queries import get_patient_booking
from haribiyori.dependencies import AppResources, ReadConnection
from haribiyori.slots import service
from haribiyori.slots.schemas import OpenSlotPage, OpenSlotParameters

router = APIRouter()


# The empty security requirement tells OpenAPI that the token is optional.
@router.get("/clinics/{id}/slots", openapi_extra={"security": [{}]})
async def list_open_slots(
    connection: ReadConnection,
    resources: AppResources,
    credentials: PatientCredentials,
    id: UUID,
    query: Annotated[OpenSlotParameters, Query()],
) -> OpenSlotPage:
    """`excludeBookingId` needs its owner's token, and counts that booking's slots as open."""
    if query.exclude_booking_id:
        async with resources.open_transaction() as session:
            user = await get_current_user(session, credentials)
            await get_patient_booking(session, user_id=user.id, booking_id=query.exclude_booking_id)
    return await service.list_open_slots(connection, clinic_id=id, query=query)
