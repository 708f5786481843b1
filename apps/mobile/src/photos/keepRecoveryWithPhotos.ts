import type { AppThunk } from '../state/store';
import { keepRecovery } from '../sync/boardCommands';
import { selectPhotoPath } from './photoFiles';
import { selectPhotoUploads } from './photoUploadsSlice';
import { createThumbnail } from './thumbnails';
import { enqueueUpload } from './uploadQueue';

/** Like `keepRecovery`, and queues for the new board the photos that only this device has. */
export function keepRecoveryWithPhotos(
  recoveryId: string,
  title: string
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services, generateId }) => {
    const sourceBoardId = getState().sync.recoveries[recoveryId]?.boardId;
    const copies = selectPhotoUploads(getState())
      .filter(upload => upload.boardId === sourceBoardId)
      .map(upload => ({ upload, key: generateId() }));
    const photoKeys = new Map(copies.map(({ upload, key }) => [upload.key, key]));
    const boardId = await dispatch(keepRecovery(recoveryId, title, photoKeys));
    for (const { upload, key } of copies) {
      const uri = await services.fileStorage.getUri(
        selectPhotoPath(getState(), upload, 'original')
      );
      await dispatch(enqueueUpload({ boardId, key }, uri));
      await dispatch(createThumbnail({ boardId, key }, uri));
    }
    return boardId;
  };
}
