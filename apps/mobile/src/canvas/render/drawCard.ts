import type { SkCanvas } from '@shopify/react-native-skia';

import type { Card } from '../../records/types';
import type { DetailLevel } from './detailLevel';
import type { Size } from '../geometry';
import type { CardContent } from './cardContent';
import {
  drawAddHandle,
  drawCounts,
  drawPinMark,
  drawUnseenChangeDot,
  getAddHandleCenter,
} from './drawCardBadges';
import { drawClusterCard, layoutClusterCard } from './drawClusterCard';
import { drawPhotoCard, type PhotoContent } from './drawPhotoCard';
import { drawShapeCard } from './drawShapeCard';
import { drawIdeaCard, drawStickyCard } from './drawTextCard';
import { applyFading } from './paints';
import type { RenderContext } from './renderContext';
import { layoutTextCard } from './textCardLayout';

export interface CardOptions {
  detailLevel: DetailLevel;
  /** Has no effect at the title detail level. */
  showAddHandle?: boolean;
  showPin?: boolean;
  hasUnseenChange?: boolean;
  isDimmed?: boolean;
  photo?: PhotoContent;
}

const ROTATION_DEGREES = 2;

/** Stickies and photos lie slightly askew, in a direction that follows from the id. */
function applyRotation(canvas: SkCanvas, card: Card, { width, height }: Size): void {
  const direction = card.id.charCodeAt(card.id.length - 1) % 2 === 0 ? 1 : -1;
  // Large cards rotate less, so that their corners stay within CARD_OVERFLOW.
  const degrees = ROTATION_DEGREES * Math.min(1, 240 / Math.max(width, height));
  canvas.rotate(direction * degrees, width / 2, height / 2);
}

function drawCardBody(
  canvas: SkCanvas,
  context: RenderContext,
  content: CardContent,
  { detailLevel, photo }: CardOptions
): Size {
  const { card } = content;
  const storedSize = { width: card.w, height: card.h };
  switch (card.kind) {
    case 'shape':
      drawShapeCard(canvas, context, content, detailLevel);
      return storedSize;
    case 'photo':
      applyRotation(canvas, card, storedSize);
      drawPhotoCard(canvas, context, content, photo, detailLevel);
      return storedSize;
    case 'cluster': {
      const layout = layoutClusterCard(context, content);
      drawClusterCard(canvas, context, content, layout, detailLevel);
      return layout;
    }
    case 'sticky': {
      const layout = layoutTextCard(context, content);
      applyRotation(canvas, card, layout);
      drawStickyCard(canvas, context, content, layout, detailLevel);
      return layout;
    }
    case 'idea':
    case 'checklist': {
      const layout = layoutTextCard(context, content);
      drawIdeaCard(canvas, context, content, layout, detailLevel);
      return layout;
    }
  }
}

/** Draws the card with its top-left corner at the origin. */
export function drawCard(
  canvas: SkCanvas,
  baseContext: RenderContext,
  content: CardContent,
  options: CardOptions
): void {
  const { detailLevel, isDimmed } = options;
  const isDropped = content.card.status === 'dropped';
  const context = applyFading(baseContext, { isDimmed, isDropped });
  canvas.save();
  const size = drawCardBody(canvas, context, content, options);
  canvas.restore();

  drawCounts(canvas, context, content, size);
  if (options.showAddHandle && detailLevel === 'full') {
    drawAddHandle(canvas, context, getAddHandleCenter(size));
  }
  if (options.showPin) {
    drawPinMark(canvas, context);
  }
  if (options.hasUnseenChange) {
    drawUnseenChangeDot(canvas, baseContext, size, detailLevel === 'full' ? 5 : 9);
  }
}
