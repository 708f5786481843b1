from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base, PrimaryKey


class Plan(StrEnum):
    FREE = "free"
    PAID = "paid"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    # None when Apple or Google gave no trusted address.
    email: Mapped[str | None] = mapped_column(unique=True)
    # Empty until the user has chosen one.
    display_name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    free_suggestions_used: Mapped[int] = mapped_column(default=0)
    free_chat_used: Mapped[int] = mapped_column(default=0)
    drafts_used: Mapped[int] = mapped_column(default=0)
    reminders_on: Mapped[bool] = mapped_column(default=False)
    reminder_every_days: Mapped[int] = mapped_column(default=7)
    last_active_at: Mapped[datetime]
    push_token: Mapped[str | None]
