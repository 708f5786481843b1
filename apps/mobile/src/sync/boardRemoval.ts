import { addOperations, createBoardState, type BoardState } from '../records/boardState';
import { buildLocalSnapshot, loadBoard, reportBoardFailure, unloadBoard } from './boardMemory';
import { sendRequest } from './connectivity';
import {
  persistBoard,
  persistOutbox,
  persistSyncState,
  publishUnsentCount,
  trackWrite,
} from './persistence';
import { saveRecovery } from './recoveries';
import { getOperations } from './storage/outbox';
import { getBoardRuntime, getLoadedBoard, getTimestamp, type SyncSession } from './syncSession';
import { recentChangesChanged, summaryChanged } from './syncSlice';

/** Removes the board's records, outbox entries and summary. Memory changes before it returns. */
export async function removeLocalBoard(session: SyncSession, boardId: string): Promise<void> {
  const { outbox } = session;
  const runtime = getBoardRuntime(session, boardId);
  const entries = Array.from(outbox.getEntries(boardId));
  outbox.settleEntries(entries);
  if (outbox.getTextBuffer()?.boardId === boardId) {
    outbox.setTextBuffer(null);
  }
  runtime.settledEntries = runtime.settledEntries.concat(entries);
  runtime.needsFetch = false;
  publishUnsentCount(session, boardId);
  reportBoardFailure(session, boardId, 'unavailable');
  session.dispatch(summaryChanged({ id: boardId, value: null }));
  session.dispatch(recentChangesChanged({ id: boardId, value: null }));
  unloadBoard(session, boardId);
  const removal = runtime.cacheQueue.runTask(() => runtime.cache.clear());
  await trackWrite(session, boardId, removal);
  await Promise.all([
    persistOutbox(session),
    persistSyncState(session),
    persistBoard(session, boardId),
  ]);
}

function getUnsentState(session: SyncSession, boardId: string): BoardState {
  const { outbox, userId } = session;
  const title = session.getState().sync.summaries[boardId]?.title ?? '';
  const emptySnapshot = buildLocalSnapshot(session, boardId, {
    title,
    createdAt: getTimestamp(session),
  });
  const state =
    getLoadedBoard(session, boardId) ??
    createBoardState(userId, emptySnapshot, getOperations(outbox.getEntries(boardId)));
  const buffer = outbox.getTextBuffer();
  return buffer?.boardId === boardId ? addOperations(state, [buffer.operation]) : state;
}

/** The server no longer shows the board to this user. Work that it lacks is offered back. */
export async function handleUnavailableBoard(session: SyncSession, boardId: string): Promise<void> {
  const { cache, cacheQueue } = getBoardRuntime(session, boardId);
  const manifest = await cacheQueue.runTask(() => cache.getManifest());
  // A board that is missing under a new epoch was created after the backup that was restored.
  const isLostByRestore =
    manifest !== null &&
    manifest.epoch !== (await sendRequest(session, () => session.transport.listBoards())).epoch;
  if (isLostByRestore || session.outbox.countChanges(boardId) > 0) {
    await loadBoard(session, boardId);
    const version = getUnsentState(session, boardId);
    await saveRecovery(session, version, isLostByRestore ? 'backupRestored' : 'boardUnavailable');
  }
  await removeLocalBoard(session, boardId);
}
