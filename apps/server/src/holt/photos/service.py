import asyncio
from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, lock_board, require_permission
from holt.context import AppContext
from holt.errors import ApiError
from holt.models.member import Member
from holt.models.photo import Photo
from holt.photos.capacity import check_board_capacity
from holt.photos.images import ProcessedImage, process_image
from holt.photos.schemas import PhotoReference, PhotoVariant
from holt.photos.storage import (
    build_photo_not_found_error,
    delete_photo_objects,
    read_photo_object,
    write_photo_objects,
)

UPLOAD_LIMIT = "1000/hour"
MAX_LISTED_PHOTOS = 2_000

# A decoded image can take hundreds of megabytes, so only two are processed at a time.
_image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def _check_upload(session: AsyncSession, photo: PhotoReference) -> Photo | None:
    """Returns the row if `photo` is already stored, and otherwise raises on a full board."""
    row = await session.get(Photo, (photo.board_id, photo.key))
    if row is None:
        await check_board_capacity(session, photo)
    return row


async def _store_photo(
    context: AppContext,
    session: AsyncSession,
    user_id: UUID,
    photo: PhotoReference,
    load_image: Callable[[], Awaitable[ProcessedImage]],
) -> Photo:
    """Idempotent on `photo`. No transaction is open while the image is loaded and written."""
    board_id, key = photo.board_id, photo.key
    await require_permission(session, board_id, user_id, Permission.EDIT)
    row = await _check_upload(session, photo)
    await session.commit()
    if row is not None:
        return row
    await context.rate_limiter.check_limit(UPLOAD_LIMIT, "photo upload", user_id)
    image = await load_image()
    store = context.services.photo_store
    await write_photo_objects(store, board_id, key, image)

    # Checked again under the board's lock, which serialises parallel uploads.
    try:
        await lock_board(session, board_id, user_id, Permission.EDIT)
        row = await _check_upload(session, photo)
    except ApiError:
        is_stored = await session.get(Photo, (board_id, key)) is not None
        await session.commit()
        if not is_stored:
            await delete_photo_objects(store, board_id, key)
        raise
    if row is None:
        row = Photo(
            board_id=board_id,
            key=key,
            width=image.width,
            height=image.height,
            created_at=context.services.clock(),
        )
        session.add(row)
    await session.commit()
    return row


async def store_uploaded_photo(
    context: AppContext, session: AsyncSession, user_id: UUID, photo: PhotoReference, file: BinaryIO
) -> Photo:
    async def process_upload() -> ProcessedImage:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(_image_executor, process_image, file)

    return await _store_photo(context, session, user_id, photo, process_upload)


async def store_photo_copy(
    context: AppContext,
    session: AsyncSession,
    user_id: UUID,
    photo: PhotoReference,
    source: PhotoReference,
) -> Photo:
    async def read_source() -> ProcessedImage:
        await require_permission(session, source.board_id, user_id, Permission.READ)
        row = await session.get(Photo, (source.board_id, source.key))
        await session.commit()
        if row is None:
            raise build_photo_not_found_error(source.key)
        store = context.services.photo_store
        return ProcessedImage(
            await read_photo_object(store, row.board_id, row.key, PhotoVariant.FULL),
            await read_photo_object(store, row.board_id, row.key, PhotoVariant.THUMBNAIL),
            row.width,
            row.height,
        )

    return await _store_photo(context, session, user_id, photo, read_source)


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
    return await read_photo_object(context.services.photo_store, board_id, key, variant)


async def list_accessible_photos(session: AsyncSession, user_id: UUID) -> list[PhotoReference]:
    rows = await session.execute(
        select(Photo.board_id, Photo.key)
        .join(Member, Member.board_id == Photo.board_id)
        .where(Member.user_id == user_id)
        .order_by(Photo.created_at.desc(), Photo.key)
        .limit(MAX_LISTED_PHOTOS)
    )
    return [PhotoReference(board_id=board_id, key=key) for board_id, key in rows]
