"""Where a board's photos are kept in the PhotoStore, and the work on those objects."""

import asyncio
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.errors import ApiError, ErrorCode
from holt.models.card import Card
from holt.models.photo import Photo
from holt.photos.images import ProcessedImage
from holt.photos.schemas import PhotoVariant
from holt.photos.store import PhotoStore
from holt.sync.tables import build_live_conditions

logger = structlog.get_logger()

# Copies wait on the disk or the network. A pool of their own keeps them from delaying reads.
_copy_executor = ThreadPoolExecutor(max_workers=8, thread_name_prefix="photo-copy")


def build_object_path(board_id: UUID, key: str, variant: PhotoVariant) -> str:
    return f"{board_id}/{key}.{variant}.webp"


def build_photo_not_found_error(key: str) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"photo {key} was not found")


async def read_photo_object(
    store: PhotoStore, board_id: UUID, key: str, variant: PhotoVariant
) -> bytes:
    content = await asyncio.to_thread(store.read_object, build_object_path(board_id, key, variant))
    if content is None:
        raise build_photo_not_found_error(key)
    return content


async def write_photo_objects(
    store: PhotoStore, board_id: UUID, key: str, image: ProcessedImage
) -> None:
    for variant, content in (
        (PhotoVariant.FULL, image.full_content),
        (PhotoVariant.THUMBNAIL, image.thumbnail_content),
    ):
        path = build_object_path(board_id, key, variant)
        await asyncio.to_thread(store.write_object, path, content)


async def delete_photo_objects(store: PhotoStore, board_id: UUID, key: str) -> None:
    for variant in PhotoVariant:
        await asyncio.to_thread(store.delete_object, build_object_path(board_id, key, variant))


async def delete_board_photos(store: PhotoStore, board_ids: Iterable[UUID]) -> None:
    """Call after the boards' deletion has committed. The clean-up job covers a failure."""
    try:
        for board_id in board_ids:
            await asyncio.to_thread(store.delete_directory, str(board_id))
    except OSError as error:
        logger.warning("photo_deletion_deferred", exc_info=error)


async def copy_live_photos(
    store: PhotoStore, session: AsyncSession, source_id: UUID, target_id: UUID
) -> list[Photo]:
    """Copies the objects of the source's live cards, and returns the target's unsaved rows.

    Commits `session` first, so that no lock or connection is held while the store works.
    """
    keys = select(Card.photo_key).where(*build_live_conditions(Card, source_id))
    photos = await session.scalars(
        select(Photo).where(Photo.board_id == source_id, Photo.key.in_(keys))
    )
    copies = [
        Photo(
            board_id=target_id,
            key=photo.key,
            width=photo.width,
            height=photo.height,
            created_at=photo.created_at,
        )
        for photo in photos
    ]
    await session.commit()
    loop = asyncio.get_running_loop()
    await asyncio.gather(
        *(
            loop.run_in_executor(
                _copy_executor, _copy_objects, store, source_id, target_id, photo.key
            )
            for photo in copies
        )
    )
    return copies


def _copy_objects(store: PhotoStore, source_id: UUID, target_id: UUID, key: str) -> None:
    for variant in PhotoVariant:
        content = store.read_object(build_object_path(source_id, key, variant))
        if content is not None:
            store.write_object(build_object_path(target_id, key, variant), content)
