import { buildAuthorizationHeader } from '../api/client';
import { getPhotoUrl, type PhotoReference, type PhotoVariant } from '../api/photoApi';
import { selectBoardRecords, selectUserId } from '../records/selectors';
import { getAccountPrefix } from '../state/accountStorage';
import type { AppThunk, RootState } from '../state/store';
import { selectBoardSummary, selectHasRecovery } from '../sync/selectors';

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

/** A board id has no underscore; a key may. */
function parsePhotoFileName(name: string): PhotoReference {
  const index = name.indexOf('_');
  return { boardId: name.slice(0, index), key: name.slice(index + 1) };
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

/** Deletes the files of `kind` for which `isKept` returns false. */
export function prunePhotoFiles(
  kind: PhotoFileKind,
  isKept: (photo: PhotoReference) => boolean
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { fileStorage } }) => {
    const directory = selectPhotoDirectory(getState(), kind);
    for (const name of await fileStorage.listFiles(directory)) {
      // A session that has ended has an empty state, which says nothing about these files.
      const isSameAccount = selectPhotoDirectory(getState(), kind) === directory;
      if (isSameAccount && !isKept(parsePhotoFileName(name))) {
        await fileStorage.deletePath(directory + name);
      }
    }
  };
}

/** A board that is gone still needs its photos while the user can keep their version of it. */
export function pruneRemovedBoardFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isKept = ({ boardId }: PhotoReference) =>
      selectBoardSummary(getState(), boardId) !== undefined ||
      selectBoardRecords(getState(), boardId) !== undefined ||
      selectHasRecovery(getState(), boardId);
    await dispatch(prunePhotoFiles('thumbnail', isKept));
    await dispatch(prunePhotoFiles('full', isKept));
  };
}
