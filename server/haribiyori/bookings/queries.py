"""Reads bookings with everything that their schemas and notices show."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from haribiyori.bookings.models import ACTIVE_STATUSES, Booking, BookingStatus
from haribiyori.bookings.schemas import BookingListParameters, BookingPeriod
from haribiyori.clock import get_now
from haribiyori.errors import NotFoundError
from haribiyori.pagination import Item, Page, fetch_page

SELECT_BOOKINGS = select(Booking).options(
    joinedload(Booking.patient, innerjoin=True),
    joinedload(Booking.clinic, innerjoin=True),
    joinedload(Booking.staff),
    joinedload(Booking.questionnaire),
)
SELECT_BOOKING_BY_ID = SELECT_BOOKINGS.where(
    Booking.id == bindparam("booking_id")
).execution_options(populate_existing=True)


def match_upcoming_booking() -> ColumnElement[bool]:
    is_active = or_(*(Booking.status == status for status in ACTIVE_STATUSES))
    return is_active & (Booking.end > bindparam(None, callable_=get_now))


class BookingSummary(NamedTuple):
    id: UUID
    clinic_id: UUID
    status: BookingStatus
    start: datetime
    end: datetime
    idempotency_key: UUID
    request_hash: str


SELECT_PRIOR_BOOKINGS = select(*(getattr(Booking, name) for name in BookingSummary._fields)).where(
    Booking.user_id == bindparam("user_id"),
    match_upcoming_booking() | (Booking.idempotency_key == bindparam("key")),
)


async def list_prior_bookings(
    session: AsyncSession, *, user_id: UUID, idempotency_key: UUID
) -> list[BookingSummary]:
    """Return the patient's upcoming bookings, and any that `idempotency_key` created."""
    connection = await session.connection()
    parameters = {"user_id": user_id, "key": idempotency_key}
    return [
        BookingSummary(*row) for row in await connection.execute(SELECT_PRIOR_BOOKINGS, parameters)
    ]


async def get_booking(session: AsyncSession, booking_id: UUID) -> Booking:
    booking = await session.scalar(SELECT_BOOKING_BY_ID, {"booking_id": booking_id})
    if booking is None:
        raise NotFoundError("Booking", booking_id)
    return booking


async def get_patient_booking(session: AsyncSession, *, user_id: UUID, booking_id: UUID) -> Booking:
    booking = await get_booking(session, booking_id)
    if booking.user_id != user_id:
        raise NotFoundError("Booking", booking_id)
    return booking


async def get_clinic_booking(
    session: AsyncSession, *, clinic_id: UUID, booking_id: UUID
) -> Booking:
    booking = await get_booking(session, booking_id)
    if booking.clinic_id != clinic_id:
        raise NotFoundError("Booking", booking_id)
    return booking


async def list_bookings(
    session: AsyncSession,
    *,
    owner_condition: ColumnElement[bool],
    item_schema: type[Item],
    query: BookingListParameters,
) -> Page[Item]:
    statement = SELECT_BOOKINGS.where(owner_condition)
    if query.status:
        statement = statement.where(Booking.status == query.status)
    if query.period is BookingPeriod.UPCOMING:
        statement = statement.where(match_upcoming_booking())
    if query.period is BookingPeriod.PAST:
        statement = statement.where(~match_upcoming_booking())
    return await fetch_page(
        session,
        statement,
        item_schema=item_schema,
        order_by=[Booking.start, Booking.id],
        descending=query.period is not BookingPeriod.UPCOMING,
        page=query,
    )
