import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Any

import socketio
import structlog

logger = structlog.get_logger()

# No client can connect to it. Its events are handled by every process instead.
CONTROL_NAMESPACE = "/control"
MAX_QUEUED_MESSAGE_COUNT = 1_000
PUBLISH_TIMEOUT_SECONDS = 1.0

ControlHandler = Callable[[str], Awaitable[None]]


class RedisManager(socketio.AsyncRedisManager):
    """Shares rooms among processes, without letting a hung Redis delay local clients.

    While Redis is away, messages are dropped. Devices notice by revision, and the periodic
    recheck applies missed revocations.
    """

    def __init__(self, url: str, channel: str, handle_control_event: ControlHandler) -> None:
        super().__init__(url, channel=channel)
        self._handle_control_event = handle_control_event
        self._outgoing_messages: asyncio.Queue[dict[str, Any]] = asyncio.Queue(
            MAX_QUEUED_MESSAGE_COUNT
        )

    async def run_relay(self) -> None:
        """Publishes and listens until it is cancelled."""
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._thread())
                tasks.create_task(self._publish_queued_messages())
        finally:
            for client in (self.pubsub, self.redis):
                if client is not None:
                    await client.aclose()

    def initialize(self) -> None:
        """Does nothing: `run_relay` listens from start-up, rather than from the first socket."""

    async def _publish(self, data: dict[str, Any]) -> None:
        # The other methods address one socket, and each process manages only its own sockets.
        if data["method"] == "emit":
            with suppress(asyncio.QueueFull):
                self._outgoing_messages.put_nowait(data)

    async def _publish_queued_messages(self) -> None:
        """Publishes all that is waiting as one message, so a busy process keeps up."""
        queue = self._outgoing_messages
        while True:
            messages = [await queue.get()]
            messages += [queue.get_nowait() for _ in range(queue.qsize())]
            envelope = {"method": "emit", "host_id": self.host_id, "messages": messages}
            try:
                async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                    await super()._publish(envelope)
            except TimeoutError:
                logger.warning("redis_publish_timed_out", message_count=len(messages))

    async def _handle_emit(self, message: dict[str, Any]) -> None:
        if message["host_id"] != self.host_id:
            await self._handle_envelope(message["messages"])
        elif message["namespace"] != CONTROL_NAMESPACE:
            await super()._handle_emit(message)

    async def _handle_envelope(self, messages: list[dict[str, Any]]) -> None:
        # Tasks start in order, and a revocation completes before any later message starts.
        async with asyncio.TaskGroup() as tasks:
            for message in messages:
                if message["namespace"] == CONTROL_NAMESPACE:
                    await self._handle_control_event(*message["data"])
                else:
                    tasks.create_task(super()._handle_emit(message))
