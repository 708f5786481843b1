import type { Card } from '../../records/types';
import type { Point, Rect } from '../geometry';

/** In clockwise order, starting with the arrow that points right. */
const ARROW_TYPES: readonly Card['shapeType'][] = ['arrow', 'arrowDown', 'arrowLeft', 'arrowUp'];
/** Fractions of the arrow's breadth. */
const SHAFT_INSET = 0.22;
const HEAD_LENGTH = 0.55;
const LABEL_MARGIN = 8;

export function isArrow({ shapeType }: Card): boolean {
  return ARROW_TYPES.includes(shapeType);
}

/** The fields of an arrow after a clockwise quarter turn about its centre. */
export function getRotatedArrowFields({ shapeType, x, y, w, h }: Card) {
  return {
    shapeType: ARROW_TYPES[(ARROW_TYPES.indexOf(shapeType) + 1) % ARROW_TYPES.length],
    x: x + (w - h) / 2,
    y: y + (h - w) / 2,
    w: h,
    h: w,
  };
}

/** In the card's own coordinates. */
export function layoutArrow({ shapeType, w, h }: Card): { outline: Point[]; labelRect: Rect } {
  const isVertical = shapeType === 'arrowDown' || shapeType === 'arrowUp';
  const isReversed = shapeType === 'arrowLeft' || shapeType === 'arrowUp';
  const [length, breadth] = isVertical ? [h, w] : [w, h];
  const headLength = Math.min(breadth * HEAD_LENGTH, length / 2);
  const shaftLength = length - headLength;
  const inset = breadth * SHAFT_INSET;

  function getPoint(distanceFromTail: number, crossOffset: number): Point {
    const mainOffset = isReversed ? length - distanceFromTail : distanceFromTail;
    return isVertical ? { x: crossOffset, y: mainOffset } : { x: mainOffset, y: crossOffset };
  }

  const labelStart = getPoint(LABEL_MARGIN, inset);
  const labelEnd = getPoint(shaftLength + headLength / 2 - LABEL_MARGIN / 2, breadth - inset);
  return {
    outline: [
      getPoint(0, inset),
      getPoint(shaftLength, inset),
      getPoint(shaftLength, 0),
      getPoint(length, breadth / 2),
      getPoint(shaftLength, breadth),
      getPoint(shaftLength, breadth - inset),
      getPoint(0, breadth - inset),
    ],
    labelRect: {
      x: Math.min(labelStart.x, labelEnd.x),
      y: Math.min(labelStart.y, labelEnd.y),
      width: Math.abs(labelEnd.x - labelStart.x),
      height: Math.abs(labelEnd.y - labelStart.y),
    },
  };
}
