"""Limits on the bookings that one patient holds. Callers hold the user's lock."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.bookings.allocation import RequestedTime
from haribiyori.bookings.errors import BookingLimitExceededError, BookingOverlapError
from haribiyori.bookings.models import Booking, BookingStatus
from haribiyori.bookings.queries import match_upcoming_booking

MAX_UPCOMING_BOOKING_COUNT = 20
MAX_REQUEST_COUNT_PER_CLINIC = 3

SELECT_UPCOMING_BOOKINGS = select(
    Booking.id, Booking.clinic_id, Booking.status, Booking.start, Booking.end
).where(Booking.user_id == bindparam("user_id"), match_upcoming_booking())


async def enforce_patient_limits(
    session: AsyncSession, *, user_id: UUID, time: RequestedTime
) -> None:
    bookings = (await session.execute(SELECT_UPCOMING_BOOKINGS, {"user_id": user_id})).all()
    for booking in bookings:
        if booking.start < time.end and time.start < booking.end:
            raise BookingOverlapError(f"The time overlaps booking {booking.id}")
    if len(bookings) >= MAX_UPCOMING_BOOKING_COUNT:
        raise BookingLimitExceededError(f"The patient has {len(bookings)} upcoming bookings")

    request_count = sum(
        booking.clinic_id == time.clinic.id and booking.status is BookingStatus.REQUESTED
        for booking in bookings
    )
    if request_count >= MAX_REQUEST_COUNT_PER_CLINIC and not time.clinic.auto_confirm:
        raise BookingLimitExceededError(
            f"The patient has {request_count} open requests at clinic {time.clinic.id}"
        )
