import pytest

from haribiyori.startup import FAILURE_EXIT_CODE
from tests.support.processes import API_ARGUMENTS, run_module

API = (*API_ARGUMENTS, "--port=0")
WORKER = ("celery", "--app=haribiyori.worker", "worker")
MIGRATE = ("haribiyori", "migrate")
CREATE_CLINIC = ("haribiyori", "create-clinic", "--name=Clinic")


@pytest.fixture
def read_failure(deployment):
    """Run a module with changed settings and return the one line that it fails with."""

    async def run_failing_module(arguments, **settings):
        # Celery warns when it runs as root.
        environment = deployment.environment | settings | {"PYTHONWARNINGS": "ignore"}
        result = await run_module(environment, *arguments)
        lines = result.stderr.splitlines()
        assert (result.returncode, len(lines)) == (FAILURE_EXIT_CODE, 1), result.stderr
        return lines[0]

    return run_failing_module


@pytest.mark.parametrize("arguments", [API, WORKER, CREATE_CLINIC], ids=" ".join)
async def test_missing_setting_is_named(read_failure, arguments):
    assert "SECRET_KEY: Field required" in await read_failure(arguments, SECRET_KEY="")


@pytest.mark.parametrize("arguments", [API, WORKER, MIGRATE], ids=" ".join)
async def test_unreachable_database_is_named(read_failure, closed_port, arguments):
    database_url = f"postgresql://127.0.0.1:{closed_port}/haribiyori"

    line = await read_failure(arguments, DATABASE_URL=database_url)

    assert "Cannot connect to DATABASE_URL" in line


@pytest.mark.parametrize("arguments", [API, CREATE_CLINIC], ids=" ".join)
async def test_unmigrated_database_names_the_command(read_failure, deployment, arguments):
    database_url = deployment.postgres.build_url("template1")

    line = await read_failure(arguments, DATABASE_URL=database_url)

    assert "python -m haribiyori migrate" in line


@pytest.mark.parametrize("arguments", [API, WORKER], ids=" ".join)
async def test_unusable_media_directory_is_named(read_failure, tmp_path, arguments):
    regular_file = tmp_path / "file"
    regular_file.touch()

    line = await read_failure(arguments, MEDIA_STORE_URL=(regular_file / "media").as_uri())

    assert "MEDIA_STORE_URL" in line
