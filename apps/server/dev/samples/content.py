import math
from collections.abc import Sequence
from datetime import datetime
from itertools import pairwise
from typing import Unpack
from uuid import UUID, uuid4

from holt.sync.builders import (
    build_card_upsert,
    build_category_upsert,
    build_checklist_item_upsert,
    build_connection_upsert,
)
from holt.sync.schemas.fields import CardFields, StrokePoint
from holt.sync.schemas.operations import Operation, StrokeAppendOperation

Vertex = tuple[float, float]

POINT_SPACING = 4


def build_ellipse(center: Vertex, radius_x: float, radius_y: float) -> list[Vertex]:
    angles = (step * math.tau / 40 for step in range(43))
    return [
        (center[0] + radius_x * math.cos(angle), center[1] + radius_y * math.sin(angle))
        for angle in angles
    ]


class SampleContent:
    """Collects the operations that fill one sample board."""

    def __init__(self, now: datetime) -> None:
        self.now = now
        self.operations: list[Operation] = []

    def add_category(self, name: str, color: str) -> UUID:
        operation = build_category_upsert(
            uuid4(), {"name": name, "color": color, "sort_order": len(self.operations)}, self.now
        )
        self.operations.append(operation)
        return operation.record_id

    def add_card(self, parent_id: UUID | None, **fields: Unpack[CardFields]) -> UUID:
        card_id = uuid4()
        self.operations.append(build_card_upsert(card_id, fields, self.now))
        if parent_id is not None:
            self.operations.append(build_connection_upsert(parent_id, card_id, self.now))
        return card_id

    def add_checklist_items(self, card_id: UUID, is_done_by_text: dict[str, bool]) -> None:
        self.operations += [
            build_checklist_item_upsert(
                uuid4(),
                {"card_id": card_id, "text": text, "is_done": is_done, "sort_order": index},
                self.now,
            )
            for index, (text, is_done) in enumerate(is_done_by_text.items())
        ]

    def add_stroke(self, vertices: Sequence[Vertex], color: str = "ink", width: float = 3) -> None:
        points: list[StrokePoint] = []
        for start, end in pairwise(vertices):
            step_count = math.ceil(math.dist(start, end) / POINT_SPACING)
            points += [
                StrokePoint(
                    x=round(start[0] + (end[0] - start[0]) * step / step_count, 1),
                    y=round(start[1] + (end[1] - start[1]) * step / step_count, 1),
                    pressure=0.6,
                )
                for step in range(step_count + 1)
            ]
        self.operations.append(
            StrokeAppendOperation(
                id=uuid4(),
                type="stroke:append",
                record_id=uuid4(),
                edited_at=self.now,
                fields={"points": points, "color": color, "width": width},
            )
        )
