export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

export const ORIGIN: Point = { x: 0, y: 0 };

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function subtractPoints(point: Point, origin: Point): Point {
  'worklet';
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function getCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function translateRect(rect: Rect, offset: Point): Rect {
  'worklet';
  return { x: rect.x + offset.x, y: rect.y + offset.y, width: rect.width, height: rect.height };
}

export function inflateRect(rect: Rect, margin: number): Rect {
  'worklet';
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + margin * 2,
    height: rect.height + margin * 2,
  };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  'worklet';
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  'worklet';
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height })
  );
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** The rectangles must intersect. */
export function clipRect(rect: Rect, bounds: Rect): Rect {
  const x = Math.max(rect.x, bounds.x);
  const y = Math.max(rect.y, bounds.y);
  return {
    x,
    y,
    width: Math.min(rect.x + rect.width, bounds.x + bounds.width) - x,
    height: Math.min(rect.y + rect.height, bounds.y + bounds.height) - y,
  };
}

export function uniteRects(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

/** Requires at least one point. */
export function getPointBounds(points: readonly Point[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  // Opening a board runs this for every point of every stroke, so it makes no calls.
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index] as Point;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const ratio = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return getDistance(point, { x: start.x + deltaX * ratio, y: start.y + deltaY * ratio });
}

export function getDistanceToPolyline(point: Point, polyline: readonly Point[]): number {
  return polyline.reduce(
    (minimum, end, index) =>
      Math.min(minimum, getDistanceToSegment(point, polyline[index - 1] ?? end, end)),
    Infinity
  );
}

/** Uses the even-odd rule; the polygon is closed implicitly. */
export function isInsidePolygon(point: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    if (start.y > point.y === end.y > point.y) return;
    const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
    if (point.x < crossingX) isInside = !isInside;
  });
  return isInside;
}
