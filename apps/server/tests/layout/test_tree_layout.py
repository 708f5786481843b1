import random
from collections.abc import Sequence

import pytest

from holt.layout.geometry import Rectangle, Size
from holt.layout.tree_layout import TreeNode, layout_landscape_tree, layout_tree

CARD_SIZE = Size(200, 140)


def get_rectangles(nodes: Sequence[TreeNode]) -> list[Rectangle]:
    return [
        Rectangle(*point, *node.size) for point, node in zip(layout_tree(nodes), nodes, strict=True)
    ]


def count_overlaps(rectangles: Sequence[Rectangle]) -> int:
    overlap_count = 0
    active: list[Rectangle] = []
    for rectangle in sorted(rectangles, key=lambda rectangle: rectangle.y):
        active = [other for other in active if other.bottom > rectangle.y]
        overlap_count += sum(rectangle.intersects(other) for other in active)
        active.append(rectangle)
    return overlap_count


@pytest.mark.parametrize("seed", range(60))
def test_random_forest_has_no_overlap(seed: int) -> None:
    generator = random.Random(seed)
    nodes = []
    for index in range(generator.choice([3, 8, 14, 200])):
        size = Size(generator.randint(100, 260), generator.randint(50, 240))
        is_root = index == 0 or generator.random() < 0.05
        nodes.append(TreeNode(size, None if is_root else generator.randrange(index // 3 + 1)))

    assert count_overlaps(get_rectangles(nodes)) == 0


def test_draft_of_four_clusters_fits_portrait_phone_at_zoom_0_4() -> None:
    nodes = [TreeNode(Size(180, 56), None), *[TreeNode(Size(130, 56), 0)] * 4]
    nodes += [TreeNode(CARD_SIZE, cluster) for cluster in (1, 2, 3, 4) for _ in range(3)]

    rectangles = get_rectangles(nodes)

    assert max(rectangle.right for rectangle in rectangles) * 0.4 < 390
    assert max(rectangle.bottom for rectangle in rectangles) * 0.4 < 600


def test_landscape_draft_fits_tablet_at_zoom_0_6_with_no_overlap() -> None:
    nodes = [TreeNode(Size(180, 56), None), *[TreeNode(Size(130, 56), 0)] * 4]
    nodes += [TreeNode(CARD_SIZE, cluster) for cluster in (1, 2, 3, 4) for _ in range(3)]

    points = layout_landscape_tree(nodes)

    rectangles = [Rectangle(*point, *node.size) for point, node in zip(points, nodes, strict=True)]
    assert count_overlaps(rectangles) == 0
    assert max(rectangle.right for rectangle in rectangles) * 0.6 < 1180
    assert max(rectangle.bottom for rectangle in rectangles) * 0.6 < 600


def test_outline_of_10000_nodes_and_100_levels_has_no_overlap() -> None:
    nodes = [TreeNode(CARD_SIZE, None)]
    nodes += [TreeNode(CARD_SIZE, 0 if index % 100 == 0 else index) for index in range(9999)]

    assert count_overlaps(get_rectangles(nodes)) == 0


def test_flat_list_wraps_into_columns() -> None:
    nodes = [TreeNode(CARD_SIZE, None), *[TreeNode(CARD_SIZE, 0)] * 9999]

    assert max(rectangle.bottom for rectangle in get_rectangles(nodes)) < 20_000


def test_parent_after_child_is_refused() -> None:
    with pytest.raises(ValueError, match="node 0 has parent_index 1"):
        layout_tree([TreeNode(CARD_SIZE, 1), TreeNode(CARD_SIZE, None)])
