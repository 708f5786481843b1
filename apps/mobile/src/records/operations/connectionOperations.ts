import { getConnectionId } from '../recordIds';
import type { OperationDraft } from '../types';

/** `fromCardId` is the parent. A deleted connection between the same cards is revived. */
export function buildConnectionCreate(
  fromCardId: string,
  toCardId: string,
  label: string | null = null
): OperationDraft {
  return {
    type: 'connection:upsert',
    recordId: getConnectionId(fromCardId, toCardId),
    fields: { fromCardId, toCardId, label },
  };
}

export function buildConnectionLabel(connectionId: string, label: string | null): OperationDraft {
  return { type: 'connection:upsert', recordId: connectionId, fields: { label } };
}

export function buildConnectionDelete(connectionId: string): OperationDraft {
  return { type: 'connection:delete', recordId: connectionId, fields: {} };
}
