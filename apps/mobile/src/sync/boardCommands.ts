import { CodedError } from '../api/errors';
import { createBoardState } from '../records/boardState';
import { buildBoardCopy } from '../records/operations/boardCopy';
import { buildBoardUpdate } from '../records/operations/boardOperations';
import { buildCardRestore } from '../records/operations/cardOperations';
import { prepareOperations } from '../records/prepareOperations';
import { listRecords } from '../records/recordTable';
import type { BoardRecords, OperationDraft } from '../records/types';
import { EMPTY_HISTORY } from '../records/undoHistory';
import type { AppThunk } from '../state/store';
import { syncAccount } from './accountSync';
import { fetchBoardList, updateLocalSummary } from './boardList';
import {
  buildLocalSnapshot,
  loadBoard,
  loadSnapshot,
  markBoardRecent,
  runWithBoard,
} from './boardMemory';
import { removeLocalBoard } from './boardRemoval';
import { refreshBoard } from './boardSync';
import { sendRequest } from './connectivity';
import { enqueueOperations, getOperationContext, submitOutbox } from './editQueue';
import { applyEdit } from './edits';
import { ensureBoardSynced } from './openBoard';
import { getLoadedBoard, getTimestamp, requireSession } from './syncSession';

/**
 * Works offline. Returns the new board's id. `drafts` are its first content; limits are left to the
 * server, which refuses only the excess, so that a copy of a full board is never empty.
 */
export function createBoard(
  title: string,
  drafts: readonly OperationDraft[] = []
): AppThunk<string> {
  return (_dispatch, _getState, { sync }) => {
    const session = requireSession(sync);
    const boardId = session.generateId();
    const creation = { kind: 'createBoard', title, createdAt: getTimestamp(session) } as const;
    const snapshot = buildLocalSnapshot(session, boardId, creation);
    const state = createBoardState(session.userId, snapshot, []);
    const operations = prepareOperations(state, drafts, getOperationContext(session));
    session.outbox.addEntry(boardId, creation);
    markBoardRecent(session, boardId);
    loadSnapshot(session, snapshot);
    enqueueOperations(session, boardId, operations, EMPTY_HISTORY);
    updateLocalSummary(session, boardId);
    return boardId;
  };
}

/** Works offline. Returns the new board's id. `photoKeys` maps keys in `records` to the copy's. */
export function createBoardCopy(
  records: BoardRecords,
  title: string,
  photoKeys?: ReadonlyMap<string, string>
): AppThunk<string> {
  return (dispatch, _getState, { sync }) => {
    const { userId, generateId } = requireSession(sync);
    return dispatch(createBoard(title, buildBoardCopy(records, userId, generateId, photoKeys)));
  };
}

/** `applyEdit` for a board that may not be open. */
function editStoredBoard(
  boardId: string,
  drafts: readonly OperationDraft[]
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { sync }) => {
    const session = requireSession(sync);
    return runWithBoard(session, boardId, async () => {
      if (!getLoadedBoard(session, boardId)) {
        await refreshBoard(session, boardId);
        await loadBoard(session, boardId);
      }
      const isApplied = dispatch(applyEdit(boardId, drafts));
      if (isApplied) {
        updateLocalSummary(session, boardId);
      }
      return isApplied;
    });
  };
}

/** Works offline. Resolves to false when the board is neither on the device nor reachable. */
export function renameBoard(boardId: string, title: string): AppThunk<Promise<boolean>> {
  return editStoredBoard(boardId, [buildBoardUpdate(boardId, { title })]);
}

export function restoreCards(
  boardId: string,
  cardIds: readonly string[]
): AppThunk<Promise<boolean>> {
  return editStoredBoard(boardId, cardIds.map(buildCardRestore));
}

/** Updates the list, then the boards in the background. Resolves to whether the list arrived. */
export function refreshBoardList(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { sync: { session } }) => {
    if (!session) {
      return false;
    }
    const isFetched = await fetchBoardList(session);
    void syncAccount(session);
    return isFetched;
  };
}

/**
 * Resolves to the copy's id. Offline the copy is made on the device, unless the board has photos:
 * only the server has them at full size, and the original could be deleted before it copies them.
 */
export function duplicateBoard(boardId: string, title: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, { sync }) => {
    const session = requireSession(sync);
    if (!getState().sync.isOnline) {
      const records = await runWithBoard(
        session,
        boardId,
        () => getLoadedBoard(session, boardId)?.visible.records
      );
      if (records && listRecords(records.cards).some(card => card.photoKey)) {
        throw new CodedError('offline_photo_copy', `board ${boardId} has photos`);
      }
      if (records) {
        return dispatch(createBoardCopy(records, title));
      }
    }
    const copyId = session.generateId();
    await dispatch(ensureBoardSynced(boardId));
    await sendRequest(session, () => session.transport.duplicateBoard(boardId, copyId, title));
    await dispatch(refreshBoardList());
    return copyId;
  };
}

/** Works offline. For the owner only. */
export function deleteBoard(boardId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { sync }) => {
    const session = requireSession(sync);
    const removal = removeLocalBoard(session, boardId);
    session.outbox.addEntry(boardId, { kind: 'deleteBoard' });
    submitOutbox(session, boardId);
    await removal;
  };
}

/** Removes the device's copy of a board that the user has left, with its unsent changes. */
export function removeBoardFromDevice(boardId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { sync }) => removeLocalBoard(requireSession(sync), boardId);
}
