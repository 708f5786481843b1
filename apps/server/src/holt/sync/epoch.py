from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from holt.models.sync import SyncEpoch


async def rotate_epoch(session: AsyncSession) -> None:
    """Makes every device refetch its boards. Run it after restoring a backup."""
    await session.execute(update(SyncEpoch).values(epoch=uuid4()))
    await session.commit()
