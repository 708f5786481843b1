import type { SkCanvas } from '@shopify/react-native-skia';

import { radii } from '../../design/tokens';
import { createCenteredRect, inflateRect, type Rect } from '../geometry';
import { getConnectionCurve } from '../render/connectionCurve';
import { drawCurve } from '../render/drawConnection';
import { getFillPaint, getStrokePaint } from '../render/paints';
import { createRoundedRect } from '../render/primitives';
import type { RenderContext } from '../render/renderContext';
import type { ConnectionLayout } from './BoardLayout';

/** Board units between an item and its outline. */
const OUTLINE_GAP = 5;
/** Screen points. */
const OUTLINE_WIDTH = 2;
const RESIZE_HANDLE_SIZE = 18;

export const SELECTION_OVERFLOW = 48;

export function getResizeHandleRect({ x, y, width, height }: Rect, zoom: number): Rect {
  const size = RESIZE_HANDLE_SIZE / zoom;
  return createCenteredRect({ x: x + width, y: y + height }, { width: size, height: size });
}

export function drawSelectionOutline(
  canvas: SkCanvas,
  context: RenderContext,
  rect: Rect,
  zoom: number
): void {
  const outline = createRoundedRect(inflateRect(rect, OUTLINE_GAP), radii.large + OUTLINE_GAP);
  canvas.drawRRect(outline, getStrokePaint(context, context.colors.accent, OUTLINE_WIDTH / zoom));
}

export function drawResizeHandle(
  canvas: SkCanvas,
  context: RenderContext,
  cardRect: Rect,
  zoom: number
): void {
  const rect = getResizeHandleRect(cardRect, zoom);
  canvas.drawOval(rect, getFillPaint(context, context.colors.surface));
  canvas.drawOval(rect, getStrokePaint(context, context.colors.accent, OUTLINE_WIDTH / zoom));
}

export function drawConnectionHighlight(
  canvas: SkCanvas,
  context: RenderContext,
  { from, to }: ConnectionLayout,
  zoom: number
): void {
  const paint = getStrokePaint(context, context.colors.accent, (OUTLINE_WIDTH * 2) / zoom);
  drawCurve(canvas, getConnectionCurve(from.rect, to.rect), paint);
}
