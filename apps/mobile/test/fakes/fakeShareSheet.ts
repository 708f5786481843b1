import type { SharedFile, SharedText, ShareSheet } from '../../src/native/shareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: SharedText[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareText(text: SharedText) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }

  async deleteSharedFiles() {
    this.sharedFiles.length = 0;
  }
}
