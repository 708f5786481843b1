import { buildCard } from '../scripts/testAccount';
import { chooseMenuItem, getButton, openBoard, openCard } from './support/canvas';
import { expect, test } from './support/fixtures';

test('the log filters decisions, which outlive their cards', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike', [
    buildCard({ title: 'Station exit' }),
    buildCard({ title: 'Sell pastries', y: 160 }),
  ]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await openCard(page, 'Sell pastries');
  await page.getByRole('radio', { name: 'Dropped' }).tap();
  await getButton(page, 'Delete').tap();
  await openCard(page, 'Station exit');
  await page.getByRole('radio', { name: 'Exploring' }).tap();

  await getButton(page, 'History').tap();
  const entries = page.getByText(/ · You$/);
  await expect(entries).toHaveText(['Explored · You']);
  await page.getByRole('button', { name: /^Station exit, Explored · You, \d\d:\d\d$/ }).tap();
  await chooseMenuItem(page, 'Decision log');
  await expect(entries).toHaveText(['Explored · You', 'Dropped · You']);
  await page.getByRole('radio', { name: 'Dropped' }).tap();

  await expect(entries).toHaveText(['Dropped · You']);
  await expect(page.getByText('Sell pastries')).toBeVisible();
});

test('scrolling reaches decisions beyond the first page', async ({ page, account, openApp }) => {
  const cards = Array.from({ length: 120 }, (_, index) =>
    buildCard({ title: `Idea ${index}`, y: index * 100 })
  );
  const boardId = await account.createBoard('Coffee bike', cards);
  const [oldestEdit, ...edits] = cards.map(({ recordId }) => ({
    type: 'card:upsert',
    recordId,
    fields: { status: 'dropped' },
  }));
  await account.applyOperations(boardId, [oldestEdit]);
  await account.applyOperations(boardId, edits);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Decision log');

  await expect(async () => {
    await page.getByText('Dropped · You').last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: /^Idea 0, Dropped/ })).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
