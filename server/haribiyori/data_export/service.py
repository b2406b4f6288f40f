"""The files of a patient's export."""

from collections.abc import AsyncIterator
from mimetypes import guess_extension
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import RowMapping
from sqlalchemy.ext.asyncio import AsyncEngine

from haribiyori.data_export.archive import ArchiveEntry
from haribiyori.data_export.queries import stream_row_batches
from haribiyori.data_export.tables import ExportedTable, build_media_table, list_exported_tables
from haribiyori.errors import NotFoundError
from haribiyori.media.schemas import MediaVariant
from haribiyori.media.store import read_media_file


def serialize_row(row: RowMapping) -> bytes:
    return to_json({to_camel(name): value for name, value in row.items()}, indent=2)


async def stream_json_array(engine: AsyncEngine, table: ExportedTable) -> AsyncIterator[bytes]:
    yield b"["
    separator = b"\n"
    async for rows in stream_row_batches(engine, table):
        yield separator + b",\n".join(serialize_row(row) for row in rows)
        separator = b",\n"
    yield b"\n]\n"


async def stream_bytes(content: bytes) -> AsyncIterator[bytes]:
    yield content


async def stream_export_entries(
    engine: AsyncEngine, *, user_id: UUID
) -> AsyncIterator[ArchiveEntry]:
    for table in list_exported_tables(user_id):
        yield ArchiveEntry(f"{table.model.__tablename__}.json", stream_json_array(engine, table))
    async for rows in stream_row_batches(engine, build_media_table(user_id)):
        for media in rows:
            try:
                content = await read_media_file(media["id"], MediaVariant.FULL)
            except NotFoundError:
                # A failed upload leaves a row without a file.
                continue
            file_name = f"photos/{media['id']}{guess_extension(media['content_type'])}"
            yield ArchiveEntry(file_name, stream_bytes(content))
