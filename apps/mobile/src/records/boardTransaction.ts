import { applyPatch, getOperationPatches, type RecordPatch } from './patches';
import { getRecord, updateTable, type RecordTable } from './recordTable';
import type {
  AnyRecord,
  Board,
  Operation,
  RecordReader,
  RecordReference,
  RecordTypes,
  TableName,
  Tables,
} from './types';

interface PendingRecord {
  /** From `getReferenceKey`. */
  id: string;
  patches: readonly RecordPatch[];
  /** The confirmed record with `patches` replayed over it. */
  record: AnyRecord | undefined;
}

/** Unacknowledged operations, indexed so that adding or settling one visits only its records. */
export interface PendingState {
  records: RecordTable<PendingRecord>;
  operations: RecordTable<{ id: string; references: readonly RecordReference[] }>;
  boardUpdates: readonly Operation[];
}

export interface ConfirmedState {
  board: Board;
  /** Includes tombstones. */
  tables: Tables;
}

function getReferenceKey({ table, id }: RecordReference): string {
  return `${table}:${id}`;
}

/** Stages changes to a `PendingState`, and reads records with all pending operations applied. */
export class BoardTransaction implements RecordReader {
  /** The records whose pending state was staged, possibly with repeats. */
  readonly changedReferences: RecordReference[] = [];
  private readonly records = new Map<string, PendingRecord | undefined>();
  private readonly operations = new Map<
    string,
    { id: string; references: readonly RecordReference[] } | undefined
  >();
  private boardUpdates: readonly Operation[];

  constructor(
    private readonly confirmed: ConfirmedState,
    private readonly pending: PendingState,
    private readonly userId: string
  ) {
    this.boardUpdates = pending.boardUpdates;
  }

  /** Includes tombstones. */
  getRecord<Name extends TableName>(table: Name, id: string): RecordTypes[Name] | undefined {
    const pendingRecord = this.getPendingRecord({ table, id });
    const record = pendingRecord ? pendingRecord.record : this.getConfirmedRecord({ table, id });
    return record as RecordTypes[Name] | undefined;
  }

  getBoard(): Board {
    return this.boardUpdates.reduce(
      (board, { fields }) => ({ ...board, ...fields }),
      this.confirmed.board
    );
  }

  addOperation(operation: Operation): void {
    if (operation.type === 'board:update') {
      this.boardUpdates = [...this.boardUpdates, operation];
    }
    const patches = getOperationPatches(operation, this.userId, this);
    for (const patch of patches) {
      const previousPatches = this.getPendingRecord(patch)?.patches ?? [];
      const record = applyPatch(this.getRecord(patch.table, patch.id), patch);
      this.setPendingRecord(patch, [...previousPatches, patch], record);
    }
    this.operations.set(operation.id, { id: operation.id, references: patches });
  }

  /** Drops settled operations, and replays the rest over their records and `confirmedReferences`. */
  rebase(settledIds: readonly string[], confirmedReferences: readonly RecordReference[]): void {
    const settledIdSet = new Set(settledIds);
    const references = new Map<string, RecordReference>();
    for (const operationId of settledIds) {
      for (const reference of getRecord(this.pending.operations, operationId)?.references ?? []) {
        references.set(getReferenceKey(reference), reference);
      }
      this.operations.set(operationId, undefined);
    }
    for (const reference of confirmedReferences) {
      if (this.getPendingRecord(reference)) {
        references.set(getReferenceKey(reference), reference);
      }
    }
    references.forEach(reference => {
      const patches = (this.getPendingRecord(reference)?.patches ?? []).filter(
        patch => !settledIdSet.has(patch.operationId)
      );
      const record = patches.reduce(applyPatch, this.getConfirmedRecord(reference));
      this.setPendingRecord(reference, patches, record);
    });
    this.boardUpdates = this.boardUpdates.filter(operation => !settledIdSet.has(operation.id));
  }

  commit(): PendingState {
    return {
      records: updateTable(this.pending.records, this.records),
      operations: updateTable(this.pending.operations, this.operations),
      boardUpdates: this.boardUpdates,
    };
  }

  private getConfirmedRecord({ table, id }: RecordReference): AnyRecord | undefined {
    return getRecord<AnyRecord>(this.confirmed.tables[table], id);
  }

  private getPendingRecord(reference: RecordReference): PendingRecord | undefined {
    // Opening a board reads every record, usually with nothing pending.
    if (this.records.size === 0 && this.pending.records.size === 0) {
      return undefined;
    }
    const key = getReferenceKey(reference);
    return this.records.has(key) ? this.records.get(key) : getRecord(this.pending.records, key);
  }

  private setPendingRecord(
    reference: RecordReference,
    patches: readonly RecordPatch[],
    record: AnyRecord | undefined
  ): void {
    const id = getReferenceKey(reference);
    this.records.set(id, patches.length > 0 ? { id, patches, record } : undefined);
    this.changedReferences.push(reference);
  }
}
