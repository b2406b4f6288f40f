import asyncio
import json

from typer.testing import CliRunner

from haribiyori.__main__ import cli
from tests.support.clients import read_error


async def run_command(*arguments):
    result = await asyncio.to_thread(CliRunner().invoke, cli, arguments, catch_exceptions=False)
    return result.stdout


async def test_create_clinic_prints_working_api_key(client):
    credentials = json.loads(await run_command("create-clinic", "--name", "あおば鍼灸院"))

    headers = {"Authorization": f"Bearer {credentials['apiKey']}"}
    assert (await client.get("/clinic/v1/slots", headers=headers)).status_code == 200


async def test_rotate_key_revokes_previous_key(clinic):
    await run_command("rotate-key", "--clinic-id", clinic.id)

    assert read_error(await clinic.get("/slots")) == (401, "unauthorized")


async def test_unlisted_clinic_stays_hidden_after_new_profile(client, clinic):
    await run_command("unlist-clinic", "--clinic-id", clinic.id)

    await clinic.put_profile()

    assert read_error(await client.get(f"/clinics/{clinic.id}")) == (404, "not_found")


async def test_relist_clinic_shows_it_again(client, clinic):
    await run_command("unlist-clinic", "--clinic-id", clinic.id)

    await run_command("relist-clinic", "--clinic-id", clinic.id)

    assert (await client.get(f"/clinics/{clinic.id}")).status_code == 200
