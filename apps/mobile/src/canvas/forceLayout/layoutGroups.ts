import { getCardConnections, getOtherCardId } from '../../records/lookups';
import { getRecord } from '../../records/recordTable';
import type { BoardRecords } from '../../records/types';
import { findParentId } from '../render/clusterMembers';

export interface LayoutMember {
  id: string;
  /** The card that this one is pulled towards. */
  parentId: string;
  siblingCount: number;
}

/** A cluster, or the top of a tree that has no cluster. A cycle has its smallest id as root. */
function findRootId(records: BoardRecords, cardId: string): string {
  const pathIndexes = new Map<string, number>();
  let currentId = cardId;
  while (!pathIndexes.has(currentId)) {
    pathIndexes.set(currentId, pathIndexes.size);
    const parentId = findParentId(records, currentId);
    if (parentId === undefined) {
      return currentId;
    }
    currentId = parentId;
  }
  const cycleIds = [...pathIndexes.keys()].slice(pathIndexes.get(currentId));
  return cycleIds.reduce((smallestId, id) => (id < smallestId ? id : smallestId));
}

/** The descendants of `rootId`, each after its parent. */
function listMembers(records: BoardRecords, rootId: string): LayoutMember[] {
  const members: LayoutMember[] = [];
  const cardIds = new Set([rootId]);
  for (const parentId of cardIds) {
    const neighborIds = new Set(
      getCardConnections(records, parentId).map(connection => getOtherCardId(connection, parentId))
    );
    const childIds = [...neighborIds]
      .filter(id => !cardIds.has(id) && findParentId(records, id) === parentId)
      .sort();
    for (const id of childIds) {
      cardIds.add(id);
      members.push({ id, parentId, siblingCount: childIds.length - 1 });
    }
  }
  return members;
}

/** Yields, once each, the groups that contain `cardIds`, without their roots and pinned cards. */
export function* listMovableGroups(
  records: BoardRecords,
  cardIds: Iterable<string>
): Generator<LayoutMember[]> {
  const visitedIds = new Set<string>();
  for (const cardId of cardIds) {
    if (visitedIds.has(cardId)) {
      continue;
    }
    const rootId = findRootId(records, cardId);
    const members = listMembers(records, rootId);
    visitedIds.add(rootId);
    members.forEach(({ id }) => visitedIds.add(id));
    yield members.filter(({ id }) => getRecord(records.cards, id)?.isPinned === false);
  }
}
