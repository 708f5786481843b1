import fc from 'fast-check';

import { intersectsRect, type Rect } from '../../src/canvas/geometry';
import { findFreeRect } from '../../src/canvas/placement/findFreeRect';

const SIZE = { width: 200, height: 130 };

function findAmong(obstacles: readonly Rect[], preferredArea: Rect | null = null): Rect {
  return findFreeRect({
    size: SIZE,
    center: { x: 0, y: 0 },
    preferredArea,
    isOccupied: area => obstacles.some(obstacle => intersectsRect(obstacle, area)),
  });
}

it('centres the card when nothing is there', () => {
  expect(findAmong([])).toEqual({ x: -100, y: -65, ...SIZE });
});

it('never overlaps an obstacle', () => {
  const coordinate = fc.integer({ min: -600, max: 600 });
  const size = fc.integer({ min: 1, max: 5000 });
  const rects = fc.record({ x: coordinate, y: coordinate, width: size, height: size });
  const property = fc.property(fc.array(rects), obstacles => {
    const rect = findAmong(obstacles);
    return obstacles.every(obstacle => !intersectsRect(obstacle, rect));
  });
  fc.assert(property, { seed: 7 });
});

it('prefers a position in view to a nearer one outside it', () => {
  const obstacle = { x: -20, y: -200, width: 40, height: 400 };

  const rect = findAmong([obstacle], { x: -110, y: -500, width: 220, height: 1000 });

  expect(Math.abs(rect.x + 100)).toBeLessThanOrEqual(10);
});
