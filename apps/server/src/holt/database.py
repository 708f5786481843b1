from collections.abc import Sequence
from importlib.resources import files
from typing import Any

import orjson
from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, Executable, NullPool, Row, func, make_url, select
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from holt.settings import Settings

SessionFactory = async_sessionmaker[AsyncSession]
Rows = Sequence[Row[*tuple[Any, ...]]]

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
FETCH_ROW_COUNT = 500
# An arbitrary key in PostgreSQL's namespace of advisory locks.
MIGRATION_LOCK_KEY = 4_658_000


def build_asyncpg_url(database_url: str) -> URL:
    """Converts an ordinary `postgresql://` address; asyncpg calls libpq's `sslmode` `ssl`."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def serialize_json(value: object) -> str:
    return orjson.dumps(value).decode()


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_asyncpg_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold board text, which must stay out of logged errors.
        hide_parameters=True,
        json_serializer=serialize_json,
        json_deserializer=orjson.loads,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {"timezone": "UTC", "jit": "off"},
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def fetch_rows(session: AsyncSession, query: Executable) -> Rows:
    """Fetches in batches, because decoding a large board at once would block the event loop."""
    result = await session.stream(query)
    return [row async for rows in result.partitions(FETCH_ROW_COUNT) for row in rows]


async def migrate_database(database_url: str) -> None:
    def upgrade_schema(connection: Connection) -> None:
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", str(files("migrations")))
        command.upgrade(config, "head")

    engine = create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool)
    async with engine.begin() as connection:
        # Processes that start together migrate one at a time.
        await connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        await connection.run_sync(upgrade_schema)
