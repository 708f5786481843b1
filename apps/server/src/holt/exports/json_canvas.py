import math
from uuid import UUID

from holt.exports.canvas_format import (
    CanvasBoard,
    CanvasCard,
    CanvasDocument,
    CanvasEdge,
    CanvasNode,
)
from holt.exports.snapshot import ExportedBoard
from holt.layout.card_size import estimate_card_size
from holt.models.card import CardKind


def _build_node(board: ExportedBoard, card_id: UUID, card: CanvasCard) -> CanvasNode:
    height = card.height
    if card.kind not in (CardKind.SHAPE, CardKind.PHOTO):
        # A text card's stored height does not follow edits to its text.
        height = estimate_card_size(
            card.kind,
            card.title,
            card.notes,
            width=card.width,
            checklist_item_count=len(card.checklist),
        ).height
    return CanvasNode(
        id=card_id.hex,
        x=round(card.x),
        y=round(card.y),
        width=math.ceil(card.width),
        height=math.ceil(height),
        color=None if card.category_index is None else board.categories[card.category_index].color,
        text=card.format_text(),
        holt=card,
    )


def format_json_canvas(board: ExportedBoard) -> str:
    document = CanvasDocument(
        nodes=[_build_node(board, card_id, card) for card_id, card in board.cards.items()],
        edges=[
            CanvasEdge(id=f"edge-{index}", from_node=from_id.hex, to_node=to_id.hex, label=label)
            for index, ((from_id, to_id), label) in enumerate(board.labels_by_edge.items())
        ],
        holt=CanvasBoard(title=board.title, categories=board.categories),
    )
    return document.model_dump_json(exclude_none=True)
