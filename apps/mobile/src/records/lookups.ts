import { getRecord, listRecords } from './recordTable';
import type {
  BoardRecords,
  Card,
  CardRelations,
  Category,
  ChecklistItem,
  Comment,
  ConflictingValue,
  Connection,
  Reaction,
  Suggestion,
} from './types';

/** One shared instance, so that a selector which returns it does not cause a render. */
export const NO_RECORDS: readonly never[] = [];

/** Keeps its identity until one of the card's related records changes. */
export function getRelations(records: BoardRecords, cardId: string): CardRelations | undefined {
  return getRecord(records.cardRelations, cardId);
}

/** Incoming and outgoing connections whose other card is visible. */
export function getCardConnections(records: BoardRecords, cardId: string): readonly Connection[] {
  return getRelations(records, cardId)?.connections ?? NO_RECORDS;
}

/** Sorted by `order`. */
export function getChecklistItems(records: BoardRecords, cardId: string): readonly ChecklistItem[] {
  return getRelations(records, cardId)?.checklistItems ?? NO_RECORDS;
}

/** Oldest first. */
export function getCardComments(records: BoardRecords, cardId: string): readonly Comment[] {
  return getRelations(records, cardId)?.comments ?? NO_RECORDS;
}

export function getCardReactions(records: BoardRecords, cardId: string): readonly Reaction[] {
  return getRelations(records, cardId)?.reactions ?? NO_RECORDS;
}

/** Suggestions in every state, oldest first; only those with `state: 'pending'` are drawn. */
export function getCardSuggestions(records: BoardRecords, cardId: string): readonly Suggestion[] {
  return getRelations(records, cardId)?.suggestions ?? NO_RECORDS;
}

export function getConflictingValues(
  records: BoardRecords,
  cardId: string
): readonly ConflictingValue[] {
  return getRelations(records, cardId)?.conflictingValues ?? NO_RECORDS;
}

/** A card keeps the id of a deleted category, so that restoring the category recolours it. */
export function getCardCategory(records: BoardRecords, card: Card): Category | undefined {
  return card.categoryId ? getRecord(records.categories, card.categoryId) : undefined;
}

export function getOtherCardId(connection: Connection, cardId: string): string {
  return connection.fromCardId === cardId ? connection.toCardId : connection.fromCardId;
}

/** The connection between two cards, in either direction. */
export function findConnection(
  records: BoardRecords,
  cardId: string,
  otherCardId: string
): Connection | undefined {
  return getCardConnections(records, cardId).find(
    connection => getOtherCardId(connection, cardId) === otherCardId
  );
}

export function compareByOrder(
  first: { id: string; order: number },
  second: { id: string; order: number }
): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** Reading order: top to bottom, then left to right. */
export function compareByPosition(first: Card, second: Card): number {
  return first.y - second.y || first.x - second.x || (first.id < second.id ? -1 : 1);
}

export function listCategories(records: Pick<BoardRecords, 'categories'>): Category[] {
  return listRecords(records.categories).sort(compareByOrder);
}

export function isOpenQuestion(card: Card): boolean {
  return card.kind === 'sticky' && card.status === 'open';
}
