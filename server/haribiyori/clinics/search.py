"""Clinic search."""

import math
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from haribiyori.clinics.schemas import ClinicCard, SearchParameters
from haribiyori.clinics.search_statements import CandidateSource, Filters, build_search_statement
from haribiyori.clinics.search_text import build_like_pattern, split_search_words
from haribiyori.clock import get_now
from haribiyori.media.urls import build_thumbnail_url
from haribiyori.pagination import Page, decode_cursor, encode_cursor
from haribiyori.slots.sparse_days import find_clinics_of_sparse_day

EARTH_RADIUS_METERS = 6_371_000
CANDIDATE_COUNT_PER_CARD = 10

SearchRow = dict[str, Any]
ClinicCardPage = Page[ClinicCard]


def get_filters(query: SearchParameters) -> Filters:
    return Filters(
        has_text=bool(query.q),
        has_specialty=query.specialty is not None,
        has_date=query.available_date is not None,
        has_position=query.lat is not None,
        has_cursor=bool(query.cursor),
        same_day=query.same_day,
        female=query.female,
        private_room=query.private_room,
    )


def build_parameters(query: SearchParameters) -> dict[str, object]:
    words = split_search_words(query.q)
    parameters: dict[str, object] = {
        "now": get_now(),
        "patterns": [build_like_pattern(word) for word in words],
        "characters": list("".join(words)),
        "specialty": query.specialty,
        "available_date": query.available_date,
        "lat": query.lat,
        "lng": query.lng,
        "row_limit": query.limit + 1,
        "candidate_limit": query.limit * CANDIDATE_COUNT_PER_CARD,
    }
    if query.cursor:
        key_types = [str if query.lat is None else float, UUID]
        parameters["last_sort_key"], parameters["last_id"] = decode_cursor(query.cursor, key_types)
    return parameters


async def fetch_search_rows(
    connection: AsyncConnection, query: SearchParameters, clinic_ids: list[UUID] | None
) -> list[SearchRow]:
    """Fetch the rows of the page, and one more if a next page exists.

    The first clinics in sort order usually fill the page. When they do not, matches are rare or
    far away, and reading on in that order is slower than starting from the slots or the text.
    """
    filters = get_filters(query)
    parameters = build_parameters(query)

    async def fetch_rows(source: CandidateSource) -> list[SearchRow]:
        result = await connection.execute(build_search_statement(filters, source), parameters)
        column_names = list(result.keys())
        return [dict(zip(column_names, row, strict=True)) for row in result.all()]

    if clinic_ids is None:
        rows = await fetch_rows(CandidateSource.FIRST_IN_ORDER)
        if len(rows) > query.limit:
            return rows
        if filters.requires_slot:
            clinic_ids = await find_clinics_of_sparse_day(connection, query.available_date)
    if clinic_ids is None:
        return await fetch_rows(CandidateSource.ALL_CLINICS)
    parameters["clinic_ids"] = clinic_ids
    return await fetch_rows(CandidateSource.CLINIC_IDS)


def convert_chord_to_meters(chord_length: float) -> int:
    return round(2 * EARTH_RADIUS_METERS * math.asin(min(1, chord_length / 2)))


async def search_clinics(
    connection: AsyncConnection, query: SearchParameters, *, clinic_ids: list[UUID] | None = None
) -> Page[ClinicCard]:
    rows = await fetch_search_rows(connection, query, clinic_ids)
    next_cursor = None
    if len(rows) > query.limit:
        rows = rows[: query.limit]
        next_cursor = encode_cursor([rows[-1]["sortKey"], rows[-1]["id"]])
    has_position = query.lat is not None
    for row in rows:
        row["thumbnailUrl"] = row["photoId"] and build_thumbnail_url(row["photoId"])
        row["distanceMeters"] = convert_chord_to_meters(row["sortKey"]) if has_position else None
    return ClinicCardPage.model_validate({"items": rows, "nextCursor": next_cursor})
