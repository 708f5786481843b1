import type { SkImage } from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import { useMemo } from 'react';

import { LIMITS } from '../api/generated/limits';
import type { ThumbnailSource } from '../canvas/CanvasSession';
import { useAppStore } from '../state/hooks';
import type { AppStore } from '../state/store';
import { RetryTimer } from '../sync/retryTimer';
import { selectPhotoUpload } from './photoUploadsSlice';
import { loadThumbnail } from './thumbnails';

const RETRY_DELAYS = { minRetryDelayMs: 1_000, maxRetryDelayMs: 15_000 };

function createThumbnailSource(store: AppStore, boardId: string): ThumbnailSource {
  // A picture that has drawn an image holds its own reference, so disposing the image is safe.
  const images = new QuickLRU<string, SkImage>({
    maxSize: LIMITS.maxPhotosPerBoard,
    onEviction: (_key, image) => image.dispose(),
  });
  const loadingKeys = new Set<string>();
  const failedKeys = new Set<string>();
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach(listener => listener());

  // A card syncs before its photo is uploaded, so a missing thumbnail is usually about to appear.
  // The redraw requests again only the thumbnails that are still on screen.
  const retryTimer = new RetryTimer(RETRY_DELAYS, () => {
    failedKeys.clear();
    notifyListeners();
  });

  async function loadImage(key: string): Promise<void> {
    loadingKeys.add(key);
    const image = await store.dispatch(loadThumbnail({ boardId, key })).catch(() => null);
    loadingKeys.delete(key);
    if (listeners.size === 0) {
      image?.dispose();
    } else if (image) {
      images.set(key, image);
      retryTimer.resetDelay();
      notifyListeners();
    } else {
      failedKeys.add(key);
      retryTimer.scheduleRetry();
    }
  }

  function releaseResources(): void {
    retryTimer.cancelRetry();
    failedKeys.clear();
    for (const image of images.values()) {
      image.dispose();
    }
    images.clear();
  }

  return {
    getPhoto(key) {
      const image = images.get(key) ?? null;
      if (!image && !loadingKeys.has(key) && !failedKeys.has(key)) {
        void loadImage(key);
      }
      return { image, upload: selectPhotoUpload(store.getState(), key)?.state };
    },
    subscribe(listener) {
      let uploads = store.getState().photoUploads;
      const unsubscribe = store.subscribe(() => {
        if (uploads !== store.getState().photoUploads) {
          uploads = store.getState().photoUploads;
          listener();
        }
      });
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
        if (listeners.size === 0) {
          releaseResources();
        }
      };
    },
  };
}

/** The thumbnails and upload states that the canvas draws. */
export function useThumbnailSource(boardId: string): ThumbnailSource {
  const store = useAppStore();
  return useMemo(() => createThumbnailSource(store, boardId), [store, boardId]);
}
