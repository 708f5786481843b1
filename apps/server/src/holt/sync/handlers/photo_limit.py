"""Keeps a board at or below MAX_PHOTOS_PER_BOARD live cards that have a photo."""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from holt.errors import ApiError, ErrorCode
from holt.limits import MAX_PHOTOS_PER_BOARD
from holt.models.card import Card
from holt.sync.schemas.operations import CardUpsertOperation, Operation
from holt.sync.tables import build_live_conditions
from holt.sync.working_set import Row, WorkingSet


def is_live_photo_card(card: Row) -> bool:
    return card["photo_key"] is not None and card["deleted_at"] is None


def can_add_photo_card(operation: Operation) -> bool:
    if isinstance(operation, CardUpsertOperation):
        return operation.fields.get("photo_key") is not None
    return operation.type == "card:restore"


def count_loaded_photo_cards(working_set: WorkingSet) -> int:
    return sum(
        card["board_id"] == working_set.board["id"] and is_live_photo_card(card)
        for card in working_set.rows[Card].values()
    )


async def count_unloaded_photo_cards(
    connection: AsyncConnection, working_set: WorkingSet, operations: Sequence[Operation]
) -> int:
    """Returns 0 without a query when `operations` cannot add a photo card."""
    if not any(map(can_add_photo_card, operations)):
        return 0
    statement = select(func.count(Card.photo_key)).where(
        *build_live_conditions(Card, working_set.board["id"])
    )
    photo_card_count = (await connection.execute(statement)).scalar_one()
    return photo_card_count - count_loaded_photo_cards(working_set)


def check_photo_capacity(working_set: WorkingSet) -> None:
    """Call before a card becomes a live photo card."""
    count = working_set.unloaded_photo_card_count + count_loaded_photo_cards(working_set)
    if count >= MAX_PHOTOS_PER_BOARD:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"board has {count} photo cards; maximum is {MAX_PHOTOS_PER_BOARD}",
        )
