import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildCard, TestAccount } from '../../scripts/testAccount';
import { getButton, openCard } from './canvas';
import { expect } from './fixtures';

/** "Coffee bike", with the cards "Permit" and "Station exit". */
export async function createSharedBoard(owner: TestAccount) {
  const [permitId, stationId] = [randomUUID(), randomUUID()];
  const boardId = await owner.createBoard('Coffee bike', [
    buildCard({ title: 'Permit' }, permitId),
    buildCard({ title: 'Station exit', x: 80, y: 260 }, stationId),
  ]);
  const editor = await TestAccount.create('Editor');
  await owner.addMember(boardId, editor, 'editor');
  return { boardId, editor, permitId, stationId };
}

/** Types a title into the open Idea card, and closes it. */
export async function saveTitle(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function renameCard(page: Page, title: string, newTitle: string) {
  await openCard(page, title);
  await saveTitle(page, newTitle);
}
