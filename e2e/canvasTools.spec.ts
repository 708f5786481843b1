import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildCard, buildConnection } from '../scripts/testAccount';
import {
  addOffset,
  dragCard,
  dragElement,
  getButton,
  getCard,
  getCenter,
  listSavedRecords,
  openBoard,
  swipe,
} from './support/canvas';
import { expect, test } from './support/fixtures';
import { InputDevice, type Point } from './support/input';

const LONG_PRESS_TIMEOUT_MS = 600;

function buildCardPair() {
  return [
    buildCard({ title: 'Station exit' }, randomUUID()),
    buildCard({ title: 'Market', y: 240 }, randomUUID()),
  ];
}

async function saveNewCard(page: Page, title: string) {
  const field = page.getByRole('textbox', { name: 'Title' });
  await expect(field).toBeFocused();
  await field.fill(title);
  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function holdFinger(page: Page, point: Point) {
  const input = await InputDevice.connect(page);
  await input.sendTouch('touchStart', [point]);
  // The page runs timers in order, so its long-press timer has fired once this one has.
  await page.evaluate(
    delay => new Promise(resolve => setTimeout(resolve, delay)),
    LONG_PRESS_TIMEOUT_MS
  );
  return input;
}

test('new cards land in free space, and an empty one disappears', async ({
  page,
  account,
  openApp,
}) => {
  const boardId = await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');
  await expect(page.getByText('A blank sheet')).toBeVisible();

  for (const name of ['idea', 'sticky note', 'checklist']) {
    await getButton(page, `Add ${name}`).tap();
    await saveNewCard(page, `First ${name}`);
    await getCard(page, `First ${name}`).tap({ trial: true });
  }
  await getButton(page, 'Add idea').tap();
  await saveNewCard(page, '');

  await expect
    .poll(async () =>
      (await listSavedRecords(account, boardId, 'cards')).map(card => card.title).sort()
    )
    .toEqual(['First checklist', 'First idea', 'First sticky note']);
});

test('the "+" handle adds a connected idea', async ({ page, account, openApp }) => {
  const parent = buildCard({ title: 'Station exit' }, randomUUID());
  const boardId = await account.createBoard('Coffee bike', [parent]);
  await openApp();
  await openBoard(page, 'Coffee bike');

  await getButton(page, 'Add idea connected to Station exit').tap();
  await saveNewCard(page, 'Early start');

  await expect(getCard(page, 'Early start')).toBeVisible();
  await expect
    .poll(() => listSavedRecords(account, boardId, 'connections'))
    .toMatchObject([{ fromCardId: parent.recordId }]);
});

test('a shape is added, labelled and resized', async ({ page, account, openApp }) => {
  const boardId = await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');

  await getButton(page, 'Add shape').tap();
  await getButton(page, 'Ellipse').tap();
  const label = page.getByRole('dialog').getByRole('textbox').first();
  await expect(label).toBeFocused();
  await label.fill('Queue here?');
  await getButton(page, 'Close').tap();
  await dragElement(getButton(page, 'Resize Queue here?'), { x: 40, y: 60 });

  await expect
    .poll(() => listSavedRecords(account, boardId, 'cards'))
    .toMatchObject([{ shapeType: 'ellipse', w: 220, h: 180, title: 'Queue here?' }]);
});

test('an arrow needs no label, and turns', async ({ page, account, openApp }) => {
  const boardId = await account.createBoard('Coffee bike');
  await openApp();
  await openBoard(page, 'Coffee bike');

  await getButton(page, 'Add shape').tap();
  await getButton(page, 'Arrow').tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'Turn').tap();

  await expect
    .poll(() => listSavedRecords(account, boardId, 'cards'))
    .toMatchObject([{ shapeType: 'arrowDown', w: 90, h: 180 }]);
});

