from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from holt.accounts.plans import is_subscriber, lock_user
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.subscription import Subscription
from holt.models.user import Plan, User

RECEIPT_LIMIT = "30/hour"


async def redeem_receipt(
    context: AppContext, session: AsyncSession, user_id: UUID, receipt: str
) -> User:
    await context.rate_limiter.check_limit(RECEIPT_LIMIT, "receipt", user_id)
    verified = await context.services.receipt_verifier.verify_receipt(receipt)
    now = context.services.clock()
    if verified is None or verified.expires_at <= now:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is not an active subscription")

    user = await lock_user(session, user_id)
    await session.execute(
        insert(Subscription)
        .values(id=verified.subscription_id, user_id=user_id)
        .on_conflict_do_nothing()
    )
    subscription = await session.get_one(Subscription, verified.subscription_id)
    if subscription.user_id != user_id:
        raise ApiError(ErrorCode.RECEIPT_IN_USE, "receipt belongs to another account")
    # A receipt never shortens a plan, such as one that an operator granted.
    if not is_subscriber(user, verified.expires_at):
        user.plan = Plan.PAID
        user.plan_expires_at = verified.expires_at
    await session.commit()
    return user


async def grant_plan(session: AsyncSession, email: str, expires_at: datetime) -> None:
    """Set the paid plan until `expires_at`. A past time ends it."""
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no account has the email {email!r}")
    user.plan = Plan.PAID
    user.plan_expires_at = expires_at
    await session.commit()
