from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from haribiyori.realtime import schemas as socket_schemas


def remove_validation_responses(document: dict[str, Any]) -> None:
    """Remove FastAPI's 422 responses: this API reports invalid input as 400."""
    for path_item in document["paths"].values():
        for operation in path_item.values():
            operation["responses"].pop("422", None)
    for schema_name in ("HTTPValidationError", "ValidationError"):
        document["components"]["schemas"].pop(schema_name, None)


def add_socket_schemas(document: dict[str, Any]) -> None:
    """Add the Socket.IO payloads, which no route refers to."""
    _, definitions = models_json_schema(
        [
            (socket_schemas.SocketHandshake, "validation"),
            (socket_schemas.ClientEventPayloads, "validation"),
            (socket_schemas.AcknowledgementPayloads, "serialization"),
            (socket_schemas.ServerEventPayloads, "serialization"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    for schema_name, schema in definitions["$defs"].items():
        document["components"]["schemas"].setdefault(schema_name, schema)


class HaribiyoriApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        remove_validation_responses(document)
        add_socket_schemas(document)
        return document
