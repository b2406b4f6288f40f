"""Real server processes on loopback ports."""

import asyncio
import os
import socket
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


async def wait_until(predicate, timeout_seconds=30):
    """Poll the coroutine function `predicate` and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await predicate():
                return result
            await asyncio.sleep(0.05)


class ApiProcess:
    def __init__(self, environment):
        self.environment = environment
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"

    async def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    async def start_process(self):
        self.process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--factory", "haribiyori.main:create_app"),
            *("--port", str(self.port), "--log-level", "warning"),
            cwd=SERVER_DIRECTORY,
            env=os.environ | self.environment,
        )
        await wait_until(self.is_listening, STARTUP_TIMEOUT_SECONDS)

    async def kill_process(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()

    async def __aenter__(self):
        await self.start_process()
        return self

    async def __aexit__(self, *exception_info):
        await self.kill_process()
