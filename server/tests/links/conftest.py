import pytest

from tests.support.clients import PASSWORD, read_json
from tests.support.treatment import put_link


@pytest.fixture
async def link(clinic, verified_patient):
    return await put_link(clinic, verified_patient.email)


@pytest.fixture
def verify_email(outbox):
    async def submit_code(patient, email):
        request = {"verificationCode": await outbox.read_latest_code(email)}
        read_json(await patient.post("/auth/verify-email", json=request))

    return submit_code


@pytest.fixture
def change_email(verify_email):
    async def request_and_verify_change(patient, email):
        read_json(await patient.post("/me/email", json={"email": email, "password": PASSWORD}))
        await verify_email(patient, email)

    return request_and_verify_change
