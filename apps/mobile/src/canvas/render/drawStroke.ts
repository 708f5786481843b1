import type { SkCanvas } from '@shopify/react-native-skia';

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
import { drawLineMesh } from './drawLineMesh';
import { getFillPaint } from './paints';
import type { RenderContext } from './renderContext';
import { smoothStroke } from './smoothStroke';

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

export function getStrokeRadius(width: number, pressure: number): number {
  'worklet';
  return width * (0.5 - THINNING * (0.5 - Math.max(pressure, MIN_PRESSURE)));
}

export function getStrokeBounds({ points, width }: Omit<StrokeContent, 'color'>): Rect {
  const margin = getStrokeRadius(width, 1) * MAX_MITER_RATIO + MIN_SIMPLIFIED_WIDTH;
  return inflateRect(getPointBounds(points), margin);
}

/** Ramer–Douglas–Peucker: keeps the points that deviate from a line by more than the tolerance. */
function simplifyPolyline(points: readonly StrokePoint[]): StrokePoint[] {
  const keptPoints = points.slice(0, 1);

  function simplifyRange(startIndex: number, endIndex: number): void {
    const start = points[startIndex] as StrokePoint;
    const end = points[endIndex] as StrokePoint;
    let maxDistance = SIMPLIFICATION_TOLERANCE;
    let splitIndex = 0;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const distance = getDistanceToSegment(points[index] as StrokePoint, start, end);
      if (distance > maxDistance) {
        maxDistance = distance;
        splitIndex = index;
      }
    }
    if (splitIndex === 0) {
      keptPoints.push(end);
    } else {
      simplifyRange(startIndex, splitIndex);
      simplifyRange(splitIndex, endIndex);
    }
  }

  simplifyRange(0, points.length - 1);
  return keptPoints;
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
    return;
  }
  const isSimplified = detailLevel === 'title';
  const minRadius = isSimplified ? MIN_SIMPLIFIED_WIDTH / 2 : 0;
  const linePoints = (isSimplified ? simplifyPolyline(points) : smoothStroke(context, stroke)).map(
    ({ x, y, pressure }) => ({
      x,
      y,
      radius: Math.max(getStrokeRadius(stroke.width, pressure), minRadius),
    })
  );
  drawLineMesh(canvas, context, linePoints, color);
}
