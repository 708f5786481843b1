import { type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';

import type { Rect } from '../geometry';

/** Above the number of items in a dense tablet viewport and its margin at the minimum zoom. */
const MAX_PICTURE_COUNT = 3000;

// Items are recorded one at a time, so one recorder serves them all.
const recorder = Skia.PictureRecorder();

interface CacheEntry {
  dependencies: readonly unknown[];
  picture: SkPicture;
}

/**
 * One picture per item. The pictures never leave the JS thread, and a picture that has drawn one
 * holds its own reference to it, so disposing them here is safe.
 */
export class PictureCache {
  private readonly entries = new QuickLRU<string, CacheEntry>({
    maxSize: MAX_PICTURE_COUNT,
    onEviction: (_key, entry) => entry.picture.dispose(),
  });

  /** Calls `draw` only if the item has no picture yet or one of its `dependencies` has changed. */
  getPicture(
    key: string,
    dependencies: readonly unknown[],
    getBounds: () => Rect,
    draw: (canvas: SkCanvas) => void
  ): SkPicture {
    const entry = this.entries.get(key);
    const isCurrent =
      entry?.dependencies.length === dependencies.length &&
      entry.dependencies.every((value, index) => value === dependencies[index]);
    if (isCurrent) return entry.picture;

    draw(recorder.beginRecording(getBounds()));
    const picture = recorder.finishRecordingAsPicture();
    entry?.picture.dispose();
    this.entries.set(key, { dependencies, picture });
    return picture;
  }

  clear(): void {
    for (const { picture } of this.entries.values()) picture.dispose();
    this.entries.clear();
  }
}
