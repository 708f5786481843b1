import { getCardConnections, getCardSuggestions } from '../../records/lookups';
import { getRecord } from '../../records/recordTable';
import type { Card, Stroke } from '../../records/types';
import type { Rect } from '../geometry';
import type { BoardLayout, CardLayout, ConnectionLayout, SuggestionLayout } from './BoardLayout';
import type { Motions } from './MotionTracker';
import type { ItemKind } from './SceneIndex';

/** Each list is ordered bottom to top. */
export interface VisibleItems {
  clusters: CardLayout[];
  connections: ConnectionLayout[];
  cards: CardLayout[];
  suggestions: SuggestionLayout[];
  strokes: Stroke[];
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function getShapeArea(card: Card): number {
  return card.kind === 'shape' ? card.w * card.h : 0;
}

/** Shapes lie lowest, largest first, since they often frame other cards. Then the latest edit wins. */
function compareCards(first: Card, second: Card): number {
  return (
    getShapeArea(second) - getShapeArea(first) ||
    compareText(first.updatedAt, second.updatedAt) ||
    compareText(first.id, second.id)
  );
}

/** A stroke that the server has not confirmed has no revision yet, and is the newest. */
function compareStrokes(first: Stroke, second: Stroke): number {
  const getOrder = (stroke: Stroke) => stroke.revision || Number.MAX_SAFE_INTEGER;
  return getOrder(first) - getOrder(second) || compareText(first.id, second.id);
}

/** Bottom to top. */
export function listCards(layout: BoardLayout, cardIds: Iterable<string>): CardLayout[] {
  return layout
    .getCards([...cardIds])
    .sort((first, second) => compareCards(first.card, second.card));
}

/** Bottom to top. */
export function listSuggestions(layout: BoardLayout, ids: Iterable<string>): SuggestionLayout[] {
  return [...ids].sort().flatMap(id => layout.getSuggestion(id) ?? []);
}

/** Lists the items in `region`, and the moving ones, whose stored position may lie outside it. */
export function listVisibleItems(
  layout: BoardLayout,
  region: Rect,
  motions?: Motions
): VisibleItems {
  const { records } = layout;
  const ids: Record<ItemKind, Set<string>> = {
    cluster: new Set(),
    connection: new Set(),
    card: new Set(motions?.cards.keys()),
    suggestion: new Set(motions?.suggestions.keys()),
    stroke: new Set(motions?.strokes.keys()),
  };
  for (const cardId of ids.card) {
    getCardConnections(records, cardId).forEach(({ id }) => ids.connection.add(id));
    getCardSuggestions(records, cardId)
      .filter(({ state }) => state === 'pending')
      .forEach(({ id }) => ids.suggestion.add(id));
  }
  layout.index.search(region).forEach(({ kind, id }) => ids[kind].add(id));

  return {
    clusters: layout.getCards([...ids.cluster].sort()),
    connections: [...ids.connection].sort().flatMap(id => layout.getConnection(id) ?? []),
    cards: listCards(layout, ids.card),
    suggestions: listSuggestions(layout, ids.suggestion),
    strokes: [...ids.stroke]
      .flatMap(id => getRecord(records.strokes, id) ?? [])
      .sort(compareStrokes),
  };
}
