from datetime import datetime

from holt.models.user import Plan, User


def is_subscriber(user: User, now: datetime) -> bool:
    """A paid plan without `plan_expires_at` never lapses."""
    return user.plan is Plan.PAID and (user.plan_expires_at is None or user.plan_expires_at > now)
