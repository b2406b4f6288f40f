from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.locking import lock_active_user
from haribiyori.bookings.models import ACTIVE_STATUSES
from haribiyori.bookings.notices import notify_app, notify_clinic
from haribiyori.bookings.queries import get_patient_booking
from haribiyori.bookings.transitions import require_status
from haribiyori.clock import get_today
from haribiyori.errors import InvalidRequestError
from haribiyori.events.models import EventType
from haribiyori.pagination import Page, PageParameters, fetch_page
from haribiyori.questionnaires.answers import Answers, Onset
from haribiyori.questionnaires.errors import QuestionnaireAlreadySentError
from haribiyori.questionnaires.models import Questionnaire
from haribiyori.questionnaires.schemas import QuestionnaireRead, QuestionnaireWrite


def validate_onset_date(answers: Answers, *, today: date) -> None:
    field_path = "answers.onsetDate"
    if answers.onset is Onset.EXACT_DATE and answers.onset_date is None:
        raise InvalidRequestError({field_path: "Required when onset is exact_date"})
    if answers.onset_date and answers.onset not in (Onset.EXACT_DATE, None):
        raise InvalidRequestError({field_path: f"Must be null when onset is {answers.onset}"})
    if answers.onset_date and answers.onset_date > today:
        raise InvalidRequestError({field_path: f"Must not be later than {today}"})


async def send_questionnaire(
    session: AsyncSession, *, user_id: UUID, booking_id: UUID, request: QuestionnaireWrite
) -> Questionnaire:
    # Without the lock, a concurrent change would leave the questionnaire on the replaced booking.
    await lock_active_user(session, user_id)
    booking = await get_patient_booking(session, user_id=user_id, booking_id=booking_id)
    if booking.questionnaire:
        if QuestionnaireWrite.model_validate(booking.questionnaire) != request:
            raise QuestionnaireAlreadySentError(
                f"Booking {booking_id} already has a questionnaire with different answers"
            )
        return booking.questionnaire

    require_status(booking, *ACTIVE_STATUSES)
    validate_onset_date(request.answers, today=get_today(booking.clinic.time_zone))
    questionnaire = Questionnaire(
        booking_id=booking_id,
        user_id=user_id,
        purpose=request.purpose,
        answers=request.answers.model_dump(mode="json", by_alias=True),
        pain=request.pain,
        body_areas=request.body_areas,
    )
    session.add(questionnaire)
    await session.flush()
    notify_clinic(session, booking, EventType.QUESTIONNAIRE_SENT)
    notify_app(session, booking)
    return questionnaire


async def list_questionnaires(
    session: AsyncSession, *, user_id: UUID, page: PageParameters
) -> Page[QuestionnaireRead]:
    return await fetch_page(
        session,
        select(Questionnaire).where(Questionnaire.user_id == user_id),
        item_schema=QuestionnaireRead,
        order_by=[Questionnaire.sent_at, Questionnaire.id],
        descending=True,
        page=page,
    )
