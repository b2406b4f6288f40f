import pytest

from haribiyori.body_limit import MAX_JSON_BODY_BYTES
from tests.support.clients import read_error, read_invalid_fields

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_has_error_body(client):
    assert read_error(await client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[]"])
async def test_malformed_body_is_named(client, content):
    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert read_invalid_fields(response) == ["body"]


@pytest.mark.parametrize(
    ("content", "content_type", "expected_cause"),
    [
        (b'{"email":', "application/json", "Invalid JSON at character 9"),
        ('{"email": "鍼灸"}'.encode("shift_jis"), "application/json", "UTF-8"),
        (b'{"email": "hana@example.com"}', "application/x-www-form-urlencoded", "Content-Type"),
    ],
)
async def test_unreadable_body_names_the_cause(client, content, content_type, expected_cause):
    headers = {"Content-Type": content_type}

    response = await client.post("/auth/reset", content=content, headers=headers)

    assert expected_cause in response.json()["fieldErrors"]["body"]


async def test_json_with_bom_is_accepted(client):
    content = '{"email": "hana@example.com"}'.encode("utf-8-sig")

    response = await client.post("/auth/reset", content=content, headers=JSON_HEADERS)

    assert response.status_code == 204


async def test_oversized_body_without_content_length_is_refused(client):
    async def stream_body():
        yield b" " * MAX_JSON_BODY_BYTES
        yield b"{}"

    response = await client.post("/auth/login", content=stream_body(), headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")
