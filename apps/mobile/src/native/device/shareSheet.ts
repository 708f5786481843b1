import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

/** Characters that end a path segment or a `file:` URL's path. */
const RESERVED_CHARACTERS = /[\\/:?#%]/g;

/** On Android, the library's FileProvider exposes only the cache directory. */
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const shareSheet: ShareSheet = {
  async shareText({ title, text }) {
    await Share.open({ title, subject: title, message: text, failOnCancel: false });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    const path = `${SHARED_DIRECTORY}/${name.replace(RESERVED_CHARACTERS, '-')}`;
    await mkdir(SHARED_DIRECTORY);
    await writeFile(path, content, encoding);
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
  async deleteSharedFiles() {
    if (await exists(SHARED_DIRECTORY)) {
      await unlink(SHARED_DIRECTORY);
    }
  },
};
