"""JSON Canvas 1.0, with a `holt` key on the document and on nodes for what the format lacks."""

import re
from collections.abc import Sequence
from typing import Annotated, TypeVar

from pydantic import FailFast, Field

from holt import limits
from holt.formats.markup import convert_inline_markdown
from holt.models.card import CardKind, CardStatus, ShapeType
from holt.schemas import ApiModel, Text
from holt.sync.schemas.fields import CardNotes, CardSize, CardTitle, Coordinate, HexColor, Tag

# The format asks for integers; some apps write fractions.
Number = int | float

Item = TypeVar("Item")
# A file of a million invalid items would otherwise produce gigabytes of error details.
FailFastList = Annotated[list[Item], FailFast()]

_HEADING_MARKER = re.compile(r"^#{1,6}\s+")


class CanvasCategory(ApiModel):
    name: Annotated[Text, Field(max_length=limits.MAX_CATEGORY_NAME_LENGTH)]
    color: HexColor


class CanvasChecklistItem(ApiModel):
    text: Annotated[Text, Field(max_length=limits.MAX_CHECKLIST_ITEM_LENGTH)]
    is_done: bool


class CanvasCard(ApiModel):
    """A field that is None has the value that the node itself gives."""

    kind: CardKind = CardKind.IDEA
    title: CardTitle | None = None
    # Only beside `title`.
    notes: CardNotes = ""
    status: CardStatus = CardStatus.OPEN
    tags: list[Tag] = Field(default_factory=list, max_length=limits.MAX_TAGS_PER_CARD)
    category_index: Annotated[int, Field(ge=0)] | None = None
    shape_type: ShapeType | None = None
    checklist: FailFastList[CanvasChecklistItem] = Field(default_factory=list)
    x: Coordinate | None = None
    y: Coordinate | None = None
    width: CardSize | None = None
    height: CardSize | None = None


class CanvasNode(ApiModel):
    id: Text | int
    type: Text | None = None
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


def format_node_text(title: str, notes: str, checklist: Sequence[CanvasChecklistItem]) -> str:
    """Returns the Markdown that other apps show for a card."""
    items = "\n".join(f"- [{'x' if item.is_done else ' '}] {item.text}" for item in checklist)
    return "\n\n".join(part for part in (title, notes, items) if part)


def parse_node_text(text: str) -> tuple[str, str]:
    """Returns the first line and the rest, as plain text."""
    lines = []
    is_in_fence = False
    for line in text.splitlines():
        is_in_fence ^= line.startswith("```")
        is_code = is_in_fence or line.startswith("```")
        lines.append(line if is_code else convert_inline_markdown(_HEADING_MARKER.sub("", line)))
    title, _, notes = "\n".join(lines).strip().partition("\n")
    return title.strip(), notes.strip()
