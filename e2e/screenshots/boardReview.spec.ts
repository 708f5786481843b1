import { TestAccount } from '../../scripts/testAccount';
import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

test('categories and the decision log', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create('Owner', 'sample@example.com'));
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Categories');
  await page.getByRole('button', { name: /^Location, / }).tap();
  await captureScreen(page, 'categories');
  await getButton(page, 'Back').tap();
  await chooseMenuItem(page, 'Decision log');
  await captureScreen(page, 'decision-log');
});

test('categories and the decision log of an empty board', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Categories');
  await captureScreen(page, 'categories-empty');
  await getButton(page, 'Back').tap();
  await chooseMenuItem(page, 'Decision log');
  await page.context().setOffline(true);
  await captureScreen(page, 'decision-log-empty-offline');
});
