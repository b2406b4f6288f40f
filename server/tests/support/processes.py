"""Real server processes on loopback ports."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
import tempfile
from contextlib import asynccontextmanager, suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 120
PROGRAM_TIMEOUT_SECONDS = 1800
# At the default keep-alive of 5 s, the server closes a connection just as httpx reuses it.
API_ARGUMENTS = ("uvicorn", "--factory", "haribiyori.main:create_app", "--timeout-keep-alive=120")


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


async def run_program(*command, **options):
    return await asyncio.to_thread(
        subprocess.run,
        command,
        capture_output=True,
        text=True,
        timeout=PROGRAM_TIMEOUT_SECONDS,
        **options,
    )


def assert_success(result):
    assert result.returncode == 0, result.stderr


def build_python_options(environment):
    return {"cwd": SERVER_DIRECTORY, "env": os.environ | environment}


async def run_module(environment, *arguments):
    return await run_program(sys.executable, "-m", *arguments, **build_python_options(environment))


class ServerProcess:
    """A process and its children, running for the duration of an `async with` block."""

    kill_signal = signal.SIGKILL

    def __init__(self, command, *, port=None, **spawn_options):
        self.command = command
        self.port = port
        self.spawn_options = spawn_options

    def read_log(self):
        return Path(self.log_file.name).read_text()

    async def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    async def is_ready(self):
        assert self.process.returncode is None, self.read_log()
        return self.port is None or await self.is_listening()

    async def start_process(self):
        self.process = await asyncio.create_subprocess_exec(
            *self.command,
            stdout=self.log_file,
            stderr=self.log_file,
            process_group=0,
            **self.spawn_options,
        )
        await wait_until(self.is_ready, STARTUP_TIMEOUT_SECONDS)

    def send_signal(self, signal_number):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal_number)

    async def wait_for_exit(self):
        await asyncio.wait_for(self.process.wait(), STARTUP_TIMEOUT_SECONDS)

    async def kill_process(self):
        self.send_signal(self.kill_signal)
        await self.wait_for_exit()

    async def restart_process(self):
        await self.kill_process()
        await self.start_process()

    @asynccontextmanager
    async def keep_stopped(self):
        """Within the block, connections are refused."""
        await self.kill_process()
        try:
            yield
        finally:
            await self.start_process()

    @asynccontextmanager
    async def keep_stalled(self):
        """Within the block, connections are accepted and never answered."""
        self.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.send_signal(signal.SIGCONT)

    async def __aenter__(self):
        self.log_file = tempfile.NamedTemporaryFile("ab")  # noqa: SIM115
        try:
            await self.start_process()
        except (TimeoutError, asyncio.CancelledError):
            await self.__aexit__()
            raise
        return self

    async def __aexit__(self, *exception_info):
        await self.kill_process()
        # pytest shows this output when the test fails.
        print(self.read_log())
        self.log_file.close()


class PythonProcess(ServerProcess):
    def __init__(self, environment, *arguments, port=None):
        command = [sys.executable, "-m", *arguments]
        super().__init__(command, port=port, **build_python_options(environment))


class ApiProcess(PythonProcess):
    def __init__(self, environment):
        port = find_free_port()
        super().__init__(environment, *API_ARGUMENTS, f"--port={port}", port=port)
        self.url = f"http://127.0.0.1:{port}"
