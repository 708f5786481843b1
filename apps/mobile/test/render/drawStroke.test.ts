import { containsRect, subtractPoints } from '../../src/canvas/geometry';
import type { DetailLevel } from '../../src/canvas/render/detailLevel';
import {
  drawStroke,
  getStrokeBounds,
  type StrokeContent,
} from '../../src/canvas/render/drawStroke';
import type { RenderContext } from '../../src/canvas/render/renderContext';
import { smoothStroke } from '../../src/canvas/render/smoothStroke';
import { darkColors } from '../../src/design/tokens';
import { loadRenderContext, rasterize } from './renderSupport';

let context: RenderContext;

beforeAll(async () => {
  context = await loadRenderContext();
});

function createLine(pressure: number, width = 10): StrokeContent {
  const points = Array.from({ length: 21 }, (_, index) => ({ x: index * 10, y: 50.5, pressure }));
  return { points, width, color: '#C8553D' };
}

function renderStroke(stroke: StrokeContent, detailLevel: DetailLevel = 'full') {
  return rasterize(canvas => drawStroke(canvas, context, stroke, detailLevel));
}

describe.each(['full', 'title'] as const)('at the %s level', detailLevel => {
  it('shows a dot', () => {
    const dot = { points: [{ x: 20.5, y: 20.5, pressure: 0 }], width: 2, color: '#C8553D' };

    expect(renderStroke(dot, detailLevel).getColor(20, 20)).toBe('#C8553D');
  });

  it('shows a thin stroke drawn without pressure', () => {
    expect(renderStroke(createLine(0, 2), detailLevel).getColor(100, 50)).toBe('#C8553D');
  });

  it('keeps the corner of a stroke, within its bounds', () => {
    const points = Array.from({ length: 41 }, (_, index) => ({
      x: index * 5,
      y: 100 - Math.abs(index - 20) * 5,
      pressure: 1,
    }));
    const stroke = { points, width: 10, color: '#C8553D' };

    const pixels = renderStroke(stroke, detailLevel);

    expect(pixels.getColor(100, 98)).toBe('#C8553D');
    expect(containsRect(getStrokeBounds(stroke), pixels.getBounds('#C8553D'))).toBe(true);
  });
});

it('rounds the ends of a stroke', () => {
  const pixels = renderStroke(createLine(0.5, 40));

  expect([pixels.getColor(217, 50), pixels.getColor(217, 67)]).toEqual(['#C8553D', null]);
});

it('curves between samples that are far apart', () => {
  const points = [0, 1, 2, 3, 4, 5, 6].map(index => ({
    x: 150 + 140 * Math.cos((index * Math.PI) / 3),
    y: 150 + 140 * Math.sin((index * Math.PI) / 3),
    pressure: 0.5,
  }));

  const linePoints = smoothStroke(context, { points, width: 4 });

  const angles = linePoints.slice(1).map((point, index) => {
    const { x, y } = subtractPoints(point, linePoints[index] ?? point);
    return Math.atan2(y, x);
  });
  const turnCosines = angles.map((angle, index) => Math.cos(angle - (angles[index - 1] ?? angle)));
  expect(Math.min(...turnCosines)).toBeGreaterThan(0.98);
});

it('draws all of a wide scribble that needs more vertices than one mesh can index', () => {
  const points = Array.from({ length: 2000 }, (_, index) => ({
    x: index / 8,
    y: index % 2 === 0 ? 50 : 150,
    pressure: 1,
  }));

  const pixels = renderStroke({ points, width: 40, color: '#C8553D' });

  expect([pixels.getColor(0, 100), pixels.getColor(270, 100)]).toEqual(['#C8553D', '#C8553D']);
});

it('keeps the edge of a magnified stroke sharp', () => {
  const pixels = rasterize(canvas => {
    canvas.scale(3, 3);
    drawStroke(canvas, { ...context, pixelsPerUnit: 3 }, createLine(0.5), 'full');
  });

  expect([pixels.getBounds().height, pixels.getBounds('#C8553D').height]).toEqual([30, 28]);
});

it('widens with pressure', () => {
  const getThickness = (pressure: number) => renderStroke(createLine(pressure)).getBounds().height;

  expect(getThickness(1)).toBeGreaterThan(getThickness(0.2) * 2);
});

it('draws the default colour in the text colour of the theme', () => {
  const darkContext = { ...context, colors: darkColors };
  const stroke = { ...createLine(0.5), color: 'ink' };

  const pixels = rasterize(canvas => drawStroke(canvas, darkContext, stroke, 'full'));

  expect(pixels.getColor(100, 50)).toBe(darkColors.text);
});
