import { buildCard } from '../scripts/testAccount';
import {
  drawStroke,
  getButton,
  getCard,
  getCenter,
  getZoomButton,
  listSavedRecords,
  openBoard,
  pinch,
  swipe,
} from './support/canvas';
import { expect, test as base } from './support/fixtures';
import { InputDevice, interpolatePoints } from './support/input';

const LINE_START = { x: 60, y: 200 };
const LINE_END = { x: 300, y: 200 };

/** Opens a board with the pen active; `listStrokes` returns what the server has saved. */
const test = base.extend<{ listStrokes: () => ReturnType<typeof listSavedRecords> }>({
  listStrokes: [
    async ({ page, account, openApp }, use) => {
      const boardId = await account.createBoard('Sketch', [buildCard({ title: 'Marker' })]);
      await openApp();
      await openBoard(page, 'Sketch');
      await getButton(page, 'Pen').tap();
      await use(() => listSavedRecords(account, boardId, 'strokes'));
    },
    { auto: true },
  ],
});

test('a finger draws in the chosen colour and width, dots included', async ({
  page,
  listStrokes,
}) => {
  await page.getByRole('radio', { name: 'Red' }).tap();
  await getButton(page, 'Pen width: Medium').tap();

  await drawStroke(page, LINE_START, LINE_END);
  await page.touchscreen.tap(200, 260);

  await expect
    .poll(async () =>
      (await listStrokes()).map(({ color, width, points }) => [color, width, points.length]).sort()
    )
    .toEqual([
      ['#C8553D', 10, 1],
      ['#C8553D', 10, 9],
    ]);
});

test('two fingers navigate without leaving or removing a stroke', async ({ page, listStrokes }) => {
  await drawStroke(page, LINE_START, LINE_END);
  await pinch(page, { x: 190, y: 200 }, 0.5);
  await page.getByRole('switch', { name: 'Eraser' }).tap();
  await pinch(page, { x: 190, y: 200 }, 4);

  await getButton(page, 'Pen').tap();
  await expect(getZoomButton(page)).toContainText('200%');
  await expect(page.getByText('Saved')).toBeVisible();
  expect(await listStrokes()).toHaveLength(1);
});

test('the eraser removes the strokes it crosses as one undo step', async ({
  page,
  listStrokes,
}) => {
  for (const y of [160, 200, 560]) await drawStroke(page, { x: 60, y }, { x: 300, y });
  await expect.poll(listStrokes).toHaveLength(3);

  await page.getByRole('switch', { name: 'Eraser' }).tap();
  await swipe(page, { x: 100, y: 120 }, { x: 100, y: 260 });
  await expect.poll(listStrokes).toHaveLength(1);

  await getButton(page, 'Undo').tap();
  await expect.poll(listStrokes).toHaveLength(3);
});

test('a stylus records pressure, and fingers then only pan', async ({ page, listStrokes }) => {
  const input = await InputDevice.connect(page);
  const cardCenter = await getCenter(getCard(page, 'Marker'));

  await input.sendPen('mousePressed', LINE_START, 0.25);
  await input.sendPen('mouseMoved', { x: 180, y: 200 }, 0.5);
  await input.sendPen('mouseMoved', LINE_END, 0.75);
  await input.sendPen('mouseReleased', LINE_END, 0);
  await expect(page.getByText('Stylus draws · fingers move')).toBeVisible();
  await swipe(page, cardCenter, { x: cardCenter.x, y: cardCenter.y + 12 });

  expect((await getCenter(getCard(page, 'Marker'))).y).toBeGreaterThan(cardCenter.y + 10);
  await expect
    .poll(listStrokes)
    .toMatchObject([{ points: [{ pressure: 0.25 }, { pressure: 0.5 }, { pressure: 0.75 }] }]);
});

test('fingers draw beside the stylus once the palette allows it', async ({ page, listStrokes }) => {
  const input = await InputDevice.connect(page);
  const path = interpolatePoints(LINE_START, LINE_END, 4);
  await input.drawWithPen(path);
  await page.getByRole('switch', { name: 'Draw with a finger' }).tap();

  await input.drawWithPen(path);
  await input.dragFingers(path);

  await expect.poll(listStrokes).toHaveLength(3);
});

test('a stylus on the paper draws without a tool, and turns the pen on', async ({
  page,
  listStrokes,
}) => {
  await getButton(page, 'Pen').tap();
  await expect(page.getByLabel('Pen palette')).toBeHidden();

  await (await InputDevice.connect(page)).drawWithPen(interpolatePoints(LINE_START, LINE_END, 4));

  await expect.poll(listStrokes).toHaveLength(1);
  await expect(page.getByLabel('Pen palette')).toBeVisible();
});

test('the stylus hint gives way to the drawing', async ({ page }) => {
  const hint = page.getByText('Stylus draws · fingers move');

  await (await InputDevice.connect(page)).drawWithPen([LINE_START, LINE_END]);

  await expect(hint).toBeVisible();
  await expect(hint).toBeHidden();
});

test('a palm during a pen stroke neither draws nor moves the view', async ({
  page,
  listStrokes,
}) => {
  const input = await InputDevice.connect(page);
  const cardCenter = await getCenter(getCard(page, 'Marker'));
  const [start, ...path] = interpolatePoints(LINE_START, LINE_END, 4);

  await input.sendPen('mousePressed', start);
  await input.sendTouch('touchStart', [{ x: 280, y: 520 }]);
  for (const [index, point] of path.entries()) {
    await input.sendPen('mouseMoved', point);
    await input.sendTouch('touchMove', [{ x: 280, y: 540 + index * 10 }]);
  }
  await input.sendPen('mouseReleased', LINE_END, 0);
  await input.sendTouch('touchMove', [{ x: 200, y: 480 }]);
  await input.sendTouch('touchEnd');

  await expect.poll(listStrokes).toHaveLength(1);
  const [{ points }] = await listStrokes();
  expect(points.map(({ x }) => x - points[0].x)).toEqual([0, 60, 120, 180, 240]);
  expect(new Set(points.map(({ y }) => y)).size).toBe(1);
  expect(await getCenter(getCard(page, 'Marker'))).toEqual(cardCenter);
});
