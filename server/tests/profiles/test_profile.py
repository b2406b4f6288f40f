import asyncio

import pytest

from tests.support.clients import read_error, read_invalid_fields, read_json
from tests.support.treatment import list_linked_clinic_ids, put_link


async def test_profile_requires_token(client):
    assert read_error(await client.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize("changes", [{"displayName": "はな"}, {"sex": "other"}, {"locale": "ja"}])
async def test_update_changes_only_given_field(patient, changes):
    previous_user = read_json(await patient.get("/me"))

    await patient.patch("/me", json=changes)

    assert read_json(await patient.get("/me")) == previous_user | changes


@pytest.mark.parametrize(
    "changes", [{"displayName": None}, {"email": "new@example.com"}, {"isVerified": True}]
)
async def test_update_ignores_null_and_protected_fields(patient, changes):
    previous_user = read_json(await patient.get("/me"))

    assert read_json(await patient.patch("/me", json=changes)) == previous_user


@pytest.mark.parametrize(
    "changes", [{"displayName": " "}, {"displayName": "a\x00"}, {"birthYear": 2999}, {"sex": "x"}]
)
async def test_invalid_update_names_field(patient, changes):
    assert read_invalid_fields(await patient.patch("/me", json=changes)) == list(changes)


async def test_corrected_birth_year_activates_link(verified_patient, clinic):
    await put_link(clinic, verified_patient.email, birthYear=1958)

    await verified_patient.patch("/me", json={"birthYear": "１９５８"})

    assert await list_linked_clinic_ids(verified_patient) == [clinic.id]


async def test_second_birth_year_change_is_refused(patient):
    await patient.patch("/me", json={"birthYear": 1957})

    response = await patient.patch("/me", json={"birthYear": 1958})

    assert read_error(response) == (400, "birth_year_locked")


async def test_repeated_birth_year_change_succeeds(patient):
    await patient.patch("/me", json={"birthYear": 1957})

    assert (await patient.patch("/me", json={"birthYear": 1957})).status_code == 200


async def test_unchanged_birth_year_stays_changeable(patient):
    user = read_json(await patient.patch("/me", json={"birthYear": 1990}))

    assert user["canChangeBirthYear"] is True


async def test_one_of_concurrent_birth_year_changes_succeeds(patient):
    responses = await asyncio.gather(
        *(patient.patch("/me", json={"birthYear": year}) for year in range(1950, 1954))
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]
