import type { ChecklistItem, OperationDraft } from '../types';

export type ChecklistItemFields = Pick<ChecklistItem, 'text' | 'done' | 'order'>;

/** The `order` that appends to checklist items or categories. */
export function getNextOrder(records: readonly { order: number }[]): number {
  return records.reduce((order, record) => Math.max(order, record.order + 1), 0);
}

export function buildChecklistItemCreate(
  itemId: string,
  cardId: string,
  fields: Pick<ChecklistItemFields, 'text' | 'order'> & Partial<ChecklistItemFields>
): OperationDraft {
  return {
    type: 'checklistItem:upsert',
    recordId: itemId,
    fields: { cardId, done: false, ...fields },
  };
}

export function buildChecklistItemUpdate(
  itemId: string,
  fields: Partial<ChecklistItemFields>
): OperationDraft {
  return { type: 'checklistItem:upsert', recordId: itemId, fields };
}

export function buildChecklistItemDelete(itemId: string): OperationDraft {
  return { type: 'checklistItem:delete', recordId: itemId, fields: {} };
}
