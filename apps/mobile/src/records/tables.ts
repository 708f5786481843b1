import { EMPTY_TABLE, listRecords, type RecordTable } from './recordTable';
import type { AnyRecord, RecordLists, TableName, Tables } from './types';

export const TABLE_NAMES: readonly TableName[] = [
  'categories',
  'cards',
  'checklistItems',
  'connections',
  'strokes',
  'suggestions',
  'decisions',
  'comments',
  'reactions',
  'conflictingValues',
];

export function mapTableNames<Value>(
  getValue: (name: TableName) => Value
): Record<TableName, Value> {
  const entries = TABLE_NAMES.map(name => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

/** `getTable` must return records of the table that it is asked for. */
export function buildTables(getTable: (name: TableName) => RecordTable<AnyRecord>): Tables {
  return mapTableNames(getTable) as Tables;
}

/** `getList` must return records of the table that it is asked for. */
export function buildRecordLists(getList: (name: TableName) => AnyRecord[]): RecordLists {
  return mapTableNames(getList) as RecordLists;
}

export function listAllRecords(tables: Tables): RecordLists {
  return buildRecordLists(name => listRecords<AnyRecord>(tables[name]));
}

export const EMPTY_TABLES = buildTables(() => EMPTY_TABLE);
