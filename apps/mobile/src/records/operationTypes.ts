import type { OperationType, TableName } from './types';

export type OperationAction = 'write' | 'delete' | 'restore' | 'decide';

interface OperationDescription {
  /** Null for the board's own fields. */
  table: TableName | null;
  action: OperationAction;
  /** Undoes a creation, a delete or a restore. Absent when that is final. */
  inverseType?: OperationType;
}

export const OPERATION_TYPES: Record<OperationType, OperationDescription> = {
  'board:update': { table: null, action: 'write' },
  'card:upsert': { table: 'cards', action: 'write', inverseType: 'card:delete' },
  'card:delete': { table: 'cards', action: 'delete', inverseType: 'card:restore' },
  'card:restore': { table: 'cards', action: 'restore', inverseType: 'card:delete' },
  'connection:upsert': { table: 'connections', action: 'write', inverseType: 'connection:delete' },
  'connection:delete': {
    table: 'connections',
    action: 'delete',
    inverseType: 'connection:restore',
  },
  'connection:restore': {
    table: 'connections',
    action: 'restore',
    inverseType: 'connection:delete',
  },
  'category:upsert': { table: 'categories', action: 'write', inverseType: 'category:delete' },
  'category:delete': { table: 'categories', action: 'delete', inverseType: 'category:restore' },
  'category:restore': { table: 'categories', action: 'restore', inverseType: 'category:delete' },
  'checklistItem:upsert': {
    table: 'checklistItems',
    action: 'write',
    inverseType: 'checklistItem:delete',
  },
  'checklistItem:delete': {
    table: 'checklistItems',
    action: 'delete',
    inverseType: 'checklistItem:restore',
  },
  'checklistItem:restore': {
    table: 'checklistItems',
    action: 'restore',
    inverseType: 'checklistItem:delete',
  },
  'stroke:append': { table: 'strokes', action: 'write', inverseType: 'stroke:delete' },
  'stroke:delete': { table: 'strokes', action: 'delete', inverseType: 'stroke:restore' },
  'stroke:restore': { table: 'strokes', action: 'restore', inverseType: 'stroke:delete' },
  'comment:add': { table: 'comments', action: 'write', inverseType: 'comment:delete' },
  'comment:delete': { table: 'comments', action: 'delete', inverseType: 'comment:restore' },
  'comment:restore': { table: 'comments', action: 'restore', inverseType: 'comment:delete' },
  'reaction:set': { table: 'reactions', action: 'write' },
  'suggestion:accept': { table: 'suggestions', action: 'decide' },
  'suggestion:dismiss': { table: 'suggestions', action: 'decide' },
  'conflictingValue:delete': { table: 'conflictingValues', action: 'delete' },
};

export function isAllowedForViewer(type: OperationType): boolean {
  const { table } = OPERATION_TYPES[type];
  return table === 'comments' || table === 'reactions';
}
