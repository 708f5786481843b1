import RBush, { type BBox } from 'rbush';

import { getCardConnections, getCardSuggestions, getChecklistItems } from '../../records/lookups';
import { getSuggestionPosition } from '../../records/operations/suggestionOperations';
import { diffTables, getRecord } from '../../records/recordTable';
import { EMPTY_TABLES } from '../../records/tables';
import type { BoardRecords, Card, Connection, Tables } from '../../records/types';
import { inflateRect, uniteRects, type Rect } from '../geometry';
import { listClusterMemberIds } from '../render/clusterMembers';
import { getClusterBackgroundBounds } from '../render/drawClusterBackground';
import { getStrokeBounds } from '../render/drawStroke';
import { MAX_SUGGESTION_SIZE } from '../render/drawSuggestion';
import { CARD_OVERFLOW, getMaxCardSize } from '../render/measureCard';

const ITEM_KINDS = ['cluster', 'connection', 'card', 'suggestion', 'stroke'] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

/** Its box is an upper bound that needs no text layout. A `cluster` is a cluster's background. */
export interface SceneItem extends BBox {
  kind: ItemKind;
  id: string;
}

/** Board units by which a connection's curve and label can leave the box around its two cards. */
export const CONNECTION_OVERFLOW = 80;

function mapItemKinds<Value>(createValue: () => Value): Record<ItemKind, Value> {
  const entries = ITEM_KINDS.map(kind => [kind, createValue()]);
  return Object.fromEntries(entries) as Record<ItemKind, Value>;
}

