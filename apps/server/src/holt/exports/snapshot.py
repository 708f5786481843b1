"""Reads the live records that an export holds."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.database import Rows, fetch_rows
from holt.exports.canvas_format import CanvasCard, CanvasCategory, CanvasChecklistItem
from holt.models.board import Board
from holt.models.card import Card, Category, ChecklistItem, Connection
from holt.sync.tables import RecordModel, build_live_conditions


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
    async def load_rows(model: RecordModel, *order: Any) -> Rows:
        query = select(model.__table__).where(*build_live_conditions(model, board_id))
        return await fetch_rows(session, query.order_by(*order, model.id))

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
