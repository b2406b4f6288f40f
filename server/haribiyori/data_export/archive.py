"""Writes a ZIP archive as a stream, with one chunk in memory at a time."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from haribiyori.clock import get_now
from haribiyori.concurrency import run_cpu_bound


@dataclass(frozen=True)
class ArchiveEntry:
    file_name: str
    chunks: AsyncIterator[bytes]


class OutputBuffer:
    """A file without `seek`, so `ZipFile` never rewrites bytes that were already sent."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, content: bytes) -> int:
        self._content += content
        return len(content)

    def flush(self) -> None: ...

    def close(self) -> None: ...

    def pop_content(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


async def stream_archive(entries: AsyncIterator[ArchiveEntry]) -> AsyncIterator[bytes]:
    output = OutputBuffer()
    with ZipFile(output, "w") as archive:
        async for entry in entries:
            entry_info = ZipInfo(entry.file_name, get_now().timetuple()[:6])
            entry_info.compress_type = ZIP_DEFLATED
            with archive.open(entry_info, "w") as file:
                async for chunk in entry.chunks:
                    await run_cpu_bound(file.write, chunk)
                    yield output.pop_content()
    yield output.pop_content()
