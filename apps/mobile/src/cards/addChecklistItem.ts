import { buildChecklistItemCreate, getNextOrder } from '../records/operations/checklistOperations';
import { selectChecklistItems } from '../records/selectors';
import type { AppThunk } from '../state/store';
import { applyEdit } from '../sync/edits';

export function addChecklistItem(boardId: string, cardId: string, text: string): AppThunk {
  return (dispatch, getState, { generateId }) => {
    const order = getNextOrder(selectChecklistItems(getState(), boardId, cardId));
    dispatch(applyEdit(boardId, [buildChecklistItemCreate(generateId(), cardId, { text, order })]));
  };
}
