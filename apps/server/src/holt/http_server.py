import gc
import signal
import sys
from types import FrameType

import uvicorn
from fastapi import FastAPI

from holt.jobs import run_scheduler
from holt.limits import MAX_SOCKET_MESSAGE_BYTES
from holt.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than the 60 s for which proxies keep an idle connection. If the server closed it first, a
# request sent at that moment would fail with a reset.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# While a worker thread runs an import or export, the event loop waits this long for the GIL after
# each of its system calls. Python's default is 5 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0002
# Net allocations between collections. At Python 3.11's default, 700, the tasks that wait on idle
# sockets reach the oldest generation, and cause frequent full collections.
GARBAGE_COLLECTION_THRESHOLD = 10_000


class GracefulServer(uvicorn.Server):
    """Uvicorn aborts its shutdown on a second SIGINT, which a parent sends by forwarding Ctrl-C."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        super().handle_exit(signal.SIGTERM, frame)


def create_http_server(app: FastAPI, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.server_host,
        port=settings.server_port,
        # At debug, Uvicorn logs socket frames, which hold tokens and board text.
        log_level="info" if settings.log_level == "debug" else settings.log_level,
        # The entry point configures logging.
        log_config=None,
        forwarded_allow_ips=settings.trusted_proxies,
        server_header=False,
        # Paths hold sign-in and invitation tokens.
        access_log=False,
        ws="websockets-sansio",
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    return GracefulServer(config)


async def run_http_server(app: FastAPI, settings: Settings) -> None:
    """Serves and runs the scheduled jobs until SIGINT or SIGTERM, then returns."""
    server = create_http_server(app, settings)
    # Uvicorn raises the signal again once it has stopped, which would skip the caller's clean-up.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, server.handle_exit)
    # A full collection would otherwise walk every imported module and pause all rooms.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    with run_scheduler(app.state.context):
        await server.serve()
