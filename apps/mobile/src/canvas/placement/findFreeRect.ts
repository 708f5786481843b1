import {
  containsRect,
  createCenteredRect,
  getCenter,
  getDistance,
  inflateRect,
  type Point,
  type Rect,
  type Size,
} from '../geometry';

/** Board units kept clear around a new card. */
const CARD_GAP = 24;
const SEARCH_STEP = 32;
/** The step grows by this factor on each ring, so that the search leaves a dense board quickly. */
const STEP_GROWTH = 1.06;
const DIRECTION_COUNT = 24;

interface PlacementRequest {
  size: Size;
  center: Point;
  /** A position inside this area wins over a nearer one outside it. */
  preferredArea: Rect | null;
  isOccupied: (area: Rect) => boolean;
}

function listRingRects(center: Point, radius: number, size: Size): Rect[] {
  return Array.from({ length: radius === 0 ? 1 : DIRECTION_COUNT }, (_, index) => {
    const angle = (index / DIRECTION_COUNT) * 2 * Math.PI;
    const x = center.x + Math.cos(angle) * radius;
    const y = center.y + Math.sin(angle) * radius;
    const rect = createCenteredRect({ x, y }, size);
    return { ...rect, x: Math.round(rect.x), y: Math.round(rect.y) };
  });
}

/** Searches outwards from `center`, ring by ring, for a rectangle that touches nothing. */
export function findFreeRect({ size, center, preferredArea, isOccupied }: PlacementRequest): Rect {
  const preferredRadius = preferredArea
    ? getDistance(center, getCenter(preferredArea)) +
      Math.hypot(preferredArea.width, preferredArea.height) / 2
    : 0;
  let nearestRect: Rect | undefined;
  for (let radius = 0, step = SEARCH_STEP; ; radius += step, step *= STEP_GROWTH) {
    const freeRects = listRingRects(center, radius, size).filter(
      rect => !isOccupied(inflateRect(rect, CARD_GAP))
    );
    const preferredRect = freeRects.find(
      rect => preferredArea && containsRect(preferredArea, rect)
    );
    if (preferredRect) return preferredRect;
    nearestRect ??= freeRects[0];
    if (nearestRect && radius >= preferredRadius) return nearestRect;
  }
}
