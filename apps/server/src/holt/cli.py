"""The `holt` command."""

from collections.abc import Awaitable, Callable, Coroutine
from datetime import UTC, datetime
from typing import Any

import click
import uvloop
from asyncpg import PostgresError
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncSession

from holt.billing.service import grant_plan
from holt.database import create_database_engine, create_session_factory, migrate_database
from holt.errors import ApiError
from holt.mail.addresses import normalize_email
from holt.main import run_server
from holt.production_settings import ProductionSettings
from holt.sync.epoch import rotate_epoch


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except SettingsError as error:
        raise click.ClickException(f"invalid settings: {error}; a list is a JSON array") from error
    except ValidationError as error:
        problems = [
            ": ".join([*(str(part).upper() for part in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        raise click.ClickException("\n  ".join(["invalid settings", *problems])) from error


def run_command(command: Callable[[ProductionSettings], Coroutine[Any, Any, None]]) -> None:
    settings = load_settings()
    try:
        uvloop.run(command(settings))
    except ApiError as error:
        raise click.ClickException(error.message) from error
    except (OSError, PostgresError) as error:
        # The URL's string form masks the password.
        address = make_url(settings.database_url)
        raise click.ClickException(f"cannot use DATABASE_URL {address}: {error}") from error


def run_in_session(command: Callable[[AsyncSession], Awaitable[object]]) -> None:
    async def open_session_and_run(settings: ProductionSettings) -> None:
        engine = create_database_engine(settings)
        try:
            async with create_session_factory(engine)() as session:
                await command(session)
        finally:
            await engine.dispose()

    run_command(open_session_and_run)


@click.group()
def main() -> None:
    """Run and operate a Holt server. Settings come from the environment and ./.env."""


@main.command("start")
def start_server() -> None:
    """Apply pending migrations, then serve until SIGTERM."""
    run_command(run_server)


@main.command("migrate")
def apply_migrations() -> None:
    """Apply pending migrations and exit."""
    run_command(lambda settings: migrate_database(settings.database_url))


@main.command("new-epoch")
def start_new_epoch() -> None:
    """Make every device refetch its boards. Run it after restoring a backup, before starting."""
    run_in_session(rotate_epoch)
    click.echo("epoch changed")


@main.command("grant-plan")
@click.argument("email", type=normalize_email)
@click.option("--until", required=True, type=click.DateTime(["%Y-%m-%d"]), help="A UTC date.")
def grant_paid_plan(email: str, until: datetime) -> None:
    """Give the account of EMAIL the paid plan. A past date ends the plan."""
    run_in_session(lambda session: grant_plan(session, email, until.replace(tzinfo=UTC)))
    click.echo(f"{email} has the paid plan until {until.date()}")
