import { randomUUID } from 'node:crypto';

import { removeObsoleteUploads, selectUnsentPhotoCount } from '../../src/photos/obsoleteUploads';
import { isUploadRefused, selectPhotoUploads } from '../../src/photos/photoUploadsSlice';
import { enqueueUpload } from '../../src/photos/uploadQueue';
import { buildCardCreate, buildCardDelete } from '../../src/records/operations/cardOperations';
import { createSharedBoard, openOnDevice, stopClients } from '../sync/serverFixtures';
import { waitUntil, type SyncClient } from '../sync/syncClient';
import { runWithUploadQueue } from './photoFixtures';

afterEach(stopClients);

function waitUntilRefused(device: SyncClient) {
  return runWithUploadQueue(device, () =>
    waitUntil('the upload is refused', () =>
      selectPhotoUploads(device.getState()).some(isUploadRefused)
    )
  );
}

async function addRefusedPhoto() {
  const { owner, boardId } = await createSharedBoard();
  const device = await openOnDevice(owner, boardId);
  const [cardId, key] = [randomUUID(), randomUUID()];
  await device.store.dispatch(enqueueUpload({ boardId, key }, 'data:,not an image'));
  device.applyEdit(boardId, buildCardCreate(cardId, { kind: 'photo', x: 0, y: 0, photoKey: key }));
  await waitUntilRefused(device);
  return { device, deleteCard: () => device.applyEdit(boardId, buildCardDelete(cardId)) };
}

async function restartDevice(device: SyncClient) {
  await device.waitUntilIdle();
  await device.restart();
  await waitUntilRefused(device);
}

it('keeps the refused upload of a live card', async () => {
  const { device } = await addRefusedPhoto();
  await restartDevice(device);

  await device.store.dispatch(removeObsoleteUploads());

  expect(selectUnsentPhotoCount(device.getState())).toBe(1);
});

it('does not count the refused upload of a deleted card as unsent', async () => {
  const { device, deleteCard } = await addRefusedPhoto();

  deleteCard();

  expect(selectUnsentPhotoCount(device.getState())).toBe(0);
});

it('keeps the refused upload of a deleted card while the deletion can be undone', async () => {
  const { device, deleteCard } = await addRefusedPhoto();
  deleteCard();

  await device.store.dispatch(removeObsoleteUploads());

  expect(selectPhotoUploads(device.getState())).toHaveLength(1);
});

it('removes the refused upload of a deleted card after a restart', async () => {
  const { device, deleteCard } = await addRefusedPhoto();
  deleteCard();
  await restartDevice(device);

  await device.store.dispatch(removeObsoleteUploads());

  expect(selectPhotoUploads(device.getState())).toEqual([]);
  expect(device.services.fileStorage.files.size).toBe(0);
});
