from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import AuthorId, BoardRecord, CardId, MergeableFields


class CardKind(StrEnum):
    IDEA = "idea"
    STICKY = "sticky"
    CHECKLIST = "checklist"
    PHOTO = "photo"
    SHAPE = "shape"
    CLUSTER = "cluster"


class CardStatus(StrEnum):
    OPEN = "open"
    EXPLORING = "exploring"
    DECIDED = "decided"
    DROPPED = "dropped"


class ShapeType(StrEnum):
    RECT = "rect"
    ELLIPSE = "ellipse"
    # Points right.
    ARROW = "arrow"
    ARROW_DOWN = "arrowDown"
    ARROW_LEFT = "arrowLeft"
    ARROW_UP = "arrowUp"


class Category(MergeableFields, BoardRecord):
    __tablename__ = "categories"

    name: Mapped[str]
    color: Mapped[str]
    sort_order: Mapped[int]


class Card(MergeableFields, BoardRecord):
    __tablename__ = "cards"

    kind: Mapped[CardKind]
    title: Mapped[str]
    notes: Mapped[str]
    # May name a deleted category, which counts as none; restoring the category then needs no edit.
    category_id: Mapped[UUID | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    status: Mapped[CardStatus]
    x: Mapped[float]
    y: Mapped[float]
    width: Mapped[float]
    height: Mapped[float]
    photo_key: Mapped[str | None]
    shape_type: Mapped[ShapeType | None]
    is_pinned: Mapped[bool]
    created_by: Mapped[AuthorId]
    title_updated_by: Mapped[AuthorId]
    notes_updated_by: Mapped[AuthorId]
    updated_at: Mapped[datetime]


class ChecklistItem(MergeableFields, BoardRecord):
    __tablename__ = "checklist_items"

    card_id: Mapped[CardId]
    text: Mapped[str]
    is_done: Mapped[bool]
    sort_order: Mapped[int]


class Connection(MergeableFields, BoardRecord):
    __tablename__ = "connections"

    from_card_id: Mapped[CardId]
    to_card_id: Mapped[CardId]
    label: Mapped[str | None]


class ConflictingValue(BoardRecord):
    """The losing side of a concurrent edit to a card's title or notes."""

    __tablename__ = "conflicting_values"

    card_id: Mapped[CardId]
    field: Mapped[str]
    value: Mapped[str]
    user_id: Mapped[AuthorId]
    created_at: Mapped[datetime]
