"""Reads an upload inside its route.

FastAPI parses an `UploadFile` parameter before it runs any dependency, so before authentication.
"""

from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from haribiyori.errors import InvalidRequestError, RateLimitedError, describe_errors
from haribiyori.media.errors import UnsupportedMediaTypeError

UPLOAD_ERRORS = describe_errors(UnsupportedMediaTypeError, RateLimitedError)
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}


async def read_uploaded_file(request: Request) -> bytes:
    try:
        async with request.form(max_files=1) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidRequestError({"file": "A multipart file part is required"})
            return await file.read()
    except (FormParserError, ClientDisconnect) as error:
        raise InvalidRequestError({"body": "Multipart body is malformed or incomplete"}) from error
