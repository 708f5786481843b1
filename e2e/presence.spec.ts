import type { Page } from '@playwright/test';
import { buildCard, TestAccount } from '../scripts/testAccount';
import {
  addOffset,
  getButton,
  getCard,
  getCenter,
  listSavedRecords,
  openBoard,
  startSwipe,
  swipe,
  waitForCameraRest,
} from './support/canvas';
import { expect, test as base } from './support/fixtures';
import { InputDevice, interpolatePoints } from './support/input';
import { hasColorAt } from './support/pixels';

const STROKE_COLOR = '#C8553D';
const STICKY_COLOR = '#FBE9A6';

interface SharedBoard {
  editorPage: Page;
  listRecords: (table: string) => ReturnType<typeof listSavedRecords>;
}

/** The owner, on `page`, and an editor look at the same part of one board. */
const test = base.extend<{ board: SharedBoard }>({
  board: async ({ page, account, openApp, openDevice }, use) => {
    const boardId = await account.createBoard('Coffee bike', [
      buildCard({ kind: 'sticky', title: 'Permit?', w: 150 }),
    ]);
    const editor = await TestAccount.create('Editor');
    await account.addMember(boardId, editor, 'editor');
    await openApp();
    await openBoard(page, 'Coffee bike');
    const editorPage = await openDevice(editor);
    await openBoard(editorPage, 'Coffee bike');
    await expect(getButton(editorPage, 'Go to Owner')).toBeVisible();
    await use({ editorPage, listRecords: table => listSavedRecords(account, boardId, table) });
  },
});

test(
  'a stroke appears on the editor’s screen while the owner is still drawing it',
  { tag: '@acceptance-07' },
  async ({ page, board: { editorPage, listRecords } }) => {
    const path = interpolatePoints({ x: 60, y: 220 }, { x: 320, y: 220 });
    const isStrokeVisible = () => hasColorAt(editorPage, path[2], STROKE_COLOR);
    await getButton(page, 'Pen').tap();
    await page.getByRole('radio', { name: 'Red' }).tap();
    const input = await InputDevice.connect(page);

    await input.sendPen('mousePressed', path[0], 0.8);
    for (const point of path.slice(1)) await input.sendPen('mouseMoved', point, 0.8);

    await expect.poll(isStrokeVisible).toBe(true);
    expect(await listRecords('strokes')).toEqual([]);

    await input.sendPen('mouseReleased', path.at(-1), 0);
    await expect.poll(() => listRecords('strokes')).toHaveLength(1);
    await page.close();
    await expect(getButton(editorPage, 'Go to Owner')).toBeHidden();
    await expect.poll(isStrokeVisible).toBe(true);
  }
);

test('a card and a named cursor move while another person drags', async ({
  page,
  board: { editorPage, listRecords },
}) => {
  const start = await getCenter(getCard(page, 'Permit?'));
  const end = addOffset(start, { x: 0, y: -180 });

  await startSwipe(page, interpolatePoints(start, end));

  const cardPoint = addOffset(end, { x: -40, y: -30 });
  await expect.poll(() => hasColorAt(editorPage, cardPoint, STICKY_COLOR)).toBe(true);
  const cursor = editorPage.getByTestId('cursor-Owner');
  await expect(cursor).toHaveText('Owner');
  await expect.poll(async () => Math.abs((await cursor.boundingBox()).y - end.y)).toBeLessThan(4);
  expect(await listRecords('cards')).toMatchObject([{ y: 0 }]);
});

test('tapping a person in the header jumps to them', async ({ page, board: { editorPage } }) => {
  for (let swipeIndex = 0; swipeIndex < 2; swipeIndex++) {
    await swipe(editorPage, { x: 30, y: 620 }, { x: 30, y: 160 });
    await waitForCameraRest(editorPage);
  }
  await expect(getCard(editorPage, 'Permit?')).toBeHidden();
  const start = await getCenter(getCard(page, 'Permit?'));
  await startSwipe(page, interpolatePoints(start, addOffset(start, { x: 30, y: 0 }), 2));
  await expect(editorPage.getByTestId('cursor-Owner')).toHaveCSS('opacity', '1');

  await getButton(editorPage, 'Go to Owner').tap();

  await expect(editorPage.getByTestId('cursor-Owner')).toBeInViewport();
  await expect(getCard(editorPage, 'Permit?')).toBeInViewport();
});
