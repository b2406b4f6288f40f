import pytest

from haribiyori.accounts.attempts import EMAIL_CHANGE_LIMIT
from tests.support.clients import PASSWORD, read_error, read_invalid_fields, read_json
from tests.support.treatment import list_linked_clinic_ids, put_link

NEW_EMAIL = "new@example.com"


@pytest.fixture
def request_change(patient):
    async def post_request(**overrides):
        request = {"email": NEW_EMAIL, "password": PASSWORD, **overrides}
        return await patient.post("/me/email", json=request)

    return post_request


async def test_current_email_stays_until_verification(patient, request_change):
    user = read_json(await request_change(email=" New＠Example.com "))

    assert (user["email"], user["pendingEmail"]) == (patient.email, NEW_EMAIL)


async def test_verification_replaces_email(request_change, verify_email):
    await request_change()

    user = read_json(await verify_email(NEW_EMAIL))

    assert (user["email"], user["pendingEmail"], user["isVerified"]) == (NEW_EMAIL, None, True)


async def test_verification_activates_link_of_new_email(
    patient, clinic, request_change, verify_email
):
    await put_link(clinic, NEW_EMAIL)
    await request_change()

    await verify_email(NEW_EMAIL)

    assert await list_linked_clinic_ids(patient) == [clinic.id]


async def test_pending_email_activates_no_link(verified_patient, clinic, request_change):
    await request_change()

    await put_link(clinic, NEW_EMAIL)

    assert await list_linked_clinic_ids(verified_patient) == []


async def test_previous_email_is_notified(verified_patient, outbox, request_change, verify_email):
    await request_change()

    await verify_email(NEW_EMAIL)

    subjects = await outbox.list_subjects(verified_patient.email)
    assert "Haribiyori: Your e-mail was changed" in subjects


async def test_code_verifies_only_its_recipient(patient, request_change, verify_email):
    await request_change()
    await patient.delete("/me/pending-email")

    assert read_error(await verify_email(NEW_EMAIL)) == (400, "invalid_code")


async def test_cancel_keeps_current_email(patient, request_change):
    await request_change()

    user = read_json(await patient.delete("/me/pending-email"))

    assert (user["email"], user["pendingEmail"]) == (patient.email, None)


async def test_wrong_password_names_field(request_change):
    assert read_invalid_fields(await request_change(password="wrong-password")) == ["password"]


async def test_email_of_other_account_is_refused(other_patient, request_change):
    assert read_error(await request_change(email=other_patient.email)) == (409, "email_taken")


async def test_email_taken_before_verification_is_refused(
    create_patient, outbox, patient, request_change
):
    await request_change()
    code = await outbox.read_latest_code(NEW_EMAIL)
    await create_patient(email=NEW_EMAIL)

    response = await patient.post("/auth/verify-email", json={"verificationCode": code})

    assert read_error(response) == (409, "email_taken")


async def test_requests_for_different_emails_are_rate_limited(request_change):
    for index in range(EMAIL_CHANGE_LIMIT.max_attempt_count):
        await request_change(email=f"new-{index}@example.com")

    assert read_error(await request_change()) == (429, "rate_limited")
