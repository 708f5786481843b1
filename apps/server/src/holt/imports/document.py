"""The format-independent result of parsing a file."""

from dataclasses import dataclass, field

from holt import limits
from holt.errors import ApiError, ErrorCode
from holt.formats.json_canvas import CanvasCategory, CanvasChecklistItem
from holt.layout.geometry import Point, Size
from holt.models.card import CardKind, CardStatus, ShapeType


class ImportRefusedError(ApiError):
    """The app shows `message` as it is, because it names a line or value in the user's file."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.IMPORT_REFUSED, message)


@dataclass
class ImportedCard:
    title: str
    notes: str = ""
    kind: CardKind = CardKind.IDEA
    status: CardStatus = CardStatus.OPEN
    tags: list[str] = field(default_factory=list)
    category_index: int | None = None
    shape_type: ShapeType | None = None
    checklist: list[CanvasChecklistItem] = field(default_factory=list)
    # Nesting, which becomes a connection. In an outline a parent precedes its children.
    parent_index: int | None = None
    position: Point | None = None
    width: float | None = None
    # Set only for a card that Holt exported, which keeps its exact position and size.
    exact_size: Size | None = None


@dataclass
class ImportedBoard:
    title: str = ""
    cards: list[ImportedCard] = field(default_factory=list)
    categories: list[CanvasCategory] = field(default_factory=list)
    # Keyed by the indices of the two cards; an empty label means none.
    labels_by_edge: dict[tuple[int, int], str] = field(default_factory=dict)
    warnings: list[str] = field(default_factory=list)

    def add_card(self, card: ImportedCard) -> int:
        """Returns the card's index."""
        check_count(len(self.cards) + 1, limits.MAX_CARDS_PER_BOARD, "cards")
        self.cards.append(card)
        return len(self.cards) - 1


def check_count(count: int, max_count: int, plural_noun: str) -> None:
    if count > max_count:
        raise ImportRefusedError(
            f"This has more than the {max_count:,} {plural_noun} that a board can hold."
        )


def check_depth(depth: int) -> None:
    """`depth` is 1 for a top-level item."""
    if depth > limits.MAX_IMPORT_DEPTH:
        raise ImportRefusedError(f"This is nested more than {limits.MAX_IMPORT_DEPTH} levels deep.")


def join_paragraphs(*paragraphs: str) -> str:
    return "\n\n".join(paragraph for paragraph in paragraphs if paragraph)
