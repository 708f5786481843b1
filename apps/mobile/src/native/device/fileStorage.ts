import * as fileSystem from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';

import type { FileStorage } from '../fileStorage';

function toAbsolutePath(path: string): string {
  return `${fileSystem.DocumentDirectoryPath}/${path}`;
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await fileSystem.exists(absolutePath)) {
    await fileSystem.unlink(absolutePath);
  }
}

/** Writes to a temporary file first, so that an interrupted write leaves no partial file. */
async function replaceFile(path: string, write: (absolutePath: string) => Promise<void>) {
  const temporaryPath = `${fileSystem.CachesDirectoryPath}/${generateUuid()}`;
  const targetPath = toAbsolutePath(path);
  try {
    await write(temporaryPath);
    await fileSystem.mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
    // On iOS, moveFile fails when the target exists.
    await deleteIfPresent(targetPath);
    await fileSystem.moveFile(temporaryPath, targetPath);
  } finally {
    await deleteIfPresent(temporaryPath);
  }
}

export const fileStorage: FileStorage = {
  hasFile: path => fileSystem.exists(toAbsolutePath(path)),
  async listFiles(directory) {
    const absolutePath = toAbsolutePath(directory);
    const entries = (await fileSystem.exists(absolutePath))
      ? await fileSystem.readDir(absolutePath)
      : [];
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },
  getUri: async path => `file://${toAbsolutePath(path)}`,
  copyFile: (sourceUri, path) =>
    replaceFile(path, absolutePath => fileSystem.copyFile(sourceUri, absolutePath)),
  writeFile: (path, content, encoding) =>
    replaceFile(path, absolutePath => fileSystem.writeFile(absolutePath, content, encoding)),
  downloadFile: ({ url, headers, path }) =>
    replaceFile(path, async toFile => {
      const { statusCode } = await fileSystem.downloadFile({ fromUrl: url, headers, toFile })
        .promise;
      if (statusCode !== 200) {
        throw new Error(`GET ${url} returned status ${statusCode}; expected 200`);
      }
    }),
  deletePath: path => deleteIfPresent(toAbsolutePath(path)),
  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    formData.append('file', { uri, name, type: mimeType });
    return formData;
  },
};
