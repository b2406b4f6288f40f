"""JSON that PostgreSQL builds, for the most requested routes.

Decoding, validating and serializing their rows in Python takes longer than all the rest of the
request. Such a route declares its schema as `response_model`, and its tests validate against it.
"""

from datetime import datetime

from fastapi import Response
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func
from sqlalchemy.sql.selectable import LateralFromClause


class SerializedJsonResponse(Response):
    media_type = "application/json"


def serialize_row(rows: LateralFromClause) -> ColumnElement[str]:
    """Serialize each of `rows` as an object whose keys are the column labels."""
    return func.to_json(rows.table_valued()).cast(Text)


def format_timestamp(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[str]:
    """Format as Pydantic does, in UTC with the suffix Z."""
    quoted_time = func.to_json(func.timezone("UTC", timestamp)).cast(Text)
    return func.btrim(quoted_time, '"', type_=Text) + "Z"
