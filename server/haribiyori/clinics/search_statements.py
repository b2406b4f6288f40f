"""The SQL of clinic search. Each statement is built once for its combination of filters."""

from enum import Enum, auto
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Float,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    all_,
    and_,
    any_,
    bindparam,
    func,
    literal_column,
    null,
    select,
    text,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.sql.selectable import LateralFromClause

from haribiyori.clinics.models import SEARCH_NGRAMS_SQL, UNIT_VECTOR_SQL, Clinic
from haribiyori.slots.availability import (
    CLINIC_TODAY,
    HAS_FEMALE_PRACTITIONER,
    match_bookable_start,
    match_local_date,
)
from haribiyori.slots.models import Slot
from haribiyori.sql_json import format_timestamp, serialize_row

EARTH_DIAMETER_METERS = 12_742_000
PLACEHOLDER_MEDIA_ID = UUID(int=0)
# How far FIRST_IN_ORDER reads, for each row of the page.
MAX_CANDIDATES_PER_ROW = 40
MAX_SLOT_LOOKUPS_PER_ROW = 5

ROW_LIMIT = bindparam("row_limit", type_=Integer)
AVAILABLE_DATE = bindparam("available_date", type_=Date)
HAS_FEMALE_STAFF = Clinic.female_staff_ids != literal_column("'{}'")
MATCHES_TEXT = Clinic.search_text.like(all_(bindparam("patterns", type_=ARRAY(Text))))
HAS_NGRAMS = literal_column(SEARCH_NGRAMS_SQL, ARRAY(Text)).contains(bindparam("ngrams"))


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


def match_clinic_filters(filters: Filters) -> ColumnElement[bool]:
    """Match the clinics that pass every filter that needs no slot."""
    conditions: list[SQLColumnExpression[bool]] = []
    if filters.private_room:
        conditions.append(Clinic.has_private_room)
    if filters.female:
        conditions.append(HAS_FEMALE_STAFF)
    if filters.has_specialty:
        conditions.append(bindparam("specialty", type_=Text) == any_(Clinic.specialties))
    if filters.has_text:
        conditions.append(MATCHES_TEXT)
    return and_(true(), *conditions)


def select_candidates(filters: Filters, source: CandidateSource) -> Subquery:
    sort_key = build_sort_key(filters).label("sort_key")
    statement = (
        select(Clinic.id, sort_key, match_clinic_filters(filters).label("is_match"))
        .where(Clinic.is_listed)
        .order_by(sort_key)
    )
    if not filters.has_position:
        # A tie-break would disable the distance index, so `select_matches` adds it there.
        statement = statement.order_by(Clinic.id)
    if filters.has_cursor:
        last_key = tuple_(
            bindparam("last_sort_key", type_=sort_key.type), bindparam("last_id", type_=Uuid)
        )
        statement = statement.where(tuple_(sort_key, Clinic.id) > last_key)

    match source:
        case CandidateSource.FIRST_IN_ORDER:
            statement = statement.fetch(ROW_LIMIT * MAX_CANDIDATES_PER_ROW, with_ties=True)
        case CandidateSource.CLINIC_IDS:
            clinic_ids = bindparam("clinic_ids", type_=ARRAY(Uuid))
            statement = statement.where(Clinic.id == any_(clinic_ids))
        case CandidateSource.ALL_CLINICS if filters.has_text:
            statement = statement.where(HAS_NGRAMS)
    return statement.subquery()


def select_matches(filters: Filters, source: CandidateSource) -> Subquery:
    """Sort before the join to slots, so that slots are read only until the page is full."""
    candidates = select_candidates(filters, source)
    statement = (
        select(candidates.c.id, candidates.c.sort_key)
        .where(candidates.c.is_match)
        .order_by(candidates.c.sort_key, candidates.c.id)
    )
    if not filters.requires_slot:
        statement = statement.limit(ROW_LIMIT)
    elif source is CandidateSource.FIRST_IN_ORDER:
        statement = statement.limit(ROW_LIMIT * MAX_SLOT_LOOKUPS_PER_ROW)
    return statement.subquery()


def select_next_slot(filters: Filters) -> Select[Any]:
    statement = select(Slot.start).where(match_bookable_start(Clinic.min_menu_minutes))
    if filters.female:
        statement = statement.where(HAS_FEMALE_PRACTITIONER)
    if filters.same_day:
        statement = statement.where(match_local_date(CLINIC_TODAY))
    if filters.has_date:
        statement = statement.where(match_local_date(AVAILABLE_DATE))
    return statement.order_by(Slot.start).limit(literal_column("1")).correlate(Clinic)


def convert_chord_to_meters(chord_length: ColumnElement[float]) -> ColumnElement[int]:
    return (EARTH_DIAMETER_METERS * func.asin(func.least(1, chord_length * 0.5))).cast(Integer)


def select_card(
    filters: Filters, matches: Subquery, next_slot: LateralFromClause
) -> LateralFromClause:
    """Select the fields of `ClinicCard`."""
    distance = convert_chord_to_meters(matches.c.sort_key) if filters.has_position else null()
    thumbnail_url = func.replace(
        bindparam("thumbnail_url_template"),
        str(PLACEHOLDER_MEDIA_ID),
        Clinic.photo_ids[1].cast(Text),
    )
    statement = select(
        Clinic.id,
        Clinic.name,
        Clinic.area,
        Clinic.time_zone.label("timeZone"),
        thumbnail_url.label("thumbnailUrl"),
        Clinic.specialties,
        Clinic.has_private_room.label("hasPrivateRoom"),
        HAS_FEMALE_STAFF.label("hasFemaleStaff"),
        Clinic.min_price_yen.label("minPriceYen"),
        format_timestamp(next_slot.c.start).label("nextSlotStart"),
        distance.label("distanceMeters"),
    )
    return statement.correlate(Clinic, matches, next_slot).lateral()


@cache
def build_search_statement(filters: Filters, source: CandidateSource) -> Select[str, Any, str]:
    """Select each card as JSON, followed by its sort key and id."""
    matches = select_matches(filters, source)
    next_slot = select_next_slot(filters).lateral()
    card = select_card(filters, matches, next_slot)
    return (
        select(serialize_row(card), matches.c.sort_key, matches.c.id.cast(Text))
        .join_from(matches, Clinic, Clinic.id == matches.c.id)
        .join(next_slot, true(), isouter=not filters.requires_slot)
        .join(card, true())
        .order_by(matches.c.sort_key, matches.c.id)
        .limit(ROW_LIMIT)
    )
