"""Copies a board's content inside PostgreSQL, so that stroke points never pass through Python."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    cast,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from holt.boards.initial_content import INSERT_ROW_COUNT
from holt.models.board import Board
from holt.models.card import Card, Category, ChecklistItem, Connection
from holt.models.stroke import Stroke
from holt.sync.record_ids import get_connection_id
from holt.sync.row_writer import write_rows
from holt.sync.tables import RecordModel, build_live_conditions

REMAPPED_COLUMNS = frozenset({"id", "card_id", "category_id", "from_card_id", "to_card_id"})


def build_copy_id(column: ColumnElement[Any], copy: Board) -> ColumnElement[UUID]:
    """Hashes an id with the copy's, and sets the version and variant digits of a valid UUID."""
    digest = func.md5(cast(column, Text) + str(copy.id), type_=Text)
    return cast(
        func.substr(digest, 1, 12, type_=Text)
        + "4"
        + func.substr(digest, 14, 3)
        + "8"
        + func.substr(digest, 18),
        Uuid,
    )


def select_copied_rows(model: RecordModel, source: Board, copy: Board) -> Select[Any]:
    columns: dict[str, ColumnElement[Any]] = {
        column.name: build_copy_id(column, copy) if column.name in REMAPPED_COLUMNS else column
        for column in model.__table__.c
    }
    columns["board_id"] = literal(copy.id, Uuid)
    columns["revision"] = literal(copy.revision)
    if model is Card:
        columns["category_id"] = (
            select(build_copy_id(Category.__table__.c.id, copy))
            .where(Category.id == Card.category_id, Category.deleted_at.is_(None))
            .scalar_subquery()
        )
    labelled_columns = [column.label(name) for name, column in columns.items()]
    return select(*labelled_columns).where(*build_live_conditions(model, source.id))


async def copy_records(session: AsyncSession, source: Board, copy: Board) -> None:
    """Comments, reactions, suggestions and decisions stay with the original."""
    connection = await session.connection()
    for model in (Category, Card, ChecklistItem, Stroke):
        rows = select_copied_rows(model, source, copy)
        await connection.execute(insert(model).from_select(rows.selected_columns.keys(), rows))

    # A connection's id is a SHA-1 UUID, which PostgreSQL cannot compute without an extension.
    result = await connection.stream(select_copied_rows(Connection, source, copy))
    async for partition in result.mappings().partitions(INSERT_ROW_COUNT):
        connection_rows = [
            {**row, "id": get_connection_id(row["from_card_id"], row["to_card_id"])}
            for row in partition
        ]
        await write_rows(connection, {Connection: connection_rows}, {})
    copy.row_counts = source.row_counts
