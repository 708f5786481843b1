import { expect, type Page } from '@playwright/test';
import { chooseMenuItem, openBoard } from './canvas';

/** Opens a board from the Boards screen, and then its Share screen. */
export async function openShare(page: Page, title: string) {
  await openBoard(page, title);
  await chooseMenuItem(page, 'Share');
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
}
