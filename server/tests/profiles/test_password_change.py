import pytest

from haribiyori.accounts.attempts import PASSWORD_LIMIT
from tests.support.clients import (
    PASSWORD,
    PatientClient,
    read_error,
    read_invalid_fields,
    read_json,
)

NEW_PASSWORD = "new-password"


@pytest.fixture
def change_password(patient):
    async def post_change(**overrides):
        request = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, **overrides}
        return await patient.post("/me/password", json=request)

    return post_change


@pytest.fixture
def log_in(client, patient):
    async def post_login(password):
        return await client.post("/auth/login", json={"email": patient.email, "password": password})

    return post_login


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_new_password_logs_in(change_password, log_in, password, expected_status):
    await change_password()

    assert (await log_in(password)).status_code == expected_status


async def test_change_keeps_own_tokens(patient, change_password):
    await change_password()

    assert (await patient.get("/me")).status_code == 200


async def test_change_revokes_tokens_of_other_device(transport, change_password, log_in):
    other_device = PatientClient(read_json(await log_in(PASSWORD)), transport)

    await change_password()

    assert read_error(await other_device.get("/me")) == (401, "unauthorized")


async def test_change_cancels_pending_email(patient, change_password):
    await patient.post("/me/email", json={"email": "new@example.com", "password": PASSWORD})

    await change_password()

    assert read_json(await patient.get("/me"))["pendingEmail"] is None


async def test_wrong_current_password_is_refused(change_password):
    assert read_error(await change_password(currentPassword="wrong")) == (400, "wrong_password")


@pytest.mark.parametrize("overrides", [{"currentPassword": "wrong"}, {"newPassword": "short"}])
async def test_refusal_names_field(change_password, overrides):
    assert read_invalid_fields(await change_password(**overrides)) == list(overrides)


async def test_wrong_passwords_are_rate_limited(change_password):
    for _ in range(PASSWORD_LIMIT.max_attempt_count):
        await change_password(currentPassword="wrong")

    assert read_error(await change_password()) == (429, "rate_limited")
