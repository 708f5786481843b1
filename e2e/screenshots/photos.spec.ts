import { getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { addPhoto, createPhoto, denyCameraPermission, getPhotoCard } from '../support/photos';
import { captureScreen } from '../support/screenshot';

test('photos', async ({ page, context, account, openApp }) => {
  await account.createBoard('Site visit');
  await openApp();
  await openBoard(page, 'Site visit');
  await denyCameraPermission(page);

  await getButton(page, 'Add photo').tap();
  await captureScreen(page, 'photo-sources');
  await getButton(page, 'Take a photo').tap();
  await captureScreen(page, 'photo-permission');
  await getButton(page, 'Not now').tap();

  await context.setOffline(true);
  await addPhoto(page, await createPhoto(page));
  await expect(getPhotoCard(page)).toBeVisible();
  await captureScreen(page, 'photo-card-offline');
  await getPhotoCard(page).tap();
  await captureScreen(page, 'photo-offline');

  await context.setOffline(false);
  await expect(page.getByText(/Saved on this device|Uploading/)).toBeHidden();
  await captureScreen(page, 'photo');
});
