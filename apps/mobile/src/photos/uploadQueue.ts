import { getErrorCode } from '../api/errors';
import { copyPhoto, type PhotoReference, uploadPhoto } from '../api/photoApi';
import { listKeys } from '../native/keyValueStorage';
import type { AppStore, AppThunk, RootState } from '../state/store';
import { RetryTimer } from '../sync/retryTimer';
import { selectBoardUnsentCount, selectIsOnline } from '../sync/selectors';
import { selectPhotoDirectory, selectPhotoPath } from './photoFiles';
import {
  isUploadRefused,
  selectPhotoUploads,
  uploadQueued,
  uploadRemoved,
  uploadStateChanged,
  type PhotoUpload,
  type QueuedPhoto,
  type UploadState,
} from './photoUploadsSlice';

const RETRY_DELAYS = { minRetryDelayMs: 2_000, maxRetryDelayMs: 60_000 };

/**
 * Copies the file at `fileUri`, which may be null only if `photo` has a `source`. The queue entry
 * is stored last, so it never lacks its file.
 */
export function enqueueUpload(photo: QueuedPhoto, fileUri: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const path = selectPhotoPath(getState(), photo, 'original');
    if (fileUri !== null) {
      await services.fileStorage.copyFile(fileUri, path);
    }
    await services.keyValueStorage.setItem(path, JSON.stringify(photo));
    dispatch(uploadQueued(photo));
  };
}

export function removeUpload(photo: PhotoReference): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const path = selectPhotoPath(getState(), photo, 'original');
    await services.keyValueStorage.removeItem(path);
    dispatch(uploadRemoved(photo.key));
    await services.fileStorage.deletePath(path);
  };
}

function restoreUploads(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { keyValueStorage } }) => {
    const prefix = selectPhotoDirectory(getState(), 'original');
    const keys = await listKeys(keyValueStorage, prefix);
    for (const value of Object.values(await keyValueStorage.getMany(keys))) {
      if (value !== null && !signal.aborted) {
        dispatch(uploadQueued(JSON.parse(value)));
      }
    }
  };
}

/** The board must exist on the server first, and its creation is an unsent change. */
function selectNextUpload(state: RootState): PhotoUpload | undefined {
  if (!selectIsOnline(state)) {
    return undefined;
  }
  return selectPhotoUploads(state).find(
    upload =>
      upload.state.status === 'waiting' && selectBoardUnsentCount(state, upload.boardId) === 0
  );
}

function sendPhoto(
  photo: QueuedPhoto,
  signal: AbortSignal,
  onProgress: (progress: number) => void
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { fileStorage }, apiClient }) => {
    const path = selectPhotoPath(getState(), photo, 'original');
    if (photo.source) {
      try {
        return await copyPhoto(apiClient, photo, photo.source, signal);
      } catch (error) {
        if (getErrorCode(error) !== 'not_found' || !(await fileStorage.hasFile(path))) {
          throw error;
        }
      }
    }
    const uri = await fileStorage.getUri(path);
    // The server reads the image type from the bytes.
    const file = { uri, name: photo.key, mimeType: 'application/octet-stream' };
    const body = await fileStorage.createFormData(file);
    await uploadPhoto(apiClient, photo, body, { signal, onProgress });
  };
}

/** Resolves to whether the server now has the photo. */
function attemptUpload(photo: QueuedPhoto, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const setState = (state: UploadState) =>
      dispatch(uploadStateChanged({ key: photo.key, state }));
    const setProgress = (progress: number) => setState({ status: 'uploading', progress });
    setProgress(0);
    try {
      await dispatch(sendPhoto(photo, signal, setProgress));
      await dispatch(removeUpload(photo));
      return true;
    } catch (error) {
      setState({ status: 'failed', errorCode: getErrorCode(error) });
      return false;
    }
  };
}

function requeueFailedUploads(): AppThunk {
  return (dispatch, getState) => {
    for (const upload of selectPhotoUploads(getState())) {
      if (upload.state.status === 'failed' && !isUploadRefused(upload)) {
        dispatch(uploadQueued(upload));
      }
    }
  };
}

/** Uploads queued photos one at a time, those of earlier launches too, until `signal` aborts. */
export async function runUploadQueue(store: AppStore, signal: AbortSignal): Promise<void> {
  const retryTimer = new RetryTimer(RETRY_DELAYS, () => store.dispatch(requeueFailedUploads()));
  let isUploading = false;

  async function uploadNextPhoto(): Promise<void> {
    const upload = isUploading || signal.aborted ? undefined : selectNextUpload(store.getState());
    if (!upload) {
      return;
    }
    isUploading = true;
    const isUploaded = await store.dispatch(attemptUpload(upload, signal)).catch(() => false);
    isUploading = false;
    if (isUploaded) {
      retryTimer.resetDelay();
    } else {
      retryTimer.scheduleRetry();
    }
    await uploadNextPhoto();
  }

  const unsubscribe = store.subscribe(uploadNextPhoto);
  signal.addEventListener('abort', () => {
    unsubscribe();
    retryTimer.stop();
  });
  await store.dispatch(restoreUploads(signal));
}
