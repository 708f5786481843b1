import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { mixColors } from '../../design/color';
import { namedCategoryColors, radii } from '../../design/tokens';
import type { Card } from '../../records/types';
import type { DetailLevel } from './detailLevel';
import type { Rect } from '../geometry';
import { isArrow, layoutArrow } from './arrowShape';
import type { CardContent } from './cardContent';
import { drawFittedTitle } from './drawFittedTitle';
import { getFillPaint, getStrokePaint } from './paints';
import { addPolyline, createRoundedRect, drawPath } from './primitives';
import type { RenderContext } from './renderContext';
import { drawText, layoutText } from './text';
import { getTitleOptions } from './textCardLayout';

const MAX_LABEL_LINES = 8;

function drawOutline(canvas: SkCanvas, card: Card, paint: SkPaint): void {
  const { w: width, h: height } = card;
  const rect = { x: 0, y: 0, width, height };
  if (card.shapeType === 'ellipse') {
    canvas.drawOval(rect, paint);
  } else if (isArrow(card)) {
    drawPath(canvas, paint, builder => {
      addPolyline(builder, layoutArrow(card).outline);
      builder.close();
    });
  } else {
    canvas.drawRRect(createRoundedRect(rect, radii.medium), paint);
  }
}

function getLabelRect(card: Card): Rect {
  const { w: width, h: height } = card;
  if (isArrow(card)) {
    return layoutArrow(card).labelRect;
  }
  const [x, y] = card.shapeType === 'ellipse' ? [width * 0.14, height * 0.14] : [10, 6];
  return { x, y, width: width - 2 * x, height: height - 2 * y };
}

export function drawShapeCard(
  canvas: SkCanvas,
  context: RenderContext,
  content: CardContent,
  detailLevel: DetailLevel
): void {
  const { card, category } = content;
  const color = category?.color ?? namedCategoryColors.Violet;
  drawOutline(canvas, card, getFillPaint(context, mixColors(color, context.colors.surface, 0.13)));
  drawOutline(canvas, card, getStrokePaint(context, color, detailLevel === 'full' ? 2 : 3));
  if (!card.title) {
    return;
  }

  const rect = getLabelRect(card);
  const options = { ...getTitleOptions(context, content), isCentered: true };
  if (detailLevel === 'title') {
    drawFittedTitle(canvas, context, card.title, rect, options);
    return;
  }
  const lineCount = Math.floor(rect.height / options.style.lineHeight);
  const label = layoutText(context, card.title, {
    ...options,
    maxWidth: Math.floor(rect.width),
    maxLines: Math.min(MAX_LABEL_LINES, Math.max(1, lineCount)),
  });
  drawText(canvas, label, rect.x, rect.y + (rect.height - label.height) / 2);
}
