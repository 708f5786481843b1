import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  VertexMode,
} from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import { PixelRatio } from 'react-native';

import { getDistance, type Point } from '../geometry';
import { getFillPaint, parseColor } from './paints';
import type { RenderContext } from './renderContext';

export interface MeshPoint extends Point {
  radius: number;
}

/** The middle of the title detail level's zoom range. */
const TYPICAL_ZOOM = 0.4;
/** Board units. The edge fades out over about one device pixel, which antialiases it. */
const MESH_EDGE_WIDTH = 1 / (TYPICAL_ZOOM * PixelRatio.get());
/** The cosine of the sharpest turn that a mitred join takes. */
const MIN_JOIN_COSINE = 0.3;
/** Board units. A thinner stroke's round ends would be too small to see. */
const MIN_CAP_RADIUS = 3;
const VERTICES_PER_ROW = 4;

/** `position.x` is the index within a row of vertices, so the outer thirds fade. */
const EDGE_SHADER = `
uniform half4 color;

half4 main(float2 position) {
  return color * saturate(min(position.x, 3.0 - position.x));
}`;

const edgeEffect = Skia.RuntimeEffect.Make(EDGE_SHADER);
const meshPaints = new QuickLRU<string, SkPaint>({
  maxSize: 32,
  onEviction: (_color, paint) => paint.dispose(),
});

function getMeshPaint(color: string): SkPaint {
  let paint = meshPaints.get(color);
  if (!paint) {
    if (!edgeEffect) {
      throw new Error('EDGE_SHADER failed to compile');
    }
    const shader = edgeEffect.makeShader(Array.from(parseColor(color)));
    paint = Skia.Paint();
    paint.setShader(shader);
    shader.dispose();
    meshPaints.set(color, paint);
  }
  return paint;
}

function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** The vertices across the stroke: faded edge, two opaque ones, faded edge. */
function createRow({ x, y, radius }: MeshPoint, direction: Point): Point[] {
  const outer = radius + MESH_EDGE_WIDTH / 2;
  const inner = Math.max(0, radius - MESH_EDGE_WIDTH / 2);
  return [-outer, -inner, inner, outer].map(offset => ({
    x: x - direction.y * offset,
    y: y + direction.x * offset,
  }));
}

function buildRows(points: readonly MeshPoint[]): { vertices: Point[]; capPoints: MeshPoint[] } {
  const vertices: Point[] = [];
  const capPoints: MeshPoint[] = [];
  points.forEach((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    const incoming = previous && getDirection(previous, point);
    const outgoing = next && getDirection(point, next);
    const cosine = incoming && outgoing ? incoming.x * outgoing.x + incoming.y * outgoing.y : -1;
    if (incoming && outgoing && cosine >= MIN_JOIN_COSINE) {
      const miter = {
        x: (incoming.x + outgoing.x) / (1 + cosine),
        y: (incoming.y + outgoing.y) / (1 + cosine),
      };
      vertices.push(...createRow(point, miter));
    } else {
      [incoming, outgoing].forEach(side => side && vertices.push(...createRow(point, side)));
      capPoints.push(point);
    }
  });
  return { vertices, capPoints };
}

/** Two triangles between each pair of neighbouring vertices and the same pair in the next row. */
function listTriangleIndices(vertexCount: number): number[] {
  const indices: number[] = [];
  for (let index = 0; index < vertexCount - VERTICES_PER_ROW; index++) {
    if ((index + 1) % VERTICES_PER_ROW !== 0) {
      const nextRowIndex = index + VERTICES_PER_ROW;
      indices.push(index, index + 1, nextRowIndex, index + 1, nextRowIndex + 1, nextRowIndex);
    }
  }
  return indices;
}

/**
 * Draws a polyline as triangles. The GPU draws the meshes of a whole viewport in one batch, whereas
 * an antialiased path is tessellated and multisampled again on every frame.
 */
export function drawStrokeMesh(
  canvas: SkCanvas,
  context: RenderContext,
  points: readonly MeshPoint[],
  color: string
): void {
  const { vertices, capPoints } = buildRows(points);
  const textureCoordinates = vertices.map((_, index) => ({
    x: index % VERTICES_PER_ROW,
    y: Math.floor(index / VERTICES_PER_ROW),
  }));
  const indices = listTriangleIndices(vertices.length);
  const mesh = Skia.MakeVertices(
    VertexMode.Triangles,
    vertices,
    textureCoordinates,
    undefined,
    indices
  );
  canvas.drawVertices(mesh, BlendMode.Src, getMeshPaint(color));
  mesh.dispose();
  for (const { x, y, radius } of capPoints) {
    if (radius >= MIN_CAP_RADIUS) {
      canvas.drawCircle(x, y, radius, getFillPaint(context, color));
    }
  }
}
