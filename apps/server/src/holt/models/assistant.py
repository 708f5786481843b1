from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base, PrimaryKey


class ChatRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class Perspective(Base):
    __tablename__ = "perspectives"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    instruction: Mapped[str]


class ChatMessage(Base):
    __tablename__ = "chat_messages"

    id: Mapped[PrimaryKey]
    board_id: Mapped[UUID] = mapped_column(ForeignKey("boards.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[ChatRole]
    text: Mapped[str]
    cited_card_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime]


class PlanDraft(Base):
    __tablename__ = "plan_drafts"

    id: Mapped[PrimaryKey]
    board_id: Mapped[UUID] = mapped_column(ForeignKey("boards.id", ondelete="CASCADE"), unique=True)
    text: Mapped[str]
    generated_at: Mapped[datetime]
