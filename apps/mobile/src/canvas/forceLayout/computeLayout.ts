import type { BoardRecords } from '../../records/types';
import { createCenteredRect, getCenter, inflateRect, type Point, type Rect } from '../geometry';
import { findFreeRect } from '../placement/findFreeRect';
import { type LayoutMember, listMovableGroups } from './layoutGroups';
import { type CardGeometry, PendingLayout } from './PendingLayout';
import { getLinkGap, simulateMembers } from './simulation';

/** A tick costs the square of this, so larger groups are simulated in parts. */
const MAX_BATCH_SIZE = 60;
/** A move can free space for an earlier card, so passes repeat until nothing moves. */
const MAX_PASS_COUNT = 8;
/** Board units. A card with room around it moves only to get this much closer to its parent. */
const MIN_IMPROVEMENT = 48;
const MIN_CARD_GAP = 12;

/** The distance between the edges, on the axis where it is larger. */
function getGap(first: Rect, second: Rect): number {
  const [firstCenter, secondCenter] = [getCenter(first), getCenter(second)];
  return Math.max(
    Math.abs(firstCenter.x - secondCenter.x) - (first.width + second.width) / 2,
    Math.abs(firstCenter.y - secondCenter.y) - (first.height + second.height) / 2
  );
}

function isFree(layout: PendingLayout, cardId: string, area: Rect): boolean {
  return layout.findRects(area, new Set([cardId])).length === 0;
}

function hasRoom(layout: PendingLayout, cardId: string, rect: Rect): boolean {
  return isFree(layout, cardId, inflateRect(rect, MIN_CARD_GAP));
}

/** The members that touch another card or are far from their parent, with their descendants. */
function listUnsettledMembers(layout: PendingLayout, members: LayoutMember[]): LayoutMember[] {
  const unsettledIds = new Set<string>();
  return members.filter(({ id, parentId, siblingCount }) => {
    const rect = layout.getRect(id);
    const isSettled =
      !unsettledIds.has(parentId) &&
      getGap(rect, layout.getRect(parentId)) < getLinkGap(siblingCount) + MIN_IMPROVEMENT &&
      hasRoom(layout, id, rect);
    if (!isSettled) {
      unsettledIds.add(id);
    }
    return !isSettled;
  });
}

/** Moves the card to the free space nearest to `center`, unless that gains too little. */
function moveMember(layout: PendingLayout, { id, parentId }: LayoutMember, center: Point): boolean {
  const currentRect = layout.getRect(id);
  const { x, y, ...size } = createCenteredRect(center, currentRect);
  const targetRect = { x: Math.round(x), y: Math.round(y), ...size };
  const isOccupied = (area: Rect) => !isFree(layout, id, area);
  const rect = hasRoom(layout, id, targetRect)
    ? targetRect
    : findFreeRect({ size, center, preferredArea: null, isOccupied });

  const parentRect = layout.getRect(parentId);
  const improvement = getGap(currentRect, parentRect) - getGap(rect, parentRect);
  if (improvement < MIN_IMPROVEMENT && hasRoom(layout, id, currentRect)) {
    return false;
  }
  layout.moveCard(id, rect);
  return true;
}

/** Returns whether a card moved. */
function* layoutGroup(layout: PendingLayout, group: LayoutMember[]): Generator<void, boolean> {
  const members = listUnsettledMembers(layout, group);
  let hasMoved = false;
  for (let start = 0; start < members.length; start += MAX_BATCH_SIZE) {
    const batch = members.slice(start, start + MAX_BATCH_SIZE);
    const centers = yield* simulateMembers(batch, layout);
    for (const member of batch) {
      const center = centers.get(member.id);
      hasMoved = (center !== undefined && moveMember(layout, member, center)) || hasMoved;
      yield;
    }
  }
  return hasMoved;
}

/**
 * Lays out the groups that contain `cardIds`, and returns the new top-left corner of each card that
 * moves. Clusters, pinned cards and unconnected cards stay in place. Yields often, so that the
 * caller can spread the work over several frames.
 */
export function* computeLayout(
  records: BoardRecords,
  geometry: CardGeometry,
  cardIds: readonly string[]
): Generator<void, Map<string, Point>> {
  const layout = new PendingLayout(geometry);
  let hasMoved = true;
  for (let passIndex = 0; hasMoved && passIndex < MAX_PASS_COUNT; passIndex++) {
    hasMoved = false;
    for (const group of listMovableGroups(records, cardIds)) {
      hasMoved = (yield* layoutGroup(layout, group)) || hasMoved;
      yield;
    }
  }
  return layout.getPositions();
}
