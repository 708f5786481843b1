import json
from uuid import uuid4

import pytest

from tests.support.operations import build_card, build_request, build_stroke

MALFORMED_VALUES = [
    "null",
    "true",
    "[]",
    "{}",
    '""',
    '"\\u0000"',
    '"\\ud800"',
    '{"\\ud800": 1}',
    "NaN",
    "-Infinity",
    "1e999",
    "9" * 30,
    "9" * 5_000,
    '"9999-12-31T23:59:59-23:59"',
    '"0001-01-01T00:00:00+23:59"',
    "[" * 200 + "]" * 200,
]
PLACEHOLDER = "placeholder"


def list_variants(value):
    """Yields `value` with each of its nodes in turn replaced by the placeholder."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: variant} for variant in list_variants(item))
    elif isinstance(value, list | tuple):
        yield from ([variant] for variant in list_variants(value[0]))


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

    for variant in list_variants(payload):
        for value in MALFORMED_VALUES:
            text = json.dumps([event, variant]).replace(f'"{PLACEHOLDER}"', value)
            for operation in payload.get("operations", []):
                text = text.replace(operation["id"], str(uuid4()))
            error_codes.add(get_error_code(await socket.call_with_text(text)))

    assert error_codes - {None} == {"invalid_request"}


@pytest.mark.parametrize(
    "arguments",
    ['["unknown", {}]', '["suggestion:new", {}]', '["join"]', '["join", {}, {}]', "[7]"],
)
async def test_unknown_event_is_acknowledged(open_socket, owner, arguments):
    socket = await open_socket(owner)

    assert (await socket.call_with_text(arguments))["code"] == "invalid_request"
