"""Clinic search. One statement is built, once, for each combination of filters."""

import math
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Float,
    RowMapping,
    Select,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    func,
    select,
    text,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from haribiyori.clinics.models import UNIT_VECTOR_SQL, Clinic
from haribiyori.clinics.schemas import ClinicCard, SearchParameters
from haribiyori.clinics.search_text import build_like_patterns
from haribiyori.clock import get_now
from haribiyori.media.urls import build_thumbnail_url
from haribiyori.pagination import Page, decode_cursor, encode_cursor
from haribiyori.slots.availability import (
    CLINIC_TODAY,
    HAS_FEMALE_PRACTITIONER,
    match_bookable_start,
    match_local_date,
)
from haribiyori.slots.models import Slot

EARTH_RADIUS_METERS = 6_371_000


@dataclass(frozen=True)
class StatementOptions:
    has_clinic_ids: bool
    has_text: bool
    has_specialty: bool
    has_date: bool
    has_position: bool
    has_cursor: bool
    same_day: bool
    female: bool
    private_room: bool


def select_next_slot(options: StatementOptions) -> Select[Any]:
    statement = select(Slot.start).where(match_bookable_start(Clinic.min_menu_minutes))
    if options.female:
        statement = statement.where(HAS_FEMALE_PRACTITIONER)
    if options.same_day:
        statement = statement.where(match_local_date(CLINIC_TODAY))
    if options.has_date:
        statement = statement.where(match_local_date(bindparam("available_date", type_=Date)))
    return statement.order_by(Slot.start).limit(1).correlate(Clinic)


def build_sort_key(options: StatementOptions) -> ColumnElement[Any]:
    if options.has_position:
        position = text(UNIT_VECTOR_SQL.format(lat=":lat", lng=":lng"))
        return Clinic.location.op("<->", return_type=Float)(position)
    return Clinic.area.expression


@cache
def build_search_statement(options: StatementOptions) -> Select[*tuple[Any, ...]]:
    sort_key = build_sort_key(options)
    has_female_staff = func.cardinality(Clinic.female_staff_ids) > 0
    next_slot = select_next_slot(options).lateral()
    requires_slot = options.same_day or options.has_date
    statement = (
        select(
            Clinic.id,
            Clinic.name,
            Clinic.area,
            Clinic.time_zone,
            Clinic.specialties,
            Clinic.has_private_room,
            Clinic.min_price_yen,
            has_female_staff.label("has_female_staff"),
            Clinic.photo_ids[1].label("photo_id"),
            next_slot.c.start.label("next_slot_start"),
            sort_key.label("sort_key"),
        )
        .join_from(Clinic, next_slot, true(), isouter=not requires_slot)
        .where(Clinic.is_listed)
    )
    if options.has_clinic_ids:
        statement = statement.where(Clinic.id == any_(bindparam("clinic_ids", type_=ARRAY(Uuid))))
    if options.has_text:
        patterns = bindparam("patterns", type_=ARRAY(Text))
        statement = statement.where(Clinic.search_text.like(all_(patterns)))
    if options.has_specialty:
        statement = statement.where(Clinic.specialties.contains(bindparam("specialties")))
    if options.female:
        statement = statement.where(has_female_staff)
    if options.private_room:
        statement = statement.where(Clinic.has_private_room)
    if options.has_cursor:
        last_key = tuple_(
            bindparam("last_sort_key", type_=sort_key.type),
            bindparam("last_id", type_=Clinic.id.type),
        )
        statement = statement.where(tuple_(sort_key, Clinic.id) > last_key)
    return statement.order_by(sort_key, Clinic.id).limit(bindparam("row_limit"))


def convert_chord_to_meters(chord_length: float) -> int:
    return round(2 * EARTH_RADIUS_METERS * math.asin(min(1, chord_length / 2)))


def build_card(row: RowMapping, *, has_position: bool) -> ClinicCard:
    return ClinicCard.model_validate(
        {
            **row,
            "thumbnail_url": row["photo_id"] and build_thumbnail_url(row["photo_id"]),
            "distance_meters": convert_chord_to_meters(row["sort_key"]) if has_position else None,
        }
    )


async def search_clinics(
    connection: AsyncConnection, query: SearchParameters, *, clinic_ids: list[UUID] | None = None
) -> Page[ClinicCard]:
    options = StatementOptions(
        has_clinic_ids=clinic_ids is not None,
        has_text=bool(query.q),
        has_specialty=query.specialty is not None,
        has_date=query.available_date is not None,
        has_position=query.lat is not None,
        has_cursor=bool(query.cursor),
        same_day=query.same_day,
        female=query.female,
        private_room=query.private_room,
    )
    parameters = {
        "now": get_now(),
        "clinic_ids": clinic_ids,
        "patterns": build_like_patterns(query.q),
        "specialties": [query.specialty],
        "available_date": query.available_date,
        "lat": query.lat,
        "lng": query.lng,
        "row_limit": query.limit + 1,
    }
    if query.cursor:
        key_types = [float if options.has_position else str, UUID]
        parameters["last_sort_key"], parameters["last_id"] = decode_cursor(query.cursor, key_types)
    result = await connection.execute(build_search_statement(options), parameters)
    rows = result.mappings().all()

    next_cursor = None
    if len(rows) > query.limit:
        rows = rows[: query.limit]
        next_cursor = encode_cursor([rows[-1]["sort_key"], rows[-1]["id"]])
    cards = [build_card(row, has_position=options.has_position) for row in rows]
    return Page[ClinicCard](items=cards, next_cursor=next_cursor)
