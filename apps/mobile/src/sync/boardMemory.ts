import { boardLoaded, boardUnloaded } from '../records/recordsSlice';
import { buildEmptySnapshot } from '../records/snapshots';
import type { BoardSnapshot } from '../records/types';
import { getOperations } from './storage/outbox';
import { getBoardRuntime, getLoadedBoard, type SyncSession } from './syncSession';
import { boardFailureChanged } from './syncSlice';

/** Closed boards that stay in memory, so that going back is instant and keeps undo. */
const RECENT_BOARD_COUNT = 2;

export function buildLocalSnapshot(
  session: SyncSession,
  boardId: string,
  { title, createdAt }: { title: string; createdAt: string }
): BoardSnapshot {
  const { userId } = session;
  const displayName = session.getState().session.account?.displayName ?? '';
  return buildEmptySnapshot(
    { id: boardId, ownerId: userId, title, gravityOn: false, createdAt },
    { id: userId, displayName, role: 'owner' }
  );
}

/** Puts `snapshot` in the store, with the board's outbox replayed over it. */
export function loadSnapshot(session: SyncSession, snapshot: BoardSnapshot): void {
  const operations = getOperations(session.outbox.getEntries(snapshot.boardId));
  session.dispatch(boardLoaded({ userId: session.userId, snapshot, operations }));
}

/** Resolves to false when the device has no copy of the board. */
export async function loadBoard(session: SyncSession, boardId: string): Promise<boolean> {
  if (getLoadedBoard(session, boardId)) {
    return true;
  }
  const runtime = getBoardRuntime(session, boardId);
  return runtime.cacheQueue.runTask(async () => {
    if (getLoadedBoard(session, boardId)) {
      return true;
    }
    // A cache that cannot be read is the same as none: the board is fetched again.
    const snapshot = await runtime.cache.readSnapshot().catch(() => null);
    const firstEntry = session.outbox.getFirstEntry(boardId);
    if (snapshot) {
      loadSnapshot(session, snapshot);
      runtime.persistedState = getLoadedBoard(session, boardId) ?? null;
    } else if (firstEntry?.kind === 'createBoard') {
      loadSnapshot(session, buildLocalSnapshot(session, boardId, firstEntry));
    }
    return getLoadedBoard(session, boardId) !== undefined;
  });
}

export function unloadBoard(session: SyncSession, boardId: string): void {
  getBoardRuntime(session, boardId).persistedState = null;
  session.dispatch(boardUnloaded({ boardId }));
}

/** Only for an open board, so that a background failure is not shown when it opens later. */
export function reportBoardFailure(
  session: SyncSession,
  boardId: string,
  failure: 'error' | 'unavailable'
): void {
  if (session.openBoardIds.includes(boardId)) {
    session.dispatch(boardFailureChanged({ id: boardId, value: failure }));
  }
}

export function markBoardRecent(session: SyncSession, boardId: string): void {
  const otherIds = session.recentBoardIds.filter(id => id !== boardId);
  session.recentBoardIds = [boardId, ...otherIds].slice(0, RECENT_BOARD_COUNT);
}

/** Keeps the board's records in memory until the returned function is called. */
export function retainBoard(session: SyncSession, boardId: string): () => void {
  getBoardRuntime(session, boardId).retainCount += 1;
  return () => {
    getBoardRuntime(session, boardId).retainCount -= 1;
    for (const loadedId of Object.keys(session.getState().records)) {
      const isNeeded =
        getBoardRuntime(session, loadedId).retainCount > 0 ||
        session.recentBoardIds.includes(loadedId) ||
        // Its cache is behind, and is written from memory on the next attempt.
        session.failedStorageScopes.has(loadedId);
      if (!isNeeded) {
        unloadBoard(session, loadedId);
      }
    }
  };
}

/** Runs `task` with the board in memory, if the device has a copy. */
export async function runWithBoard<Result>(
  session: SyncSession,
  boardId: string,
  task: () => Result | Promise<Result>
): Promise<Result> {
  const releaseBoard = retainBoard(session, boardId);
  try {
    await loadBoard(session, boardId);
    return await task();
  } finally {
    releaseBoard();
  }
}
