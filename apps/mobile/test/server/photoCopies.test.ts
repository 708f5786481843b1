import { randomUUID } from 'node:crypto';

import type { TestAccount } from '../../../../scripts/testAccount';
import { getErrorMessage } from '../../src/api/errors';
import { keepRecoveryWithPhotos } from '../../src/photos/keepRecoveryWithPhotos';
import { ensurePhotoFile, pruneRemovedBoardFiles } from '../../src/photos/photoFiles';
import { selectPhotoUploads } from '../../src/photos/photoUploadsSlice';
import { enqueueUpload, removeUpload } from '../../src/photos/uploadQueue';
import { loadFullUri } from '../../src/photos/usePhotoUri';
import { buildCardCreate } from '../../src/records/operations/cardOperations';
import type { Card } from '../../src/records/types';
import { duplicateBoard } from '../../src/sync/boardCommands';
import { discardRecovery } from '../../src/sync/recoveries';
import { createSharedBoard, openOnDevice, stopClients } from '../sync/serverFixtures';
import { waitUntil, type SyncClient } from '../sync/syncClient';
import { addUploadedPhoto, getPhotoWidth, runWithUploadQueue } from './photoFixtures';

afterEach(stopClients);

async function openBoardWithPhoto() {
  const { owner, editor, boardId } = await createSharedBoard();
  const photo = await addUploadedPhoto(owner, boardId);
  const device = await openOnDevice(editor, boardId);
  const deleteBoard = () => owner.api.delete(`/boards/${boardId}`);
  const lowerRole = () =>
    owner.api.patch(`/boards/${boardId}/sharing/members/${device.account.id}`, { role: 'viewer' });

  /** Resolves to the id of the recovery that an edit made before `endEditing` becomes. */
  async function createRecovery(endEditing: () => Promise<unknown>): Promise<string> {
    device.setConnected(false);
    device.applyEdit(boardId, buildCardCreate(randomUUID(), { kind: 'idea', x: 0, y: 0 }));
    await endEditing();
    device.setConnected(true);
    await device.waitUntilIdle();
    await device.store.dispatch(pruneRemovedBoardFiles());
    return Object.keys(device.getState().sync.recoveries)[0]!;
  }
  return { owner, editor, boardId, photo, device, deleteBoard, lowerRole, createRecovery };
}

/** Resolves to the copy of the photo's card, once everything has been sent. */
async function sendCopy(account: TestAccount, device: SyncClient, copyId: string): Promise<Card> {
  await runWithUploadQueue(device, () =>
    waitUntil('the queue is empty', () => selectPhotoUploads(device.getState()).length === 0)
  );
  await device.waitUntilIdle();
  return (await account.getBoard(copyId)).cards.find((card: Card) => card.title === 'Street');
}

it('keeps an uploaded photo at full size while the user can still see its board', async () => {
  const { editor, device, lowerRole, createRecovery } = await openBoardWithPhoto();
  const recoveryId = await createRecovery(lowerRole);

  const boardId = await device.store.dispatch(keepRecoveryWithPhotos(recoveryId, 'Mine'));

  const { photoKey } = await sendCopy(editor, device, boardId);
  expect(await getPhotoWidth(editor, { boardId, key: photoKey! })).toBe(800);
});

it.each([
  ['thumbnail', 512],
  ['full', 800],
] as const)('keeps the %s file of a deleted board’s photo', async (variant, expectedWidth) => {
  const { editor, device, photo, deleteBoard, createRecovery } = await openBoardWithPhoto();
  await device.store.dispatch(ensurePhotoFile(photo, variant));
  const recoveryId = await createRecovery(deleteBoard);

  const boardId = await device.store.dispatch(keepRecoveryWithPhotos(recoveryId, 'Mine'));

  const { photoKey } = await sendCopy(editor, device, boardId);
  expect(await getPhotoWidth(editor, { boardId, key: photoKey! })).toBe(expectedWidth);
});

it('uploads the device’s file when the source board is deleted before the copy is sent', async () => {
  const { editor, device, photo, deleteBoard, lowerRole, createRecovery } =
    await openBoardWithPhoto();
  await device.store.dispatch(ensurePhotoFile(photo, 'thumbnail'));
  const recoveryId = await createRecovery(lowerRole);
  device.setConnected(false);
  const boardId = await device.store.dispatch(keepRecoveryWithPhotos(recoveryId, 'Mine'));
  await device.flushWrites();
  await device.restart();

  await deleteBoard();
  device.setConnected(true);

  const { photoKey } = await sendCopy(editor, device, boardId);
  expect(await getPhotoWidth(editor, { boardId, key: photoKey! })).toBe(512);
});

it('keeps a photo whose upload finishes while its version is being kept', async () => {
  const { editor, device, photo, lowerRole, createRecovery } = await openBoardWithPhoto();
  const recoveryId = await createRecovery(lowerRole);
  await device.store.dispatch(enqueueUpload(photo, 'data:,pixels'));
  jest.spyOn(device.services.fileStorage, 'copyFile').mockImplementationOnce(async () => {
    await device.store.dispatch(removeUpload(photo));
    throw new Error('the source file does not exist');
  });

  const boardId = await device.store.dispatch(keepRecoveryWithPhotos(recoveryId, 'Mine'));

  const { photoKey } = await sendCopy(editor, device, boardId);
  expect(await getPhotoWidth(editor, { boardId, key: photoKey! })).toBe(800);
});

it('gives the viewer no URI for a queued copy that has no file', async () => {
  const { device, boardId, photo } = await openBoardWithPhoto();
  const copy = { boardId, key: randomUUID() };
  await device.store.dispatch(enqueueUpload({ ...copy, source: photo }, null));
  // As on a phone, which does not check that the file exists.
  jest.spyOn(device.services.fileStorage, 'getUri').mockResolvedValue('file:///missing');

  await expect(device.store.dispatch(loadFullUri(copy))).rejects.toThrow('status 404');
});

it('keeps the text of a photo that nobody has, and says so', async () => {
  const { editor, device, deleteBoard, createRecovery } = await openBoardWithPhoto();
  const recoveryId = await createRecovery(deleteBoard);

  const boardId = await device.store.dispatch(keepRecoveryWithPhotos(recoveryId, 'Mine'));

  expect(await sendCopy(editor, device, boardId)).toMatchObject({ kind: 'idea', photoKey: null });
  expect(device.getState().sync.notices).toEqual([{ kind: 'photosNotCopied', count: 1 }]);
});

it('erases the photo files of a deleted board once its recovery is discarded', async () => {
  const { device, photo, deleteBoard, createRecovery } = await openBoardWithPhoto();
  await device.store.dispatch(ensurePhotoFile(photo, 'thumbnail'));
  await device.store.dispatch(ensurePhotoFile(photo, 'full'));
  await device.store.dispatch(discardRecovery(await createRecovery(deleteBoard)));

  await device.store.dispatch(pruneRemovedBoardFiles());

  expect(device.services.fileStorage.files.size).toBe(0);
});

it('explains why a board with photos is not duplicated offline', async () => {
  const { device, boardId } = await openBoardWithPhoto();
  device.setConnected(false);

  const duplication = device.store.dispatch(duplicateBoard(boardId, 'Copy'));

  expect(await duplication.catch(getErrorMessage)).toBe(
    'This board has photos, so duplicating it needs a connection.'
  );
});
