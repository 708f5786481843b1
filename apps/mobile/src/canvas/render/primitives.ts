import {
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPathBuilder,
  type SkRRect,
} from '@shopify/react-native-skia';

import { applyOpacity } from '../../design/color';
import type { Point, Rect } from '../geometry';
import { getFillPaint, getStrokePaint } from './paints';
import type { RenderContext } from './renderContext';

export interface BoxStyle {
  radius: number;
  fill: string;
  border?: string;
  borderWidth?: number;
}

const SHADOW_OPACITY = 0.045;
const pathBuilder = Skia.PathBuilder.Make();

export function createRoundedRect(rect: Rect, radius: number): SkRRect {
  const clampedRadius = Math.min(radius, rect.width / 2, rect.height / 2);
  return { rect, rx: clampedRadius, ry: clampedRadius };
}

/** Draws a temporary path. A picture keeps its own reference to the geometry. */
export function drawPath(
  canvas: SkCanvas,
  paint: SkPaint,
  buildPath: (builder: SkPathBuilder) => void
): void {
  buildPath(pathBuilder);
  const path = pathBuilder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
}

export function addPolyline(builder: SkPathBuilder, points: readonly Point[]): void {
  points.forEach(({ x, y }, index) => (index === 0 ? builder.moveTo(x, y) : builder.lineTo(x, y)));
}

export function drawBox(
  canvas: SkCanvas,
  context: RenderContext,
  rect: Rect,
  { radius, fill, border, borderWidth = 1 }: BoxStyle
): void {
  const roundedRect = createRoundedRect(rect, radius);
  canvas.drawRRect(roundedRect, getFillPaint(context, fill));
  if (border) {
    canvas.drawRRect(roundedRect, getStrokePaint(context, border, borderWidth));
  }
}

function getShadowColor(context: RenderContext): string {
  return applyOpacity(context.colors.shadow.slice(0, 7), SHADOW_OPACITY);
}

/** Two translucent outlines, which rasterise much faster than a blur. */
export function drawShadow(
  canvas: SkCanvas,
  context: RenderContext,
  rect: Rect,
  radius: number
): void {
  for (const offset of [2, 1]) {
    const shadowRect = { ...rect, x: rect.x + 1, y: rect.y + offset, width: rect.width - 2 };
    canvas.drawRRect(
      createRoundedRect(shadowRect, radius),
      getStrokePaint(context, getShadowColor(context), offset * 2.5)
    );
  }
}
