import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import type { FileDownload, FileStorage, LocalFile } from '../../src/native/fileStorage';

async function fetchBytes(url: string, headers: Record<string, string> = {}): Promise<Buffer> {
  const response = await fetch(url, { headers });
  if (response.status !== 200) {
    throw new Error(`GET ${url} returned status ${response.status}; expected 200`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Keeps files in memory and exposes them as `data:` URIs. */
export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, Buffer>();

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async listFiles(directory: string) {
    return [...this.files.keys()]
      .filter(path => posix.dirname(path) === posix.join(directory, '.'))
      .map(path => posix.basename(path));
  }

  async getUri(path: string) {
    const bytes = this.files.get(path);
    if (bytes === undefined) {
      throw new Error(`no file at path ${path}`);
    }
    return `data:application/octet-stream;base64,${bytes.toString('base64')}`;
  }

  async copyFile(sourceUri: string, path: string) {
    this.files.set(path, await fetchBytes(sourceUri));
  }

  async writeFile(path: string, content: string, encoding: 'utf8' | 'base64') {
    this.files.set(path, Buffer.from(content, encoding));
  }

  async downloadFile({ url, headers, path }: FileDownload) {
    this.files.set(path, await fetchBytes(url, headers));
  }

  async deletePath(path: string) {
    const directory = path.endsWith('/') ? path : `${path}/`;
    [...this.files.keys()]
      .filter(filePath => filePath === path || filePath.startsWith(directory))
      .forEach(filePath => this.files.delete(filePath));
  }

  async createFormData({ uri, name, mimeType }: LocalFile) {
    const formData = new FormData();
    const bytes = new Uint8Array(await fetchBytes(uri));
    formData.append('file', new File([bytes], name, { type: mimeType }));
    return formData;
  }
}
