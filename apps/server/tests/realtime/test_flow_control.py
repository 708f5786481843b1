import asyncio
import json
import time
from types import SimpleNamespace

import pytest
from websockets.asyncio.client import connect

from holt.realtime import flow_control
from holt.realtime.flow_control import ReceiveThrottle
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
def shorten_check_interval(monkeypatch):
    monkeypatch.setattr(flow_control, "DEADLINE_CHECK_INTERVAL_SECONDS", 0.01)


def test_ordinary_rate_is_not_delayed():
    throttle = ReceiveThrottle()

    assert {throttle.charge_message(100, now=step / 60) for step in range(600)} == {0}


def test_flood_of_small_messages_is_delayed():
    throttle = ReceiveThrottle()

    delays = [throttle.charge_message(100, now=0) for _ in range(1_500)]

    assert delays[-1] == pytest.approx(2)


def test_flood_of_large_messages_is_delayed():
    throttle = ReceiveThrottle()

    assert [throttle.charge_message(1_000_000, now=0) for _ in range(3)] == [0, 1, 2]


async def test_client_that_stops_reading_is_disconnected(
    monkeypatch, open_socket, context, editor, board_id
):
    monkeypatch.setattr(flow_control, "SEND_TIMEOUT_SECONDS", 0.2)
    socket = await open_socket(editor, board_id)
    socket.websocket.transport.pause_reading()
    large_json = json.dumps("x" * 500_000).encode()

    async with asyncio.timeout(TIMEOUT_SECONDS):
        while context.broadcaster.clients:
            await context.broadcaster.publish_changes(board_id, "changes", large_json)
            await asyncio.sleep(0.04)

    assert context.broadcaster.clients == {}
    socket.websocket.transport.abort()


async def test_socket_that_sends_no_token_is_closed(monkeypatch, socket_url):
    monkeypatch.setattr(flow_control, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with connect(socket_url, proxy=None) as websocket:
        await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)

    assert websocket.close_code is not None


async def test_socket_is_closed_after_its_session_ends(monkeypatch, open_socket, editor):
    socket = await open_socket(editor)
    monkeypatch.setattr(flow_control, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await editor.client.post("/auth/sign-out")

    await asyncio.wait_for(socket.websocket.wait_closed(), TIMEOUT_SECONDS)
    assert socket.websocket.close_code is not None


async def test_authenticated_socket_has_no_deadline(monkeypatch, open_socket, owner, board_id):
    socket = await open_socket(owner)
    is_checked = asyncio.Event()

    def read_later_time():
        is_checked.set()
        return time.monotonic() + 3_600

    monkeypatch.setattr(flow_control, "time", SimpleNamespace(monotonic=read_later_time))
    await is_checked.wait()

    assert (await socket.join_board(board_id))["role"] == "owner"


async def test_binary_frame_disconnects(open_socket, context, owner):
    socket = await open_socket(owner)

    await socket.websocket.send(b"\x00")

    await socket.wait_for_disconnect()
    assert socket.websocket.close_code is not None
