from uuid import UUID

from haribiyori.settings import get_settings


def build_media_url(media_id: UUID) -> str:
    return f"{get_settings().public_url}/media/{media_id}"


def build_thumbnail_url(media_id: UUID) -> str:
    return f"{build_media_url(media_id)}?variant=thumbnail"
