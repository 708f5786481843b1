import { Skia } from '@shopify/react-native-skia';

import { containsRect, getCenter, inflateRect } from '../../src/canvas/geometry';
import type { CardContent } from '../../src/canvas/render/cardContent';
import { getDetailLevel } from '../../src/canvas/render/detailLevel';
import { type CardOptions, drawCard } from '../../src/canvas/render/drawCard';
import { drawSuggestion, measureSuggestion } from '../../src/canvas/render/drawSuggestion';
import { CARD_OVERFLOW, getMaxCardSize, measureCard } from '../../src/canvas/render/measureCard';
import type { RenderContext } from '../../src/canvas/render/renderContext';
import { darkColors, lightColors } from '../../src/design/tokens';
import {
  createChecklistItem,
  createContent,
  loadRenderContext,
  LOCATION,
  rasterize,
} from './renderSupport';

const CARD_KINDS = ['idea', 'sticky', 'checklist', 'photo', 'shape', 'cluster'] as const;

let context: RenderContext;

beforeAll(async () => {
  context = await loadRenderContext();
});

function renderCard(content: CardContent, options: Partial<CardOptions> = {}) {
  return rasterize(canvas =>
    drawCard(canvas, context, content, { detailLevel: 'full', ...options })
  );
}

describe('detail levels', () => {
  const content = createContent({ notes: 'A pitch is 25 a day.', status: 'exploring' });

  it('switches at zoom 0.6', () => {
    expect([getDetailLevel(0.59), getDetailLevel(0.6)]).toEqual(['title', 'full']);
  });

  it('shows the status only at the full level', () => {
    const countStatusPixels = (options: Partial<CardOptions>) =>
      renderCard(content, options).countColor(lightColors.warningMuted);

    expect(countStatusPixels({ detailLevel: 'full' })).toBeGreaterThan(500);
    expect(countStatusPixels({ detailLevel: 'title' })).toBe(0);
  });

  it('sets the title larger at the title level', () => {
    const fullTitle = renderCard(content).getBounds(lightColors.text);
    const enlargedTitle = renderCard(content, { detailLevel: 'title' }).getBounds(lightColors.text);

    expect(enlargedTitle.height).toBeGreaterThan(fullTitle.height * 1.5);
  });
});

describe.each(CARD_KINDS)('the fullest %s', kind => {
  const content = createContent(
    {
      kind,
      title: 'W'.repeat(120),
      notes: 'W'.repeat(5000),
      status: 'decided',
      tags: Array.from({ length: 20 }, () => 'W'.repeat(40)),
    },
    {
      category: { ...LOCATION, name: 'W'.repeat(30) },
      checklistItems: Array.from({ length: 30 }, () => createChecklistItem('W'.repeat(200), false)),
      commentCount: 1000,
    }
  );

  it('is no larger than its upper bound', () => {
    const { width, height } = measureCard(context, content);
    const maxSize = getMaxCardSize(content.card, true);

    expect(width).toBeLessThanOrEqual(maxSize.width);
    expect(height).toBeLessThanOrEqual(maxSize.height);
  });

  it.each(['full', 'title'] as const)('stays within its overflow at the %s level', detailLevel => {
    const rect = { x: 0, y: 0, ...measureCard(context, content) };
    const options = { detailLevel, showAddHandle: true, showPin: true, hasUnseenChange: true };

    const pixels = rasterize(canvas => drawCard(canvas, context, content, options), 820);

    expect(containsRect(inflateRect(rect, CARD_OVERFLOW), pixels.getBounds())).toBe(true);
  });
});

it('fills a cluster without a category with the text colour', () => {
  expect(renderCard(createContent({ kind: 'cluster' })).getColor(10, 32)).toBe(lightColors.text);
});

it('tints a cluster with its category', () => {
  const content = createContent({ kind: 'cluster' }, { category: LOCATION });

  expect(renderCard(content).getColor(10, 24)).toBe('#D8E7EB');
});

it('follows the dark theme', () => {
  const darkContext = { ...context, colors: darkColors };

  const pixels = rasterize(canvas =>
    drawCard(canvas, darkContext, createContent(), { detailLevel: 'full' })
  );

  expect(pixels.getColor(190, 28)).toBe(darkColors.surface);
});

it.each([
  ['dropped', { status: 'dropped' as const }, {}],
  ['dimmed', {}, { isDimmed: true }],
])('fades a %s card', (_name, fields, options) => {
  expect(renderCard(createContent()).countColor(lightColors.text)).toBeGreaterThan(50);
  expect(renderCard(createContent(fields), options).countColor(lightColors.text)).toBe(0);
});

it('leaves the corners of an ellipse empty', () => {
  const pixels = renderCard(createContent({ kind: 'shape', shapeType: 'ellipse', title: '' }));

  expect([pixels.getColor(8, 8), pixels.getColor(100, 50)]).toEqual([null, '#EEE9EF']);
});

it('draws a ticked box inside its touch target', () => {
  const checklistItems = [createChecklistItem('Permit', false), createChecklistItem('Van', true)];
  const content = createContent({ kind: 'checklist' }, { checklistItems });

  const target = measureCard(context, content).checkboxes[1]!;

  expect(target.itemId).toBe('Van');
  expect(containsRect(target.rect, renderCard(content).getBounds(lightColors.accent))).toBe(true);
});

it('draws the add handle inside its touch target', () => {
  const content = createContent();
  const { x, y } = getCenter(measureCard(context, content).addHandle);

  expect(renderCard(content).getColor(x + 8, y)).toBeNull();
  expect(renderCard(content, { showAddHandle: true }).getColor(x + 8, y)).toBe(lightColors.surface);
});

it('draws the comment count below the lower edge', () => {
  const pixels = renderCard(createContent({}, { commentCount: 3 }));

  expect(pixels.getColor(30, 75)).toBe(lightColors.surface);
});

it('covers a photo card with its image', () => {
  const surface = Skia.Surface.Make(8, 64)!;
  surface.getCanvas().clear(Skia.Color('#0000FF'));
  const photo = { image: surface.makeImageSnapshot() };

  const pixels = renderCard(createContent({ kind: 'photo', title: '' }), { photo });

  expect([pixels.getColor(16, 50), pixels.getColor(184, 50)]).toEqual(['#0000FF', '#0000FF']);
});

it('draws the accept button of a suggestion inside its touch target', () => {
  const suggestion = { title: 'Who buys when it rains?', notes: '', perspectiveName: 'Sceptic' };
  const { x, y } = getCenter(measureSuggestion(context, suggestion).acceptButton);

  const pixels = rasterize(canvas =>
    drawSuggestion(canvas, context, suggestion, { detailLevel: 'full', showButtons: true })
  );

  expect(pixels.getColor(x, y + 10)).toBe(lightColors.accent);
});

it('keeps an enlarged word in capitals on one line', () => {
  const content = createContent({ title: 'PROCESSES', notes: 'Two\nlines', w: 160 });

  const title = renderCard(content, { detailLevel: 'title' }).getBounds(lightColors.text);

  expect(title.height).toBeLessThan(22);
  expect(title.width).toBeGreaterThan(115);
});
