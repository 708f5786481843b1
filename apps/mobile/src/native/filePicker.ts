import type { LocalFile } from './fileStorage';

export interface PickedFile extends LocalFile {
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
}

export type FilePickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' };

export interface FilePicker {
  pickFile(): Promise<FilePickResult>;
}
