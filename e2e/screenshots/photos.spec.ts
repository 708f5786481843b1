import { getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';
import { addPhoto, createPhoto, denyCameraPermission, getPhotoCard } from '../support/photos';
import { captureScreen } from '../support/screenshot';

test('photos', async ({ page, context, account, openApp, openDevice }) => {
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

  const secondPage = await openDevice(account);
  const request = await holdRequests(secondPage, '**/api/v1/**/photos/**');
  await openBoard(secondPage, 'Site visit');
  await getPhotoCard(secondPage).tap();
  await captureScreen(secondPage, 'photo-loading');
  request.release(route => route.fulfill({ status: 500 }));
  await expect(getButton(secondPage, 'Try again')).toBeVisible();
  await captureScreen(secondPage, 'photo-error');
});
