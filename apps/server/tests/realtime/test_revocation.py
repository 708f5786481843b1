import json

import pytest
from sqlalchemy import delete

from holt.models.member import Member, Role
from holt.realtime import broadcaster
from tests.support.members import set_role
from tests.support.operations import build_card, send_operations
from tests.support.sharing import join_with_token, set_link_access
from tests.support.sockets import SocketRefusedError, connect_socket


@pytest.mark.parametrize("auth", [{}, {"token": 1}, {"token": "forged"}, {"token": "\ud800"}, [1]])
async def test_connection_without_valid_token_is_refused(socket_url, auth):
    with pytest.raises(SocketRefusedError, match="unauthorized"):
        async with connect_socket(socket_url, auth):
            pass


async def test_removed_member_receives_nothing_further(
    open_socket, context, owner, editor, board_id
):
    socket, observer = await open_socket(editor, board_id), await open_socket(owner, board_id)

    await set_role(context, board_id, editor, None)
    await send_operations(owner, board_id, build_card())

    await observer.wait_for_event("card:upsert")
    assert await socket.read_sent_events() == [
        ("access:changed", {"boardId": str(board_id), "role": None})
    ]


@pytest.mark.parametrize("event", ["connect", "disconnect"])
async def test_reserved_event_does_not_escape_removal(
    open_socket, context, owner, editor, board_id, event
):
    socket, observer = await open_socket(editor, board_id), await open_socket(owner, board_id)
    await socket.call_with_text(json.dumps([event, {}, {"token": editor.token}]))

    await set_role(context, board_id, editor, None)
    await send_operations(owner, board_id, build_card())

    await observer.wait_for_event("card:upsert")
    assert "card:upsert" not in dict(await socket.read_sent_events())


async def test_role_change_reaches_open_socket(open_socket, context, editor, board_id):
    socket = await open_socket(editor, board_id)

    await set_role(context, board_id, editor, Role.VIEWER)

    assert (await socket.wait_for_event("access:changed"))["role"] == "viewer"


async def test_turning_the_link_off_ends_access(open_socket, owner, non_member, board_id):
    await join_with_token(non_member, await set_link_access(owner, board_id, "edit"))
    socket = await open_socket(non_member, board_id)

    await set_link_access(owner, board_id, "off")

    assert (await socket.wait_for_event("access:changed"))["role"] is None


async def test_board_deletion_ends_access(open_socket, owner, editor, board_id):
    socket = await open_socket(editor, board_id)

    await owner.client.delete(f"/boards/{board_id}")

    assert (await socket.wait_for_event("access:changed"))["role"] is None


async def test_sign_out_disconnects_the_socket(open_socket, context, editor, board_id):
    socket = await open_socket(editor, board_id)

    await editor.client.post("/auth/sign-out")

    assert context.broadcaster.clients == {}
    await socket.wait_for_disconnect()


@pytest.fixture
def frequent_rechecks(monkeypatch):
    monkeypatch.setattr(broadcaster, "RECHECK_INTERVAL_SECONDS", 0.05)


async def test_periodic_recheck_applies_unannounced_removal(
    frequent_rechecks, open_socket, session, editor, board_id
):
    socket = await open_socket(editor, board_id)

    await session.execute(delete(Member).where(Member.user_id == editor.id))
    await session.commit()

    assert (await socket.wait_for_event("access:changed"))["role"] is None
