import type { PhotoReference } from '../api/photoApi';
import type { AppThunk } from '../state/store';
import { selectBoardSummary } from '../sync/selectors';
import { selectPhotoPath, type PhotoFileKind } from './photoFiles';
import { selectPhotoUpload } from './photoUploadsSlice';
import { enqueueUpload } from './uploadQueue';

/** Where the copy of a photo can get its pixels. */
export interface PhotoContent {
  /** A photo that the server may be able to copy at full size. */
  source: PhotoReference | undefined;
  /** The largest version on this device. */
  fileUri: string | null;
  thumbnailUri: string | null;
}

/** Resolves to null when `photo` is neither on this device nor on a board that the user can see. */
export function findPhotoContent(photo: PhotoReference): AppThunk<Promise<PhotoContent | null>> {
  return async (_dispatch, getState, { services: { fileStorage } }) => {
    async function findUri(kind: PhotoFileKind): Promise<string | null> {
      const path = selectPhotoPath(getState(), photo, kind);
      return (await fileStorage.hasFile(path)) ? fileStorage.getUri(path) : null;
    }

    const thumbnailUri = await findUri('thumbnail');
    const fileUri = (await findUri('original')) ?? (await findUri('full')) ?? thumbnailUri;
    // Read last: an upload that finishes leaves the queue before its file is deleted.
    const upload = selectPhotoUpload(getState(), photo.key);
    const storedPhoto = selectBoardSummary(getState(), photo.boardId) && photo;
    const source = upload ? upload.source : storedPhoto;
    return source || fileUri ? { source, fileUri, thumbnailUri } : null;
  };
}

function enqueueContent(
  copy: PhotoReference,
  { source, fileUri, thumbnailUri }: PhotoContent
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileStorage } }) => {
    if (thumbnailUri) {
      await fileStorage.copyFile(thumbnailUri, selectPhotoPath(getState(), copy, 'thumbnail'));
    }
    await dispatch(enqueueUpload({ ...copy, source }, fileUri));
  };
}

/** `content` is what `findPhotoContent` found for `photo`. */
export function enqueuePhotoCopy(
  photo: PhotoReference,
  copy: PhotoReference,
  content: PhotoContent
): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(enqueueContent(copy, content));
    } catch (error) {
      // The upload of `photo` may have finished since, which deletes its file.
      const currentContent = await dispatch(findPhotoContent(photo));
      if (!currentContent) {
        throw error;
      }
      await dispatch(enqueueContent(copy, currentContent));
    }
  };
}
