import { readFileSync } from 'node:fs';

import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { getPointBounds, type Rect } from '../../src/canvas/geometry';
import type { CardContent } from '../../src/canvas/render/cardContent';
import { createFontStore } from '../../src/canvas/render/canvasFonts';
import { createRenderContext, type RenderContext } from '../../src/canvas/render/renderContext';
import { lightColors } from '../../src/design/tokens';
import type { FallbackFont } from '../../src/native/fallbackFonts';
import { createBoardState } from '../../src/records/boardState';
import { EMPTY_TABLES, listAllRecords } from '../../src/records/tables';
import type {
  BoardRecords,
  BoardSnapshot,
  Card,
  Category,
  ChecklistItem,
  Connection,
  RecordLists,
} from '../../src/records/types';

const RECORD_FIELDS = { revision: 1, deletedAt: null };

export const LOCATION: Category = {
  ...RECORD_FIELDS,
  id: 'location',
  name: 'Location',
  color: '#3E8FB8',
  order: 0,
};

export function createFallbackFont(
  packageName: string,
  subset: string,
  pattern: RegExp
): FallbackFont {
  const path = require.resolve(
    `@fontsource/${packageName}/files/${packageName}-${subset}-400-normal.woff2`
  );
  const uri = `data:font/woff2;base64,${readFileSync(path, 'base64')}`;
  return { family: packageName, uri, pattern };
}

export async function loadRenderContext(
  fallbackFonts: FallbackFont[] = []
): Promise<RenderContext> {
  const fontStore = createFontStore(fallbackFonts.map(font => ({ ...font, pattern: /^/ })));
  await (await fontStore.loadFonts()).loadFallbackFonts('');
  return createRenderContext(await fontStore.loadFonts(), lightColors);
}

export function createCard(fields: Partial<Card> = {}): Card {
  return {
    ...RECORD_FIELDS,
    id: 'card',
    kind: 'idea',
    title: 'Saturday market',
    notes: '',
    categoryId: null,
    tags: [],
    status: 'open',
    x: 0,
    y: 0,
    w: 200,
    h: 100,
    photoKey: null,
    shapeType: null,
    isPinned: false,
    createdBy: null,
    updatedBy: null,
    updatedAt: '2027-01-10T09:00:00Z',
    ...fields,
  };
}

export function createContent(
  fields: Partial<Card> = {},
  relations: Partial<CardContent> = {}
): CardContent {
  return {
    card: createCard(fields),
    category: undefined,
    checklistItems: [],
    reactionCounts: [],
    commentCount: 0,
    ...relations,
  };
}

export function createChecklistItem(text: string, done: boolean): ChecklistItem {
  return { ...RECORD_FIELDS, id: text, cardId: 'card', text, done, order: 0, updatedBy: null };
}

export interface Pixels {
  /** `#RRGGBB`, or null where nothing was drawn. */
  getColor(x: number, y: number): string | null;
  countColor(color: string): number;
  /** The bounds of the opaque pixels that have `color`, or of all drawn pixels. */
  getBounds(color?: string): Rect;
}

const MARGIN = 50;

/** Draws on a transparent offscreen surface that covers -50 to `size` on both axes. */
export function rasterize(draw: (canvas: SkCanvas) => void, size = 350): Pixels {
  const edge = size + MARGIN;
  const surface = Skia.Surface.Make(edge, edge)!;
  surface.getCanvas().translate(MARGIN, MARGIN);
  draw(surface.getCanvas());
  const bytes = Buffer.from(surface.makeImageSnapshot().readPixels()!);
  surface.dispose();

  function readColor(index: number): string | null {
    const offset = index * 4;
    return bytes[offset + 3] === 0
      ? null
      : `#${bytes.toString('hex', offset, offset + 3).toUpperCase()}`;
  }

  function findPixels(color?: string): number[] {
    const indexes = Array.from({ length: edge * edge }, (_, index) => index);
    return indexes.filter(index =>
      color ? bytes[index * 4 + 3] === 255 && readColor(index) === color : readColor(index)
    );
  }

  return {
    getColor: (x, y) => readColor((Math.floor(y) + MARGIN) * edge + Math.floor(x) + MARGIN),
    countColor: color => findPixels(color).length,
    getBounds(color) {
      const points = findPixels(color).map(index => ({
        x: (index % edge) - MARGIN,
        y: Math.floor(index / edge) - MARGIN,
      }));
      return getPointBounds(points);
    },
  };
}

export function createConnection(fromCardId: string, toCardId: string): Connection {
  const id = `${fromCardId}>${toCardId}`;
  return { ...RECORD_FIELDS, id, fromCardId, toCardId, label: null, updatedBy: null };
}

export function createRecords(lists: Partial<RecordLists>): BoardRecords {
  const snapshot: BoardSnapshot = {
    ...listAllRecords(EMPTY_TABLES),
    ...lists,
    boardId: 'board',
    epoch: 'epoch',
    fromRevision: 0,
    revision: 1,
    board: {
      id: 'board',
      ownerId: 'owner',
      title: 'Coffee bike',
      gravityOn: false,
      createdAt: '2027-01-10T09:00:00Z',
    },
    members: [],
  };
  return createBoardState('owner', snapshot, []).visible.records;
}
