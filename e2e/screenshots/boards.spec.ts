import type { Route } from '@playwright/test';
import { buildCard, TestAccount } from '../../scripts/testAccount';
import { getBoardTile, openBoardOptions } from '../support/boards';
import { getButton } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

test('boards before the first one exists', async ({ page, openApp }) => {
  const pendingRoutes: Route[] = [];
  await page.route('**/api/v1/boards', route => void pendingRoutes.push(route));
  await openApp();
  await captureScreen(page, 'boards-loading');
  await page.route('**/api/v1/boards', route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'boards-error');
  await page.unrouteAll();
  await expect(page.getByText('Start your first idea')).toBeVisible();
  await captureScreen(page, 'boards-empty');
  await getButton(page, 'New board').tap();
  await captureScreen(page, 'boards-new');
});

test('boards with content', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create('Owner', 'sample@example.com'));
  await expect(getBoardTile(page, 'Coffee bike')).toBeVisible();
  await captureScreen(page, 'boards');
  await openBoardOptions(page, 'Coffee bike');
  await captureScreen(page, 'boards-options');
  await getButton(page, 'Delete').tap();
  await captureScreen(page, 'boards-delete');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Search boards').tap();
  await page.getByRole('textbox').fill('zeppelin');
  await captureScreen(page, 'boards-no-results');
});

test('shared and long-titled boards, offline', async ({ page, account, openApp }) => {
  await account.createBoard('W'.repeat(80));
  await account.createBoard('What should we do about the allotment before the committee meets?');
  const boardId = await account.createBoard('小説の第二幕');
  const editor = await TestAccount.create('Editor');
  await account.addMember(boardId, editor, 'editor');
  const boardDownload = page.waitForResponse(new RegExp(`${boardId}/changes`));
  await openApp();
  await (await boardDownload).finished();
  await editor.applyOperations(boardId, [buildCard({ title: 'The storm' })]);
  await page.reload();
  await expect(page.getByRole('button', { name: /new changes$/ })).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'boards-offline');
  await openBoardOptions(page, '小説の第二幕');
  await getButton(page, 'Rename').tap();
  await captureScreen(page, 'boards-rename');
});
