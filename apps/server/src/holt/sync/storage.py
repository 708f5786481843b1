"""Loads and writes a working set, in a number of statements that does not grow with it."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from holt.models.base import Base
from holt.models.board import Board
from holt.models.card import Card, Category, Connection
from holt.models.suggestion import Suggestion
from holt.models.sync import AppliedOperation
from holt.sync.handlers.photo_limit import count_unloaded_photo_cards
from holt.sync.row_writer import write_rows
from holt.sync.schemas.operations import Operation, SuggestionAcceptOperation
from holt.sync.tables import (
    MODEL_BY_RECORD_TYPE,
    RECORD_TABLES,
    RecordModel,
    build_live_conditions,
    get_record_type,
)
from holt.sync.working_set import Row, WorkingSet

MODEL_BY_REFERENCE_FIELD: dict[str, RecordModel] = {
    "anchor_card_id": Card,
    "card_id": Card,
    "category_id": Category,
    "from_card_id": Card,
    "to_card_id": Card,
}
# Large, and never changed once written.
UNLOADED_COLUMNS = frozenset({"points", "sampled_points"})


def build_select_statement(model: RecordModel) -> Select[Any]:
    columns = [column for column in model.__table__.c if column.name not in UNLOADED_COLUMNS]
    return select(*columns).where(model.__table__.c.id == any_(bindparam("ids", type_=ARRAY(Uuid))))


# Built once, because constructing a statement costs more than running it.
SELECT_STATEMENTS = {model: build_select_statement(model) for model in RECORD_TABLES}


def collect_record_ids(operations: Sequence[Operation]) -> dict[RecordModel, set[UUID]]:
    """Has a key for every table that `operations` can fill."""
    record_ids: dict[RecordModel, set[UUID]] = defaultdict(set)
    for operation in operations:
        if model := MODEL_BY_RECORD_TYPE.get(get_record_type(operation.type)):
            record_ids[model].add(operation.record_id)
        if isinstance(operation, SuggestionAcceptOperation):
            record_ids[Card].add(operation.record_id)
            record_ids.setdefault(Connection, set())
        fields: Mapping[str, Any] = getattr(operation, "fields", {})
        for name in fields.keys() & MODEL_BY_REFERENCE_FIELD.keys():
            if fields[name] is not None:
                record_ids[MODEL_BY_REFERENCE_FIELD[name]].add(fields[name])
    return record_ids


async def load_rows(
    connection: AsyncConnection, model: RecordModel, record_ids: set[UUID]
) -> dict[UUID, Row]:
    result = await connection.execute(SELECT_STATEMENTS[model], {"ids": list(record_ids)})
    return {row["id"]: dict(row) for row in result.mappings()}


async def count_live_records(
    connection: AsyncConnection, model: RecordModel, board_id: UUID
) -> int:
    statement = select(func.count()).where(*build_live_conditions(model, board_id))
    return (await connection.execute(statement)).scalar_one()


async def load_working_set(
    connection: AsyncConnection, board: Row, revision: int, operations: Sequence[Operation]
) -> WorkingSet:
    working_set = WorkingSet(board, revision)
    record_ids = collect_record_ids(operations)
    if suggestion_ids := record_ids.pop(Suggestion, None):
        suggestions = await load_rows(connection, Suggestion, suggestion_ids)
        working_set.rows[Suggestion] = suggestions
        record_ids[Card].update(row["anchor_card_id"] for row in suggestions.values())

    for model, ids in record_ids.items():
        rows = working_set.rows[model] = await load_rows(connection, model, ids)
        limit = RECORD_TABLES[model].max_live_count
        max_row_count = board["row_counts"].get(model.__tablename__, 0) + len(operations)
        if limit is not None and max_row_count > limit and can_add_record(model, ids, rows):
            working_set.live_counts[model] = await count_live_records(
                connection, model, board["id"]
            )
    working_set.unloaded_photo_card_count = await count_unloaded_photo_cards(
        connection, working_set, operations
    )
    return working_set


def can_add_record(model: RecordModel, ids: set[UUID], rows: Mapping[UUID, Row]) -> bool:
    """False when every id names a live row. Accepting a suggestion adds an unnamed connection."""
    live_ids = {row_id for row_id, row in rows.items() if row["deleted_at"] is None}
    return model is Connection or live_ids != ids


async def write_working_set(
    connection: AsyncConnection, working_set: WorkingSet, outcome_rows: Sequence[Row]
) -> None:
    """Also writes the board's row, if `working_set` changed anything."""
    board = working_set.board
    inserted_rows: dict[type[Base], Collection[Row]] = {AppliedOperation: outcome_rows}
    updated_rows: dict[type[Base], Collection[Row]] = {}
    for model in RECORD_TABLES:
        if rows := working_set.inserted_rows.get(model):
            inserted_rows[model] = rows.values()
            row_count = board["row_counts"].get(model.__tablename__, 0)
            board["row_counts"][model.__tablename__] = row_count + len(rows)
        if rows := working_set.updated_rows.get(model):
            updated_rows[model] = rows.values()
    if board["revision"] == working_set.revision:
        updated_rows[Board] = [board]
    await write_rows(connection, inserted_rows, updated_rows)
