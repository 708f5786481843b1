import { fileStorage } from '../../src/native/device/fileStorage';

const mockFiles = new Map<string, string>();
let mockStatusCode = 200;

// The library has no mock. As in its iOS module, `moveFile` refuses an existing target.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: async (path: string) => mockFiles.has(path),
  unlink: async (path: string) => mockFiles.delete(path),
  mkdir: async () => {},
  writeFile: async (path: string, content: string) => mockFiles.set(path, content),
  async moveFile(sourcePath: string, targetPath: string) {
    if (mockFiles.has(targetPath)) throw new Error(`${targetPath} already exists`);
    mockFiles.set(targetPath, mockFiles.get(sourcePath) ?? '');
    mockFiles.delete(sourcePath);
  },
  downloadFile({ toFile }: { toFile: string }) {
    mockFiles.set(toFile, 'response body');
    return { promise: Promise.resolve({ statusCode: mockStatusCode }) };
  },
}));

beforeEach(() => mockFiles.clear());

it('replaces an existing file and leaves no temporary file', async () => {
  await fileStorage.writeFile('notes/list.txt', 'old', 'utf8');

  await fileStorage.writeFile('notes/list.txt', 'new', 'utf8');

  expect([...mockFiles]).toEqual([['/documents/notes/list.txt', 'new']]);
});

it('stores nothing when a download returns an error status', async () => {
  mockStatusCode = 404;
  const request = { url: 'https://holt.example/photo', headers: {}, path: 'photos/photo' };

  await expect(fileStorage.downloadFile(request)).rejects.toThrow('returned status 404');

  expect([...mockFiles]).toEqual([]);
});
