from collections import defaultdict

from holt.imports.document import ImportedCard
from holt.layout.card_size import estimate_card_size
from holt.layout.geometry import Point, Rectangle, Size
from holt.layout.tree_layout import TreeNode, layout_tree
from holt.limits import MAX_COORDINATE
from holt.models.card import CardStatus

_COLUMN_WIDTH = 10
_CARD_GAP = 20


def _get_size(card: ImportedCard) -> Size:
    return card.exact_size or estimate_card_size(
        card.kind,
        card.title,
        card.notes,
        width=card.width,
        has_category=card.category_index is not None,
        has_chips=card.status != CardStatus.OPEN,
    )


def _separate_vertically(cards: list[ImportedCard], bounds: list[Rectangle]) -> None:
    """Moves each card below those above it, since it can be taller than its node was."""
    free_y_by_column: dict[int, float] = defaultdict(lambda: -MAX_COORDINATE)
    for index in sorted(range(len(cards)), key=lambda index: bounds[index].y):
        rectangle = bounds[index]
        if cards[index].exact_size:
            continue
        columns = range(
            int(rectangle.x // _COLUMN_WIDTH), int((rectangle.right - 1) // _COLUMN_WIDTH) + 1
        )
        y = max(rectangle.y, *(free_y_by_column[column] for column in columns))
        bounds[index] = rectangle._replace(y=min(y, MAX_COORDINATE))
        free_y_by_column.update(dict.fromkeys(columns, bounds[index].bottom + _CARD_GAP))


def compute_card_bounds(cards: list[ImportedCard]) -> list[Rectangle]:
    """Returns each card's bounds: the file's positions if it has them, or else the tree layout."""
    sizes = [_get_size(card) for card in cards]
    positions: list[Point] = [card.position for card in cards if card.position]
    has_positions = bool(positions)
    if not has_positions:
        positions = layout_tree(
            [TreeNode(size, card.parent_index) for card, size in zip(cards, sizes, strict=True)]
        )
    bounds = [Rectangle(*position, *size) for position, size in zip(positions, sizes, strict=True)]
    if has_positions:
        _separate_vertically(cards, bounds)
    return bounds
