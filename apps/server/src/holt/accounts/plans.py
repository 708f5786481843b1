from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from holt.errors import ApiError, ErrorCode
from holt.models.user import Plan, User


def is_subscriber(user: User, now: datetime) -> bool:
    """A paid plan without `plan_expires_at` never lapses."""
    return user.plan is Plan.PAID and (user.plan_expires_at is None or user.plan_expires_at > now)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Serializes changes to a user's plan and quota until the transaction ends."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"user {user_id} was deleted")
    return user
