import { beginTransaction, type BoardState } from './boardState';
import type { BoardTransaction } from './boardTransaction';
import { OPERATION_TYPES } from './operationTypes';
import type { Fields, Operation, OperationDraft } from './types';

export interface OperationContext {
  editedAt: string;
  generateId(): string;
}

/** A position merges as a whole, so an edit that changes one coordinate sends both. */
export const POSITION_FIELD_NAMES = ['x', 'y'];

export function isEqualValue(first: unknown, second: unknown): boolean {
  return (
    first === second || (Array.isArray(first) && JSON.stringify(first) === JSON.stringify(second))
  );
}

export function pickFields(fields: Fields, names: readonly string[]): Fields {
  return Object.fromEntries(names.map(name => [name, fields[name]]));
}

/** The current fields of the draft's record, tombstones included. */
export function getTargetFields(
  transaction: BoardTransaction,
  { type, recordId }: OperationDraft
): Fields | undefined {
  const { table } = OPERATION_TYPES[type];
  return table ? transaction.getRecord(table, recordId) : transaction.getBoard();
}

function getChangedFieldNames(fields: Fields, current: Fields): string[] {
  const changedNames = Object.keys(fields).filter(
    name => !isEqualValue(fields[name], current[name])
  );
  const isMove = changedNames.some(name => POSITION_FIELD_NAMES.includes(name));
  return Object.keys(fields).filter(
    name => changedNames.includes(name) || (isMove && POSITION_FIELD_NAMES.includes(name))
  );
}

type OperationContent = Pick<Operation, 'fields' | 'previousFields'>;

/** Returns null when the draft would change nothing. */
function getOperationContent(
  { type, fields }: OperationDraft,
  current: Fields | undefined
): OperationContent | null {
  const isLive = current !== undefined && !current.deletedAt;
  switch (OPERATION_TYPES[type].action) {
    case 'delete':
      return isLive ? { fields } : null;
    case 'restore':
      return current && !isLive ? { fields } : null;
    case 'decide':
      return current?.state === 'pending' ? { fields } : null;
    case 'write': {
      if (type === 'reaction:set') {
        return fields.isActive === isLive ? null : { fields };
      }
      if (type === 'connection:upsert' && 'fromCardId' in fields) {
        return isLive ? null : { fields };
      }
      if (!current) {
        return { fields };
      }
      const names = getChangedFieldNames(fields, current);
      return names.length > 0
        ? { fields: pickFields(fields, names), previousFields: pickFields(current, names) }
        : null;
    }
  }
}

/** Completes `draft` and adds it to `transaction`. Returns null when it would change nothing. */
export function stageOperation(
  transaction: BoardTransaction,
  draft: OperationDraft,
  context: OperationContext,
  isUndo = false
): Operation | null {
  const current = getTargetFields(transaction, draft);
  const content = getOperationContent(draft, current);
  if (!content) {
    return null;
  }
  const { type, recordId } = draft;
  const { editedAt } = context;
  const operation = { id: context.generateId(), type, recordId, editedAt, ...content, isUndo };
  if (isUndo && current && type === 'card:delete') {
    // The server keeps the card if someone typed into it before this undo arrives.
    operation.previousFields = pickFields(current, ['title', 'notes']);
  }
  transaction.addOperation(operation);
  return operation;
}

/** Adds `id`, `editedAt` and `previousFields`, and drops what would change nothing. */
export function prepareOperations(
  state: BoardState,
  drafts: readonly OperationDraft[],
  context: OperationContext
): Operation[] {
  const transaction = beginTransaction(state);
  return drafts.flatMap(draft => stageOperation(transaction, draft, context) ?? []);
}
