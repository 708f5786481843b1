"""The values that operations may set. Keys are column names; aliases are the JSON names."""

from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StrictBool, with_config
from typing_extensions import TypedDict

from holt import limits
from holt.models.card import CardKind, CardStatus, ShapeType
from holt.schemas import WIRE_CONFIG, Text

# An unknown field is refused, since ignoring it would lose an edit silently.
FIELDS_CONFIG = WIRE_CONFIG | ConfigDict(extra="forbid")

Coordinate = Annotated[
    float, Field(strict=True, ge=-limits.MAX_COORDINATE, le=limits.MAX_COORDINATE)
]
CardSize = Annotated[float, Field(strict=True, gt=0, le=limits.MAX_CARD_SIZE)]
SortOrder = Annotated[int, Field(strict=True, gt=-(2**31), lt=2**31)]
BoardTitle = Annotated[Text, Field(max_length=limits.MAX_BOARD_TITLE_LENGTH)]
CardTitle = Annotated[Text, Field(max_length=limits.MAX_CARD_TITLE_LENGTH)]
CardNotes = Annotated[Text, Field(max_length=limits.MAX_CARD_NOTES_LENGTH)]
Tag = Annotated[Text, Field(max_length=limits.MAX_TAG_LENGTH)]
PhotoKey = Annotated[str, Field(pattern=r"^[0-9A-Za-z_-]{1,64}$")]
HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
StrokeColor = Annotated[
    str, Field(pattern=r"^(#[0-9A-Fa-f]{6}|ink)$", description="`ink` follows the theme.")
]
StrokeWidth = Annotated[float, Field(strict=True, gt=0, le=limits.MAX_STROKE_WIDTH)]


@with_config(FIELDS_CONFIG)
class Point(TypedDict):
    x: Coordinate
    y: Coordinate


@with_config(FIELDS_CONFIG)
class StrokePoint(Point):
    pressure: Annotated[float, Field(strict=True, ge=0, le=1)]


@with_config(FIELDS_CONFIG)
class BoardFields(TypedDict, total=False):
    title: BoardTitle
    gravity_on: StrictBool


@with_config(FIELDS_CONFIG)
class CardFields(TypedDict, total=False):
    """A new card needs `kind`, `x` and `y`."""

    kind: CardKind
    title: CardTitle
    notes: CardNotes
    category_id: UUID | None
    tags: Annotated[list[Tag], Field(max_length=limits.MAX_TAGS_PER_CARD)]
    status: CardStatus
    x: Coordinate
    y: Coordinate
    width: Annotated[CardSize, Field(alias="w")]
    height: Annotated[CardSize, Field(alias="h")]
    photo_key: PhotoKey | None
    shape_type: ShapeType | None
    is_pinned: StrictBool


@with_config(FIELDS_CONFIG)
class CategoryFields(TypedDict, total=False):
    """A new category needs `name` and `color`."""

    name: Annotated[Text, Field(max_length=limits.MAX_CATEGORY_NAME_LENGTH)]
    color: HexColor
    sort_order: Annotated[SortOrder, Field(alias="order")]


@with_config(FIELDS_CONFIG)
class ChecklistItemFields(TypedDict, total=False):
    """A new item needs `cardId`, which never changes."""

    card_id: UUID
    text: Annotated[Text, Field(max_length=limits.MAX_CHECKLIST_ITEM_LENGTH)]
    is_done: Annotated[StrictBool, Field(alias="done")]
    sort_order: Annotated[SortOrder, Field(alias="order")]


@with_config(FIELDS_CONFIG)
class ConnectionFields(TypedDict, total=False):
    """A new connection needs both endpoints, which never change."""

    from_card_id: UUID
    to_card_id: UUID
    label: Annotated[Text, Field(max_length=limits.MAX_CONNECTION_LABEL_LENGTH)] | None


@with_config(FIELDS_CONFIG)
class StrokeFields(TypedDict):
    points: Annotated[
        list[StrokePoint], Field(min_length=1, max_length=limits.MAX_POINTS_PER_STROKE)
    ]
    color: StrokeColor
    width: StrokeWidth


@with_config(FIELDS_CONFIG)
class CommentFields(TypedDict):
    card_id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=limits.MAX_COMMENT_LENGTH)]


@with_config(FIELDS_CONFIG)
class ReactionFields(TypedDict):
    card_id: UUID
    emoji: Annotated[Text, Field(min_length=1, max_length=limits.MAX_EMOJI_LENGTH)]
    is_active: StrictBool


@with_config(FIELDS_CONFIG)
class SuggestionFields(TypedDict):
    anchor_card_id: UUID
    perspective_id: UUID
    perspective_name: Text
    title: CardTitle
    notes: CardNotes
    offset_x: Coordinate
    offset_y: Coordinate
