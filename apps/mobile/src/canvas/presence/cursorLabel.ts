import { spacing } from '../../design/tokens';
import { containsPoint, type Point, type Size } from '../geometry';

/** The horizontal distance from the arrow's tip to the name. */
export const LABEL_OFFSET = spacing.md;
const EDGE_MARGIN = spacing.xs;

export interface LabelPlacement {
  isVisible: boolean;
  /** Zero or negative; keeps the name inside the viewport's right edge. */
  shiftX: number;
}

/** `tip` is in screen coordinates. The name is hidden while the tip is off screen. */
export function getLabelPlacement(
  tip: Point,
  labelWidth: number,
  { width, height }: Size
): LabelPlacement {
  'worklet';
  return {
    isVisible: containsPoint({ x: 0, y: 0, width, height }, tip),
    shiftX: Math.min(0, width - EDGE_MARGIN - (tip.x + LABEL_OFFSET + labelWidth)),
  };
}
