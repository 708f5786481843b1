import asyncio
import re
from datetime import timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import delete, exists, select, tuple_

from holt.context import AppContext
from holt.models.card import Card
from holt.models.photo import Photo

# A photo can arrive long before its card, when the device goes offline between the two.
UNREFERENCED_PHOTO_RETENTION = timedelta(days=30)
# Objects are written before their row is committed.
ORPHANED_OBJECT_RETENTION = timedelta(days=1)
OBJECT_BATCH_SIZE = 1_000
# Anything else in the store is not Holt's to delete.
OBJECT_PATH_PATTERN = re.compile(
    r"(?P<board_id>[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})/(?P<key>[\w-]+)\.\w+\.webp"
)


async def delete_orphaned_photos(context: AppContext) -> None:
    """Deletes rows that no card refers to, then objects that have no row."""
    now = context.services.clock()
    store = context.services.photo_store
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(Photo).where(
                Photo.created_at < now - UNREFERENCED_PHOTO_RETENTION,
                ~exists().where(Card.board_id == Photo.board_id, Card.photo_key == Photo.key),
            )
        )
    objects = store.list_objects()
    while batch := await asyncio.to_thread(lambda: list(islice(objects, OBJECT_BATCH_SIZE))):
        photo_id_by_path = {
            stored.path: (UUID(match["board_id"]), match["key"])
            for stored in batch
            if stored.modified_at < now - ORPHANED_OBJECT_RETENTION
            and (match := OBJECT_PATH_PATTERN.match(stored.path))
        }
        async with context.session_factory() as session:
            rows = await session.execute(
                select(Photo.board_id, Photo.key).where(
                    tuple_(Photo.board_id, Photo.key).in_(set(photo_id_by_path.values()))
                )
            )
            stored_ids = {(board_id, key) for board_id, key in rows}
        for path, photo_id in photo_id_by_path.items():
            if photo_id not in stored_ids:
                await asyncio.to_thread(store.delete_object, path)
