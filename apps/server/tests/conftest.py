from collections.abc import AsyncIterator
from pathlib import Path

import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import create_temporary_database
from dev.inbox import Inbox
from dev.logs import configure_console_logging
from dev.push_gateway import RecordingPushGateway
from dev.sandbox_receipts import SandboxReceiptVerifier
from dev.settings import DevSettings
from holt.app import create_app
from holt.assistant.interface import Assistant
from holt.context import AppContext
from holt.database import migrate_database
from holt.models.metadata import load_metadata
from holt.models.sync import SyncEpoch
from holt.photos.disk_store import DiskPhotoStore
from holt.services import Services
from holt.settings import Settings
from tests.support.clock import FakeClock
from tests.support.fake_assistant import FakeAssistant

pytest_plugins = [
    "tests.support.board_fixtures",
    "tests.support.identity_provider",
    "tests.support.socket_fixtures",
]


def pytest_configure() -> None:
    configure_console_logging()


@pytest.fixture(scope="session")
async def database_url() -> AsyncIterator[str]:
    async with create_temporary_database() as url:
        await migrate_database(url)
        yield url


@pytest.fixture
def settings(database_url: str) -> Settings:
    return DevSettings(database_url=database_url, public_url="http://holt.test", redis_url=None)


@pytest.fixture
def clock() -> FakeClock:
    return FakeClock()


@pytest.fixture
def inbox(clock: FakeClock) -> Inbox:
    return Inbox(clock)


@pytest.fixture
def push_gateway() -> RecordingPushGateway:
    return RecordingPushGateway()


@pytest.fixture
def assistant() -> FakeAssistant:
    return FakeAssistant()


@pytest.fixture
def services(
    assistant: Assistant,
    clock: FakeClock,
    inbox: Inbox,
    push_gateway: RecordingPushGateway,
    tmp_path: Path,
) -> Services:
    return Services(
        assistant=assistant,
        clock=clock,
        mailer=inbox,
        photo_store=DiskPhotoStore(tmp_path / "photos"),
        push_gateway=push_gateway,
        receipt_verifier=SandboxReceiptVerifier(clock),
    )


async def delete_all_rows(context: AppContext) -> None:
    deletions = "".join(
        f"DELETE FROM {table.name};"
        for table in reversed(load_metadata().sorted_tables)
        if table is not SyncEpoch.__table__
    )
    async with context.session_factory.begin() as session:
        await session.execute(text(f"DO $$ BEGIN {deletions} END $$"))


@pytest.fixture
async def app(settings: Settings, services: Services) -> AsyncIterator[FastAPI]:
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        await delete_all_rows(app.state.context)
        yield app


@pytest.fixture
def context(app: FastAPI) -> AppContext:
    return app.state.context


@pytest.fixture
async def session(context: AppContext) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session


@pytest.fixture
async def client(app: FastAPI) -> AsyncIterator[AsyncClient]:
    """A signed-out client."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://holt.test") as client:
        yield client
