import fc from 'fast-check';

import { containsPoint } from '../../src/canvas/geometry';
import { getConnectionCurve } from '../../src/canvas/render/connectionCurve';
import { drawClusterBackground } from '../../src/canvas/render/drawClusterBackground';
import { drawConnection } from '../../src/canvas/render/drawConnection';
import type { RenderContext } from '../../src/canvas/render/renderContext';
import { lightColors } from '../../src/design/tokens';
import { loadRenderContext, rasterize } from './renderSupport';

const from = { x: 0, y: 0.5, width: 60, height: 60 };
const to = { x: 240, y: 0.5, width: 60, height: 60 };

let context: RenderContext;

beforeAll(async () => {
  context = await loadRenderContext();
});

it('draws a line in the given colour between two cards', () => {
  const connection = { from, to, color: '#3E8FB8', label: null };

  const pixels = rasterize(canvas => drawConnection(canvas, context, connection, 'full'));

  expect(pixels.getColor(150, 30)).toBe('#3E8FB8');
});

it.each([
  ['full', lightColors.surface],
  ['title', null],
] as const)('at the %s level, colours the label area %s', (detailLevel, expectedColor) => {
  const connection = { from, to, color: null, label: 'needs' };

  const pixels = rasterize(canvas => drawConnection(canvas, context, connection, detailLevel));

  expect(pixels.getColor(150, 22)).toBe(expectedColor);
});

it('starts and ends a curve under its cards, wherever they are', () => {
  const coordinate = fc.integer({ min: -500, max: 500 });
  const length = fc.integer({ min: 1, max: 400 });
  const rect = fc.record({ x: coordinate, y: coordinate, width: length, height: length });
  fc.assert(
    fc.property(rect, rect, (first, second) => {
      const { start, end } = getConnectionCurve(first, second);
      return containsPoint(first, start) && containsPoint(second, end);
    }),
    { seed: 1, examples: [[from, from]] }
  );
});

it('draws a rounded background behind and between the cards of a cluster', () => {
  const pixels = rasterize(canvas => drawClusterBackground(canvas, context, [from, to], '#3E8FB8'));

  expect(pixels.getColor(150, 30)).not.toBeNull();
  expect(pixels.getColor(-40, -40)).toBeNull();
});
