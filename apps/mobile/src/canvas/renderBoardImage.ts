import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Colors } from '../design/tokens';
import { listRecords } from '../records/recordTable';
import type { BoardRecords } from '../records/types';
import { inflateRect, type Rect, type Size } from './geometry';
import type { FontStore } from './render/canvasFonts';
import { listClusterMemberIds } from './render/clusterMembers';
import { getDetailLevel } from './render/detailLevel';
import { drawCard } from './render/drawCard';
import { drawClusterBackground } from './render/drawClusterBackground';
import { drawConnection } from './render/drawConnection';
import { drawStroke } from './render/drawStroke';
import { drawSuggestion, drawSuggestionLink } from './render/drawSuggestion';
import { createRenderContext } from './render/renderContext';
import { BoardLayout } from './scene/BoardLayout';
import { getContentBounds } from './scene/sceneQueries';
import { listVisibleItems } from './scene/visibleItems';

export interface BoardImageOptions {
  records: BoardRecords;
  fontStore: FontStore;
  colors: Colors;
  /** The image is disposed once it is drawn. For null, the card shows a placeholder. */
  loadPhoto(photoKey: string): Promise<SkImage | null>;
}

export interface BoardImage extends Size {
  /** PNG. */
  base64: string;
}

const MAX_EDGE_PIXELS = 8192;
/** A surface of this size takes 48 MB. */
const MAX_PIXEL_COUNT = 12_000_000;
const MAX_SCALE = 2;
/** Board units; more than a cluster's background extends beyond its cards. */
const MARGIN = 72;
const EMPTY_BOARD_BOUNDS: Rect = { x: 0, y: 0, width: 400, height: 240 };
const TIME_SLICE_MS = 30;

function getScale({ width, height }: Size): number {
  return Math.min(
    MAX_SCALE,
    MAX_EDGE_PIXELS / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height))
  );
}

/** Yields to the event loop between time slices, so that a large board does not freeze the app. */
async function drawItems<Item>(
  items: readonly Item[],
  drawItem: (item: Item) => void | Promise<void>
): Promise<void> {
  let deadline = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    await drawItem(item);
    if (Date.now() > deadline) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      deadline = Date.now() + TIME_SLICE_MS;
    }
  }
}

function drawAt(canvas: SkCanvas, { x, y }: Rect, draw: () => void): void {
  canvas.save();
  canvas.translate(x, y);
  draw();
  canvas.restore();
}

async function drawBoard(
  canvas: SkCanvas,
  layout: BoardLayout,
  bounds: Rect,
  scale: number,
  loadPhoto: BoardImageOptions['loadPhoto']
): Promise<void> {
  const { records } = layout;
  const context = { ...layout.context, pixelsPerUnit: scale };
  const detailLevel = getDetailLevel(scale);
  const items = listVisibleItems(layout, bounds);
  await drawItems(items.clusters, ({ card, content, rect }) => {
    if (content.category) {
      const members = layout.getCards(listClusterMemberIds(records, card.id));
      const rects = [rect, ...members.map(member => member.rect)];
      drawClusterBackground(canvas, context, rects, content.category.color);
    }
  });
  await drawItems(items.connections, ({ connection, from, to, color }) => {
    const content = { from: from.rect, to: to.rect, color, label: connection.label };
    drawConnection(canvas, context, content, detailLevel);
  });
  await drawItems(items.suggestions, ({ anchor, rect }) =>
    drawSuggestionLink(canvas, context, anchor.rect, rect)
  );
  await drawItems(items.cards, async ({ card, content, rect }) => {
    const image = card.photoKey ? await loadPhoto(card.photoKey) : null;
    drawAt(canvas, rect, () =>
      drawCard(canvas, context, content, { detailLevel, photo: { image } })
    );
    image?.dispose();
  });
  await drawItems(items.suggestions, ({ suggestion, rect }) =>
    drawAt(canvas, rect, () => drawSuggestion(canvas, context, suggestion, { detailLevel }))
  );
  await drawItems(items.strokes, stroke => drawStroke(canvas, context, stroke, detailLevel));
}

function listTexts(records: BoardRecords): string[] {
  return [
    ...listRecords(records.cards).flatMap(card => [card.title, card.notes, ...card.tags]),
    ...listRecords(records.suggestions).flatMap(({ title, notes }) => [title, notes]),
    ...listRecords(records.categories).map(category => category.name),
    ...listRecords(records.checklistItems).map(item => item.text),
    ...listRecords(records.connections).map(connection => connection.label ?? ''),
    ...listRecords(records.reactions).map(reaction => reaction.emoji),
  ];
}

/** Renders the whole board without its controls. A large board is scaled down to fit the limits. */
export async function renderBoardImage({
  records,
  fontStore,
  colors,
  loadPhoto,
}: BoardImageOptions): Promise<BoardImage> {
  await (await fontStore.loadFonts()).loadFallbackFonts(listTexts(records).join());
  const layout = new BoardLayout(records, createRenderContext(await fontStore.loadFonts(), colors));
  const bounds = inflateRect(getContentBounds(layout) ?? EMPTY_BOARD_BOUNDS, MARGIN);
  const scale = getScale(bounds);
  const width = Math.max(1, Math.floor(bounds.width * scale));
  const height = Math.max(1, Math.floor(bounds.height * scale));

  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`could not allocate a surface of ${width} × ${height} pixels`);
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.background));
    canvas.scale(scale, scale);
    canvas.translate(-bounds.x, -bounds.y);
    await drawBoard(canvas, layout, bounds, scale, loadPhoto);
    const image = surface.makeImageSnapshot();
    const base64 = image.encodeToBase64();
    image.dispose();
    return { base64, width, height };
  } finally {
    surface.dispose();
  }
}
