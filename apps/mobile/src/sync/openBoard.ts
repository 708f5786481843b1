import { CodedError } from '../api/errors';
import type { ChangeSet } from '../records/types';
import type { AppThunk } from '../state/store';
import { updateLocalSummary } from './boardList';
import { loadBoard, markBoardRecent, retainBoard } from './boardMemory';
import { refreshBoard, syncBoard } from './boardSync';
import { flushTextBuffer } from './editQueue';
import { persistSyncState } from './persistence';
import { joinOpenBoard, receiveChanges } from './realtime';
import type { SyncSession } from './syncSession';
import { boardFailureChanged, recentChangesChanged } from './syncSlice';

/** Shows the device's copy first, then catches up with the server. */
export function reloadBoard(boardId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sync: { session } }) => {
    if (session) {
      dispatch(boardFailureChanged({ id: boardId, value: null }));
      await loadBoard(session, boardId);
      await refreshBoard(session, boardId);
      await joinOpenBoard(session);
    }
  };
}

function endVisit(session: SyncSession, boardId: string): void {
  flushTextBuffer(session);
  markBoardRecent(session, boardId);
  session.dispatch(boardFailureChanged({ id: boardId, value: null }));
  if (session.outbox.countChanges(boardId) > 0) {
    updateLocalSummary(session, boardId);
  }
  // A board that never appeared has not been seen.
  if (session.getState().records[boardId]) {
    session.dispatch(recentChangesChanged({ id: boardId, value: null }));
    void persistSyncState(session);
  }
}

/** Keeps the board in memory and the socket in its room. Returns the function that closes it. */
export function openBoard(boardId: string): AppThunk<() => void> {
  return (dispatch, _getState, { sync: { session } }) => {
    if (!session) {
      return () => undefined;
    }
    const { openBoardIds } = session;
    const releaseBoard = retainBoard(session, boardId);
    const wasOpen = openBoardIds.includes(boardId);
    openBoardIds.push(boardId);
    if (!wasOpen) {
      void dispatch(reloadBoard(boardId));
    }
    return () => {
      openBoardIds.splice(openBoardIds.lastIndexOf(boardId), 1);
      if (!openBoardIds.includes(boardId)) {
        endVisit(session, boardId);
      }
      releaseBoard();
      void joinOpenBoard(session);
    };
  };
}

/** For a change set in the reply of another feature's request, such as a new suggestion. */
export function applyChanges(changes: ChangeSet): AppThunk {
  return (_dispatch, _getState, { sync: { session } }) => {
    if (session) {
      receiveChanges(session, changes);
    }
  };
}

/** Resolves to whether the server now has every edit. */
export function flushBoard(boardId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { sync: { session } }) => {
    if (!session) {
      return false;
    }
    flushTextBuffer(session);
    return syncBoard(session, boardId);
  };
}

/** For a request that reads the server's copy of the board. Rejects while that lacks an edit. */
export function ensureBoardSynced(boardId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!(await dispatch(flushBoard(boardId)))) {
      throw new CodedError('network', `board ${boardId} has unsent edits`);
    }
  };
}

/** Removes the dot of a card that the user has looked at. */
export function markCardSeen(boardId: string, cardId: string): AppThunk {
  return (dispatch, getState, { sync: { session } }) => {
    const { [cardId]: change, ...cards } = getState().sync.recentChanges[boardId]?.cards ?? {};
    if (session && change) {
      dispatch(recentChangesChanged({ id: boardId, value: { cards } }));
      void persistSyncState(session);
    }
  };
}
