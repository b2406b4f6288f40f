"""The open times that the slot picker shows."""

from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Integer, Select, Subquery, and_, bindparam, func, literal, null, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from haribiyori.bookings.models import BookingSlot
from haribiyori.clinics.models import Clinic, Menu
from haribiyori.clock import get_now
from haribiyori.errors import NotFoundError
from haribiyori.slots.availability import (
    CLINIC_TODAY,
    HAS_FEMALE_PRACTITIONER,
    match_bookable_start,
)
from haribiyori.slots.models import Slot, SlotState
from haribiyori.slots.schemas import OpenSlotParameters
from haribiyori.sql_json import format_timestamp, serialize_row

SELECT_RELEASED_SLOT_IDS = select(BookingSlot.slot_id).where(
    BookingSlot.booking_id == bindparam("exclude_booking_id")
)


class Filters(NamedTuple):
    has_staff: bool
    has_excluded_booking: bool
    female: bool


def select_open_slots(filters: Filters) -> Subquery:
    """Select the fields of `OpenSlot` for the clinic and menu of the enclosing statement."""
    is_bookable = match_bookable_start(
        func.coalesce(Menu.minutes, Clinic.min_menu_minutes),
        released_slot_ids=SELECT_RELEASED_SLOT_IDS if filters.has_excluded_booking else None,
    )
    statement = select(
        Slot.id,
        Slot.clinic_id.label("clinicId"),
        Slot.staff_id.label("staffId"),
        format_timestamp(Slot.start).label("start"),
        (func.date_part("epoch", Slot.end - Slot.start).cast(Integer) // 60).label("minutes"),
        # The slots of an excluded booking count as open.
        literal(SlotState.OPEN.value).label("state"),
    ).where(is_bookable)
    if filters.has_staff:
        statement = statement.where(Slot.staff_id == bindparam("staff_id"))
    if filters.female:
        statement = statement.where(HAS_FEMALE_PRACTITIONER)
    statement = statement.ext(distinct_on(Slot.start)).order_by(Slot.start)
    return statement.correlate(Clinic, Menu).subquery()


@cache
def build_page_statement(filters: Filters) -> Select[UUID, str]:
    items = func.array(select(select_open_slots(filters).table_valued()).scalar_subquery())
    page = (
        select(items.label("items"), null().label("nextCursor"), CLINIC_TODAY.label("today"))
        .correlate(Clinic)
        .lateral()
    )
    is_requested_menu = and_(
        Menu.id == bindparam("menu_id"), Menu.clinic_id == Clinic.id, ~Menu.is_archived
    )
    return (
        select(Menu.id, serialize_row(page))
        .outerjoin_from(Clinic, Menu, is_requested_menu)
        .join(page, true())
        .where(Clinic.id == bindparam("clinic_id"), Clinic.is_listed)
    )


async def fetch_open_slots_json(
    connection: AsyncConnection, *, clinic_id: UUID, query: OpenSlotParameters
) -> str:
    """Return an `OpenSlotPage` that lists each bookable start of the next 14 days once."""
    filters = Filters(
        has_staff=query.staff_id is not None,
        has_excluded_booking=query.exclude_booking_id is not None,
        female=query.female,
    )
    parameters = {"clinic_id": clinic_id, "now": get_now(), **query.model_dump()}
    row = (await connection.execute(build_page_statement(filters), parameters)).one_or_none()
    if row is None:
        raise NotFoundError("Clinic", clinic_id)
    menu_id, page_json = row
    if menu_id != query.menu_id:
        raise NotFoundError("Menu", query.menu_id)
    return page_json
