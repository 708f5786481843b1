import math
from typing import TypeVar

from holt.exports.snapshot import ExportedBoard, ExportedCard
from holt.formats.json_canvas import (
    CanvasBoard,
    CanvasCard,
    CanvasDocument,
    CanvasEdge,
    CanvasNode,
    format_node_text,
    parse_node_text,
)
from holt.layout.card_size import FIXED_SIZE_KINDS, estimate_card_size

T = TypeVar("T")


def _omit_if_equal(value: T, node_value: T) -> T | None:
    return None if value == node_value else value


def _get_node_height(card: ExportedCard) -> float:
    if card.kind in FIXED_SIZE_KINDS:
        return card.height
    return estimate_card_size(
        card.kind,
        card.title,
        card.notes,
        width=card.width,
        checklist_item_count=len(card.checklist),
    ).height


def _build_node(board: ExportedBoard, node_id: str, card: ExportedCard) -> CanvasNode:
    text = format_node_text(card.title, card.notes, card.checklist)
    is_text_exact = not card.checklist and parse_node_text(text) == (card.title, card.notes)
    x, y = round(card.x), round(card.y)
    width, height = math.ceil(card.width), math.ceil(_get_node_height(card))
    return CanvasNode(
        id=node_id,
        type="text",
        x=x,
        y=y,
        width=width,
        height=height,
        color=None if card.category_index is None else board.categories[card.category_index].color,
        text=text,
        holt=CanvasCard(
            kind=card.kind,
            title=None if is_text_exact else card.title,
            notes="" if is_text_exact else card.notes,
            status=card.status,
            tags=card.tags,
            category_index=card.category_index,
            shape_type=card.shape_type,
            checklist=card.checklist,
            x=_omit_if_equal(card.x, x),
            y=_omit_if_equal(card.y, y),
            width=_omit_if_equal(card.width, width),
            height=_omit_if_equal(card.height, height),
        ),
    )


def format_json_canvas(board: ExportedBoard) -> str:
    """Uses short ids and omits defaults, so that a large board stays within MAX_IMPORT_BYTES."""
    node_ids = {card_id: str(index) for index, card_id in enumerate(board.cards)}
    document = CanvasDocument(
        nodes=[
            _build_node(board, node_ids[card_id], card) for card_id, card in board.cards.items()
        ],
        edges=[
            CanvasEdge(
                id=f"e{index}", from_node=node_ids[from_id], to_node=node_ids[to_id], label=label
            )
            for index, ((from_id, to_id), label) in enumerate(board.labels_by_edge.items())
        ],
        holt=CanvasBoard(title=board.title, categories=board.categories),
    )
    return document.model_dump_json(exclude_defaults=True)
