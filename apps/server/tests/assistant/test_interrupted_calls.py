"""Calls to a real server process that end early. The in-process app shares its database."""

import asyncio
import os
import sys
from asyncio.subprocess import Process
from collections.abc import AsyncIterator
from dataclasses import replace
from pathlib import Path
from uuid import UUID, uuid4

import httpx
import pytest

from holt.clock import get_system_time
from holt.context import AppContext
from tests.assistant.helpers import ask_question, fetch_remaining_count, request_draft, update_user
from tests.support.accounts import Account
from tests.support.clock import FakeClock
from tests.support.model_server import ModelServer
from tests.support.processes import find_free_port, start_process, wait_until_successful


@pytest.fixture
def clock() -> FakeClock:
    """The other process checks session tokens against the system time."""
    clock = FakeClock()
    clock.now = get_system_time()
    return clock


@pytest.fixture
async def server_process(
    database_url: str, model_server: ModelServer, owner: Account, tmp_path: Path
) -> AsyncIterator[tuple[Process, Account]]:
    """Yields the process, and the owner with a client that is connected to it."""
    port = find_free_port()
    environment = {
        "ASSISTANT_BASE_URL": model_server.base_url,
        "ASSISTANT_MODEL": "test-model",
        # Longer than any test, so that only the interruption can end a call.
        "ASSISTANT_TIMEOUT_SECONDS": "3600",
        "DATABASE_URL": database_url,
        "DATA_DIRECTORY": str(tmp_path),
        "SERVER_PORT": str(port),
    }
    async with (
        start_process(sys.executable, "-m", "dev", env=os.environ | environment) as process,
        httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}/api/v1", headers=owner.client.headers, timeout=60
        ) as client,
    ):
        await wait_until_successful(lambda: client.get("/account"), httpx.ConnectError)
        yield process, replace(owner, client=client)


async def test_server_killed_mid_call_uses_no_quota_and_its_reservation_expires(
    context: AppContext,
    owner: Account,
    board_id: UUID,
    clock: FakeClock,
    model_server: ModelServer,
    server_process: tuple[Process, Account],
) -> None:
    process, remote_owner = server_process
    await update_user(context, owner, free_chat_used=4)
    model_server.is_hung = True
    request_id = str(uuid4())
    request = asyncio.create_task(ask_question(remote_owner, board_id, requestId=request_id))
    await model_server.was_called.wait()

    process.kill()
    await process.wait()
    with pytest.raises(httpx.TransportError):
        await request

    assert await fetch_remaining_count(owner, "questions") == 1
    clock.now = get_system_time()
    clock.advance_time(seconds=46)
    assert (await ask_question(owner, board_id, requestId=request_id)).status_code == 200


async def test_draft_whose_client_disconnects_is_released_for_the_retry(
    owner: Account, model_server: ModelServer, server_process: tuple[Process, Account]
) -> None:
    _, remote_owner = server_process
    model_server.is_hung = True
    request_id = str(uuid4())
    request = asyncio.create_task(request_draft(remote_owner, requestId=request_id))
    await model_server.was_called.wait()

    request.cancel()

    async with asyncio.timeout(60):
        assert (await request_draft(owner, requestId=request_id)).status_code == 200
    assert len((await owner.client.get("/boards")).json()["boards"]) == 1
