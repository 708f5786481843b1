"""Bounds what one WebSocket can cost, whether it floods, stops reading or never signs in."""

import asyncio
import math
import time
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_MESSAGES_PER_SECOND = 500
MAX_CHARACTERS_PER_SECOND = 1_000_000
BURST_SECONDS = 1.0
SEND_TIMEOUT_SECONDS = 5.0
AUTHENTICATION_TIMEOUT_SECONDS = 15.0
DEADLINE_CHECK_INTERVAL_SECONDS = 2.0

# The key of the `ControlledSocket` in its ASGI scope.
SOCKET_SCOPE_KEY = "holt.controlled_socket"
DISCONNECT_MESSAGE: Message = {"type": "websocket.disconnect", "code": 1008}

Result = TypeVar("Result")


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
    """Its deadlines are polled, because a timer per message is costly in a busy room."""

    def __init__(self, receive: Receive, send: Send) -> None:
        self._receive = receive
        self._send = send
        self._throttle = ReceiveThrottle()
        self._send_deadline = math.inf
        self._waiting_tasks: set[asyncio.Task[Any] | None] = set()
        self._is_aborted = False
        self.start_authentication_deadline()
        self._check_deadlines()

    def start_authentication_deadline(self) -> None:
        self._authentication_deadline = time.monotonic() + AUTHENTICATION_TIMEOUT_SECONDS

    def clear_authentication_deadline(self) -> None:
        self._authentication_deadline = math.inf

    async def receive(self) -> Message:
        try:
            message = await self._call_unless_aborted(self._receive)
        except ConnectionAbortedError:
            return DISCONNECT_MESSAGE
        # The protocol has no binary payloads, and Socket.IO would buffer them without limit.
        if message.get("bytes") is not None:
            return DISCONNECT_MESSAGE
        # While this waits, TCP holds the sender back.
        if delay := self._throttle.charge_message(len(message.get("text") or ""), time.monotonic()):
            await asyncio.sleep(delay)
        return message

    async def send(self, message: Message) -> None:
        self._send_deadline = time.monotonic() + SEND_TIMEOUT_SECONDS
        await self._call_unless_aborted(self._send, message)
        self._send_deadline = math.inf

    def stop_deadline_checks(self) -> None:
        self._check_timer.cancel()

    def _check_deadlines(self) -> None:
        if time.monotonic() < min(self._send_deadline, self._authentication_deadline):
            loop = asyncio.get_running_loop()
            self._check_timer = loop.call_later(
                DEADLINE_CHECK_INTERVAL_SECONDS, self._check_deadlines
            )
            return
        self._is_aborted = True
        for task in filter(None, self._waiting_tasks):
            task.cancel()

    async def _call_unless_aborted(
        self, function: Callable[..., Awaitable[Result]], *arguments: Message
    ) -> Result:
        task = asyncio.current_task()
        self._waiting_tasks.add(task)
        try:
            if not self._is_aborted:
                return await function(*arguments)
        except asyncio.CancelledError:
            if task is None or not self._is_aborted:
                raise
            task.uncancel()
        finally:
            self._waiting_tasks.discard(task)
        raise ConnectionAbortedError("the client missed its send or authentication deadline")


class FlowControlMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        socket = scope[SOCKET_SCOPE_KEY] = ControlledSocket(receive, send)
        try:
            # In a task of its own, a message does not resume every middleware above this one.
            await asyncio.ensure_future(self.app(scope, socket.receive, socket.send))
        finally:
            socket.stop_deadline_checks()
