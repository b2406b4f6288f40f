from fastapi import APIRouter

from haribiyori.clinics.dependencies import CurrentClinic
from haribiyori.dependencies import Session
from haribiyori.events import service
from haribiyori.events.schemas import EventRead
from haribiyori.pagination import Page, PageQuery

router = APIRouter()


@router.get("/events")
async def list_events(session: Session, clinic: CurrentClinic, page: PageQuery) -> Page[EventRead]:
    """`nextCursor` is always set: store it and resume from it. No `items` means up to date."""
    return await service.list_events(session, clinic_id=clinic.id, page=page)
