import { beginTransaction, type BoardState } from './boardState';
import { getCardComments, getChecklistItems } from './lookups';
import { OPERATION_TYPES } from './operationTypes';
import { isCreation } from './patches';
import {
  getTargetFields,
  isEqualValue,
  pickFields,
  POSITION_FIELD_NAMES,
  stageOperation,
  type OperationContext,
} from './prepareOperations';
import { getRecord } from './recordTable';
import type { Fields, Operation, OperationDraft } from './types';

const CONTENT_FIELD_NAMES = ['title', 'notes', 'tags', 'status'] as const;

export function isUndoable({ type }: Operation): boolean {
  const { action, inverseType } = OPERATION_TYPES[type];
  return action === 'write' || inverseType !== undefined;
}

/** The fields that still hold the value that `operation` wrote. */
function getIntactFieldNames({ fields }: Operation, current: Fields): string[] {
  const names = Object.keys(fields);
  const replacedNames = names.filter(name => !isEqualValue(fields[name], current[name]));
  const wasMoved = replacedNames.some(name => POSITION_FIELD_NAMES.includes(name));
  return names.filter(
    name => !replacedNames.includes(name) && !(wasMoved && POSITION_FIELD_NAMES.includes(name))
  );
}

function buildInverseDraft(operation: Operation, current: Fields): OperationDraft | null {
  const { type, recordId, fields, previousFields } = operation;
  if (type === 'reaction:set') {
    return { type, recordId, fields: { ...fields, isActive: !fields.isActive } };
  }
  const { action, inverseType } = OPERATION_TYPES[type];
  if (action === 'write' && previousFields) {
    const names = getIntactFieldNames(operation, current);
    return { type, recordId, fields: pickFields(previousFields, names) };
  }
  return inverseType ? { type: inverseType, recordId, fields: {} } : null;
}

/** Cards that `operations` created and that another person has since edited or commented on. */
function getSharedCardIds(state: BoardState, operations: readonly Operation[]): Set<unknown> {
  const writtenFields = new Map<string, Fields>();
  for (const operation of operations) {
    const { type, recordId, fields } = operation;
    if (type === 'card:upsert' && (isCreation(operation) || writtenFields.has(recordId))) {
      writtenFields.set(recordId, { ...writtenFields.get(recordId), ...fields });
    }
  }
  const { records } = state.visible;
  const sharedEntries = Array.from(writtenFields).filter(([cardId, fields]) => {
    const card = getRecord(records.cards, cardId);
    const authorIds = [
      ...getCardComments(records, cardId).map(comment => comment.userId),
      ...getChecklistItems(records, cardId).map(item => item.updatedBy),
    ];
    return (
      card !== undefined &&
      (CONTENT_FIELD_NAMES.some(name => !isEqualValue(fields[name], card[name])) ||
        authorIds.some(authorId => authorId !== state.userId))
    );
  });
  return new Set(sharedEntries.map(([cardId]) => cardId));
}

/** Reverses `operations`, sparing every value and card that another person has since changed. */
export function prepareInverseOperations(
  state: BoardState,
  operations: readonly Operation[],
  context: OperationContext
): Operation[] {
  const transaction = beginTransaction(state);
  const sharedCardIds = getSharedCardIds(state, operations);
  return [...operations].reverse().flatMap(operation => {
    const { recordId, fields } = operation;
    const isShared = [recordId, fields.cardId, fields.toCardId].some(id => sharedCardIds.has(id));
    const current = getTargetFields(transaction, operation);
    const draft = current && !isShared ? buildInverseDraft(operation, current) : null;
    return (draft && stageOperation(transaction, draft, context, true)) ?? [];
  });
}
