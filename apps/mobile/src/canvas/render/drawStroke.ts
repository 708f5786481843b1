import type { SkCanvas, SkPathBuilder } from '@shopify/react-native-skia';
import { getStroke } from 'perfect-freehand';

import type { Colors } from '../../design/tokens';
import type { Stroke, StrokePoint } from '../../records/types';
import type { DetailLevel } from './detailLevel';
import {
  getDistance,
  getDistanceToSegment,
  getPointBounds,
  inflateRect,
  type Rect,
} from '../geometry';
import { drawStrokeMesh } from './drawStrokeMesh';
import { getFillPaint } from './paints';
import { drawPath } from './primitives';
import type { RenderContext } from './renderContext';

export type StrokeContent = Pick<Stroke, 'points' | 'color' | 'width'>;

/** The stored colour of strokes that follow the theme. */
export const THEME_STROKE_COLOR = 'ink';

/** How much further than its radius a simplified stroke can reach at a corner. */
const MAX_MITER_RATIO = 1.25;
const THINNING = 0.6;
/** Lighter pressure is raised to this, so that the stroke stays visible. */
const MIN_PRESSURE = 0.15;
/** In board units. At the minimum zoom, both are less than a point. */
const MIN_SIMPLIFIED_WIDTH = 2.5;
const SIMPLIFICATION_TOLERANCE = 0.9;

export function resolveStrokeColor(colors: Colors, color: string): string {
  return color === THEME_STROKE_COLOR ? colors.text : color;
}

/** The radius that perfect-freehand gives a point of this `pressure`. */
export function getStrokeRadius(width: number, pressure: number): number {
  'worklet';
  return width * (0.5 - THINNING * (0.5 - Math.max(pressure, MIN_PRESSURE)));
}

export function getStrokeBounds({ points, width }: Omit<StrokeContent, 'color'>): Rect {
  const margin = getStrokeRadius(width, 1) * MAX_MITER_RATIO + MIN_SIMPLIFIED_WIDTH;
  return inflateRect(getPointBounds(points), margin);
}

/** Ramer–Douglas–Peucker: keeps the points that deviate from a line by more than the tolerance. */
function simplifyPolyline(points: readonly StrokePoint[]): readonly StrokePoint[] {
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

/** At the title detail level, draws a simplified line. */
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
    const meshPoints = simplifyPolyline(points).map(({ x, y, pressure }) => ({
      x,
      y,
      radius: Math.max(getStrokeRadius(stroke.width, pressure), MIN_SIMPLIFIED_WIDTH / 2),
    }));
    drawStrokeMesh(canvas, context, meshPoints, color);
  } else {
    drawPath(canvas, getFillPaint(context, color), builder => addOutline(builder, stroke));
  }
}
