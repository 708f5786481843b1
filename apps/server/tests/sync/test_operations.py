import json
from uuid import uuid4

import pytest

from holt.sync.schemas.records import ChangeSet
from tests.support.operations import (
    build_card,
    build_card_edit,
    build_comment,
    build_connection,
    build_operation,
    build_reaction,
    build_request,
    build_stroke,
    create_board,
    create_record,
    create_suggestion,
    get_changes,
    get_only_record,
    send_operations,
)
from tests.support.queries import record_statements


async def test_reply_holds_every_change_after_since_revision(owner, editor, board_id, card_id):
    other_id = await create_record(editor, board_id, build_card())
    operation = build_card()

    response = await owner.client.post(
        f"/boards/{board_id}/operations", json=build_request(operation, sinceRevision=2)
    )

    changes = response.json()["changes"]
    assert response.json()["results"] == [{"id": operation["id"], "errorCode": None}]
    assert (changes["fromRevision"], changes["revision"]) == (2, 4)
    assert (changes["board"], changes["members"]) == (None, None)
    assert {card["id"] for card in changes["cards"]} == {other_id, operation["recordId"]}


async def test_change_set_matches_its_schema(context, owner, board_id, card_id):
    suggestion_id = await create_suggestion(context, owner, board_id, card_id)
    await send_operations(
        owner,
        board_id,
        build_operation("category:upsert", uuid4(), {"name": "Money", "color": "#C9A227"}),
        build_operation("checklistItem:upsert", uuid4(), {"cardId": card_id}),
        build_operation("suggestion:accept", suggestion_id, {"x": 1, "y": 2}),
        build_card_edit(card_id, {"title": "Concurrent"}, {"title": "Unknown"}),
        build_stroke(),
        build_comment(card_id),
        build_reaction(card_id, owner.id),
    )

    changes = await get_changes(owner, board_id)

    assert [name for name in changes if not changes[name]] == ["fromRevision"]
    assert ChangeSet.model_validate(changes, extra="forbid", by_name=False).revision == 4


async def test_values_are_stored_as_sent(owner, board_id):
    fields = {
        "title": ' é e\u0301 👩‍👩‍👧 "\\',
        "tags": ["a,b", "{}", "NULL"],
        "x": 0.1 + 0.2,
        "w": 1e-7,
    }

    await send_operations(owner, board_id, build_card(**fields))

    card = await get_only_record(owner, board_id, "cards")
    assert {name: card[name] for name in fields} == fields


async def test_repeated_operation_is_skipped(owner, board_id, card_id):
    first_move = build_card_edit(card_id, {"x": 1}, {"x": 0})
    await send_operations(owner, board_id, first_move, build_card_edit(card_id, {"x": 0}, {"x": 1}))

    assert await send_operations(owner, board_id, first_move) == [None]
    changes = await get_changes(owner, board_id)
    assert (changes["revision"], changes["cards"][0]["x"]) == (3, 0)


async def test_refusal_is_final(owner, board_id):
    card = build_card()
    comment = build_comment(card["recordId"])
    await send_operations(owner, board_id, comment, card)

    assert await send_operations(owner, board_id, comment) == ["not_found"]


@pytest.mark.parametrize(
    "operation",
    [
        build_card(title="x" * 121),
        build_card(title="a\x00b"),
        build_card(title="\ud800"),
        build_card(tags=["\udfff"]),
        build_card(x=float("nan")),
        build_card(x=1e300),
        build_card(x="12"),
        build_card(title=None),
        build_card(colour="red"),
        build_card(photoKey="../secret"),
        build_card() | {"editedAt": "yesterday"},
        build_operation("card:upsert", uuid4(), {"title": "No kind or position"}),
        build_operation("suggestion:new", uuid4()),
        build_stroke(point_count=0),
        build_stroke(point_count=2_001),
    ],
)
async def test_invalid_operation_blocks_no_other(owner, board_id, operation):
    response = await owner.client.post(
        f"/boards/{board_id}/operations",
        content=json.dumps(build_request(operation, build_card())),
        headers={"Content-Type": "application/json"},
    )

    error_codes = [result["errorCode"] for result in response.json()["results"]]
    assert error_codes == ["invalid_request", None]


async def test_length_counts_code_points(owner, board_id):
    assert await send_operations(owner, board_id, build_card(title="🦦" * 120)) == [None]


async def test_request_with_too_many_operations_is_refused(owner, board_id):
    request = build_request(*(build_card() for _ in range(501)))

    response = await owner.client.post(f"/boards/{board_id}/operations", json=request)

    assert response.json()["code"] == "invalid_request"


async def test_oversized_request_is_refused(owner, board_id):
    request = build_request(*(build_card(notes="x" * 5_000) for _ in range(200)))

    response = await owner.client.post(f"/boards/{board_id}/operations", json=request)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_queued_strokes_over_two_megabytes_arrive_whole(owner, board_id):
    strokes = [build_stroke(point_count=2_000) for _ in range(27)]
    assert len(json.dumps(strokes, separators=(",", ":"))) > 2_000_000

    for start in range(0, len(strokes), 9):
        await send_operations(owner, board_id, *strokes[start : start + 9])

    stored = (await get_changes(owner, board_id))["strokes"]
    assert {stroke["id"]: stroke["points"] for stroke in stored} == {
        stroke["recordId"]: stroke["fields"]["points"] for stroke in strokes
    }


async def test_ids_from_another_board_are_refused(context, owner, board_id, card_id):
    other_board_id = await create_board(owner)
    category = build_operation("category:upsert", uuid4(), {"name": "A", "color": "#000000"})
    foreign_card_id = await create_record(owner, other_board_id, build_card())
    foreign_category_id = await create_record(owner, other_board_id, category)
    foreign_stroke_id = await create_record(owner, other_board_id, build_stroke())
    foreign_suggestion_id = await create_suggestion(context, owner, other_board_id, foreign_card_id)
    operations = [
        build_card() | {"recordId": foreign_card_id},
        build_card(categoryId=foreign_category_id),
        build_stroke() | {"recordId": foreign_stroke_id},
        build_operation("card:delete", foreign_card_id),
        build_operation("stroke:delete", foreign_stroke_id),
        build_operation("checklistItem:upsert", uuid4(), {"cardId": foreign_card_id}),
        build_operation("suggestion:dismiss", foreign_suggestion_id),
        build_operation("board:update", other_board_id, {"title": "Taken"}),
        build_connection(card_id, foreign_card_id),
        build_comment(foreign_card_id),
        build_reaction(foreign_card_id, owner.id),
    ]

    assert await send_operations(owner, board_id, *operations) == ["not_found"] * len(operations)


async def test_query_count_does_not_grow_with_operations(context, owner, board_id):
    with record_statements(context) as few:
        await send_operations(owner, board_id, build_card(), build_stroke())
    with record_statements(context) as many:
        operations = [build() for build in (build_card, build_stroke) for _ in range(200)]
        await send_operations(owner, board_id, *operations)

    assert len(many) == len(few)
