"""The open times that the slot picker shows."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, Text, bindparam, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from haribiyori.bookings.models import BookingSlot
from haribiyori.clinics.models import Clinic, Menu
from haribiyori.clock import get_now, get_today
from haribiyori.errors import NotFoundError
from haribiyori.slots.availability import HAS_FEMALE_PRACTITIONER, match_bookable_start
from haribiyori.slots.models import Slot
from haribiyori.slots.schemas import OpenSlotPage, OpenSlotParameters

SELECT_CLINIC_AND_MENU = (
    select(Clinic.time_zone, Clinic.min_menu_minutes, Menu.minutes.label("menu_minutes"))
    .outerjoin(Clinic.menus.and_(Menu.id == bindparam("menu_id"), ~Menu.is_archived))
    .where(Clinic.id == bindparam("clinic_id"), Clinic.is_listed)
)
SELECT_RELEASED_SLOT_IDS = select(BookingSlot.slot_id).where(
    BookingSlot.booking_id == bindparam("exclude_booking_id")
)


@cache
def build_open_slots_statement(
    *, has_staff: bool, female: bool, has_excluded_booking: bool
) -> Select[*tuple[Any, ...]]:
    is_bookable = match_bookable_start(
        bindparam("menu_minutes", type_=Integer),
        released_slot_ids=SELECT_RELEASED_SLOT_IDS if has_excluded_booking else None,
    )
    statement = select(Slot.id.cast(Text), Slot.staff_id.cast(Text), Slot.start).where(
        Clinic.id == bindparam("clinic_id"), is_bookable
    )
    if has_staff:
        statement = statement.where(Slot.staff_id == bindparam("staff_id"))
    if female:
        statement = statement.where(HAS_FEMALE_PRACTITIONER)
    return statement.ext(distinct_on(Slot.start)).order_by(Slot.start)


async def list_open_slots(
    connection: AsyncConnection, *, clinic_id: UUID, query: OpenSlotParameters
) -> OpenSlotPage:
    """List each bookable start of the next 14 days once."""
    parameters = {"clinic_id": clinic_id, "now": get_now(), **query.model_dump()}
    clinic = (await connection.execute(SELECT_CLINIC_AND_MENU, parameters)).one_or_none()
    if clinic is None:
        raise NotFoundError("Clinic", clinic_id)
    if query.menu_id and clinic.menu_minutes is None:
        raise NotFoundError("Menu", query.menu_id)

    statement = build_open_slots_statement(
        has_staff=query.staff_id is not None,
        female=query.female,
        has_excluded_booking=query.exclude_booking_id is not None,
    )
    parameters["menu_minutes"] = clinic.menu_minutes or clinic.min_menu_minutes
    rows = (await connection.execute(statement, parameters)).all()
    items = [{"id": id, "staffId": staff_id, "start": start} for id, staff_id, start in rows]
    return OpenSlotPage.model_validate(
        {"items": items, "nextCursor": None, "today": get_today(clinic.time_zone)}
    )
