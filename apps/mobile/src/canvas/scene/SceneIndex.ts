import RBush, { type BBox } from 'rbush';

import { getCardConnections, getCardSuggestions, getChecklistItems } from '../../records/lookups';
import { getSuggestionPosition } from '../../records/operations/suggestionOperations';
import { diffTables, EMPTY_TABLE, getRecord } from '../../records/recordTable';
import type { BoardRecords, Card } from '../../records/types';
import { inflateRect, uniteRects, type Rect } from '../geometry';
import { listClusterMemberIds } from '../render/clusterMembers';
import { getClusterBackgroundBounds } from '../render/drawClusterBackground';
import { getStrokeBounds } from '../render/drawStroke';
import { MAX_SUGGESTION_SIZE } from '../render/drawSuggestion';
import { CARD_OVERFLOW, getMaxCardSize } from '../render/measureCard';

export type ItemKind = 'cluster' | 'connection' | 'card' | 'suggestion' | 'stroke';

/** Its box is an upper bound that needs no text layout. A `cluster` is a cluster's background. */
export interface SceneItem extends BBox {
  kind: ItemKind;
  id: string;
}

/** Board units by which a connection's curve and label can leave the box around its two cards. */
export const CONNECTION_OVERFLOW = 80;

export function getItemKey(kind: ItemKind, id: string): string {
  return `${kind}:${id}`;
}

export function getItemRect({ minX, minY, maxX, maxY }: BBox): Rect {
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

export function getMaxCardRect(records: BoardRecords, card: Card): Rect {
  const hasChecklistItems = getChecklistItems(records, card.id).length > 0;
  return { x: card.x, y: card.y, ...getMaxCardSize(card, hasChecklistItems || undefined) };
}

export function toBox({ x, y, width, height }: Rect): BBox {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

/** An R-tree of a board's items. An update costs what changed, whatever the board's size. */
export class SceneIndex {
  private readonly tree = new RBush<SceneItem>();
  private readonly itemsByKey = new Map<string, SceneItem>();
  /** The clusters whose background has included each card; an outdated entry only costs time. */
  private readonly clusterIdsByCardId = new Map<string, Set<string>>();

  constructor(public records: BoardRecords) {
    this.indexChanges(undefined);
  }

  update(records: BoardRecords): void {
    const previous = this.records;
    this.records = records;
    this.indexChanges(previous);
  }

  search(area: Rect): SceneItem[] {
    return this.tree.search(toBox(area));
  }

  searchIds(kind: ItemKind, area: Rect): string[] {
    return this.search(area).flatMap(item => (item.kind === kind ? [item.id] : []));
  }

  listItems(): SceneItem[] {
    return this.tree.all();
  }

  private indexChanges(previous: BoardRecords | undefined): void {
    const { records } = this;
    const staleIds: Record<ItemKind, Set<string>> = {
      cluster: new Set(),
      connection: new Set(),
      card: new Set(),
      suggestion: new Set(),
      stroke: new Set(),
    };
    const markClusters = (cardId: string) => {
      staleIds.cluster.add(cardId);
      this.clusterIdsByCardId.get(cardId)?.forEach(id => staleIds.cluster.add(id));
    };
    const markCard = (cardId: string) => {
      staleIds.card.add(cardId);
      markClusters(cardId);
      getCardSuggestions(records, cardId).forEach(({ id }) => staleIds.suggestion.add(id));
      for (const { id, fromCardId, toCardId } of getCardConnections(records, cardId)) {
        staleIds.connection.add(id);
        [fromCardId, toCardId].forEach(markClusters);
      }
    };

    diffTables(previous?.cards ?? EMPTY_TABLE, records.cards).forEach(({ id }) => markCard(id));
    for (const change of diffTables(
      previous?.checklistItems ?? EMPTY_TABLE,
      records.checklistItems
    )) {
      const item = change.next ?? change.previous;
      if (item) markCard(item.cardId);
    }
    for (const change of diffTables(previous?.connections ?? EMPTY_TABLE, records.connections)) {
      const connection = change.next ?? change.previous;
      staleIds.connection.add(change.id);
      if (connection) [connection.fromCardId, connection.toCardId].forEach(markClusters);
    }
    for (const { id } of diffTables(previous?.suggestions ?? EMPTY_TABLE, records.suggestions)) {
      staleIds.suggestion.add(id);
    }
    for (const { id } of diffTables(previous?.strokes ?? EMPTY_TABLE, records.strokes)) {
      staleIds.stroke.add(id);
    }

    const kinds = Object.keys(staleIds) as ItemKind[];
    this.tree.load(
      kinds.flatMap(kind => [...staleIds[kind]].flatMap(id => this.reindex(kind, id)))
    );
  }

  /** Removes the item's entry and returns its replacement, if the item still exists. */
  private reindex(kind: ItemKind, id: string): SceneItem[] {
    const key = getItemKey(kind, id);
    const previousItem = this.itemsByKey.get(key);
    if (previousItem) {
      this.tree.remove(previousItem);
      this.itemsByKey.delete(key);
    }
    const bounds = this.computeBounds(kind, id);
    if (!bounds) return [];
    const item = { kind, id, ...toBox(bounds) };
    this.itemsByKey.set(key, item);
    return [item];
  }

  private listCardRects(cardIds: readonly string[]): Rect[] {
    return cardIds.flatMap(cardId => {
      const card = getRecord(this.records.cards, cardId);
      return card ? [getMaxCardRect(this.records, card)] : [];
    });
  }

  private computeBounds(kind: ItemKind, id: string): Rect | undefined {
    const { records } = this;
    switch (kind) {
      case 'card': {
        const card = getRecord(records.cards, id);
        return card && inflateRect(getMaxCardRect(records, card), CARD_OVERFLOW);
      }
      case 'stroke': {
        const stroke = getRecord(records.strokes, id);
        return stroke && getStrokeBounds(stroke);
      }
      case 'connection': {
        const connection = getRecord(records.connections, id);
        const cardIds = connection ? [connection.fromCardId, connection.toCardId] : [];
        const [from, to] = this.listCardRects(cardIds);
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
        return getClusterBackgroundBounds(this.listCardRects(cardIds));
      }
    }
  }
}
