from uuid import UUID

from fastapi import APIRouter

from haribiyori.chat import queries, read_state, schemas, service
from haribiyori.chat.dependencies import MessageListQuery, PatientParticipant
from haribiyori.dependencies import AppResources, Session
from haribiyori.errors import RateLimitedError, describe_errors
from haribiyori.pagination import Page, PageQuery

router = APIRouter(prefix="/threads")


@router.get("")
async def list_threads(
    session: Session, patient: PatientParticipant, page: PageQuery
) -> Page[schemas.ThreadRead]:
    """Threads that have a message, the most recent first."""
    return await queries.list_threads(
        session, participant=patient, item_schema=schemas.ThreadRead, page=page
    )


@router.post("")
async def open_thread(
    session: Session, patient: PatientParticipant, request: schemas.ThreadRequest
) -> schemas.ThreadRead:
    """Returns the patient's one thread with the clinic, which it creates on first use."""
    thread = await service.open_thread(session, user_id=patient.id, clinic_id=request.clinic_id)
    return schemas.ThreadRead.model_validate(thread)


@router.get("/{id}/messages")
async def list_messages(
    session: Session, patient: PatientParticipant, id: UUID, query: MessageListQuery
) -> Page[schemas.MessageRead]:
    return await queries.list_messages(session, participant=patient, thread_id=id, query=query)


@router.post("/{id}/messages", status_code=201, responses=describe_errors(RateLimitedError))
async def send_message(
    session: Session,
    resources: AppResources,
    patient: PatientParticipant,
    id: UUID,
    request: schemas.MessageRequest,
) -> schemas.MessageRead:
    return await service.send_message(
        session, resources.rate_limiter, sender=patient, thread_id=id, request=request
    )


@router.post("/{id}/read")
async def mark_thread_read(
    session: Session, patient: PatientParticipant, id: UUID, request: schemas.MarkReadRequest
) -> schemas.ThreadUnreadCount:
    return await read_state.mark_thread_read(
        session, reader=patient, thread_id=id, sequence=request.sequence
    )
