import dataclasses

import pytest

from holt.models.card import Card, Connection
from holt.sync.tables import RECORD_TABLES
from tests.support.operations import (
    build_card,
    build_connection,
    build_operation,
    create_record,
    create_suggestion,
    get_changes,
    send_operations,
)


@pytest.fixture(autouse=True)
def lower_limits(monkeypatch):
    for model, limit in ((Card, 3), (Connection, 1)):
        table = dataclasses.replace(RECORD_TABLES[model], max_live_count=limit)
        monkeypatch.setitem(RECORD_TABLES, model, table)


async def test_card_beyond_the_limit_is_refused(owner, board_id, card_id):
    error_codes = await send_operations(owner, board_id, *(build_card() for _ in range(3)))

    assert error_codes == [None, None, "limit_exceeded"]


async def test_limit_counts_live_records(owner, board_id, card_id):
    await send_operations(owner, board_id, build_card(), build_card())

    error_codes = await send_operations(
        owner,
        board_id,
        build_operation("card:delete", card_id),
        build_card(),
        build_operation("card:restore", card_id),
    )

    assert error_codes == [None, None, "limit_exceeded"]


async def test_connection_hidden_with_its_card_is_not_counted(owner, board_id, card_id):
    second_id = await create_record(owner, board_id, build_card())
    third_id = await create_record(owner, board_id, build_card())
    await create_record(owner, board_id, build_connection(card_id, second_id))
    await send_operations(owner, board_id, build_operation("card:delete", card_id))

    assert await send_operations(owner, board_id, build_connection(second_id, third_id)) == [None]


async def test_refused_acceptance_creates_no_card(context, owner, board_id, card_id):
    second_id = await create_record(owner, board_id, build_card())
    await create_record(owner, board_id, build_connection(card_id, second_id))
    suggestion_id = await create_suggestion(context, owner, board_id, card_id)
    acceptance = build_operation("suggestion:accept", suggestion_id, {"x": 0, "y": 0})

    assert await send_operations(owner, board_id, acceptance) == ["limit_exceeded"]
    assert len((await get_changes(owner, board_id))["cards"]) == 2
