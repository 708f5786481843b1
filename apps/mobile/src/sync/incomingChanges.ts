import { createBoardState, UNCONFIRMED_EPOCH, type BoardState } from '../records/boardState';
import { changesReceived } from '../records/recordsSlice';
import { hasDifferingRecords, isSnapshot } from '../records/snapshots';
import type { ChangeSet } from '../records/types';
import { loadBoard, loadSnapshot } from './boardMemory';
import { sendRequest } from './connectivity';
import { persistBoard, persistSyncState, publishUnsentCount, trackWrite } from './persistence';
import { mergeRecentChanges } from './recentChanges';
import { saveRecovery } from './recoveries';
import { StorageError } from './storage/jsonStorage';
import { getOperations, type OutboxEntry } from './storage/outbox';
import { getBoardRuntime, getLoadedBoard, type SyncSession } from './syncSession';
import { recentChangesChanged } from './syncSlice';

export type BoardVersion = Pick<ChangeSet, 'epoch' | 'revision'>;

/** Null when the device has no copy of the board. */
export async function getLocalVersion(
  session: SyncSession,
  boardId: string
): Promise<BoardVersion | null> {
  const { cache, cacheQueue } = getBoardRuntime(session, boardId);
  return getLoadedBoard(session, boardId) ?? cacheQueue.runTask(() => cache.getManifest());
}

export function hasEpochChanged(version: BoardVersion, changes: ChangeSet): boolean {
  return version.epoch !== changes.epoch && version.epoch !== UNCONFIRMED_EPOCH;
}

function recordRecentChanges(
  session: SyncSession,
  version: BoardVersion,
  changes: ChangeSet
): void {
  const { boardId } = changes;
  if (getBoardRuntime(session, boardId).isLive || changes.revision <= version.revision) {
    return;
  }
  const previous = session.getState().sync.recentChanges[boardId];
  const next = mergeRecentChanges(previous, changes, session.userId);
  if (next && next !== previous) {
    session.dispatch(recentChangesChanged({ id: boardId, value: next }));
    void persistSyncState(session);
  }
}

function settleEntries(
  session: SyncSession,
  boardId: string,
  entries: readonly OutboxEntry[]
): void {
  session.outbox.settleEntries(entries);
  getBoardRuntime(session, boardId).settledEntries.push(...entries);
}

/** Confirms `changes` and drops the operations of `entries` in one store update. */
export function applyToLoadedBoard(
  session: SyncSession,
  state: BoardState,
  changes: ChangeSet,
  entries: readonly OutboxEntry[]
): Promise<boolean> {
  const { boardId } = changes;
  recordRecentChanges(session, state, changes);
  settleEntries(session, boardId, entries);
  session.dispatch(
    changesReceived({ changes, settledIds: getOperations(entries).map(({ id }) => id) })
  );
  publishUnsentCount(session, boardId);
  return persistBoard(session, boardId);
}

/** A board that nothing needs in memory goes straight to the cache, which bounds memory. */
async function applyToUnloadedBoard(session: SyncSession, changes: ChangeSet): Promise<void> {
  const { boardId } = changes;
  const runtime = getBoardRuntime(session, boardId);
  const manifest = await runtime.cache.getManifest();
  const isNeeded =
    session.openBoardIds.includes(boardId) || session.outbox.countChanges(boardId) > 0;
  if (!isSnapshot(changes)) {
    if (manifest) {
      recordRecentChanges(session, manifest, changes);
    }
    runtime.needsFetch ||= !(await runtime.cache.appendChanges(changes));
  } else if (isNeeded) {
    loadSnapshot(session, changes);
  } else {
    await runtime.cache.writeSnapshot(changes);
  }
}

/** The server was restored from a backup, so its revisions no longer continue this device's. */
async function replaceRestoredBoard(
  session: SyncSession,
  boardId: string,
  entries: readonly OutboxEntry[]
): Promise<void> {
  const snapshot = await sendRequest(session, () => session.transport.getChanges(boardId, 0));
  if (!isSnapshot(snapshot)) {
    throw new Error(`changes of board ${boardId} since revision 0 lack the board`);
  }
  await loadBoard(session, boardId);
  const state = getLoadedBoard(session, boardId);
  const restoredTables = createBoardState(session.userId, snapshot, []).confirmed.tables;
  if (state && hasDifferingRecords(state.confirmed.tables, restoredTables)) {
    await saveRecovery(session, state, 'backupRestored');
  }
  settleEntries(session, boardId, entries);
  loadSnapshot(session, snapshot);
  publishUnsentCount(session, boardId);
  await persistBoard(session, boardId);
}

/** Handles the reply to a request made at `version`. `entries` require the board in memory. */
export async function receiveReply(
  session: SyncSession,
  version: BoardVersion | null,
  changes: ChangeSet,
  entries: readonly OutboxEntry[]
): Promise<void> {
  const { boardId } = changes;
  if (version && hasEpochChanged(version, changes)) {
    return replaceRestoredBoard(session, boardId, entries);
  }
  if (!getLoadedBoard(session, boardId)) {
    // A load that is already queued runs first.
    const write = getBoardRuntime(session, boardId).cacheQueue.runTask(async () => {
      if (!getLoadedBoard(session, boardId)) {
        await applyToUnloadedBoard(session, changes);
      }
    });
    if (!(await trackWrite(session, boardId, write))) {
      throw new StorageError(`board ${boardId} was not cached`);
    }
  }
  const state = getLoadedBoard(session, boardId);
  if (state) {
    await applyToLoadedBoard(session, state, changes, entries);
  }
}
