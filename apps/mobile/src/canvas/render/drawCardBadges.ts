import type { SkCanvas } from '@shopify/react-native-skia';

import { radii } from '../../design/tokens';
import type { Point, Size } from '../geometry';
import type { CardContent } from './cardContent';
import { drawIcon } from './icons';
import { getFillPaint, getStrokePaint } from './paints';
import { drawBox } from './primitives';
import type { RenderContext } from './renderContext';
import { drawInlineText, layoutText } from './text';
import { textStyles } from './textStyles';

const ADD_HANDLE_RADIUS = 12;
/** Keeps the handle clear of a line of text that fills the card's width. */
const ADD_HANDLE_OFFSET = 3;
const COUNT_HEIGHT = 24;
const COUNT_PADDING = 9;
const COUNT_GAP = 4;
const COUNT_OVERLAP = 3;
const COUNT_INSET = 10;
const COMMENT_ICON_WIDTH = 18;
/** Enough for one emoji and three digits. */
const MAX_COUNT_WIDTH = 64;

export function drawRoundButton(
  canvas: SkCanvas,
  context: RenderContext,
  { x, y }: Point,
  radius: number
): void {
  canvas.drawCircle(x, y, radius, getFillPaint(context, context.colors.surface));
  canvas.drawCircle(x, y, radius, getStrokePaint(context, context.colors.border, 1));
}

export function getAddHandleCenter({ width, height }: Size): Point {
  return { x: width + ADD_HANDLE_OFFSET, y: height / 2 };
}

export function drawAddHandle(canvas: SkCanvas, context: RenderContext, center: Point): void {
  drawRoundButton(canvas, context, center, ADD_HANDLE_RADIUS);
  // Rectangles are batched with the other shapes; a path would need a draw call of its own.
  const paint = getFillPaint(context, context.colors.textMuted);
  canvas.drawRect({ x: center.x - 5, y: center.y - 0.7, width: 10, height: 1.4 }, paint);
  canvas.drawRect({ x: center.x - 0.7, y: center.y - 5, width: 1.4, height: 10 }, paint);
}

export function drawUnseenChangeDot(
  canvas: SkCanvas,
  context: RenderContext,
  { width }: Size,
  radius: number
): void {
  canvas.drawCircle(width - 4, 4, radius + 2, getFillPaint(context, context.colors.background));
  canvas.drawCircle(width - 4, 4, radius, getFillPaint(context, context.colors.accent));
}

export function drawPinMark(canvas: SkCanvas, context: RenderContext): void {
  const center = { x: 3, y: 3 };
  drawRoundButton(canvas, context, center, 10);
  drawIcon(canvas, context, 'pin', center, { color: context.colors.accent, strokeWidth: 1.3 });
}

/** Draws reaction counts and the comment count along the card's lower edge, as many as fit. */
export function drawCounts(
  canvas: SkCanvas,
  context: RenderContext,
  { reactionCounts, commentCount }: CardContent,
  { width, height }: Size
): void {
  const { colors } = context;
  const slotCount = Math.max(2, Math.floor((width - COUNT_INSET) / 54));
  const badges = reactionCounts
    .slice(0, slotCount - (commentCount > 0 ? 1 : 0))
    .map(({ emoji, count }) => ({ text: `${emoji} ${count}`, iconWidth: 0 }));
  if (commentCount > 0) {
    badges.push({ text: String(commentCount), iconWidth: COMMENT_ICON_WIDTH });
  }

  const y = height - COUNT_OVERLAP;
  let x = COUNT_INSET;
  for (const { text, iconWidth } of badges) {
    const label = layoutText(context, text, {
      style: textStyles.label,
      color: colors.textMuted,
      maxWidth: MAX_COUNT_WIDTH,
      maxLines: 1,
    });
    const rect = { x, y, width: iconWidth + label.width + 2 * COUNT_PADDING, height: COUNT_HEIGHT };
    const style = { radius: radii.full, fill: colors.surface, border: colors.border };
    drawBox(canvas, context, rect, style);
    if (iconWidth > 0) {
      const center = { x: x + COUNT_PADDING + 6, y: y + COUNT_HEIGHT / 2 };
      drawIcon(canvas, context, 'comment', center, { color: colors.textMuted, strokeWidth: 1.2 });
    }
    const labelY = y + (COUNT_HEIGHT - label.height) / 2;
    drawInlineText(canvas, label, x + COUNT_PADDING + iconWidth, labelY);
    x += rect.width + COUNT_GAP;
  }
}
