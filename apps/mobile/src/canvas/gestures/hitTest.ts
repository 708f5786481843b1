import { containsPoint, getCenter, getDistance, type Point, type Rect } from '../geometry';

/** Screen points. */
const MIN_BUTTON_SIZE = 44;

type BodyKind = 'card' | 'suggestion' | 'selection';
type ButtonKind = 'addHandle' | 'checkbox' | 'acceptButton' | 'dismissButton' | 'resizeHandle';

export interface HitTarget {
  kind: BodyKind | ButtonKind;
  /** The id of the card, suggestion or checklist item. */
  id: string;
  /** Board coordinates. */
  rect: Rect;
  /** The rectangle of the card or suggestion that the target belongs to. */
  ownerRect: Rect;
}

function isButton({ kind }: HitTarget): boolean {
  'worklet';
  return kind !== 'card' && kind !== 'suggestion' && kind !== 'selection';
}

/**
 * Returns the topmost target at `point`; `targets` is ordered bottom to top. Buttons are enlarged
 * to MIN_BUTTON_SIZE on screen, and the nearest centre wins where they then overlap.
 */
export function findHitTarget(
  targets: readonly HitTarget[],
  point: Point,
  zoom: number
): HitTarget | null {
  'worklet';
  const minSize = MIN_BUTTON_SIZE / zoom;
  let nearestButton: HitTarget | null = null;
  let nearestDistance = Infinity;
  for (let index = targets.length - 1; index >= 0; index--) {
    const target = targets[index];
    if (!target) continue;
    if (!isButton(target)) {
      if (containsPoint(target.rect, point)) return nearestButton ?? target;
      continue;
    }
    const center = getCenter(target.rect);
    const isInside =
      Math.abs(point.x - center.x) <= Math.max(target.rect.width, minSize) / 2 &&
      Math.abs(point.y - center.y) <= Math.max(target.rect.height, minSize) / 2;
    if (isInside && getDistance(point, center) < nearestDistance) {
      nearestButton = target;
      nearestDistance = getDistance(point, center);
    }
  }
  return nearestButton;
}

export function findCardTarget(targets: readonly HitTarget[], point: Point): HitTarget | null {
  'worklet';
  return findHitTarget(
    targets.filter(target => target.kind === 'card'),
    point,
    1
  );
}
