from enum import StrEnum
from uuid import UUID

from haribiyori.schemas import Schema


class MediaVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class MediaRead(Schema):
    id: UUID
    url: str
    thumbnail_url: str
    width: int
    height: int
