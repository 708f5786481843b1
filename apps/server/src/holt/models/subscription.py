from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base


class Subscription(Base):
    """Binds a store subscription to the one account that it serves."""

    __tablename__ = "subscriptions"

    # The store's identifier, which stays the same across renewals.
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
