"""Positions the cards of a draft or an imported outline with no overlap, in linear time."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from holt.layout.geometry import Point, Size
from holt.layout.horizontal_layout import layout_horizontal
from holt.layout.packing import pack_columns
from holt.layout.radial_layout import MAX_BRANCH_COUNT, MAX_LEAF_COUNT, layout_radial

_TREE_GAP = 72
_MIN_FOREST_HEIGHT = 900


class TreeNode(NamedTuple):
    size: Size
    parent_index: int | None


def layout_tree(nodes: Sequence[TreeNode]) -> list[Point]:
    """Return each node's top-left corner, in whole points.

    A parent must precede its children in `nodes`. There may be any number of roots.
    """
    sizes = [node.size for node in nodes]
    roots = []
    children: dict[int, list[int]] = defaultdict(list)
    for index, node in enumerate(nodes):
        if node.parent_index is None:
            roots.append(index)
        elif 0 <= node.parent_index < index:
            children[node.parent_index].append(index)
        else:
            raise ValueError(f"node {index} has parent_index {node.parent_index}; expected less")

    trees = [
        (layout_radial if _fits_radial_layout(root, children) else layout_horizontal)(
            root, children, sizes
        )
        for root in roots
    ]
    bounds = [_get_bounds(tree, sizes) for tree in trees]
    offsets, _ = pack_columns(
        [size for _, size in bounds], _TREE_GAP, min_column_height=_MIN_FOREST_HEIGHT
    )
    positions = {
        index: Point(round(point.x - corner.x + offset.x), round(point.y - corner.y + offset.y))
        for tree, (corner, _), offset in zip(trees, bounds, offsets, strict=True)
        for index, point in tree.items()
    }
    return [positions[index] for index in range(len(nodes))]


def layout_landscape_tree(nodes: Sequence[TreeNode]) -> list[Point]:
    """Return the layout of `layout_tree` with its axes exchanged."""
    transposed = [node._replace(size=Size(node.size.height, node.size.width)) for node in nodes]
    return [Point(point.y, point.x) for point in layout_tree(transposed)]


def _fits_radial_layout(root: int, children: Mapping[int, Sequence[int]]) -> bool:
    branches = children[root]
    return len(branches) <= MAX_BRANCH_COUNT and all(
        len(children[branch]) <= MAX_LEAF_COUNT
        and not any(children[leaf] for leaf in children[branch])
        for branch in branches
    )


def _get_bounds(tree: Mapping[int, Point], sizes: Sequence[Size]) -> tuple[Point, Size]:
    left = min(point.x for point in tree.values())
    top = min(point.y for point in tree.values())
    right = max(point.x + sizes[index].width for index, point in tree.items())
    bottom = max(point.y + sizes[index].height for index, point in tree.items())
    return Point(left, top), Size(right - left, bottom - top)
