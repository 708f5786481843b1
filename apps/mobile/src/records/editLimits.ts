import { LIMITS } from '../api/generated/limits';
import { beginTransaction, type BoardState } from './boardState';
import { OPERATION_TYPES } from './operationTypes';
import { isCreation } from './patches';
import { listRecords } from './recordTable';
import type { BoardRecords, Operation } from './types';

export const BOARD_LIMITS = {
  cards: LIMITS.maxCardsPerBoard,
  connections: LIMITS.maxConnectionsPerBoard,
  strokes: LIMITS.maxStrokesPerBoard,
  categories: LIMITS.maxCategoriesPerBoard,
  checklistItems: LIMITS.maxChecklistItemsPerBoard,
  comments: LIMITS.maxCommentsPerBoard,
  photos: LIMITS.maxPhotosPerBoard,
};

export type BoardLimitName = keyof typeof BOARD_LIMITS;

const COUNTED_TABLES = [
  'cards',
  'connections',
  'strokes',
  'categories',
  'checklistItems',
  'comments',
] as const;

function getCountChange(operation: Operation, table: (typeof COUNTED_TABLES)[number]): number {
  if (operation.type === 'suggestion:accept') {
    return table === 'cards' || table === 'connections' ? 1 : 0;
  }
  const description = OPERATION_TYPES[operation.type];
  if (description.table !== table) {
    return 0;
  }
  if (description.action === 'delete') {
    return -1;
  }
  return description.action === 'restore' || isCreation(operation) ? 1 : 0;
}

export function countPhotoCards({ cards }: BoardRecords): number {
  return listRecords(cards).filter(card => card.kind === 'photo').length;
}

function exceedsPhotoLimit(state: BoardState, operations: readonly Operation[]): boolean {
  const { records } = state.visible;
  const addedCount = operations.filter(({ type, recordId, fields }) => {
    const card =
      type === 'card:restore' ? beginTransaction(state).getRecord('cards', recordId) : fields;
    return card?.kind === 'photo';
  }).length;
  return addedCount > 0 && countPhotoCards(records) + addedCount > BOARD_LIMITS.photos;
}

/** The first board limit that `operations` would exceed, or null. */
export function findExceededLimit(
  state: BoardState,
  operations: readonly Operation[]
): BoardLimitName | null {
  const { records } = state.visible;
  const table = COUNTED_TABLES.find(name => {
    const change = operations.reduce((sum, operation) => sum + getCountChange(operation, name), 0);
    return change > 0 && records[name].size + change > BOARD_LIMITS[name];
  });
  return table ?? (exceedsPhotoLimit(state, operations) ? 'photos' : null);
}
