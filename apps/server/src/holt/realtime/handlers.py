from collections.abc import Awaitable, Callable
from typing import Any

from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from holt.access.permissions import build_board_not_found_error
from holt.auth.sessions import authenticate_token
from holt.context import AppContext
from holt.error_handlers import convert_exception
from holt.errors import ApiError, ErrorCode
from holt.models.member import Role
from holt.realtime.access import lock_board_for_join
from holt.realtime.broadcaster import SocketBroadcaster
from holt.realtime.client import Client, Membership
from holt.realtime.flow_control import SOCKET_SCOPE_KEY, ControlledSocket
from holt.realtime.schemas import CursorRequest, RoomRequest, SocketOperationsRequest
from holt.sync.apply import OperationBatch
from holt.sync.group_commit import GroupCommitter
from holt.sync.schemas.operations import CLIENT_OPERATION_TYPES

Acknowledgement = dict[str, Any]
EventHandler = Callable[[Client, object], Awaitable[Acknowledgement]]

EDITOR_PRESENCE_FIELDS = {"dragged_cards", "stroke"}


def build_unauthorized_error() -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, "session token is invalid, expired or revoked")


class SocketHandlers:
    def __init__(self, context: AppContext, broadcaster: SocketBroadcaster) -> None:
        self._context = context
        self._broadcaster = broadcaster
        self._group_committer = GroupCommitter(context, broadcaster.is_large_room)
        self.handlers_by_event: dict[str, EventHandler] = {
            "join": self._join_board,
            "leave": self._leave_board,
            "cursor": self._relay_cursor,
            **dict.fromkeys(CLIENT_OPERATION_TYPES, self._submit_operations),
        }

    def register_handlers(self) -> None:
        server = self._broadcaster.server
        server.on("connect", self._handle_connect)
        server.on("disconnect", self._handle_disconnect)
        server.on("*", self._handle_event)

    async def _handle_connect(self, sid: str, _environ: object, auth: object = None) -> None:
        # A client can emit an event named "connect". Replacing its state would hide its room.
        if sid in self._broadcaster.clients:
            return
        try:
            self._broadcaster.clients[sid] = await self._authenticate_client(sid, auth)
        except Exception as error:
            api_error = convert_exception(error)
            raise SocketRefusedError(api_error.code, api_error.build_payload()) from error
        if socket := self._find_socket(sid):
            socket.clear_authentication_deadline()

    def _find_socket(self, sid: str) -> ControlledSocket | None:
        """None once the WebSocket has closed."""
        environ = self._broadcaster.server.get_environ(sid)
        return environ["asgi.scope"][SOCKET_SCOPE_KEY] if environ else None

    async def _authenticate_client(self, sid: str, auth: object) -> Client:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise build_unauthorized_error()
        now = self._context.services.clock()
        async with self._context.session_factory() as session:
            principal = await authenticate_token(session, self._context.settings, now, token)
        if principal is None:
            raise build_unauthorized_error()
        return Client(sid, principal.user.id, principal.session_id)

    async def _handle_disconnect(self, sid: str, *_reason: object) -> None:
        if client := self._broadcaster.clients.pop(sid, None):
            # The WebSocket outlives its Socket.IO session, for example after a sign-out.
            if socket := self._find_socket(sid):
                socket.start_authentication_deadline()
            await self._broadcaster.leave_room(client)

    async def _handle_event(self, event: object, sid: str, *payloads: object) -> Acknowledgement:
        """Never raises, because a handler that raises sends no acknowledgement."""
        try:
            client = self._broadcaster.clients.get(sid)
            if client is None:
                raise build_unauthorized_error()
            handler = self.handlers_by_event.get(str(event))
            if handler is None or len(payloads) != 1:
                raise ApiError(ErrorCode.INVALID_REQUEST, "expected a known event and one payload")
            return await handler(client, payloads[0])
        except Exception as error:
            return convert_exception(error).build_payload()

    async def _join_board(self, client: Client, payload: object) -> Acknowledgement:
        board_id = RoomRequest.model_validate(payload).board_id
        async with self._context.session_factory() as session:
            response = await lock_board_for_join(session, board_id, client.user_id)
            # The session may have been revoked while the lock was awaited.
            if client.sid not in self._broadcaster.clients:
                raise build_unauthorized_error()
            await self._broadcaster.enter_room(client, Membership(board_id, response.role))
        return response.model_dump(mode="json")

    async def _leave_board(self, client: Client, payload: object) -> Acknowledgement:
        board_id = RoomRequest.model_validate(payload).board_id
        if client.membership and client.membership.board_id == board_id:
            await self._broadcaster.leave_room(client)
        return {}

    async def _relay_cursor(self, client: Client, payload: object) -> Acknowledgement:
        request = CursorRequest.model_validate(payload)
        membership = client.membership
        if membership is None or membership.board_id != request.board_id:
            raise build_board_not_found_error(request.board_id)
        excluded_fields = EDITOR_PRESENCE_FIELDS if membership.role is Role.VIEWER else None
        event = request.model_dump(exclude_defaults=True, exclude=excluded_fields)
        event["userId"] = str(client.user_id)
        # Stroke points are increments, so a later message must not replace them.
        self._broadcaster.batcher.add_presence(
            membership.board_id, "cursor", event, client.sid, is_replaceable="stroke" not in event
        )
        return {}

    async def _submit_operations(self, client: Client, payload: object) -> Acknowledgement:
        request = SocketOperationsRequest.model_validate(payload)
        batch = OperationBatch(
            user_id=client.user_id,
            operations=request.operations,
            sent_at=request.sent_at,
            received_at=self._context.services.clock(),
            since_revision=request.since_revision,
        )
        submission = await self._group_committer.submit_batch(request.board_id, batch)
        return submission.build_payload()
