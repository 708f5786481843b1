const BUCKET_COUNT = 256;
/** UUIDs end in random digits, so a short suffix spreads them evenly. */
const HASHED_SUFFIX_LENGTH = 3;

interface Identified {
  readonly id: string;
}

/** An immutable map by id. An update copies the affected buckets and shares all others. */
export interface RecordTable<T extends Identified> {
  readonly buckets: readonly ReadonlyMap<string, T>[];
  readonly size: number;
}

export interface RecordChange<T> {
  id: string;
  previous: T | undefined;
  next: T | undefined;
}

const EMPTY_BUCKET: ReadonlyMap<string, never> = new Map<string, never>();

export const EMPTY_TABLE: RecordTable<never> = {
  buckets: Array.from({ length: BUCKET_COUNT }, () => EMPTY_BUCKET),
  size: 0,
};

function getBucketIndex(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - HASHED_SUFFIX_LENGTH); index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % BUCKET_COUNT;
  }
  return hash;
}

export function getRecord<T extends Identified>(table: RecordTable<T>, id: string): T | undefined {
  return table.buckets[getBucketIndex(id)]?.get(id);
}

/** The order is unspecified; sort the result where order matters. */
export function listRecords<T extends Identified>(table: RecordTable<T>): T[] {
  const records: T[] = [];
  for (const bucket of table.buckets) {
    bucket.forEach(record => records.push(record));
  }
  return records;
}

/** Stages changes to a table, copying each affected bucket once. */
export class TableWriter<T extends Identified> {
  private buckets: ReadonlyMap<string, T>[] | null = null;
  private size: number;

  constructor(private readonly table: RecordTable<T>) {
    this.size = table.size;
  }

  /** Removes the record for `undefined`. Returns the record that `id` had. */
  setRecord(id: string, record: T | undefined): T | undefined {
    const index = getBucketIndex(id);
    const previous = (this.buckets ?? this.table.buckets)[index]?.get(id);
    if (previous === record) {
      return previous;
    }
    this.buckets ??= this.table.buckets.slice();
    if (this.buckets[index] === this.table.buckets[index]) {
      this.buckets[index] = new Map(this.table.buckets[index]);
    }
    const bucket = this.buckets[index] as Map<string, T>;
    if (record) {
      bucket.set(id, record);
      this.size += previous ? 0 : 1;
    } else {
      bucket.delete(id);
      this.size -= 1;
    }
    return previous;
  }

  /** Returns the original table if nothing was changed. Ends the writer's use. */
  commit(): RecordTable<T> {
    return this.buckets ? { buckets: this.buckets, size: this.size } : this.table;
  }
}

/** Sets each id to its record, or removes it for `undefined`. Returns `table` if nothing differs. */
export function updateTable<T extends Identified>(
  table: RecordTable<T>,
  updates: Iterable<readonly [id: string, record: T | undefined]>
): RecordTable<T> {
  const writer = new TableWriter(table);
  for (const [id, record] of updates) {
    writer.setRecord(id, record);
  }
  return writer.commit();
}

export function putRecords<T extends Identified>(
  table: RecordTable<T>,
  records: readonly T[]
): RecordTable<T> {
  const writer = new TableWriter(table);
  records.forEach(record => writer.setRecord(record.id, record));
  return writer.commit();
}

/** Added, replaced and removed records. Visits only the buckets that the tables do not share. */
export function diffTables<T extends Identified>(
  previousTable: RecordTable<T>,
  nextTable: RecordTable<T>
): RecordChange<T>[] {
  const changes: RecordChange<T>[] = [];
  if (previousTable === nextTable) {
    return changes;
  }
  nextTable.buckets.forEach((nextBucket, index) => {
    const previousBucket = previousTable.buckets[index] ?? EMPTY_BUCKET;
    if (previousBucket === nextBucket) {
      return;
    }
    nextBucket.forEach((next, id) => {
      const previous = previousBucket.get(id);
      if (previous !== next) {
        changes.push({ id, previous, next });
      }
    });
    previousBucket.forEach((previous, id) => {
      if (!nextBucket.has(id)) {
        changes.push({ id, previous, next: undefined });
      }
    });
  });
  return changes;
}
