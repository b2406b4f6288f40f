import limits
import structlog
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from haribiyori.errors import RateLimitedError
from haribiyori.settings import get_settings

REDIS_TIMEOUT_SECONDS = 0.5

logger = structlog.get_logger()


class RateLimiter:
    """Counts requests in Redis, and allows them while Redis is unavailable."""

    def __init__(self) -> None:
        settings = get_settings()
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            wrap_exceptions=True,
            key_prefix=f"{settings.redis_prefix}:limits",
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._strategy = FixedWindowRateLimiter(storage)

    async def enforce_limit(self, limit: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject` against `limit`, such as `30/minute`."""
        parsed_limit = limits.parse(limit)
        try:
            is_allowed = await self._strategy.hit(parsed_limit, action, str(subject))
        except StorageError:
            logger.warning("rate_limit_storage_unavailable", action=action)
            return
        if not is_allowed:
            raise RateLimitedError(retry_after_seconds=parsed_limit.get_expiry())
