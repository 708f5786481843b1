import { randomUUID } from 'node:crypto';
import { buildCard, TestAccount } from '../scripts/testAccount';
import { requestSuggestion } from '../scripts/testAssistant';
import {
  addOffset,
  dragCard,
  listSavedRecords,
  getButton,
  getCard,
  getCenter,
  getZoomButton,
  openBoard,
  pinch,
  startSwipe,
  swipe,
  waitForCameraRest,
} from './support/canvas';
import { expect, test } from './support/fixtures';
import { interpolatePoints } from './support/input';

test(
  'zooming in shows notes, tags and status',
  { tag: '@acceptance-09' },
  async ({ page, account, openApp }) => {
    const fields = {
      title: 'Station exit',
      notes: 'Busy at eight',
      status: 'exploring',
      tags: ['mornings'],
    };
    await account.createBoard('Coffee bike', [buildCard(fields)]);
    await openApp();
    await openBoard(page, 'Coffee bike');
    const card = getCard(page, 'Station exit');
    const center = await getCenter(card);
    const { width, height } = await card.boundingBox();

    await pinch(page, center, 0.4);
    await expect(getZoomButton(page)).toContainText('40%');
    await expect(card).toHaveAccessibleName('Idea: Station exit');

    await pinch(page, center, 1.5 / 0.4);
    await expect(getZoomButton(page)).toContainText('150%');
    await expect(card).toHaveAccessibleName(
      'Idea: Station exit. Busy at eight. Exploring. #mornings'
    );
    const box = await card.boundingBox();
    expect([box.width, box.height]).toEqual([
      expect.closeTo(width * 1.5, 0),
      expect.closeTo(height * 1.5, 0),
    ]);
    expect(await getCenter(card)).toEqual({
      x: expect.closeTo(center.x, 0),
      y: expect.closeTo(center.y, 0),
    });
  }
);

test('the camera returns to content, and is restored after a restart', async ({
  page,
  account,
  openApp,
}) => {
  await account.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  await openApp();
  await openBoard(page, 'Coffee bike');

  await swipe(page, { x: 380, y: 200 }, { x: 10, y: 200 });
  await expect(getCard(page, 'Station exit')).toBeHidden();
  await getButton(page, 'Back to content').tap();
  await pinch(page, await getCenter(getCard(page, 'Station exit')), 4);
  await expect(getZoomButton(page)).toContainText('300%');

  await page.reload();
  await openBoard(page, 'Coffee bike');
  await expect(getZoomButton(page)).toContainText('300%');
  await getZoomButton(page).tap();
  await expect(getZoomButton(page)).toContainText('100%');
});

test('a drag moves a card as one undo step', async ({ page, account, openApp }) => {
  const boardId = await account.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  const getSavedCard = async () => (await account.getBoard(boardId)).cards[0];
  await openApp();
  await openBoard(page, 'Coffee bike');

  await dragCard(page, 'Station exit', { x: 30, y: -120 });
  await expect.poll(getSavedCard).toMatchObject({ x: 30, y: -120, isPinned: false });
  await getButton(page, 'Undo').tap();
  await expect.poll(getSavedCard).toMatchObject({ x: 0, y: 0 });
  await getButton(page, 'Redo').tap();
  await expect.poll(getSavedCard).toMatchObject({ x: 30, y: -120 });
});

test('dragging to the edge pans the board', async ({ page, account, openApp }) => {
  const boardId = await account.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  const start = await getCenter(getCard(page, 'Station exit'));

  const input = await startSwipe(page, interpolatePoints(start, { x: 389, y: start.y }, 3));
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 12; frameIndex++)
      await new Promise(requestAnimationFrame);
  });
  await input.sendTouch('touchEnd');

  await expect
    .poll(async () => (await account.getBoard(boardId)).cards[0].x)
    .toBeGreaterThan(389 - start.x + 20);
});

test('a second finger turns a starting drag into a pinch', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  const start = await getCenter(getCard(page, 'Station exit'));
  const first = addOffset(start, { x: -20, y: 0 });

  const input = await startSwipe(page, [start, first]);
  await input.sendTouch('touchStart', [first, addOffset(first, { x: 80, y: 0 })]);
  await input.sendTouch('touchMove', [first, addOffset(first, { x: 160, y: 0 })]);
  await input.sendTouch('touchEnd');

  await waitForCameraRest(page);
  await expect(getZoomButton(page)).toContainText('200%');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a checklist item ticks on the canvas', async ({ page, account, openApp }) => {
  const cardId = randomUUID();
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ kind: 'checklist', title: 'Permits' }, cardId),
    ...['Hygiene', 'Insurance'].map((text, order) => ({
      type: 'checklistItem:upsert',
      fields: { cardId, text, order },
    })),
  ]);
  await openApp();
  await openBoard(page, 'Coffee bike');

  await page.getByRole('checkbox', { name: 'Insurance' }).tap();

  await expect(page.getByRole('checkbox', { name: 'Insurance' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Hygiene' })).not.toBeChecked();
  await expect
    .poll(async () => (await account.getBoard(boardId)).checklistItems)
    .toContainEqual(expect.objectContaining({ text: 'Insurance', done: true }));
});

test('a suggestion is read, dismissed and accepted on the canvas', async ({
  page,
  account,
  openApp,
}) => {
  const cardId = randomUUID();
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ title: 'Station exit' }, cardId),
  ]);
  const dismissedTitle = await requestSuggestion(account, boardId, cardId);
  await openApp();
  await openBoard(page, 'Coffee bike');

  await getButton(page, `Suggestion: ${dismissedTitle}`).tap();
  await expect(page.getByRole('dialog')).toContainText(dismissedTitle);
  await getButton(page, 'Close').tap();
  await getButton(page, `Dismiss suggestion: ${dismissedTitle}`).tap();
  await expect
    .poll(() => listSavedRecords(account, boardId, 'decisions'))
    .toMatchObject([{ action: 'dropped' }]);

  const acceptedTitle = await requestSuggestion(account, boardId, cardId);
  await getButton(page, `Accept suggestion: ${acceptedTitle}`).tap();
  await expect(getCard(page, acceptedTitle)).toBeVisible();
  await expect
    .poll(() => listSavedRecords(account, boardId, 'connections'))
    .toMatchObject([{ fromCardId: cardId }]);
});

test('a viewer has no tools and no handles', async ({ page, account, openApp }) => {
  const owner = await TestAccount.create();
  const boardId = await owner.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  await owner.addMember(boardId, account, 'viewer');
  await openApp();
  await openBoard(page, 'Coffee bike');

  await expect(page.getByText('View only · tap a card to comment')).toBeVisible();
  await expect(getCard(page, 'Station exit')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add|Undo|Ask)/ })).toHaveCount(0);
});
