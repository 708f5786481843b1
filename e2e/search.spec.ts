import { buildCard } from '../scripts/testAccount';
import { getButton, getCard, openBoard } from './support/canvas';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike', [
    buildCard({ title: 'Station exit', tags: ['mornings'] }),
    buildCard({ title: 'Market', notes: 'Beside the café', y: 9000 }),
    buildCard({ title: 'Permit', tags: ['legal'], y: 3000 }),
    buildCard({ title: 'Insurance', tags: ['legal'], x: 600, y: 3400 }),
  ]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await getButton(page, 'Search').tap();
});

test('a search result flies to its card, offline too', async ({ page }) => {
  await page.context().setOffline(true);

  await page.getByRole('textbox', { name: 'Search this board' }).fill('CAFE');
  await getButton(page, 'Market, Beside the café').tap();

  await expect(getCard(page, 'Market')).toBeInViewport();
});

test('showing a filter’s cards brings them all into view', async ({ page }) => {
  await page.getByRole('checkbox', { name: '#legal' }).tap();

  await getButton(page, 'Show 2 cards').tap();

  await expect(getCard(page, 'Permit')).toBeInViewport();
  await expect(getCard(page, 'Insurance')).toBeInViewport();
});

test('a search that the filter leaves empty offers to search all cards', async ({ page }) => {
  await page.getByRole('checkbox', { name: '#legal' }).tap();
  await page.getByRole('textbox', { name: 'Search this board' }).fill('Market');

  await getButton(page, 'Search all cards').tap();

  await expect(page.getByRole('button', { name: /^Market/ })).toBeVisible();
});

test('a filter stays on the board until it is cleared', async ({ page }) => {
  await page.getByRole('checkbox', { name: '#mornings' }).tap();
  await getButton(page, 'Show 1 card').tap();

  const filterChip = page.getByRole('button', { name: /filter/i });
  await filterChip.tap();

  await expect(filterChip).toBeHidden();
});
