"""Reads the parts of a board that a prompt may hold."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import build_board_not_found_error
from holt.assistant.inputs import BoardContent, CardContent, ChecklistEntry, ConnectionContent
from holt.models.board import Board
from holt.models.card import Card, CardKind, ChecklistItem, Connection
from holt.models.stroke import Stroke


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
    """Load the live cards that match `card_filter` and hold text, in reading order."""
    is_live_card = (Card.board_id == board_id) & Card.deleted_at.is_(None)
    is_selected = is_live_card & (true() if card_filter is None else card_filter)
    has_images = or_(
        exists().where(Stroke.board_id == board_id, Stroke.deleted_at.is_(None)),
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

    checklists = await _load_checklists(session, board_id, is_selected)
    rows = await session.execute(
        select(Card.id, Card.kind, Card.title, Card.notes, Card.status)
        .where(is_selected)
        .order_by(Card.y, Card.x, Card.id)
    )
    cards: dict[UUID, CardContent] = {}
    for card_id, kind, title, notes, status in rows:
        checklist = tuple(checklists.get(card_id, ()))
        if title.strip() or notes.strip() or checklist:
            reference = f"c{len(cards) + 1}"
            cards[card_id] = CardContent(reference, kind, title, notes, status, checklist)

    connection_rows = await session.execute(
        select(Connection.from_card_id, Connection.to_card_id, Connection.label)
        .join(Card, Card.id == Connection.from_card_id)
        .where(Connection.board_id == board_id, Connection.deleted_at.is_(None), is_selected)
    )
    connections = tuple(
        ConnectionContent(cards[from_id].reference, cards[to_id].reference, label or "")
        for from_id, to_id, label in connection_rows
        if from_id in cards and to_id in cards
    )
    return BoardSnapshot(
        content=BoardContent(board.title, tuple(cards.values()), connections),
        card_ids={card.reference: card_id for card_id, card in cards.items()},
        revision=board.revision,
        has_images=board.has_images,
    )


async def _load_checklists(
    session: AsyncSession, board_id: UUID, is_selected: ColumnElement[bool]
) -> dict[UUID, list[ChecklistEntry]]:
    rows = await session.execute(
        select(ChecklistItem.card_id, ChecklistItem.text, ChecklistItem.is_done)
        .join(Card, Card.id == ChecklistItem.card_id)
        .where(ChecklistItem.board_id == board_id, ChecklistItem.deleted_at.is_(None), is_selected)
        .order_by(ChecklistItem.sort_order, ChecklistItem.id)
    )
    checklists = defaultdict(list)
    for card_id, text, is_done in rows:
        checklists[card_id].append(ChecklistEntry(text, is_done))
    return checklists
