"""The development entry point: creates the database if missing, migrates and serves."""

import os
from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import uvloop
from asyncpg import PostgresError
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.logs import configure_console_logging
from dev.settings import DevSettings
from holt.database import migrate_database
from holt.http_server import run_http_server

DEFAULT_DATA_DIRECTORY = Path(__file__).parents[3] / ".cache" / "server"


async def run_server(is_temporary: bool) -> None:
    async with AsyncExitStack() as stack:
        database_url = get_database_url()
        data_directory = Path(os.environ.get("DATA_DIRECTORY") or DEFAULT_DATA_DIRECTORY)
        try:
            if is_temporary:
                database_url = await stack.enter_async_context(create_temporary_database())
                data_directory = Path(stack.enter_context(TemporaryDirectory(prefix="holt-")))
            else:
                await create_database_if_missing(database_url)
        except (OSError, PostgresError) as error:
            raise click.ClickException(
                f"Cannot use PostgreSQL at {make_url(database_url)} ({error}). Start it, or set "
                "DATABASE_URL=postgresql://user:password@host:5432/holt_dev."
            ) from error
        await migrate_database(database_url)
        settings = DevSettings(database_url=database_url)
        if "public_url" not in settings.model_fields_set:
            settings.public_url = f"http://127.0.0.1:{settings.server_port}"
        configure_console_logging()
        await run_http_server(create_dev_app(settings, data_directory), settings)


@click.command()
@click.option("--temporary-database", is_flag=True, help="Use a new database and drop it on exit.")
def main(temporary_database: bool) -> None:
    uvloop.run(run_server(temporary_database))


if __name__ == "__main__":
    main()
