import type { Schemas } from '../api/types';
import { getCenter, getPointBounds, type Point, type Rect } from '../canvas/geometry';
import { getConnectionCurve } from '../canvas/render/connectionCurve';

export const MINIATURE_SIZE = { width: 160, height: 106 };

const PADDING = 9;
/** Keeps a board with one or two cards from filling the tile with them. */
const MAX_SCALE = 0.2;
/** Keeps the cards of a very large board visible. */
const MIN_CARD_SIZE = 3;

export interface MiniatureLayout {
  cards: (Pick<Schemas['MiniatureCard'], 'id' | 'kind' | 'color'> & { rect: Rect })[];
  /** All connections as one SVG path. */
  connectionPath: string;
  strokes: { path: string; color: string }[];
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function createProjection(points: readonly Point[]) {
  const bounds = getPointBounds(points);
  const center = getCenter(bounds);
  const scale = Math.min(
    MAX_SCALE,
    (MINIATURE_SIZE.width - 2 * PADDING) / bounds.width,
    (MINIATURE_SIZE.height - 2 * PADDING) / bounds.height
  );
  const projectPoint = ({ x, y }: Point): Point => ({
    x: (x - center.x) * scale + MINIATURE_SIZE.width / 2,
    y: (y - center.y) * scale + MINIATURE_SIZE.height / 2,
  });
  return { scale, projectPoint };
}

/** Fits a board's sample into `MINIATURE_SIZE`, centred and in proportion. */
export function layoutMiniature(miniature: Schemas['Miniature']): MiniatureLayout {
  const strokes = miniature.strokes.map(({ points, color }) => ({
    color,
    points: points.map(([x = 0, y = 0]) => ({ x, y })),
  }));
  const points = [
    ...miniature.cards.flatMap(({ x, y, w, h }) => [
      { x, y },
      { x: x + w, y: y + h },
    ]),
    ...strokes.flatMap(stroke => stroke.points),
  ];
  if (points.length === 0) {
    return { cards: [], connectionPath: '', strokes: [] };
  }

  const { scale, projectPoint } = createProjection(points);
  const cards = miniature.cards.map(card => ({
    id: card.id,
    kind: card.kind,
    color: card.color,
    rect: {
      ...projectPoint(card),
      width: Math.max(MIN_CARD_SIZE, card.w * scale),
      height: Math.max(MIN_CARD_SIZE, card.h * scale),
    },
  }));
  const rectsById = new Map(cards.map(card => [card.id, card.rect]));
  const curves = miniature.connections.flatMap(({ fromCardId, toCardId }) => {
    const from = rectsById.get(fromCardId);
    const to = rectsById.get(toCardId);
    return from && to ? getConnectionCurve(from, to) : [];
  });

  return {
    cards,
    connectionPath: curves
      .map(
        ({ start, control1, control2, end }) =>
          `M${formatPoint(start)}C${[control1, control2, end].map(formatPoint).join(' ')}`
      )
      .join(''),
    strokes: strokes.map(stroke => ({
      color: stroke.color,
      // The closing zero-length segment makes a single point show as a dot.
      path: `M${stroke.points.map(point => formatPoint(projectPoint(point))).join('L')}l0 0`,
    })),
  };
}
