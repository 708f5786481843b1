import { UNCONFIRMED_EPOCH, type BoardState } from './boardState';
import { diffTables, getRecord, listRecords } from './recordTable';
import { buildRecordLists, listAllRecords, TABLE_NAMES } from './tables';
import type { AnyRecord, Board, BoardSnapshot, ChangeSet, Member, Tables } from './types';

export function isSnapshot(changes: ChangeSet): changes is BoardSnapshot {
  return changes.fromRevision === 0 && changes.board !== null;
}

export function buildEmptySnapshot(board: Board, owner: Member): BoardSnapshot {
  return {
    ...buildRecordLists(() => []),
    boardId: board.id,
    epoch: UNCONFIRMED_EPOCH,
    fromRevision: 0,
    revision: 0,
    board,
    members: [owner],
  };
}

function getHeader({ epoch, revision, confirmed, visible }: BoardState) {
  const { board } = confirmed;
  return {
    boardId: board.id,
    epoch,
    revision,
    board,
    members: listRecords(visible.records.members),
  };
}

export function getConfirmedSnapshot(state: BoardState): BoardSnapshot {
  return { ...getHeader(state), ...listAllRecords(state.confirmed.tables), fromRevision: 0 };
}

/** What the screen shows, pending operations included. */
export function getVisibleSnapshot(state: BoardState): BoardSnapshot {
  const { records } = state.visible;
  return { ...getHeader(state), ...listAllRecords(records), board: records.board, fromRevision: 0 };
}

/** The change set that leads from one confirmed state to a later one. */
export function getConfirmedChanges(previous: BoardState, next: BoardState): ChangeSet {
  const lists = buildRecordLists(name =>
    diffTables<AnyRecord>(previous.confirmed.tables[name], next.confirmed.tables[name]).flatMap(
      change => change.next ?? []
    )
  );
  return { ...getHeader(next), ...lists, fromRevision: previous.revision };
}

/** Whether `tables` has a record that `otherTables` lacks or holds with other content. */
export function hasDifferingRecords(tables: Tables, otherTables: Tables): boolean {
  return TABLE_NAMES.some(name =>
    listRecords<AnyRecord>(tables[name]).some(record => {
      const otherRecord = getRecord<AnyRecord>(otherTables[name], record.id);
      return JSON.stringify(record) !== JSON.stringify(otherRecord);
    })
  );
}
