import { buildCard } from '../scripts/testAccount';
import { getCard, openBoard } from './support/canvas';
import { expect, test } from './support/fixtures';
import { enterCode, getWrongCode, requestSignInEmail } from './support/signIn';

test('a new user signs in with the code and is asked for a name once', async ({ page }) => {
  await page.goto('/');
  await enterCode(page, (await requestSignInEmail(page)).code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Owner');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByRole('heading', { name: 'Boards' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Boards' })).toBeVisible();
});

test('a wrong code is explained and can be corrected', async ({ page, account }) => {
  await page.goto('/');
  const { code } = await requestSignInEmail(page, ` ${account.email.toUpperCase()} `);

  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await enterCode(page, code);

  await expect(page.getByRole('heading', { name: 'Boards' })).toBeVisible();
});

test('a board link survives a restart and the sign-in link', async ({ page, account }) => {
  const boardId = await account.createBoard('Coffee bike', [buildCard({ title: 'Find a pitch' })]);
  await page.goto(`/boards/${boardId}`);

  await page.goto((await requestSignInEmail(page, account.email)).path);

  await expect(getCard(page, 'Find a pitch')).toBeVisible();
});

test('an expired link leads back to Sign-in', async ({ page }) => {
  await page.goto('/sign-in/expired');

  await page.getByRole('button', { name: 'Get a new link' }).tap();

  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
});

test('the app opens with cached boards while the server is unreachable', async ({
  page,
  account,
  openApp,
}) => {
  await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');
  await expect(page.getByText('Saved')).toBeVisible();

  await page.route('**/api/v1/**', route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();

  await expect(page.getByRole('button', { name: /^Coffee bike/ })).toBeVisible();
});

test('the developer tools sign in to the sample account', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Developer tools' }).tap();
  await page.getByRole('button', { name: /^Sample boards/ }).tap();

  await expect(page.getByRole('heading', { name: 'Boards' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Developer tools' })).toBeHidden();
});
