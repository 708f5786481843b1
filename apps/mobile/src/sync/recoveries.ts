import { createBoardState, type BoardState } from '../records/boardState';
import { getVisibleSnapshot } from '../records/snapshots';
import type { BoardRecords } from '../records/types';
import type { AppThunk } from '../state/store';
import { persistOutbox, persistSyncState, trackWrite } from './persistence';
import { BoardCache } from './storage/boardCache';
import { StorageError } from './storage/jsonStorage';
import { getTimestamp, requireSession, type SyncSession } from './syncSession';
import { recoveryChanged, type RecoveryReason } from './syncSlice';

function getRecoveryCache(session: SyncSession, recoveryId: string): BoardCache {
  return new BoardCache(session.storage, `recoverySnapshots/${recoveryId}/`);
}

/** Rejects unless the version is stored, so that the caller keeps the operations and retries. */
export async function saveRecovery(
  session: SyncSession,
  state: BoardState,
  reason: RecoveryReason
): Promise<void> {
  const snapshot = getVisibleSnapshot(state);
  const { boardId, board } = snapshot;
  const id = session.generateId();
  const recovery = { id, boardId, title: board.title, reason, createdAt: getTimestamp(session) };
  const cache = getRecoveryCache(session, id);
  if (await trackWrite(session, 'recovery', cache.writeSnapshot(snapshot))) {
    session.dispatch(recoveryChanged({ id, value: recovery }));
    if (await persistSyncState(session)) {
      return;
    }
    session.dispatch(recoveryChanged({ id, value: null }));
  }
  await cache.clear();
  throw new StorageError(`the recovery of board ${boardId} was not stored`);
}

export function discardRecovery(recoveryId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sync }) => {
    const session = requireSession(sync);
    dispatch(recoveryChanged({ id: recoveryId, value: null }));
    // A board made from this version must be stored before the version is removed.
    if ((await persistOutbox(session)) && (await persistSyncState(session))) {
      await trackWrite(session, 'syncState', getRecoveryCache(session, recoveryId).clear());
    }
  };
}

/** The kept version as the user last saw it. */
export function loadRecoveryRecords(recoveryId: string): AppThunk<Promise<BoardRecords>> {
  return async (_dispatch, _getState, { sync }) => {
    const session = requireSession(sync);
    const snapshot = await getRecoveryCache(session, recoveryId).readSnapshot();
    if (!snapshot) {
      throw new StorageError(`recovery ${recoveryId} is unreadable`);
    }
    return createBoardState(session.userId, snapshot, []).visible.records;
  };
}
