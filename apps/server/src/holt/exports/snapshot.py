"""Reads the live records that an export holds."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.exports.canvas_format import CanvasCard, CanvasCategory, CanvasChecklistItem
from holt.models.base import BoardRecord
from holt.models.board import Board
from holt.models.card import Card, Category, ChecklistItem, Connection

Rows = Sequence[Row[Any]]

# Decoding a large board in one fetch would hold the event loop.
FETCH_ROW_COUNT = 500


@dataclass(frozen=True)
class BoardRows:
    title: str
    categories: Rows
    cards: Rows
    checklist_items: Rows
    connections: Rows


@dataclass(frozen=True)
class ExportedBoard:
    title: str
    categories: list[CanvasCategory]
    # In reading order.
    cards: dict[UUID, CanvasCard]
    labels_by_edge: dict[tuple[UUID, UUID], str | None]


async def load_board_rows(session: AsyncSession, board_id: UUID) -> BoardRows:
    async def load_rows(model: type[BoardRecord], *order: Any) -> Rows:
        query = select(model.__table__).where(
            model.board_id == board_id, model.deleted_at.is_(None)
        )
        result = await session.stream(query.order_by(*order, model.id))
        return [row async for rows in result.partitions(FETCH_ROW_COUNT) for row in rows]

    return BoardRows(
        title=await session.scalar(select(Board.title).where(Board.id == board_id)) or "",
        categories=await load_rows(Category, Category.sort_order),
        cards=await load_rows(Card, Card.y, Card.x),
        checklist_items=await load_rows(ChecklistItem, ChecklistItem.sort_order),
        connections=await load_rows(Connection),
    )


def build_exported_board(rows: BoardRows) -> ExportedBoard:
    category_indices = {row.id: index for index, row in enumerate(rows.categories)}
    checklists = defaultdict(list)
    for row in rows.checklist_items:
        checklists[row.card_id].append(CanvasChecklistItem(text=row.text, is_done=row.is_done))
    cards = {
        row.id: CanvasCard(
            **row._mapping,
            category_index=category_indices.get(row.category_id),
            checklist=checklists[row.id],
        )
        for row in rows.cards
    }
    return ExportedBoard(
        title=rows.title,
        categories=[CanvasCategory(name=row.name, color=row.color) for row in rows.categories],
        cards=cards,
        labels_by_edge={
            (row.from_card_id, row.to_card_id): row.label
            for row in rows.connections
            if row.from_card_id in cards and row.to_card_id in cards
        },
    )
