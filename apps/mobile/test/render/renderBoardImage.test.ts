import { Skia } from '@shopify/react-native-skia';

import { createFontStore } from '../../src/canvas/render/canvasFonts';
import { renderBoardImage } from '../../src/canvas/renderBoardImage';
import { lightColors } from '../../src/design/tokens';
import type { Card } from '../../src/records/types';
import { createCard, createRecords, rasterize } from './renderSupport';

const fontStore = createFontStore([]);

function renderCards(cards: Card[]) {
  return renderBoardImage({
    records: createRecords({ cards }),
    fontStore,
    colors: lightColors,
    loadPhoto: async () => null,
  });
}

it('renders a small board on paper at twice its size', async () => {
  const card = createCard({ kind: 'sticky', title: '?', x: -900, y: 500, w: 150 });

  const { base64, width, height } = await renderCards([card]);

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
  const pixels = rasterize(canvas => canvas.drawImage(image, 0, 0));
  expect([width, height]).toEqual([588, 504]);
  expect(pixels.getColor(10, 10)).toBe(lightColors.background);
  expect(pixels.getColor(300, 180)).toBe(lightColors.sticky);
});

it.each([
  ['wide', { x: 9_000_000, y: 0 }],
  ['large', { x: 50_000, y: 50_000 }],
])('scales a %s board down to the limits', async (_name, position) => {
  const { width, height } = await renderCards([
    createCard(),
    createCard({ id: 'far', ...position }),
  ]);

  expect(width).toBeLessThanOrEqual(8192);
  expect(width * height).toBeLessThanOrEqual(12_000_000);
  expect(height).toBeGreaterThan(0);
});

it('renders an empty board as blank paper', async () => {
  expect(await renderCards([])).toMatchObject({ width: 1088, height: 768 });
});
