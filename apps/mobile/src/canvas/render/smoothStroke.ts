import { getStrokePoints } from 'perfect-freehand';

import type { Stroke, StrokePoint } from '../../records/types';
import { getDistance, getDistanceToSegment } from '../geometry';
import { countCurveSegments } from './connectionCurve';
import { getCurveTolerance } from './drawLineMesh';
import type { RenderContext } from './renderContext';

const STREAMLINE = 0.3;
/** As a share of the stroke's width. Closer samples add jitter, not shape. */
const MIN_SAMPLE_SPACING = 0.5;

function interpolatePoints(from: StrokePoint, to: StrokePoint, progress: number): StrokePoint {
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
    pressure: from.pressure + (to.pressure - from.pressure) * progress,
  };
}

function removeJitter({ points, width }: Pick<Stroke, 'points' | 'width'>): StrokePoint[] {
  const samples: StrokePoint[] = [];
  getStrokePoints(points, { size: width, streamline: STREAMLINE, last: true }).forEach(
    ({ point, pressure }, index, allPoints) => {
      const sample = { x: point[0], y: point[1], pressure };
      const previous = samples[samples.length - 1];
      const isEnd = !previous || index === allPoints.length - 1;
      if (isEnd || getDistance(previous, sample) >= width * MIN_SAMPLE_SPACING) {
        samples.push(sample);
      }
    }
  );
  return samples;
}

function isSharpCorner(previous: StrokePoint, point: StrokePoint, next: StrokePoint): boolean {
  return (
    (point.x - previous.x) * (next.x - point.x) + (point.y - previous.y) * (next.y - point.y) < 0
  );
}

/** Rounds each sample with a quadratic curve between the midpoints of its two segments. */
export function smoothStroke(
  context: RenderContext,
  stroke: Pick<Stroke, 'points' | 'width'>
): StrokePoint[] {
  const smoothPoints: StrokePoint[] = [];
  removeJitter(stroke).forEach((sample, index, samples) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next || isSharpCorner(previous, sample, next)) {
      smoothPoints.push(sample);
      if (next) smoothPoints.push(interpolatePoints(sample, next, 0.5));
      return;
    }
    const start = interpolatePoints(previous, sample, 0.5);
    const end = interpolatePoints(sample, next, 0.5);
    const deviation = getDistanceToSegment(sample, start, end) / 2;
    const segmentCount = countCurveSegments(deviation, getCurveTolerance(context));
    for (let segmentNumber = 1; segmentNumber <= segmentCount; segmentNumber++) {
      const progress = segmentNumber / segmentCount;
      const from = interpolatePoints(start, sample, progress);
      smoothPoints.push(
        interpolatePoints(from, interpolatePoints(sample, end, progress), progress)
      );
    }
  });
  return smoothPoints;
}
