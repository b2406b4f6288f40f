from typing import Annotated

from fastapi import APIRouter, Query

from haribiyori.bookings import errors, queries, transitions
from haribiyori.bookings.dependencies import ClinicBooking
from haribiyori.bookings.models import Booking, BookingStatus
from haribiyori.bookings.schemas import BookingListParameters, ClinicBookingRead
from haribiyori.clinics.dependencies import CurrentClinic
from haribiyori.dependencies import Session
from haribiyori.errors import describe_errors
from haribiyori.pagination import Page

router = APIRouter(prefix="/bookings")

OUTCOME_ERRORS = describe_errors(errors.BookingStatusConflictError, errors.BookingNotStartedError)


@router.get("")
async def list_clinic_bookings(
    session: Session, clinic: CurrentClinic, query: Annotated[BookingListParameters, Query()]
) -> Page[ClinicBookingRead]:
    return await queries.list_bookings(
        session,
        owner_condition=Booking.clinic_id == clinic.id,
        item_schema=ClinicBookingRead,
        query=query,
    )


@router.get("/{id}")
async def get_clinic_booking(booking: ClinicBooking) -> ClinicBookingRead:
    return ClinicBookingRead.model_validate(booking)


@router.post(
    "/{id}/confirm",
    responses=describe_errors(errors.BookingStatusConflictError, errors.BookingStartedError),
)
async def confirm_booking(session: Session, booking: ClinicBooking) -> ClinicBookingRead:
    await transitions.confirm_booking(session, booking)
    return ClinicBookingRead.model_validate(booking)


@router.post("/{id}/decline", responses=describe_errors(errors.BookingStatusConflictError))
async def decline_booking(session: Session, booking: ClinicBooking) -> ClinicBookingRead:
    """Declines a request, or cancels a confirmed booking."""
    await transitions.decline_booking(session, booking)
    return ClinicBookingRead.model_validate(booking)


@router.post("/{id}/complete", responses=OUTCOME_ERRORS)
async def complete_booking(session: Session, booking: ClinicBooking) -> ClinicBookingRead:
    await transitions.record_outcome(session, booking, BookingStatus.COMPLETED)
    return ClinicBookingRead.model_validate(booking)


@router.post("/{id}/no-show", responses=OUTCOME_ERRORS)
async def mark_no_show(session: Session, booking: ClinicBooking) -> ClinicBookingRead:
    await transitions.record_outcome(session, booking, BookingStatus.NO_SHOW)
    return ClinicBookingRead.model_validate(booking)
