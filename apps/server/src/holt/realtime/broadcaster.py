import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import orjson
import socketio
import structlog
from sqlalchemy import make_url

from holt.clock import Clock
from holt.database import SessionFactory
from holt.error_handlers import DATABASE_ERRORS
from holt.limits import MAX_SOCKET_MESSAGE_BYTES
from holt.models.member import Role
from holt.realtime import codec
from holt.realtime.access import load_live_session_ids, load_roles
from holt.realtime.batcher import Packet, RoomBatcher
from holt.realtime.client import Client, Membership
from holt.realtime.relay import RedisRelay, RelayMessage
from holt.realtime.schemas import AccessChangedEvent, PresenceLeaveEvent
from holt.settings import Settings

logger = structlog.get_logger()

RECHECK_INTERVAL_SECONDS = 5.0
# From this many sockets on one process, a room trades some latency for fewer writes and commits.
LARGE_ROOM_SIZE = 20


def build_relay_channel(settings: Settings) -> str:
    """Redis channels are global, so deployments that share a server differ by database."""
    return f"holt:{make_url(settings.database_url).database}"


class SocketBroadcaster:
    """Owns the Socket.IO server and the rooms, and keeps them equal to the stored roles."""

    def __init__(self, settings: Settings, session_factory: SessionFactory, clock: Clock) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._recheck_lock = asyncio.Lock()
        self._room_sizes: Counter[UUID] = Counter()
        self._relay = None
        if settings.redis_url is not None:
            channel = build_relay_channel(settings)
            self._relay = RedisRelay(settings.redis_url, channel, self._handle_relay_messages)
        self.clients: dict[str, Client] = {}
        self.batcher = RoomBatcher(self._send_packet, self.is_large_room)
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            json=codec,
            transports=["websocket"],
            # Keeps one client's events in order.
            async_handlers=False,
            max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
            # A socket authenticates by token, never by cookie, so its origin grants nothing.
            cors_allowed_origins="*",
        )

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        tasks = [asyncio.create_task(self._recheck_periodically())]
        if self._relay is not None:
            tasks.append(asyncio.create_task(self._relay.run_relay()))
        try:
            yield
        finally:
            await self.server.shutdown()
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)

    async def publish_changes(self, board_id: UUID, event: str, changes_json: bytes) -> None:
        self.batcher.add_changes(board_id, event, changes_json)

    async def recheck_board(self, board_id: UUID) -> None:
        await self._recheck_everywhere(board_id)

    async def recheck_user(self, user_id: UUID) -> None:
        await self._recheck_everywhere(user_id)

    def is_large_room(self, board_id: UUID) -> bool:
        return self._room_sizes[board_id] >= LARGE_ROOM_SIZE

    async def enter_room(self, client: Client, membership: Membership) -> None:
        if client.membership and client.membership.board_id != membership.board_id:
            await self.leave_room(client)
        if client.membership is None:
            self._room_sizes[membership.board_id] += 1
        client.membership = membership
        await self.server.enter_room(client.sid, str(membership.board_id))

    async def leave_room(self, client: Client) -> None:
        if client.membership is None:
            return
        board_id = client.membership.board_id
        client.membership = None
        self._room_sizes[board_id] -= 1
        if self._room_sizes[board_id] == 0:
            del self._room_sizes[board_id]
        await self.server.leave_room(client.sid, str(board_id))
        event = PresenceLeaveEvent(board_id=board_id, user_id=client.user_id)
        self.batcher.add_presence(
            board_id,
            "presence:leave",
            event.model_dump(mode="json"),
            client.sid,
            is_replaceable=True,
        )

    async def _send_packet(self, packet: Packet) -> None:
        if self._relay is not None:
            self._relay.publish_message(packet)
        await self._emit_packet(packet)

    async def _emit_packet(self, packet: Packet) -> None:
        # A fragment spares Socket.IO a walk through the payload in search of binary data.
        payload = orjson.Fragment(packet.payload_json)
        await self.server.emit(
            packet.name, payload, room=str(packet.board_id), skip_sid=packet.skip_sid
        )

    async def _handle_relay_messages(self, messages: list[RelayMessage]) -> None:
        # Tasks start in order, and a revocation completes before any later packet starts.
        async with asyncio.TaskGroup() as tasks:
            for message in messages:
                if isinstance(message, UUID):
                    await self._recheck_locally(message)
                elif message.board_id in self._room_sizes:
                    tasks.create_task(self._emit_packet(message))

    async def _recheck_everywhere(self, subject_id: UUID) -> None:
        if self._relay is not None:
            self._relay.publish_message(subject_id)
        await self._recheck_locally(subject_id)

    async def _recheck_locally(self, subject_id: UUID) -> None:
        """`subject_id` is a board's or a user's."""
        await self._recheck_clients(
            [
                client
                for client in self.clients.values()
                if client.user_id == subject_id
                or (client.membership and client.membership.board_id == subject_id)
            ]
        )

    async def _recheck_periodically(self) -> None:
        while True:
            await asyncio.sleep(RECHECK_INTERVAL_SECONDS)
            await self._recheck_clients(list(self.clients.values()))

    async def _recheck_clients(self, clients: list[Client]) -> None:
        if not clients:
            return
        # The lock keeps an older result from being applied after a newer one.
        async with self._recheck_lock:
            memberships = {client: client.membership for client in clients}
            board_ids = {item.board_id for item in memberships.values() if item}
            try:
                async with self._session_factory() as session:
                    session_ids = await load_live_session_ids(session, clients, self._clock())
                    roles = await load_roles(session, board_ids)
            except DATABASE_ERRORS as error:
                logger.warning("socket_recheck_failed", error_type=type(error).__name__)
                return
            for client, membership in memberships.items():
                if client.session_id not in session_ids:
                    await self.server.disconnect(client.sid)
                elif membership and membership is client.membership:
                    role = roles.get((membership.board_id, client.user_id))
                    await self._apply_role(client, membership, role)

    async def _apply_role(self, client: Client, membership: Membership, role: Role | None) -> None:
        if role is membership.role:
            return
        if role is None:
            await self.leave_room(client)
        else:
            client.membership = Membership(membership.board_id, role)
        event = AccessChangedEvent(board_id=membership.board_id, role=role)
        await self.server.emit("access:changed", event.model_dump(mode="json"), to=client.sid)
