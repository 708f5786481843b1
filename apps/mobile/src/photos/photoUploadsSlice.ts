import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode } from '../api/errorMessages';
import type { PhotoReference } from '../api/photoApi';
import type { RootState } from '../state/store';

export type UploadState =
  | { status: 'waiting' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; errorCode: ErrorCode };

export interface QueuedPhoto extends PhotoReference {
  /** A photo for the server to copy. The device's file, if any, is then only the fallback. */
  source?: PhotoReference;
}

export interface PhotoUpload extends QueuedPhoto {
  state: UploadState;
}

/** The photos that the server does not have yet, by key, oldest first. */
type PhotoUploadsState = Record<string, PhotoUpload>;

/** The server would give the same answer again, so only the user or a restart retries these. */
const FINAL_ERROR_CODES: readonly ErrorCode[] = [
  'forbidden',
  'invalid_image',
  'invalid_request',
  'limit_exceeded',
  'not_found',
  'payload_too_large',
];

const initialState: PhotoUploadsState = {};

export const photoUploadsSlice = createSlice({
  name: 'photoUploads',
  initialState,
  reducers: {
    uploadQueued(uploads, { payload: photo }: PayloadAction<QueuedPhoto>) {
      uploads[photo.key] = { ...photo, state: { status: 'waiting' } };
    },
    uploadStateChanged(uploads, { payload }: PayloadAction<{ key: string; state: UploadState }>) {
      const upload = uploads[payload.key];
      if (upload) {
        upload.state = payload.state;
      }
    },
    uploadRemoved(uploads, { payload: key }: PayloadAction<string>) {
      delete uploads[key];
    },
  },
});

export const { uploadQueued, uploadStateChanged, uploadRemoved } = photoUploadsSlice.actions;

export function selectPhotoUpload(state: RootState, key: string): PhotoUpload | undefined {
  return state.photoUploads[key];
}

export function selectPhotoUploads(state: RootState): PhotoUpload[] {
  return Object.values(state.photoUploads);
}

export function isUploadRefused({ state }: PhotoUpload): boolean {
  return state.status === 'failed' && FINAL_ERROR_CODES.includes(state.errorCode);
}

/** The photos of a board that are still on their way. A refused one says so on its card. */
export function selectPendingPhotoCount(state: RootState, boardId: string): number {
  return selectPhotoUploads(state).filter(
    upload => upload.boardId === boardId && !isUploadRefused(upload)
  ).length;
}
