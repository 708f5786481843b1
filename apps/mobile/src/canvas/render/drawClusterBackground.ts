import type { SkCanvas } from '@shopify/react-native-skia';

import { applyOpacity } from '../../design/color';
import { inflateRect, type Point, type Rect, uniteRects } from '../geometry';
import { getFillPaint } from './paints';
import { drawPath } from './primitives';
import type { RenderContext } from './renderContext';

const PADDING = 44;
const OPACITY = 0.115;
/** An ellipse has 0.707; a larger weight pushes the outline towards the corners. */
const CORNER_WEIGHT = 0.92;
/** How far an extreme point moves from the middle of its side towards the outermost card. */
const ASYMMETRY = 0.45;

/** `rects` must not be empty. */
export function getClusterBackgroundBounds(rects: readonly Rect[]): Rect {
  return inflateRect(rects.reduce(uniteRects), PADDING);
}

/** Draws one convex shape of four arcs behind a cluster's `rects`. */
export function drawClusterBackground(
  canvas: SkCanvas,
  context: RenderContext,
  rects: readonly Rect[],
  color: string
): void {
  const { x: left, y: top, width, height } = getClusterBackgroundBounds(rects);
  const [right, bottom] = [left + width, top + height];

  function getExtremePoint(getExtent: (rect: Rect) => number): Point {
    const maxExtent = Math.max(...rects.map(getExtent));
    const outermostRects = rects.filter(rect => getExtent(rect) > maxExtent - PADDING);
    const bounds = getClusterBackgroundBounds(outermostRects);
    return {
      x: (left + width / 2) * (1 - ASYMMETRY) + (bounds.x + bounds.width / 2) * ASYMMETRY,
      y: (top + height / 2) * (1 - ASYMMETRY) + (bounds.y + bounds.height / 2) * ASYMMETRY,
    };
  }

  const topX = getExtremePoint(rect => -rect.y).x;
  const rightY = getExtremePoint(rect => rect.x + rect.width).y;
  const bottomX = getExtremePoint(rect => rect.y + rect.height).x;
  const leftY = getExtremePoint(rect => -rect.x).y;
  drawPath(canvas, getFillPaint(context, applyOpacity(color, OPACITY)), builder =>
    builder
      .moveTo(topX, top)
      .conicTo(right, top, right, rightY, CORNER_WEIGHT)
      .conicTo(right, bottom, bottomX, bottom, CORNER_WEIGHT)
      .conicTo(left, bottom, left, leftY, CORNER_WEIGHT)
      .conicTo(left, top, topX, top, CORNER_WEIGHT)
      .close()
  );
}
