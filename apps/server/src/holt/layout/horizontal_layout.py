"""Lays out a tree of any size as a mind map that grows left and right from its root."""

from collections.abc import Mapping, Sequence

from holt.layout.geometry import Point, Size
from holt.layout.packing import pack_columns

_LEVEL_GAP = 64
_SIBLING_GAP = 24
_BRANCH_GAP = 72
# Wrapping puts connections under cards, so siblings wrap only when there are many.
_MAX_UNWRAPPED_SIBLING_COUNT = 12


def layout_horizontal(
    root: int, children: Mapping[int, Sequence[int]], sizes: Sequence[Size]
) -> dict[int, Point]:
    """Return the top-left corner of each node, with the root centred on the origin."""
    level_order = [root]
    for index in level_order:
        level_order.extend(children[index])

    # A block is the bounding box of a subtree: its node on the left, its children on the right.
    block_sizes: dict[int, Size] = {}
    block_offsets: dict[int, Point] = {}
    for index in reversed(level_order[1:]):
        size = sizes[index]
        offsets, packed_size = _pack_blocks(children[index], block_sizes, _SIBLING_GAP)
        children_x = size.width + _LEVEL_GAP if offsets else size.width
        height = max(size.height, packed_size.height)
        block_sizes[index] = Size(children_x + packed_size.width, height)
        for child, offset in zip(children[index], offsets, strict=True):
            block_offsets[child] = Point(
                children_x + offset.x, (height - packed_size.height) / 2 + offset.y
            )

    root_size = sizes[root]
    positions = {root: Point(-root_size.width / 2, -root_size.height / 2)}
    right_branches, left_branches = _split_by_height(children[root], block_sizes)
    for branches, is_mirrored in ((right_branches, False), (left_branches, True)):
        gap = _BRANCH_GAP if any(children[branch] for branch in branches) else _SIBLING_GAP
        offsets, packed_size = _pack_blocks(branches, block_sizes, gap)
        origin = Point(root_size.width / 2 + _LEVEL_GAP, -packed_size.height / 2)
        stack = [
            (branch, origin.x + offset.x, origin.y + offset.y)
            for branch, offset in zip(branches, offsets, strict=True)
        ]
        while stack:
            index, x, y = stack.pop()
            size = sizes[index]
            positions[index] = Point(
                -x - size.width if is_mirrored else x,
                y + (block_sizes[index].height - size.height) / 2,
            )
            stack.extend(
                (child, x + block_offsets[child].x, y + block_offsets[child].y)
                for child in children[index]
            )
    return positions


def _pack_blocks(
    siblings: Sequence[int], block_sizes: Mapping[int, Size], gap: float
) -> tuple[list[Point], Size]:
    sizes = [block_sizes[index] for index in siblings]
    if len(siblings) <= _MAX_UNWRAPPED_SIBLING_COUNT:
        return pack_columns(sizes, gap, min_column_height=float("inf"))
    return pack_columns(sizes, gap)


def _split_by_height(
    branches: Sequence[int], block_sizes: Mapping[int, Size]
) -> tuple[Sequence[int], Sequence[int]]:
    half_height = sum(block_sizes[branch].height for branch in branches) / 2
    height = 0.0
    for count, branch in enumerate(branches):
        if height + block_sizes[branch].height / 2 > half_height:
            return branches[:count], branches[count:]
        height += block_sizes[branch].height
    return branches, []
