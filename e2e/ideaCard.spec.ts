import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildCard, TestAccount, type TestOperation } from '../scripts/testAccount';
import {
  getButton,
  getCard,
  getCenter,
  listSavedRecords,
  openBoard,
  openCard,
  swipe,
} from './support/canvas';
import { expect, test as base } from './support/fixtures';

const TITLE = 'Station exit';

const test = base.extend<{
  cardId: string;
  /** Opens a card on a new board, and returns the board's id. */
  openNewCard: (fields?: Record<string, unknown>, operations?: TestOperation[]) => Promise<string>;
}>({
  cardId: ({}, use) => use(randomUUID()),
  openNewCard: ({ page, account, openApp, cardId }, use) =>
    use(async (fields = {}, operations = []) => {
      const card = buildCard({ title: TITLE, ...fields }, cardId);
      const boardId = await account.createBoard('Coffee bike', [card, ...operations]);
      await openApp();
      await openBoard(page, 'Coffee bike');
      await openCard(page, TITLE);
      return boardId;
    }),
});

async function closeSheet(page: Page) {
  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('dismissing the card saves everything typed', async ({ page, account, openNewCard }) => {
  const boardId = await openNewCard();

  await page.getByLabel('Title').fill('East exit');
  await page.getByLabel('Notes', { exact: true }).fill('Busy at eight');
  await page.getByRole('radio', { name: 'Exploring' }).tap();
  await getButton(page, 'Add tag').tap();
  await page.getByLabel('New tag').fill('#mornings');
  await page.touchscreen.tap(195, 4);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(() => listSavedRecords(account, boardId, 'cards'))
    .toMatchObject([
      { title: 'East exit', notes: 'Busy at eight', status: 'exploring', tags: ['mornings'] },
    ]);
});

test('five checklist items are typed in a row', async ({ page, account, openNewCard }) => {
  const texts = ['Hygiene', 'Insurance', 'Licence', 'Gas', 'Water'];
  const boardId = await openNewCard({ kind: 'checklist' });

  await page.getByLabel('Add an item').tap();
  for (const text of texts) await page.keyboard.type(`${text}\n`);

  await expect(page.getByLabel('Add an item')).toBeFocused();
  await expect
    .poll(async () => {
      const items: { order: number; text: string }[] = await listSavedRecords(
        account,
        boardId,
        'checklistItems'
      );
      return items.sort((first, second) => first.order - second.order).map(item => item.text);
    })
    .toEqual(texts);
});

test('the focused input stays in view when the sheet gets shorter', async ({
  page,
  openNewCard,
}) => {
  await openNewCard();
  const composer = page.getByLabel('Add a comment');
  await composer.tap();

  // What a keyboard leaves of a 320 × 568 phone.
  await page.setViewportSize({ width: 320, height: 308 });

  await expect(composer).toBeInViewport({ ratio: 0.99 });
});

test('an answer decides its question unless left empty', async ({ page, account, openNewCard }) => {
  const boardId = await openNewCard({ kind: 'sticky' });

  await getButton(page, 'Answer').tap();
  await expect(page.getByPlaceholder('What’s the idea?')).toBeFocused();
  await closeSheet(page);
  await expect(getCard(page, 'Untitled')).toBeHidden();
  await openCard(page, TITLE);
  await getButton(page, 'Answer').tap();
  await page.getByPlaceholder('What’s the idea?').fill('The east one');
  await closeSheet(page);

  await expect
    .poll(async () => {
      const cards = await listSavedRecords(account, boardId, 'cards');
      return cards.map(({ title, status }: Record<string, string>) => `${title}: ${status}`).sort();
    })
    .toEqual(['Station exit: decided', 'The east one: open']);
  expect(await listSavedRecords(account, boardId, 'connections')).toHaveLength(1);
});

test('a deleted card comes back from the notice', async ({ page, openNewCard }) => {
  await openNewCard();

  await getButton(page, 'Delete').tap();
  await expect(getCard(page, TITLE)).toBeHidden();
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).tap();

  await expect(getCard(page, TITLE)).toBeVisible();
});

