"""Validates and re-encodes uploaded images."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from haribiyori.errors import PayloadTooLargeError
from haribiyori.media.errors import UnsupportedMediaTypeError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 52_000_000
FULL_SIZE = (2560, 2560)
THUMBNAIL_SIZE = (480, 480)
MALFORMED_EXIF_ERRORS = (struct.error, LookupError, TypeError, AttributeError, ValueError)


@dataclass(frozen=True)
class ProcessedImage:
    content_type: str
    width: int
    height: int
    full_content: bytes
    thumbnail_content: bytes


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=85)
    return output.getvalue()


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit gray levels at 255, which turns the image white.
        image = image.point(lambda level: level / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def decode_image(content: bytes) -> tuple[Image.Image, str]:
    """Return the upright pixels, at most FULL_SIZE and without metadata, and their format."""
    try:
        source = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        # `open` reads only the header, so this check precedes decoding.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail(FULL_SIZE)
        with suppress(*MALFORMED_EXIF_ERRORS):
            ImageOps.exif_transpose(source, in_place=True)
        image = convert_to_rgb(source)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"Image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaTypeError("File is not a valid JPEG or PNG image") from error
    image.info.clear()
    return image, "PNG" if source.format == "PNG" else "JPEG"


def process_image(content: bytes) -> ProcessedImage:
    if len(content) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(f"Image has {len(content)} bytes; limit is {MAX_IMAGE_BYTES}")
    image, image_format = decode_image(content)
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return ProcessedImage(
        content_type=Image.MIME[image_format],
        width=image.width,
        height=image.height,
        full_content=encode_image(image, image_format),
        thumbnail_content=encode_image(thumbnail, image_format),
    )
