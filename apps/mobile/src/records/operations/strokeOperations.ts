import { LIMITS } from '../../api/generated/limits';
import type { OperationDraft, Point, Stroke } from '../types';

export type StrokeFields = Pick<Stroke, 'points' | 'color' | 'width'>;

/** A stroke over the point limit becomes several, each starting at the end of the previous one. */
export function buildStrokeAppend(
  { points, color, width }: StrokeFields,
  generateId: () => string
): OperationDraft[] {
  const operations: OperationDraft[] = [];
  let start = 0;
  do {
    operations.push({
      type: 'stroke:append',
      recordId: generateId(),
      fields: { points: points.slice(start, start + LIMITS.maxPointsPerStroke), color, width },
    });
    start += LIMITS.maxPointsPerStroke - 1;
  } while (start < points.length - 1);
  return operations;
}

export function buildStrokeDelete(strokeId: string): OperationDraft {
  return { type: 'stroke:delete', recordId: strokeId, fields: {} };
}

export function buildStrokeCopy(stroke: Stroke, copyId: string, offset: Point): OperationDraft {
  const points = stroke.points.map(({ x, y, pressure }) => ({
    x: x + offset.x,
    y: y + offset.y,
    pressure,
  }));
  return {
    type: 'stroke:append',
    recordId: copyId,
    fields: { points, color: stroke.color, width: stroke.width },
  };
}

/** A stroke's points never change, so a move deletes the stroke and appends a copy. */
export function buildStrokeMove(stroke: Stroke, copyId: string, offset: Point): OperationDraft[] {
  return [buildStrokeDelete(stroke.id), buildStrokeCopy(stroke, copyId, offset)];
}
