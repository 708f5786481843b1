import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildCard } from '../scripts/testAccount';
import { chooseMenuItem, getButton, getCard, openBoard } from './support/canvas';
import { expect, test } from './support/fixtures';
import { importFile } from './support/imports';

async function exportBoard(page: Page, format: RegExp) {
  await chooseMenuItem(page, 'Export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: format }).tap();
  const file = await download;
  await getButton(page, 'Close').tap();
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

test('an exported JSON Canvas file imports as a new board', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike', [
    buildCard({ title: 'Station exit', tags: ['mornings'] }),
  ]);
  await openApp();
  await openBoard(page, 'Coffee bike');

  const { name, content } = await exportBoard(page, /^JSON Canvas/);
  await getButton(page, 'Back').tap();
  await importFile(page, name, content);

  await expect(getCard(page, 'Station exit')).toHaveAccessibleName(/#mornings/);
  expect((await account.api.get('/boards')).data.boards).toHaveLength(2);
});

test('a board exports as a PNG while offline', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await page.context().setOffline(true);

  const { name, content } = await exportBoard(page, /^Picture/);

  expect([name, content.toString('latin1', 1, 4)]).toEqual(['Coffee bike.png', 'PNG']);
});

test('an import shows its warnings before it opens the board', async ({ page, openApp }) => {
  const nodes = [{ id: 'a', type: 'text', text: 'Stall', x: 0, y: 0, width: 200, height: 60 }];
  await openApp();

  await importFile(
    page,
    'market.canvas',
    JSON.stringify({ nodes, edges: [{ fromNode: 'a', toNode: 'b' }] })
  );

  await expect(page.getByText('1 connection was left out')).toBeVisible();
  await getButton(page, 'Open board').tap();
  await expect(getCard(page, 'Stall')).toBeVisible();
});
