import pytest

from tests.support.clients import read_error
from tests.support.processes import ApiProcess


@pytest.fixture
async def api_without_media_store(deployment, closed_port):
    environment = deployment.environment | {
        "MEDIA_STORE_URL": "s3://media",
        "AWS_ENDPOINT_URL": f"http://127.0.0.1:{closed_port}",
        "AWS_ALLOW_HTTP": "true",
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
    }
    async with ApiProcess(environment) as api:
        yield api


async def test_unreachable_media_store_gives_503(deployment, api_without_media_store):
    patient = await deployment.create_patient(api_without_media_store)

    response = await patient.upload_image()

    assert read_error(response) == (503, "service_unavailable")
