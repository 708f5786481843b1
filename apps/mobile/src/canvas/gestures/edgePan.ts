import { panCamera } from '../camera/camera';
import { clamp, type Point, type Rect } from '../geometry';
import { isPointerInteraction, type SharedState } from '../sharedState';
import { updatePointerInteraction } from './pointerInteraction';

/** Screen points. */
const EDGE_WIDTH = 32;
/** Screen points per millisecond. */
const MAX_SPEED = 0.6;
/** Limits the jump after a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

function getAxisVelocity(position: number, start: number, length: number): number {
  'worklet';
  const startDepth = clamp(start + EDGE_WIDTH - position, 0, EDGE_WIDTH);
  const endDepth = clamp(position - (start + length - EDGE_WIDTH), 0, EDGE_WIDTH);
  return ((endDepth - startDepth) / EDGE_WIDTH) * MAX_SPEED;
}

/** Returns screen points per millisecond, growing as `screenPoint` nears an edge of `area`. */
function getEdgePanVelocity(screenPoint: Point, area: Rect): Point {
  'worklet';
  return {
    x: getAxisVelocity(screenPoint.x, area.x, area.width),
    y: getAxisVelocity(screenPoint.y, area.y, area.height),
  };
}

/** Pans the camera on every frame in which the drag with `sequenceNumber` is near an edge. */
export function startEdgePan(state: SharedState, sequenceNumber: number): void {
  'worklet';
  let previousTime: number | null = null;
  const runFrame = (time: number) => {
    const interaction = state.interaction.value;
    if (!isPointerInteraction(interaction) || interaction.sequenceNumber !== sequenceNumber) return;
    const duration = Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS);
    const { x, y } = getEdgePanVelocity(interaction.screenPoint, state.viewport.value.contentArea);
    previousTime = time;
    if (x !== 0 || y !== 0) {
      state.camera.value = panCamera(state.camera.value, { x: x * duration, y: y * duration });
      updatePointerInteraction(state, interaction);
    }
    requestAnimationFrame(runFrame);
  };
  requestAnimationFrame(runFrame);
}
