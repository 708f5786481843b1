"""JSON Canvas 1.0, with a `holt` key on the document and on nodes for what the format lacks."""

from typing import Annotated, TypeVar

from pydantic import FailFast, Field

from holt import limits
from holt.models.card import CardKind, CardStatus, ShapeType
from holt.schemas import ApiModel, Text
from holt.sync.schemas.fields import CardNotes, CardSize, CardTitle, Coordinate, HexColor, Tag

# The format asks for integers; some apps write fractions.
Number = int | float

Item = TypeVar("Item")
# A file of a million invalid items would otherwise produce gigabytes of error details.
FailFastList = Annotated[list[Item], FailFast()]


class CanvasCategory(ApiModel):
    name: Annotated[Text, Field(max_length=limits.MAX_CATEGORY_NAME_LENGTH)]
    color: HexColor


class CanvasChecklistItem(ApiModel):
    text: Annotated[Text, Field(max_length=limits.MAX_CHECKLIST_ITEM_LENGTH)]
    is_done: bool


class CanvasCard(ApiModel):
    kind: CardKind
    title: CardTitle
    notes: CardNotes
    status: CardStatus
    tags: Annotated[list[Tag], Field(max_length=limits.MAX_TAGS_PER_CARD)]
    category_index: Annotated[int, Field(ge=0)] | None = None
    shape_type: ShapeType | None = None
    checklist: FailFastList[CanvasChecklistItem]
    x: Coordinate
    y: Coordinate
    width: CardSize
    height: CardSize

    def format_text(self) -> str:
        """Returns the Markdown that other apps show for this card."""
        items = "\n".join(f"- [{'x' if i.is_done else ' '}] {i.text}" for i in self.checklist)
        return "\n\n".join(part for part in (self.title, self.notes, items) if part)


class CanvasNode(ApiModel):
    id: Text | int
    type: Text = "text"
    x: Annotated[Number, Field(ge=-limits.MAX_COORDINATE, le=limits.MAX_COORDINATE)]
    y: Annotated[Number, Field(ge=-limits.MAX_COORDINATE, le=limits.MAX_COORDINATE)]
    width: Annotated[Number, Field(ge=0, le=limits.MAX_COORDINATE)]
    height: Annotated[Number, Field(ge=0, le=limits.MAX_COORDINATE)]
    color: Text | int | None = None
    text: Text | None = None
    label: Text | None = None
    file: Text | None = None
    subpath: Text | None = None
    url: Text | None = None
    holt: CanvasCard | None = None


class CanvasEdge(ApiModel):
    id: Text | int | None = None
    from_node: Text | int
    to_node: Text | int
    label: Text | None = None


class CanvasBoard(ApiModel):
    title: Text
    categories: FailFastList[CanvasCategory]


class CanvasDocument(ApiModel):
    nodes: FailFastList[CanvasNode] = Field(default_factory=list)
    edges: FailFastList[CanvasEdge] = Field(default_factory=list)
    holt: CanvasBoard | None = None
