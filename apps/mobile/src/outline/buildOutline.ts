import { compareByPosition, getCardConnections, getOtherCardId } from '../records/lookups';
import { getRecord, listRecords } from '../records/recordTable';
import type { BoardRecords, Card } from '../records/types';

export interface OutlineEntry {
  card: Card;
  depth: number;
}

export interface OutlineSection {
  /** Null for the cards that no cluster reaches. */
  cluster: Card | null;
  /** In depth-first order. */
  entries: OutlineEntry[];
}

function countIncomingConnections(records: BoardRecords, card: Card): number {
  return getCardConnections(records, card.id).filter(({ toCardId }) => toCardId === card.id).length;
}

/** Cards that nothing points to come first, so that a tree starts at its root. */
function sortRootsFirst(records: BoardRecords, cards: Card[]): Card[] {
  const isRoot = (card: Card) => countIncomingConnections(records, card) === 0;
  return [...cards.filter(isRoot), ...cards.filter(card => !isRoot(card))];
}

/** A breadth-first spanning forest: each card appears once, under the root nearest to it. */
class SpanningForest {
  /** Has a key for every card that is in the forest. */
  private readonly childrenById = new Map<string, Card[]>();

  constructor(private readonly records: BoardRecords) {}

  hasCard(card: Card): boolean {
    return this.childrenById.has(card.id);
  }

  addTrees(roots: Card[]): void {
    const queue = [...roots];
    roots.forEach(root => this.childrenById.set(root.id, []));
    for (const card of queue) {
      for (const connection of getCardConnections(this.records, card.id)) {
        const neighbor = getRecord(this.records.cards, getOtherCardId(connection, card.id));
        if (neighbor && !this.hasCard(neighbor)) {
          this.childrenById.set(neighbor.id, []);
          this.getChildren(card).push(neighbor);
          queue.push(neighbor);
        }
      }
      this.getChildren(card).sort(compareByPosition);
    }
  }

  getChildren(card: Card): Card[] {
    return this.childrenById.get(card.id) ?? [];
  }

  /** Iterative, because a chain of cards can be deeper than the call stack. */
  listEntries(roots: Card[]): OutlineEntry[] {
    const entries: OutlineEntry[] = [];
    const stack = roots.map(card => ({ card, depth: 0 })).reverse();
    for (let entry = stack.pop(); entry; entry = stack.pop()) {
      entries.push(entry);
      const depth = entry.depth + 1;
      stack.push(
        ...this.getChildren(entry.card)
          .map(card => ({ card, depth }))
          .reverse()
      );
    }
    return entries;
  }
}

export function buildOutline(records: BoardRecords): OutlineSection[] {
  const cards = sortRootsFirst(records, listRecords(records.cards).sort(compareByPosition));
  const clusters = cards.filter(card => card.kind === 'cluster');
  const forest = new SpanningForest(records);
  forest.addTrees(clusters);

  const looseRoots: Card[] = [];
  for (const card of cards) {
    if (!forest.hasCard(card)) {
      looseRoots.push(card);
      forest.addTrees([card]);
    }
  }

  const sections: OutlineSection[] = clusters.map(cluster => ({
    cluster,
    entries: forest.listEntries(forest.getChildren(cluster)),
  }));
  if (looseRoots.length > 0) {
    sections.push({ cluster: null, entries: forest.listEntries(looseRoots) });
  }
  return sections;
}
