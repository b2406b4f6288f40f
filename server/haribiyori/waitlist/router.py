from uuid import UUID

from fastapi import APIRouter

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.dependencies import Session
from haribiyori.errors import describe_errors
from haribiyori.pagination import Page, PageQuery
from haribiyori.waitlist import service
from haribiyori.waitlist.errors import WaitlistLimitExceededError
from haribiyori.waitlist.schemas import WaitlistEntryRead, WaitlistRequest

router = APIRouter(prefix="/waitlist")


@router.get("")
async def list_waitlist_entries(
    session: Session, user: CurrentUser, page: PageQuery
) -> Page[WaitlistEntryRead]:
    """An entry ends with its day, or with a later booking at its clinic for that day."""
    return await service.list_entries(session, user_id=user.id, page=page)


@router.post("", status_code=201, responses=describe_errors(WaitlistLimitExceededError))
async def create_waitlist_entry(
    session: Session, user: CurrentUser, request: WaitlistRequest
) -> WaitlistEntryRead:
    """Replaces an entry with the same fields, so a notified patient can wait again."""
    entry = await service.create_entry(session, user_id=user.id, request=request)
    return WaitlistEntryRead.model_validate(entry)


@router.post("/{id}/acknowledge", status_code=204)
async def acknowledge_waitlist_entry(session: Session, user: CurrentUser, id: UUID) -> None:
    """Records that the app has told the patient of the opening."""
    await service.acknowledge_entry(session, user_id=user.id, entry_id=id)


@router.delete("/{id}", status_code=204)
async def delete_waitlist_entry(session: Session, user: CurrentUser, id: UUID) -> None:
    await service.delete_entry(session, user_id=user.id, entry_id=id)
