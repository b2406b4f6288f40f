"""Ends a command or a starting process with one line when the operator can fix the cause."""

import sys
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from asyncpg import UndefinedTableError
from obstore.exceptions import BaseError as MediaStoreError
from pydantic_settings import SettingsError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.errors import ApiError
from haribiyori.jobs import run_transaction
from haribiyori.media.store import get_object_store
from haribiyori.outages import POSSIBLE_OUTAGE_ERRORS

# With any other code, `uvicorn --workers` restarts the failed process forever.
FAILURE_EXIT_CODE = 3


def describe_failure(error: Exception) -> str:
    match error:
        case ApiError() if error.body.field_errors:
            return "; ".join(f"{name}: {text}" for name, text in error.body.field_errors.items())
        case MediaStoreError():
            return f"Cannot use MEDIA_STORE_URL: {error}"
        case DBAPIError(orig=Exception(__cause__=UndefinedTableError())):
            return "DATABASE_URL is not migrated; run: python -m haribiyori migrate"
        case DBAPIError():
            return f"Cannot use DATABASE_URL: {error.orig}"
        case TimeoutError():
            return "Cannot connect to DATABASE_URL: timeout"
        case OSError(filename=None):
            return f"Cannot connect to DATABASE_URL: {error}"
        case _:
            return str(error)


@contextmanager
def exit_on_operator_error() -> Iterator[None]:
    try:
        yield
    except (SettingsError, ApiError, *POSSIBLE_OUTAGE_ERRORS) as error:
        first_line = describe_failure(error).partition("\n")[0]
        print(f"Error: {first_line}", file=sys.stderr)
        sys.exit(FAILURE_EXIT_CODE)


async def require_migrated_database(session: AsyncSession) -> None:
    await session.execute(text("SELECT FROM alembic_version"))


def check_database_connection() -> None:
    # Uvicorn calls the application factory in its event loop, where `asyncio.run` is refused.
    with ThreadPoolExecutor() as executor:
        executor.submit(run_transaction, require_migrated_database).result()


def check_media_store() -> None:
    try:
        get_object_store()
    except OSError as error:
        # `describe_failure` takes an OSError without a filename for the database's.
        raise MediaStoreError(str(error)) from error
