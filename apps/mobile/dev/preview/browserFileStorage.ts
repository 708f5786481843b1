import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '../../src/native/fileStorage';

const store = createStore('holt-files', 'files');

async function fetchBlob(url: string, headers: Record<string, string> = {}): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (response.status !== 200) {
    throw new Error(`GET ${url} returned status ${response.status}; expected 200`);
  }
  return response.blob();
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (blob === undefined) {
    throw new Error(`no file at path ${path}`);
  }
  return blob;
}

function getDirectoryPrefix(directory: string): string {
  return directory.endsWith('/') ? directory : `${directory}/`;
}

async function listDescendants(directory: string): Promise<string[]> {
  const paths = await keys<string>(store);
  return paths.filter(path => path.startsWith(getDirectoryPrefix(directory)));
}

export function createBlob(content: string, encoding: 'utf8' | 'base64', type = ''): Blob {
  const part =
    encoding === 'utf8' ? content : Uint8Array.from(atob(content), byte => byte.charCodeAt(0));
  return new Blob([part], { type });
}

export const browserFileStorage: FileStorage = {
  hasFile: async path => (await get(path, store)) !== undefined,
  async listFiles(directory) {
    const paths = await listDescendants(directory);
    return paths
      .map(path => path.slice(getDirectoryPrefix(directory).length))
      .filter(name => !name.includes('/'));
  },
  getUri: async path => URL.createObjectURL(await readBlob(path)),
  async copyFile(sourceUri, path) {
    // A blob that is backed by the picked file breaks when that file moves, so copy its bytes.
    const source = await fetchBlob(sourceUri);
    await set(path, new Blob([await source.arrayBuffer()], { type: source.type }), store);
  },
  writeFile: (path, content, encoding) => set(path, createBlob(content, encoding), store),
  downloadFile: async ({ url, headers, path }) => set(path, await fetchBlob(url, headers), store),
  deletePath: async path => delMany([path, ...(await listDescendants(path))], store),
  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    formData.append('file', new File([await fetchBlob(uri)], name, { type: mimeType }));
    return formData;
  },
};
