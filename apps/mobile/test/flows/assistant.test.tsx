import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import {
  createStationBoard,
  exhaustSuggestionQuota,
  requestSuggestion,
  STATION_TITLE,
  subscribeAccount,
} from '../../../../scripts/testAssistant';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };
const SUGGESTION = /^Suggestion: /;

let account: TestAccount;

beforeEach(async () => {
  account = await TestAccount.create();
});

async function openBoard() {
  const services = await renderApp({ account });
  await pressButton(/^Coffee bike/);
  return services;
}

async function openPicker() {
  await activateCanvasElement(new RegExp(`^Idea: ${STATION_TITLE}`));
  await pressButton('Get a perspective');
}

async function openPlanPaywall() {
  await createStationBoard(account);
  const services = await openBoard();
  await pressButton('Board menu');
  await pressButton(/^Plan draft/);
  await screen.findByRole('button', { name: /^Subscribe for/ });
  return services;
}

async function openPlan() {
  await createStationBoard(account);
  await subscribeAccount(account);
  const services = await openBoard();
  await pressButton('Board menu');
  await pressButton(/^Plan draft/);
  await pressButton('Agree and continue');
  await screen.findByText('Open gaps');
  return services;
}

it('builds a board from one sentence and two answers', async () => {
  await renderApp({ account });
  await pressButton('New board');
  await pressButton(/^Start with the assistant/);
  await typeText('Your idea', 'A coffee bike for commuters.');
  await pressButton('Next');
  await pressButton('Agree and continue');
  await typeText('Your answer', 'There is no queue.');
  await pressButton('Next');
  await screen.findByText(/Question 2 of 2/);
  await typeText('Your answer', 'They walk past me.');
  await pressButton('Build board');

  expect(await screen.findByRole('button', { name: /^Cluster: Coffee bike/ })).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Idea: There is no queue/ })).toBeTruthy();
});

it('asks before discarding a typed sentence', async () => {
  await renderApp({ account });
  await pressButton('New board');
  await pressButton(/^Start with the assistant/);
  await typeText('Your idea', 'A coffee bike for commuters.');
  await screen.findByText('28 / 300');
  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'New board' })).toBeTruthy();
});

it('shows the sceptic’s suggestion without adding a card', async () => {
  const { boardId } = await createStationBoard(account);
  await openBoard();
  await openPicker();
  await pressButton(/^Sceptic/);
  await pressButton('Agree and continue');

  expect(await screen.findByRole('button', { name: SUGGESTION })).toBeTruthy();
  expect((await account.getBoard(boardId)).cards).toHaveLength(1);
});

it('asks a custom perspective that was created in the picker', async () => {
  await createStationBoard(account);
  await openBoard();
  await openPicker();
  await pressButton('New perspective');
  await typeText('Name', 'Inspector');
  await typeText('How should Quibble think?', 'Look for hygiene risks');
  await pressButton('Save');
  await pressButton(/^Inspector/);
  await pressButton('Agree and continue');

  expect(await screen.findByRole('button', { name: /^Suggestion: Inspector/ })).toBeTruthy();
});

it('edits and deletes a custom perspective', async () => {
  await account.api.put(`/perspectives/${randomUUID()}`, { name: 'Mayor', instruction: 'Votes' });
  await renderApp({ account });
  await pressButton('Settings');
  await pressButton(/^Your perspectives/);
  await pressButton(/^Mayor/);
  await typeText('Name', 'Landlord');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Edit perspective', HIDDEN)).toBeNull());
  await pressButton(/^Landlord/);
  await pressButton('Delete perspective');

  await screen.findByText(/^Perspective deleted/);
  expect((await account.api.get('/perspectives')).data.custom).toEqual([]);
});

it('accepts a suggestion from its sheet and logs the decision', async () => {
  const { boardId, cardId } = await createStationBoard(account);
  await requestSuggestion(account, boardId, cardId);
  await openBoard();
  await activateCanvasElement(SUGGESTION);
  await pressButton('Accept');

  await waitFor(async () =>
    expect(await account.getBoard(boardId)).toMatchObject({
      connections: [{ fromCardId: cardId }],
      decisions: [{ action: 'accepted' }],
    })
  );
});

it('opens the Paywall for the eleventh free suggestion', async () => {
  await exhaustSuggestionQuota(account);
  await createStationBoard(account);
  await openBoard();
  await openPicker();
  await pressButton(/^Sceptic/);

  expect(await screen.findByText('You’ve used your 10 free suggestions.')).toBeTruthy();
});

