from uuid import UUID

from haribiyori.settings import get_settings


def get_media_url_prefix() -> str:
    return f"{get_settings().public_url}/media/"


def build_media_url(media_id: UUID) -> str:
    return f"{get_media_url_prefix()}{media_id}"


def build_thumbnail_url(media_id: UUID) -> str:
    return f"{build_media_url(media_id)}?variant=thumbnail"


def parse_media_url(url: str) -> UUID | None:
    """Return the id in a URL from `build_media_url`, or None for any other URL."""
    try:
        return UUID(url.removeprefix(get_media_url_prefix()))
    except ValueError:
        return None
