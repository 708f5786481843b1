"""Fills a board that no other transaction can see yet.

The operations go through the same handlers as any edit. Since the board is empty and their ids
are never sent again, no row is loaded and no outcome is stored.
"""

import asyncio
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from holt.models.board import Board
from holt.models.member import Role
from holt.sync.handlers.dispatch import apply_operation
from holt.sync.row_writer import write_rows
from holt.sync.schemas.operations import Operation
from holt.sync.tables import RECORD_TABLES, RecordModel
from holt.sync.working_set import Edit, Row, WorkingSet

# Serialising more rows at once would block the event loop.
INSERT_ROW_COUNT = 1_000


def _build_rows(board: Board, operations: Sequence[Operation]) -> dict[RecordModel, list[Row]]:
    """Returns the rows of each table in foreign key order, or raises the first refusal."""
    working_set = WorkingSet(
        {"id": board.id}, board.revision, live_counts=dict.fromkeys(RECORD_TABLES, 0)
    )
    for operation in operations:
        edit = Edit(operation.id, board.owner_id, Role.OWNER, board.created_at)
        apply_operation(working_set, operation, edit)
    return {model: list(working_set.inserted_rows[model].values()) for model in RECORD_TABLES}


async def insert_initial_content(
    session: AsyncSession, board: Board, operations: Sequence[Operation]
) -> None:
    """Does not commit. `operations` must not change the board's own fields."""
    rows_by_model = await asyncio.to_thread(_build_rows, board, operations)
    connection = await session.connection()
    for model, rows in rows_by_model.items():
        for start in range(0, len(rows), INSERT_ROW_COUNT):
            await write_rows(connection, {model: rows[start : start + INSERT_ROW_COUNT]}, {})
    board.row_counts = {model.__tablename__: len(rows) for model, rows in rows_by_model.items()}
