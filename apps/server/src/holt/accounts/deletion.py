from sqlalchemy.ext.asyncio import AsyncSession

from holt.context import AppContext
from holt.models.user import User


async def delete_user(context: AppContext, session: AsyncSession, user: User) -> None:
    await session.delete(user)
    await session.commit()
    await context.broadcaster.recheck_user(user.id)
