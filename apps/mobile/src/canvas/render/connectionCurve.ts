import { clamp, getDistanceToSegment, type Point, type Rect } from '../geometry';

export interface Curve {
  start: Point;
  control1: Point;
  control2: Point;
  end: Point;
}

/**
 * A curve ends on the card's rectangle scaled by this factor. That rectangle lies inside every
 * outline, an ellipse included, so the card covers the end and no gap shows at a round corner.
 */
const ENDPOINT_RECT_SCALE = 0.7;
const MAX_SEGMENT_COUNT = 48;

function getEndpoint(rect: Rect, directionX: number, directionY: number): Point {
  'worklet';
  const halfWidth = rect.width / 2;
  const halfHeight = rect.height / 2;
  const distanceRatio = Math.max(
    Math.abs(directionX) / (halfWidth * ENDPOINT_RECT_SCALE),
    Math.abs(directionY) / (halfHeight * ENDPOINT_RECT_SCALE),
    2
  );
  return {
    x: rect.x + halfWidth + directionX / distanceRatio,
    y: rect.y + halfHeight + directionY / distanceRatio,
  };
}

/** An arc that leaves `from` vertically and reaches `to` horizontally; straight if they align. */
export function getConnectionCurve(from: Rect, to: Rect): Curve {
  'worklet';
  const directionX = to.x + to.width / 2 - (from.x + from.width / 2);
  const directionY = to.y + to.height / 2 - (from.y + from.height / 2);
  const start = getEndpoint(from, directionX * 0.6, directionY);
  const end = getEndpoint(to, -directionX, -directionY * 0.6);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return {
    start,
    control1: { x: start.x + deltaX * 0.12, y: start.y + deltaY * 0.48 },
    control2: { x: end.x - deltaX * 0.48, y: end.y - deltaY * 0.12 },
    end,
  };
}

/** `progress` runs from 0 at the start to 1 at the end. */
function getCurvePoint({ start, control1, control2, end }: Curve, progress: number): Point {
  'worklet';
  const remainder = 1 - progress;
  const startWeight = remainder ** 3;
  const control1Weight = 3 * remainder ** 2 * progress;
  const control2Weight = 3 * remainder * progress ** 2;
  const endWeight = progress ** 3;
  return {
    x:
      start.x * startWeight +
      control1.x * control1Weight +
      control2.x * control2Weight +
      end.x * endWeight,
    y:
      start.y * startWeight +
      control1.y * control1Weight +
      control2.y * control2Weight +
      end.y * endWeight,
  };
}

/** How many segments follow, within `tolerance`, a curve that strays `deviation` from its chord. */
export function countCurveSegments(deviation: number, tolerance: number): number {
  'worklet';
  return clamp(Math.ceil(Math.sqrt(deviation / tolerance)), 1, MAX_SEGMENT_COUNT);
}

/** A polyline within about `tolerance` board units of the curve. */
export function flattenCurve(curve: Curve, tolerance: number): Point[] {
  'worklet';
  const { start, control1, control2, end } = curve;
  const deviation = Math.max(
    getDistanceToSegment(control1, start, end),
    getDistanceToSegment(control2, start, end)
  );
  const segmentCount = countCurveSegments(deviation, tolerance);
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getCurvePoint(curve, index / segmentCount)
  );
}

/** The point half way between the ends. The curve advances faster vertically than horizontally. */
export function getCurveMidpoint(curve: Curve): Point {
  'worklet';
  const angle = Math.atan2(curve.end.y - curve.start.y, curve.end.x - curve.start.x);
  return getCurvePoint(curve, 0.5 + 0.12 * Math.cos(2 * angle));
}
