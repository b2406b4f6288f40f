import pytest
from aiohttp import test_utils, web

from tests.support.clients import read_error, read_json
from tests.support.processes import ApiProcess


async def accept_object(request):
    await request.read()
    return web.Response(headers={"ETag": '"1"'})


@pytest.fixture
async def bucket():
    """An S3 endpoint without TLS that accepts every upload."""
    async with test_utils.RawTestServer(accept_object) as server:
        yield server


@pytest.fixture
async def patient(deployment, bucket):
    """A patient of an API process that stores images in `bucket`."""
    environment = deployment.environment | {
        "MEDIA_STORE_URL": "s3://media",
        "AWS_ENDPOINT_URL": f"http://127.0.0.1:{bucket.port}",
        "AWS_ALLOW_HTTP": "true",
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
    }
    async with ApiProcess(environment) as api:
        yield await deployment.create_patient(api)


async def test_upload_gives_503_once_bucket_is_unreachable(patient, bucket):
    read_json(await patient.upload_image())
    await bucket.close()

    response = await patient.upload_image()

    assert read_error(response) == (503, "service_unavailable")
