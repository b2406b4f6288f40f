"""Finds the few clinics that still have a slot on a day, such as today late in the evening."""

from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, Date, Select, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from haribiyori.clinics.models import Clinic
from haribiyori.clock import get_now
from haribiyori.slots.availability import build_today, match_local_date, match_visible_start
from haribiyori.slots.models import Slot

MAX_SPARSE_SLOT_COUNT = 10_000


def select_time_zones() -> CTE:
    """Select each time zone with one index lookup, where DISTINCT would read every clinic."""
    select_first_name = select(func.min(Clinic.time_zone).label("name"))
    time_zones = select_first_name.cte(recursive=True)
    next_name = select_first_name.where(Clinic.time_zone > time_zones.c.name).scalar_subquery()
    return time_zones.union_all(select(next_name).where(time_zones.c.name.is_not(None)))


@cache
def build_sparse_day_statement() -> Select[Any]:
    time_zones = select_time_zones()
    time_zone = time_zones.c.name
    day = func.coalesce(bindparam("day", type_=Date), build_today(time_zone))
    slots = (
        select(Slot.clinic_id)
        .where(match_visible_start(time_zone), match_local_date(day, time_zone))
        .limit(MAX_SPARSE_SLOT_COUNT + 1)
        .lateral()
    )
    day_slots = select(slots.c.clinic_id).join_from(time_zones, slots, true()).cte()
    slot_count = select(func.count()).select_from(day_slots).scalar_subquery()
    clinic_ids = select(day_slots.c.clinic_id).distinct().scalar_subquery()
    return select(func.array(clinic_ids)).where(slot_count <= MAX_SPARSE_SLOT_COUNT)


async def find_clinics_of_sparse_day(
    connection: AsyncConnection, day: date | None
) -> list[UUID] | None:
    """Return the clinics with a slot, open or not, on `day` (default: their today).

    Return None when the day has too many slots to list their clinics quickly.
    """
    clinic_ids: list[UUID] | None = await connection.scalar(
        build_sparse_day_statement(), {"day": day, "now": get_now()}
    )
    return clinic_ids
