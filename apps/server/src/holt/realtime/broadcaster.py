import asyncio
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
from holt.realtime.batcher import RoomBatcher
from holt.realtime.client import Client, Membership
from holt.realtime.redis_manager import CONTROL_NAMESPACE, RedisManager
from holt.realtime.schemas import AccessChangedEvent, PresenceLeaveEvent
from holt.settings import Settings

logger = structlog.get_logger()

RECHECK_EVENT = "recheck"
RECHECK_INTERVAL_SECONDS = 5.0


class SocketBroadcaster:
    """Owns the Socket.IO server and the rooms, and keeps them equal to the stored roles."""

    def __init__(self, settings: Settings, session_factory: SessionFactory, clock: Clock) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._recheck_lock = asyncio.Lock()
        self._redis_manager = None
        if settings.redis_url is not None:
            # Redis channels are global, so deployments that share a server differ by database.
            channel = f"holt:{make_url(settings.database_url).database}"
            self._redis_manager = RedisManager(settings.redis_url, channel, self._recheck_locally)
        self.clients: dict[str, Client] = {}
        self.batcher = RoomBatcher(self._send_packet)
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self._redis_manager,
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
        if self._redis_manager is not None:
            tasks.append(asyncio.create_task(self._redis_manager.run_relay()))
        try:
            yield
        finally:
            await self.server.shutdown()
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)

    async def publish_changes(self, board_id: UUID, event: str, changes_json: bytes) -> None:
        self.batcher.add_event(board_id, event, orjson.Fragment(changes_json))

    async def recheck_board(self, board_id: UUID) -> None:
        await self._recheck_everywhere(board_id)

    async def recheck_user(self, user_id: UUID) -> None:
        await self._recheck_everywhere(user_id)

    async def enter_room(self, client: Client, membership: Membership) -> None:
        if client.membership and client.membership.board_id != membership.board_id:
            await self.leave_room(client)
        client.membership = membership
        await self.server.enter_room(client.sid, str(membership.board_id))

    async def leave_room(self, client: Client) -> None:
        if client.membership is None:
            return
        board_id = client.membership.board_id
        client.membership = None
        await self.server.leave_room(client.sid, str(board_id))
        event = PresenceLeaveEvent(board_id=board_id, user_id=client.user_id)
        self.batcher.add_event(
            board_id, "presence:leave", event.model_dump(mode="json"), client.sid
        )

    async def _send_packet(self, board_id: UUID, name: str, payload: orjson.Fragment) -> None:
        await self.server.emit(name, payload, room=str(board_id))

    async def _recheck_everywhere(self, subject_id: UUID) -> None:
        if self._redis_manager is not None:
            await self.server.emit(RECHECK_EVENT, str(subject_id), namespace=CONTROL_NAMESPACE)
        await self._recheck_locally(str(subject_id))

    async def _recheck_locally(self, subject_id: str) -> None:
        """`subject_id` is a board's or a user's."""
        subject = UUID(subject_id)
        await self._recheck_clients(
            [
                client
                for client in self.clients.values()
                if client.user_id == subject
                or (client.membership and client.membership.board_id == subject)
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
                    await self.server.disconnect(client.sid, ignore_queue=True)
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
        await self.server.emit(
            "access:changed", event.model_dump(mode="json"), to=client.sid, ignore_queue=True
        )
