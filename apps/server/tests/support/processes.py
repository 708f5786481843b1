import asyncio
import socket
from asyncio.subprocess import PIPE, STDOUT, Process
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from pathlib import Path
from signal import Signals
from typing import Any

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


@asynccontextmanager
async def start_process(
    *arguments: str | Path, stop_signal: Signals = Signals.SIGKILL, **options: Any
) -> AsyncIterator[Process]:
    """Leaving the block sends `stop_signal` and waits for the exit."""
    process = await asyncio.create_subprocess_exec(*arguments, **options)
    try:
        yield process
    finally:
        if process.returncode is None:
            process.send_signal(stop_signal)
        await process.communicate()


async def run_program(*arguments: str | Path, **options: Any) -> tuple[int, str]:
    """Returns the exit code and the combined output."""
    async with start_process(*arguments, stdout=PIPE, stderr=STDOUT, **options) as process:
        output, _ = await process.communicate()
        return await process.wait(), output.decode()


async def run_successfully(*arguments: str | Path, **options: Any) -> None:
    exit_code, output = await run_program(*arguments, **options)
    assert exit_code == 0, output
