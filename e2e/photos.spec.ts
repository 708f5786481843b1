import type { Page } from '@playwright/test';
import { getButton, getCenter, openBoard } from './support/canvas';
import { expect, test as base } from './support/fixtures';
import { InputDevice } from './support/input';
import {
  addPhoto,
  createPhoto,
  denyCameraPermission,
  getPhotoCard,
  PHOTO_COLOR,
} from './support/photos';
import { hasColorAt } from './support/pixels';

const UPLOAD_URL = /\/photos\/[^/?]+$/;

/** Opens an empty board; `listUploads` returns the photos that the server has. */
const test = base.extend<{ listUploads: () => Promise<unknown[]> }>({
  listUploads: [
    async ({ page, account, openApp }, use) => {
      await account.createBoard('Site visit');
      await openApp();
      await openBoard(page, 'Site visit');
      await use(async () => (await account.api.get('/photos')).data.photos);
    },
    { auto: true },
  ],
});

async function expectThumbnail(page: Page) {
  await expect
    .poll(async () => hasColorAt(page, await getCenter(getPhotoCard(page)), PHOTO_COLOR))
    .toBe(true);
}

/** Returns a function that measures the photo's width on screen. */
async function openNewPhoto(page: Page) {
  await addPhoto(page, await createPhoto(page));
  await getPhotoCard(page).tap();
  const image = page.getByRole('img', { name: 'Photo' });
  const getWidth = async () => (await image.boundingBox())?.width;
  await expect.poll(getWidth).toBe(390);
  return getWidth;
}

test('a photo reaches another device, where it opens full screen', async ({
  page,
  account,
  openDevice,
  listUploads,
}) => {
  await addPhoto(page, await createPhoto(page));
  await expectThumbnail(page);
  await expect.poll(listUploads).toHaveLength(1);

  const otherPage = await openDevice(account);
  await openBoard(otherPage, 'Site visit');
  await expectThumbnail(otherPage);
  await getPhotoCard(otherPage).tap();

  await expect(otherPage.getByRole('img', { name: 'Photo' })).toHaveJSProperty(
    'naturalWidth',
    1600
  );
});

test('a pinch enlarges an open photo, and a pinch back restores it', async ({ page }) => {
  const getWidth = await openNewPhoto(page);
  const input = await InputDevice.connect(page);

  await input.pinch({ x: 195, y: 420 }, 80, 320);
  await expect.poll(getWidth).toBeGreaterThan(780);
  await input.pinch({ x: 195, y: 420 }, 340, 20);

  await expect.poll(getWidth).toBe(390);
});

test('a double tap enlarges an open photo', async ({ page }) => {
  const getWidth = await openNewPhoto(page);
  const input = await InputDevice.connect(page);

  // Sent together, so that a slow machine cannot stretch them beyond a double tap's interval.
  await Promise.all(
    [0, 1].flatMap(() => [
      input.sendTouch('touchStart', [{ x: 195, y: 420 }]),
      input.sendTouch('touchEnd'),
    ])
  );

  await expect.poll(getWidth).toBe(975);
});

test('a photo added offline shows at once and uploads after a restart', async ({
  page,
  context,
  listUploads,
}) => {
  await context.setOffline(true);
  await addPhoto(page, await createPhoto(page));
  await expectThumbnail(page);
  await page.goto('about:blank');
  expect(await listUploads()).toEqual([]);

  await context.setOffline(false);
  await page.goto('/');

  await expect.poll(listUploads).toHaveLength(1);
});

test('thumbnails are fetched in the background, for a board first opened offline', async ({
  page,
  account,
  openDevice,
  listUploads,
}) => {
  await addPhoto(page, await createPhoto(page));
  await expect.poll(listUploads).toHaveLength(1);
  const otherPage = await openDevice(account);
  await Promise.all([otherPage.waitForResponse(/\/api\/v1\/photos$/), otherPage.reload()]);
  await otherPage.waitForLoadState('networkidle');

  await otherPage.route(/variant=/, route => route.abort());
  await openBoard(otherPage, 'Site visit');

  await expectThumbnail(otherPage);
});

test('a refused upload keeps the photo and can be retried', async ({ page, listUploads }) => {
  await page.route(UPLOAD_URL, route =>
    route.fulfill({ status: 409, json: { code: 'limit_exceeded', message: '' } })
  );
  await addPhoto(page, await createPhoto(page));
  await getPhotoCard(page).tap();
  await expect(page.getByText('Not uploaded. This board already holds 200 photos.')).toBeVisible();

  await page.unroute(UPLOAD_URL);
  await getButton(page, 'Try again').tap();

  await expect.poll(listUploads).toHaveLength(1);
  await expect(page.getByText(/Not uploaded|Uploading/)).toBeHidden();
});

test('a file that is not an image adds no card', async ({ page }) => {
  await addPhoto(page, Buffer.from('not an image'));

  await expect(page.getByText('That photo couldn’t be opened. Try another one.')).toBeVisible();
  await expect(getPhotoCard(page)).toBeHidden();
});

test('a denied camera permission shows guidance and a Settings button', async ({ page }) => {
  await denyCameraPermission(page);

  await getButton(page, 'Add photo').tap();
  await getButton(page, 'Take a photo').tap();

  const dialog = page.getByRole('dialog', { name: 'Holt can’t use the camera' });
  await expect(dialog.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
