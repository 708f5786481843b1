"""What devices cache. Attribute names are column names; aliases are the JSON names."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from holt.models.card import CardKind, CardStatus, ShapeType
from holt.models.member import Role
from holt.models.suggestion import DecisionAction, SuggestionState
from holt.schemas import ApiModel
from holt.sync.schemas.fields import StrokePoint


class Board(ApiModel):
    id: UUID
    owner_id: UUID
    title: str
    gravity_on: bool
    created_at: datetime


class Member(ApiModel):
    id: UUID = Field(description="The user's id.")
    display_name: str
    role: Role


class Record(ApiModel):
    id: UUID
    revision: int
    deleted_at: datetime | None


class Category(Record):
    name: str
    color: str
    sort_order: int = Field(alias="order")


class Card(Record):
    kind: CardKind
    title: str
    notes: str
    category_id: UUID | None = Field(description="A deleted category counts as none.")
    tags: list[str]
    status: CardStatus
    x: float
    y: float
    width: float = Field(alias="w")
    height: float = Field(alias="h")
    photo_key: str | None
    shape_type: ShapeType | None
    is_pinned: bool
    created_by: UUID | None
    updated_by: UUID | None
    updated_at: datetime


class ChecklistItem(Record):
    card_id: UUID
    text: str
    is_done: bool = Field(alias="done")
    sort_order: int = Field(alias="order")
    updated_by: UUID | None


class Connection(Record):
    from_card_id: UUID
    to_card_id: UUID
    label: str | None
    updated_by: UUID | None


class Stroke(Record):
    points: list[StrokePoint]
    color: str
    width: float
    created_by: UUID | None


class Suggestion(Record):
    anchor_card_id: UUID
    perspective_id: UUID
    perspective_name: str
    title: str
    notes: str
    state: SuggestionState
    offset_x: float
    offset_y: float
    created_at: datetime


class Decision(Record):
    card_id: UUID | None = Field(description="The anchor, for a dismissed suggestion.")
    suggestion_id: UUID | None
    perspective_name: str | None
    action: DecisionAction
    summary: str
    by_user_id: UUID | None
    created_at: datetime = Field(alias="at")


class Comment(Record):
    card_id: UUID
    user_id: UUID | None
    text: str = Field(description="Empty while the comment is deleted.")
    created_at: datetime = Field(alias="at")


class Reaction(Record):
    card_id: UUID
    user_id: UUID | None
    emoji: str


class ConflictingValue(Record):
    card_id: UUID
    field: Literal["title", "notes"]
    value: str
    user_id: UUID | None
    created_at: datetime = Field(alias="at")


class ChangeSet(ApiModel):
    """Every record whose revision is above `fromRevision`, tombstones included."""

    board_id: UUID
    epoch: UUID
    from_revision: int
    revision: int
    board: Board | None = Field(description="Null when unchanged.")
    members: list[Member] | None = Field(description="The complete list, or null when unchanged.")
    categories: list[Category]
    cards: list[Card]
    checklist_items: list[ChecklistItem]
    connections: list[Connection]
    strokes: list[Stroke]
    suggestions: list[Suggestion]
    decisions: list[Decision]
    comments: list[Comment]
    reactions: list[Reaction]
    conflicting_values: list[ConflictingValue]
