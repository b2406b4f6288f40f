"""The servers that the API depends on, as processes that a test may stop or stall."""

import mailbox
import os
import shutil
import signal
import subprocess
from contextlib import asynccontextmanager, suppress
from functools import cache
from pathlib import Path

import asyncpg

from tests.support.processes import (
    PythonProcess,
    ServerProcess,
    assert_success,
    find_free_port,
    run_program,
)


@cache
def find_postgres_program(name):
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True)
    return Path(binary_directory.strip(), name)


def signal_processes(process_ids, signal_number):
    for process_id in process_ids:
        with suppress(ProcessLookupError):
            os.kill(process_id, signal_number)


class PostgresProcess(ServerProcess):
    # An immediate shutdown: the next start runs crash recovery. SIGKILL would orphan the backends.
    kill_signal = signal.SIGQUIT

    def __init__(self, data_directory):
        port = find_free_port()
        super().__init__(
            [
                find_postgres_program("postgres"),
                *("-D", data_directory, "-h", "127.0.0.1", "-p", str(port)),
                "--unix_socket_directories=",
            ],
            port=port,
            cwd=data_directory,
            # PostgreSQL refuses to run as root.
            user=os.geteuid() or "postgres",
        )
        self.data_directory = data_directory

    async def create_cluster(self):
        shutil.chown(self.data_directory, self.spawn_options["user"])
        result = await run_program(
            find_postgres_program("initdb"),
            *("--no-sync", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--locale=C"),
            self.data_directory,
            **self.spawn_options,
        )
        assert_success(result)

    def build_url(self, database_name="postgres"):
        return f"postgresql://postgres@127.0.0.1:{self.port}/{database_name}"

    @asynccontextmanager
    async def open_connection(self, database_name="postgres"):
        connection = await asyncpg.connect(self.build_url(database_name))
        try:
            yield connection
        finally:
            await connection.close()

    async def fetch_column(self, sql, *parameters):
        async with self.open_connection() as connection:
            return [row[0] for row in await connection.fetch(sql, *parameters)]

    async def is_ready(self):
        with suppress(asyncpg.CannotConnectNowError):
            return await super().is_ready() and await self.fetch_column("SELECT 1")

    @asynccontextmanager
    async def keep_stalled(self):
        # Each backend has a process group of its own.
        backend_ids = await self.fetch_column(
            "SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()"
        )
        async with super().keep_stalled():
            signal_processes(backend_ids, signal.SIGSTOP)
            try:
                yield
            finally:
                signal_processes(backend_ids, signal.SIGCONT)

    @asynccontextmanager
    async def keep_table_locked(self, table_name):
        async with self.open_connection() as connection, connection.transaction():
            await connection.execute(f"LOCK TABLE {table_name}")
            yield

    @asynccontextmanager
    async def keep_rejecting_writes(self, table_name):
        await self.fetch_column(
            f"ALTER TABLE {table_name} ADD CONSTRAINT reject_writes CHECK (false) NOT VALID"
        )
        try:
            yield
        finally:
            await self.fetch_column(f"ALTER TABLE {table_name} DROP CONSTRAINT reject_writes")

    async def list_blocked_backends(self):
        return await self.fetch_column("SELECT pid FROM pg_locks WHERE NOT granted")


class RedisProcess(ServerProcess):
    """Saves nothing, so a restart also loses every queue and counter."""

    def __init__(self, working_directory):
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, port=port, cwd=working_directory)
        self.url = f"redis://127.0.0.1:{port}"


class SmtpProcess(PythonProcess):
    def __init__(self, mail_directory):
        port = find_free_port()
        super().__init__(
            {},
            *("aiosmtpd", "--nosetuid", f"--listen=127.0.0.1:{port}"),
            *("--class=aiosmtpd.handlers.Mailbox", mail_directory),
            port=port,
        )
        self.url = f"smtp://127.0.0.1:{port}"
        self.mailbox = mailbox.Maildir(mail_directory)

    def count_mails(self, recipient):
        return sum(message["To"] == recipient for message in self.mailbox)
