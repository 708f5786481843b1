import type { ErrorCode } from '../api/errorMessages';
import { getErrorCode } from '../api/errors';
import { type PhotoReference, uploadPhoto } from '../api/photoApi';
import type { AppStore, AppThunk, RootState } from '../state/store';
import { selectBoardSummary, selectBoardUnsentCount, selectIsOnline } from '../sync/selectors';
import { selectPhotoDirectory, selectPhotoPath } from './photoFiles';
import {
  type PhotoUpload,
  selectPhotoUploads,
  uploadQueued,
  uploadRemoved,
  type UploadState,
  uploadStateChanged,
} from './photoUploadsSlice';
import { getRetryDelayMs } from './retryDelay';

/** The server would give the same answer again, so only the user or a restart retries these. */
const FINAL_ERROR_CODES: readonly ErrorCode[] = [
  'forbidden',
  'invalid_image',
  'invalid_request',
  'limit_exceeded',
  'not_found',
  'payload_too_large',
];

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
    const keys = (await keyValueStorage.getAllKeys()).filter(key => key.startsWith(prefix));
    for (const value of Object.values(await keyValueStorage.getMany(keys))) {
      if (value !== null && !signal.aborted) {
        dispatch(uploadQueued(JSON.parse(value)));
      }
    }
  };
}

/** The board must exist on the server first, and its creation is an unsent change. */
function selectNextUpload(state: RootState): PhotoUpload | undefined {
  if (!selectIsOnline(state) || !state.sync.isStarted) {
    return undefined;
  }
  return selectPhotoUploads(state).find(
    upload => upload.state.status === 'waiting' && selectBoardUnsentCount(state, upload.boardId) === 0
  );
}

/** Whether the user has neither the board nor a version of it that could become a new board. */
function selectIsBoardGone(state: RootState, boardId: string): boolean {
  const hasRecovery = Object.values(state.sync.recoveries).some(item => item.boardId === boardId);
  return !hasRecovery && selectBoardSummary(state, boardId) === undefined;
}

/** Resolves to true if the upload failed and a later attempt may succeed. */
function attemptUpload(photo: PhotoReference, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { fileStorage }, apiClient }) => {
    const setState = (state: UploadState) => dispatch(uploadStateChanged({ key: photo.key, state }));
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
      return false;
    } catch (error) {
      const errorCode = getErrorCode(error);
      setState({ status: 'failed', errorCode });
      if (errorCode === 'not_found' && selectIsBoardGone(getState(), photo.boardId)) {
        await dispatch(removeUpload(photo));
      }
      return !FINAL_ERROR_CODES.includes(errorCode);
    }
  };
}

/** Uploads queued photos one at a time, those of earlier launches included, until `signal` aborts. */
export async function runUploadQueue(store: AppStore, signal: AbortSignal): Promise<void> {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isUploading = false;

  function scheduleRetry(key: string): void {
    const failureCount = (failureCounts.get(key) ?? 0) + 1;
    failureCounts.set(key, failureCount);
    const retry = () => store.dispatch(uploadStateChanged({ key, state: { status: 'waiting' } }));
    retryTimers.set(key, setTimeout(retry, getRetryDelayMs(failureCount)));
  }

  async function uploadNextPhoto(): Promise<void> {
    const upload = isUploading || signal.aborted ? undefined : selectNextUpload(store.getState());
    if (!upload) {
      return;
    }
    isUploading = true;
    clearTimeout(retryTimers.get(upload.key));
    const canRetry = await store.dispatch(attemptUpload(upload, signal)).catch(() => true);
    isUploading = false;
    if (canRetry && !signal.aborted) {
      scheduleRetry(upload.key);
    }
    await uploadNextPhoto();
  }

  const unsubscribe = store.subscribe(uploadNextPhoto);
  signal.addEventListener('abort', () => {
    unsubscribe();
    retryTimers.forEach(timer => clearTimeout(timer));
  });
  await store.dispatch(restoreUploads(signal));
}
