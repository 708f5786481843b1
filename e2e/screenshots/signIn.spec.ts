import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';
import { enterCode, getWrongCode, requestSignInEmail } from '../support/signIn';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Holt' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('textbox', { name: 'Email address' }).fill('owner@');
  await page.getByRole('button', { name: 'Email me a sign-in link' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  const { code } = await requestSignInEmail(page);
  await captureScreen(page, 'sign-in-code');

  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await enterCode(page, code);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await captureScreen(page, 'sign-in-name');
});

test('expired link and developer tools', async ({ page }) => {
  await page.goto('/sign-in/expired');
  await expect(page.getByRole('heading', { name: 'That link has expired' })).toBeVisible();
  await captureScreen(page, 'sign-in-link-expired');

  await page.getByRole('button', { name: 'Get a new link' }).tap();
  await requestSignInEmail(page);
  await page.getByRole('button', { name: 'Developer tools' }).tap();
  await expect(page.getByRole('button', { name: /^Open link/ }).first()).toBeVisible();
  await captureScreen(page, 'developer-tools');
});

test('recovery', async ({ page, account, consoleProblems }) => {
  await page.addInitScript(
    token => localStorage.setItem('holt.sessionToken', token),
    account.token
  );
  await page.route('**/api/v1/account', route => route.fulfill({ status: 500 }));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  // React logs the error that the boundary caught.
  expect(consoleProblems.splice(0)).toHaveLength(1);
  await captureScreen(page, 'recovery');
});
