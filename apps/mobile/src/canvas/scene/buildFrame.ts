import type { SkCanvas } from '@shopify/react-native-skia';

import { inflateRect, ORIGIN, uniteRects, type Rect } from '../geometry';
import { drawConnectionLabel, LABEL_BOUNDS } from '../render/drawConnection';
import { getStrokeBounds } from '../render/drawStroke';
import { drawSuggestionLink } from '../render/drawSuggestion';
import type { BoardLayout, SuggestionLayout } from './BoardLayout';
import { sortForBatching } from './drawOrder';
import {
  drawConnectionHighlight,
  drawResizeHandle,
  drawSelectionOutline,
  SELECTION_OVERFLOW,
} from './drawSelection';
import { hasResizeHandle, listHitTargets, type TargetOptions } from './hitTargets';
import { ItemPainter, type PaintOptions } from './ItemPainter';
import type { Motions } from './MotionTracker';
import type { PictureCache } from './PictureCache';
import {
  recordPicture,
  type Motion,
  type MovingLayer,
  type MovingLink,
  type SceneFrame,
} from './sceneFrame';
import { listVisibleItems, type VisibleItems } from './visibleItems';
import { getBandZoom } from './zoomBand';

export interface FrameOptions extends PaintOptions, TargetOptions {
  region: Rect;
  motions: Motions;
  /** Strokes that the eraser has touched and not yet deleted. */
  hiddenStrokeIds: ReadonlySet<string>;
  strokeSequenceNumber: number;
}

interface Drawable {
  motion: Motion | undefined;
  getBounds: () => Rect;
  draw: (canvas: SkCanvas) => void;
}

/** Returns the motion that changes a card's position, which its links and suggestions follow. */
function getTranslation(motions: Motions, cardId: string): Motion | null {
  const motion = motions.cards.get(cardId);
  return motion && ('dragKey' in motion || 'startOffset' in motion) ? motion : null;
}

function getSuggestionMotion(motions: Motions, { suggestion }: SuggestionLayout) {
  const translation = getTranslation(motions, suggestion.anchorCardId);
  return motions.suggestions.get(suggestion.id) ?? translation ?? undefined;
}

/** Draws what lies under the cards, and returns the links that it leaves to the UI thread. */
function drawBackground(
  canvas: SkCanvas,
  layout: BoardLayout,
  painter: ItemPainter,
  items: VisibleItems,
  { motions, editor, zoom, detailLevel }: FrameOptions
): MovingLink[] {
  const { context } = layout;
  const links: MovingLink[] = [];
  items.clusters.forEach(cluster => painter.paintClusterBackground(canvas, cluster));

  for (const item of items.connections) {
    const from = { rect: item.from.rect, motion: getTranslation(motions, item.from.card.id) };
    const to = { rect: item.to.rect, motion: getTranslation(motions, item.to.card.id) };
    if (from.motion || to.motion) {
      const color = item.color ?? context.colors.connection;
      const text = detailLevel === 'full' && item.connection.label;
      const label = text
        ? recordPicture(LABEL_BOUNDS, target => drawConnectionLabel(target, context, text, ORIGIN))
        : undefined;
      links.push({ from, to, color, isDashed: false, label });
      continue;
    }
    if (item.connection.id === editor.selectedConnectionId) {
      drawConnectionHighlight(canvas, context, item, zoom);
    }
    painter.paintConnection(canvas, item);
  }

  for (const { suggestion, anchor, rect } of items.suggestions) {
    if (suggestion.state !== 'pending') continue;
    const motion = getTranslation(motions, anchor.card.id);
    if (motion) {
      const from = { rect: anchor.rect, motion };
      links.push({ from, to: { rect, motion }, color: context.colors.accent, isDashed: true });
    } else {
      drawSuggestionLink(canvas, context, anchor.rect, rect);
    }
  }
  return links;
}

function listDrawables(
  { context }: BoardLayout,
  painter: ItemPainter,
  items: VisibleItems,
  { motions, editor, zoom, hiddenStrokeIds }: FrameOptions
): Drawable[] {
  const selectedIds = new Set([...editor.selection.cardIds, ...editor.selection.strokeIds]);
  const cards = sortForBatching(items.cards).map((item): Drawable => ({
    motion: motions.cards.get(item.card.id),
    getBounds: () => item.rect,
    draw: canvas => {
      if (selectedIds.has(item.card.id)) drawSelectionOutline(canvas, context, item.rect, zoom);
      painter.paintCard(canvas, item);
      if (hasResizeHandle(item.card, editor)) drawResizeHandle(canvas, context, item.rect, zoom);
    },
  }));
  const suggestions = items.suggestions.map((item): Drawable => ({
    motion: getSuggestionMotion(motions, item),
    getBounds: () => item.rect,
    draw: canvas => painter.paintSuggestion(canvas, item),
  }));
  const strokes = items.strokes
    .filter(stroke => !hiddenStrokeIds.has(stroke.id))
    .map((stroke): Drawable => ({
      motion: motions.strokes.get(stroke.id),
      getBounds: () => getStrokeBounds(stroke),
      draw: canvas => {
        painter.paintStroke(canvas, stroke);
        if (selectedIds.has(stroke.id)) {
          drawSelectionOutline(canvas, context, getStrokeBounds(stroke), zoom);
        }
      },
    }));
  return [...cards, ...suggestions, ...strokes];
}

/** Items that share a motion, such as a dragged selection, share one picture. */
function recordMovingLayers(drawables: readonly Drawable[]): MovingLayer[] {
  const groups = new Map<Motion, Drawable[]>();
  for (const drawable of drawables) {
    if (!drawable.motion) continue;
    const group = groups.get(drawable.motion) ?? [];
    group.push(drawable);
    groups.set(drawable.motion, group);
  }
  return Array.from(groups, ([motion, group]) => {
    const itemBounds = group.map(({ getBounds }) => getBounds()).reduce(uniteRects);
    const bounds = inflateRect(itemBounds, SELECTION_OVERFLOW);
    const picture = recordPicture(bounds, canvas => group.forEach(({ draw }) => draw(canvas)));
    return { picture, bounds, motion };
  });
}

export function buildFrame(
  layout: BoardLayout,
  cache: PictureCache,
  options: FrameOptions
): SceneFrame {
  const { region, detailLevel, strokeSequenceNumber } = options;
  const painter = new ItemPainter(layout, cache, options);
  const items = listVisibleItems(layout, region, options.motions);
  const drawables = listDrawables(layout, painter, items, options);

  let movingLinks: MovingLink[] = [];
  const background = recordPicture(region, canvas => {
    movingLinks = drawBackground(canvas, layout, painter, items, options);
  });
  const foreground = recordPicture(region, canvas => {
    drawables.forEach(({ motion, draw }) => !motion && draw(canvas));
  });
  return {
    region,
    detailLevel,
    bandZoom: getBandZoom(options.zoom),
    background,
    foreground,
    movingLinks,
    movingLayers: recordMovingLayers(drawables),
    hitTargets: listHitTargets(layout, items, options),
    strokeSequenceNumber,
  };
}
