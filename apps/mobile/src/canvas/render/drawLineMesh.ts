import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  VertexMode,
} from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';

import { getDistance, type Point } from '../geometry';
import { parseColor, resolveColor } from './paints';
import type { RenderContext } from './renderContext';

export interface LinePoint extends Point {
  radius: number;
}

/** Pixels by which straight edges may deviate from the curve that they approximate. */
const TOLERANCE = 0.2;
/** Pixels. A thinner line's round ends and joins would be too small to see. */
const MIN_DISC_RADIUS = 1;
const MAX_DISC_EDGE_COUNT = 32;
/** Indices have 16 bits, and a point takes at most a disc and two rows of vertices. */
const MAX_MESH_POINT_COUNT = 1500;

/** `position` is in pixels: the signed distance from the line's middle, and that of its edge. */
const EDGE_SHADER = `
uniform half4 color;

half4 main(float2 position) {
  return color * saturate(position.y - abs(position.x));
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

/** The unit vector at a right angle to the segment. */
function getNormal(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (from.y - to.y) / distance, y: (to.x - from.x) / distance };
}

/** Triangles that reach half a pixel beyond the line, where `EDGE_SHADER` fades them out. */
class LineMesh {
  readonly vertices: Point[] = [];
  readonly textureCoordinates: Point[] = [];
  readonly indices: number[] = [];
  private previousRowIndex: number | null = null;

  constructor(private readonly pixelsPerUnit: number) {}

  /** `incoming` and `outgoing` are the normals of the segments that meet at `point`. */
  addPoint(point: LinePoint, incoming: Point | undefined, outgoing: Point | undefined): void {
    if (incoming && outgoing) {
      const divisor = 1 + incoming.x * outgoing.x + incoming.y * outgoing.y;
      const miterRatio = Math.sqrt(2 / divisor);
      if ((miterRatio - 1) * point.radius * this.pixelsPerUnit <= TOLERANCE) {
        const x = (incoming.x + outgoing.x) / divisor;
        const y = (incoming.y + outgoing.y) / divisor;
        return this.addRow(point, { x, y });
      }
    }
    if (incoming) this.addRow(point, incoming);
    this.addDisc(point);
    if (outgoing) this.addRow(point, outgoing);
  }

  /** `side` is -1 or 1 at the edges, and 0 in the middle. Returns the vertex's index. */
  private addVertex({ x, y, radius }: LinePoint, normal: Point, side: number): number {
    const edgeDistance = radius * this.pixelsPerUnit + 0.5;
    const offset = (side * edgeDistance) / this.pixelsPerUnit;
    this.textureCoordinates.push({ x: side * edgeDistance, y: edgeDistance });
    return this.vertices.push({ x: x + normal.x * offset, y: y + normal.y * offset }) - 1;
  }

  private addRow(point: LinePoint, normal: Point): void {
    const previous = this.previousRowIndex;
    const index = this.addVertex(point, normal, -1);
    this.addVertex(point, normal, 1);
    if (previous !== null) {
      this.indices.push(previous, previous + 1, index, previous + 1, index + 1, index);
    }
    this.previousRowIndex = index;
  }

  private addDisc(point: LinePoint): void {
    const pixelRadius = point.radius * this.pixelsPerUnit;
    if (pixelRadius < MIN_DISC_RADIUS) return;
    const requiredEdgeCount = Math.ceil(Math.PI / Math.acos(1 - TOLERANCE / pixelRadius));
    const edgeCount = Math.min(requiredEdgeCount, MAX_DISC_EDGE_COUNT);
    const centerIndex = this.addVertex(point, point, 0);
    for (let edgeNumber = 1; edgeNumber <= edgeCount; edgeNumber++) {
      const angle = (2 * Math.PI * edgeNumber) / edgeCount;
      const index = this.addVertex(point, { x: Math.cos(angle), y: Math.sin(angle) }, 1);
      this.indices.push(centerIndex, index, centerIndex + 1 + (edgeNumber % edgeCount));
    }
  }
}

/** Board units by which the points given to `drawLineMesh` may deviate from a curve unnoticed. */
export function getCurveTolerance({ pixelsPerUnit }: RenderContext): number {
  return TOLERANCE / pixelsPerUnit;
}

/**
 * Draws an opaque polyline with round ends as triangles. The GPU draws the meshes of a viewport in
 * one batch, whereas an antialiased path is tessellated and multisampled again on every frame.
 */
export function drawLineMesh(
  canvas: SkCanvas,
  context: RenderContext,
  points: readonly LinePoint[],
  color: string
): void {
  const paint = getMeshPaint(resolveColor(context, color));
  for (let start = 0; start < points.length - 1; start += MAX_MESH_POINT_COUNT - 1) {
    const mesh = new LineMesh(context.pixelsPerUnit);
    let incoming: Point | undefined;
    points.slice(start, start + MAX_MESH_POINT_COUNT).forEach((point, index, meshPoints) => {
      const next = meshPoints[index + 1];
      const outgoing = next && getNormal(point, next);
      mesh.addPoint(point, incoming, outgoing);
      incoming = outgoing;
    });
    const vertices = Skia.MakeVertices(
      VertexMode.Triangles,
      mesh.vertices,
      mesh.textureCoordinates,
      undefined,
      mesh.indices
    );
    canvas.drawVertices(vertices, BlendMode.Src, paint);
    vertices.dispose();
  }
}