test('a connection is made, labelled and deleted', async ({ page, account, openApp }) => {
  const [first, second] = buildCardPair();
  const boardId = await account.createBoard('Coffee bike', [first, second]);
  const listConnections = () => listSavedRecords(account, boardId, 'connections');
  await openApp();
  await openBoard(page, 'Coffee bike');
  const midpoint = addOffset(await getCenter(getCard(page, 'Station exit')), { x: 0, y: 120 });

  await getButton(page, 'Connect').tap();
  await expect(page.getByText('Tap two cards to connect them')).toBeVisible();
  await getCard(page, 'Station exit').tap();
  await getCard(page, 'Market').tap();
  await expect
    .poll(listConnections)
    .toMatchObject([{ fromCardId: first.recordId, toCardId: second.recordId }]);

  await page.touchscreen.tap(midpoint.x, midpoint.y);
  await page.getByRole('textbox', { name: 'Label' }).fill('on Saturdays');
  await getButton(page, 'Done').tap();
  await expect.poll(listConnections).toMatchObject([{ label: 'on Saturdays' }]);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.touchscreen.tap(midpoint.x, midpoint.y);
  await getButton(page, 'Delete connection').tap();
  await expect.poll(listConnections).toEqual([]);
});

test('dragging a "+" handle onto a card connects the two', async ({ page, account, openApp }) => {
  const [first, second] = buildCardPair();
  const boardId = await account.createBoard('Coffee bike', [first, second]);
  await openApp();
  await openBoard(page, 'Coffee bike');

  const handle = await getCenter(getButton(page, 'Add idea connected to Market'));
  await swipe(page, handle, await getCenter(getCard(page, 'Station exit')));

  await expect
    .poll(() => listSavedRecords(account, boardId, 'connections'))
    .toMatchObject([{ fromCardId: second.recordId, toCardId: first.recordId }]);
});

test('a lasso selects cards and ink, which are then edited together', async ({
  page,
  account,
  openApp,
}) => {
  const [first, second] = buildCardPair();
  const categoryId = randomUUID();
  const points = [40, 120].map(x => ({ x, y: 150, pressure: 0.5 }));
  const boardId = await account.createBoard('Coffee bike', [
    first,
    second,
    buildConnection(first.recordId, second.recordId),
    { type: 'stroke:append', fields: { points, color: 'ink', width: 5 } },
    {
      type: 'category:upsert',
      recordId: categoryId,
      fields: { name: 'Location', color: '#3E8FB8', order: 0 },
    },
  ]);
  const listCards = () => listSavedRecords(account, boardId, 'cards');
  const listStrokes = () => listSavedRecords(account, boardId, 'strokes');
  await openApp();
  await openBoard(page, 'Coffee bike');

  const input = await holdFinger(page, { x: 30, y: 170 });
  for (const [x, y] of [
    [360, 170],
    [360, 600],
    [30, 600],
  ])
    await input.sendTouch('touchMove', [{ x, y }]);
  await input.sendTouch('touchEnd');
  await expect(page.getByText('3 selected')).toBeVisible();

  await dragCard(page, 'Station exit', { x: 20, y: 30 });
  await getButton(page, 'Category').tap();
  await page.getByRole('radio', { name: 'Location' }).tap();
  await expect.poll(listCards).toMatchObject([
    { x: 20, categoryId },
    { x: 20, categoryId },
  ]);
  await expect.poll(listStrokes).toMatchObject([
    {
      points: [
        { x: 60, y: 180 },
        { x: 140, y: 180 },
      ],
    },
  ]);

  await getButton(page, 'Duplicate').tap();
  await expect.poll(listCards).toHaveLength(4);
  await expect.poll(() => listSavedRecords(account, boardId, 'connections')).toHaveLength(2);
  await getButton(page, 'Delete').tap();
  await expect.poll(listCards).toHaveLength(2);
  await expect.poll(listStrokes).toHaveLength(1);
});

test('with gravity on, a dragged card is pinned and can be unpinned', async ({
  page,
  account,
  openApp,
}) => {
  const boardId = await account.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  const listCards = () => listSavedRecords(account, boardId, 'cards');
  await openApp();
  await openBoard(page, 'Coffee bike');

  await page.getByRole('switch', { name: 'Gravity' }).tap();
  await dragCard(page, 'Station exit', { x: 0, y: -60 });
  await expect.poll(listCards).toMatchObject([{ y: -60, isPinned: true }]);

  const input = await holdFinger(page, await getCenter(getCard(page, 'Station exit')));
  await input.sendTouch('touchEnd');
  await getButton(page, 'Unpin').tap();
  await expect.poll(listCards).toMatchObject([{ isPinned: false }]);
});
