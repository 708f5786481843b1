import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, lock_board, require_permission
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.limits import MAX_PHOTOS_PER_BOARD
from holt.models.card import Card
from holt.models.member import Member
from holt.models.photo import Photo
from holt.photos.images import process_image
from holt.photos.schemas import PhotoReference, PhotoVariant
from holt.photos.storage import build_object_path, delete_photo_objects

UPLOAD_LIMIT = "1000/hour"
MAX_LISTED_PHOTOS = 2_000
# Includes the photos of deleted cards, which are kept for a restore.
MAX_STORED_PHOTOS_PER_BOARD = 2_000

# A decoded image can take hundreds of megabytes, so only two are processed at a time.
_image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def _check_capacity(session: AsyncSession, board_id: UUID) -> None:
    """A photo whose cards are all deleted counts as stored, but not as live."""
    deleted_keys = (
        select(Card.photo_key)
        .where(Card.board_id == board_id, Card.photo_key.is_not(None))
        .group_by(Card.photo_key)
        .having(func.bool_and(Card.deleted_at.is_not(None)))
    )
    counts = await session.execute(
        select(func.count().filter(Photo.key.not_in(deleted_keys)), func.count()).where(
            Photo.board_id == board_id
        )
    )
    live_count, stored_count = counts.one()
    if live_count >= MAX_PHOTOS_PER_BOARD or stored_count >= MAX_STORED_PHOTOS_PER_BOARD:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"board has {live_count} live and {stored_count} stored photos; "
            f"the maximums are {MAX_PHOTOS_PER_BOARD} and {MAX_STORED_PHOTOS_PER_BOARD}",
        )


async def _check_upload(session: AsyncSession, board_id: UUID, key: str) -> Photo | None:
    """Returns the photo if `key` is already uploaded, and otherwise raises on a full board."""
    photo = await session.get(Photo, (board_id, key))
    if photo is None:
        await _check_capacity(session, board_id)
    return photo


async def store_photo(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    key: str,
    file: BinaryIO,
) -> Photo:
    """Idempotent on `key`. No transaction is open while the image is processed and written."""
    await require_permission(session, board_id, user_id, Permission.EDIT)
    photo = await _check_upload(session, board_id, key)
    await session.commit()
    if photo is not None:
        return photo
    await context.rate_limiter.check_limit(UPLOAD_LIMIT, "photo upload", user_id)
    image = await asyncio.get_running_loop().run_in_executor(_image_executor, process_image, file)
    store = context.services.photo_store
    for variant, content in (
        (PhotoVariant.FULL, image.full_content),
        (PhotoVariant.THUMBNAIL, image.thumbnail_content),
    ):
        path = build_object_path(board_id, key, variant)
        await asyncio.to_thread(store.write_object, path, content)

    # Checked again under the board's lock, which serialises parallel uploads.
    try:
        await lock_board(session, board_id, user_id, Permission.EDIT)
        photo = await _check_upload(session, board_id, key)
    except ApiError:
        is_stored = await session.get(Photo, (board_id, key)) is not None
        await session.commit()
        if not is_stored:
            await delete_photo_objects(store, board_id, key)
        raise
    if photo is None:
        photo = Photo(
            board_id=board_id,
            key=key,
            width=image.width,
            height=image.height,
            created_at=context.services.clock(),
        )
        session.add(photo)
    await session.commit()
    return photo


async def read_photo(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    key: str,
    variant: PhotoVariant,
) -> bytes:
    await require_permission(session, board_id, user_id, Permission.READ)
    await session.commit()
    path = build_object_path(board_id, key, variant)
    content = await asyncio.to_thread(context.services.photo_store.read_object, path)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"photo {key} was not found")
    return content


async def list_accessible_photos(session: AsyncSession, user_id: UUID) -> list[PhotoReference]:
    rows = await session.execute(
        select(Photo.board_id, Photo.key)
        .join(Member, Member.board_id == Photo.board_id)
        .where(Member.user_id == user_id)
        .order_by(Photo.created_at.desc(), Photo.key)
        .limit(MAX_LISTED_PHOTOS)
    )
    return [PhotoReference(board_id=board_id, key=key) for board_id, key in rows]
