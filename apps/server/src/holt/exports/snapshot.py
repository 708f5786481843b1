"""Reads the live records that an export holds."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.database import Rows, fetch_rows
from holt.formats.json_canvas import CanvasCategory, CanvasChecklistItem
from holt.models.board import Board
from holt.models.card import (
    Card,
    CardKind,
    CardStatus,
    Category,
    ChecklistItem,
    Connection,
    ShapeType,
)
from holt.sync.tables import RecordModel


@dataclass(frozen=True)
class BoardRows:
    title: str
    categories: Rows
    cards: Rows
    checklist_items: Rows
    connections: Rows


class ExportedCard(NamedTuple):
    kind: CardKind
    title: str
    notes: str
    status: CardStatus
    tags: list[str]
    shape_type: ShapeType | None
    x: float
    y: float
    width: float
    height: float
    category_index: int | None
    checklist: list[CanvasChecklistItem]


# The last two fields are derived; the others are columns of the same name.
_CARD_COLUMN_NAMES = ExportedCard._fields[:-2]


@dataclass(frozen=True)
class ExportedBoard:
    title: str
    categories: list[CanvasCategory]
    # In reading order.
    cards: dict[UUID, ExportedCard]
    labels_by_edge: dict[tuple[UUID, UUID], str | None]


async def load_board_rows(session: AsyncSession, board_id: UUID) -> BoardRows:
    """Includes the checklist items and connections of deleted cards."""

    async def load_rows(model: RecordModel, names: Sequence[str], *order: Any) -> Rows:
        columns = [model.__table__.c[name] for name in names]
        query = select(*columns).where(model.board_id == board_id, model.deleted_at.is_(None))
        return await fetch_rows(session, query.order_by(*order, model.id))

    return BoardRows(
        title=await session.scalar(select(Board.title).where(Board.id == board_id)) or "",
        categories=await load_rows(Category, ("id", "name", "color"), Category.sort_order),
        cards=await load_rows(Card, ("id", "category_id", *_CARD_COLUMN_NAMES), Card.y, Card.x),
        checklist_items=await load_rows(
            ChecklistItem, ("card_id", "text", "is_done"), ChecklistItem.sort_order
        ),
        connections=await load_rows(Connection, ("from_card_id", "to_card_id", "label")),
    )


def build_exported_board(rows: BoardRows) -> ExportedBoard:
    category_indices = {row.id: index for index, row in enumerate(rows.categories)}
    checklists = defaultdict(list)
    for card_id, text, is_done in rows.checklist_items:
        checklists[card_id].append(CanvasChecklistItem(text=text, is_done=is_done))
    cards = {
        card_id: ExportedCard._make(
            (*values, category_indices.get(category_id), checklists[card_id])
        )
        for card_id, category_id, *values in rows.cards
    }
    return ExportedBoard(
        title=rows.title,
        categories=[CanvasCategory(name=row.name, color=row.color) for row in rows.categories],
        cards=cards,
        labels_by_edge={
            (from_id, to_id): label
            for from_id, to_id, label in rows.connections
            if from_id in cards and to_id in cards
        },
    )
