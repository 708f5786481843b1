import { BoardTransaction, type ConfirmedState, type PendingState } from './boardTransaction';
import { EMPTY_TABLE, putRecords } from './recordTable';
import { buildTables, EMPTY_TABLES, TABLE_NAMES } from './tables';
import type {
  AnyRecord,
  BoardSnapshot,
  ChangeSet,
  Operation,
  RecordLists,
  RecordReference,
} from './types';
import { updateVisibleState, type VisibleState } from './visibleRecords';

/** The epoch of a board that this device has created and the server has not yet confirmed. */
export const UNCONFIRMED_EPOCH = '';

/** One loaded board: the server's records, this user's pending operations, and their sum. */
export interface BoardState {
  userId: string;
  epoch: string;
  revision: number;
  confirmed: ConfirmedState;
  pending: PendingState;
  visible: VisibleState;
}

function listReferences(lists: RecordLists): RecordReference[] {
  return TABLE_NAMES.flatMap(table => lists[table].map(({ id }) => ({ table, id })));
}

export function beginTransaction({ confirmed, pending, userId }: BoardState): BoardTransaction {
  return new BoardTransaction(confirmed, pending, userId);
}

function commitTransaction(
  state: BoardState,
  transaction: BoardTransaction,
  confirmedReferences: readonly RecordReference[]
): BoardState {
  const references = confirmedReferences.concat(transaction.changedReferences);
  const { records, hiddenRecords } = updateVisibleState(state.visible, transaction, references);
  return {
    ...state,
    pending: transaction.commit(),
    visible: { records: { ...records, board: transaction.getBoard() }, hiddenRecords },
  };
}

export function addOperations(state: BoardState, operations: readonly Operation[]): BoardState {
  const transaction = beginTransaction(state);
  operations.forEach(operation => transaction.addOperation(operation));
  return commitTransaction(state, transaction, []);
}

function confirmChanges(state: BoardState, changes: ChangeSet): BoardState {
  const { confirmed, visible } = state;
  const members = changes.members
    ? putRecords(EMPTY_TABLE, changes.members)
    : visible.records.members;
  return {
    ...state,
    epoch: changes.epoch,
    revision: changes.revision,
    confirmed: {
      board: changes.board ?? confirmed.board,
      tables: buildTables(name => putRecords<AnyRecord>(confirmed.tables[name], changes[name])),
    },
    visible: { ...visible, records: { ...visible.records, members } },
  };
}

/**
 * Requires `changes.fromRevision <= state.revision`. A change set that ends before
 * `state.revision` adds nothing, but its operations are still settled.
 */
export function applyChangeSet(
  state: BoardState,
  changes: ChangeSet,
  settledIds: readonly string[]
): BoardState {
  const isNewer = changes.revision > state.revision || state.epoch === UNCONFIRMED_EPOCH;
  if (!isNewer && settledIds.length === 0) {
    return state;
  }
  const nextState = isNewer ? confirmChanges(state, changes) : state;
  const references = isNewer ? listReferences(changes) : [];
  const transaction = beginTransaction(nextState);
  transaction.rebase(settledIds, references);
  return commitTransaction(nextState, transaction, references);
}

export function createBoardState(
  userId: string,
  snapshot: BoardSnapshot,
  operations: readonly Operation[]
): BoardState {
  const { board } = snapshot;
  const emptyState: BoardState = {
    userId,
    epoch: UNCONFIRMED_EPOCH,
    revision: 0,
    confirmed: { board, tables: EMPTY_TABLES },
    pending: { records: EMPTY_TABLE, operations: EMPTY_TABLE, boardUpdates: [] },
    visible: {
      records: { ...EMPTY_TABLES, board, members: EMPTY_TABLE, cardRelations: EMPTY_TABLE },
      hiddenRecords: EMPTY_TABLE,
    },
  };
  return addOperations(applyChangeSet(emptyState, snapshot, []), operations);
}
