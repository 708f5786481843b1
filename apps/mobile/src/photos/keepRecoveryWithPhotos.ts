import type { PhotoReference } from '../api/photoApi';
import { listRecords } from '../records/recordTable';
import type { AppThunk } from '../state/store';
import { createBoardCopy } from '../sync/boardCommands';
import { loadRecoveryRecords } from '../sync/recoveries';
import { noticeAdded } from '../sync/syncSlice';
import { enqueuePhotoCopy, findPhotoContent, type PhotoContent } from './photoCopies';

/**
 * Creates a board from the kept version and resolves to its id. `discardRecovery` comes next.
 * A photo that neither the device nor the server has leaves a text card, and the user is told.
 */
export function keepRecoveryWithPhotos(
  recoveryId: string,
  title: string
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { generateId }) => {
    const records = await dispatch(loadRecoveryRecords(recoveryId));
    const sourceKeys = new Set(listRecords(records.cards).flatMap(card => card.photoKey ?? []));
    const copies: { source: PhotoReference; key: string; content: PhotoContent }[] = [];
    for (const sourceKey of sourceKeys) {
      const source: PhotoReference = { boardId: records.board.id, key: sourceKey };
      const content = await dispatch(findPhotoContent(source));
      if (content) {
        copies.push({ source, key: generateId(), content });
      }
    }

    const photoKeys = new Map(copies.map(({ source, key }) => [source.key, key]));
    const boardId = dispatch(createBoardCopy(records, title, photoKeys));
    for (const { source, key, content } of copies) {
      await dispatch(enqueuePhotoCopy(source, { boardId, key }, content));
    }
    if (copies.length < sourceKeys.size) {
      dispatch(noticeAdded({ kind: 'photosNotCopied', count: sourceKeys.size - copies.length }));
    }
    return boardId;
  };
}
