import { getBoardTile, openBoardOptions } from './support/boards';
import { getButton } from './support/canvas';
import { expect, test } from './support/fixtures';
import type { TestAccount } from '../scripts/testAccount';

async function listSavedTitles(account: TestAccount) {
  const { data } = await account.api.get('/boards');
  return data.boards.map((board: { title: string }) => board.title).sort();
}

test('a menu item runs with reduced motion', async ({ page, account, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await account.createBoard('Coffee bike');
  await openApp();
  await openBoardOptions(page, 'Coffee bike');
  await getButton(page, 'Rename').tap();

  await expect(page.getByRole('textbox', { name: 'Board title' })).toBeInViewport();
});

test(
  'a fresh account sees the empty state',
  { tag: '@acceptance-01' },
  async ({ page, openApp }) => {
    await openApp();

    await expect(page.getByRole('heading', { name: 'Start your first idea' })).toBeVisible();
    await getButton(page, 'New board').tap();
    await expect(page.getByRole('button', { name: 'Start with the assistant' })).toBeEnabled();
    await expect(page.getByRole('button', { name: 'Blank sheet' })).toBeEnabled();
  }
);

test('long-press renames, duplicates and deletes a board', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike');
  await openApp();

  await openBoardOptions(page, 'Coffee bike');
  await getButton(page, 'Rename').tap();
  await page.getByLabel('Board title').fill('Tea cart');
  await getButton(page, 'Save').tap();
  await openBoardOptions(page, 'Tea cart');
  await getButton(page, 'Duplicate').tap();
  await expect(getBoardTile(page, 'Tea cart copy')).toBeVisible();
  await openBoardOptions(page, 'Tea cart');
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete board').tap();

  await expect(getBoardTile(page, 'Tea cart')).toBeHidden();
  await expect.poll(() => listSavedTitles(account)).toEqual(['Tea cart copy']);
});

test('a board renamed offline is saved on reconnect', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike');
  const boardDownload = page.waitForResponse(/\/changes/);
  await openApp();
  await (await boardDownload).finished();
  await page.context().setOffline(true);

  await openBoardOptions(page, 'Coffee bike');
  await getButton(page, 'Rename').tap();
  await page.getByLabel('Board title').fill('Tea cart');
  await getButton(page, 'Save').tap();
  await expect(getBoardTile(page, 'Tea cart')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listSavedTitles(account)).toEqual(['Tea cart']);
});

test('search finds one of 500 boards, few of which are mounted', async ({
  page,
  account,
  openApp,
}) => {
  await account.createBoard('Café on wheels');
  for (let batchIndex = 0; batchIndex < 100; batchIndex++) {
    const titles = [0, 1, 2, 3, 4].map(index => `Board ${batchIndex * 5 + index}`);
    await Promise.all(titles.map(title => account.createBoard(title)));
  }
  await openApp();
  const tiles = page.getByRole('button', { name: /^Board \d/ });
  await expect(tiles.first()).toBeVisible();
  expect(await tiles.count()).toBeLessThan(60);

  await getButton(page, 'Search boards').tap();
  await page.getByRole('textbox', { name: 'Search boards' }).fill('cafe');

  await expect(getBoardTile(page, 'Café on wheels')).toBeVisible();
  await expect(tiles).toHaveCount(0);
});
