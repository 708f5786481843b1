from holt.layout.free_space import find_free_position
from holt.layout.geometry import Point, Rectangle, Size

ANCHOR = Rectangle(0, 0, 200, 100)
SIZE = Size(220, 200)


def test_prefers_position_below_anchor() -> None:
    assert find_free_position(ANCHOR, SIZE, []) == Point(-10, 142)


def test_avoids_obstacle() -> None:
    obstacle = Rectangle(-100, 120, 400, 300)

    position = find_free_position(ANCHOR, SIZE, [obstacle])

    assert position == Point(-10, -242)


def test_leaves_crowded_area() -> None:
    obstacle = Rectangle(-2000, -2000, 4000, 4000)

    assert find_free_position(ANCHOR, SIZE, [obstacle]) == Point(0, 2016)


def test_position_is_not_behind_a_neighbor() -> None:
    anchor = Rectangle(0, 0, 200, 100)
    neighbors = [Rectangle(0, 116, 200, 60), Rectangle(0, -600, 200, 580)]

    position = find_free_position(anchor, Size(220, 240), neighbors)

    assert abs(position.x) > 200
