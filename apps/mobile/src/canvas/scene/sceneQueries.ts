import { getRecord } from '../../records/recordTable';
import type { Stroke } from '../../records/types';
import {
  getCenter,
  getDistance,
  getDistanceToPolyline,
  getPointBounds,
  inflateRect,
  intersectsRect,
  isInsidePolygon,
  uniteRects,
  type Point,
  type Rect,
} from '../geometry';
import { flattenCurve, getConnectionCurve } from '../render/connectionCurve';
import { getStrokeBounds } from '../render/drawStroke';
import type { Selection } from '../tools/editorSlice';
import type { BoardLayout } from './BoardLayout';
import { getItemRect, type SceneItem } from './SceneIndex';

/** Board units. */
const CURVE_TOLERANCE = 1;
/** Above this many cards, the board's bounds come from the index and no text is laid out. */
const MAX_MEASURED_CARD_COUNT = 80;
const SELECTION_PADDING = 12;

function uniteAll(rects: readonly Rect[]): Rect | undefined {
  return rects.length > 0 ? rects.reduce(uniteRects) : undefined;
}

export function listStrokes(layout: BoardLayout, strokeIds: readonly string[]): Stroke[] {
  return strokeIds.flatMap(id => getRecord(layout.records.strokes, id) ?? []);
}

export function isContent({ kind }: SceneItem): boolean {
  return kind === 'card' || kind === 'suggestion' || kind === 'stroke';
}

function measureItem(layout: BoardLayout, item: SceneItem): Rect {
  const exactLayout =
    (item.kind === 'card' && layout.getCard(item.id)) ||
    (item.kind === 'suggestion' && layout.getSuggestion(item.id));
  return exactLayout ? exactLayout.rect : getItemRect(item);
}

/** Whether a card, suggestion or stroke reaches into `area`. */
export function hasContentIn(layout: BoardLayout, area: Rect): boolean {
  return layout.index
    .search(area)
    .some(item => isContent(item) && intersectsRect(measureItem(layout, item), area));
}

export function getContentBounds(layout: BoardLayout): Rect | undefined {
  const isMeasured = layout.records.cards.size <= MAX_MEASURED_CARD_COUNT;
  const items = layout.index.listItems().filter(isContent);
  return uniteAll(items.map(item => (isMeasured ? measureItem(layout, item) : getItemRect(item))));
}

export function findNearestContent(layout: BoardLayout, point: Point): Rect | undefined {
  const getItemDistance = (item: SceneItem) => getDistance(point, getCenter(getItemRect(item)));
  const [firstItem, ...items] = layout.index.listItems().filter(isContent);
  if (!firstItem) return undefined;
  const nearestItem = items.reduce(
    (nearest, item) => (getItemDistance(item) < getItemDistance(nearest) ? item : nearest),
    firstItem
  );
  return measureItem(layout, nearestItem);
}

export function getSelectionBounds(layout: BoardLayout, selection: Selection): Rect | undefined {
  const bounds = uniteAll([
    ...layout.getCards(selection.cardIds).map(({ rect }) => rect),
    ...listStrokes(layout, selection.strokeIds).map(getStrokeBounds),
  ]);
  return bounds && inflateRect(bounds, SELECTION_PADDING);
}

export function findConnectionAt(
  layout: BoardLayout,
  point: Point,
  tolerance: number
): string | undefined {
  const area = inflateRect(getPointBounds([point]), tolerance);
  const candidates = layout.index.searchIds('connection', area).flatMap(id => {
    const connection = layout.getConnection(id);
    if (!connection) return [];
    const curve = getConnectionCurve(connection.from.rect, connection.to.rect);
    const distance = getDistanceToPolyline(point, flattenCurve(curve, CURVE_TOLERANCE));
    return distance <= tolerance ? [{ id, distance }] : [];
  });
  return candidates.sort((first, second) => first.distance - second.distance)[0]?.id;
}

/** Returns the strokes that a circle of `radius` touches on its way from `start` to `end`. */
export function findStrokesAlong(
  layout: BoardLayout,
  start: Point,
  end: Point,
  radius: number
): string[] {
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / radius));
  const centers = Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
  const area = inflateRect(getPointBounds([start, end]), radius);
  return listStrokes(layout, layout.index.searchIds('stroke', area))
    .filter(({ points, width }) =>
      centers.some(center => getDistanceToPolyline(center, points) <= radius + width / 2)
    )
    .map(({ id }) => id);
}

/** Selects the cards whose centre, and the strokes at least half of whose points, are inside. */
export function findItemsInPolygon(layout: BoardLayout, polygon: readonly Point[]): Selection {
  const area = getPointBounds(polygon);
  const isInside = (point: Point) => isInsidePolygon(point, polygon);
  return {
    cardIds: layout
      .getCards(layout.index.searchIds('card', area))
      .filter(({ rect }) => isInside(getCenter(rect)))
      .map(({ card }) => card.id),
    strokeIds: listStrokes(layout, layout.index.searchIds('stroke', area))
      .filter(({ points }) => points.filter(isInside).length * 2 >= points.length)
      .map(({ id }) => id),
  };
}
