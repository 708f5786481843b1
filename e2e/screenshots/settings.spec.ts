import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).tap();
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('settings', async ({ page, context, account, openApp }) => {
  await account.createBoard('Coffee bike');
  await openApp();
  await expect(page.getByRole('button', { name: 'Remind me' })).toBeVisible();
  await captureScreen(page, 'reminder-offer');

  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('switch', { name: 'Reminders' }).tap();
  await expect(page.getByRole('button', { name: /^How often/ })).toBeVisible();
  await captureScreen(page, 'settings');

  await captureSheet(page, /^Owner/, 'settings-name');
  await captureSheet(page, /^How often/, 'settings-frequency');
  await captureSheet(page, 'Sign out', 'settings-sign-out');
  await captureSheet(page, 'Delete account', 'settings-delete-account');

  await context.setOffline(true);
  await page.getByText('Needs a connection to change your account.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
});

test('settings of a subscriber with a long name', async ({ page, account, openApp }) => {
  await account.api.patch('/account', { displayName: 'W'.repeat(40), remindersOn: true });
  await account.api.post('/billing/receipts', { receipt: `sandbox:yearly:${randomUUID()}` });
  await openApp();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await expect(page.getByRole('link', { name: 'Manage subscription' })).toBeVisible();
  await captureScreen(page, 'settings-subscriber');
});

test('a refused account deletion', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, 'Settings').tap();
  await page.route('**/api/v1/account', route => route.abort());
  await getButton(page, 'Delete account').tap();
  await getButton(page, 'Delete my account').tap();
  await expect(page.getByText('Needs a connection. Try again')).toBeInViewport();
  await captureScreen(page, 'settings-delete-account-error');
});

test('report', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Report board');
  await page.getByRole('radio', { name: 'Spam or a scam' }).tap();
  await captureScreen(page, 'report');

  await page.route('**/api/v1/reports', route => route.abort());
  await page.getByRole('button', { name: 'Send report' }).tap();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
  await captureScreen(page, 'report-error');
});
