import type { Page } from '@playwright/test';
import { TestAccount } from '../scripts/testAccount';
import { expect, test } from './support/fixtures';
import { enterCode, requestSignInEmail } from './support/signIn';

const DARK_TEXT_COLOR = 'rgb(239, 237, 228)';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

test('a new name is saved', async ({ page, account, openApp }) => {
  await openApp();
  await tapButton(page, 'Settings');

  await tapButton(page, /^Owner/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Renamed');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Renamed/ })).toBeVisible();
  expect((await account.api.get('/account')).data.displayName).toBe('Renamed');
});

test('reminders and their frequency are saved', async ({ page, account, openApp }) => {
  await openApp();
  await tapButton(page, 'Settings');

  await page.getByRole('switch', { name: 'Reminders' }).tap();
  await tapButton(page, 'How often, Weekly');
  await page.getByRole('radio', { name: 'Daily' }).tap();

  await expect(page.getByRole('button', { name: 'How often, Daily' })).toBeVisible();
  expect((await account.api.get('/account')).data).toMatchObject({
    remindersOn: true,
    reminderEveryDays: 1,
  });
});

test('the dark appearance survives a restart', async ({ page, openApp }) => {
  await openApp();
  await tapButton(page, 'Settings');

  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_TEXT_COLOR);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Boards' })).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('the next account sees nothing of one that signed out', async ({ page, account, openApp }) => {
  const nextAccount = await TestAccount.create('Editor');
  await account.createBoard('Coffee bike');
  await openApp();
  await expect(page.getByRole('button', { name: /^Coffee bike/ })).toBeVisible();

  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');
  await page
    .getByRole('dialog', { name: 'Sign out?' })
    .getByRole('button', { name: 'Sign out' })
    .tap();
  await enterCode(page, (await requestSignInEmail(page, nextAccount.email)).code);

  await expect(page.getByRole('heading', { name: 'Start your first idea' })).toBeVisible();
  await expect(account.api.get('/account')).rejects.toMatchObject({ status: 401 });
});

test('deleting the account returns to Sign-in', async ({ page, account, openApp }) => {
  await openApp();
  await tapButton(page, 'Settings');

  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(account.api.get('/account')).rejects.toMatchObject({ status: 401 });
});
