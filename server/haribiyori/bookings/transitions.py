"""Status changes of an existing booking. Repeating one returns the booking unchanged."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.locking import lock_user
from haribiyori.bookings.allocation import list_occupied_slot_ids, release_slots
from haribiyori.bookings.errors import (
    BookingNotStartedError,
    BookingStartedError,
    BookingStatusConflictError,
)
from haribiyori.bookings.mails import CONFIRMED_MAIL, DECLINED_MAIL, EXPIRED_MAIL
from haribiyori.bookings.models import ACTIVE_STATUSES, Booking, BookingStatus, CancelReason
from haribiyori.bookings.notices import mail_patient, notify_app, notify_clinic
from haribiyori.bookings.queries import get_booking
from haribiyori.clock import get_now
from haribiyori.events.models import EventType
from haribiyori.slots.locking import lock_slots
from haribiyori.slots.models import Slot, SlotState


async def lock_booking(session: AsyncSession, booking: Booking) -> None:
    """Lock and reload `booking`. Every writer locks its patient, so that lock covers it."""
    await lock_user(session, booking.user_id)
    await get_booking(session, booking.id)


def require_status(booking: Booking, *allowed_statuses: BookingStatus) -> None:
    if booking.status not in allowed_statuses:
        raise BookingStatusConflictError(
            f"Booking {booking.id} is {booking.status}; expected {' or '.join(allowed_statuses)}"
        )


def require_not_started(booking: Booking) -> None:
    if booking.start <= get_now():
        raise BookingStartedError(f"Booking {booking.id} started at {booking.start.isoformat()}")


async def cancel_bookings(
    session: AsyncSession, bookings: Sequence[Booking], reason: CancelReason
) -> None:
    """Cancel locked, active `bookings`, which reopens their slots and returns their coupons."""
    await release_slots(session, [booking.id for booking in bookings])
    for booking in bookings:
        booking.status = BookingStatus.CANCELLED
        booking.cancel_reason = reason
        notify_app(session, booking)
        if reason is not CancelReason.CLINIC:
            notify_clinic(session, booking, EventType.BOOKING_CANCELLED)
    await session.flush()


async def cancel_booking(session: AsyncSession, booking: Booking) -> None:
    await lock_booking(session, booking)
    if (
        booking.status is BookingStatus.CANCELLED
        and booking.cancel_reason is not CancelReason.CHANGED
    ):
        return
    require_status(booking, *ACTIVE_STATUSES)
    require_not_started(booking)
    await cancel_bookings(session, [booking], CancelReason.PATIENT)


async def confirm_booking(session: AsyncSession, booking: Booking) -> None:
    await lock_booking(session, booking)
    if booking.status is BookingStatus.CONFIRMED:
        return
    require_status(booking, BookingStatus.REQUESTED)
    require_not_started(booking)
    booking.status = BookingStatus.CONFIRMED
    slot_ids = await list_occupied_slot_ids(session, booking.id)
    for slot in await lock_slots(session, Slot.id.in_(slot_ids)):
        slot.state = SlotState.BOOKED
    notify_app(session, booking)
    mail_patient(session, booking, CONFIRMED_MAIL)


async def decline_booking(session: AsyncSession, booking: Booking) -> None:
    await lock_booking(session, booking)
    if booking.cancel_reason is CancelReason.CLINIC:
        return
    require_status(booking, *ACTIVE_STATUSES)
    await cancel_bookings(session, [booking], CancelReason.CLINIC)
    mail_patient(session, booking, DECLINED_MAIL)


async def record_outcome(session: AsyncSession, booking: Booking, outcome: BookingStatus) -> None:
    """Set `outcome`, COMPLETED or NO_SHOW, on a confirmed booking that has started."""
    await lock_booking(session, booking)
    require_status(booking, BookingStatus.CONFIRMED, outcome)
    if booking.start > get_now():
        raise BookingNotStartedError(f"Booking {booking.id} starts at {booking.start.isoformat()}")
    booking.status = outcome
    await session.flush()
    notify_app(session, booking)


async def expire_next_request(session: AsyncSession) -> bool:
    """Expire one request that is unanswered at its start. Return False when none is left."""
    booking = await session.scalar(
        select(Booking)
        .where(Booking.status == BookingStatus.REQUESTED, Booking.start <= get_now())
        .limit(1)
    )
    if booking is None:
        return False
    await lock_booking(session, booking)
    if booking.status is BookingStatus.REQUESTED:
        await cancel_bookings(session, [booking], CancelReason.EXPIRED)
        mail_patient(session, booking, EXPIRED_MAIL)
    return True
