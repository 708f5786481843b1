import { layoutMiniature } from '../../src/boards/miniatureLayout';

function buildCard(id: string, x: number, y: number) {
  return { id, kind: 'idea', x, y, w: 200, h: 100, color: null } as const;
}

const EMPTY_MINIATURE = { cards: [], connections: [], strokes: [] };

it('draws nothing for an empty board', () => {
  expect(layoutMiniature(EMPTY_MINIATURE)).toEqual({ cards: [], connectionPath: '', strokes: [] });
});

it('centres a single card without enlarging it to fill the tile', () => {
  const { cards } = layoutMiniature({ ...EMPTY_MINIATURE, cards: [buildCard('a', 5000, -300)] });

  expect(cards[0]?.rect).toEqual({ x: 60, y: 43, width: 40, height: 20 });
});

it('keeps distant cards visible inside the tile', () => {
  const { cards } = layoutMiniature({
    ...EMPTY_MINIATURE,
    cards: [buildCard('a', 0, 0), buildCard('b', 141_800, 0)],
  });

  expect(cards.map(({ rect }) => [Math.round(rect.x), rect.width])).toEqual([
    [9, 3],
    [151, 3],
  ]);
});

it('draws a one-point stroke as a dot in the centre', () => {
  const { strokes } = layoutMiniature({
    ...EMPTY_MINIATURE,
    strokes: [{ points: [[7, 7]], color: 'ink' }],
  });

  expect(strokes).toEqual([{ path: 'M80.0 53.0l0 0', color: 'ink' }]);
});
