import asyncio

import pytest

from haribiyori.accounts.service import CONSENT_VERSION
from tests.support.clients import build_sign_up_request, read_error, read_invalid_fields, read_json


async def sign_up(client, **overrides):
    return await client.post("/auth/signup", json=build_sign_up_request(**overrides))


async def test_access_token_from_sign_up_is_accepted(patient):
    response = await patient.get("/bookings")

    assert read_json(response) == {"items": [], "nextCursor": None}


async def test_sign_up_stores_consent_version(client):
    response = await sign_up(client)

    assert read_json(response)["user"]["consentVersion"] == CONSENT_VERSION


@pytest.mark.parametrize(
    ("field_name", "typed_value", "expected"),
    [
        ("email", " Hana＠Example.com ", "hana@example.com"),
        ("email", "\ufeffhana@example.com\r\n", "hana@example.com"),
        ("email", "hana@鍼.example.com", "hana@xn--dz4a.example.com"),
        ("birthYear", "１９５８", 1958),
        ("displayName", "　テスト 患者 ", "テスト 患者"),
    ],
)
async def test_sign_up_normalizes_typed_value(client, field_name, typed_value, expected):
    response = await sign_up(client, **{field_name: typed_value})

    assert read_json(response)["user"][field_name] == expected


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "not-an-address"),
        ("email", "hanaー1@example.com"),
        ("password", "short"),
        ("password", "contains\x00nul"),
        ("displayName", "   "),
        ("displayName", "two\nlines"),
        ("birthYear", 1899),
        ("birthYear", 2999),
        ("sex", "x"),
        ("healthDataConsent", False),
    ],
)
async def test_sign_up_names_invalid_field(client, field_name, value):
    response = await sign_up(client, **{field_name: value})

    assert read_invalid_fields(response) == [field_name]


async def test_duplicate_email_is_refused(client, patient):
    response = await sign_up(client, email=patient.email)

    assert read_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_differing_in_case_create_one_account(client):
    responses = await asyncio.gather(
        sign_up(client, email="hana@example.com"), sign_up(client, email="HANA@example.com")
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("field_name", ["email", "birthYear"])
async def test_oversized_value_is_refused_before_normalization(client, field_name):
    response = await sign_up(client, **{field_name: "\u0301" * 1000 + "\u0316" * 1000})

    assert "2000 characters exceed" in response.json()["fieldErrors"][field_name]
