import pytest


@pytest.mark.parametrize("path", ["/me", "/records", "/me/export", "/clinics", "/delete-account"])
async def test_response_must_not_be_stored(patient, path):
    response = await patient.get(path)

    assert response.headers["Cache-Control"] == "no-store"
