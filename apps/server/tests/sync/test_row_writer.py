"""Rows reach PostgreSQL as JSON, which must change none of their values."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from holt.models.sync import AppliedOperation
from holt.sync.row_writer import write_rows
from tests.support.operations import (
    build_card,
    build_card_edit,
    create_record,
    get_only_record,
    send_operations,
)

FIELD_CASES = [
    {"title": "null", "notes": '{"id": 1}'},
    {"title": "'\"\\ \\u0000 :ids $1", "notes": "\t\r\n\u2028\x7f"},
    {"tags": ["NULL", "{a,b}", '"', "\\", ""]},
    {"x": 0.1 + 0.2, "y": -5e-324},
]


@pytest.mark.parametrize("fields", FIELD_CASES)
async def test_inserted_row_keeps_its_values(owner, board_id, fields):
    await create_record(owner, board_id, build_card(**fields))

    card = await get_only_record(owner, board_id, "cards")

    assert {name: card[name] for name in fields} == fields


@pytest.mark.parametrize("fields", FIELD_CASES)
async def test_updated_row_keeps_its_values(owner, board_id, card_id, fields):
    await send_operations(owner, board_id, build_card_edit(card_id, fields, {}))

    card = await get_only_record(owner, board_id, "cards")

    assert {name: card[name] for name in fields} == fields


async def test_column_added_by_a_newer_release_gets_its_default(session, board_id):
    connection = await session.connection()
    await connection.execute(text("ALTER TABLE applied_operations ADD size int NOT NULL DEFAULT 7"))

    await write_rows(connection, {AppliedOperation: [{"board_id": board_id, "id": uuid4()}]}, {})

    assert await connection.scalar(text("SELECT size FROM applied_operations")) == 7
