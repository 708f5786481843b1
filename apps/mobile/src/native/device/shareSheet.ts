import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

/** Characters that end a path segment or a `file:` URL's path. */
const RESERVED_CHARACTERS = /[\\/:?#%]/g;

export const shareSheet: ShareSheet = {
  async shareText({ title, text }) {
    await Share.open({ title, subject: title, message: text, failOnCancel: false });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    // On Android, the library's FileProvider exposes only the cache directory.
    const path = `${CachesDirectoryPath}/${name.replace(RESERVED_CHARACTERS, '-')}`;
    await writeFile(path, content, encoding);
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
