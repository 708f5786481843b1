import { getErrorCode } from '../api/errors';
import { type PhotoReference, uploadPhoto } from '../api/photoApi';
import { listKeys } from '../native/keyValueStorage';
import type { AppStore, AppThunk, RootState } from '../state/store';
import { RetryTimer } from '../sync/retryTimer';
import { selectBoardSummary, selectBoardUnsentCount, selectIsOnline } from '../sync/selectors';
import { selectPhotoDirectory, selectPhotoPath } from './photoFiles';
import {
  isUploadRefused,
  selectPhotoUploads,
  uploadQueued,
  uploadRemoved,
  uploadStateChanged,
  type PhotoUpload,
  type UploadState,
} from './photoUploadsSlice';

const RETRY_DELAYS = { minRetryDelayMs: 2_000, maxRetryDelayMs: 60_000 };

/** Copies the file at `sourceUri`. The queue entry is stored last, so it never lacks its file. */
export function enqueueUpload(photo: PhotoReference, sourceUri: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const path = selectPhotoPath(getState(), photo, 'original');
    await services.fileStorage.copyFile(sourceUri, path);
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

/** A board that is gone still needs its photos while the user can keep their version of it. */
function selectIsBoardRetained(state: RootState, boardId: string): boolean {
  return (
    selectBoardSummary(state, boardId) !== undefined ||
    Object.values(state.sync.recoveries).some(recovery => recovery.boardId === boardId)
  );
}

/** Resolves to whether the server now has the photo. */
function attemptUpload(photo: PhotoReference, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { fileStorage }, apiClient }) => {
    const setState = (state: UploadState) =>
      dispatch(uploadStateChanged({ key: photo.key, state }));
    setState({ status: 'uploading', progress: 0 });
    try {
      const uri = await fileStorage.getUri(selectPhotoPath(getState(), photo, 'original'));
      // The server reads the image type from the bytes.
      const file = { uri, name: photo.key, mimeType: 'application/octet-stream' };
      await uploadPhoto(apiClient, photo, await fileStorage.createFormData(file), {
        signal,
        onProgress: progress => setState({ status: 'uploading', progress }),
      });
      await dispatch(removeUpload(photo));
      return true;
    } catch (error) {
      const errorCode = getErrorCode(error);
      setState({ status: 'failed', errorCode });
      if (errorCode === 'not_found' && !selectIsBoardRetained(getState(), photo.boardId)) {
        await dispatch(removeUpload(photo));
      }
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
