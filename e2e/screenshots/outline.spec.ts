import { randomUUID } from 'node:crypto';
import { buildCard, buildConnection, TestAccount } from '../../scripts/testAccount';
import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { chooseFile, openImport } from '../support/imports';
import { captureScreen } from '../support/screenshot';

test('outline, search and export', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create('Owner', 'sample@example.com'));
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Outline');
  await captureScreen(page, 'outline');
  await getButton(page, 'Actions for Coffee bike').tap();
  await captureScreen(page, 'outline-actions');
  await getButton(page, 'Show on the board').tap();

  // The smallest phone's header has no room for the button.
  if (test.info().project.name === 'small') await chooseMenuItem(page, 'Search');
  else await getButton(page, 'Search').tap();
  await page.getByRole('checkbox', { name: 'Location' }).tap();
  await captureScreen(page, 'search-filter');
  await page.getByRole('textbox').fill('ar');
  await captureScreen(page, 'search-results');
  await page.getByRole('textbox').fill('zeppelin');
  await captureScreen(page, 'search-no-results');
  await page.getByRole('textbox').clear();
  await getButton(page, 'Show 3 cards').tap();
  await captureScreen(page, 'canvas-filtered');

  await chooseMenuItem(page, 'Export');
  await captureScreen(page, 'export');
  await page.context().setOffline(true);
  await captureScreen(page, 'export-offline');
});

test('outline when empty and with long text', async ({ page, account, openApp }) => {
  const boardId = await account.createBoard('Novel');
  await openApp();
  await openBoard(page, 'Novel');
  await chooseMenuItem(page, 'Outline');
  await captureScreen(page, 'outline-empty');

  const cardIds = Array.from({ length: 6 }, () => randomUUID());
  await account.applyOperations(boardId, [
    ...cardIds.map((id, index) =>
      buildCard({ title: 'W'.repeat(120), status: 'exploring', y: index * 200 }, id)
    ),
    ...cardIds.slice(1).map((id, index) => buildConnection(cardIds[index], id)),
  ]);
  await expect(page.getByText('Loose cards')).toBeVisible();
  await captureScreen(page, 'outline-long-text');
});

test('import', async ({ page, openApp }) => {
  await openApp();
  await openImport(page);
  await captureScreen(page, 'import');
  await page.context().setOffline(true);
  await captureScreen(page, 'import-offline');
  await page.context().setOffline(false);
  await chooseFile(page, 'plan.opml', '<opml><body>');
  await expect(page.getByText(/valid OPML/)).toBeVisible();
  await captureScreen(page, 'import-error');
  await chooseFile(page, 'essay.md', `# Essay\n${'word '.repeat(1200)}`);
  await expect(getButton(page, 'Open board')).toBeVisible();
  await captureScreen(page, 'import-warnings');
});
