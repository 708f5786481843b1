from uuid import uuid4

import pytest

from holt.realtime.handlers import SocketHandlers
from tests.support.operations import (
    Json,
    build_card,
    build_card_edit,
    build_comment,
    build_connection,
    build_operation,
    build_reaction,
    build_request,
    build_stroke,
    create_record,
    create_suggestion,
    get_only_record,
    send_operations,
)

# The error code for a non-member, a viewer, an editor and the owner. A signed-out caller cannot
# connect, which test_revocation.py covers.
MEMBERS = ["not_found", None, None, None]
EDITORS = ["not_found", "forbidden", None, None]
# The comment is the editor's, and the owner deleted the deleted one.
AUTHOR_AND_OWNER = EDITORS
OWNER = ["not_found", "forbidden", "forbidden", None]

ROOM_EVENTS = {"join": MEMBERS, "cursor": MEMBERS, "leave": [None] * 4}
OPERATION_EVENTS = {
    "board:update": EDITORS,
    "card:upsert": EDITORS,
    "card:delete": EDITORS,
    "card:restore": EDITORS,
    "category:upsert": EDITORS,
    "category:delete": EDITORS,
    "category:restore": EDITORS,
    "checklistItem:upsert": EDITORS,
    "checklistItem:delete": EDITORS,
    "checklistItem:restore": EDITORS,
    "comment:add": MEMBERS,
    "comment:delete": AUTHOR_AND_OWNER,
    "comment:restore": OWNER,
    "conflictingValue:delete": EDITORS,
    "connection:upsert": EDITORS,
    "connection:delete": EDITORS,
    "connection:restore": EDITORS,
    "reaction:set": MEMBERS,
    "stroke:append": EDITORS,
    "stroke:delete": EDITORS,
    "stroke:restore": EDITORS,
    "suggestion:accept": EDITORS,
    "suggestion:dismiss": EDITORS,
}


@pytest.fixture
def arrange_operation(context, owner, editor, board_id, card_id):
    """Gives a valid operation of a type, on a record of its own."""

    async def build_creation(record_type, account) -> Json:
        builders = {
            "board": lambda: build_operation("board:update", board_id, {"title": "Tea"}),
            "card": build_card,
            "category": lambda: build_operation(
                "category:upsert", uuid4(), {"name": "A", "color": "#000000"}
            ),
            "checklistItem": lambda: build_operation(
                "checklistItem:upsert", uuid4(), {"cardId": card_id}
            ),
            "comment": lambda: build_comment(card_id),
            "reaction": lambda: build_reaction(card_id, account.id),
            "stroke": build_stroke,
        }
        if record_type == "connection":
            return build_connection(card_id, await create_record(owner, board_id, build_card()))
        return builders[record_type]()

    async def arrange_operation(event, account) -> Json:
        record_type, action = event.split(":")
        if record_type == "suggestion":
            suggestion_id = await create_suggestion(context, owner, board_id, card_id)
            return build_operation(event, suggestion_id, {"x": 0, "y": 0})
        if record_type == "conflictingValue":
            await send_operations(owner, board_id, build_card_edit(card_id, {"title": "B"}, {}))
            value = await get_only_record(owner, board_id, "conflictingValues")
            return build_operation(event, value["id"])
        creation = await build_creation(record_type, account)
        if action not in ("delete", "restore"):
            return creation
        record_id = await create_record(editor, board_id, creation)
        if action == "restore":
            await create_record(
                owner, board_id, build_operation(f"{record_type}:delete", record_id)
            )
        return build_operation(event, record_id)

    return arrange_operation


def get_error_code(reply):
    return reply["results"][0]["errorCode"] if "results" in reply else reply.get("code")


def test_tables_list_every_event(context):
    handlers = SocketHandlers(context, context.broadcaster)

    assert handlers.handlers_by_event.keys() == ROOM_EVENTS.keys() | OPERATION_EVENTS.keys()


@pytest.mark.parametrize("event", ROOM_EVENTS)
async def test_room_event_answers_each_caller_by_role(open_socket, accounts, board_id, event):
    error_codes = []

    for account in accounts.values():
        socket = await open_socket(account)
        await socket.join_board(board_id)
        reply = await socket.call_event(event, {"boardId": str(board_id), "pointer": None})
        error_codes.append(get_error_code(reply))

    assert error_codes == ROOM_EVENTS[event]


@pytest.mark.parametrize("event", OPERATION_EVENTS)
async def test_operation_answers_each_caller_by_role(
    open_socket, arrange_operation, accounts, board_id, event
):
    socket_codes, rest_codes = [], []

    for account in accounts.values():
        socket = await open_socket(account)
        payload = build_request(await arrange_operation(event, account), boardId=str(board_id))
        socket_codes.append(get_error_code(await socket.call_event(event, payload)))
        request = build_request(await arrange_operation(event, account))
        response = await account.client.post(f"/boards/{board_id}/operations", json=request)
        rest_codes.append(get_error_code(response.json()))

    assert socket_codes == rest_codes == OPERATION_EVENTS[event]
