export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  path: string;
}

/**
 * Files that survive a restart. Each `path` is relative and slash-separated, and its parent
 * directories are created on write. Persist paths, never URIs: iOS moves the app's container.
 */
export interface FileStorage {
  hasFile(path: string): Promise<boolean>;
  /** Returns the names of the files directly in `directory`; none when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI that `Image`, `Skia.Data.fromURI` and `createFormData` can read. */
  getUri(path: string): Promise<string>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  /** Rejects, and leaves no file at `path`, unless the response status is 200. */
  downloadFile(download: FileDownload): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Builds a multipart body whose `file` part holds the content at `file.uri`. */
  createFormData(file: LocalFile): Promise<FormData>;
}
