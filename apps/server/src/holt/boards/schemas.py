from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from holt.models.card import CardKind
from holt.models.member import Role
from holt.schemas import ApiModel
from holt.sync.schemas.fields import BoardTitle
from holt.sync.schemas.records import Member


class CreateBoardRequest(ApiModel):
    id: UUID
    title: BoardTitle


class DuplicateBoardRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="The copy's id; a retry is idempotent.")
    title: BoardTitle | None = Field(default=None, description="Defaults to the original's title.")


class MiniatureCard(ApiModel):
    id: UUID
    kind: CardKind
    x: float
    y: float
    width: float = Field(alias="w")
    height: float = Field(alias="h")
    color: str | None = Field(description="The colour of the card's category.")


class MiniatureConnection(ApiModel):
    from_card_id: UUID
    to_card_id: UUID


class MiniatureStroke(ApiModel):
    points: list[list[float]] = Field(description="A few [x, y] pairs.")
    color: str


class Miniature(ApiModel):
    """A bounded sample of a board's content."""

    cards: list[MiniatureCard]
    connections: list[MiniatureConnection]
    strokes: list[MiniatureStroke]


class BoardSummary(ApiModel):
    id: UUID
    title: str
    owner_id: UUID
    role: Role
    revision: int
    updated_at: datetime
    updated_by: UUID | None
    members: list[Member]
    miniature: Miniature


class BoardList(ApiModel):
    epoch: UUID
    boards: list[BoardSummary] = Field(description="The most recently updated first.")
