import { forceLink, forceSimulation } from 'd3-force';

import {
  createCenteredRect,
  getCenter,
  getDistance,
  inflateRect,
  type Point,
  type Rect,
  type Size,
  subtractPoints,
} from '../geometry';
import type { LayoutMember } from './layoutGroups';
import type { PendingLayout } from './PendingLayout';

/** `x` and `y` are the card's centre. d3-force holds a node at `fx` and `fy` if they are set. */
interface CardNode extends Point, Size {
  vx: number;
  vy: number;
  fx?: number;
  fy?: number;
}

/** Board units between the edges of two cards. */
const COLLISION_GAP = 32;
const LINK_GAP = 56;
/** A parent with more children than fit around it needs longer links. */
const SIBLINGS_PER_RING = 4;
const LINK_GAP_PER_EXTRA_SIBLING = 14;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const FAR_DISTANCE = 10_000;
const TICK_COUNT = 90;
const LINK_STRENGTH = 0.3;
const COLLISION_STRENGTH = 0.7;
/** Board units per tick. */
const REST_SPEED = 0.05;

function createNode(rect: Rect): CardNode {
  return { ...getCenter(rect), width: rect.width, height: rect.height, vx: 0, vy: 0 };
}

function createFixedNode(rect: Rect): CardNode {
  const node = createNode(rect);
  return { ...node, fx: node.x, fy: node.y };
}

/** Cards that lie on their parent have no direction, so each is given its own. */
function getOffset(center: Point, parentCenter: Point, index: number): Point {
  const angle = index * GOLDEN_ANGLE;
  return getDistance(center, parentCenter) < LINK_GAP
    ? { x: Math.cos(angle) * FAR_DISTANCE, y: Math.sin(angle) * FAR_DISTANCE }
    : subtractPoints(center, parentCenter);
}

export function getLinkGap(siblingCount: number): number {
  return LINK_GAP + Math.max(0, siblingCount - SIBLINGS_PER_RING) * LINK_GAP_PER_EXTRA_SIBLING;
}

/** The share of `offset` at which the child's edge is the link gap away from the parent's. */
function getLinkRatio(offset: Point, parent: Size, child: Size, siblingCount: number): number {
  const gap = getLinkGap(siblingCount);
  return Math.min(
    1,
    ((parent.width + child.width) / 2 + gap) / Math.abs(offset.x),
    ((parent.height + child.height) / 2 + gap) / Math.abs(offset.y)
  );
}

/** Accelerates `node` away from `other` by `share` of their overlap, along the shorter axis. */
function applyCollision(node: CardNode, other: Point & Size, share: number, tieSign: number): void {
  const { x: deltaX, y: deltaY } = subtractPoints(node, other);
  const overlapX = (node.width + other.width) / 2 + COLLISION_GAP - Math.abs(deltaX);
  const overlapY = (node.height + other.height) / 2 + COLLISION_GAP - Math.abs(deltaY);
  if (overlapX <= 0 || overlapY <= 0) {
    return;
  }
  if (overlapX < overlapY) {
    node.vx += (Math.sign(deltaX) || tieSign) * overlapX * share * COLLISION_STRENGTH;
  } else {
    node.vy += (Math.sign(deltaY) || tieSign) * overlapY * share * COLLISION_STRENGTH;
  }
}

/** d3-force's own collision force treats nodes as circles, which leaves wide cards far apart. */
function createCollisionForce(nodesById: ReadonlyMap<string, CardNode>, layout: PendingLayout) {
  const nodes = [...nodesById.values()];
  const nodeIds = new Set(nodesById.keys());
  return () =>
    nodes.forEach((node, index) => {
      nodes.forEach((other, otherIndex) => {
        if (otherIndex !== index) {
          applyCollision(node, other, 0.5, Math.sign(index - otherIndex));
        }
      });
      const area = inflateRect(createCenteredRect(node, node), COLLISION_GAP);
      for (const rect of layout.findRects(area, nodeIds)) {
        applyCollision(node, createNode(rect), 1, 1);
      }
    });
}

/** Pulls `members` towards their parents and returns their centres. Yields after each tick. */
export function* simulateMembers(
  members: readonly LayoutMember[],
  layout: PendingLayout
): Generator<void, Map<string, Point>> {
  const nodesById = new Map<string, CardNode>();
  const links = members.map(({ id, parentId, siblingCount }, index) => {
    const source = nodesById.get(parentId) ?? createFixedNode(layout.getRect(parentId));
    const target = createNode(layout.getRect(id));
    // Starting next to the parent keeps a distant card from getting stuck behind other cards.
    const offset = getOffset(target, getCenter(layout.getRect(parentId)), index);
    const ratio = getLinkRatio(offset, source, target, siblingCount);
    target.x = source.x + offset.x * ratio;
    target.y = source.y + offset.y * ratio;
    nodesById.set(id, target);
    return { source, target, distance: getDistance(source, target) };
  });

  const nodes = new Set(links.flatMap(({ source, target }) => [source, target]));
  const linkForce = forceLink<CardNode, (typeof links)[number]>(links)
    .distance(link => link.distance)
    .strength(LINK_STRENGTH);
  const simulation = forceSimulation([...nodes]).stop();
  simulation
    .alphaDecay(1 - simulation.alphaMin() ** (1 / TICK_COUNT))
    .force('link', linkForce)
    .force('collision', createCollisionForce(nodesById, layout));
  while (simulation.alpha() > simulation.alphaMin()) {
    simulation.tick();
    yield;
    if ([...nodes].every(({ vx, vy }) => Math.hypot(vx, vy) < REST_SPEED)) {
      break;
    }
  }
  return nodesById;
}
