"""Clinic search."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncConnection

from haribiyori.clinics.schemas import ClinicCard, SearchParameters
from haribiyori.clinics.search_statements import (
    PLACEHOLDER_MEDIA_ID,
    CandidateSource,
    Filters,
    build_search_statement,
)
from haribiyori.clinics.search_text import build_like_pattern, split_ngrams, split_search_words
from haribiyori.clock import get_now
from haribiyori.media.urls import build_thumbnail_url
from haribiyori.pagination import Page, decode_cursor, encode_cursor, serialize_page
from haribiyori.slots.sparse_days import find_clinics_of_sparse_day

SearchRows = Sequence[Row[str, Any, str]]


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
        "ngrams": [ngram for word in words for ngram in split_ngrams(word)],
        "specialty": query.specialty,
        "available_date": query.available_date,
        "lat": query.lat,
        "lng": query.lng,
        "row_limit": query.limit + 1,
        "thumbnail_url_template": build_thumbnail_url(PLACEHOLDER_MEDIA_ID),
    }
    if query.cursor:
        key_types = [str if query.lat is None else float, UUID]
        parameters["last_sort_key"], parameters["last_id"] = decode_cursor(query.cursor, key_types)
    return parameters


async def fetch_search_rows(
    connection: AsyncConnection, query: SearchParameters, clinic_ids: list[UUID] | None
) -> SearchRows:
    """Fetch the rows of the page, and one more if a next page exists.

    The first clinics in sort order usually fill the page. When they do not, matches are rare or
    far away, and reading on in that order is slower than starting from the slots or the text.
    """
    filters = get_filters(query)
    parameters = build_parameters(query)

    async def fetch_rows(source: CandidateSource) -> SearchRows:
        result = await connection.execute(build_search_statement(filters, source), parameters)
        return result.all()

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


async def fetch_cards_json(
    connection: AsyncConnection, query: SearchParameters, *, clinic_ids: list[UUID] | None = None
) -> str:
    """Return a `Page[ClinicCard]`. `clinic_ids` restricts the search to those clinics."""
    rows = await fetch_search_rows(connection, query, clinic_ids)
    next_cursor = None
    if len(rows) > query.limit:
        rows = rows[: query.limit]
        _, last_sort_key, last_id = rows[-1]
        next_cursor = encode_cursor([last_sort_key, last_id])
    return serialize_page([row[0] for row in rows], next_cursor)


async def search_clinics(
    connection: AsyncConnection, query: SearchParameters, *, clinic_ids: list[UUID]
) -> Page[ClinicCard]:
    cards_json = await fetch_cards_json(connection, query, clinic_ids=clinic_ids)
    return Page[ClinicCard].model_validate_json(cards_json)
