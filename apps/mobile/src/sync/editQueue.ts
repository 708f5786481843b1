import { isCreation } from '../records/patches';
import type { OperationContext } from '../records/prepareOperations';
import { operationsAdded } from '../records/recordsSlice';
import type { Operation } from '../records/types';
import { EMPTY_HISTORY, recordEdit, type UndoHistory } from '../records/undoHistory';
import { syncBoard } from './boardSync';
import { persistOutbox, publishUnsentCount } from './persistence';
import { getBoardRuntime, getTimestamp, type SyncSession } from './syncSession';

export function getOperationContext(session: SyncSession): OperationContext {
  return { editedAt: getTimestamp(session), generateId: session.generateId };
}

export function getUndoHistory(session: SyncSession, boardId: string): UndoHistory {
  return session.getState().records[boardId]?.history ?? EMPTY_HISTORY;
}

/** Stores the board's new outbox entries, and sends them unless a retry is already waiting. */
export function submitOutbox(session: SyncSession, boardId: string): void {
  publishUnsentCount(session, boardId);
  void persistOutbox(session);
  if (!getBoardRuntime(session, boardId).hasFailed) {
    void syncBoard(session, boardId);
  }
}

/** The one path of every edit: outbox, screen, storage, server. */
export function enqueueOperations(
  session: SyncSession,
  boardId: string,
  operations: readonly Operation[],
  history: UndoHistory
): void {
  for (const operation of operations) {
    session.outbox.addEntry(boardId, { kind: 'operation', operation });
  }
  session.dispatch(operationsAdded({ boardId, operations, history }));
  submitOutbox(session, boardId);
}

/** Turns the text being typed into an operation. A new record's first text joins its creation. */
export function flushTextBuffer(session: SyncSession): void {
  const buffer = session.outbox.getTextBuffer();
  if (!buffer) {
    return;
  }
  const { boardId, operation } = buffer;
  const history = getUndoHistory(session, boardId);
  const isFirstText =
    Object.values(operation.previousFields ?? {}).every(value => !value) &&
    history.undoSteps
      .at(-1)
      ?.some(previous => previous.recordId === operation.recordId && isCreation(previous));
  session.outbox.setTextBuffer(null);
  const nextHistory = recordEdit(history, [operation], isFirstText ? 'merge' : 'step');
  enqueueOperations(session, boardId, [operation], nextHistory);
}
