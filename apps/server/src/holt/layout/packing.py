"""Packs rectangles into columns, in order."""

import math
from collections.abc import Sequence

from holt.layout.geometry import Point, Size

# A phone shows about this height at the minimum zoom.
_MAX_SINGLE_COLUMN_HEIGHT = 3000
_PORTRAIT_ASPECT_RATIO = 1.8


def pack_columns(
    sizes: Sequence[Size], gap: float, *, min_column_height: float = _MAX_SINGLE_COLUMN_HEIGHT
) -> tuple[list[Point], Size]:
    """Return each rectangle's top-left corner and the size of the whole.

    Columns wrap above `min_column_height`, at the height that makes the whole a portrait.
    """
    area = sum((size.width + gap) * (size.height + gap) for size in sizes)
    column_height = max(min_column_height, math.sqrt(area * _PORTRAIT_ASPECT_RATIO))
    positions = []
    x = y = total_width = total_height = 0.0
    for size in sizes:
        if y > 0 and y + size.height > column_height:
            x, y = total_width + gap, 0.0
        positions.append(Point(x, y))
        total_width = max(total_width, x + size.width)
        total_height = max(total_height, y + size.height)
        y += size.height + gap
    return positions, Size(total_width, total_height)
