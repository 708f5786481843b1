"""Reads the parts of a board that a prompt may hold."""

import asyncio
from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, any_, exists, literal, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import build_board_not_found_error
from holt.assistant.inputs import BoardContent, CardContent, ChecklistEntry, ConnectionContent
from holt.database import Rows, fetch_rows
from holt.models.board import Board
from holt.models.card import Card, CardKind, ChecklistItem, Connection
from holt.models.stroke import Stroke
from holt.sync.tables import build_live_conditions


@dataclass(frozen=True)
class BoardSnapshot:
    content: BoardContent
    # Keyed by `CardContent.reference`.
    card_ids: dict[str, UUID]
    revision: int
    has_images: bool


async def load_board_snapshot(
    session: AsyncSession, board_id: UUID, card_filter: ColumnElement[bool] | None = None
) -> BoardSnapshot:
    """Load the live cards that match `card_filter` and hold text, in reading order.

    Commits `session`, so that no connection is held while the content is processed.
    """
    is_live_card = and_(*build_live_conditions(Card, board_id))
    is_selected = is_live_card & (true() if card_filter is None else card_filter)
    has_images = or_(
        exists().where(*build_live_conditions(Stroke, board_id)),
        exists().where(is_live_card, Card.kind == CardKind.PHOTO),
    )
    board = (
        await session.execute(
            select(Board.title, Board.revision, has_images.label("has_images")).where(
                Board.id == board_id
            )
        )
    ).one_or_none()
    if board is None:
        raise build_board_not_found_error(board_id)

    card_rows = await fetch_rows(
        session,
        select(Card.id, Card.kind, Card.title, Card.notes, Card.status)
        .where(is_selected)
        .order_by(Card.y, Card.x, Card.id),
    )
    # Not a join: while statistics are stale, PostgreSQL may compare every row with every card.
    selected_id = any_(literal([row.id for row in card_rows], ARRAY(Uuid)))
    checklist_rows = await fetch_rows(
        session,
        select(ChecklistItem.card_id, ChecklistItem.text, ChecklistItem.is_done)
        .where(ChecklistItem.card_id == selected_id, ChecklistItem.deleted_at.is_(None))
        .order_by(ChecklistItem.sort_order, ChecklistItem.id),
    )
    connection_rows = await fetch_rows(
        session,
        select(Connection.from_card_id, Connection.to_card_id, Connection.label).where(
            Connection.from_card_id == selected_id, Connection.deleted_at.is_(None)
        ),
    )
    await session.commit()

    content, card_ids = await asyncio.to_thread(
        _build_content, board.title, card_rows, checklist_rows, connection_rows
    )
    return BoardSnapshot(content, card_ids, board.revision, board.has_images)


def _build_content(
    board_title: str, card_rows: Rows, checklist_rows: Rows, connection_rows: Rows
) -> tuple[BoardContent, dict[str, UUID]]:
    checklists = defaultdict(list)
    for card_id, text, is_done in checklist_rows:
        checklists[card_id].append(ChecklistEntry(text, is_done))

    cards: dict[UUID, CardContent] = {}
    for card_id, kind, title, notes, status in card_rows:
        checklist = tuple(checklists.get(card_id, ()))
        if title.strip() or notes.strip() or checklist:
            reference = f"c{len(cards) + 1}"
            cards[card_id] = CardContent(reference, kind, title, notes, status, checklist)

    connections = tuple(
        ConnectionContent(cards[from_id].reference, cards[to_id].reference, label or "")
        for from_id, to_id, label in connection_rows
        if from_id in cards and to_id in cards
    )
    card_ids = {card.reference: card_id for card_id, card in cards.items()}
    return BoardContent(board_title, tuple(cards.values()), connections), card_ids
