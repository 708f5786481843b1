import type { SkCanvas, SkPathBuilder } from '@shopify/react-native-skia';
import { getStroke } from 'perfect-freehand';

import type { Colors } from '../../design/tokens';
import type { Stroke } from '../../records/types';
import type { DetailLevel } from './detailLevel';
import {
  getDistance,
  getDistanceToSegment,
  getPointBounds,
  inflateRect,
  type Point,
  type Rect,
} from '../geometry';
import { getFillPaint, getStrokePaint } from './paints';
import { addPolyline, drawPath } from './primitives';
import type { RenderContext } from './renderContext';

export type StrokeContent = Pick<Stroke, 'points' | 'color' | 'width'>;

/** The stored colour of strokes that follow the theme. */
export const THEME_STROKE_COLOR = 'ink';

const THINNING = 0.6;
/** Lighter pressure is raised to this, so that the stroke stays visible. */
const MIN_PRESSURE = 0.15;
/** In board units. Both are about one pixel at the minimum zoom. */
const MIN_SIMPLIFIED_WIDTH = 2.5;
const SIMPLIFICATION_TOLERANCE = 1.2;

export function resolveStrokeColor(colors: Colors, color: string): string {
  return color === THEME_STROKE_COLOR ? colors.text : color;
}

/** The radius that perfect-freehand gives a point of this `pressure`. */
export function getStrokeRadius(width: number, pressure: number): number {
  'worklet';
  return width * (0.5 - THINNING * (0.5 - Math.max(pressure, MIN_PRESSURE)));
}

export function getStrokeBounds({ points, width }: Omit<StrokeContent, 'color'>): Rect {
  const margin = Math.max(getStrokeRadius(width, 1), MIN_SIMPLIFIED_WIDTH);
  return inflateRect(getPointBounds(points), margin);
}

/** Ramer–Douglas–Peucker: keeps the points that deviate from a line by more than the tolerance. */
function simplifyPolyline(points: readonly Point[]): readonly Point[] {
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last || points.length < 3) {
    return points;
  }
  let maxDistance = SIMPLIFICATION_TOLERANCE;
  let splitIndex = 0;
  points.forEach((point, index) => {
    const distance = getDistanceToSegment(point, first, last);
    if (distance > maxDistance) {
      maxDistance = distance;
      splitIndex = index;
    }
  });
  if (splitIndex === 0) {
    return [first, last];
  }
  return [
    ...simplifyPolyline(points.slice(0, splitIndex + 1)).slice(0, -1),
    ...simplifyPolyline(points.slice(splitIndex)),
  ];
}

function addOutline(builder: SkPathBuilder, { points, width }: StrokeContent): void {
  const outline = getStroke(
    points.map(({ x, y, pressure }) => [x, y, Math.max(pressure, MIN_PRESSURE)]),
    { size: width, thinning: THINNING, streamline: 0.3, simulatePressure: false, last: true }
  );
  outline.forEach(([x, y], index) => {
    const [nextX, nextY] = outline[index + 1] ?? [x, y];
    if (index === 0) {
      builder.moveTo(x, y);
    }
    builder.quadTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
  });
  builder.close();
}

/** At the title detail level, draws a simplified line of constant width. */
export function drawStroke(
  canvas: SkCanvas,
  context: RenderContext,
  stroke: StrokeContent,
  detailLevel: DetailLevel
): void {
  const { points } = stroke;
  const [first] = points;
  if (!first) {
    return;
  }
  const color = resolveStrokeColor(context.colors, stroke.color);
  const meanPressure = points.reduce((sum, point) => sum + point.pressure, 0) / points.length;
  const radius = getStrokeRadius(stroke.width, meanPressure);

  if (points.every(point => getDistance(first, point) <= radius)) {
    const dotRadius = Math.max(radius, stroke.width / 2, MIN_SIMPLIFIED_WIDTH / 2);
    canvas.drawCircle(first.x, first.y, dotRadius, getFillPaint(context, color));
  } else if (detailLevel === 'title') {
    const paint = getStrokePaint(context, color, Math.max(2 * radius, MIN_SIMPLIFIED_WIDTH));
    drawPath(canvas, paint, builder => addPolyline(builder, simplifyPolyline(points)));
  } else {
    drawPath(canvas, getFillPaint(context, color), builder => addOutline(builder, stroke));
  }
}
