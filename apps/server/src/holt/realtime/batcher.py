import asyncio
from collections.abc import Awaitable, Callable, Hashable
from uuid import UUID

import orjson

BATCH_EVENT = "batch"
PACKET_INTERVAL_SECONDS = 0.033

Event = tuple[str, object]
SendPacket = Callable[[UUID, str, orjson.Fragment], Awaitable[None]]


class RoomBatcher:
    """Sends each room at most one packet per interval, and at once when the room was idle."""

    def __init__(self, send_packet: SendPacket) -> None:
        self._send_packet = send_packet
        self._pending_events: dict[UUID, dict[Hashable, Event]] = {}
        self._tasks: dict[UUID, asyncio.Task[None]] = {}

    def add_event(self, board_id: UUID, name: str, payload: object, key: Hashable = None) -> None:
        """An event replaces an unsent one that has the same `key`."""
        events = self._pending_events.setdefault(board_id, {})
        events.pop(key, None)
        events[object() if key is None else key] = (name, payload)
        if board_id not in self._tasks:
            self._tasks[board_id] = asyncio.create_task(self._send_pending_events(board_id))

    async def _send_pending_events(self, board_id: UUID) -> None:
        try:
            while pending_events := self._pending_events.pop(board_id, None):
                events = list(pending_events.values())
                name, payload = events[0] if len(events) == 1 else (BATCH_EVENT, events)
                # A fragment spares Socket.IO a walk through the payload in search of binary data.
                await self._send_packet(board_id, name, orjson.Fragment(orjson.dumps(payload)))
                await asyncio.sleep(PACKET_INTERVAL_SECONDS)
        finally:
            del self._tasks[board_id]
