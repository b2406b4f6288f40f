from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query

from haribiyori.accounts.dependencies import CurrentUser, LockedUser
from haribiyori.bookings import errors, queries, service, transitions
from haribiyori.bookings.dependencies import PatientBooking
from haribiyori.bookings.models import Booking
from haribiyori.bookings.schemas import BookingListParameters, BookingRead, BookingRequest
from haribiyori.coupons.errors import CouponUnavailableError
from haribiyori.dependencies import Session
from haribiyori.errors import describe_errors
from haribiyori.pagination import Page
from haribiyori.slots.errors import SlotTakenError

router = APIRouter(prefix="/bookings")

IdempotencyKey = Annotated[UUID, Header(alias="Idempotency-Key")]

CREATE_ERRORS = (
    SlotTakenError,
    CouponUnavailableError,
    errors.SlotTooSoonError,
    errors.MenuUnavailableError,
    errors.PriceChangedError,
    errors.BookingOverlapError,
    errors.BookingLimitExceededError,
    errors.IdempotencyKeyReusedError,
)
CANCEL_ERRORS = (errors.BookingStartedError, errors.BookingStatusConflictError)


@router.get("")
async def list_bookings(
    session: Session, user: CurrentUser, query: Annotated[BookingListParameters, Query()]
) -> Page[BookingRead]:
    return await queries.list_bookings(
        session, owner_condition=Booking.user_id == user.id, item_schema=BookingRead, query=query
    )


@router.post("", status_code=201, responses=describe_errors(*CREATE_ERRORS))
async def create_booking(
    session: Session, user: LockedUser, idempotency_key: IdempotencyKey, request: BookingRequest
) -> BookingRead:
    """A repeated `Idempotency-Key` returns the booking that it created."""
    booking = await service.create_booking(
        session, locked_user=user, request=request, idempotency_key=idempotency_key
    )
    return BookingRead.model_validate(booking)


@router.get("/{id}")
async def get_booking(booking: PatientBooking) -> BookingRead:
    return BookingRead.model_validate(booking)


@router.post(
    "/{id}/change", status_code=201, responses=describe_errors(*CREATE_ERRORS, *CANCEL_ERRORS)
)
async def change_booking(
    session: Session,
    user: LockedUser,
    id: UUID,
    idempotency_key: IdempotencyKey,
    request: BookingRequest,
) -> BookingRead:
    """Cancels the booking and returns its replacement. On an error the booking stays."""
    booking = await service.create_booking(
        session,
        locked_user=user,
        request=request,
        idempotency_key=idempotency_key,
        replaced_booking_id=id,
    )
    return BookingRead.model_validate(booking)


@router.post("/{id}/cancel", responses=describe_errors(*CANCEL_ERRORS))
async def cancel_booking(session: Session, booking: PatientBooking) -> BookingRead:
    await transitions.cancel_booking(session, booking)
    return BookingRead.model_validate(booking)
