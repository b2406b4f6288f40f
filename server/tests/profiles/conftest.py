import pytest


@pytest.fixture
def verify_email(patient, outbox):
    """Send, as `patient`, the latest code that was mailed to `recipient`."""

    async def post_latest_code(recipient):
        code = await outbox.read_latest_code(recipient)
        return await patient.post("/auth/verify-email", json={"verificationCode": code})

    return post_latest_code
