import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'node:crypto';

import { buildCard, type TestAccount } from '../../../../scripts/testAccount';
import type { PhotoReference } from '../../src/api/photoApi';
import { runUploadQueue } from '../../src/photos/uploadQueue';
import type { SyncClient } from '../sync/syncClient';

/** Wider than a thumbnail. */
const PHOTO_WIDTH = 800;

function encodePhoto() {
  const surface = Skia.Surface.Make(PHOTO_WIDTH, 8)!;
  surface.getCanvas().clear(Skia.Color('#3E8FB8'));
  return Buffer.from(surface.makeImageSnapshot().encodeToBase64(ImageFormat.PNG), 'base64');
}

/** Adds a card titled "Street" whose photo, 800 pixels wide, is on the server. */
export async function addUploadedPhoto(
  account: TestAccount,
  boardId: string
): Promise<PhotoReference> {
  const key = randomUUID();
  await account.applyOperations(boardId, [
    buildCard({ kind: 'photo', title: 'Street', photoKey: key }),
  ]);
  const body = new FormData();
  body.append('file', new File([encodePhoto()], 'street.png'));
  await account.api.put(`/boards/${boardId}/photos/${key}`, body);
  return { boardId, key };
}

export async function getPhotoWidth(account: TestAccount, { boardId, key }: PhotoReference) {
  const response = await account.api.get(`/boards/${boardId}/photos/${key}`, {
    responseType: 'arraybuffer',
  });
  return Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(new Uint8Array(response.data))
  )?.width();
}

/** Runs the upload queue for as long as `task`. */
export async function runWithUploadQueue(client: SyncClient, task: () => Promise<void>) {
  const controller = new AbortController();
  try {
    await runUploadQueue(client.store, controller.signal);
    await task();
  } finally {
    controller.abort();
  }
}
