import fc from 'fast-check';

import { EMPTY_FILTER } from '../../src/canvas/filterSlice';
import { drawMovingLayers, drawMovingLinks } from '../../src/canvas/layers/drawMovingItems';
import type { RenderContext } from '../../src/canvas/render/renderContext';
import { BoardLayout } from '../../src/canvas/scene/BoardLayout';
import { buildFrame, type FrameOptions } from '../../src/canvas/scene/buildFrame';
import { MotionTracker } from '../../src/canvas/scene/MotionTracker';
import { PictureCache } from '../../src/canvas/scene/PictureCache';
import { SceneIndex } from '../../src/canvas/scene/SceneIndex';
import { EMPTY_SELECTION } from '../../src/canvas/tools/editorSlice';
import { lightColors } from '../../src/design/tokens';
import { putRecords } from '../../src/records/recordTable';
import type { BoardRecords } from '../../src/records/types';
import {
  createCard,
  createConnection,
  createRecords,
  loadRenderContext,
  LOCATION,
  rasterize,
} from '../render/renderSupport';

const REGION = { x: -50, y: -50, width: 400, height: 400 };

let context: RenderContext;

beforeAll(async () => {
  context = await loadRenderContext();
});

function buildTestFrame(records: BoardRecords, options: Partial<FrameOptions> = {}) {
  return buildFrame(new BoardLayout(records, context), new PictureCache(), {
    region: REGION,
    zoom: 1,
    detailLevel: 'full',
    canEdit: false,
    editor: { tool: 'select', selection: EMPTY_SELECTION, selectedConnectionId: null },
    filter: EMPTY_FILTER,
    motions: new MotionTracker().getMotions(),
    hiddenStrokeIds: new Set(),
    strokeSequenceNumber: 0,
    hasUnseenChange: () => false,
    getPhoto: () => ({ image: null }),
    ...options,
  });
}

function createMotions(draggedCardId: string) {
  const tracker = new MotionTracker();
  tracker.drags.set('drag', { cardIds: [draggedCardId], strokeIds: [] });
  return tracker.getMotions();
}

it('indexes a changed board as it would index it from scratch', () => {
  const ids = fc.constantFrom('a', 'b', 'c', 'd', 'e');
  const coordinate = fc.integer({ min: -900, max: 900 });
  const kind = fc.constantFrom('idea' as const, 'cluster' as const);
  const cards = fc.uniqueArray(fc.record({ id: ids, kind, x: coordinate, y: coordinate }), {
    selector: card => card.id,
  });
  const pairs = fc.array(fc.tuple(ids, ids).filter(([from, to]) => from !== to));
  const boards = fc.tuple(cards, pairs).map(([cardFields, idPairs]) =>
    createRecords({
      cards: cardFields.map(createCard),
      connections: idPairs.map(([from, to]) => createConnection(from, to)),
    })
  );
  const listEntries = (index: SceneIndex) =>
    index
      .listItems()
      .map(item => [`${item.kind}:${item.id}`, item] as const)
      .sort();

  const property = fc.property(boards, boards, (before, after) => {
    const index = new SceneIndex(before);
    index.update(after);
    expect(listEntries(index)).toEqual(listEntries(new SceneIndex(after)));
  });
  fc.assert(property, { seed: 11 });
});

it('publishes only the cards in the region', () => {
  const cards = [createCard({ id: 'near' }), createCard({ id: 'far', x: 5000 })];

  const { hitTargets } = buildTestFrame(createRecords({ cards }));

  expect(hitTargets.map(({ id }) => id)).toEqual(['near']);
});

it('dims the cards that the filter excludes', () => {
  const cards = [createCard({ id: 'match', tags: ['rain'] }), createCard({ id: 'other', y: 200 })];

  const frame = buildTestFrame(createRecords({ cards }), {
    filter: { ...EMPTY_FILTER, tags: ['rain'] },
  });

  const pixels = rasterize(canvas => canvas.drawPicture(frame.foreground));
  expect(pixels.getColor(190, 25)).toBe(lightColors.surface);
  expect(pixels.getColor(190, 225)).toBe('#F9F6EE');
});

