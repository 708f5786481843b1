import asyncio
import socket
from collections.abc import Awaitable, Callable

START_TIMEOUT_SECONDS = 90


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until_successful(
    request: Callable[[], Awaitable[object]], *error_types: type[Exception]
) -> None:
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        while True:
            try:
                await request()
                return
            except error_types:
                await asyncio.sleep(0.1)
