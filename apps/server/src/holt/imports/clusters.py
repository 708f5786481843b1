from holt import limits
from holt.category_colors import DISTINCT_CATEGORY_COLORS
from holt.formats.json_canvas import CanvasCategory
from holt.imports.document import ImportedBoard
from holt.imports.overflow import split_text
from holt.models.card import CardKind


def mark_clusters(board: ImportedBoard) -> None:
    """Makes an outline's top-level branches clusters, each with a category that its cards share.

    A lone root is the board's subject: it stays uncategorised, and its branches count as top-level.
    """
    parent_indices = {card.parent_index for card in board.cards}
    root_count = sum(card.parent_index is None for card in board.cards)
    subject_index = 0 if root_count == 1 and 0 in parent_indices else None
    for index, card in enumerate(board.cards):
        if index == subject_index:
            card.kind = CardKind.CLUSTER
        elif card.parent_index == subject_index and index in parent_indices:
            card.kind = CardKind.CLUSTER
            card.category_index = _add_category(board, card.title)
        elif card.parent_index is not None:
            card.category_index = board.cards[card.parent_index].category_index


def _add_category(board: ImportedBoard, title: str) -> int | None:
    index = len(board.categories)
    if index == limits.MAX_CATEGORIES_PER_BOARD:
        return None
    name, _ = split_text(title, limits.MAX_CATEGORY_NAME_LENGTH)
    color = DISTINCT_CATEGORY_COLORS[index % len(DISTINCT_CATEGORY_COLORS)]
    board.categories.append(CanvasCategory(name=name, color=color))
    return index
