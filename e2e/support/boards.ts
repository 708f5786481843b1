import { expect, type Page } from '@playwright/test';
import { getCenter } from './canvas';
import { InputDevice } from './input';

export function getBoardTile(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Long-presses a board on the Boards screen. */
export async function openBoardOptions(page: Page, title: string) {
  const input = await InputDevice.connect(page);
  await input.sendTouch('touchStart', [await getCenter(getBoardTile(page, title))]);
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
  // Chromium would turn a release into a click on the sheet that is now under the finger.
  await input.sendTouch('touchCancel');
}
