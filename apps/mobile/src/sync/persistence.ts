import { UNCONFIRMED_EPOCH } from '../records/boardState';
import { getConfirmedChanges, getConfirmedSnapshot } from '../records/snapshots';
import { getBoardRuntime, getLoadedBoard, type SyncSession } from './syncSession';
import { syncStateChanged, unsentCountChanged } from './syncSlice';

function setStorageFailure(session: SyncSession, scope: string, hasFailed: boolean): void {
  const { failedStorageScopes } = session;
  if (hasFailed) {
    failedStorageScopes.add(scope);
    session.retryTimer.scheduleRetry();
  } else {
    failedStorageScopes.delete(scope);
  }
  const hasStorageFailure = failedStorageScopes.size > 0;
  if (session.getState().sync.hasStorageFailure !== hasStorageFailure) {
    session.dispatch(syncStateChanged({ hasStorageFailure }));
  }
}

/** Resolves to whether `write` succeeded. A failure is shown until the same `scope` succeeds. */
export async function trackWrite(
  session: SyncSession,
  scope: string,
  write: Promise<unknown>
): Promise<boolean> {
  const isStored = await write.then(
    () => true,
    () => false
  );
  setStorageFailure(session, scope, !isStored);
  return isStored;
}

export function publishUnsentCount(session: SyncSession, boardId: string): void {
  const count = session.outbox.countChanges(boardId);
  if ((session.getState().sync.unsentCounts[boardId] ?? 0) !== count) {
    session.dispatch(unsentCountChanged({ id: boardId, value: count > 0 ? count : null }));
  }
}

export function persistOutbox(session: SyncSession): Promise<boolean> {
  return trackWrite(session, 'outbox', session.outbox.persist());
}

export function persistSyncState(session: SyncSession): Promise<boolean> {
  const { collections } = session;
  const { summaries, recoveries, recentChanges } = session.getState().sync;
  const writes = [
    collections.summaries.persist(summaries),
    collections.recoveries.persist(recoveries),
    collections.recentChanges.persist(recentChanges),
  ];
  return trackWrite(session, 'syncState', Promise.all(writes));
}

/** Writes chunks, then the revision, then removes outbox keys, and stops at any failure. */
export function persistBoard(session: SyncSession, boardId: string): Promise<boolean> {
  const runtime = getBoardRuntime(session, boardId);
  const write = runtime.cacheQueue.runTask(async () => {
    const state = getLoadedBoard(session, boardId);
    const { cache, persistedState } = runtime;
    const settledEntries = [...runtime.settledEntries];
    if (
      state &&
      state.epoch !== UNCONFIRMED_EPOCH &&
      state.confirmed !== persistedState?.confirmed
    ) {
      const isAppended =
        persistedState?.epoch === state.epoch &&
        (await cache.appendChanges(getConfirmedChanges(persistedState, state)));
      if (!isAppended) {
        await cache.writeSnapshot(getConfirmedSnapshot(state));
      }
      runtime.persistedState = state;
    }
    await session.outbox.removeStoredEntries(settledEntries);
    runtime.settledEntries.splice(0, settledEntries.length);
  });
  return trackWrite(session, boardId, write);
}
