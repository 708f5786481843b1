"""Finds free space for a suggestion at the edge of its card."""

import asyncio
from collections.abc import Sequence
from itertools import pairwise
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.database import fetch_rows
from holt.errors import ApiError, ErrorCode
from holt.layout.card_size import FIXED_SIZE_KINDS, SUGGESTION_SIZE, estimate_card_size
from holt.layout.free_space import find_free_position
from holt.layout.geometry import Point, Rectangle
from holt.models.card import Card, CardStatus, ChecklistItem
from holt.models.stroke import Stroke
from holt.models.suggestion import Suggestion, SuggestionState
from holt.sync.tables import build_live_conditions

# Wider than the area that `find_free_position` searches.
_OBSTACLE_RANGE = 1200
# Bounds the search's cost on a board full of strokes; the nearest ones count.
_MAX_STROKE_COUNT = 200


async def load_anchor(session: AsyncSession, board_id: UUID, card_id: UUID) -> Card:
    anchor = await session.get(Card, card_id, populate_existing=True)
    if anchor is None or anchor.board_id != board_id or anchor.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"card {card_id} was not found")
    return anchor


async def find_suggestion_offset(session: AsyncSession, board_id: UUID, card_id: UUID) -> Point:
    """Return the suggestion's top-left corner relative to its anchor's."""
    anchor = await load_anchor(session, board_id, card_id)
    is_live = and_(*build_live_conditions(Card, board_id))
    item_count = (
        select(func.count())
        .where(ChecklistItem.card_id == Card.id, ChecklistItem.deleted_at.is_(None))
        .scalar_subquery()
    )
    card_rows = await fetch_rows(
        session,
        select(Card, item_count).where(
            is_live,
            Card.x < anchor.x + anchor.width + _OBSTACLE_RANGE,
            Card.x + Card.width > anchor.x - _OBSTACLE_RANGE,
            Card.y + Card.height > anchor.y - _OBSTACLE_RANGE,
        ),
    )
    suggestion_rows = await session.execute(
        select(Card.x + Suggestion.offset_x, Card.y + Suggestion.offset_y)
        .join_from(Suggestion, Card, Card.id == Suggestion.anchor_card_id)
        .where(
            is_live, Suggestion.board_id == board_id, Suggestion.state == SuggestionState.PENDING
        )
    )
    suggestions = [Rectangle(x, y, *SUGGESTION_SIZE) for x, y in suggestion_rows]
    obstacles = [*suggestions, *await _load_stroke_bounds(session, anchor)]
    cards = [(card, count) for card, count in card_rows]
    position = await asyncio.to_thread(_find_position, card_id, cards, obstacles)
    return Point(position.x - anchor.x, position.y - anchor.y)


async def _load_stroke_bounds(session: AsyncSession, anchor: Card) -> list[Rectangle]:
    """Return a rectangle for each segment between the sampled points of nearby strokes."""
    start = Stroke.sampled_points[0]
    distance = func.abs(start[0].as_float() - anchor.x) + func.abs(start[1].as_float() - anchor.y)
    strokes = await session.scalars(
        select(Stroke.sampled_points)
        .where(*build_live_conditions(Stroke, anchor.board_id))
        .order_by(distance)
        .limit(_MAX_STROKE_COUNT)
    )
    return [
        Rectangle(min(x1, x2), min(y1, y2), abs(x2 - x1), abs(y2 - y1))
        for points in strokes
        for (x1, y1), (x2, y2) in pairwise([points[0], *points])
    ]


def _find_position(
    anchor_id: UUID, cards: Sequence[tuple[Card, int]], obstacles: Sequence[Rectangle]
) -> Point:
    bounds = {card.id: _estimate_bounds(card, item_count) for card, item_count in cards}
    return find_free_position(bounds[anchor_id], SUGGESTION_SIZE, [*bounds.values(), *obstacles])


def _estimate_bounds(card: Card, checklist_item_count: int) -> Rectangle:
    if card.kind in FIXED_SIZE_KINDS:
        return Rectangle(card.x, card.y, card.width, card.height)
    size = estimate_card_size(
        card.kind,
        card.title,
        card.notes,
        width=card.width,
        has_category=card.category_id is not None,
        has_chips=bool(card.tags) or card.status is not CardStatus.OPEN,
        checklist_item_count=checklist_item_count,
    )
    return Rectangle(card.x, card.y, *size)
