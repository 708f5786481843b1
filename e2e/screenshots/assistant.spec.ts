import { buildCard } from '../../scripts/testAccount';
import { createStationBoard, STATION_TITLE } from '../../scripts/testAssistant';
import {
  askBoard,
  choosePerspective,
  failNextRequest,
  giveConsent,
  openInterview,
  openPerspectivePicker,
} from '../support/assistant';
import { chooseMenuItem, getButton, openBoard, waitForCameraRest } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

const buildExtraCards = () => [
  buildCard({ title: 'Rent the bike before buying', status: 'decided', y: -160 }),
  buildCard({ title: 'Saturday market', status: 'exploring', x: 230 }),
  buildCard({ kind: 'sticky', title: 'Does the council allow trading here?', x: 230, y: -180 }),
];

test('draft interview', async ({ page, openApp }) => {
  await openApp();
  await openInterview(page);
  await captureScreen(page, 'interview-sentence');
  await page
    .getByRole('textbox', { name: 'Your idea' })
    .fill('A coffee bike for commuters in my town.');
  await getButton(page, 'Next').tap();
  await captureScreen(page, 'assistant-consent');
  await giveConsent(page);
  await page.getByLabel('Your answer').fill('Because I’m at the exit, and there’s no queue.');
  await captureScreen(page, 'interview-question');
  await getButton(page, 'Next').tap();
  await page.getByLabel('Your answer').fill('They walk right past me. I’ll hand out free cups.');

  await page.route('**/draft/build', () => undefined);
  await getButton(page, 'Build board').tap();
  await captureScreen(page, 'interview-building');
  await getButton(page, 'Cancel').tap();
  await page.unroute('**/draft/build');
  await failNextRequest(page, 'build');
  await getButton(page, 'Build board').tap();
  await captureScreen(page, 'interview-failed');
  await getButton(page, 'Try again').tap();
  await waitForCameraRest(page);
  // The cards assemble after the screen transition, which outlasts the usual wait.
  await page.waitForTimeout(1500);
  await captureScreen(page, 'interview-board');
});

test('perspectives', async ({ page, context, account, openApp }) => {
  await createStationBoard(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await openPerspectivePicker(page, STATION_TITLE);
  await getButton(page, 'New perspective').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Health inspector');
  await page.getByRole('textbox', { name: /^How should/ }).fill('Look for hygiene risks');
  await captureScreen(page, 'perspective-editor');
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'perspective-picker');
  await choosePerspective(page, 'Sceptic');
  await giveConsent(page);
  await expect(page.getByRole('button', { name: /^Suggestion: / })).toBeVisible();
  await captureScreen(page, 'suggestion-on-canvas');
  await page.getByRole('button', { name: /^Suggestion: / }).tap();
  await captureScreen(page, 'suggestion-sheet');

  await page.reload();
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', { name: /^Your perspectives/ }).tap();
  await captureScreen(page, 'perspectives');
  await context.setOffline(true);
  await captureScreen(page, 'perspectives-offline');
});

test('ask board', async ({ page, context, account, openApp }) => {
  await createStationBoard(account, buildExtraCards());
  await openApp();
  await openBoard(page, 'Coffee bike');
  await getButton(page, 'Ask').tap();
  await captureScreen(page, 'ask-empty');
  await askBoard(page, 'Where should I start selling?');
  await giveConsent(page);
  await expect(page.getByText('4 free questions left')).toBeVisible();
  await askBoard(page, 'What will it cost?');
  await expect(page.getByText('3 free questions left')).toBeVisible();
  await captureScreen(page, 'ask-answers');
  await failNextRequest(page, 'chat');
  await askBoard(page, 'Who else does this?');
  await captureScreen(page, 'ask-failed');
  await context.setOffline(true);
  await captureScreen(page, 'ask-offline');
});

test('paywall and plan draft', async ({ page, account, openApp }) => {
  const { boardId } = await createStationBoard(account, buildExtraCards());
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Plan draft');
  await expect(page.getByRole('button', { name: /^Subscribe for/ })).toBeVisible();
  await captureScreen(page, 'paywall');
  await getButton(page, 'Close').tap();
  await captureScreen(page, 'plan-unsubscribed');
  await getButton(page, 'Draft the plan').tap();
  await page.route('**/billing/receipts', route => route.abort(), { times: 1 });
  await page.getByRole('button', { name: /^Subscribe for/ }).tap();
  await expect(getButton(page, 'Confirm purchase')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'paywall-unconfirmed');
  await getButton(page, 'Confirm purchase').tap();
  await getButton(page, 'Not now').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'plan-empty');
  await getButton(page, 'Draft the plan').tap();
  await giveConsent(page);
  await expect(getButton(page, 'Copy')).toBeVisible();
  await captureScreen(page, 'plan');
  await account.applyOperations(boardId, [buildCard({ title: 'Ten-cup card', y: 300 })]);
  await expect(getButton(page, 'Update')).toBeVisible();
  await captureScreen(page, 'plan-outdated');
  await page.context().grantPermissions(['clipboard-write']);
  await getButton(page, 'Copy').tap();
  await captureScreen(page, 'plan-copied');
});
