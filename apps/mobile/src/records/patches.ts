import { buildCardCreate } from './operations/cardOperations';
import { OPERATION_TYPES } from './operationTypes';
import { getConnectionId } from './recordIds';
import type {
  AnyRecord,
  Decision,
  Fields,
  Operation,
  RecordReader,
  RecordReference,
  TableName,
} from './types';

/** The effect of one pending operation on one record. */
export interface RecordPatch extends RecordReference {
  operationId: string;
  fields: Fields;
  /** Completes the record when it does not exist yet. Without it, such a patch has no effect. */
  initialFields?: Fields;
}

type PatchContent = Omit<RecordPatch, 'operationId'>;

export function applyPatch(
  record: AnyRecord | undefined,
  { fields, initialFields }: RecordPatch
): AnyRecord | undefined {
  const base = record ?? initialFields;
  return base && ({ ...base, ...fields } as AnyRecord);
}

/** A write without `previousFields` creates its record. */
export function isCreation(operation: Operation): boolean {
  return OPERATION_TYPES[operation.type].action === 'write' && !operation.previousFields;
}

/** The fields that the server would add to a new record. */
function getServerFields(table: TableName, id: string, at: string, userId: string): Fields {
  const common = { id, revision: 0, deletedAt: null };
  switch (table) {
    case 'cards':
      return { ...common, createdBy: userId, updatedBy: userId, updatedAt: at };
    case 'checklistItems':
    case 'connections':
      return { ...common, updatedBy: userId };
    case 'strokes':
      return { ...common, createdBy: userId };
    case 'comments':
      return { ...common, userId, at };
    case 'reactions':
      return { ...common, userId };
    default:
      return common;
  }
}

/** Shown in the log until the server's own record replaces it. */
function buildDecisionPatch(
  { id, editedAt }: Operation,
  userId: string,
  fields: Pick<Decision, 'action' | 'summary' | 'cardId' | 'suggestionId' | 'perspectiveName'>
): PatchContent {
  const serverFields = getServerFields('decisions', id, editedAt, userId);
  const initialFields = { ...serverFields, ...fields, at: editedAt, byUserId: userId };
  return { table: 'decisions', id, fields: {}, initialFields };
}

function getSuggestionPatches(
  operation: Operation,
  userId: string,
  reader: RecordReader
): PatchContent[] {
  const suggestion = reader.getRecord('suggestions', operation.recordId);
  if (suggestion?.state !== 'pending') {
    return [];
  }
  const { id, anchorCardId, title, notes, perspectiveName } = suggestion;
  const decision = { summary: title, suggestionId: id, perspectiveName };
  if (operation.type === 'suggestion:dismiss') {
    return [
      { table: 'suggestions', id, fields: { state: 'dismissed' } },
      buildDecisionPatch(operation, userId, {
        ...decision,
        action: 'dropped',
        cardId: anchorCardId,
      }),
    ];
  }
  const categoryId = reader.getRecord('cards', anchorCardId)?.categoryId ?? null;
  const card = buildCardCreate(id, { kind: 'idea', x: 0, y: 0, title, notes, categoryId });
  const connectionId = getConnectionId(anchorCardId, id);
  return [
    { table: 'suggestions', id, fields: { state: 'accepted' } },
    {
      table: 'cards',
      id,
      fields: {},
      initialFields: {
        ...getServerFields('cards', id, operation.editedAt, userId),
        ...card.fields,
        ...operation.fields,
      },
    },
    {
      table: 'connections',
      id: connectionId,
      fields: {},
      initialFields: {
        ...getServerFields('connections', connectionId, operation.editedAt, userId),
        fromCardId: anchorCardId,
        toCardId: id,
        label: null,
      },
    },
    buildDecisionPatch(operation, userId, { ...decision, action: 'accepted', cardId: id }),
  ];
}

function getStatusPatches(
  operation: Operation,
  userId: string,
  reader: RecordReader
): PatchContent[] {
  const { status } = operation.fields;
  const card = reader.getRecord('cards', operation.recordId);
  if (!card || operation.isUndo || (status !== 'exploring' && status !== 'dropped')) {
    return [];
  }
  return [
    buildDecisionPatch(operation, userId, {
      action: status === 'exploring' ? 'explored' : 'dropped',
      summary: card.title,
      cardId: card.id,
      suggestionId: null,
      perspectiveName: null,
    }),
  ];
}

function getWritePatch(operation: Operation, table: TableName, userId: string): PatchContent {
  const { recordId: id, fields, editedAt } = operation;
  const initialFields = getServerFields(table, id, editedAt, userId);
  if (table === 'reactions') {
    const { isActive, ...identity } = fields;
    return {
      table,
      id,
      fields: { ...identity, deletedAt: isActive ? null : editedAt },
      initialFields,
    };
  }
  if (!isCreation(operation)) {
    return { table, id, fields };
  }
  const revivedFields = table === 'connections' ? { ...fields, deletedAt: null } : fields;
  return { table, id, fields: revivedFields, initialFields };
}

function getPatchContents(
  operation: Operation,
  userId: string,
  reader: RecordReader
): PatchContent[] {
  const { table, action } = OPERATION_TYPES[operation.type];
  if (table === null) {
    return [];
  }
  switch (action) {
    case 'delete':
      return [{ table, id: operation.recordId, fields: { deletedAt: operation.editedAt } }];
    case 'restore':
      return [{ table, id: operation.recordId, fields: { deletedAt: null } }];
    case 'decide':
      return getSuggestionPatches(operation, userId, reader);
    case 'write':
      return [
        getWritePatch(operation, table, userId),
        ...(table === 'cards' ? getStatusPatches(operation, userId, reader) : []),
      ];
  }
}

export function getOperationPatches(
  operation: Operation,
  userId: string,
  reader: RecordReader
): RecordPatch[] {
  return getPatchContents(operation, userId, reader).map(patch => ({
    ...patch,
    operationId: operation.id,
  }));
}
