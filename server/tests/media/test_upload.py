import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffTags

from tests.support.clients import build_image, read_error, read_json

HEIC_BYTES = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MAX_BYTES = 10 * 1024 * 1024


class ObservedBody:
    """A request body that records whether the server reads it, and the connections then in use."""

    def __init__(self, resources):
        self.pools = [resources.engine.pool, resources.autocommit_engine.pool]
        self.is_read = False

    async def __aiter__(self):
        self.is_read = True
        self.connection_count = sum(pool.checkedout() for pool in self.pools)
        yield b"--boundary--"


@pytest.fixture
def body(app):
    return ObservedBody(app.state.resources)


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).content))


@pytest.mark.parametrize(
    ("image_format", "expected_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png")]
)
async def test_type_comes_from_bytes(patient, image_format, expected_type):
    media = read_json(await patient.upload_image(build_image(image_format)))

    assert (await patient.get(media["url"])).headers["Content-Type"] == expected_type


@pytest.mark.parametrize(
    "content",
    [HEIC_BYTES, build_image("GIF"), build_image(size=(800, 800))[:2000]],
    ids=["heic", "gif", "truncated"],
)
async def test_other_bytes_named_photo_jpg_are_415(patient, content):
    assert read_error(await patient.upload_image(content)) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_BYTES, 201), (MAX_BYTES + 1, 413), (MAX_BYTES * 2, 413)],
)
async def test_size_limit_is_10_mb(patient, byte_count, expected_status):
    response = await patient.upload_image(build_image().ljust(byte_count, b"\x00"))

    assert response.status_code == expected_status


async def test_excessive_pixel_count_is_413(patient):
    output = BytesIO()
    Image.new("1", (8000, 8000)).save(output, "PNG")

    assert read_error(await patient.upload_image(output.getvalue())) == (413, "payload_too_large")


async def test_image_is_stored_upright_without_metadata(patient):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Model] = "Test phone"
    media = read_json(await patient.upload_image(build_image(size=(64, 48), exif=exif)))

    image = await download_image(patient, media["url"])

    assert (image.size, dict(image.getexif())) == ((48, 64), {})


async def test_image_with_malformed_exif_is_stored_upright(patient):
    orientation_entry = struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
    mistyped_entry = struct.pack("<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 4, b"abc")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + orientation_entry + mistyped_entry

    response = await patient.upload_image(build_image(size=(64, 48), exif=exif + bytes(4)))

    assert read_json(response)["height"] == 64


async def test_16_bit_gray_keeps_its_brightness(patient):
    output = BytesIO()
    Image.new("I;16", (64, 48), 0x8000).save(output, "PNG")
    media = read_json(await patient.upload_image(output.getvalue()))

    image = await download_image(patient, media["url"])

    assert image.getpixel((0, 0)) == (0x80, 0x80, 0x80)


async def test_thumbnail_fits_480_pixels(patient):
    media = read_json(await patient.upload_image(build_image(size=(1600, 1200))))

    assert (await download_image(patient, media["thumbnailUrl"])).size == (480, 360)


@pytest.mark.parametrize(
    "options",
    [
        {"json": {}},
        {"data": {"file": "text"}},
        {"files": {"photo": b"bytes"}},
        {"content": b"malformed", "headers": MULTIPART_HEADERS},
    ],
)
async def test_body_without_file_part_is_400(patient, options):
    assert read_error(await patient.post("/media", **options)) == (400, "invalid_request")


@pytest.mark.parametrize("url", ["/media", "/clinic/v1/media"])
async def test_signed_out_upload_is_refused_before_body_is_read(client, body, url):
    response = await client.post(url, content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.is_read) == (401, False)


async def test_rate_limit_applies_before_body_is_read(patient, body, settings, monkeypatch):
    monkeypatch.setattr(settings, "upload_rate_limit", "1/hour")
    await patient.upload_image()

    response = await patient.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.is_read) == (429, False)


async def test_patient_upload_holds_no_database_connection(patient, body):
    await patient.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert body.connection_count == 0


async def test_clinic_upload_holds_no_database_connection(clinic, body):
    await clinic.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert body.connection_count == 0
