import { buildCommentAdd } from '../records/operations/commentOperations';
import type { AppThunk } from '../state/store';
import { applyEdit } from '../sync/edits';

/** Returns whether the comment was accepted. */
export function addComment(boardId: string, cardId: string, text: string): AppThunk<boolean> {
  return (dispatch, _getState, { generateId }) =>
    dispatch(applyEdit(boardId, [buildCommentAdd(generateId(), cardId, text)]));
}
