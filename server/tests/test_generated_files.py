import asyncio
import json
from io import StringIO

from alembic import command
from alembic.config import Config

from haribiyori.main import create_api
from tests.support.processes import SERVER_DIRECTORY


def test_openapi_file_matches_routes():
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text("utf-8"))

    assert committed_document == create_api().openapi(), "Run: npm run generate:api"


async def test_migrations_match_models(environment):
    output = StringIO()

    await asyncio.to_thread(command.check, Config(SERVER_DIRECTORY / "alembic.ini", stdout=output))

    assert "No new upgrade operations detected" in output.getvalue()
