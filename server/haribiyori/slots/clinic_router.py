from typing import Annotated

from fastapi import APIRouter, Query

from haribiyori.clinics.dependencies import CurrentClinic, ExternalId
from haribiyori.dependencies import Session
from haribiyori.errors import describe_errors
from haribiyori.pagination import Page
from haribiyori.slots import publishing
from haribiyori.slots.errors import SlotOverlapError, SlotTakenError
from haribiyori.slots.schemas import SlotBatch, SlotListParameters, SlotRead

router = APIRouter()


@router.put("/slots", responses=describe_errors(SlotOverlapError))
async def put_slots(session: Session, clinic: CurrentClinic, request: SlotBatch) -> Page[SlotRead]:
    """All or nothing. A held or booked slot is returned unchanged."""
    slots = await publishing.put_slots(session, clinic_id=clinic.id, items=request.items)
    return Page(items=[SlotRead.model_validate(slot) for slot in slots], next_cursor=None)


@router.get("/slots")
async def list_clinic_slots(
    session: Session, clinic: CurrentClinic, page: Annotated[SlotListParameters, Query()]
) -> Page[SlotRead]:
    return await publishing.list_slots(session, clinic_id=clinic.id, page=page)


@router.delete(
    "/slots/{externalId:path}", status_code=204, responses=describe_errors(SlotTakenError)
)
async def withdraw_slot(session: Session, clinic: CurrentClinic, external_id: ExternalId) -> None:
    await publishing.withdraw_slot(session, clinic_id=clinic.id, external_id=external_id)
