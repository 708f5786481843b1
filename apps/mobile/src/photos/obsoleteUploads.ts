import { listRecords } from '../records/recordTable';
import { selectBoardRecords } from '../records/selectors';
import type { AppThunk, RootState } from '../state/store';
import { runWithBoard } from '../sync/boardMemory';
import { getUndoHistory } from '../sync/editQueue';
import { selectBoardSummary, selectHasRecovery } from '../sync/selectors';
import { isUploadRefused, selectPhotoUploads, type PhotoUpload } from './photoUploadsSlice';
import { removeUpload } from './uploadQueue';

/** Refused, and shown by no card or kept version. False while its board is not in memory. */
function selectIsUploadObsolete(state: RootState, upload: PhotoUpload): boolean {
  const { boardId, key } = upload;
  if (!isUploadRefused(upload) || selectHasRecovery(state, boardId)) {
    return false;
  }
  const records = selectBoardRecords(state, boardId);
  return records
    ? !listRecords(records.cards).some(card => card.photoKey === key)
    : selectBoardSummary(state, boardId) === undefined;
}

/** The photos that signing out would lose. */
export function selectUnsentPhotoCount(state: RootState): number {
  return selectPhotoUploads(state).filter(upload => !selectIsUploadObsolete(state, upload)).length;
}

/** Keeps an obsolete upload while undo or redo could bring its card back. */
export function removeObsoleteUploads(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sync: { session } }) => {
    if (!session) {
      return;
    }
    for (const upload of selectPhotoUploads(getState()).filter(isUploadRefused)) {
      const isRemovable = await runWithBoard(session, upload.boardId, () => {
        const { undoSteps, redoSteps } = getUndoHistory(session, upload.boardId);
        const hasHistory = undoSteps.length + redoSteps.length > 0;
        return !hasHistory && selectIsUploadObsolete(getState(), upload);
      });
      if (isRemovable && !session.isStopped) {
        await dispatch(removeUpload(upload));
      }
    }
  };
}
