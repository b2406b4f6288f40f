"""Generated requests get no 5xx and no response that openapi.json does not describe."""

import os
import sys
from pathlib import Path

import jinja2
import pytest

from tests.support.processes import SERVER_DIRECTORY, run_program
from tests.support.sample_data import create_sample_data

SEED = os.environ.get("SCHEMATHESIS_SEED", "1")
EXAMPLE_COUNT = os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "10")
PHASES = os.environ.get("SCHEMATHESIS_PHASES", "fuzzing")
CONFIG_TEMPLATE_FILE = Path(__file__).parent / "support" / "schemathesis.toml.jinja"


@pytest.fixture
async def config_directory(tmp_path, verified_patient, other_patient, clinic):
    """Holds a configuration with real tokens and ids, so that requests get past the 401 and 404."""
    template = jinja2.Template(CONFIG_TEMPLATE_FILE.read_text(), undefined=jinja2.StrictUndefined)
    config = template.render(
        patient=verified_patient,
        other_patient=other_patient,
        clinic=clinic,
        sample_ids=await create_sample_data(verified_patient, clinic),
        open_slot=await clinic.put_slot("15:00"),
    )
    (tmp_path / "schemathesis.toml").write_text(config)
    return tmp_path


@pytest.mark.parametrize("tag", ["patient", "clinic"])
async def test_responses_match_openapi_file(deployment, config_directory, tag):
    result = await run_program(
        *(sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"),
        *(f"--url={deployment.api.url}", f"--include-tag={tag}"),
        *(f"--seed={SEED}", f"--max-examples={EXAMPLE_COUNT}", f"--phases={PHASES}"),
        cwd=config_directory,
    )

    print(result.stdout, result.stderr)
    assert result.returncode == 0
