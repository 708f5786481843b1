import {
  createStationBoard,
  exhaustSuggestionQuota,
  requestSuggestion,
  STATION_TITLE,
} from '../scripts/testAssistant';
import {
  askBoard,
  choosePerspective,
  failNextRequest,
  giveConsent,
  openInterview,
  openPerspectivePicker,
} from './support/assistant';
import {
  chooseMenuItem,
  getButton,
  getCard,
  listSavedRecords,
  openBoard,
  waitForCameraRest,
} from './support/canvas';
import { expect, test } from './support/fixtures';

const SENTENCE = 'A coffee bike for commuters in my town.';
const SUGGESTION = { name: /^Suggestion: / };

test('a question’s answer field takes the focus', async ({ page, openApp }) => {
  await openApp();
  await openInterview(page);
  await page.getByRole('textbox', { name: 'Your idea' }).fill(SENTENCE);
  await getButton(page, 'Next').tap();
  await giveConsent(page);

  await expect(page.getByLabel('Your answer')).toBeFocused();
});

test(
  'one sentence and two answers become a board',
  { tag: '@acceptance-02' },
  async ({ page, account, openApp }) => {
    await openApp();
    await openInterview(page);
    await page.getByRole('textbox', { name: 'Your idea' }).fill(SENTENCE);
    await getButton(page, 'Next').tap();
    await giveConsent(page);
    await page.getByLabel('Your answer').fill('There is no queue.');
    await getButton(page, 'Next').tap();
    await expect(page.getByText('Question 2 of 2')).toBeVisible();
    await page.getByLabel('Your answer').fill('They walk past me.');
    await getButton(page, 'Build board').tap();

    await expect(page.getByRole('button', { name: /^Cluster: Coffee bike/ })).toBeVisible();
    await expect(getCard(page, 'There is no queue')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Sticky note: / })).toHaveCount(4);
    const { data } = await account.api.get('/boards');
    const { board, categories, connections } = await account.getBoard(data.boards[0].id);
    expect([board.gravityOn, categories.length, connections.length]).toEqual([false, 4, 16]);
  }
);

test('a failed draft opens blank with the sentence as a card', async ({ page, openApp }) => {
  await openApp();
  await failNextRequest(page, 'build');
  await openInterview(page);
  await page.getByRole('textbox', { name: 'Your idea' }).fill(SENTENCE);
  await getButton(page, 'Next').tap();
  await giveConsent(page);
  await getButton(page, 'Skip this one').tap();
  await getButton(page, 'Build board').tap();
  await getButton(page, 'Open blank with my sentence as a card').tap();

  await expect(getCard(page, SENTENCE)).toBeVisible();
});

test(
  'the sceptic adds a suggestion and leaves the board unchanged',
  { tag: '@acceptance-03' },
  async ({ page, account, openApp }) => {
    const { boardId } = await createStationBoard(account);
    const { cards } = await account.getBoard(boardId);
    await openApp();
    await openBoard(page, 'Coffee bike');
    await openPerspectivePicker(page, STATION_TITLE);
    await choosePerspective(page, 'Sceptic');
    await giveConsent(page);

    await expect(page.getByRole('button', SUGGESTION)).toBeInViewport({ ratio: 1 });
    await expect(getCard(page, STATION_TITLE)).toBeInViewport();
    expect(await account.getBoard(boardId)).toMatchObject({
      cards,
      connections: [],
      suggestions: [{ state: 'pending', perspectiveName: 'Sceptic' }],
    });
  }
);

test(
  'accepting a suggestion connects a card and logs the decision',
  { tag: '@acceptance-04' },
  async ({ page, account, openApp }) => {
    const { boardId, cardId } = await createStationBoard(account);
    await requestSuggestion(account, boardId, cardId);
    const [suggestion] = await listSavedRecords(account, boardId, 'suggestions');
    await openApp();
    await openBoard(page, 'Coffee bike');
    await page.getByRole('button', { name: /^Accept suggestion: / }).tap();

    await expect(getCard(page, suggestion.title)).toBeVisible();
    await expect
      .poll(() => listSavedRecords(account, boardId, 'connections'))
      .toMatchObject([{ fromCardId: cardId, toCardId: suggestion.id }]);
    await chooseMenuItem(page, 'Decision log');
    await expect(page.getByRole('button', { name: /Accepted.*Sceptic.*\d\d:\d\d/ })).toBeVisible();
  }
);

test(
  'the eleventh free suggestion opens the Paywall and sends no request',
  { tag: '@acceptance-05' },
  async ({ page, account, openApp }) => {
    await exhaustSuggestionQuota(account);
    await createStationBoard(account);
    const requestUrls: string[] = [];
    page.on('request', request => requestUrls.push(request.url()));
    await openApp();
    await openBoard(page, 'Coffee bike');
    await openPerspectivePicker(page, STATION_TITLE);
    await choosePerspective(page, 'Sceptic');

    await expect(page.getByText('You’ve used your 10 free suggestions.')).toBeVisible();
    expect(requestUrls.filter(url => url.endsWith('/suggest'))).toEqual([]);

    await page.getByRole('button', { name: /^Subscribe for/ }).tap();
    await giveConsent(page);
    await expect(page.getByRole('button', SUGGESTION)).toBeVisible();
  }
);

test(
  'a board without pricing says that pricing is missing',
  { tag: '@acceptance-06' },
  async ({ page, account, openApp }) => {
    await createStationBoard(account);
    await openApp();
    await openBoard(page, 'Coffee bike');
    await getButton(page, 'Ask').tap();
    await askBoard(page, 'What will it cost?');
    await giveConsent(page);

    await expect(page.getByText(/^Pricing is missing from your board/)).toBeVisible();
    await expect(page.getByText('Not on your board')).toBeVisible();
    await expect(page.getByText('4 free questions left')).toBeVisible();

    await page.getByRole('button', { name: /^Add as question/ }).tap();
    await page.getByRole('button', { name: /^Show on board/ }).tap();
    await expect(getCard(page, 'What are the costs and the price?')).toBeInViewport();
  }
);

test('a retried answer cites a card, which is tappable', async ({ page, account, openApp }) => {
  await createStationBoard(account);
  await openApp();
  await failNextRequest(page, 'chat');
  await openBoard(page, 'Coffee bike');
  await getButton(page, 'Ask').tap();
  await askBoard(page, 'How many commuters are there?');
  await giveConsent(page);
  await getButton(page, 'Try again').tap();
  await getButton(page, `Show card: ${STATION_TITLE}`).tap();

  await waitForCameraRest(page);
  await expect(getCard(page, STATION_TITLE)).toBeInViewport();
});

test(
  'a sandbox purchase continues to a plan that ends with "Open gaps"',
  { tag: '@acceptance-11' },
  async ({ page, account, openApp }) => {
    await createStationBoard(account);
    await openApp();
    await openBoard(page, 'Coffee bike');
    await chooseMenuItem(page, 'Plan draft');
    await expect(page.getByRole('heading', { name: 'Keep the argument going' })).toBeVisible();
    await page.getByRole('radio', { name: /^Monthly/ }).tap();
    await getButton(page, 'Subscribe for $5.99 a month').tap();
    await giveConsent(page);

    await expect(getButton(page, 'Copy')).toBeVisible();
    await expect(page.getByRole('heading').last()).toHaveText('Open gaps');
  }
);
