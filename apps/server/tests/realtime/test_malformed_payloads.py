from uuid import uuid4

import pytest

from tests.support.malformed_json import list_malformed_texts
from tests.support.operations import build_card, build_request, build_stroke


def get_error_code(reply):
    return reply.get("code") or next((item["errorCode"] for item in reply.get("results", [])), None)


@pytest.mark.parametrize("event", ["join", "cursor", "card:upsert", "stroke:append"])
async def test_malformed_payload_is_acknowledged(open_socket, owner, board_id, event):
    socket = await open_socket(owner, board_id)
    stroke = build_stroke()
    payload = {
        "join": {},
        "cursor": {
            "pointer": {"x": 0, "y": 0},
            "draggedCards": [{"id": str(uuid4()), "x": 0, "y": 0}],
            "stroke": {"id": str(uuid4()), "startIndex": 0, **stroke["fields"]},
        },
        "card:upsert": build_request(build_card(title="A", tags=["b"], w=1)),
        "stroke:append": build_request(stroke),
    }[event] | {"boardId": str(board_id)}
    error_codes = set()

    for text in list_malformed_texts(payload):
        for operation in payload.get("operations", []):
            text = text.replace(operation["id"], str(uuid4()))
        error_codes.add(get_error_code(await socket.call_with_text(f'["{event}", {text}]')))

    assert error_codes - {None} == {"invalid_request"}


@pytest.mark.parametrize(
    "arguments",
    ['["unknown", {}]', '["suggestion:new", {}]', '["join"]', '["join", {}, {}]', "[7]"],
)
async def test_unknown_event_is_acknowledged(open_socket, owner, arguments):
    socket = await open_socket(owner)

    assert (await socket.call_with_text(arguments))["code"] == "invalid_request"
