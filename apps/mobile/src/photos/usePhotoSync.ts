import { useEffect } from 'react';

import { showToast } from '../design/toast';
import { useAppDispatch, useAppSelector, useAppStore } from '../state/hooks';
import { selectBoardSummaries, selectIsOnline } from '../sync/selectors';
import { removeObsoleteUploads } from './obsoleteUploads';
import { pruneRemovedBoardFiles } from './photoFiles';
import { isUploadRefused, selectPhotoUploads } from './photoUploadsSlice';
import { downloadThumbnails } from './thumbnails';
import { runUploadQueue } from './uploadQueue';

const THUMBNAIL_DOWNLOAD_INTERVAL_MS = 120_000;

/** Uploads photos, downloads thumbnails and deletes unused files for as long as a session. */
export function usePhotoSync(): void {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  // The effects below run again when one of these counts changes what the device needs.
  const boardCount = useAppSelector(state => selectBoardSummaries(state).length);
  const recoveryCount = useAppSelector(state => Object.keys(state.sync.recoveries).length);
  const refusedCount = useAppSelector(
    state => selectPhotoUploads(state).filter(isUploadRefused).length
  );

  useEffect(() => {
    const controller = new AbortController();
    runUploadQueue(store, controller.signal).catch(() =>
      showToast({ message: 'Photos waiting to upload couldn’t be read.', isError: true })
    );
    return () => controller.abort();
  }, [store]);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const controller = new AbortController();
    // The next run downloads whatever a failed one left out.
    const runDownload = () =>
      dispatch(downloadThumbnails(controller.signal)).catch(() => undefined);
    const timer = setInterval(runDownload, THUMBNAIL_DOWNLOAD_INTERVAL_MS);
    runDownload();
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [dispatch, isOnline, boardCount]);

  useEffect(() => {
    // The next run deletes whatever a failed one left.
    dispatch(pruneRemovedBoardFiles()).catch(() => undefined);
    dispatch(removeObsoleteUploads()).catch(() => undefined);
  }, [dispatch, boardCount, recoveryCount, refusedCount]);
}
