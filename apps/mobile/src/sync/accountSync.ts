import { fetchBoardList } from './boardList';
import { syncBoard } from './boardSync';
import { persistBoard, persistOutbox, persistSyncState } from './persistence';
import { joinOpenBoard } from './realtime';
import { getBoardRuntime, type SyncSession } from './syncSession';

async function retryFailedWrites(session: SyncSession): Promise<void> {
  const scopes = Array.from(session.failedStorageScopes);
  if (scopes.length === 0) {
    return;
  }
  await persistOutbox(session);
  await persistSyncState(session);
  for (const boardId of scopes.filter(scope => session.getState().records[scope])) {
    await persistBoard(session, boardId);
  }
}

/** One board at a time, so that one board's records at most are in memory on its account. */
async function syncBoards(session: SyncSession, boardIds: readonly string[]): Promise<void> {
  for (const boardId of boardIds) {
    const isSynced = await syncBoard(session, boardId);
    const { isOnline, hasStorageFailure } = session.getState().sync;
    const hasUnsentChanges = session.outbox.getEntries(boardId).size > 0;
    if (!isSynced && (!isOnline || (hasStorageFailure && !hasUnsentChanges))) {
      return;
    }
  }
}

async function runSyncPass(session: SyncSession): Promise<void> {
  await retryFailedWrites(session);
  if (session.isNetworkConnected && !session.isStopped) {
    session.socket.connect();
    void joinOpenBoard(session);
  }
  await syncBoards(session, [...session.openBoardIds, ...session.outbox.getBoardIds()]);
  if (session.isBoardListStale) {
    await fetchBoardList(session);
  }
  await syncBoards(session, Array.from(session.boards.keys()));
  if (session.isSocketConnected) {
    session.retryTimer.resetDelay();
  }
}

async function runSyncPasses(session: SyncSession): Promise<void> {
  do {
    session.isResyncRequested = false;
    await runSyncPass(session);
  } while (session.isResyncRequested && !session.isStopped);
  session.activeSync = null;
}

/** Does all outstanding work: failed writes, the socket, the outbox, the list, stale boards. */
export function syncAccount(session: SyncSession): Promise<void> {
  session.isResyncRequested = true;
  // The open board does not wait for a pass that is still fetching other boards.
  session.openBoardIds.forEach(boardId => void syncBoard(session, boardId));
  session.activeSync ??= runSyncPasses(session);
  return session.activeSync;
}

/** Asks the server for anything that may have been missed, since broadcasts can be lost. */
export function checkRevisions(session: SyncSession, includesBoardList: boolean): Promise<void> {
  session.isBoardListStale ||= includesBoardList;
  for (const boardId of session.openBoardIds) {
    getBoardRuntime(session, boardId).needsFetch = true;
  }
  return syncAccount(session);
}
