import { sortForBatching } from '../../src/canvas/scene/drawOrder';

function listDrawOrder(positions: Record<string, [x: number, y: number]>): string[] {
  const cards = Object.entries(positions).map(([id, [x, y]]) => ({
    id,
    rect: { x, y, width: 100, height: 50 },
  }));
  return sortForBatching(cards).map(({ id }) => id);
}

it('draws separate cards column by column, from the bottom right', () => {
  expect(
    listDrawOrder({
      topLeft: [0, 0],
      bottomRight: [200, 100],
      bottomLeft: [0, 100],
      topRight: [200, 0],
    })
  ).toEqual(['bottomRight', 'topRight', 'bottomLeft', 'topLeft']);
});

it('keeps the order of cards that overlap', () => {
  expect(
    listDrawOrder({ lowest: [90, 0], separate: [40, 300], middle: [0, 10], highest: [180, 20] })
  ).toEqual(['separate', 'lowest', 'middle', 'highest']);
});
