from typing import Any

from fastapi import FastAPI


class HaribiyoriApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Remove FastAPI's 422 responses: this API reports invalid input as 400."""
        document = super().openapi()
        for path_item in document["paths"].values():
            for operation in path_item.values():
                operation["responses"].pop("422", None)
        for schema_name in ("HTTPValidationError", "ValidationError"):
            document["components"]["schemas"].pop(schema_name, None)
        return document
