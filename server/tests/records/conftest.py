import pytest

from tests.support.clients import read_json
from tests.support.treatment import put_link, put_record, upload_record_photo


@pytest.fixture(autouse=True)
async def link(clinic, verified_patient):
    return await put_link(clinic, verified_patient.email)


@pytest.fixture
async def photo(clinic):
    return await upload_record_photo(clinic)


@pytest.fixture
async def record(clinic, patient, link, photo):
    """A shared record of `patient`, with one photo."""
    return read_json(await put_record(clinic, patient, photos=[photo]))