test('overwritten notes are offered as another version', async ({
  page,
  account,
  cardId,
  openNewCard,
}) => {
  const boardId = await openNewCard();
  const notes = page.getByLabel('Notes', { exact: true });

  await notes.fill('Typed here');
  await account.applyOperations(boardId, [buildCard({ notes: 'Typed elsewhere' }, cardId)]);
  await expect(page.getByLabel(/Typed elsewhere/)).toBeAttached();
  await expect(notes).toHaveValue('Typed here');
  await notes.fill('Typed here, later');
  await notes.blur();
  await getButton(page, 'Use this version').tap();

  await expect(notes).toHaveValue('Typed elsewhere');
});

test('a swipe scrolls a long card, and closes it from the top', async ({ page, openNewCard }) => {
  await openNewCard({ notes: 'A line of notes\n'.repeat(22) });
  // Measured on the fixed header, since measuring an element inside the content can scroll it.
  const { y: headerY } = await getCenter(getButton(page, 'Close'));
  const composer = page.getByLabel('Add a comment');
  await expect(composer).not.toBeInViewport();

  await swipe(page, { x: 230, y: 700 }, { x: 230, y: 300 });
  await expect(composer).toBeInViewport();
  await closeSheet(page);
  await openCard(page, TITLE);
  await getButton(page, 'Close').tap({ trial: true });
  await swipe(page, { x: 230, y: headerY }, { x: 230, y: headerY + 600 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('1,000 comments open as a short list', async ({ page, cardId, openNewCard }) => {
  const comments = Array.from({ length: 1000 }, (_, index) => ({
    type: 'comment:add',
    fields: { cardId, text: `Remark ${index}` },
  }));
  await openNewCard({}, comments);
  await expect(page.getByText(/^Remark/)).toHaveCount(3);

  await getButton(page, 'Show all 1,000 comments').tap();
  await page.getByRole('dialog', { name: 'Comments' }).getByLabel('Add a comment').fill('Latest');
  await getButton(page, 'Send comment').tap();

  await expect(page.getByText('Latest', { exact: true })).toBeInViewport();
  expect(await page.getByText(/^Remark/).count()).toBeLessThan(150);
});

test('a viewer reacts and comments, and the owner deletes the comment', async ({
  page,
  account,
  openNewCard,
  openDevice,
}) => {
  const boardId = await openNewCard();
  const viewer = await TestAccount.create('Viewer');
  await account.addMember(boardId, viewer, 'viewer');
  const viewerPage = await openDevice(viewer);
  await openBoard(viewerPage, 'Coffee bike');
  await openCard(viewerPage, TITLE);
  await expect(viewerPage.getByRole('textbox')).toHaveCount(1);

  await getButton(viewerPage, 'Add a reaction').tap();
  await getButton(viewerPage, 'React with 🔥').tap();
  await viewerPage.getByLabel('Add a comment').fill('Roadworks until March');
  await getButton(viewerPage, 'Send comment').tap();
  await expect(page.getByRole('checkbox', { name: '🔥 1' })).not.toBeChecked();
  await getButton(page, 'Options for comment by Viewer').tap();
  await getButton(page, 'Delete comment').tap();

  await expect(viewerPage.getByText('Roadworks until March')).toBeHidden();
});

test('the keyboard’s Done key finishes a new card', async ({ page, account, openApp }) => {
  await account.createBoard('Novel');
  await openApp();
  await openBoard(page, 'Novel');
  await getButton(page, 'Add idea').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('The ferryman knows');

  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getCard(page, 'The ferryman knows')).toBeVisible();
});

test('one tap closes a checklist whose last item is being typed', async ({
  page,
  account,
  openApp,
}) => {
  await account.createBoard('Novel');
  await openApp();
  await openBoard(page, 'Novel');
  await getButton(page, 'Add checklist').tap();
  await page.getByRole('textbox', { name: 'Add an item' }).fill('The storm');

  await getButton(page, 'Close').tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('checkbox', { name: 'The storm' })).toBeVisible();
});

test('a tap on the row below a typed item starts the next item', async ({
  page,
  account,
  openApp,
}) => {
  await account.createBoard('Novel');
  await openApp();
  await openBoard(page, 'Novel');
  await getButton(page, 'Add checklist').tap();
  await page.getByRole('textbox', { name: 'Add an item' }).fill('The first letter');

  await page.getByRole('textbox', { name: 'Add another item' }).tap();
  await page.keyboard.type('The storm\n');

  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveCount(2);
});
