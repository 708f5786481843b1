import { getLabelPlacement } from '../../src/canvas/presence/cursorLabel';

const VIEWPORT = { width: 400, height: 800 };

it('leaves the name beside the arrow where it fits', () => {
  expect(getLabelPlacement({ x: 100, y: 100 }, 80, VIEWPORT).shiftX).toBe(0);
});

it('moves the name left at the right edge', () => {
  expect(getLabelPlacement({ x: 390, y: 100 }, 80, VIEWPORT).shiftX).toBe(-86);
});

it('hides the name while the tip is off screen', () => {
  expect(getLabelPlacement({ x: -30, y: 100 }, 80, VIEWPORT).isVisible).toBe(false);
});
