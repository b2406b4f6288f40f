from fastapi import APIRouter, Response

from haribiyori.bookings.dependencies import PatientBooking
from haribiyori.bookings.errors import BookingStatusConflictError
from haribiyori.bookings.models import BookingStatus
from haribiyori.bookings.transitions import require_status
from haribiyori.calendar_files.service import build_calendar_file
from haribiyori.errors import describe_errors

router = APIRouter()

CALENDAR_MEDIA_TYPE = "text/calendar"


@router.get(
    "/bookings/{id}/calendar.ics",
    response_class=Response,
    responses={
        200: {"content": {CALENDAR_MEDIA_TYPE: {"schema": {"type": "string"}}}},
        **describe_errors(BookingStatusConflictError),
    },
)
async def get_calendar_file(booking: PatientBooking) -> Response:
    """A confirmed booking as an event. A change keeps its UID and raises its SEQUENCE."""
    require_status(booking, BookingStatus.CONFIRMED)
    return Response(
        build_calendar_file(booking),
        media_type=CALENDAR_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="booking.ics"'},
    )
