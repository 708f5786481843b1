import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import { LIMITS } from '../api/generated/limits';
import { fetchPhotoList, type PhotoReference } from '../api/photoApi';
import type { Size } from '../canvas/geometry';
import { lightColors } from '../design/tokens';
import type { AppThunk } from '../state/store';
import {
  ensurePhotoFile,
  getPhotoFileName,
  selectPhotoDirectory,
  selectPhotoPath,
} from './photoFiles';

const JPEG_QUALITY = 82;

/** Skia keeps the encoded bytes and decodes on demand, within its own memory budget. */
async function readImage(uri: string): Promise<SkImage | null> {
  const data = await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

export function fitSize({ width, height }: Size, maxEdge: number): Size {
  const scale = maxEdge / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function encodeThumbnail(image: SkImage): string {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const size = fitSize(source, LIMITS.thumbnailEdgePixels);
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`could not allocate a surface of ${size.width} × ${size.height} pixels`);
  }
  const canvas = surface.getCanvas();
  // JPEG has no transparency.
  canvas.clear(Skia.Color(lightColors.surface));
  const destination = { x: 0, y: 0, ...size };
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear);
  const thumbnail = surface.makeImageSnapshot();
  const base64 = thumbnail.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  thumbnail.dispose();
  surface.dispose();
  return base64;
}

/**
 * Makes the thumbnail of a picked photo, so that it shows before its upload. For a format that only
 * the server decodes, the thumbnail is downloaded after the upload.
 */
export function createThumbnail(photo: PhotoReference, sourceUri: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const image = await readImage(sourceUri);
    if (image) {
      const base64 = encodeThumbnail(image);
      image.dispose();
      const path = selectPhotoPath(getState(), photo, 'thumbnail');
      await services.fileStorage.writeFile(path, base64, 'base64');
    }
  };
}

export function loadThumbnail(photo: PhotoReference): AppThunk<Promise<SkImage>> {
  return async (dispatch, _getState, { services: { fileStorage } }) => {
    const path = await dispatch(ensurePhotoFile(photo, 'thumbnail'));
    const image = await readImage(await fileStorage.getUri(path));
    if (!image) {
      await fileStorage.deletePath(path);
      throw new Error(`the thumbnail at ${path} could not be decoded`);
    }
    return image;
  };
}

/** Downloads the thumbnails of all boards for offline use. */
export function downloadThumbnails(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileStorage }, apiClient }) => {
    const directory = selectPhotoDirectory(getState(), 'thumbnail');
    const storedNames = new Set(await fileStorage.listFiles(directory));
    for (const photo of await fetchPhotoList(apiClient)) {
      if (!signal.aborted && !storedNames.has(getPhotoFileName(photo))) {
        await dispatch(ensurePhotoFile(photo, 'thumbnail'));
      }
    }
  };
}
