import { randomUUID } from 'node:crypto';
import { buildCard, buildConnection, TestAccount } from '../../scripts/testAccount';
import { createStationBoard, requestSuggestion } from '../../scripts/testAssistant';
import {
  addOffset,
  chooseMenuItem,
  getButton,
  getCard,
  getCenter,
  openBoard,
  startSwipe,
  waitForCameraRest,
} from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { interpolatePoints } from '../support/input';
import { captureScreen } from '../support/screenshot';
import { saveTitle } from '../support/sharedBoard';

test('sample board', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create('Owner', 'sample@example.com'));
  await openBoard(page, 'Coffee bike');
  await captureScreen(page, 'canvas-overview');

  await getButton(page, 'Board menu').tap();
  await captureScreen(page, 'canvas-menu');
  await getButton(page, 'Close').tap();

  await chooseMenuItem(page, 'Decision log');
  await captureScreen(page, 'decision-log');
});

test('dragging, drawing and going offline', async ({ page, context, account, openApp }) => {
  const [clusterId, cardId, categoryId] = [randomUUID(), randomUUID(), randomUUID()];
  const title = 'A coffee bike for the commuters at the east station exit, all year round';
  const boardId = await account.createBoard(title, [
    {
      type: 'category:upsert',
      recordId: categoryId,
      fields: { name: 'Location', color: '#3E8FB8', order: 0 },
    },
    buildCard({ kind: 'cluster', title: 'Where', categoryId, x: 40, y: -110 }, clusterId),
    buildCard({ title: 'Station exit', notes: '4,000 commuters pass by.', categoryId }, cardId),
    buildConnection(clusterId, cardId),
  ]);
  await requestSuggestion(account, boardId, cardId);
  await openApp();
  await openBoard(page, title);
  await captureScreen(page, 'canvas-suggestion');

  const center = await getCenter(getCard(page, 'Where'));
  const drag = await startSwipe(page, [center, addOffset(center, { x: 70, y: 10 })]);
  await captureScreen(page, 'canvas-drag');
  await drag.sendTouch('touchEnd');
  await waitForCameraRest(page);

  await context.setOffline(true);
  await getButton(page, 'Pen').tap();
  await page.getByRole('radio', { name: 'Red' }).tap();
  const stroke = await startSwipe(page, interpolatePoints({ x: 40, y: 110 }, { x: 240, y: 140 }));
  await captureScreen(page, 'canvas-pen');
  await stroke.sendTouch('touchEnd');
  await getButton(page, 'Pen').tap();
  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Needs a connection')).toBeVisible();
  await captureScreen(page, 'canvas-offline');
});

test('the longest suggestion', async ({ page, account, openApp }) => {
  const { boardId, cardId } = await createStationBoard(account);
  await requestSuggestion(account, boardId, cardId);
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.route('**/changes?*', async route => {
    const changes = await (await route.fetch()).json();
    const suggestions = changes.suggestions.map((suggestion: object) => ({
      ...suggestion,
      perspectiveName: 'The health inspector who has seen it all',
      title: 'Who buys a coffee when it rains? '.repeat(4).slice(0, 120),
      notes: 'Your whole week rests on five dry mornings. '.repeat(23).slice(0, 1000),
    }));
    await route.fulfill({ json: { ...changes, suggestions } });
  });
  await openApp();
  await openBoard(page, 'Coffee bike');
  await captureScreen(page, 'canvas-suggestion-long');
  await page.getByRole('button', { name: /^Suggestion: / }).tap();
  await captureScreen(page, 'suggestion-sheet-long');
});

test('blank board, shapes and selection', async ({ page, account, openApp }) => {
  await account.createBoard('Untitled');
  await openApp();
  await openBoard(page, 'Untitled');
  await captureScreen(page, 'canvas-blank');

  await getButton(page, 'Add shape').tap();
  await captureScreen(page, 'canvas-shapes');
  await getButton(page, 'Ellipse').tap();
  await saveTitle(page, 'Queue here?');
  await captureScreen(page, 'canvas-selection');
});

test('connection sheet', async ({ page, account, openApp }) => {
  const cards = [buildCard({ title: 'Station exit' }), buildCard({ title: 'Market', y: 160 })];
  const connection = buildConnection(cards[0].recordId, cards[1].recordId, 'on Saturdays');
  await account.createBoard('Coffee bike', [...cards, connection]);
  await openApp();
  await openBoard(page, 'Coffee bike');

  const { x, y } = await getCenter(getCard(page, 'Station exit'));
  await page.touchscreen.tap(x, y + 80);
  await expect(page.getByRole('textbox', { name: 'Label' })).toBeVisible();
  await captureScreen(page, 'canvas-connection');
});

test('loading, error and viewer', async ({ page, account, openApp }) => {
  const owner = await TestAccount.create();
  const boardId = await owner.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  await owner.addMember(boardId, account, 'viewer');
  let failRequests: () => void;
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route('**/changes?*', route => failure.then(() => route.fulfill({ status: 500 })));
  await page.routeWebSocket(/socket\.io/, () => {});
  await openApp();

  await page.getByRole('button', { name: /^Coffee bike/ }).tap();
  await captureScreen(page, 'canvas-loading');
  failRequests();
  await expect(page.getByText('This board didn’t open')).toBeVisible();
  await captureScreen(page, 'canvas-error');

  await page.unroute('**/changes?*');
  await page.reload();
  await openBoard(page, 'Coffee bike');
  await captureScreen(page, 'canvas-viewer');
});
