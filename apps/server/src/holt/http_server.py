import uvicorn
from fastapi import FastAPI

from holt.limits import MAX_SOCKET_MESSAGE_BYTES
from holt.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 10


def create_http_server(app: FastAPI, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.server_host,
        port=settings.server_port,
        log_level=settings.log_level,
        # Paths hold sign-in and invitation tokens.
        access_log=False,
        # This implementation applies back pressure, which is how a slow client is detected.
        ws="websockets",
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    return uvicorn.Server(config)
