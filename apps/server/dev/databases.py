"""Creates and drops databases for development and tests."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from holt.database import CONNECT_TIMEOUT_SECONDS, build_asyncpg_url

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/holt_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_async_engine(
        build_asyncpg_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
    )
    async with engine.connect() as connection:
        yield connection


def quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


async def create_database_if_missing(database_url: str) -> None:
    async with connect_to_maintenance_database(database_url) as connection:
        is_present = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not is_present:
            name = quote_database_name(connection, database_url)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
            )


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yields the address of an empty database on the server that `DATABASE_URL` names."""
    url = make_url(get_database_url()).set(database=f"holt_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    await create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        async with connect_to_maintenance_database(database_url) as connection:
            name = quote_database_name(connection, database_url)
            await connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
