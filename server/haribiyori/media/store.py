"""Image files in the directory or S3 bucket that MEDIA_STORE_URL names."""

from contextlib import suppress
from datetime import timedelta
from functools import cache
from uuid import UUID

from obstore.store import LocalStore, S3Store

from haribiyori.errors import NotFoundError
from haribiyori.media.images import ProcessedImage
from haribiyori.media.schemas import MediaVariant
from haribiyori.settings import get_settings


@cache
def get_object_store() -> LocalStore | S3Store:
    settings = get_settings()
    store_url = settings.media_store_url
    if store_url.scheme == "file":
        return LocalStore.from_url(str(store_url), mkdir=True)
    # By default obstore retries an unreachable bucket for three minutes.
    return S3Store.from_url(
        str(store_url),
        retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=5)},
        client_options={
            "allow_http": settings.aws_allow_http,
            "connect_timeout": "2s",
            "timeout": "15s",
        },
    )


def build_object_key(media_id: UUID, variant: MediaVariant) -> str:
    return f"{variant}/{media_id}"


async def write_media_files(media_id: UUID, image: ProcessedImage) -> None:
    contents = {
        MediaVariant.FULL: image.full_content,
        MediaVariant.THUMBNAIL: image.thumbnail_content,
    }
    for variant, content in contents.items():
        await get_object_store().put_async(build_object_key(media_id, variant), content)


async def read_media_file(media_id: UUID, variant: MediaVariant) -> bytes:
    try:
        result = await get_object_store().get_async(build_object_key(media_id, variant))
    except FileNotFoundError as error:
        raise NotFoundError("Media file", media_id) from error
    return bytes(await result.bytes_async())


async def delete_media_files(media_id: UUID) -> None:
    for variant in MediaVariant:
        with suppress(FileNotFoundError):
            await get_object_store().delete_async(build_object_key(media_id, variant))
