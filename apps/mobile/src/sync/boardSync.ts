import { getErrorCode } from '../api/errors';
import { loadBoard, reportBoardFailure, retainBoard } from './boardMemory';
import { handleUnavailableBoard, removeLocalBoard } from './boardRemoval';
import { assertConnected, sendRequest } from './connectivity';
import { getLocalVersion, hasEpochChanged, receiveReply } from './incomingChanges';
import { takeOperationBatch } from './operationBatches';
import { handleRefusals, reportDeletedCardEdits } from './operationResults';
import { persistOutbox } from './persistence';
import { getOperations, type OutboxEntry } from './storage/outbox';
import { getBoardRuntime, getLoadedBoard, getTimestamp, type SyncSession } from './syncSession';
import type { OperationsRequest, OperationsResponse } from './syncTransport';

async function fetchChanges(
  session: SyncSession,
  boardId: string,
  entries: readonly OutboxEntry[] = []
): Promise<void> {
  const version = await getLocalVersion(session, boardId);
  const changes = await sendRequest(session, () =>
    session.transport.getChanges(boardId, version?.revision ?? 0)
  );
  await receiveReply(session, version, changes, entries);
}

function transmitOperations(
  session: SyncSession,
  boardId: string,
  request: OperationsRequest
): Promise<OperationsResponse> {
  const [operation, ...otherOperations] = request.operations;
  const canUseSocket =
    session.joinedBoardId === boardId && !getBoardRuntime(session, boardId).hasFailed;
  return operation && otherOperations.length === 0 && canUseSocket
    ? session.socket.sendRequest(operation.type, { boardId, ...request })
    : session.transport.postOperations(boardId, request);
}

async function sendOperations(session: SyncSession, boardId: string): Promise<void> {
  const entries = takeOperationBatch(session.outbox.getEntries(boardId));
  const operations = getOperations(entries);
  // When the write fails, the server is the only place left for the edits, so they still go.
  await persistOutbox(session);
  const version = getLoadedBoard(session, boardId);
  if (!version) {
    return fetchChanges(session, boardId);
  }
  const { results, changes } = await sendRequest(session, () =>
    transmitOperations(session, boardId, {
      sinceRevision: version.revision,
      sentAt: getTimestamp(session),
      operations,
    })
  );
  const hasRefusal = results.some(result => result.errorCode !== null);
  if (hasRefusal && hasEpochChanged(version, changes)) {
    // The old copy is kept first; the operations are then sent and judged again.
    return receiveReply(session, version, changes, []);
  }
  await handleRefusals(session, boardId, operations, results);
  await receiveReply(session, version, changes, entries);
  reportDeletedCardEdits(session, boardId, operations);
}

async function sendDeletion(session: SyncSession, boardId: string): Promise<void> {
  await sendRequest(session, () => session.transport.deleteBoard(boardId)).catch(
    (error: unknown) => {
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
    }
  );
  await removeLocalBoard(session, boardId);
}

async function sendEntry(session: SyncSession, entry: OutboxEntry): Promise<void> {
  const { boardId } = entry;
  if (entry.kind === 'deleteBoard') {
    return sendDeletion(session, boardId);
  }
  await loadBoard(session, boardId);
  if (entry.kind === 'operation') {
    return sendOperations(session, boardId);
  }
  await persistOutbox(session);
  await sendRequest(session, () => session.transport.createBoard(boardId, entry.title));
  await fetchChanges(session, boardId, [entry]);
}

/** One request. A board that the server no longer has for this user is a result, not a failure. */
async function runSyncStep(session: SyncSession, boardId: string): Promise<void> {
  // Before the board is loaded and a batch is built, which are wasted without a network.
  assertConnected(session);
  const { outbox } = session;
  const entry = outbox.getFirstEntry(boardId);
  // Every reply holds all changes since the device's revision, so it also serves as a fetch.
  getBoardRuntime(session, boardId).needsFetch = false;
  try {
    await (entry ? sendEntry(session, entry) : fetchChanges(session, boardId));
  } catch (error) {
    // `conflict` answers the creation of a board whose id has been deleted.
    if (!['not_found', 'conflict'].includes(getErrorCode(error))) {
      throw error;
    }
    if (outbox.getFirstEntry(boardId)?.kind !== 'deleteBoard') {
      await handleUnavailableBoard(session, boardId);
    }
  }
}

function hasSyncWork(session: SyncSession, boardId: string): boolean {
  return (
    getBoardRuntime(session, boardId).needsFetch || session.outbox.getEntries(boardId).size > 0
  );
}

async function runSyncSteps(session: SyncSession, boardId: string): Promise<boolean> {
  const runtime = getBoardRuntime(session, boardId);
  const releaseBoard = retainBoard(session, boardId);
  try {
    do {
      await runSyncStep(session, boardId);
      runtime.hasFailed = false;
    } while (hasSyncWork(session, boardId));
    runtime.isLive = session.joinedBoardId === boardId;
    return true;
  } catch {
    runtime.hasFailed = true;
    runtime.needsFetch = true;
    reportBoardFailure(session, boardId, 'error');
    session.retryTimer.scheduleRetry();
    return false;
  } finally {
    runtime.activeSync = null;
    releaseBoard();
  }
}

/** Sends the board's outbox and fetches its changes, one request at a time. Never rejects. */
export function syncBoard(session: SyncSession, boardId: string): Promise<boolean> {
  const runtime = getBoardRuntime(session, boardId);
  if (!runtime.activeSync && hasSyncWork(session, boardId)) {
    runtime.activeSync = runSyncSteps(session, boardId);
  }
  return runtime.activeSync ?? Promise.resolve(true);
}

export function refreshBoard(session: SyncSession, boardId: string): Promise<boolean> {
  getBoardRuntime(session, boardId).needsFetch = true;
  return syncBoard(session, boardId);
}
