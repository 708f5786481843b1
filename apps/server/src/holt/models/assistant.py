from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base, PrimaryKey


class ChatRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class RequestKind(StrEnum):
    INTERVIEW = "interview"
    DRAFT = "draft"
    SUGGESTION = "suggestion"
    CHAT = "chat"
    PLAN = "plan"


class AttemptState(StrEnum):
    RESERVED = "reserved"
    COMPLETED = "completed"
    FAILED = "failed"


class AssistantAttempt(Base):
    """One call to the assistant. The board, suggestion or answer that it makes takes its id."""

    __tablename__ = "assistant_attempts"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Chosen by the client, and repeated by its retries.
    request_id: Mapped[UUID]
    kind: Mapped[RequestKind]
    state: Mapped[AttemptState]
    uses_free_quota: Mapped[bool]
    # The result of an interview, which no other table holds.
    questions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]


class Perspective(Base):
    """A custom perspective. The built-in ones are constants."""

    __tablename__ = "perspectives"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    instruction: Mapped[str]
    created_at: Mapped[datetime]


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "board_id", "user_id", "sequence_number"),)

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    board_id: Mapped[UUID] = mapped_column(ForeignKey("boards.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[ChatRole]
    text: Mapped[str]
    cited_card_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    gaps: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    read_card_count: Mapped[int] = mapped_column(default=0)
    unread_card_count: Mapped[int] = mapped_column(default=0)
    has_images: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class PlanDraft(Base):
    __tablename__ = "plan_drafts"

    id: Mapped[PrimaryKey]
    board_id: Mapped[UUID] = mapped_column(ForeignKey("boards.id", ondelete="CASCADE"), unique=True)
    title: Mapped[str]
    sections: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    gaps: Mapped[list[str]] = mapped_column(ARRAY(Text))
    read_card_count: Mapped[int]
    unread_card_count: Mapped[int]
    has_images: Mapped[bool]
    board_revision: Mapped[int] = mapped_column(BigInteger)
    generated_at: Mapped[datetime]
