from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from holt.errors import ApiError, ErrorCode
from holt.models.member import Role
from holt.sync.tables import RECORD_TABLES, RecordModel

# Column name → value. ORM instances would cost more than the rest of an edit together.
Row = dict[str, Any]
RowsByModel = defaultdict[RecordModel, dict[UUID, Row]]


def create_row_index() -> RowsByModel:
    return defaultdict(dict)


@dataclass(frozen=True)
class Edit:
    """Who made one operation, and when by the server's clock."""

    operation_id: UUID
    user_id: UUID
    role: Role
    edited_at: datetime


@dataclass
class WorkingSet:
    """The rows that a batch names. Handlers change them in memory, after all their checks."""

    board: Row
    revision: int
    # May hold rows of other boards, so that their ids are refused rather than reused.
    rows: RowsByModel = field(default_factory=create_row_index)
    inserted_rows: RowsByModel = field(default_factory=create_row_index)
    updated_rows: RowsByModel = field(default_factory=create_row_index)
    # Only for tables that the batch could fill.
    live_counts: dict[RecordModel, int] = field(default_factory=dict)
    # Live photo cards that are not in `rows`. Only for a batch that could add one.
    unloaded_photo_card_count: int = 0

    def find_row(self, model: RecordModel, record_id: UUID) -> Row | None:
        row = self.rows[model].get(record_id)
        if row is not None and row["board_id"] != self.board["id"]:
            raise build_not_found_error(model, record_id)
        return row

    def require_row(self, model: RecordModel, record_id: UUID) -> Row:
        row = self.find_row(model, record_id)
        if row is None:
            raise build_not_found_error(model, record_id)
        return row

    def check_capacity(self, model: RecordModel) -> None:
        limit = RECORD_TABLES[model].max_live_count
        if limit is not None and self.live_counts.get(model, 0) >= limit:
            raise ApiError(
                ErrorCode.LIMIT_EXCEEDED, f"a board holds at most {limit} {model.__tablename__}"
            )

    def insert_row(self, model: RecordModel, record_id: UUID, values: Mapping[str, Any]) -> None:
        self.check_capacity(model)
        row = {"id": record_id, "board_id": self.board["id"], "deleted_at": None, **values}
        self.rows[model][record_id] = self.inserted_rows[model][record_id] = row
        self._add_live_count(model, 1)
        self._stamp_revision(row)

    def update_row(self, model: RecordModel, row: Row, values: Mapping[str, Any]) -> None:
        if not values:
            return
        row.update(values)
        if row["id"] not in self.inserted_rows[model]:
            self.updated_rows[model][row["id"]] = row
        self._stamp_revision(row)

    def delete_row(self, model: RecordModel, row: Row, edit: Edit) -> None:
        if row["deleted_at"] is None:
            self._add_live_count(model, -1)
            self.update_row(model, row, {"deleted_at": edit.edited_at})

    def restore_row(self, model: RecordModel, row: Row) -> None:
        if row["deleted_at"] is not None:
            self.check_capacity(model)
            self._add_live_count(model, 1)
            self.update_row(model, row, {"deleted_at": None})

    def update_board(self, values: Mapping[str, Any]) -> None:
        if values:
            self.board.update(values, fields_revision=self.revision, revision=self.revision)

    def _add_live_count(self, model: RecordModel, change: int) -> None:
        if model in self.live_counts:
            self.live_counts[model] += change

    def _stamp_revision(self, row: Row) -> None:
        row["revision"] = self.board["revision"] = self.revision


def build_not_found_error(model: RecordModel, record_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"{record_id} is not in the board's {model.__tablename__}")
