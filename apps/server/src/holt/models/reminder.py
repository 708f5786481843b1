from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base, PrimaryKey


class IssuedReminder(Base):
    """A reminder that was sent through the PushGateway, or handed to a device to schedule."""

    __tablename__ = "issued_reminders"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The device that scheduled it. It outlives an expired session, whose device still shows it.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="SET NULL"), index=True
    )
    due_at: Mapped[datetime]
