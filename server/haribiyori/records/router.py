from uuid import UUID

from fastapi import APIRouter

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.dependencies import Session
from haribiyori.pagination import Page, PageQuery
from haribiyori.records import queries
from haribiyori.records.schemas import RecordRead

router = APIRouter(prefix="/records")


@router.get("")
async def list_records(session: Session, user: CurrentUser, page: PageQuery) -> Page[RecordRead]:
    """The records that linked clinics have shared, latest treatment first."""
    return await queries.list_patient_records(session, user_id=user.id, page=page)


@router.get("/{id}")
async def get_record(session: Session, user: CurrentUser, id: UUID) -> RecordRead:
    record = await queries.get_patient_record(session, user_id=user.id, record_id=id)
    return RecordRead.model_validate(record)
