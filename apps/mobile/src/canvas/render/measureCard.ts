import { minTouchTarget } from '../../design/tokens';
import type { Card } from '../../records/types';
import { createCenteredRect, type Point, type Rect, type Size } from '../geometry';
import type { CardContent } from './cardContent';
import { getAddHandleCenter } from './drawCardBadges';
import { layoutClusterCard, MAX_CLUSTER_SIZE } from './drawClusterCard';
import type { RenderContext } from './renderContext';
import {
  CHECKLIST_ROW_PADDING,
  layoutTextCard,
  MAX_CHECKLIST_HEIGHT,
  MAX_TEXT_CARD_HEIGHT,
} from './textCardLayout';

/** Rectangles are touch targets, relative to the card's top-left corner. */
export interface CardMeasurement extends Size {
  addHandle: Rect;
  checkboxes: { itemId: string; rect: Rect }[];
}

/** How far the handle, counts, shadow and rotation reach beyond a card's rectangle. */
export const CARD_OVERFLOW = 32;

export function createTouchTarget(center: Point): Rect {
  return createCenteredRect(center, { width: minTouchTarget, height: minTouchTarget });
}

/** An upper bound that needs no text layout. */
export function getMaxCardSize(card: Card, hasChecklistItems = card.kind === 'checklist'): Size {
  switch (card.kind) {
    case 'cluster':
      return MAX_CLUSTER_SIZE;
    case 'photo':
    case 'shape':
      return { width: card.w, height: card.h };
    default:
      return {
        width: card.w,
        height: MAX_TEXT_CARD_HEIGHT + (hasChecklistItems ? MAX_CHECKLIST_HEIGHT : 0),
      };
  }
}

function createMeasurement(
  { width, height }: Size,
  checkboxes: CardMeasurement['checkboxes'] = []
): CardMeasurement {
  return {
    width,
    height,
    checkboxes,
    addHandle: createTouchTarget(getAddHandleCenter({ width, height })),
  };
}

/** The size is the same at both detail levels. */
export function measureCard(context: RenderContext, content: CardContent): CardMeasurement {
  switch (content.card.kind) {
    case 'cluster':
      return createMeasurement(layoutClusterCard(context, content));
    case 'photo':
    case 'shape':
      return createMeasurement(getMaxCardSize(content.card));
    default: {
      const layout = layoutTextCard(context, content);
      const checkboxes = layout.checklistRows.map(({ item, y, height }) => ({
        itemId: item.id,
        rect: {
          x: 0,
          y: y - CHECKLIST_ROW_PADDING,
          width: minTouchTarget,
          height: height + 2 * CHECKLIST_ROW_PADDING,
        },
      }));
      return createMeasurement(layout, checkboxes);
    }
  }
}
