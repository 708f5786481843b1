import { randomUUID } from 'node:crypto';
import { v5 as uuid5 } from 'uuid';
import { buildCard, buildConnection, TestAccount } from '../../scripts/testAccount';
import { getButton, openBoard, openCard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

const TITLE = 'Park at the east station exit';

async function createBoard(account: TestAccount) {
  const [categoryId, cardId, questionId] = [randomUUID(), randomUUID(), randomUUID()];
  const notes = '4,000 commuters pass between 7 and 9. The nearest café is across two crossings.';
  const boardId = await account.createBoard('Coffee bike', [
    {
      type: 'category:upsert',
      recordId: categoryId,
      fields: { name: 'Location', color: '#3E8FB8', order: 0 },
    },
    buildCard({ title: TITLE, notes, categoryId, status: 'exploring', tags: ['mornings'] }, cardId),
    buildCard({ kind: 'sticky', title: 'Does the council allow it?', y: 220 }, questionId),
    buildConnection(cardId, questionId, 'depends on'),
  ]);
  const viewer = await TestAccount.create('Viewer');
  await account.addMember(boardId, viewer, 'viewer');
  const viewerId = (await viewer.api.get('/account')).data.id;
  await viewer.applyOperations(boardId, [
    { type: 'comment:add', fields: { cardId, text: 'Roadworks there until March.' } },
    {
      type: 'reaction:set',
      recordId: uuid5(`${viewerId}:🔥`, cardId),
      fields: { cardId, emoji: '🔥', isActive: true },
    },
  ]);
  return viewer;
}

test('idea card', async ({ page, account, openApp }) => {
  await createBoard(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await openCard(page, TITLE);
  await captureScreen(page, 'card');
  await getButton(page, 'Category: Location').tap();
  await captureScreen(page, 'card-category');
  await page.getByRole('radio', { name: 'Location' }).tap();
  await getButton(page, 'Card options').tap();
  await captureScreen(page, 'card-options');
  await page.keyboard.press('Escape');
  await getButton(page, 'Connections, 1').tap();
  await captureScreen(page, 'card-connections');
  await page.getByRole('button', { name: /^Does the council/ }).tap();
  await page.context().setOffline(true);
  await captureScreen(page, 'card-question-offline');
  await getButton(page, 'Answer').tap();
  await captureScreen(page, 'card-new');
});

test('idea card for a viewer', async ({ account, openDevice }) => {
  const page = await openDevice(await createBoard(account));
  await openBoard(page, 'Coffee bike');
  await openCard(page, TITLE);
  await getButton(page, 'Add a reaction').tap();
  await captureScreen(page, 'card-read-only');
});

test('idea card with the longest content', async ({ page, account, openApp }) => {
  const cardId = randomUUID();
  const title = 'Permits'.repeat(18).slice(0, 120);
  const items = ['Food hygiene', 'A street licence, which the council renews every six months'];
  const boardId = await account.createBoard('Coffee bike', [
    buildCard(
      { kind: 'checklist', title, notes: 'رخصة البيع في الشارع', tags: ['w'.repeat(40)] },
      cardId
    ),
    ...items.map((text, order) => ({
      type: 'checklistItem:upsert',
      fields: { cardId, text, order, done: order === 0 },
    })),
    ...Array.from({ length: 20 }, (_, index) => ({
      type: 'comment:add',
      fields: { cardId, text: 'Ask at the town hall first. '.repeat(1 + (index % 3)) },
    })),
  ]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await openCard(page, title);
  await page.getByLabel('Notes', { exact: true }).fill('Apply by April');
  await account.applyOperations(boardId, [
    buildCard({ kind: 'checklist', notes: 'Apply by May' }, cardId),
  ]);
  await page.getByLabel('Notes', { exact: true }).blur();
  await expect(page.getByText('Another version of the notes')).toBeVisible();
  await captureScreen(page, 'card-long');
  await getButton(page, 'Show all 20 comments').tap();
  await captureScreen(page, 'card-comments');
});

test('a comment that is restored offline', async ({ page, account, openApp }) => {
  await createBoard(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await openCard(page, TITLE);
  await getButton(page, 'Options for comment by Viewer').tap();
  await captureScreen(page, 'comment-options');
  await getButton(page, 'Delete comment').tap();
  await expect(page.getByText('Comment deleted')).toBeVisible();
  await expect(page.getByText('Saved')).toBeAttached();
  await page.context().setOffline(true);
  await getButton(page, 'Undo').last().tap();
  await page.getByText('Restoring…').scrollIntoViewIfNeeded();
  await captureScreen(page, 'comment-restoring');
});
