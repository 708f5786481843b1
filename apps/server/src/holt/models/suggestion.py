from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from holt.models.base import AuthorId, BoardRecord, CardId


class SuggestionState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DISMISSED = "dismissed"


class DecisionAction(StrEnum):
    ACCEPTED = "accepted"
    EXPLORED = "explored"
    DROPPED = "dropped"


class Suggestion(BoardRecord):
    __tablename__ = "suggestions"

    anchor_card_id: Mapped[CardId]
    # No foreign key: a built-in perspective has no row, and a custom one can be deleted.
    perspective_id: Mapped[UUID]
    perspective_name: Mapped[str]
    title: Mapped[str]
    notes: Mapped[str]
    state: Mapped[SuggestionState]
    offset_x: Mapped[float]
    offset_y: Mapped[float]
    created_at: Mapped[datetime]


class Decision(BoardRecord):
    __tablename__ = "decisions"

    card_id: Mapped[UUID | None]
    suggestion_id: Mapped[UUID | None]
    perspective_name: Mapped[str | None]
    action: Mapped[DecisionAction]
    summary: Mapped[str]
    by_user_id: Mapped[AuthorId]
    created_at: Mapped[datetime]
