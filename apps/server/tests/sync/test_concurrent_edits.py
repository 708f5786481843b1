import asyncio

import pytest

from tests.support.operations import (
    build_card,
    build_card_edit,
    build_operation,
    create_record,
    get_changes,
    get_only_record,
    send_operations,
)

EARLIER = "2027-01-10T08:00:00Z"


async def test_offline_move_keeps_another_persons_notes(owner, editor, board_id, card_id):
    notes_edit = build_card_edit(card_id, {"notes": "Sundays"}, {"notes": "Saturdays"})
    move = build_card_edit(card_id, {"x": 50, "y": 60}, {"x": 0, "y": 0}, editedAt=EARLIER)

    await send_operations(owner, board_id, notes_edit)
    await send_operations(editor, board_id, move)

    card = await get_only_record(owner, board_id, "cards")
    assert (card["notes"], card["x"], card["y"]) == ("Sundays", 50, 60)


@pytest.mark.parametrize("is_earlier_edit_sent_first", [True, False])
async def test_later_text_wins_and_earlier_text_is_kept(
    owner, editor, board_id, is_earlier_edit_sent_first
):
    creation = build_card(title="Base") | {"editedAt": "2027-01-10T07:00:00Z"}
    card_id = await create_record(owner, board_id, creation)
    edits = [
        (owner, build_card_edit(card_id, {"title": "Later"}, {"title": "Base"})),
        (editor, build_card_edit(card_id, {"title": "Early"}, {"title": "Base"}, editedAt=EARLIER)),
    ]

    for account, edit in reversed(edits) if is_earlier_edit_sent_first else edits:
        await send_operations(account, board_id, edit)

    changes = await get_changes(owner, board_id)
    assert changes["cards"][0]["title"] == "Later"
    assert [
        (item["field"], item["value"], item["userId"]) for item in changes["conflictingValues"]
    ] == [("title", "Early", str(editor.id))]


async def test_device_clock_a_day_ahead_does_not_win(owner, editor, board_id, card_id):
    await send_operations(owner, board_id, build_card_edit(card_id, {"x": 1}, {"x": 0}))
    stale_edit = build_card_edit(card_id, {"x": 2}, {"x": 0}, editedAt="2027-01-11T08:00:00Z")

    await send_operations(editor, board_id, stale_edit, sentAt="2027-01-11T09:00:00Z")

    assert (await get_only_record(owner, board_id, "cards"))["x"] == 1


async def test_deleted_card_stays_deleted_after_stale_edit(owner, editor, board_id, card_id):
    await send_operations(owner, board_id, build_operation("card:delete", card_id))

    await send_operations(
        editor, board_id, build_card_edit(card_id, {"title": "Stale"}, {"title": "Market"})
    )

    card = await get_only_record(editor, board_id, "cards")
    assert (card["title"], card["deletedAt"]) == ("Stale", "2027-01-10T09:00:00+00:00")


async def test_restore_revives_deleted_card(owner, board_id, card_id):
    await send_operations(owner, board_id, build_operation("card:delete", card_id))

    await send_operations(owner, board_id, build_operation("card:restore", card_id))

    assert (await get_only_record(owner, board_id, "cards"))["deletedAt"] is None


async def test_ten_undos_spare_a_collaborators_edits(owner, editor, board_id, card_id):
    moves = [build_card_edit(card_id, {"x": x + 1}, {"x": x}) for x in range(10)]
    undos = [build_card_edit(card_id, {"x": x}, {"x": x + 1}, isUndo=True) for x in range(10)]
    await send_operations(owner, board_id, *moves)
    await send_operations(editor, board_id, build_card_edit(card_id, {"x": 99}, {"x": 10}))

    await send_operations(owner, board_id, *reversed(undos))

    assert (await get_only_record(owner, board_id, "cards"))["x"] == 99


async def test_undoing_a_creation_spares_text_typed_since(owner, editor, board_id, card_id):
    edit = build_card_edit(card_id, {"notes": "Mine"}, {"notes": "Saturdays"})
    undo = build_operation(
        "card:delete", card_id, isUndo=True, previousFields={"notes": "Saturdays"}
    )
    await send_operations(editor, board_id, edit)

    await send_operations(owner, board_id, undo)

    assert (await get_only_record(owner, board_id, "cards"))["deletedAt"] is None


async def test_parallel_requests_get_consecutive_revisions(owner, board_id):
    await asyncio.gather(*(send_operations(owner, board_id, build_card()) for _ in range(12)))

    cards = (await get_changes(owner, board_id))["cards"]
    assert sorted(card["revision"] for card in cards) == list(range(2, 14))
