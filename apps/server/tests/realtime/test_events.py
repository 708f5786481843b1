import asyncio
from uuid import UUID, uuid4

from holt.realtime import broadcaster
from holt.realtime.schemas import CursorEvent
from tests.support.operations import (
    build_card,
    build_request,
    build_stroke,
    create_board,
    create_suggestion,
    send_operations,
)

POINTER = {"x": 1.5, "y": 2}


def build_stroke_progress(start_index):
    points = [{"x": start_index, "y": 0, "pressure": 1}]
    return {
        "id": str(UUID(int=1)),
        "color": "ink",
        "width": 2,
        "startIndex": start_index,
        "points": points,
    }


async def test_join_gives_role_and_revision(open_socket, viewer, board_id, card_id):
    socket = await open_socket(viewer)

    response = await socket.join_board(board_id)

    assert (response["role"], response["revision"]) == ("viewer", 2)


async def test_stroke_is_acknowledged_and_reaches_the_room(open_socket, owner, editor, board_id):
    sender, receiver = await open_socket(owner, board_id), await open_socket(editor, board_id)
    stroke = build_stroke()

    reply = await sender.call_event(
        "stroke:append", build_request(stroke, boardId=str(board_id), sinceRevision=1)
    )

    changes = await receiver.wait_for_event("stroke:append")
    assert changes["strokes"][0]["points"] == stroke["fields"]["points"]
    assert reply == {"results": [{"id": stroke["id"], "errorCode": None}], "changes": changes}


async def test_rest_batch_reaches_the_room(open_socket, owner, viewer, board_id):
    socket = await open_socket(viewer, board_id)

    await send_operations(owner, board_id, build_card(), build_stroke())

    changes = await socket.wait_for_event("changes")
    assert (changes["fromRevision"], changes["revision"], len(changes["cards"])) == (1, 2, 1)


async def test_suggestion_reaches_the_room(open_socket, context, owner, viewer, board_id, card_id):
    socket = await open_socket(viewer, board_id)

    suggestion_id = await create_suggestion(context, owner, board_id, card_id)

    assert (await socket.wait_for_event("suggestion:new"))["suggestions"][0]["id"] == suggestion_id


async def test_join_replaces_the_previous_room(open_socket, owner, editor, board_id):
    socket, observer = await open_socket(owner, board_id), await open_socket(editor, board_id)
    await socket.join_board(await create_board(owner))

    await send_operations(editor, board_id, build_card())

    await observer.wait_for_event("card:upsert")
    assert await socket.read_sent_events() == []


async def test_cursor_carries_the_senders_own_id(open_socket, owner, editor, board_id):
    sender, receiver = await open_socket(editor, board_id), await open_socket(owner, board_id)
    cursor = {"boardId": str(board_id), "pointer": POINTER, "stroke": build_stroke_progress(0)}

    await sender.call_event("cursor", cursor | {"userId": str(owner.id)})

    event = await receiver.wait_for_event("cursor")
    assert event == cursor | {"userId": str(editor.id)}
    assert CursorEvent.model_validate(event).user_id == editor.id


async def test_cursor_is_not_echoed_to_its_sender(open_socket, owner, editor, board_id):
    sender, receiver = await open_socket(editor, board_id), await open_socket(owner, board_id)

    await sender.call_event("cursor", {"boardId": str(board_id), "pointer": POINTER})

    await receiver.wait_for_event("cursor")
    assert await sender.read_sent_events() == []


async def test_room_is_large_only_while_it_has_enough_sockets(
    monkeypatch, open_socket, context, owner, editor, board_id
):
    monkeypatch.setattr(broadcaster, "LARGE_ROOM_SIZE", 2)
    first = await open_socket(owner, board_id)
    await first.join_board(board_id)
    states = [context.broadcaster.is_large_room(board_id)]

    await open_socket(editor, board_id)
    states.append(context.broadcaster.is_large_room(board_id))
    await first.call_event("leave", {"boardId": str(board_id)})
    states.append(context.broadcaster.is_large_room(board_id))

    assert states == [False, True, False]


async def test_every_edit_in_a_large_room_is_saved(monkeypatch, open_socket, owner, board_id):
    monkeypatch.setattr(broadcaster, "LARGE_ROOM_SIZE", 2)
    sockets = [await open_socket(owner, board_id) for _ in range(3)]

    async def add_cards(socket):
        for _ in range(3):
            await socket.call_event(
                "card:upsert", build_request(build_card(), boardId=str(board_id))
            )

    await asyncio.gather(*map(add_cards, sockets))

    response = await owner.client.get(f"/boards/{board_id}/changes")
    assert len(response.json()["cards"]) == 9


async def test_viewer_presence_is_the_pointer_alone(open_socket, owner, viewer, board_id):
    sender, receiver = await open_socket(viewer, board_id), await open_socket(owner, board_id)
    cursor = {"boardId": str(board_id), "pointer": POINTER}
    edits = {"stroke": build_stroke_progress(0), "draggedCards": [{"id": str(uuid4()), **POINTER}]}

    await sender.call_event("cursor", cursor | edits)

    assert await receiver.wait_for_event("cursor") == cursor | {"userId": str(viewer.id)}


async def test_no_stroke_points_are_dropped(open_socket, owner, editor, board_id):
    sender, receiver = await open_socket(editor, board_id), await open_socket(owner, board_id)

    for index in range(20):
        cursor = {"boardId": str(board_id), "pointer": None, "stroke": build_stroke_progress(index)}
        await sender.call_event("cursor", cursor)

    events = [await receiver.wait_for_event("cursor") for _ in range(20)]
    assert [event["stroke"]["startIndex"] for event in events] == list(range(20))


async def test_closed_socket_leaves_the_room(open_socket, owner, editor, board_id):
    socket, observer = await open_socket(editor, board_id), await open_socket(owner, board_id)

    await socket.websocket.close()

    assert (await observer.wait_for_event("presence:leave"))["userId"] == str(editor.id)
