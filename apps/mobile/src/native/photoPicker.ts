import type { LocalFile } from './fileStorage';

export type PhotoSource = 'library' | 'camera';

/** `uri` points into a temporary directory; copy the file to keep it. */
export interface PickedPhoto extends LocalFile {
  width: number;
  height: number;
  byteCount: number;
}

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
