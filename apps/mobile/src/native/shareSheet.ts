export interface SharedText {
  title: string;
  text: string;
}

export interface SharedFile {
  /** Includes the extension. */
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Both sharing methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: SharedText): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** A shared file stays on the device until this call, because its receiver may read it later. */
  deleteSharedFiles(): Promise<void>;
}
