"""Query strings of the most requested routes.

FastAPI's `Query()` inspects every field's annotation on each request, which makes it ten times
slower than the validation itself.
"""

from typing import Any, TypeVar

from fastapi import Request
from fastapi.openapi.constants import REF_TEMPLATE

from haribiyori.schemas import Schema
from haribiyori.validation import parse_input

Parameters = TypeVar("Parameters", bound=Schema)


def parse_query_string(request: Request, schema: type[Parameters]) -> Parameters:
    return parse_input(schema, dict(request.query_params.items()), source="query")


def describe_query_string(schema: type[Schema]) -> list[dict[str, Any]]:
    """Build the OpenAPI `parameters` for `schema`, whose fields must all be optional."""
    properties = schema.model_json_schema(ref_template=REF_TEMPLATE)["properties"]
    return [
        {"name": name, "in": "query", "required": False, "schema": field_schema}
        for name, field_schema in properties.items()
    ]
