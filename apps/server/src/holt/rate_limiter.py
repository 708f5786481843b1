from datetime import UTC, datetime

import structlog
from limits import parse
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import MovingWindowRateLimiter
from limits.errors import StorageError

from holt.errors import ApiError, ErrorCode

REDIS_TIMEOUT_SECONDS = 1

logger = structlog.get_logger()


def create_storage(redis_url: str | None) -> Storage:
    if redis_url is None:
        return MemoryStorage()
    return RedisStorage(
        f"async+{redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


async def count_request(
    strategy: MovingWindowRateLimiter, limit: str, scope: str, key: str
) -> None:
    item = parse(limit)
    if not await strategy.hit(item, scope, key):
        window = await strategy.get_window_stats(item, scope, key)
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{scope} is limited to {limit}",
            retry_at=datetime.fromtimestamp(window.reset_time, UTC),
        )


class RateLimiter:
    """Counts requests across processes when `redis_url` is set, and otherwise in this process."""

    def __init__(self, redis_url: str | None) -> None:
        self._strategy = MovingWindowRateLimiter(create_storage(redis_url))
        # Keeps sign-in and uploads working, and still limited, while Redis is unavailable.
        self._local_strategy = MovingWindowRateLimiter(MemoryStorage())

    async def check_limit(self, limit: str, scope: str, key: object) -> None:
        """Counts one request, and raises `rate_limited` beyond `limit`, such as "5/hour"."""
        try:
            await count_request(self._strategy, limit, scope, str(key))
        except StorageError:
            logger.warning("rate_limit_storage_unavailable")
            await count_request(self._local_strategy, limit, scope, str(key))
