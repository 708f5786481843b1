"""python-socketio with handlers that do nothing: the room benchmark's lower bound."""

import os

import socketio
import uvicorn

from holt.realtime import codec


async def ignore_event(*_arguments: object) -> dict[str, object]:
    return {}


if __name__ == "__main__":
    server = socketio.AsyncServer(async_mode="asgi", json=codec, async_handlers=False)
    server.on("*", ignore_event)
    uvicorn.run(
        socketio.ASGIApp(server),
        port=int(os.environ["SERVER_PORT"]),
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        log_level="warning",
    )
