import type { SkCanvas } from '@shopify/react-native-skia';

import { mixColors } from '../../design/color';
import { radii } from '../../design/tokens';
import type { DetailLevel } from './detailLevel';
import type { CardContent } from './cardContent';
import { drawChips } from './drawChips';
import { drawFittedTitle } from './drawFittedTitle';
import { drawIcon } from './icons';
import { getFillPaint } from './paints';
import { drawBox, drawShadow } from './primitives';
import type { RenderContext } from './renderContext';
import { drawInlineText, drawText, layoutText } from './text';
import {
  CARD_PADDING,
  CHECKLIST_TEXT_INSET,
  type ChecklistRow,
  getTitleOptions,
  getTitleText,
  type PositionedText,
  type TextCardLayout,
} from './textCardLayout';
import { textStyles } from './textStyles';

const CHECKBOX_SIZE = 14;
const CATEGORY_DOT_RADIUS = 4.5;

function drawCheckbox(canvas: SkCanvas, context: RenderContext, row: ChecklistRow): void {
  const { colors } = context;
  const center = { x: CARD_PADDING + 9, y: row.y + textStyles.notes.lineHeight / 2 };
  const rect = {
    x: center.x - CHECKBOX_SIZE / 2,
    y: center.y - CHECKBOX_SIZE / 2,
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
  };
  if (row.item.done) {
    drawBox(canvas, context, rect, { radius: 3, fill: colors.accent, border: colors.accent });
    drawIcon(canvas, context, 'check', center, {
      color: colors.onAccent,
      scale: 0.7,
      strokeWidth: 1.8,
    });
  } else {
    drawBox(canvas, context, rect, {
      radius: 3,
      fill: colors.surface,
      border: colors.textMuted,
      borderWidth: 1.4,
    });
  }
}

function drawHeaderLabels(
  canvas: SkCanvas,
  context: RenderContext,
  { card, category, checklistItems }: CardContent,
  { width, categoryY }: TextCardLayout
): void {
  const labelOptions = { style: textStyles.label, color: context.colors.textMuted, maxLines: 1 };
  let right = width - CARD_PADDING;
  if (checklistItems.length > 0 && card.kind !== 'sticky') {
    const doneCount = checklistItems.filter(item => item.done).length;
    const progress = layoutText(context, `${doneCount}/${checklistItems.length}`, {
      ...labelOptions,
      maxWidth: 60,
    });
    drawText(canvas, progress, right - progress.width, categoryY ?? CARD_PADDING + 3);
    right -= Math.ceil(progress.width) + 8;
  }
  if (category && categoryY !== null) {
    const dotX = CARD_PADDING + CATEGORY_DOT_RADIUS;
    const nameX = dotX + CATEGORY_DOT_RADIUS + 6;
    const name = layoutText(context, category.name, { ...labelOptions, maxWidth: right - nameX });
    const dotPaint = getFillPaint(context, category.color);
    canvas.drawCircle(dotX, categoryY + name.height / 2, CATEGORY_DOT_RADIUS, dotPaint);
    drawInlineText(canvas, name, nameX, categoryY);
  }
}

function drawPositionedText(
  canvas: SkCanvas,
  context: RenderContext,
  { text, options, y }: PositionedText,
  x: number
): void {
  drawText(canvas, layoutText(context, text, options), x, y);
}

function drawBody(
  canvas: SkCanvas,
  context: RenderContext,
  content: CardContent,
  layout: TextCardLayout,
  detailLevel: DetailLevel
): void {
  const { width, height, title, notes, checklistRows, hiddenItemsLabel, chipsY } = layout;
  if (detailLevel === 'title') {
    const isSticky = content.card.kind === 'sticky';
    const padding = isSticky ? 12 : 8;
    const rect = { x: padding, y: 4, width: width - 2 * padding, height: height - 8 };
    drawFittedTitle(canvas, context, getTitleText(content), rect, {
      ...getTitleOptions(context, content),
      isCentered: !isSticky,
    });
    return;
  }
  drawHeaderLabels(canvas, context, content, layout);
  for (const text of [title, notes, hiddenItemsLabel]) {
    if (text) {
      drawPositionedText(canvas, context, text, CARD_PADDING);
    }
  }
  for (const row of checklistRows) {
    drawCheckbox(canvas, context, row);
    drawPositionedText(canvas, context, row, CARD_PADDING + CHECKLIST_TEXT_INSET);
  }
  if (chipsY !== null) {
    const origin = { x: CARD_PADDING, y: chipsY };
    drawChips(canvas, context, content.card, origin, width - 2 * CARD_PADDING);
  }
}

export function drawIdeaCard(
  canvas: SkCanvas,
  context: RenderContext,
  content: CardContent,
  layout: TextCardLayout,
  detailLevel: DetailLevel
): void {
  const { colors } = context;
  const rect = { x: 0, y: 0, width: layout.width, height: layout.height };
  const style = { radius: radii.large, fill: colors.surface, border: colors.border };
  if (detailLevel === 'full') {
    drawShadow(canvas, context, rect, radii.large);
    drawBox(canvas, context, rect, style);
  } else {
    // The border replaces the category row, which is too small to read.
    const { category } = content;
    const border = category ? mixColors(category.color, colors.surface, 0.55) : colors.border;
    drawBox(canvas, context, rect, { ...style, border, borderWidth: 3 });
  }
  drawBody(canvas, context, content, layout, detailLevel);
}

export function drawStickyCard(
  canvas: SkCanvas,
  context: RenderContext,
  content: CardContent,
  layout: TextCardLayout,
  detailLevel: DetailLevel
): void {
  const rect = { x: 0, y: 0, width: layout.width, height: layout.height };
  if (detailLevel === 'full') {
    drawShadow(canvas, context, { ...rect, width: rect.width - 1, height: rect.height - 1 }, 10);
  }
  const corner = { x: 4, y: 4 };
  canvas.drawRRect(
    { rect, topLeft: corner, topRight: corner, bottomLeft: corner, bottomRight: { x: 18, y: 18 } },
    getFillPaint(context, context.colors.sticky)
  );
  if (content.category) {
    const paint = getFillPaint(context, content.category.color);
    canvas.drawCircle(layout.width - 10, 10, CATEGORY_DOT_RADIUS, paint);
  }
  drawBody(canvas, context, content, layout, detailLevel);
}