it('says that pricing is missing, and adds the gap as a sticky', async () => {
  const { boardId } = await createStationBoard(account);
  await openBoard();
  await pressButton('Ask');
  await typeText('Ask about this board', 'What will it cost?');
  await pressButton('Send question');
  await pressButton('Agree and continue');
  await screen.findByText(/^Pricing is missing from your board/);
  await pressButton(/^Add as question/);

  await waitFor(async () =>
    expect((await account.getBoard(boardId)).cards).toContainEqual(
      expect.objectContaining({ kind: 'sticky', title: 'What are the costs and the price?' })
    )
  );
});

it('reports an answer from an earlier visit', async () => {
  const { boardId } = await createStationBoard(account);
  await account.api.post(`/boards/${boardId}/chat`, { question: 'What will it cost?' });
  await openBoard();
  await pressButton('Ask');
  await pressButton('Report answer');
  fireEvent.press((await screen.findAllByRole('radio'))[0]);
  await pressButton('Send report');

  expect(await screen.findByText('Report sent. Thank you.')).toBeTruthy();
});

it('disables chat while offline', async () => {
  await createStationBoard(account);
  const { network } = await openBoard();
  await pressButton('Ask');
  await typeText('Ask about this board', 'What will it cost?');
  network.setConnected(false);

  await screen.findByRole('button', { name: 'Send question', disabled: true });
  expect(screen.getByText('Needs a connection')).toBeTruthy();
});

it('continues to the plan after a sandbox purchase', async () => {
  const { clipboard } = await openPlanPaywall();
  await pressButton(/^Subscribe for/);
  await pressButton('Agree and continue');
  await pressButton('Copy');

  expect(await clipboard.readText()).toMatch(/\n\nOpen gaps(\n• .+)+$/);
});

it('shares the whole plan under the board’s title', async () => {
  const { shareSheet } = await openPlan();
  await pressButton('Share');

  expect(shareSheet.sharedTexts).toEqual([
    {
      title: 'Coffee bike',
      text: expect.stringMatching(/^Coffee bike\n[^]+\nOpen gaps(\n• .+)+$/),
    },
  ]);
});

it('says when the plan could not be shared', async () => {
  const { shareSheet } = await openPlan();
  jest.spyOn(shareSheet, 'shareText').mockRejectedValue(new Error('no share target'));
  await pressButton('Share');

  expect(await screen.findByText('The plan couldn’t be shared. Try again.')).toBeOnTheScreen();
});

it('continues to the plan after restoring a purchase', async () => {
  const { billing } = await openPlanPaywall();
  billing.receipt = `sandbox:yearly:${randomUUID()}`;
  await pressButton('Restore');
  await pressButton('Agree and continue');

  expect(await screen.findByText('Open gaps')).toBeTruthy();
});

it('keeps the free plan through cancelled, failed and pending purchases', async () => {
  const { billing } = await openPlanPaywall();
  const outcomes = [
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The store couldn’t complete/],
    ['pending', /waiting for approval/],
  ] as const;
  for (const [status, notice] of outcomes) {
    billing.purchaseStatus = status;
    await pressButton(/^Subscribe for/);
    await screen.findByText(notice);
  }

  expect((await account.api.get('/account')).data.plan).toBe('free');
});

it('says that the plan needs a subscription after the Paywall is closed', async () => {
  await openPlanPaywall();
  await pressButton('Close');

  expect(await screen.findByText('Comes with a subscription')).toBeOnTheScreen();
});

it('says when the store has no products', async () => {
  await createStationBoard(account);
  const { billing } = await openBoard();
  billing.products = [];
  await pressButton('Board menu');
  await pressButton(/^Plan draft/);

  expect(await screen.findByText(/^Subscriptions aren’t available/)).toBeTruthy();
});

it('shows an editor the suggestion that the owner asks for, live', async () => {
  const { boardId, cardId } = await createStationBoard(account);
  const editor = await TestAccount.create('Editor');
  await account.addMember(boardId, editor, 'editor');
  await renderApp({ account: editor });
  await pressButton(/^Coffee bike/);
  await screen.findByText('Saved');

  await requestSuggestion(account, boardId, cardId);

  expect(await screen.findByRole('button', { name: SUGGESTION })).toBeOnTheScreen();
});
