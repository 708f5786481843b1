import fc from 'fast-check';

import { containsPoint, getCenter, isInsidePolygon, type Rect } from '../../src/canvas/geometry';
import { findHitTarget, type HitTarget } from '../../src/canvas/gestures/hitTest';

const SEED = { seed: 5 };

const coordinate = fc.integer({ min: -300, max: 300 });
const size = fc.integer({ min: 1, max: 300 });
const points = fc.record({ x: coordinate, y: coordinate });
const rects = fc.record({ x: coordinate, y: coordinate, width: size, height: size });
const zooms = fc.double({ min: 0.25, max: 3, noNaN: true });

function buildTarget(kind: HitTarget['kind'], id: string, rect: Rect): HitTarget {
  return { kind, id, rect, ownerRect: rect };
}

it('returns the topmost card that contains the point', () => {
  const property = fc.property(fc.array(rects), points, zooms, (cardRects, point, zoom) => {
    const targets = cardRects.map((rect, index) => buildTarget('card', `${index}`, rect));
    const expected = targets.filter(({ rect }) => containsPoint(rect, point)).at(-1) ?? null;
    expect(findHitTarget(targets, point, zoom)).toBe(expected);
  });
  fc.assert(property, SEED);
});

it('gives a button 44 screen points at every zoom', () => {
  const offsets = fc.double({ min: -21.9, max: 21.9, noNaN: true });
  const property = fc.property(rects, zooms, offsets, offsets, (rect, zoom, offsetX, offsetY) => {
    const button = buildTarget('addHandle', 'card', rect);
    const { x, y } = getCenter(rect);
    const point = { x: x + offsetX / zoom, y: y + offsetY / zoom };
    expect(findHitTarget([buildTarget('card', 'card', rect), button], point, zoom)).toBe(button);
  });
  fc.assert(property, SEED);
});

it('chooses the nearer of two overlapping buttons', () => {
  const targets = [0, 26].map(y =>
    buildTarget('checkbox', `${y}`, { x: 0, y, width: 44, height: 26 })
  );

  expect(findHitTarget(targets, { x: 22, y: 24 }, 1)?.id).toBe('0');
});

it('ignores a button that another card covers', () => {
  const targets = [
    buildTarget('addHandle', 'below', { x: 0, y: 0, width: 44, height: 44 }),
    buildTarget('card', 'above', { x: -50, y: -50, width: 200, height: 200 }),
  ];

  expect(findHitTarget(targets, { x: 22, y: 22 }, 1)?.id).toBe('above');
});

it('treats a rectangular lasso like its rectangle', () => {
  const property = fc.property(rects, points, (rect, corner) => {
    const [right, bottom] = [rect.x + rect.width, rect.y + rect.height];
    const polygon = [
      rect,
      { x: right, y: rect.y },
      { x: right, y: bottom },
      { x: rect.x, y: bottom },
    ];
    const point = { x: corner.x + 0.5, y: corner.y + 0.5 };
    expect(isInsidePolygon(point, polygon)).toBe(containsPoint(rect, point));
  });
  fc.assert(property, SEED);
});
