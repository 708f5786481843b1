from datetime import datetime

from sqlalchemy.orm import Mapped

from holt.models.base import AuthorId, BoardRecord, CardId


class Comment(BoardRecord):
    __tablename__ = "comments"

    card_id: Mapped[CardId]
    user_id: Mapped[AuthorId]
    text: Mapped[str]
    created_at: Mapped[datetime]
    deleted_by: Mapped[AuthorId]


class Reaction(BoardRecord):
    __tablename__ = "reactions"

    card_id: Mapped[CardId]
    user_id: Mapped[AuthorId]
    emoji: Mapped[str]
