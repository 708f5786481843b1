import { OPERATION_TYPES } from '../records/operationTypes';
import { getRecord } from '../records/recordTable';
import { selectCanEdit } from '../records/selectors';
import type { Operation } from '../records/types';
import { saveRecovery } from './recoveries';
import { getLoadedBoard, type SyncSession } from './syncSession';
import { noticeAdded } from './syncSlice';
import type { OperationsResponse } from './syncTransport';

type Results = OperationsResponse['results'];

/** Runs before the operations are settled, while the screen still shows the user's version. */
export async function handleRefusals(
  session: SyncSession,
  boardId: string,
  operations: readonly Operation[],
  results: Results
): Promise<void> {
  const errorCodes = new Map(results.map(({ id, errorCode }) => [id, errorCode]));
  const refusals = operations.filter(({ id }) => errorCodes.get(id));
  // Decisions, deletions and reactions hold nothing that a copy of the board would preserve.
  const lostOperations = refusals.filter(
    ({ type }) => OPERATION_TYPES[type].action === 'write' && type !== 'reaction:set'
  );
  const state = getLoadedBoard(session, boardId);
  const isAlreadyKept = Object.values(session.getState().sync.recoveries).some(
    recovery =>
      recovery.boardId === boardId &&
      lostOperations.every(({ editedAt }) => editedAt <= recovery.createdAt)
  );
  if (state && lostOperations.length > 0 && !isAlreadyKept) {
    const isForbidden = lostOperations.some(({ id }) => errorCodes.get(id) === 'forbidden');
    await saveRecovery(session, state, isForbidden ? 'forbidden' : 'refused');
  } else if (refusals.some(({ id }) => errorCodes.get(id) === 'already_decided')) {
    session.dispatch(noticeAdded({ kind: 'suggestionAlreadyDecided' }));
  } else if (refusals.length > 0 && lostOperations.length === 0) {
    session.dispatch(noticeAdded({ kind: 'editRefused' }));
  }
}

/** Offers Restore for cards that `operations` edited after someone else had deleted them. */
export function reportDeletedCardEdits(
  session: SyncSession,
  boardId: string,
  operations: readonly Operation[]
): void {
  const state = getLoadedBoard(session, boardId);
  if (!state || !selectCanEdit(session.getState(), boardId)) {
    return;
  }
  const { tables } = state.confirmed;
  const editedCardIds = new Set<string | undefined>();
  for (const { type, recordId, isUndo } of operations) {
    if (type === 'card:delete') {
      editedCardIds.delete(recordId);
    } else if (type === 'card:upsert' && !isUndo) {
      editedCardIds.add(recordId);
    } else if (type === 'checklistItem:upsert' && !isUndo) {
      editedCardIds.add(getRecord(tables.checklistItems, recordId)?.cardId);
    } else if (type === 'comment:add') {
      editedCardIds.add(getRecord(tables.comments, recordId)?.cardId);
    }
  }
  const cards = Array.from(editedCardIds)
    .flatMap(cardId => (cardId && getRecord(tables.cards, cardId)) || [])
    .filter(card => card.deletedAt && !getRecord(state.visible.records.cards, card.id));
  const [firstCard] = cards;
  if (firstCard) {
    const cardIds = cards.map(card => card.id);
    session.dispatch(
      noticeAdded({ kind: 'deletedCardEdited', boardId, cardIds, title: firstCard.title })
    );
  }
}
