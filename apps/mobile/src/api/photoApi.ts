import type { AxiosInstance } from 'axios';

import { getApiUrl } from './client';
import type { Schemas } from './types';

export type PhotoReference = Schemas['PhotoReference'];

export type PhotoVariant = 'thumbnail' | 'full';

/** Allows the largest photo through a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

function getPhotoPath({ boardId, key }: PhotoReference): string {
  return `/boards/${boardId}/photos/${key}`;
}

export function getPhotoUrl(
  serverUrl: string,
  photo: PhotoReference,
  variant: PhotoVariant
): string {
  return `${getApiUrl(serverUrl)}${getPhotoPath(photo)}?variant=${variant}`;
}

/** Idempotent on the photo's key. `onProgress` receives values from 0 to 1. */
export async function uploadPhoto(
  client: AxiosInstance,
  photo: PhotoReference,
  body: FormData,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (progress: number) => void }
): Promise<void> {
  await client.put(getPhotoPath(photo), body, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** Like `uploadPhoto`, with the content of `source`. */
export async function copyPhoto(
  client: AxiosInstance,
  photo: PhotoReference,
  source: PhotoReference,
  signal: AbortSignal
): Promise<void> {
  await client.post(`${getPhotoPath(photo)}/copy`, source, { signal });
}

/** The newest photos of all boards that the user can see. */
export async function fetchPhotoList(client: AxiosInstance): Promise<PhotoReference[]> {
  return (await client.get<Schemas['PhotoList']>('/photos')).data.photos;
}
