from uuid import UUID

from fastapi import APIRouter

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.bookings.dependencies import PatientBooking
from haribiyori.bookings.errors import BookingStatusConflictError
from haribiyori.dependencies import Session
from haribiyori.errors import NotFoundError, describe_errors
from haribiyori.pagination import Page, PageQuery
from haribiyori.questionnaires import service
from haribiyori.questionnaires.errors import QuestionnaireAlreadySentError
from haribiyori.questionnaires.schemas import QuestionnaireRead, QuestionnaireWrite

router = APIRouter()


@router.get("/bookings/{id}/questionnaire")
async def get_questionnaire(booking: PatientBooking) -> QuestionnaireRead:
    if booking.questionnaire is None:
        raise NotFoundError("Questionnaire of booking", booking.id)
    return QuestionnaireRead.model_validate(booking.questionnaire)


@router.put(
    "/bookings/{id}/questionnaire",
    responses=describe_errors(QuestionnaireAlreadySentError, BookingStatusConflictError),
)
async def send_questionnaire(
    session: Session, user: CurrentUser, id: UUID, request: QuestionnaireWrite
) -> QuestionnaireRead:
    """A sent questionnaire is read-only. Repeating the same body returns it."""
    questionnaire = await service.send_questionnaire(
        session, user_id=user.id, booking_id=id, request=request
    )
    return QuestionnaireRead.model_validate(questionnaire)


@router.get("/questionnaires")
async def list_questionnaires(
    session: Session, user: CurrentUser, page: PageQuery
) -> Page[QuestionnaireRead]:
    """The patient's sent questionnaires, latest first."""
    return await service.list_questionnaires(session, user_id=user.id, page=page)
