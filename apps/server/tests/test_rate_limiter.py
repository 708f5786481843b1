import socket

import pytest

from holt.errors import ApiError
from holt.rate_limiter import RateLimiter


async def test_requests_are_counted_locally_while_redis_is_unavailable():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        limiter = RateLimiter(f"redis://127.0.0.1:{closed_port.getsockname()[1]}")

        await limiter.check_limit("1/hour", "sign-in", "key")

        with pytest.raises(ApiError, match="sign-in is limited to 1/hour"):
            await limiter.check_limit("1/hour", "sign-in", "key")
