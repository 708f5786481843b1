"""Finds a free position for a new card beside an existing one."""

import math
from collections.abc import Sequence

from holt.layout.geometry import Point, Rectangle, Size

_SEARCH_RADIUS = 720
_SEARCH_STEP = 24
_ANCHOR_GAP = 40
_OBSTACLE_GAP = 16
# A phone is narrow: a position above or below keeps both cards on screen.
_HORIZONTAL_COST = 1.6
_UPWARD_COST = 1.15
# A position that is not hidden behind another card may cost this multiple of the nearest one.
_MAX_DETOUR_COST_RATIO = 3
_LINK_SAMPLE_COUNT = 12


def find_free_position(anchor: Rectangle, size: Size, obstacles: Sequence[Rectangle]) -> Point:
    """Return the top-left corner nearest to `anchor` at which `size` overlaps nothing.

    A slightly farther position wins if its link to `anchor` crosses no obstacle.
    """
    center = Point(
        round(anchor.x + (anchor.width - size.width) / 2),
        round(anchor.y + (anchor.height - size.height) / 2),
    )
    search_area = Rectangle(*center, *size)
    nearby_obstacles = [
        obstacle
        for obstacle in obstacles
        if obstacle.intersects(search_area, _SEARCH_RADIUS + _OBSTACLE_GAP)
    ]
    steps = range(-_SEARCH_RADIUS, _SEARCH_RADIUS + 1, _SEARCH_STEP)
    nearest: Point | None = None
    max_cost = math.inf
    for offset in sorted((Point(x, y) for x in steps for y in steps), key=_get_offset_cost):
        if _get_offset_cost(offset) > max_cost:
            break
        candidate = Rectangle(center.x + offset.x, center.y + offset.y, *size)
        if not candidate.intersects(anchor, _ANCHOR_GAP) and not any(
            candidate.intersects(obstacle, _OBSTACLE_GAP) for obstacle in nearby_obstacles
        ):
            if not _is_link_obstructed(anchor, offset, nearby_obstacles):
                return Point(candidate.x, candidate.y)
            if nearest is None:
                nearest = Point(candidate.x, candidate.y)
                max_cost = _get_offset_cost(offset) * _MAX_DETOUR_COST_RATIO
    return nearest or _find_position_below(anchor, size, obstacles)


def _is_link_obstructed(anchor: Rectangle, offset: Point, obstacles: Sequence[Rectangle]) -> bool:
    """Sample the line from the center of `anchor` along `offset`."""
    x, y = anchor.x + anchor.width / 2, anchor.y + anchor.height / 2
    fractions = (index / _LINK_SAMPLE_COUNT for index in range(_LINK_SAMPLE_COUNT))
    samples = (Rectangle(x + offset.x * part, y + offset.y * part, 0, 0) for part in fractions)
    return any(
        sample.intersects(obstacle)
        for sample in samples
        if not sample.intersects(anchor)
        for obstacle in obstacles
    )


def _get_offset_cost(offset: Point) -> float:
    vertical_cost = _UPWARD_COST if offset.y < 0 else 1
    return (offset.x * _HORIZONTAL_COST) ** 2 + (offset.y * vertical_cost) ** 2


def _find_position_below(anchor: Rectangle, size: Size, obstacles: Sequence[Rectangle]) -> Point:
    candidate = Rectangle(anchor.x, anchor.bottom + _ANCHOR_GAP, *size)
    for obstacle in sorted(obstacles, key=lambda rectangle: rectangle.y):
        if candidate.intersects(obstacle, _OBSTACLE_GAP):
            candidate = candidate._replace(y=obstacle.bottom + _OBSTACLE_GAP)
    return Point(candidate.x, candidate.y)