it('draws a dragged card and its connection at the drag offset', () => {
  const cards = [createCard({ id: 'fixed' }), createCard({ id: 'dragged', x: 5000 })];
  const records = createRecords({ cards, connections: [createConnection('fixed', 'dragged')] });
  const motionState = { dragOffsets: { drag: { x: -5000, y: 200 } }, transitionProgress: 1 };

  const frame = buildTestFrame(records, { motions: createMotions('dragged') });

  const pixels = rasterize(canvas => {
    canvas.drawPicture(frame.background);
    drawMovingLinks(canvas, frame, motionState);
    drawMovingLayers(canvas, frame, motionState);
  });
  expect(pixels.getColor(190, 225)).toBe(lightColors.surface);
  expect(pixels.getColor(100, 125)).not.toBeNull();
  expect(pixels.getColor(300, 25)).toBeNull();
});

it('animates a move from its old position, unless the card is being dragged', () => {
  const createBoard = (x: number) =>
    createRecords({ cards: ['moved', 'dragged'].map(id => createCard({ id, x })) });
  const tracker = new MotionTracker();
  tracker.drags.set('drag', { cardIds: ['dragged'], strokeIds: [] });

  tracker.startTransitions(createBoard(0), createBoard(80), REGION);
  tracker.drags.clear();

  expect([...tracker.getMotions().cards]).toEqual([
    ['moved', { kind: 'move', startOffset: { x: -80, y: 0 } }],
  ]);
});

it('keeps the label on the connection of a dragged card', () => {
  const cards = [createCard({ id: 'fixed' }), createCard({ id: 'dragged', y: 100 })];
  const connections = [{ ...createConnection('fixed', 'dragged'), label: 'depends on' }];
  const motionState = { dragOffsets: { drag: { x: 0, y: 150 } }, transitionProgress: 1 };

  const frame = buildTestFrame(createRecords({ cards, connections }), {
    motions: createMotions('dragged'),
  });

  const pixels = rasterize(canvas => drawMovingLinks(canvas, frame, motionState));
  expect(pixels.getColor(120, 153)).not.toBeNull();
});

it('draws an assembling card smaller, between the origin and its position', () => {
  const records = createRecords({ cards: [createCard({ id: 'card' })] });
  const item = new BoardLayout(records, context).getCard('card');
  const tracker = new MotionTracker();
  tracker.startAssembly(item ? [item] : [], { x: 200, y: 200 });

  const frame = buildTestFrame(records, { motions: tracker.getMotions() });

  const pixels = rasterize(canvas =>
    drawMovingLayers(canvas, frame, { dragOffsets: {}, transitionProgress: 0.5 })
  );
  expect([pixels.getColor(100, 25), pixels.getColor(190, 114)]).toEqual([
    null,
    lightColors.surface,
  ]);
});

it('recolours a connection when its cluster gets a category', () => {
  const { id } = createConnection('cluster', 'idea');
  const records = createRecords({
    categories: [LOCATION],
    cards: [createCard({ id: 'cluster', kind: 'cluster' }), createCard({ id: 'idea', x: 300 })],
    connections: [createConnection('cluster', 'idea')],
  });
  const layout = new BoardLayout(records, context);
  const initialColor = layout.getConnection(id)?.color;

  const cluster = createCard({ id: 'cluster', kind: 'cluster', categoryId: LOCATION.id });
  layout.setRecords({ ...records, cards: putRecords(records.cards, [cluster]) });

  expect([initialColor, layout.getConnection(id)?.color]).toEqual([null, '#3E8FB8']);
});

it('finds the same items before and after they are loaded into the tree', () => {
  const cards = [createCard({ id: 'near' }), createCard({ id: 'far', x: 5000 })];
  const index = new SceneIndex(createRecords({ cards }));
  const initialIds = index.searchIds('card', REGION);

  index.loadPendingItems();

  expect([initialIds, index.searchIds('card', REGION)]).toEqual([['near'], ['near']]);
});
