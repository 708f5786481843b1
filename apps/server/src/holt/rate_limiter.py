from datetime import UTC, datetime

from limits import parse
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import MovingWindowRateLimiter
from limits.errors import StorageError

from holt.errors import ApiError, ErrorCode

REDIS_TIMEOUT_SECONDS = 1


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


class RateLimiter:
    """Counts requests in this process, or across processes when `redis_url` is set."""

    def __init__(self, redis_url: str | None) -> None:
        self._strategy = MovingWindowRateLimiter(create_storage(redis_url))

    async def check_limit(self, limit: str, scope: str, key: object) -> None:
        """Counts one request, and raises `rate_limited` beyond `limit`, such as "5/hour"."""
        item = parse(limit)
        try:
            if await self._strategy.hit(item, scope, str(key)):
                return
            window = await self._strategy.get_window_stats(item, scope, str(key))
        except StorageError as error:
            raise ApiError(ErrorCode.UNAVAILABLE, "rate limit storage is unavailable") from error
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{scope} is limited to {limit}",
            retry_at=datetime.fromtimestamp(window.reset_time, UTC),
        )
