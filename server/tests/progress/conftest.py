import pytest

from tests.support.treatment import put_link


@pytest.fixture(autouse=True)
async def link(clinic, verified_patient):
    return await put_link(clinic, verified_patient.email)
