import { findCluster } from '../canvas/render/clusterMembers';
import { getCardSuggestions, isOpenQuestion } from '../records/lookups';
import { listRecords } from '../records/recordTable';
import type { BoardRecords, Card } from '../records/types';

export interface ClusterCoverage {
  cluster: Card;
  /** The perspectives of the suggestions made on the cluster or its cards, decided or not. */
  perspectiveIds: ReadonlySet<string>;
}

export interface PerspectiveCoverage {
  clusters: ClusterCoverage[];
  openQuestions: Card[];
  /** Decided cards on which no suggestion was ever made. */
  unchallengedCards: Card[];
}

function compareByTitle(first: Card, second: Card): number {
  return first.title.localeCompare(second.title) || (first.id < second.id ? -1 : 1);
}

function isUnchallenged(records: BoardRecords, card: Card): boolean {
  // A decided sticky is an answered question; its answer is the card to challenge.
  const isDecision = card.status === 'decided' && card.kind !== 'sticky';
  return isDecision && getCardSuggestions(records, card.id).length === 0;
}

export function getPerspectiveCoverage(records: BoardRecords): PerspectiveCoverage {
  const cards = listRecords(records.cards);
  const filterCards = (predicate: (card: Card) => boolean) =>
    cards.filter(predicate).sort(compareByTitle);

  const clusters = filterCards(card => card.kind === 'cluster' && card.status !== 'dropped').map(
    cluster => ({ cluster, perspectiveIds: new Set<string>() })
  );
  const coverageByClusterId = new Map(clusters.map(coverage => [coverage.cluster.id, coverage]));
  for (const { anchorCardId, perspectiveId } of listRecords(records.suggestions)) {
    const cluster = findCluster(records, anchorCardId);
    if (cluster) {
      coverageByClusterId.get(cluster.id)?.perspectiveIds.add(perspectiveId);
    }
  }

  return {
    clusters,
    openQuestions: filterCards(isOpenQuestion),
    unchallengedCards: filterCards(card => isUnchallenged(records, card)),
  };
}
