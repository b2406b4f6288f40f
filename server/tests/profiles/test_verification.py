import pytest

from haribiyori.accounts.attempts import VERIFICATION_LIMIT
from haribiyori.accounts.codes import MAX_FAILED_ATTEMPT_COUNT
from tests.support.clients import read_error, read_invalid_fields, read_json


@pytest.fixture
async def wrong_code_request(patient, outbox):
    code = int(await outbox.read_latest_code(patient.email))
    return {"verificationCode": f"{(code + 1) % 10**6:06d}"}


async def test_sign_up_code_verifies_email(patient, verify_email):
    await verify_email(patient.email)

    assert read_json(await patient.get("/me"))["isVerified"] is True


async def test_repeated_verification_succeeds(patient, verify_email):
    await verify_email(patient.email)

    assert read_json(await verify_email(patient.email))["isVerified"] is True


async def test_wrong_code_names_field(patient, wrong_code_request):
    response = await patient.post("/auth/verify-email", json=wrong_code_request)

    assert read_invalid_fields(response) == ["verificationCode"]


async def test_code_ends_after_five_wrong_codes(patient, wrong_code_request, verify_email):
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        await patient.post("/auth/verify-email", json=wrong_code_request)

    assert read_error(await verify_email(patient.email)) == (400, "invalid_code")


async def test_resend_replaces_exhausted_code(patient, wrong_code_request, verify_email):
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        await patient.post("/auth/verify-email", json=wrong_code_request)

    await patient.post("/auth/verify-email/resend")

    assert read_json(await verify_email(patient.email))["isVerified"] is True


async def test_reset_code_does_not_verify_email(client, patient, verify_email):
    await client.post("/auth/reset", json={"email": patient.email})

    assert read_error(await verify_email(patient.email)) == (400, "invalid_code")


async def test_resend_is_rate_limited(patient):
    for _ in range(VERIFICATION_LIMIT.max_attempt_count):
        await patient.post("/auth/verify-email/resend")

    assert read_error(await patient.post("/auth/verify-email/resend")) == (429, "rate_limited")


async def test_resend_mails_nothing_to_verified_email(verified_patient, outbox):
    previous_subjects = await outbox.list_subjects(verified_patient.email)

    await verified_patient.post("/auth/verify-email/resend")

    assert await outbox.list_subjects(verified_patient.email) == previous_subjects
