import json
import sys

import pytest

from tests.support.processes import build_python_options, run_program

PRIVATE_TEXT = "private-address@example.com"
PRELUDE = """
import asyncio, logging, sys, pydantic, structlog
from haribiyori.logs import configure_logging

configure_logging("debug")
private_text = sys.argv[1]
integer_adapter = pydantic.TypeAdapter(int)
"""
SCRIPTS = {
    "validation error": """
try:
    integer_adapter.validate_python(private_text)
except ValueError:
    structlog.get_logger().exception("failed")
""",
    "exception of an unawaited task": """
async def raise_error():
    raise ValueError(private_text)

async def start_task():
    asyncio.create_task(raise_error())
    await asyncio.sleep(0)

asyncio.run(start_task())
""",
    "serializer warning": "integer_adapter.dump_json(private_text)",
}


async def read_script_log(script):
    """Run `script` in a process of its own, since logging is configured globally."""
    command = [sys.executable, "-c", PRELUDE + script, PRIVATE_TEXT]
    return (await run_program(*command, **build_python_options({}))).stderr


@pytest.mark.parametrize("script", SCRIPTS.values(), ids=SCRIPTS)
async def test_failure_is_logged_as_json_without_its_input(script):
    entry = json.loads(await read_script_log(script))

    assert PRIVATE_TEXT not in str(entry)


async def test_library_debug_output_is_not_logged():
    script = """
logging.getLogger("uvicorn.error").setLevel(logging.DEBUG)
logging.getLogger("uvicorn.error").debug(private_text)
"""

    assert await read_script_log(script) == ""
