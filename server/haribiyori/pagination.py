"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, FiniteFloat, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from haribiyori.errors import InvalidRequestError
from haribiyori.schemas import Schema, Text, Timestamp

Item = TypeVar("Item", bound=Schema)

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    UUID: TypeAdapter(UUID),
    str: TypeAdapter(Text),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    float: TypeAdapter(FiniteFloat),
    date: TypeAdapter(date),
    datetime: TypeAdapter(Timestamp),
}


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageParameters(Schema):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=50, ge=1, le=200)


PageQuery = Annotated[PageParameters, Query()]


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def serialize_page(serialized_items: Iterable[str], next_cursor: str | None) -> str:
    items = ",".join(serialized_items)
    return f'{{"items":[{items}],"nextCursor":{to_json(next_cursor).decode()}}}'


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            CURSOR_VALUE_ADAPTERS[value_type].validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidRequestError({"cursor": "Not a nextCursor of this list"}) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[Any],
    *,
    item_schema: type[Item],
    order_by: Sequence[InstrumentedAttribute[Any]],
    page: PageParameters,
    descending: bool = False,
) -> Page[Item]:
    """Fetch one page of the entities that `statement` selects. `order_by` must be unique."""
    if page.cursor:
        last_key = decode_cursor(page.cursor, [column.type.python_type for column in order_by])
        sort_key = tuple_(*order_by)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    statement = statement.order_by(
        *(column.desc() if descending else column for column in order_by)
    )
    entities = (await session.scalars(statement.limit(page.limit + 1))).all()

    next_cursor = None
    if len(entities) > page.limit:
        entities = entities[: page.limit]
        next_cursor = encode_cursor([getattr(entities[-1], column.key) for column in order_by])
    items = [item_schema.model_validate(entity) for entity in entities]
    return Page(items=items, next_cursor=next_cursor)
