"""SQL conditions that define a bookable start, for search, the picker and the waitlist.

They refer to `Slot` and `Clinic`, and need the bound parameter `now`.
"""

from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Interval,
    Select,
    SQLColumnExpression,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from haribiyori.clinics.models import Clinic
from haribiyori.slots.models import Slot

MIN_LEAD_TIME = timedelta(minutes=30)
VISIBLE_DAY_COUNT = 14

NOW = bindparam("now", type_=DateTime(timezone=True))
ONE_MINUTE = literal_column("interval '1 minute'", Interval)
HAS_FEMALE_PRACTITIONER = Slot.staff_id == any_(Clinic.female_staff_ids)


def build_today(time_zone: SQLColumnExpression[str]) -> ColumnElement[date]:
    return cast(func.timezone(time_zone, NOW), Date)


CLINIC_TODAY = build_today(Clinic.time_zone)


def build_day_start(
    local_date: SQLColumnExpression[date], time_zone: SQLColumnExpression[str] = Clinic.time_zone
) -> ColumnElement[datetime]:
    return func.timezone(time_zone, cast(local_date, DateTime))


def match_local_date(
    local_date: SQLColumnExpression[date], time_zone: SQLColumnExpression[str] = Clinic.time_zone
) -> ColumnElement[bool]:
    """Match slots that start on `local_date` in `time_zone`."""
    return and_(
        Slot.start >= build_day_start(local_date, time_zone),
        Slot.start < build_day_start(local_date + 1, time_zone),
    )


def match_visible_start(time_zone: SQLColumnExpression[str]) -> ColumnElement[bool]:
    return and_(
        Slot.start >= NOW + MIN_LEAD_TIME,
        Slot.start < build_day_start(build_today(time_zone) + VISIBLE_DAY_COUNT, time_zone),
    )


def match_open_slot(slot: type[Slot], released_slot_ids: Select[Any] | None) -> ColumnElement[bool]:
    # A literal, unlike a bound parameter, lets a prepared statement use the partial index.
    is_open = slot.state == literal_column("'open'")
    return is_open if released_slot_ids is None else is_open | slot.id.in_(released_slot_ids)


def match_bookable_start(
    menu_minutes: SQLColumnExpression[Any], *, released_slot_ids: Select[Any] | None = None
) -> ColumnElement[bool]:
    """Match the clinic's slots from which one practitioner is free for `menu_minutes`.

    `released_slot_ids` selects slots that count as open, those of a booking being changed.
    """
    visit_end = Slot.start + ONE_MINUTE.op("*")(menu_minutes)
    part = aliased(Slot)
    open_ranges = (
        select(func.range_agg(func.tstzrange(part.start, part.end)))
        .where(
            part.clinic_id == Slot.clinic_id,
            part.staff_id.is_not_distinct_from(Slot.staff_id),
            part.start >= Slot.start,
            part.start < visit_end,
            match_open_slot(part, released_slot_ids),
        )
        .correlate_except(part)
        .scalar_subquery()
    )
    return and_(
        Slot.clinic_id == Clinic.id,
        match_open_slot(Slot, released_slot_ids),
        match_visible_start(Clinic.time_zone),
        or_(
            Slot.end >= visit_end,
            open_ranges.bool_op("@>")(func.tstzrange(Slot.start, visit_end)),
        ),
    )
