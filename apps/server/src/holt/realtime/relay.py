"""Shares packets and access rechecks among processes, through Redis pub/sub.

Socket.IO's own Redis manager has no message from server to server, which a recheck needs, and its
`emit` waits for Redis, so a hung Redis would delay this process's clients too.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import UUID, uuid4

import structlog
from pydantic import TypeAdapter
from redis.asyncio import Redis
from redis.exceptions import RedisError

from holt.realtime.batcher import Packet

logger = structlog.get_logger()

MAX_QUEUED_MESSAGE_COUNT = 1_000
# An envelope costs each process about as much as a packet, however many packets it holds.
PUBLISH_INTERVAL_SECONDS = 0.01
PUBLISH_TIMEOUT_SECONDS = 1.0
RESUBSCRIBE_DELAY_SECONDS = 1.0

# A room's packet, or the id of a board or user whose sockets must be rechecked.
RelayMessage = Packet | UUID
MESSAGES_ADAPTER = TypeAdapter(list[RelayMessage])


class RedisRelay:
    """Drops messages while Redis is away.

    Devices notice by revision, and the periodic recheck applies missed revocations.
    """

    def __init__(
        self,
        url: str,
        channel: str,
        handle_messages: Callable[[list[RelayMessage]], Awaitable[None]],
    ) -> None:
        self._redis = Redis.from_url(url)
        self._handle_messages = handle_messages
        self._channel = channel
        # Starts each envelope, because Redis also delivers it to its publisher.
        self._process_id = uuid4().bytes
        self._queue: asyncio.Queue[RelayMessage] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)

    def publish_message(self, message: RelayMessage) -> None:
        with suppress(asyncio.QueueFull):
            self._queue.put_nowait(message)

    async def run_relay(self) -> None:
        """Publishes and listens until it is cancelled."""
        async with self._redis, asyncio.TaskGroup() as tasks:
            tasks.create_task(self._publish_queued_messages())
            tasks.create_task(self._listen_with_retries())

    async def _publish_queued_messages(self) -> None:
        """Publishes all that is waiting as one envelope, and at once after an idle interval."""
        while True:
            messages = [await self._queue.get()]
            messages += [self._queue.get_nowait() for _ in range(self._queue.qsize())]
            envelope = self._process_id + MESSAGES_ADAPTER.dump_json(messages)
            try:
                async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                    await self._redis.publish(self._channel, envelope)
            except (RedisError, OSError) as error:
                logger.warning("redis_publish_failed", error_type=type(error).__name__)
            await asyncio.sleep(PUBLISH_INTERVAL_SECONDS)

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception as error:
                logger.warning("redis_subscription_failed", error_type=type(error).__name__)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(self._channel)
            async for item in subscription.listen():
                envelope = item["data"]
                if not envelope.startswith(self._process_id):
                    messages_json = envelope[len(self._process_id) :]
                    await self._handle_messages(MESSAGES_ADAPTER.validate_json(messages_json))
