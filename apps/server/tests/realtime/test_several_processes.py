import asyncio
import os

import pytest
from redis.asyncio import Redis

from holt.app import create_app
from holt.realtime import broadcaster
from tests.support.members import set_role
from tests.support.operations import (
    build_card,
    create_record,
    send_operations,
)
from tests.support.sockets import TIMEOUT_SECONDS, serve_app

pytestmark = pytest.mark.integration

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"redis_url": REDIS_URL})


@pytest.fixture(autouse=True)
def disable_periodic_recheck(monkeypatch):
    monkeypatch.setattr(broadcaster, "RECHECK_INTERVAL_SECONDS", 3_600)


@pytest.fixture
async def second_url(app, settings, services):
    """A second server, which shares only PostgreSQL and Redis with `app`."""
    second_app = create_app(settings, services)
    channel = broadcaster.build_relay_channel(settings)
    async with second_app.router.lifespan_context(second_app), serve_app(second_app) as url:
        async with Redis.from_url(REDIS_URL) as redis, asyncio.timeout(TIMEOUT_SECONDS):
            while (await redis.pubsub_numsub(channel))[0][1] < 2:
                await redis.ping()
        yield url


async def test_edit_reaches_socket_on_another_process(
    second_url, open_socket, owner, editor, board_id
):
    socket = await open_socket(editor, board_id, second_url)

    card_id = await create_record(owner, board_id, build_card())

    assert (await socket.wait_for_event("card:upsert"))["cards"][0]["id"] == card_id


async def test_cursor_reaches_socket_on_another_process(
    second_url, open_socket, owner, editor, board_id
):
    sender = await open_socket(owner, board_id)
    receiver = await open_socket(editor, board_id, second_url)

    await sender.call_event("cursor", {"boardId": str(board_id), "pointer": {"x": 1, "y": 2}})

    assert (await receiver.wait_for_event("cursor"))["userId"] == str(owner.id)


async def test_removed_member_on_another_process_receives_nothing_further(
    second_url, open_socket, context, owner, editor, board_id
):
    socket = await open_socket(editor, board_id, second_url)
    observer = await open_socket(owner, board_id, second_url)

    await set_role(context, board_id, editor, None)
    await send_operations(owner, board_id, build_card())

    await observer.wait_for_event("card:upsert")
    assert [name for name, _ in await socket.read_sent_events()] == ["access:changed"]


async def test_sign_out_disconnects_socket_on_another_process(second_url, open_socket, editor):
    socket = await open_socket(editor, url=second_url)

    await editor.client.post("/auth/sign-out")

    await socket.wait_for_disconnect()
    assert socket.events == []
