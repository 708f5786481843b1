import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { radii } from '../../design/tokens';
import type { DetailLevel } from './detailLevel';
import { createCenteredRect, ORIGIN, type Point, type Rect } from '../geometry';
import { type Curve, flattenCurve, getConnectionCurve, getCurveMidpoint } from './connectionCurve';
import { drawLineMesh, getCurveTolerance } from './drawLineMesh';
import { applyFading } from './paints';
import { drawBox, drawPath } from './primitives';
import type { RenderContext } from './renderContext';
import { drawInlineText, layoutText } from './text';
import { textStyles } from './textStyles';

export interface ConnectionContent {
  from: Rect;
  to: Rect;
  /** Null for the theme's neutral colour. */
  color: string | null;
  label: string | null;
  isDimmed?: boolean;
}

export const CONNECTION_WIDTHS: Record<DetailLevel, number> = { full: 1.6, title: 3 };
const MAX_CONNECTION_LABEL_WIDTH = 156;
const LABEL_PADDING = { x: 8, y: 3 };
/** Covers any label that is centred on the origin. */
export const LABEL_BOUNDS = createCenteredRect(ORIGIN, {
  width: MAX_CONNECTION_LABEL_WIDTH + 4,
  height: 64,
});

export function drawCurve(canvas: SkCanvas, curve: Curve, paint: SkPaint): void {
  const { start, control1, control2, end } = curve;
  drawPath(canvas, paint, builder =>
    builder
      .moveTo(start.x, start.y)
      .cubicTo(control1.x, control1.y, control2.x, control2.y, end.x, end.y)
  );
}

export function drawConnectionLabel(
  canvas: SkCanvas,
  context: RenderContext,
  text: string,
  center: Point
): void {
  const { colors } = context;
  const label = layoutText(context, text, {
    style: textStyles.label,
    color: colors.textMuted,
    maxWidth: MAX_CONNECTION_LABEL_WIDTH - 2 * LABEL_PADDING.x,
    maxLines: 2,
    isCentered: true,
  });
  const [x, y] = [center.x - label.width / 2, center.y - label.height / 2];
  const rect = {
    x: x - LABEL_PADDING.x,
    y: y - LABEL_PADDING.y,
    width: label.width + 2 * LABEL_PADDING.x,
    height: label.height + 2 * LABEL_PADDING.y,
  };
  drawBox(canvas, context, rect, {
    radius: radii.medium,
    fill: colors.surface,
    border: colors.border,
  });
  drawInlineText(canvas, label, x, y);
}

export function drawConnection(
  canvas: SkCanvas,
  baseContext: RenderContext,
  { from, to, color, label, isDimmed }: ConnectionContent,
  detailLevel: DetailLevel
): void {
  const context = applyFading(baseContext, { isDimmed });
  const curve = getConnectionCurve(from, to);
  const lineColor = color ?? context.colors.connection;
  const radius = CONNECTION_WIDTHS[detailLevel] / 2;
  const points = flattenCurve(curve, getCurveTolerance(context)).map(({ x, y }) => ({
    x,
    y,
    radius,
  }));
  drawLineMesh(canvas, context, points, lineColor);
  if (label && detailLevel === 'full') {
    drawConnectionLabel(canvas, context, label, getCurveMidpoint(curve));
  }
}
