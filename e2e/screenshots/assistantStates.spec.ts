import { TestAccount } from '../../scripts/testAccount';
import {
  createStationBoard,
  requestSuggestion,
  STATION_TITLE,
  subscribeAccount,
} from '../../scripts/testAssistant';
import {
  askBoard,
  choosePerspective,
  failNextRequest,
  giveConsent,
  openInterview,
  openPerspectivePicker,
} from '../support/assistant';
import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';
import { captureScreen } from '../support/screenshot';

test('a viewer’s suggestion, plan and board screens', async ({ page, account, openApp }) => {
  const owner = await TestAccount.create();
  const { boardId, cardId } = await createStationBoard(owner, [
    { type: 'category:upsert', fields: { name: 'W'.repeat(24), color: '#3E8FB8', order: 0 } },
  ]);
  await requestSuggestion(owner, boardId, cardId);
  await owner.addMember(boardId, account, 'viewer');
  await openApp();
  await openBoard(page, 'Coffee bike');
  await page.getByRole('button', { name: /^Suggestion: / }).tap();
  await captureScreen(page, 'suggestion-read-only');
  await getButton(page, 'Close').tap();

  for (const [menuItem, name] of [
    ['Plan draft', 'plan-read-only'],
    ['Outline', 'outline-read-only'],
    ['Categories', 'categories-read-only'],
    ['Blind spots', 'coverage-read-only'],
  ]) {
    await chooseMenuItem(page, menuItem);
    await captureScreen(page, name);
    await getButton(page, 'Back').tap();
  }
});

test('a partly read board, and the chat of a new viewer', async ({ page, account, openApp }) => {
  const owner = await TestAccount.create();
  const { boardId } = await createStationBoard(owner);
  await owner.addMember(boardId, account, 'editor');
  await openApp();
  await openBoard(page, 'Coffee bike');
  await getButton(page, 'Ask').tap();
  await expect(page.getByText('5 free questions left')).toBeVisible();

  const request = await holdRequests(page, '**/api/v1/**/chat', 'POST');
  await askBoard(page, 'What will it cost?');
  await giveConsent(page);
  await captureScreen(page, 'ask-loading');
  request.release(async route => {
    const answer = await (await route.fetch()).json();
    const coverage = { readCardCount: 212, unreadCardCount: 1788, hasImages: true };
    await route.fulfill({ json: { ...answer, ...coverage } });
  });
  await expect(page.getByText('Not in the cards read')).toBeVisible();
  await captureScreen(page, 'ask-partly-read');

  const memberId = (await account.api.get('/account')).data.id;
  await owner.api.patch(`/boards/${boardId}/sharing/members/${memberId}`, { role: 'viewer' });
  await expect(page.getByText('Only editors can ask this board.')).toBeVisible();
  await captureScreen(page, 'ask-read-only');
});

test('perspective picker after a failure and offline', async ({ page, account, openApp }) => {
  await createStationBoard(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await openPerspectivePicker(page, STATION_TITLE);
  await failNextRequest(page, 'suggest');
  await choosePerspective(page, 'Investor');
  await giveConsent(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'perspective-picker-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'perspective-picker-offline');
});

test('plan draft while loading, failed and offline', async ({ page, account, openApp }) => {
  await createStationBoard(account);
  await subscribeAccount(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  const request = await holdRequests(page, '**/api/v1/**/plan', 'POST');
  await chooseMenuItem(page, 'Plan draft');
  await giveConsent(page);
  await captureScreen(page, 'plan-loading');
  request.release(route => route.fulfill({ status: 500 }));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'plan-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'plan-offline');
});

test('perspectives, paywall and interview without a server', async ({ page, openApp }) => {
  const request = await holdRequests(page, '**/api/v1/perspectives');
  await openApp();
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', { name: /^Your perspectives/ }).tap();
  await captureScreen(page, 'perspectives-loading');
  request.release(route => route.fulfill({ status: 500 }));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'perspectives-error');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Upgrade').tap();
  await page.context().setOffline(true);
  await captureScreen(page, 'paywall-offline');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();

  await page.context().setOffline(false);
  await openInterview(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'interview-offline');
});

test('paywall with no products', async ({ page, openApp }) => {
  await openApp();
  await page.goto('/?store=empty');
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Upgrade').tap();
  await expect(page.getByText(/^Subscriptions aren’t available/)).toBeVisible();
  await captureScreen(page, 'paywall-no-products');
});

test('recovery from a render error', async ({ page, account, openApp, consoleProblems }) => {
  await createStationBoard(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await page.route('**/api/v1/**/plan', route => route.fulfill({ json: { plan: {} } }));
  await chooseMenuItem(page, 'Plan draft');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureScreen(page, 'recovery-screen');
  // React logs the error that the boundary caught.
  expect(consoleProblems.splice(0)).not.toEqual([]);
});
