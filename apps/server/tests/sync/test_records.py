from uuid import uuid4

import pytest

from holt.sync.epoch import rotate_epoch
from tests.support.operations import (
    build_card,
    build_comment,
    build_connection,
    build_operation,
    build_reaction,
    build_stroke,
    create_record,
    get_changes,
    get_only_record,
    send_operations,
)


@pytest.fixture
async def second_card_id(owner, board_id):
    return await create_record(owner, board_id, build_card())


async def test_duplicate_connection_merges_and_keeps_its_label(
    owner, editor, board_id, card_id, second_card_id
):
    await send_operations(owner, board_id, build_connection(card_id, second_card_id, "needs"))

    await send_operations(editor, board_id, build_connection(card_id, second_card_id))

    assert (await get_only_record(owner, board_id, "connections"))["label"] == "needs"


async def test_connecting_again_revives_deleted_connection(
    owner, board_id, card_id, second_card_id
):
    connection_id = await create_record(owner, board_id, build_connection(card_id, second_card_id))
    await send_operations(owner, board_id, build_operation("connection:delete", connection_id))

    await send_operations(owner, board_id, build_connection(card_id, second_card_id))

    assert (await get_only_record(owner, board_id, "connections"))["deletedAt"] is None


async def test_connection_needs_derived_id_and_distinct_endpoints(
    owner, board_id, card_id, second_card_id
):
    error_codes = await send_operations(
        owner,
        board_id,
        build_connection(card_id, card_id),
        build_connection(card_id, second_card_id) | {"recordId": str(uuid4())},
    )

    assert error_codes == ["invalid_request", "invalid_request"]


async def test_stroke_points_never_change(owner, board_id):
    stroke_id = await create_record(owner, board_id, build_stroke(point_count=2))

    await send_operations(
        owner,
        board_id,
        build_operation("stroke:delete", stroke_id),
        build_stroke(point_count=5) | {"recordId": stroke_id},
    )

    stroke = await get_only_record(owner, board_id, "strokes")
    assert (len(stroke["points"]), stroke["deletedAt"] is None) == (2, False)


async def test_comment_is_deleted_by_author_or_owner_only(owner, editor, viewer, board_id, card_id):
    first_id = await create_record(viewer, board_id, build_comment(card_id))
    second_id = await create_record(viewer, board_id, build_comment(card_id))

    error_codes = [
        await send_operations(account, board_id, build_operation("comment:delete", comment_id))
        for account, comment_id in ((editor, first_id), (viewer, first_id), (owner, second_id))
    ]

    assert error_codes == [["forbidden"], [None], [None]]


async def test_comment_text_is_withheld_until_it_is_restored(editor, viewer, board_id, card_id):
    comment_id = await create_record(editor, board_id, build_comment(card_id, "Why?"))
    texts = []

    for operation_type in ("comment:delete", "comment:restore"):
        await send_operations(editor, board_id, build_operation(operation_type, comment_id))
        texts.append((await get_only_record(viewer, board_id, "comments"))["text"])

    assert texts == ["", "Why?"]


async def test_author_cannot_restore_comment_deleted_by_owner(owner, viewer, board_id, card_id):
    comment_id = await create_record(viewer, board_id, build_comment(card_id))
    await send_operations(owner, board_id, build_operation("comment:delete", comment_id))

    restoration = build_operation("comment:restore", comment_id)

    assert await send_operations(viewer, board_id, restoration) == ["forbidden"]


async def test_reaction_toggles_one_record(viewer, board_id, card_id):
    for is_active in (True, False, True):
        await send_operations(viewer, board_id, build_reaction(card_id, viewer.id, is_active))

    assert (await get_only_record(viewer, board_id, "reactions"))["deletedAt"] is None


async def test_another_persons_reaction_cannot_be_removed(owner, viewer, board_id, card_id):
    await create_record(viewer, board_id, build_reaction(card_id, viewer.id))

    removal = build_reaction(card_id, viewer.id, is_active=False)

    assert await send_operations(owner, board_id, removal) == ["invalid_request"]


async def test_board_update_reaches_change_set(owner, board_id):
    update = build_operation("board:update", board_id, {"title": "Tea bike", "gravityOn": True})

    await send_operations(owner, board_id, update)

    board = (await get_changes(owner, board_id, since_revision=1))["board"]
    assert (board["title"], board["gravityOn"]) == ("Tea bike", True)


async def test_rotating_the_epoch_changes_change_sets(session, owner, board_id):
    previous_epoch = (await get_changes(owner, board_id))["epoch"]

    await rotate_epoch(session)

    assert (await get_changes(owner, board_id))["epoch"] != previous_epoch
