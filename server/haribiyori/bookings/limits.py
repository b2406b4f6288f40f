"""Limits on the bookings that one patient holds. Callers hold the user's lock."""

from collections.abc import Sequence

from haribiyori.bookings.allocation import RequestedTime
from haribiyori.bookings.errors import BookingLimitExceededError, BookingOverlapError
from haribiyori.bookings.models import BookingStatus
from haribiyori.bookings.queries import BookingSummary

MAX_UPCOMING_BOOKING_COUNT = 20
MAX_REQUEST_COUNT_PER_CLINIC = 3


def enforce_patient_limits(bookings: Sequence[BookingSummary], time: RequestedTime) -> None:
    """Refuse `time` for a patient whose upcoming bookings are `bookings`."""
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
