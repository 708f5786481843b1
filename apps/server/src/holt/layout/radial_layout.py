"""Lays out a small two-level tree around its root, in the proportions of a portrait phone.

Branches form two columns above and below the root. Each branch leaves the corner that faces
the root empty, so the root's connection reaches it without crossing a card.
"""

from collections.abc import Mapping, Sequence

from holt.layout.geometry import Point, Rectangle, Size

MAX_BRANCH_COUNT = 6
MAX_LEAF_COUNT = 4

_LEAF_GAP = 24
_ROW_GAP = 64
_COLUMN_GAP = 56
_ROOT_GAP = 44


def layout_radial(
    root: int, children: Mapping[int, Sequence[int]], sizes: Sequence[Size]
) -> dict[int, Point]:
    """Return the top-left corner of each node, with the root centred on the origin."""
    root_size = sizes[root]
    positions = {root: Point(-root_size.width / 2, -root_size.height / 2)}
    branches = children[root]
    rows = [branches[start : start + 2] for start in range(0, len(branches), 2)]
    if len(branches) == 2:
        rows = [branches[:1], branches[1:]]
    # Distance from the origin at which the next row starts, above (-1) and below (1).
    row_offsets = dict.fromkeys((-1, 1), root_size.height / 2 + _ROOT_GAP)
    for row_index, row in enumerate(rows):
        y_direction = 1 if row_index % 2 else -1
        row_height = 0.0
        for x_direction, branch in zip((-1, 1), row, strict=False):
            rectangles = _layout_branch(branch, children[branch], sizes)
            width = max(rectangle.right for rectangle in rectangles.values())
            row_height = max(row_height, *(rectangle.bottom for rectangle in rectangles.values()))
            x_offset = _COLUMN_GAP / 2 if len(row) == 2 else -width / 2
            for index, rectangle in rectangles.items():
                positions[index] = Point(
                    _mirror(x_offset + rectangle.x, rectangle.width, x_direction),
                    _mirror(row_offsets[y_direction] + rectangle.y, rectangle.height, y_direction),
                )
        row_offsets[y_direction] += row_height + 2 * _ROW_GAP
    return positions


def _mirror(start: float, length: float, direction: int) -> float:
    return start if direction > 0 else -start - length


def _layout_branch(
    branch: int, leaves: Sequence[int], sizes: Sequence[Size]
) -> dict[int, Rectangle]:
    """Lay out a branch below and right of the root: near leaf, branch row, far leaves."""
    far_leaves, near_leaves, side_leaves = leaves[:2], leaves[2:3], leaves[3:]
    rows = [row for row in (near_leaves, [branch, *side_leaves], far_leaves) if row]
    row_widths = [
        sum(sizes[index].width for index in row) + _LEAF_GAP * (len(row) - 1) for row in rows
    ]
    width = max(row_widths)
    rectangles = {}
    y = 0.0
    for row, row_width in zip(rows, row_widths, strict=True):
        is_outer_aligned = row is near_leaves or (branch in row and len(row) > 1)
        x = (width - row_width) * (1 if is_outer_aligned else 0.4)
        row_height = max(sizes[index].height for index in row)
        for index in row:
            size = sizes[index]
            rectangles[index] = Rectangle(x, y + (row_height - size.height) / 2, *size)
            x += size.width + _LEAF_GAP
        y += row_height + _ROW_GAP
    return rectangles
