import type { Page } from '@playwright/test';
import { getButton } from './canvas';

/** The colour at the centre of the test photo. */
export const PHOTO_COLOR = '#7F98A3';

/** Draws a street scene of 1600 × 1200 pixels and returns it as a JPEG. */
export async function createPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(buildingColor => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d');
    const shapes: [color: string, path: string][] = [
      ['#CFE0E6', 'M0 0H1600V1200H0Z'],
      ['#F6DC9A', 'M1140 260a130 130 0 1 0 260 0a130 130 0 1 0 -260 0'],
      [buildingColor, 'M0 700H240V380H520V700H640V460H1060V760H1600V1200H0Z'],
      ['#566D73', 'M0 980H1600V1200H0Z'],
    ];
    for (const [color, path] of shapes) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL('image/jpeg');
  }, PHOTO_COLOR);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export async function addPhoto(page: Page, buffer: Buffer) {
  await getButton(page, 'Add photo').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').tap();
  await (await fileChooser).setFiles({ name: 'street.jpg', mimeType: 'image/jpeg', buffer });
}

export function getPhotoCard(page: Page) {
  return page.getByRole('button', { name: /^Photo: / });
}

export async function denyCameraPermission(page: Page) {
  // Every permission that is not granted here is denied.
  await page.context().grantPermissions([]);
}
