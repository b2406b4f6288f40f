"""Tells an outage of PostgreSQL or of the media store, which a retry can outlast, from a bug."""

from obstore.exceptions import BaseError as MediaStoreError
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# asyncpg reports a refused, unresolved or timed-out connection as a plain OSError.
POSSIBLE_OUTAGE_ERRORS = (OSError, DBAPIError, PoolTimeoutError, MediaStoreError)


def is_outage(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or isinstance(error, OperationalError)
    return isinstance(error, POSSIBLE_OUTAGE_ERRORS)
