from uuid import UUID

from fastapi import APIRouter

from haribiyori.chat import queries, read_state, schemas, service
from haribiyori.chat.dependencies import ClinicParticipant, MessageListQuery
from haribiyori.dependencies import AppResources, Session
from haribiyori.errors import RateLimitedError, describe_errors
from haribiyori.pagination import Page, PageQuery

router = APIRouter(prefix="/threads")


@router.get("")
async def list_clinic_threads(
    session: Session, clinic: ClinicParticipant, page: PageQuery
) -> Page[schemas.ClinicThreadRead]:
    """Threads that have a message, the most recent first."""
    return await queries.list_threads(
        session, participant=clinic, item_schema=schemas.ClinicThreadRead, page=page
    )


@router.get("/{id}")
async def get_clinic_thread(
    session: Session, clinic: ClinicParticipant, id: UUID
) -> schemas.ClinicThreadRead:
    """`id` is also the `resourceId` of a `message.sent` event."""
    thread = await queries.get_thread(session, participant=clinic, thread_id=id)
    return schemas.ClinicThreadRead.model_validate(thread)


@router.get("/{id}/messages")
async def list_clinic_messages(
    session: Session, clinic: ClinicParticipant, id: UUID, query: MessageListQuery
) -> Page[schemas.MessageRead]:
    return await queries.list_messages(session, participant=clinic, thread_id=id, query=query)


@router.post("/{id}/messages", status_code=201, responses=describe_errors(RateLimitedError))
async def send_clinic_message(
    session: Session,
    resources: AppResources,
    clinic: ClinicParticipant,
    id: UUID,
    request: schemas.MessageRequest,
) -> schemas.MessageRead:
    return await service.send_message(
        session, resources.rate_limiter, sender=clinic, thread_id=id, request=request
    )


@router.post("/{id}/read")
async def mark_clinic_thread_read(
    session: Session, clinic: ClinicParticipant, id: UUID, request: schemas.MarkReadRequest
) -> schemas.ThreadUnreadCount:
    return await read_state.mark_thread_read(
        session, reader=clinic, thread_id=id, sequence=request.sequence
    )
