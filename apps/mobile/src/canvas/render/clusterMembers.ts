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
 * A cluster connected to the card, preferring an incoming connection; otherwise the source of its
 * first incoming connection. A cluster has no parent.
 */
export function findParentId(records: BoardRecords, cardId: string): string | undefined {
  if (getCluster(records, cardId)) {
    return undefined;
  }
  const connections = getCardConnections(records, cardId);
  const incomingConnections = connections.filter(connection => connection.toCardId === cardId);
  const clusterId = [...incomingConnections, ...connections]
    .map(connection => getOtherCardId(connection, cardId))
    .find(id => getCluster(records, id));
  return clusterId ?? incomingConnections[0]?.fromCardId;
}

/** The card itself if it is a cluster, or else the nearest cluster among its ancestors. */
export function findCluster(records: BoardRecords, cardId: string, depth = 0): Card | undefined {
  const parentId = depth < MAX_DEPTH ? findParentId(records, cardId) : undefined;
  return parentId ? findCluster(records, parentId, depth + 1) : getCluster(records, cardId);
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
