import { useEffect, useState } from 'react';

import type { PhotoReference } from '../api/photoApi';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import type { AppThunk } from '../state/store';
import { selectIsOnline } from '../sync/selectors';
import { ensurePhotoFile, prunePhotoFiles, selectPhotoPath } from './photoFiles';
import { selectPhotoUpload } from './photoUploadsSlice';

interface PhotoUriState {
  /** The full photo, or its thumbnail until that is available. */
  uri: string | null;
  status: 'loading' | 'loaded' | 'failed';
}

function loadThumbnailUri(photo: PhotoReference): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) =>
    services.fileStorage.getUri(await dispatch(ensurePhotoFile(photo, 'thumbnail')));
}

/** Only the photo viewed last stays on the device at full size. */
export function loadFullUri(photo: PhotoReference): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const originalPath = selectPhotoPath(getState(), photo, 'original');
    const isQueued = selectPhotoUpload(getState(), photo.key) !== undefined;
    // A queued copy may have no file.
    if (isQueued && (await services.fileStorage.hasFile(originalPath))) {
      return services.fileStorage.getUri(originalPath);
    }
    await dispatch(prunePhotoFiles('full', ({ key }) => key === photo.key));
    return services.fileStorage.getUri(await dispatch(ensurePhotoFile(photo, 'full')));
  };
}

export function usePhotoUri({ boardId, key }: PhotoReference): PhotoUriState & { retry(): void } {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isQueued = useAppSelector(state => selectPhotoUpload(state, key) !== undefined);
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<PhotoUriState>({ uri: null, status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const photo = { boardId, key };
    const updateState = (update: (previous: PhotoUriState) => Partial<PhotoUriState>) =>
      isCurrent && setState(previous => ({ ...previous, ...update(previous) }));

    updateState(() => ({ status: 'loading' }));
    dispatch(loadThumbnailUri(photo)).then(
      uri => updateState(previous => ({ uri: previous.uri ?? uri })),
      // The request for the full photo reports the failure.
      () => undefined
    );
    dispatch(loadFullUri(photo)).then(
      uri => updateState(() => ({ uri, status: 'loaded' })),
      () => updateState(() => ({ status: 'failed' }))
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, boardId, key, isOnline, isQueued, attemptCount]);

  return { ...state, retry: () => setAttemptCount(count => count + 1) };
}
