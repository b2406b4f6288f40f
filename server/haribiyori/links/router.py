from fastapi import APIRouter

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.dependencies import Session
from haribiyori.links import queries
from haribiyori.links.schemas import LinkRead
from haribiyori.pagination import Page, PageQuery

router = APIRouter(prefix="/links")


@router.get("")
async def list_links(session: Session, user: CurrentUser, page: PageQuery) -> Page[LinkRead]:
    """The patient's active links, oldest first."""
    return await queries.list_patient_links(session, user_id=user.id, page=page)
