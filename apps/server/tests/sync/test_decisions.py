import asyncio

import pytest

from tests.support.operations import (
    build_card_edit,
    build_operation,
    create_suggestion,
    get_changes,
    send_operations,
)


@pytest.fixture
async def suggestion_id(context, owner, board_id, card_id):
    return await create_suggestion(context, owner, board_id, card_id)


async def test_accepting_creates_card_connection_and_decision(
    editor, board_id, card_id, suggestion_id
):
    acceptance = build_operation("suggestion:accept", suggestion_id, {"x": 240, "y": 10})

    await send_operations(editor, board_id, acceptance)

    changes = await get_changes(editor, board_id, since_revision=3)
    (card,), (connection,) = changes["cards"], changes["connections"]
    (decision,) = changes["decisions"]
    assert (card["id"], card["title"], card["x"]) == (suggestion_id, "Who buys when it rains?", 240)
    assert (connection["fromCardId"], connection["toCardId"]) == (card_id, suggestion_id)
    assert (decision["action"], decision["byUserId"]) == ("accepted", str(editor.id))
    assert changes["suggestions"][0]["state"] == "accepted"


async def test_dismissing_logs_dropped_and_adds_no_card(owner, board_id, suggestion_id):
    await send_operations(owner, board_id, build_operation("suggestion:dismiss", suggestion_id))

    changes = await get_changes(owner, board_id, since_revision=3)
    assert ([item["action"] for item in changes["decisions"]], changes["cards"]) == (
        ["dropped"],
        [],
    )


async def test_two_people_deciding_at_once_produce_one_decision(
    owner, editor, board_id, suggestion_id
):
    acceptance = build_operation("suggestion:accept", suggestion_id, {"x": 0, "y": 0})

    first, second = await asyncio.gather(
        send_operations(owner, board_id, acceptance),
        send_operations(editor, board_id, build_operation("suggestion:dismiss", suggestion_id)),
    )

    assert {*first, *second} == {None, "already_decided"}
    assert len((await get_changes(owner, board_id))["decisions"]) == 1


@pytest.mark.parametrize(
    ("status", "expected_actions"),
    [("exploring", ["explored"]), ("dropped", ["dropped"]), ("decided", [])],
)
async def test_status_change_is_logged_once(
    owner, editor, board_id, card_id, status, expected_actions
):
    for account in (owner, editor):
        edit = build_card_edit(card_id, {"status": status}, {"status": "open"})
        await send_operations(account, board_id, edit)

    decisions = (await get_changes(owner, board_id))["decisions"]
    assert [decision["action"] for decision in decisions] == expected_actions


async def test_undo_logs_no_decision(owner, board_id, card_id):
    undo = build_card_edit(card_id, {"status": "dropped"}, {"status": "open"}, isUndo=True)

    await send_operations(owner, board_id, undo)

    assert (await get_changes(owner, board_id))["decisions"] == []
