import socketio
from starlette.types import ASGIApp

from holt.context import AppContext
from holt.realtime.broadcaster import SocketBroadcaster
from holt.realtime.flow_control import FlowControlMiddleware
from holt.realtime.handlers import SocketHandlers


def create_socket_app(context: AppContext, broadcaster: SocketBroadcaster) -> ASGIApp:
    SocketHandlers(context, broadcaster).register_handlers()
    return FlowControlMiddleware(socketio.ASGIApp(broadcaster.server, socketio_path=""))
