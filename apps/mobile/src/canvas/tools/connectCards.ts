import { showToast } from '../../design/toast';
import { findConnection } from '../../records/lookups';
import { buildConnectionCreate } from '../../records/operations/connectionOperations';
import { selectBoardRecords } from '../../records/selectors';
import type { AppThunk } from '../../state/store';
import { applyEdit } from '../../sync/edits';
import { resetEditorState, selectEditorState, setEditorState } from './editorSlice';

export function connectCards(boardId: string, fromCardId: string, toCardId: string): AppThunk {
  return (dispatch, getState) => {
    const records = selectBoardRecords(getState(), boardId);
    if (!records || fromCardId === toCardId) return;
    if (findConnection(records, fromCardId, toCardId)) {
      showToast({ message: 'Those two cards are already connected.' });
    } else {
      dispatch(applyEdit(boardId, [buildConnectionCreate(fromCardId, toCardId)]));
    }
    dispatch(resetEditorState(boardId));
  };
}

/** Activates the connect tool; `fromCardId` is null until the first card has been chosen. */
export function startConnection(boardId: string, fromCardId: string | null) {
  const selection = { cardIds: fromCardId ? [fromCardId] : [], strokeIds: [] };
  return setEditorState({ boardId, tool: 'connect', selection });
}

/** Choosing the first card again deselects it. */
export function chooseConnectionCard(boardId: string, cardId: string): AppThunk {
  return (dispatch, getState) => {
    const [fromCardId] = selectEditorState(getState(), boardId).selection.cardIds;
    if (fromCardId && fromCardId !== cardId) {
      dispatch(connectCards(boardId, fromCardId, cardId));
    } else {
      dispatch(startConnection(boardId, fromCardId ? null : cardId));
    }
  };
}
