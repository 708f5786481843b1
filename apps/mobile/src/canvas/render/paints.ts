import {
  PaintStyle,
  type SkColor,
  Skia,
  type SkPaint,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';

import { mixColors } from '../../design/color';
import type { RenderContext } from './renderContext';

const DIMMED_OPACITY = 0.25;
const DROPPED_OPACITY = 0.55;
const DASH_INTERVALS = [4, 4.5];

function createPaint(style: PaintStyle): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(style);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

// A draw call copies its paint, so these three serve every shape.
const fillPaint = createPaint(PaintStyle.Fill);
const strokePaint = createPaint(PaintStyle.Stroke);
const dashedPaint = createPaint(PaintStyle.Stroke);
dashedPaint.setPathEffect(Skia.PathEffect.MakeDash(DASH_INTERVALS));

const parsedColors = new QuickLRU<string, SkColor>({ maxSize: 256 });

/** Applies `context.opacity` to `color`, which is `#RRGGBB` or `#RRGGBBAA`. */
export function resolveColor(context: RenderContext, color: string): string {
  return context.opacity === 1
    ? color
    : mixColors(color, context.colors.background, context.opacity) + color.slice(7);
}

export function parseColor(color: string): SkColor {
  let parsedColor = parsedColors.get(color);
  if (!parsedColor) {
    parsedColor = Skia.Color(color);
    parsedColors.set(color, parsedColor);
  }
  return parsedColor;
}

export function applyFading(
  context: RenderContext,
  { isDimmed, isDropped }: { isDimmed?: boolean; isDropped?: boolean }
): RenderContext {
  if (isDimmed) {
    return { ...context, opacity: DIMMED_OPACITY };
  }
  return isDropped ? { ...context, opacity: DROPPED_OPACITY } : context;
}

/** The result is valid until the next call. */
export function getFillPaint(context: RenderContext, color: string): SkPaint {
  fillPaint.setColor(parseColor(resolveColor(context, color)));
  return fillPaint;
}

/** The result is valid until the next call. */
export function getStrokePaint(
  context: RenderContext,
  color: string,
  width: number,
  pattern: 'solid' | 'dashed' = 'solid'
): SkPaint {
  const paint = pattern === 'solid' ? strokePaint : dashedPaint;
  paint.setColor(parseColor(resolveColor(context, color)));
  paint.setStrokeWidth(width);
  return paint;
}
