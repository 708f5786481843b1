"""A Socket.IO client on a bare WebSocket, so that tests can also send malformed packets."""

import asyncio
import json
import re
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from itertools import count
from typing import Any
from uuid import UUID

from fastapi import FastAPI
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed

from holt.http_server import create_http_server

TIMEOUT_SECONDS = 30
PACKET_PATTERN = re.compile(r"(4\d)(\d*)(.*)", re.DOTALL)


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[str]:
    """Yields the address of the Socket.IO endpoint. The caller runs the app's lifespan."""
    server = create_http_server(app, app.state.context.settings)
    server.config.lifespan = "off"
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"ws://127.0.0.1:{listener.getsockname()[1]}/socket.io/?EIO=4&transport=websocket"
        finally:
            server.should_exit = True
            await task


class SocketRefusedError(Exception):
    pass


class SocketClient:
    def __init__(self, websocket: ClientConnection) -> None:
        self.websocket = websocket
        # Received and not yet consumed, with batches unpacked.
        self.events: list[tuple[str, Any]] = []
        self._acknowledgement_ids = count(1)

    async def receive_packet(self) -> tuple[str, str, Any]:
        """Returns the type, acknowledgement id and data of the next Socket.IO packet."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not (match := PACKET_PATTERN.match(str(await self.websocket.recv()))):
                await self.websocket.send("3")
        packet_type, acknowledgement_id, text = match.groups()
        data = json.loads(text) if text else None
        if packet_type == "42":
            name, payload = data
            self.events += map(tuple, payload) if name == "batch" else [(name, payload)]
        return packet_type, acknowledgement_id, data

    async def call_with_text(self, arguments_json: str) -> Any:
        expected_id = str(next(self._acknowledgement_ids))
        await self.websocket.send(f"42{expected_id}{arguments_json}")
        while True:
            packet_type, acknowledgement_id, data = await self.receive_packet()
            if (packet_type, acknowledgement_id) == ("43", expected_id):
                return data[0] if data else None

    async def call_event(self, name: str, payload: object) -> Any:
        return await self.call_with_text(json.dumps([name, payload]))

    async def join_board(self, board_id: UUID) -> Any:
        return await self.call_event("join", {"boardId": str(board_id)})

    async def wait_for_event(self, expected_name: str) -> Any:
        """Consumes the events up to the expected one, and returns its payload."""
        while True:
            while self.events:
                name, payload = self.events.pop(0)
                if name == expected_name:
                    return payload
            await self.receive_packet()

    async def read_sent_events(self) -> list[tuple[str, Any]]:
        """Packets arrive in order, so one round trip collects all that were sent before it."""
        await self.call_event("leave", {"boardId": str(UUID(int=0))})
        return self.events

    async def wait_for_disconnect(self) -> None:
        with suppress(ConnectionClosed):
            while (await self.receive_packet())[0] != "41":
                pass


@asynccontextmanager
async def connect_socket(url: str, auth: object) -> AsyncIterator[SocketClient]:
    async with connect(url, max_size=None, close_timeout=0.1, proxy=None) as websocket:
        await websocket.recv()
        await websocket.send(f"40{json.dumps(auth)}")
        client = SocketClient(websocket)
        packet_type, _, data = await client.receive_packet()
        if packet_type != "40":
            raise SocketRefusedError(data["data"]["code"])
        yield client
