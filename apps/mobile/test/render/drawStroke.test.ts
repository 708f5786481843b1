import { containsRect } from '../../src/canvas/geometry';
import type { DetailLevel } from '../../src/canvas/render/detailLevel';
import {
  drawStroke,
  getStrokeBounds,
  type StrokeContent,
} from '../../src/canvas/render/drawStroke';
import type { RenderContext } from '../../src/canvas/render/renderContext';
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
