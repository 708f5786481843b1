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

/** `x` and `y` are the card's centre. d3-force holds a node at `fx` and `fy` if they are set. */
interface CardNode extends Point, Size {
  vx: number;
  vy: number;
  fx?: number;
  fy?: number;
}

export interface LayoutSpace {
  getRect(cardId: string): Rect;
  /** The rectangles near `area` of the cards that the simulation cannot move. */
  findObstacles(area: Rect): Rect[];
}

/** Board units between the edges of two cards. */
const COLLISION_GAP = 32;
const LINK_GAP = 56;
/** A parent with more children than fit around it needs longer links. */
const SIBLINGS_PER_RING = 4;
const LINK_GAP_PER_EXTRA_SIBLING = 14;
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

/** The share of `offset` at which the child's edge is the link gap away from the parent's. */
function getLinkRatio(offset: Point, parent: Size, child: Size, siblingCount: number): number {
  const extraSiblingCount = Math.max(0, siblingCount - SIBLINGS_PER_RING);
  const gap = LINK_GAP + extraSiblingCount * LINK_GAP_PER_EXTRA_SIBLING;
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
function createCollisionForce(nodes: readonly CardNode[], space: LayoutSpace) {
  return () =>
    nodes.forEach((node, index) => {
      nodes.forEach((other, otherIndex) => {
        if (otherIndex !== index) {
          applyCollision(node, other, 0.5, Math.sign(index - otherIndex));
        }
      });
      const area = inflateRect(createCenteredRect(node, node), COLLISION_GAP);
      for (const rect of space.findObstacles(area)) {
        applyCollision(node, createNode(rect), 1, 1);
      }
    });
}

/**
 * Pulls `members` towards their parents and returns their centres. Yields after each tick.
 * A link is never longer than its card's present distance, so a settled layout stays still.
 */
export function* simulateMembers(
  members: readonly LayoutMember[],
  space: LayoutSpace,
  getInitialCenter: (cardId: string) => Point
): Generator<void, Map<string, Point>> {
  const nodesById = new Map<string, CardNode>();
  const links = members.map(({ id, parentId, siblingCount }) => {
    const source = nodesById.get(parentId) ?? createFixedNode(space.getRect(parentId));
    const target = createNode(space.getRect(id));
    // Starting next to the parent keeps a distant card from getting stuck behind other cards.
    const offset = subtractPoints(getInitialCenter(id), getInitialCenter(parentId));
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
    .force('collision', createCollisionForce([...nodesById.values()], space));
  while (simulation.alpha() > simulation.alphaMin()) {
    simulation.tick();
    yield;
    if ([...nodes].every(({ vx, vy }) => Math.hypot(vx, vy) < REST_SPEED)) {
      break;
    }
  }
  return nodesById;
}
