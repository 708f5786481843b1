import { getCardCategory, getCardConnections, getOtherCardId } from '../../records/lookups';
import { getRecord } from '../../records/recordTable';
import type { BoardRecords, Card, Connection } from '../../records/types';

/** Both limits keep the cost of one cluster independent of the board's size. */
const MAX_DEPTH = 6;
const MAX_MEMBER_COUNT = 120;

function getCluster(records: BoardRecords, cardId: string): Card | undefined {
  const card = getRecord(records.cards, cardId);
  return card?.kind === 'cluster' ? card : undefined;
}

/**
 * The card itself if it is a cluster; otherwise a cluster connected to it, preferring a parent;
 * otherwise its parent's cluster.
 */
export function findCluster(records: BoardRecords, cardId: string, depth = 0): Card | undefined {
  const ownCluster = getCluster(records, cardId);
  if (ownCluster || depth === MAX_DEPTH) {
    return ownCluster;
  }
  const connections = getCardConnections(records, cardId);
  const incomingConnections = connections.filter(connection => connection.toCardId === cardId);
  for (const connection of [...incomingConnections, ...connections]) {
    const cluster = getCluster(records, getOtherCardId(connection, cardId));
    if (cluster) {
      return cluster;
    }
  }
  const parentId = incomingConnections[0]?.fromCardId;
  return parentId === undefined ? undefined : findCluster(records, parentId, depth + 1);
}

/** The cards that belong to a cluster, nearest first, without the cluster card itself. */
export function listClusterMemberIds(records: BoardRecords, clusterId: string): string[] {
  const cardIds = new Set([clusterId]);
  for (const cardId of cardIds) {
    for (const connection of getCardConnections(records, cardId)) {
      if (cardIds.size > MAX_MEMBER_COUNT) {
        break;
      }
      const otherId = getOtherCardId(connection, cardId);
      if (!cardIds.has(otherId) && findCluster(records, otherId)?.id === clusterId) {
        cardIds.add(otherId);
      }
    }
  }
  return [...cardIds].slice(1);
}

/** The colour of the child's cluster, else of the parent's. Null if neither has a category. */
export function getConnectionColor(records: BoardRecords, connection: Connection): string | null {
  for (const cardId of [connection.toCardId, connection.fromCardId]) {
    const cluster = findCluster(records, cardId);
    const category = cluster && getCardCategory(records, cluster);
    if (category) {
      return category.color;
    }
  }
  return null;
}
