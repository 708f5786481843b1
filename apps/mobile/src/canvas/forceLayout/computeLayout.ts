import RBush, { type BBox } from 'rbush';

import type { BoardRecords } from '../../records/types';
import {
  createCenteredRect,
  getCenter,
  getDistance,
  inflateRect,
  intersectsRect,
  type Point,
  type Rect,
} from '../geometry';
import { findFreeRect } from '../placement/findFreeRect';
import { getItemRect, toBox } from '../scene/SceneIndex';
import { listMovableGroups } from './layoutGroups';
import { type LayoutSpace, simulateMembers } from './simulation';

export interface CardGeometry {
  getCardRect(cardId: string): Rect | undefined;
  /** May include cards that only lie near `area`. */
  findCardIds(area: Rect): string[];
}

/** A tick costs the square of this, so larger groups are simulated in parts. */
const MAX_BATCH_SIZE = 60;
/** Board units. A card that would move less than this stays where it is. */
const MIN_MOVE_DISTANCE = 24;
const MIN_CARD_GAP = 12;

/** The board as it will be once the cards placed so far have moved. */
class PendingLayout {
  readonly placedRects = new Map<string, Rect>();
  private readonly tree = new RBush<BBox>();
  private readonly initialRects = new Map<string, Rect>();

  constructor(private readonly geometry: CardGeometry) {}

  /** A card that is deleted while the layout runs has no size. */
  getInitialRect(cardId: string): Rect {
    const rect = this.initialRects.get(cardId) ??
      this.geometry.getCardRect(cardId) ?? { x: 0, y: 0, width: 0, height: 0 };
    this.initialRects.set(cardId, rect);
    return rect;
  }

  getRect(cardId: string): Rect {
    return this.placedRects.get(cardId) ?? this.getInitialRect(cardId);
  }

  findRects(area: Rect, excludedIds: ReadonlySet<string>): Rect[] {
    const unplacedRects = this.geometry
      .findCardIds(area)
      .filter(id => !excludedIds.has(id) && !this.placedRects.has(id))
      .map(id => this.getInitialRect(id));
    return [...unplacedRects, ...this.tree.search(toBox(area)).map(getItemRect)];
  }

  /** Places the card at `center`, or as near as possible without touching another card. */
  placeCard(id: string, center: Point, ignoredIds: ReadonlySet<string>): void {
    const isOccupied = (area: Rect) =>
      this.findRects(area, ignoredIds).some(other => intersectsRect(other, area));
    const initialRect = this.getInitialRect(id);
    const { x, y, ...size } = createCenteredRect(center, initialRect);
    const candidates = [{ x: Math.round(x), y: Math.round(y), ...size }];
    if (getDistance(getCenter(initialRect), center) < MIN_MOVE_DISTANCE) {
      candidates.unshift(initialRect);
    }
    const rect =
      candidates.find(candidate => !isOccupied(inflateRect(candidate, MIN_CARD_GAP))) ??
      findFreeRect({ size, center, preferredArea: null, isOccupied });
    this.placedRects.set(id, rect);
    this.tree.insert(toBox(rect));
  }
}

/**
 * Lays out the groups that contain `cardIds`, and returns the new top-left corner of each card that
 * moves. Clusters, pinned cards and unconnected cards stay in place. Yields often, so that the
 * caller can spread the work over several frames.
 */
export function* computeLayout(
  records: BoardRecords,
  geometry: CardGeometry,
  cardIds: Iterable<string>
): Generator<void, Map<string, Point>> {
  const layout = new PendingLayout(geometry);
  const getInitialCenter = (cardId: string) => getCenter(layout.getInitialRect(cardId));
  for (const members of listMovableGroups(records, cardIds)) {
    // Members that are still to be placed will make way, so they are not obstacles.
    const memberIds = new Set(members.map(({ id }) => id));
    const space: LayoutSpace = {
      getRect: cardId => layout.getRect(cardId),
      findObstacles: area => layout.findRects(area, memberIds),
    };
    for (let start = 0; start < members.length; start += MAX_BATCH_SIZE) {
      const batch = members.slice(start, start + MAX_BATCH_SIZE);
      const centers = yield* simulateMembers(batch, space, getInitialCenter);
      for (const [id, center] of centers) {
        layout.placeCard(id, center, memberIds);
        yield;
      }
    }
    yield;
  }

  const positions = new Map<string, Point>();
  for (const [id, { x, y }] of layout.placedRects) {
    if (getDistance(layout.getInitialRect(id), { x, y }) > 0) {
      positions.set(id, { x, y });
    }
  }
  return positions;
}
