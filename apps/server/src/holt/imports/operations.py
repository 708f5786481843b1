from collections.abc import Iterator
from datetime import datetime
from itertools import count
from uuid import UUID, uuid4, uuid5

from holt import limits
from holt.imports.document import ImportedBoard, ImportedCard, check_count
from holt.imports.placement import compute_card_bounds
from holt.layout.geometry import Rectangle
from holt.sync.builders import (
    build_card_upsert,
    build_category_upsert,
    build_checklist_item_upsert,
    build_connection_upsert,
)
from holt.sync.schemas.fields import CardFields
from holt.sync.schemas.operations import Operation


def _generate_ids() -> Iterator[UUID]:
    """Derives ids from one random namespace.

    `uuid4` releases the GIL for a moment, which restarts the event loop's wait for it. A worker
    thread that calls it for every record delays all rooms by hundreds of milliseconds.
    """
    namespace = uuid4()
    return (uuid5(namespace, str(index)) for index in count())


def _build_card_fields(
    card: ImportedCard, bounds: Rectangle, category_ids: list[UUID]
) -> CardFields:
    return {
        "kind": card.kind,
        "title": card.title,
        "notes": card.notes,
        "status": card.status,
        "tags": card.tags,
        "category_id": None if card.category_index is None else category_ids[card.category_index],
        "shape_type": card.shape_type,
        "x": bounds.x,
        "y": bounds.y,
        "width": bounds.width,
        "height": bounds.height,
    }


def _collect_edges(board: ImportedBoard) -> dict[tuple[int, int], str]:
    nesting = {
        (card.parent_index, index): ""
        for index, card in enumerate(board.cards)
        if card.parent_index is not None and (index, card.parent_index) not in board.labels_by_edge
    }
    return nesting | board.labels_by_edge


def build_operations(board: ImportedBoard, now: datetime) -> list[Operation]:
    edges = _collect_edges(board)
    check_count(len(edges), limits.MAX_CONNECTIONS_PER_BOARD, "connections")
    item_count = sum(len(card.checklist) for card in board.cards)
    check_count(item_count, limits.MAX_CHECKLIST_ITEMS_PER_BOARD, "checklist items")

    ids = _generate_ids()
    category_ids = [next(ids) for _ in board.categories]
    card_ids = [next(ids) for _ in board.cards]
    operations: list[Operation] = [
        build_category_upsert(
            category_ids[index],
            {"name": category.name, "color": category.color, "sort_order": index},
            now,
        )
        for index, category in enumerate(board.categories)
    ]
    for card_id, card, bounds in zip(
        card_ids, board.cards, compute_card_bounds(board.cards), strict=True
    ):
        operations.append(
            build_card_upsert(card_id, _build_card_fields(card, bounds, category_ids), now)
        )
        operations.extend(
            build_checklist_item_upsert(
                next(ids),
                {
                    "card_id": card_id,
                    "text": item.text,
                    "is_done": item.is_done,
                    "sort_order": index,
                },
                now,
            )
            for index, item in enumerate(card.checklist)
        )
    operations.extend(
        build_connection_upsert(card_ids[from_index], card_ids[to_index], now, label or None)
        for (from_index, to_index), label in edges.items()
    )
    return operations
