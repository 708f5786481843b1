from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, exists

from holt import limits
from holt.models.base import BoardRecord
from holt.models.card import Card, Category, ChecklistItem, ConflictingValue, Connection
from holt.models.comment import Comment, Reaction
from holt.models.stroke import Stroke
from holt.models.suggestion import Decision, Suggestion
from holt.sync.schemas import records

RecordModel = type[BoardRecord]


@dataclass(frozen=True)
class RecordTable:
    schema: type[records.Record]
    max_live_count: int | None = None
    # The record is hidden while a card named by one of these columns is deleted.
    card_columns: tuple[str, ...] = ()


# In foreign key order. A table's name is also its attribute in `ChangeSet`.
RECORD_TABLES: dict[RecordModel, RecordTable] = {
    Category: RecordTable(records.Category, limits.MAX_CATEGORIES_PER_BOARD),
    Card: RecordTable(records.Card, limits.MAX_CARDS_PER_BOARD),
    ChecklistItem: RecordTable(
        records.ChecklistItem, limits.MAX_CHECKLIST_ITEMS_PER_BOARD, ("card_id",)
    ),
    Connection: RecordTable(
        records.Connection, limits.MAX_CONNECTIONS_PER_BOARD, ("from_card_id", "to_card_id")
    ),
    Stroke: RecordTable(records.Stroke, limits.MAX_STROKES_PER_BOARD),
    Suggestion: RecordTable(records.Suggestion, None, ("anchor_card_id",)),
    Decision: RecordTable(records.Decision),
    Comment: RecordTable(records.Comment, limits.MAX_COMMENTS_PER_BOARD, ("card_id",)),
    Reaction: RecordTable(records.Reaction, limits.MAX_REACTIONS_PER_BOARD, ("card_id",)),
    ConflictingValue: RecordTable(records.ConflictingValue, None, ("card_id",)),
}

# Keyed by the part of an operation's type before the colon.
MODEL_BY_RECORD_TYPE: dict[str, RecordModel] = {
    "card": Card,
    "category": Category,
    "checklistItem": ChecklistItem,
    "comment": Comment,
    "conflictingValue": ConflictingValue,
    "connection": Connection,
    "reaction": Reaction,
    "stroke": Stroke,
    "suggestion": Suggestion,
}


def get_record_type(operation_type: str) -> str:
    return operation_type.partition(":")[0]


def build_live_conditions(model: RecordModel, board_id: UUID) -> list[ColumnElement[bool]]:
    """Selects the board's records that are neither deleted nor hidden with a deleted card."""
    return [
        model.board_id == board_id,
        model.deleted_at.is_(None),
        *(
            exists().where(Card.id == model.__table__.c[name], Card.deleted_at.is_(None))
            for name in RECORD_TABLES[model].card_columns
        ),
    ]