export function getItemRect({ minX, minY, maxX, maxY }: BBox): Rect {
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

export function getMaxCardRect(records: BoardRecords, card: Card): Rect {
  const hasChecklistItems = getChecklistItems(records, card.id).length > 0;
  const { width, height } = getMaxCardSize(card, hasChecklistItems || undefined);
  return { x: card.x, y: card.y, width, height };
}

export function toBox({ x, y, width, height }: Rect): BBox {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

function intersectsBox(first: BBox, second: BBox): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

/** An R-tree of a board's items. An update costs what changed, whatever the board's size. */
export class SceneIndex {
  private readonly tree = new RBush<SceneItem>();
  private readonly itemsByKind = mapItemKinds(() => new Map<string, SceneItem>());
  /** Searched one by one until `loadPendingItems`, so that a first frame need not wait for the tree. */
  private pendingItems: SceneItem[] = [];
  /** The clusters whose background has included each card; an outdated entry only costs time. */
  private readonly clusterIdsByCardId = new Map<string, Set<string>>();

  constructor(public records: BoardRecords) {
    this.indexChanges(EMPTY_TABLES);
  }

  update(records: BoardRecords): void {
    const previous = this.records;
    this.records = records;
    this.indexChanges(previous);
  }

  search(area: Rect): SceneItem[] {
    const box = toBox(area);
    return this.tree.search(box).concat(this.pendingItems.filter(item => intersectsBox(item, box)));
  }

  searchIds(kind: ItemKind, area: Rect): string[] {
    return this.search(area)
      .filter(item => item.kind === kind)
      .map(({ id }) => id);
  }

  listItems(): SceneItem[] {
    return this.tree.all().concat(this.pendingItems);
  }

  loadPendingItems(): void {
    this.tree.load(this.pendingItems);
    this.pendingItems = [];
  }

  private indexChanges(previous: Tables): void {
    const staleIds = this.findStaleIds(previous);
    this.loadPendingItems();
    for (const kind of ITEM_KINDS) {
      staleIds[kind].forEach(id => {
        const item = this.reindex(kind, id);
        if (item) this.pendingItems.push(item);
      });
    }
  }

  private findStaleIds(previous: Tables): Record<ItemKind, Set<string>> {
    const { records } = this;
    const staleIds = mapItemKinds(() => new Set<string>());
    const markClusters = (cardId: string) => {
      if (getRecord(records.cards, cardId)?.kind === 'cluster') staleIds.cluster.add(cardId);
      this.clusterIdsByCardId.get(cardId)?.forEach(id => staleIds.cluster.add(id));
    };
    const markConnection = ({ id, fromCardId, toCardId }: Connection) => {
      staleIds.connection.add(id);
      markClusters(fromCardId);
      markClusters(toCardId);
    };
    const markCard = (cardId: string, isNew: boolean) => {
      staleIds.card.add(cardId);
      markClusters(cardId);
      // The connections and suggestions of a new card are new too, and so have changes of their own.
      if (isNew) return;
      getCardSuggestions(records, cardId).forEach(({ id }) => staleIds.suggestion.add(id));
      getCardConnections(records, cardId).forEach(markConnection);
    };

    diffTables(previous.cards, records.cards).forEach(change =>
      markCard(change.id, !change.previous)
    );
    diffTables(previous.checklistItems, records.checklistItems).forEach(change => {
      const item = change.next ?? change.previous;
      if (item) markCard(item.cardId, false);
    });
    diffTables(previous.connections, records.connections).forEach(change => {
      const connection = change.next ?? change.previous;
      if (connection) markConnection(connection);
    });
    diffTables(previous.suggestions, records.suggestions).forEach(({ id }) =>
      staleIds.suggestion.add(id)
    );
    diffTables(previous.strokes, records.strokes).forEach(({ id }) => staleIds.stroke.add(id));
    return staleIds;
  }

  /** Removes the item's entry and returns its replacement, if the item still exists. */
  private reindex(kind: ItemKind, id: string): SceneItem | undefined {
    const items = this.itemsByKind[kind];
    const previousItem = items.get(id);
    if (previousItem) {
      this.tree.remove(previousItem);
      items.delete(id);
    }
    const bounds = this.computeBounds(kind, id);
    if (!bounds) return undefined;
    const { minX, minY, maxX, maxY } = toBox(bounds);
    const item = { kind, id, minX, minY, maxX, maxY };
    items.set(id, item);
    return item;
  }

  private getCardRect(cardId: string): Rect | undefined {
    const card = getRecord(this.records.cards, cardId);
    return card && getMaxCardRect(this.records, card);
  }

  private computeBounds(kind: ItemKind, id: string): Rect | undefined {
    const { records } = this;
    switch (kind) {
      case 'card': {
        const rect = this.getCardRect(id);
        return rect && inflateRect(rect, CARD_OVERFLOW);
      }
      case 'stroke': {
        const stroke = getRecord(records.strokes, id);
        return stroke && getStrokeBounds(stroke);
      }
      case 'connection': {
        const connection = getRecord(records.connections, id);
        const from = connection && this.getCardRect(connection.fromCardId);
        const to = connection && this.getCardRect(connection.toCardId);
        return from && to && inflateRect(uniteRects(from, to), CONNECTION_OVERFLOW);
      }
      case 'suggestion': {
        const suggestion = getRecord(records.suggestions, id);
        const anchor = suggestion && getRecord(records.cards, suggestion.anchorCardId);
        if (!anchor || suggestion.state !== 'pending') return undefined;
        const rect = { ...getSuggestionPosition(suggestion, anchor), ...MAX_SUGGESTION_SIZE };
        return uniteRects(rect, getMaxCardRect(records, anchor));
      }
      case 'cluster': {
        if (getRecord(records.cards, id)?.kind !== 'cluster') return undefined;
        const cardIds = [id, ...listClusterMemberIds(records, id)];
        for (const cardId of cardIds) {
          const clusterIds = this.clusterIdsByCardId.get(cardId) ?? new Set();
          this.clusterIdsByCardId.set(cardId, clusterIds.add(id));
        }
        return getClusterBackgroundBounds(
          cardIds.flatMap(cardId => this.getCardRect(cardId) ?? [])
        );
      }
    }
  }
}
