import { randomUUID } from 'node:crypto';
import { buildCard, buildConnection } from '../scripts/testAccount';
import { dragCard, getButton, listSavedRecords, openBoard } from './support/canvas';
import { expect, test as base } from './support/fixtures';
import type { Point } from './support/input';

const INITIAL_POSITIONS = {
  Where: { x: 0, y: 0 },
  Market: { x: -60, y: -620 },
  Station: { x: 120, y: 640 },
  Loose: { x: 300, y: -420 },
};

type Positions = Record<keyof typeof INITIAL_POSITIONS, Point>;

/** Opens a board with a cluster; `getPositions` returns the saved positions by title. */
const test = base.extend<{ getPositions: () => Promise<Positions> }>({
  getPositions: async ({ page, account, openApp }, use) => {
    const cards = Object.entries(INITIAL_POSITIONS).map(([title, position], index) =>
      buildCard({ title, kind: index === 0 ? 'cluster' : 'idea', ...position }, randomUUID())
    );
    const [clusterId, marketId, stationId] = cards.map(card => card.recordId);
    const boardId = await account.createBoard('Coffee bike', [
      ...cards,
      buildConnection(clusterId, marketId),
      buildConnection(clusterId, stationId),
    ]);
    await openApp();
    await openBoard(page, 'Coffee bike');
    await use(async () => {
      const savedCards = await listSavedRecords(account, boardId, 'cards');
      return Object.fromEntries(
        savedCards.map(({ title, x, y }) => [title, { x, y }])
      ) as Positions;
    });
  },
});

function getLongestLink({ Where, Market, Station }: Positions) {
  return Math.max(...[Market, Station].map(({ x, y }) => Math.hypot(x - Where.x, y - Where.y)));
}

test('gravity pulls connected cards to their cluster, and one undo restores the layout', async ({
  page,
  getPositions,
}) => {
  const gravitySwitch = page.getByRole('switch', { name: 'Gravity' });
  await gravitySwitch.tap();

  await expect.poll(async () => getLongestLink(await getPositions())).toBeLessThan(200);
  const { Where, Loose } = INITIAL_POSITIONS;
  expect(await getPositions()).toMatchObject({ Where, Loose });

  await getButton(page, 'Undo').tap();

  await expect.poll(getPositions).toEqual(INITIAL_POSITIONS);
  await expect(gravitySwitch).not.toBeChecked();
});

test('cards follow a dragged cluster only while gravity is on', async ({ page, getPositions }) => {
  await dragCard(page, 'Where', { x: -40, y: 0 });
  await expect.poll(async () => (await getPositions()).Where.x).toBeLessThan(0);
  const { Market, Station } = INITIAL_POSITIONS;
  expect(await getPositions()).toMatchObject({ Market, Station });

  await page.getByRole('switch', { name: 'Gravity' }).tap();
  await expect.poll(async () => getLongestLink(await getPositions())).toBeLessThan(200);
  await dragCard(page, 'Where', { x: 0, y: 170 });

  await expect.poll(async () => (await getPositions()).Market.y).toBeGreaterThan(100);
});
