import asyncio
from collections.abc import Awaitable, Callable, Hashable
from contextlib import suppress
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

import orjson

BATCH_EVENT = "batch"
PACKET_INTERVAL_SECONDS = 0.033
# A packet costs one write per socket, so presence in a large room waits this much longer.
LARGE_ROOM_PRESENCE_DELAY_SECONDS = 0.027


class Event(NamedTuple):
    name: str
    payload: object
    sender_sid: str | None = None


class Packet(NamedTuple):
    board_id: UUID
    name: str
    payload_json: bytes
    # The socket that sent all of the packet's events, and therefore does not need it.
    skip_sid: str | None = None


@dataclass
class RoomQueue:
    events: dict[Hashable, Event] = field(default_factory=dict)
    has_changes: asyncio.Event = field(default_factory=asyncio.Event)

    def pop_packet(self, board_id: UUID) -> Packet:
        items = [(event.name, event.payload) for event in self.events.values()]
        sender_sids = {event.sender_sid for event in self.events.values()}
        self.events.clear()
        self.has_changes.clear()
        name, payload = items[0] if len(items) == 1 else (BATCH_EVENT, items)
        skip_sid = sender_sids.pop() if len(sender_sids) == 1 else None
        return Packet(board_id, name, orjson.dumps(payload), skip_sid)


class RoomBatcher:
    """Sends each room at most one packet per interval, and at once when the room was idle."""

    def __init__(
        self,
        send_packet: Callable[[Packet], Awaitable[None]],
        is_large_room: Callable[[UUID], bool],
    ) -> None:
        self._send_packet = send_packet
        self._is_large_room = is_large_room
        self._queues: dict[UUID, RoomQueue] = {}
        # The event loop holds tasks only weakly.
        self._tasks: dict[UUID, asyncio.Task[None]] = {}

    def add_changes(self, board_id: UUID, name: str, changes_json: bytes) -> None:
        queue = self._open_queue(board_id)
        queue.events[object()] = Event(name, orjson.Fragment(changes_json))
        queue.has_changes.set()

    def add_presence(
        self, board_id: UUID, name: str, payload: object, sender_sid: str, *, is_replaceable: bool
    ) -> None:
        """A replaceable event takes the place of its sender's unsent replaceable event."""
        events = self._open_queue(board_id).events
        key = sender_sid if is_replaceable else object()
        events.pop(key, None)
        events[key] = Event(name, payload, sender_sid)

    def _open_queue(self, board_id: UUID) -> RoomQueue:
        queue = self._queues.get(board_id)
        if queue is None:
            queue = self._queues[board_id] = RoomQueue()
            self._tasks[board_id] = asyncio.create_task(self._drain_queue(board_id, queue))
        return queue

    async def _drain_queue(self, board_id: UUID, queue: RoomQueue) -> None:
        try:
            while queue.events:
                await self._send_packet(queue.pop_packet(board_id))
                await asyncio.sleep(PACKET_INTERVAL_SECONDS)
                if self._is_large_room(board_id):
                    with suppress(TimeoutError):
                        async with asyncio.timeout(LARGE_ROOM_PRESENCE_DELAY_SECONDS):
                            await queue.has_changes.wait()
        finally:
            del self._queues[board_id], self._tasks[board_id]
