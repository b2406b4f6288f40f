from datetime import timedelta

import pytest

from haribiyori.accounts.codes import MAX_FAILED_ATTEMPT_COUNT
from haribiyori.clock import get_now
from tests.support.clients import read_error

NEW_PASSWORD = "new-password"


@pytest.fixture
async def confirm_reset(client, patient, outbox):
    await client.post("/auth/reset", json={"email": patient.email})
    request = {
        "email": patient.email,
        "resetCode": await outbox.read_latest_code(patient.email),
        "password": NEW_PASSWORD,
        "birthYear": 1990,
    }

    async def post_confirmation(**overrides):
        return await client.post("/auth/reset/confirm", json=request | overrides)

    return post_confirmation


async def test_reset_does_not_reveal_whether_email_has_account(client, patient):
    known = await client.post("/auth/reset", json={"email": patient.email})
    unknown = await client.post("/auth/reset", json={"email": "unknown@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_reset_sets_new_password(client, patient, confirm_reset):
    await confirm_reset()

    credentials = {"email": patient.email, "password": NEW_PASSWORD}
    assert (await client.post("/auth/login", json=credentials)).status_code == 200


async def test_reset_revokes_tokens(patient, confirm_reset):
    await confirm_reset()

    assert read_error(await patient.get("/bookings")) == (401, "unauthorized")


async def test_full_width_code_with_space_is_accepted(patient, outbox, confirm_reset):
    code = await outbox.read_latest_code(patient.email)
    full_width_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    response = await confirm_reset(resetCode=f"{full_width_code[:3]} {full_width_code[3:]}")

    assert response.status_code == 204


async def test_code_is_single_use(confirm_reset):
    await confirm_reset()

    assert read_error(await confirm_reset()) == (400, "invalid_code")


async def test_code_expires_after_15_minutes(confirm_reset, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=15))

    assert read_error(await confirm_reset()) == (400, "invalid_code")


async def test_code_ends_after_five_wrong_codes(patient, outbox, confirm_reset):
    wrong_code = f"{(int(await outbox.read_latest_code(patient.email)) + 1) % 10**6:06d}"
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        await confirm_reset(resetCode=wrong_code)

    assert read_error(await confirm_reset()) == (400, "invalid_code")


async def test_code_ends_after_five_wrong_birth_years(confirm_reset):
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        await confirm_reset(birthYear=1950)

    assert read_error(await confirm_reset()) == (400, "invalid_code")


async def test_unverified_account_needs_birth_year(confirm_reset):
    assert read_error(await confirm_reset(birthYear=None)) == (400, "birth_year_required")


async def test_verified_account_needs_no_birth_year(verified_patient, confirm_reset):
    assert (await confirm_reset(birthYear=None)).status_code == 204
