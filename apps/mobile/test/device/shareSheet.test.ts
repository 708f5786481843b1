import type * as FileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { shareSheet } from '../../src/native/device/shareSheet';
import type { SharedFile } from '../../src/native/shareSheet';

const mockFiles = new Map<string, string>();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const listPaths = (prefix: string) =>
    [...mockFiles.keys()].filter(path => path.startsWith(prefix));
  return {
    CachesDirectoryPath: '/caches',
    exists: async path => listPaths(path).length > 0,
    unlink: async path => listPaths(path).forEach(filePath => mockFiles.delete(filePath)),
    mkdir: async () => {},
    writeFile: async (path, content) => void mockFiles.set(path, content),
  } satisfies Partial<typeof FileSystem>;
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE: SharedFile = {
  name: 'Plan.md',
  mimeType: 'text/markdown',
  content: '# Plan',
  encoding: 'utf8',
};

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: 'com.apple.mail' });
});

it('shares text with its title as the subject', async () => {
  await shareSheet.shareText({ title: 'Plan', text: 'Open gaps' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ subject: 'Plan', message: 'Open gaps' })
  );
});

it('shares a file from the cache directory', async () => {
  await shareSheet.shareFile(FILE);

  expect([...mockFiles]).toEqual([['/caches/shared/Plan.md', '# Plan']]);
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///caches/shared/Plan.md', type: 'text/markdown' })
  );
});

it('keeps a file name with reserved characters inside that directory', async () => {
  await shareSheet.shareFile({ ...FILE, name: '../50% off?.md' });

  expect([...mockFiles.keys()]).toEqual(['/caches/shared/..-50- off-.md']);
});

it.each([
  ['text', () => shareSheet.shareText({ title: 'Plan', text: 'Open gaps' })],
  ['a file', () => shareSheet.shareFile(FILE)],
])('resolves when the user dismisses the sheet for %s', async (_name, share) => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  });

  await expect(share()).resolves.toBeUndefined();
});

it('deletes the files that it shared', async () => {
  await shareSheet.shareFile(FILE);

  await shareSheet.deleteSharedFiles();

  expect(mockFiles.size).toBe(0);
});
