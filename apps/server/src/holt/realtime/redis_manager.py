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
        with suppress(asyncio.QueueFull):
            self._outgoing_messages.put_nowait(data)

    async def _publish_queued_messages(self) -> None:
        while True:
            message = await self._outgoing_messages.get()
            try:
                async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                    await super()._publish(message)
            except TimeoutError:
                logger.warning("redis_publish_timed_out")

    async def _handle_emit(self, message: dict[str, Any]) -> None:
        if message["namespace"] != CONTROL_NAMESPACE:
            await super()._handle_emit(message)
        elif message["host_id"] != self.host_id:
            await self._handle_control_event(*message["data"])
