import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import type { PickedPhoto } from '../../src/native/photoPicker';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';

function createPickedPhoto(): PickedPhoto {
  const surface = Skia.Surface.Make(80, 60)!;
  surface.getCanvas().clear(Skia.Color('#3E8FB8'));
  const base64 = surface.makeImageSnapshot().encodeToBase64(ImageFormat.PNG);
  const uri = `data:image/png;base64,${base64}`;
  return { uri, name: 'street.png', mimeType: 'image/png', width: 80, height: 60, byteCount: 200 };
}

async function openBoard() {
  const account = await TestAccount.create();
  await account.createBoard('Site visit');
  const services = await renderApp({ account });
  await pressButton(/^Site visit/);
  await screen.findByText('Saved');
  return { account, services };
}

it('keeps a photo added offline, and uploads it once there is a connection', async () => {
  const { account, services } = await openBoard();
  const listOriginals = () =>
    [...services.fileStorage.files.keys()].filter(path => path.includes('/original/'));
  services.photoPicker.result = { status: 'picked', photo: createPickedPhoto() };
  services.network.setConnected(false);

  await pressButton('Add photo');
  await pressButton('Choose from library');
  await activateCanvasElement(/^Photo: /);
  await screen.findByText(/^Saved on this device/);
  expect(listOriginals()).toHaveLength(1);

  services.network.setConnected(true);

  await waitFor(() => expect(listOriginals()).toEqual([]));
  expect((await account.api.get('/photos')).data.photos).toHaveLength(1);
});

it('returns from a photo’s details to the photo', async () => {
  const { services } = await openBoard();
  services.photoPicker.result = { status: 'picked', photo: createPickedPhoto() };
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await activateCanvasElement(/^Photo: /);
  await pressButton('Details and comments');
  await typeText('Title', 'East exit');

  await pressButton('View photo');

  expect(await screen.findByLabelText('East exit')).toHaveProp('source');
});

it('keeps an unsent photo in the user’s version of a deleted board', async () => {
  const { account, services } = await openBoard();
  const [deletedBoard] = (await account.api.get('/boards')).data.boards;
  services.photoPicker.result = { status: 'picked', photo: createPickedPhoto() };
  services.network.setConnected(false);
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByLabelText(/^Photo: /);
  await account.api.delete(`/boards/${deletedBoard.id}`);

  services.network.setConnected(true);
  await pressButton('Keep my version as a new board');

  await waitFor(async () => expect((await account.api.get('/photos')).data.photos).toHaveLength(1));
  const [{ boardId, key }] = (await account.api.get('/photos')).data.photos;
  expect((await account.getBoard(boardId)).cards).toMatchObject([{ kind: 'photo', photoKey: key }]);
});

it('refuses a photo over 10 MB without storing it', async () => {
  const { services } = await openBoard();
  const photo = { ...createPickedPhoto(), byteCount: 10_000_001 };
  services.photoPicker.result = { status: 'picked', photo };

  await pressButton('Add photo');
  await pressButton('Choose from library');

  await screen.findByText('That photo is too large. Pick one under 10 MB.');
  expect(services.fileStorage.files.size).toBe(0);
});

it('leads to the system settings when the camera permission is denied', async () => {
  const { services } = await openBoard();
  const openAppSettings = jest.spyOn(services.systemSettings, 'openAppSettings');
  services.photoPicker.result = { status: 'denied' };

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

it('does not say Saved while a failed upload waits for its retry', async () => {
  const { services } = await openBoard();
  services.photoPicker.result = { status: 'picked', photo: createPickedPhoto() };
  jest.spyOn(services.fileStorage, 'createFormData').mockRejectedValue(new Error('read failed'));

  await pressButton('Add photo');
  await pressButton('Choose from library');
  await activateCanvasElement(/^Photo: /);
  await screen.findByText(/^Not uploaded/);
  await pressButton('Close');
  await screen.findByRole('button', { name: 'Add photo' });

  expect(screen.getByText('Saving')).toBeOnTheScreen();
});
