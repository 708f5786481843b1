import { beginTransaction, type BoardState } from '../records/boardState';
import { findExceededLimit } from '../records/editLimits';
import { prepareInverseOperations } from '../records/inverseOperations';
import { getCardComments, getChecklistItems } from '../records/lookups';
import { buildCardDelete } from '../records/operations/cardOperations';
import { isAllowedForViewer } from '../records/operationTypes';
import { isCreation } from '../records/patches';
import { prepareOperations, stageOperation } from '../records/prepareOperations';
import { getRecord } from '../records/recordTable';
import { selectCanEdit } from '../records/selectors';
import type { BoardRecords, Operation, OperationDraft } from '../records/types';
import {
  recordEdit,
  recordRedo,
  recordUndo,
  removeOperations,
  type UndoMode,
} from '../records/undoHistory';
import type { AppThunk } from '../state/store';
import {
  enqueueOperations,
  flushTextBuffer,
  getOperationContext,
  getUndoHistory,
} from './editQueue';
import { getLoadedBoard, type SyncSession } from './syncSession';
import { noticeAdded } from './syncSlice';

/** Tells the user when a limit is the reason for a refusal. */
function checkOperations(
  session: SyncSession,
  state: BoardState,
  operations: readonly Operation[]
): boolean {
  const isPermitted =
    selectCanEdit(session.getState(), state.confirmed.board.id) ||
    operations.every(({ type }) => isAllowedForViewer(type));
  const limitName = findExceededLimit(state, operations);
  if (isPermitted && limitName) {
    session.dispatch(noticeAdded({ kind: 'limitReached', limitName }));
  }
  return isPermitted && !limitName;
}

/** The id for a record that is about to be created. */
export function generateRecordId(): AppThunk<string> {
  return (_dispatch, _getState, extra) => extra.generateId();
}

/**
 * Applies one gesture, whole or not at all. Returns false when the board is not in memory, the
 * user's role forbids it, or it would exceed a limit.
 */
export function applyEdit(
  boardId: string,
  drafts: readonly OperationDraft[],
  { undo = 'step' }: { undo?: UndoMode } = {}
): AppThunk<boolean> {
  return (_dispatch, _getState, { sync: { session } }) => {
    if (!session) {
      return false;
    }
    flushTextBuffer(session);
    const state = getLoadedBoard(session, boardId);
    const operations = state ? prepareOperations(state, drafts, getOperationContext(session)) : [];
    if (!state || !checkOperations(session, state, operations)) {
      return false;
    }
    if (operations.length > 0) {
      const history = recordEdit(getUndoHistory(session, boardId), operations, undo);
      enqueueOperations(session, boardId, operations, history);
    }
    return true;
  };
}

function reverseStep(boardId: string, direction: 'undo' | 'redo'): AppThunk {
  return (_dispatch, _getState, { sync: { session } }) => {
    if (!session) {
      return;
    }
    flushTextBuffer(session);
    const state = getLoadedBoard(session, boardId);
    const history = getUndoHistory(session, boardId);
    const step = (direction === 'undo' ? history.undoSteps : history.redoSteps).at(-1);
    if (!state || !step) {
      return;
    }
    const operations = prepareInverseOperations(state, step, getOperationContext(session));
    if (checkOperations(session, state, operations)) {
      const recordStep = direction === 'undo' ? recordUndo : recordRedo;
      enqueueOperations(session, boardId, operations, recordStep(history, operations));
    }
  };
}

export function undoEdit(boardId: string): AppThunk {
  return reverseStep(boardId, 'undo');
}

export function redoEdit(boardId: string): AppThunk {
  return reverseStep(boardId, 'redo');
}

function isEmptyCard(records: BoardRecords, cardId: string): boolean {
  const card = getRecord(records.cards, cardId);
  return (
    card !== undefined &&
    card.kind !== 'photo' &&
    card.kind !== 'shape' &&
    `${card.title}${card.notes}${card.tags.join('')}`.trim() === '' &&
    getChecklistItems(records, cardId).every(item => item.text.trim() === '') &&
    getCardComments(records, cardId).length === 0
  );
}

/**
 * Removes a new card that has no text, reverts the rest of the gesture that created it, and leaves
 * no undo step. A card with any content stays, so callers need not check.
 */
export function discardEmptyCard(boardId: string, cardId: string): AppThunk {
  return (_dispatch, _getState, { sync: { session } }) => {
    if (!session) {
      return;
    }
    flushTextBuffer(session);
    const state = getLoadedBoard(session, boardId);
    if (!state || !isEmptyCard(state.visible.records, cardId)) {
      return;
    }
    const history = getUndoHistory(session, boardId);
    const cardOperations = history.undoSteps
      .flat()
      .filter(({ recordId, fields }) => recordId === cardId || fields.cardId === cardId);
    const recordIds = new Set(cardOperations.map(operation => operation.recordId));
    const creationStep =
      history.undoSteps.find(step =>
        step.some(item => item.recordId === cardId && isCreation(item))
      ) ?? [];
    const context = getOperationContext(session);
    const sideEffects = creationStep.filter(({ recordId }) => !recordIds.has(recordId));
    const deletion = stageOperation(
      beginTransaction(state),
      buildCardDelete(cardId),
      context,
      true
    );
    const operations = prepareInverseOperations(state, sideEffects, context).concat(deletion ?? []);
    if (checkOperations(session, state, operations)) {
      const isDiscarded = (operation: Operation) =>
        recordIds.has(operation.recordId) || creationStep.includes(operation);
      enqueueOperations(session, boardId, operations, removeOperations(history, isDiscarded));
    }
  };
}
