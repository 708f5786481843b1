import { TestAccount } from '../../scripts/testAccount';
import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';
import { captureScreen } from '../support/screenshot';
import { openShare } from '../support/sharing';

test('share as the owner', async ({ page, context, account, openApp }) => {
  const boardId = await account.createBoard('Coffee bike');
  await account.addMember(
    boardId,
    await TestAccount.create('Member', 'member@example.com'),
    'viewer'
  );
  await account.api.post(`/boards/${boardId}/sharing/invitations`, {
    email: 'guest@example.com',
    role: 'editor',
  });
  await openApp();
  await openShare(page, 'Coffee bike');
  await expect(getButton(page, 'Share link')).toBeVisible();
  await captureScreen(page, 'share');

  await page.getByRole('textbox', { name: 'Email address' }).fill('guest@');
  await getButton(page, 'Send invitation').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'share-invitation-error');
  await page.getByRole('textbox', { name: 'Email address' }).fill('visitor@example.com');
  await getButton(page, 'Send invitation').tap();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'share-invitation-sent');

  await getButton(page, 'Role of Member: Viewer').tap();
  await captureScreen(page, 'share-role-menu');
  await getButton(page, 'Remove from board').tap();
  await page.getByRole('dialog', { name: 'Remove Member?' }).getByText('Remove from board').tap();
  await expect(getButton(page, 'Turn link off')).toBeVisible();
  await captureScreen(page, 'share-link-offer');
  await getButton(page, 'Keep it on').tap();

  await context.setOffline(true);
  await expect(getButton(page, 'Send invitation')).toBeDisabled();
  await captureScreen(page, 'share-offline');
});

test('share while loading and failed', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');
  const request = await holdRequests(page, '**/api/v1/**/sharing');
  await chooseMenuItem(page, 'Share');
  await captureScreen(page, 'share-loading');
  request.release(route => route.fulfill({ status: 500 }));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'share-error');
});

test('people and joining as a member', async ({ openDevice }) => {
  const viewer = await TestAccount.create('Viewer');
  const owner = await TestAccount.create('Owner with a name that is rather long');
  await owner.addMember(await owner.createBoard('Coffee bike'), viewer, 'viewer');
  const page = await openDevice(viewer);
  await openShare(page, 'Coffee bike');
  await captureScreen(page, 'share-member');

  const request = await holdRequests(page, '**/api/v1/join', 'POST');
  await page.goto('/join/unknown');
  await expect(page.getByText('Opening the board')).toBeVisible();
  await captureScreen(page, 'join-loading');
  request.release(route => route.continue());
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await captureScreen(page, 'join-refused');
  await getButton(page, 'Try another link').tap();
  await getButton(page, 'Join board').tap();
  await captureScreen(page, 'join-form');
});

test('the page that a browser shows for a link', async ({ page }) => {
  await page.goto(`${process.env.TEST_SERVER_URL}/join/token`);
  await captureScreen(page, 'join-browser-page');
});
