import { TestAccount } from '../../scripts/testAccount';
import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

test('categories and blind spots', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create('Owner', 'sample@example.com'));
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Categories');
  await page.getByRole('button', { name: /^Location, / }).tap();
  await captureScreen(page, 'categories');
  await getButton(page, 'Back').tap();
  await chooseMenuItem(page, 'Blind spots');
  await captureScreen(page, 'coverage');
  await page.context().setOffline(true);
  await page.getByText('Decided, never challenged').scrollIntoViewIfNeeded();
  await captureScreen(page, 'coverage-offline');
});

test('categories, decision log and blind spots of an empty board', async ({
  page,
  account,
  openApp,
}) => {
  await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Categories');
  await captureScreen(page, 'categories-empty');
  await getButton(page, 'Back').tap();
  await chooseMenuItem(page, 'Blind spots');
  await captureScreen(page, 'coverage-empty');
  await getButton(page, 'Back').tap();
  await chooseMenuItem(page, 'Decision log');
  await page.context().setOffline(true);
  await captureScreen(page, 'decision-log-empty-offline');
});
