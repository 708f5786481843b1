from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.errors import ApiError, ErrorCode
from holt.limits import MAX_PHOTOS_PER_BOARD
from holt.models.card import Card
from holt.models.photo import Photo
from holt.photos.schemas import PhotoReference
from holt.sync.tables import build_live_conditions

# Includes the photos of deleted cards, which are kept for a restore.
MAX_STORED_PHOTOS_PER_BOARD = 2_000


async def check_board_capacity(session: AsyncSession, photo: PhotoReference) -> None:
    """Raises unless the board has room for the new `photo`.

    A photo whose cards are all deleted counts as stored, but not as live. One that a live card
    names was counted against the live limit with that card.
    """
    deleted_keys = (
        select(Card.photo_key)
        .where(Card.board_id == photo.board_id, Card.photo_key.is_not(None))
        .group_by(Card.photo_key)
        .having(func.bool_and(Card.deleted_at.is_not(None)))
    )
    result = await session.execute(
        select(
            func.count().filter(Photo.key.not_in(deleted_keys)),
            func.count(),
            exists().where(
                *build_live_conditions(Card, photo.board_id), Card.photo_key == photo.key
            ),
        ).where(Photo.board_id == photo.board_id)
    )
    live_count, stored_count, has_live_card = result.one()
    is_full = live_count >= MAX_PHOTOS_PER_BOARD and not has_live_card
    if is_full or stored_count >= MAX_STORED_PHOTOS_PER_BOARD:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"board has {live_count} live and {stored_count} stored photos; "
            f"the maximums are {MAX_PHOTOS_PER_BOARD} and {MAX_STORED_PHOTOS_PER_BOARD}",
        )
