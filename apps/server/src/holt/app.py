from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from holt.body_limit import BodyLimitMiddleware
from holt.context import AppContext
from holt.database import create_database_engine, create_session_factory
from holt.error_handlers import add_error_handlers
from holt.rate_limiter import RateLimiter
from holt.realtime.app import create_socket_app
from holt.realtime.broadcaster import SocketBroadcaster
from holt.routers import create_router
from holt.services import Services
from holt.settings import Settings


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_database_engine(settings)
    session_factory = create_session_factory(engine)
    broadcaster = SocketBroadcaster(settings, session_factory, services.clock)
    context = AppContext(
        settings=settings,
        services=services,
        session_factory=session_factory,
        broadcaster=broadcaster,
        rate_limiter=RateLimiter(settings.redis_url),
    )

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with broadcaster.run_background_tasks():
            yield
        await engine.dispose()

    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.state.context = context
    app.include_router(create_router())
    app.mount("/socket.io", create_socket_app(context, broadcaster))
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    # The default level, 9, takes a second on a large board.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
