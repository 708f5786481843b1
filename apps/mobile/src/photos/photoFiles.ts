import { buildAuthorizationHeader } from '../api/client';
import { getPhotoUrl, type PhotoReference, type PhotoVariant } from '../api/photoApi';
import { selectUserId } from '../records/selectors';
import { getAccountPrefix } from '../state/accountStorage';
import type { AppThunk, RootState } from '../state/store';

/** `original` is the picked file, kept until the server has it. */
export type PhotoFileKind = PhotoVariant | 'original';

/** A prefix for file paths and storage keys. Throws once the session has ended. */
export function selectPhotoDirectory(state: RootState, kind: PhotoFileKind): string {
  const userId = selectUserId(state);
  if (userId === null) {
    throw new Error('userId is null; photo files belong to a signed-in account');
  }
  return `${getAccountPrefix(userId)}photos/${kind}/`;
}

export function getPhotoFileName({ boardId, key }: PhotoReference): string {
  return `${boardId}_${key}`;
}

export function selectPhotoPath(
  state: RootState,
  photo: PhotoReference,
  kind: PhotoFileKind
): string {
  return selectPhotoDirectory(state, kind) + getPhotoFileName(photo);
}

/** Two downloads to one path would corrupt the file. */
const activeDownloads = new Map<string, Promise<void>>();

/** Downloads the photo unless it is on the device, and returns its path. */
export function ensurePhotoFile(
  photo: PhotoReference,
  variant: PhotoVariant
): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { services, credentials }) => {
    const { fileStorage, serverUrl } = services;
    const path = selectPhotoPath(getState(), photo, variant);
    const userId = selectUserId(getState());
    const headers = buildAuthorizationHeader(credentials.getToken() ?? '');

    async function downloadMissingFile(): Promise<void> {
      if (await fileStorage.hasFile(path)) {
        return;
      }
      await fileStorage.downloadFile({
        url: getPhotoUrl(serverUrl, photo, variant),
        headers,
        path,
      });
      if (selectUserId(getState()) !== userId) {
        // Sign-out erased the account's files while this one was in transit.
        await fileStorage.deletePath(path);
      }
    }

    const download =
      activeDownloads.get(path) ??
      downloadMissingFile().finally(() => activeDownloads.delete(path));
    activeDownloads.set(path, download);
    await download;
    return path;
  };
}

/** Deletes the files of `kind` other than those of `keptPhotos`. */
export function prunePhotoFiles(
  kind: PhotoFileKind,
  keptPhotos: readonly PhotoReference[]
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { fileStorage } }) => {
    const directory = selectPhotoDirectory(getState(), kind);
    const keptNames = new Set(keptPhotos.map(getPhotoFileName));
    for (const name of await fileStorage.listFiles(directory)) {
      if (!keptNames.has(name)) {
        await fileStorage.deletePath(directory + name);
      }
    }
  };
}
