"""Bounds what one WebSocket can cost, whether its client floods or stops reading."""

import asyncio
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_MESSAGES_PER_SECOND = 500
MAX_CHARACTERS_PER_SECOND = 1_000_000
BURST_SECONDS = 1.0
SEND_TIMEOUT_SECONDS = 5.0

DISCONNECT_MESSAGE: Message = {"type": "websocket.disconnect", "code": 1008}


class ReceiveThrottle:
    """A leaky bucket that measures each message in seconds of allowance."""

    def __init__(self) -> None:
        self._empty_at = 0.0

    def charge_message(self, character_count: int, now: float) -> float:
        """Returns how many seconds the message must wait."""
        cost = max(1 / MAX_MESSAGES_PER_SECOND, character_count / MAX_CHARACTERS_PER_SECOND)
        self._empty_at = max(self._empty_at, now) + cost
        return max(0.0, self._empty_at - now - BURST_SECONDS)


class ControlledSocket:
    def __init__(self, receive: Receive, send: Send) -> None:
        self._receive = receive
        self._send = send
        self._throttle = ReceiveThrottle()
        self._receive_timeout: asyncio.Timeout | None = None
        self._is_stalled = False

    async def receive(self) -> Message:
        if self._is_stalled:
            return DISCONNECT_MESSAGE
        try:
            async with asyncio.timeout(None) as self._receive_timeout:
                message = await self._receive()
        except TimeoutError:
            return DISCONNECT_MESSAGE
        finally:
            self._receive_timeout = None
        # The protocol has no binary payloads, and Socket.IO would buffer them without limit.
        if message.get("bytes") is not None:
            return DISCONNECT_MESSAGE
        # While this waits, TCP holds the sender back.
        if delay := self._throttle.charge_message(len(message.get("text") or ""), time.monotonic()):
            await asyncio.sleep(delay)
        return message

    async def send(self, message: Message) -> None:
        if self._is_stalled:
            raise ConnectionResetError("the client has stopped reading")
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._send(message)
        except TimeoutError:
            self._is_stalled = True
            if self._receive_timeout is not None:
                self._receive_timeout.reschedule(0)
            raise


class FlowControlMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        socket = ControlledSocket(receive, send)
        await self.app(scope, socket.receive, socket.send)
