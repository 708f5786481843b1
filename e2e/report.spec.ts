import { getMessages } from '../scripts/testInbox';
import { chooseMenuItem, openBoard } from './support/canvas';
import { expect, test } from './support/fixtures';

test('a report on a board reaches the operator', async ({ page, account, openApp }) => {
  const boardId = await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');

  await chooseMenuItem(page, 'Report board');
  await page.getByRole('radio', { name: 'Spam or a scam' }).tap();
  await page.getByRole('textbox', { name: 'Details' }).fill('It links to a fake shop.');
  await page.getByRole('button', { name: 'Send report' }).tap();

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  const report = (await getMessages()).find(({ text }) => text.includes(boardId));
  expect(report?.text).toContain('It links to a fake shop.');
});
