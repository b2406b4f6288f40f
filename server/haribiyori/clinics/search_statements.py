"""The SQL of clinic search. Each statement is built once for its combination of filters."""

from enum import Enum, auto
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Date,
    Float,
    Integer,
    Select,
    Subquery,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    literal_column,
    select,
    text,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from haribiyori.clinics.models import SEARCH_CHARACTERS_SQL, UNIT_VECTOR_SQL, Clinic
from haribiyori.slots.availability import (
    CLINIC_TODAY,
    HAS_FEMALE_PRACTITIONER,
    match_bookable_start,
    match_local_date,
)
from haribiyori.slots.models import Slot

AVAILABLE_DATE = bindparam("available_date", type_=Date)
HAS_FEMALE_STAFF = Clinic.female_staff_ids != literal_column("'{}'")
MATCHES_TEXT = Clinic.search_text.like(all_(bindparam("patterns", type_=ARRAY(Text))))
HAS_CHARACTERS = literal_column(SEARCH_CHARACTERS_SQL, ARRAY(Text)).contains(
    bindparam("characters")
)


class CandidateSource(Enum):
    """Where a statement starts to look for clinics."""

    FIRST_IN_ORDER = auto()
    CLINIC_IDS = auto()
    ALL_CLINICS = auto()


class Filters(NamedTuple):
    has_text: bool
    has_specialty: bool
    has_date: bool
    has_position: bool
    has_cursor: bool
    same_day: bool
    female: bool
    private_room: bool

    @property
    def requires_slot(self) -> bool:
        return self.same_day or self.has_date


def build_sort_key(filters: Filters) -> ColumnElement[Any]:
    if filters.has_position:
        position = text(UNIT_VECTOR_SQL.format(lat=":lat", lng=":lng"))
        # As a subquery, the position is computed once and not for every row.
        return Clinic.location.op("<->", return_type=Float)(select(position).scalar_subquery())
    return Clinic.area.expression


def select_candidates(filters: Filters, source: CandidateSource) -> Subquery:
    """Select, in sort order, the clinics that pass every filter that needs no slot."""
    sort_key = build_sort_key(filters).label("sort_key")
    matches_text = MATCHES_TEXT if filters.has_text else true()
    statement = (
        select(Clinic.id, sort_key, matches_text.label("matches_text"))
        .where(Clinic.is_listed)
        .order_by(sort_key)
    )
    if not filters.has_position:
        # A tie-break would disable the distance index, so the outer query adds it there.
        statement = statement.order_by(Clinic.id)
    if filters.has_specialty:
        statement = statement.where(bindparam("specialty", type_=Text) == any_(Clinic.specialties))
    if filters.female:
        statement = statement.where(HAS_FEMALE_STAFF)
    if filters.private_room:
        statement = statement.where(Clinic.has_private_room)
    if filters.has_cursor:
        last_key = tuple_(
            bindparam("last_sort_key", type_=sort_key.type), bindparam("last_id", type_=Uuid)
        )
        statement = statement.where(tuple_(sort_key, Clinic.id) > last_key)

    match source:
        case CandidateSource.FIRST_IN_ORDER:
            statement = statement.fetch(bindparam("candidate_limit", type_=Integer), with_ties=True)
        case CandidateSource.CLINIC_IDS:
            clinic_ids = bindparam("clinic_ids", type_=ARRAY(Uuid))
            statement = statement.where(Clinic.id == any_(clinic_ids))
        case CandidateSource.ALL_CLINICS if filters.has_text:
            statement = statement.where(HAS_CHARACTERS)
    clinics = statement.subquery()
    return (
        select(clinics.c.id, clinics.c.sort_key)
        .where(clinics.c.matches_text)
        .order_by(clinics.c.sort_key, clinics.c.id)
        .subquery()
    )


def select_next_slot(filters: Filters) -> Select[Any]:
    statement = select(Slot.start).where(match_bookable_start(Clinic.min_menu_minutes))
    if filters.female:
        statement = statement.where(HAS_FEMALE_PRACTITIONER)
    if filters.same_day:
        statement = statement.where(match_local_date(CLINIC_TODAY))
    if filters.has_date:
        statement = statement.where(match_local_date(AVAILABLE_DATE))
    return statement.order_by(Slot.start).limit(literal_column("1")).correlate(Clinic)


@cache
def build_search_statement(filters: Filters, source: CandidateSource) -> Select[*tuple[Any, ...]]:
    candidates = select_candidates(filters, source)
    next_slot = select_next_slot(filters).lateral()
    return (
        select(
            Clinic.id,
            Clinic.name,
            Clinic.area,
            Clinic.time_zone,
            Clinic.specialties,
            Clinic.has_private_room,
            Clinic.min_price_yen,
            HAS_FEMALE_STAFF.label("has_female_staff"),
            Clinic.photo_ids[1].label("photo_id"),
            next_slot.c.start.label("next_slot_start"),
            candidates.c.sort_key,
        )
        .join_from(candidates, Clinic, Clinic.id == candidates.c.id)
        .join(next_slot, true(), isouter=not filters.requires_slot)
        .order_by(candidates.c.sort_key, candidates.c.id)
        .limit(bindparam("row_limit"))
    )
