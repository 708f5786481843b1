import pytest

from tests.support.operations import (
    build_card,
    build_card_edit,
    build_operation,
    create_record,
    send_operations,
)


def build_photo_card():
    return build_card(kind="photo", photoKey="key")


@pytest.fixture(autouse=True)
async def photo_card_id(owner, board_id):
    """Fills the board with photo cards, and returns the id of one."""
    cards = [build_photo_card() for _ in range(200)]
    assert await send_operations(owner, board_id, *cards) == [None] * 200
    return cards[0]["recordId"]


async def test_new_photo_card_is_refused(owner, board_id):
    error_codes = await send_operations(owner, board_id, build_photo_card(), build_card())

    assert error_codes == ["limit_exceeded", None]


async def test_restore_is_refused_once_the_board_is_full_again(owner, board_id, photo_card_id):
    await send_operations(owner, board_id, build_operation("card:delete", photo_card_id))
    await create_record(owner, board_id, build_photo_card())

    restore = build_operation("card:restore", photo_card_id)

    assert await send_operations(owner, board_id, restore) == ["limit_exceeded"]


async def test_deletion_makes_room_within_a_batch(owner, board_id, photo_card_id):
    error_codes = await send_operations(
        owner,
        board_id,
        build_operation("card:delete", photo_card_id),
        build_operation("card:restore", photo_card_id),
        build_photo_card(),
    )

    assert error_codes == [None, None, "limit_exceeded"]


async def test_existing_card_cannot_gain_a_photo(owner, board_id, card_id):
    edit = build_card_edit(card_id, {"photoKey": "key"}, {"photoKey": None})

    assert await send_operations(owner, board_id, edit) == ["limit_exceeded"]


async def test_photo_card_can_change_its_photo(owner, board_id, photo_card_id):
    edit = build_card_edit(photo_card_id, {"photoKey": "other"}, {"photoKey": "key"})

    assert await send_operations(owner, board_id, edit) == [None]
