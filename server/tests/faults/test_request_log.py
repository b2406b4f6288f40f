import json

import pytest

from tests.support.clients import PASSWORD, build_sign_up_request, read_error
from tests.support.processes import wait_until

EMAIL = "private-address@example.com"


@pytest.fixture
def read_entries(deployment):
    """Return the log entries of the request that `response` answers."""

    async def wait_for_entries(response, entry_count=1):
        async def find_entries():
            request_id = response.headers["X-Request-ID"]
            lines = [line for line in deployment.api.read_log().splitlines() if request_id in line]
            return len(lines) == entry_count and [json.loads(line) for line in lines]

        return await wait_until(find_entries)

    return wait_for_entries


@pytest.fixture
def read_log(deployment, client, read_entries):
    async def read_flushed_log():
        await read_entries(await client.get("/health/live"))
        return deployment.api.read_log()

    return read_flushed_log


@pytest.fixture
async def failed_sign_up(deployment, client):
    """A response to a database error whose DETAIL quotes the row, with `EMAIL` in it."""
    async with deployment.postgres.keep_rejecting_writes("user_account"):
        return await client.post("/auth/signup", json=build_sign_up_request(email=EMAIL))


async def test_request_is_logged_with_route_template(clinic, read_entries):
    [entry] = await read_entries(await clinic.delete("/links/chart-1234"))

    assert (entry["method"], entry["route"], entry["status"]) == (
        "DELETE",
        "/clinic/v1/links/{externalId}",
        404,
    )


@pytest.mark.parametrize(
    ("url", "private_value"),
    [
        ("/clinics?lat=35.6467123&lng=139.7101123", "35.6467123"),
        ("/clinics?q=infertility", "infertility"),
        (f"/unknown/{EMAIL}", "private-address"),
    ],
)
async def test_url_is_not_logged(client, read_log, url, private_value):
    await client.get(url)

    assert private_value not in await read_log()


async def test_credentials_and_health_text_are_not_logged(patient, clinic, slot, read_log):
    await patient.book_slot(slot, clinic.menu, note="migraine")

    log = await read_log()
    values = [patient.email, PASSWORD, patient.token, clinic.token, "migraine"]
    assert [value for value in values if value in log] == []


async def test_socket_token_is_not_logged(deployment, connect_socket, patient, read_log):
    await connect_socket(f"{deployment.api.url}?token={patient.token}", patient)

    assert patient.token not in await read_log()


async def test_unexpected_error_gives_500(failed_sign_up):
    assert read_error(failed_sign_up) == (500, "internal_error")


async def test_unexpected_error_is_logged_with_request_id(failed_sign_up, read_entries):
    _, error_entry = await read_entries(failed_sign_up, entry_count=2)

    assert error_entry["exception"]["type"] == "sqlalchemy.exc.IntegrityError"


async def test_database_error_detail_is_not_logged(failed_sign_up, read_log):
    assert EMAIL not in await read_log()
