import { useEffect, useState } from 'react';

import { showToast } from '../design/toast';
import { useAppDispatch, useAppSelector, useAppStore } from '../state/hooks';
import { selectBoardSummaries, selectIsOnline } from '../sync/selectors';
import { syncThumbnails } from './thumbnails';
import { runUploadQueue } from './uploadQueue';

const THUMBNAIL_SYNC_INTERVAL_MS = 120_000;

/** Runs the upload queue and the background download of thumbnails for as long as a session. */
export function usePhotoSync(): void {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [isQueueRestored, setIsQueueRestored] = useState(false);
  const isOnline = useAppSelector(selectIsOnline);
  // A board that was joined or deleted changes which thumbnails are needed.
  const boardCount = useAppSelector(state => selectBoardSummaries(state).length);

  useEffect(() => {
    const controller = new AbortController();
    runUploadQueue(store, controller.signal).then(
      () => setIsQueueRestored(true),
      () => showToast({ message: 'Photos waiting to upload couldn’t be read.', isError: true })
    );
    return () => controller.abort();
  }, [store]);

  useEffect(() => {
    if (!isOnline || !isQueueRestored) {
      return;
    }
    const controller = new AbortController();
    // The next run downloads whatever a failed one left out.
    const runSync = () => dispatch(syncThumbnails(controller.signal)).catch(() => undefined);
    const timer = setInterval(runSync, THUMBNAIL_SYNC_INTERVAL_MS);
    runSync();
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [dispatch, isOnline, isQueueRestored, boardCount]);
}
