import { buildRecordLists, TABLE_NAMES } from '../../records/tables';
import type { AnyRecord, RecordLists, TableName } from '../../records/types';

/** In UTF-16 units of at most 3 bytes each, so that a chunk stays under Android's 2 MB limit. */
export const MAX_CHUNK_LENGTH = 400_000;

export type Chunk = Partial<RecordLists>;

function joinChunk(recordsByTable: ReadonlyMap<TableName, readonly string[]>): string {
  const tables = Array.from(recordsByTable, ([name, records]) => `"${name}":[${records.join()}]`);
  return `{${tables.join()}}`;
}

/**
 * Yields the JSON of one chunk at a time, so that writing a large board neither holds all of it in
 * memory nor blocks the thread. Every record is serialized once, which also measures it.
 */
export function* serializeChunks(lists: RecordLists): Generator<string> {
  const recordsByTable = new Map<TableName, string[]>();
  let length = 0;
  for (const name of TABLE_NAMES) {
    for (const record of lists[name]) {
      const json = JSON.stringify(record);
      if (length > 0 && length + json.length > MAX_CHUNK_LENGTH) {
        yield joinChunk(recordsByTable);
        recordsByTable.clear();
        length = 0;
      }
      const records = recordsByTable.get(name) ?? [];
      records.push(json);
      recordsByTable.set(name, records);
      length += json.length + 1;
    }
  }
  if (length > 0) {
    yield joinChunk(recordsByTable);
  }
}

/** A record in a later chunk replaces the same record in an earlier one. */
export function mergeChunks(chunks: readonly Chunk[]): RecordLists {
  return buildRecordLists(name => {
    const records = new Map<string, AnyRecord>();
    for (const chunk of chunks) {
      chunk[name]?.forEach(record => records.set(record.id, record));
    }
    return Array.from(records.values());
  });
}
