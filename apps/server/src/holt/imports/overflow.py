"""Moves text that exceeds a field's limit to where it fits."""

from collections import defaultdict

import regex

from holt import limits
from holt.imports.document import ImportedBoard, ImportedCard, join_paragraphs

_CONTINUATION_SUFFIX = " (continued)"
_GRAPHEME = regex.compile(r"\X")


def split_text(text: str, max_length: int) -> tuple[str, str]:
    """Splits at the last late space within `max_length`, or else between two graphemes."""
    if len(text) <= max_length:
        return text, ""
    window = text[: max_length + 1]
    index = max(window.rfind(" "), window.rfind("\n"))
    if index < max_length // 2:
        index = len(window) - len(_GRAPHEME.findall(window)[-1]) or max_length
    return text[:index].rstrip(), text[index:].lstrip()


def _move_overflowing_labels(board: ImportedBoard) -> None:
    long_labels = defaultdict(list)
    for edge, label in board.labels_by_edge.items():
        board.labels_by_edge[edge], remainder = split_text(
            label, limits.MAX_CONNECTION_LABEL_LENGTH
        )
        if remainder:
            long_labels[edge[0]].append(label)
    for card_index, labels in long_labels.items():
        card = board.cards[card_index]
        card.notes = join_paragraphs(card.notes, *labels)


def _add_continuation_cards(board: ImportedBoard, card_index: int) -> None:
    card = board.cards[card_index]
    card.notes, remainder = split_text(card.notes, limits.MAX_CARD_NOTES_LENGTH)
    title, _ = split_text(card.title, limits.MAX_CARD_TITLE_LENGTH - len(_CONTINUATION_SUFFIX))
    while remainder:
        notes, remainder = split_text(remainder, limits.MAX_CARD_NOTES_LENGTH)
        continuation = ImportedCard(
            title=title + _CONTINUATION_SUFFIX,
            notes=notes,
            category_index=card.category_index,
            parent_index=card_index,
            position=card.position,
            width=card.width,
        )
        board.add_card(continuation)


def move_overflowing_text(board: ImportedBoard) -> None:
    board.title, remainder = split_text(board.title, limits.MAX_BOARD_TITLE_LENGTH)
    if remainder:
        board.warnings.append(f"The board’s name was shortened to “{board.title}”.")
    _move_overflowing_labels(board)

    card_count = len(board.cards)
    for index, card in enumerate(board.cards[:card_count]):
        card.title, remainder = split_text(card.title, limits.MAX_CARD_TITLE_LENGTH)
        card.notes = join_paragraphs(remainder, card.notes)
        _add_continuation_cards(board, index)
    if len(board.cards) > card_count:
        board.warnings.append("Very long notes continue on connected cards.")
