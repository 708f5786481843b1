import type { SkImage } from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import { useMemo } from 'react';

import { LIMITS } from '../api/generated/limits';
import type { PhotoContent } from '../canvas/render/drawPhotoCard';
import { useAppStore } from '../state/hooks';
import type { AppStore } from '../state/store';
import { selectPhotoUpload } from './photoUploadsSlice';
import { getRetryDelayMs } from './retryDelay';
import { loadThumbnail } from './thumbnails';

export interface PhotoSource {
  /** Starts loading the thumbnail if it is not in memory. */
  getPhoto(photoKey: string): PhotoContent;
  /** `listener` is called when `getPhoto` would return something new. */
  subscribe(listener: () => void): () => void;
}

export function createPhotoSource(store: AppStore, boardId: string): PhotoSource {
  // A picture that has drawn an image holds its own reference, so disposing the image is safe.
  const images = new QuickLRU<string, SkImage>({
    maxSize: LIMITS.maxPhotosPerBoard,
    onEviction: (_key, image) => image.dispose(),
  });
  const loadingKeys = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const listeners = new Set<() => void>();

  // A card syncs before its photo is uploaded, so a missing thumbnail is usually about to appear.
  async function loadImage(key: string, failureCount = 0): Promise<void> {
    try {
      images.set(key, await store.dispatch(loadThumbnail({ boardId, key })));
    } catch {
      if (listeners.size > 0) {
        const retry = () => loadImage(key, failureCount + 1);
        retryTimers.set(key, setTimeout(retry, getRetryDelayMs(failureCount + 1)));
        return;
      }
    }
    loadingKeys.delete(key);
    listeners.forEach(listener => listener());
  }

  function releaseResources(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    loadingKeys.clear();
    for (const image of images.values()) {
      image.dispose();
    }
    images.clear();
  }

  return {
    getPhoto(key) {
      const image = images.get(key) ?? null;
      if (!image && !loadingKeys.has(key)) {
        loadingKeys.add(key);
        loadImage(key);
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
export function usePhotoSource(boardId: string): PhotoSource {
  const store = useAppStore();
  return useMemo(() => createPhotoSource(store, boardId), [store, boardId]);
}
