import { cancelAnimation, Easing, withTiming } from 'react-native-reanimated';
import type { Point } from '../geometry';
import type { SharedState } from '../sharedState';
import { panCamera, type Camera } from './camera';

const FLIGHT_DURATION_MS = 420;
const MOMENTUM_DURATION_MS = 750;
/** Screen points per second. */
const MIN_MOMENTUM_SPEED = 200;
const MAX_MOMENTUM_SPEED = 5000;
/** A cubic ease-out starts at this multiple of its average speed. */
const EASING_EXPONENT = 3;

function animateCamera(state: SharedState, target: Camera, duration: number): void {
  'worklet';
  const { camera, isCameraAnimating } = state;
  isCameraAnimating.value = true;
  camera.value = withTiming(
    { x: target.x, y: target.y, zoom: target.zoom },
    { duration, easing: Easing.out(Easing.poly(EASING_EXPONENT)) },
    isFinished => {
      if (isFinished) isCameraAnimating.value = false;
    }
  );
}

export function stopCameraAnimation(state: SharedState): void {
  'worklet';
  cancelAnimation(state.camera);
  state.isCameraAnimating.value = false;
}

/** A touch in progress keeps control of the camera. */
export function startCameraFlight(state: SharedState, target: Camera): void {
  'worklet';
  if (state.interaction.value.mode === 'idle') {
    animateCamera(state, target, FLIGHT_DURATION_MS);
  } else {
    // The JS thread waits for the flight's end; a new value makes the camera report its rest.
    state.camera.value = { ...state.camera.value };
  }
}

/** Continues a pan at the finger's `velocity`, in screen points per second, and slows to rest. */
export function startMomentum(state: SharedState, velocity: Point): void {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_MOMENTUM_SPEED) return;
  const distance = (Math.min(speed, MAX_MOMENTUM_SPEED) * MOMENTUM_DURATION_MS) / 1000;
  const scale = -distance / EASING_EXPONENT / speed;
  const target = panCamera(state.camera.value, { x: velocity.x * scale, y: velocity.y * scale });
  animateCamera(state, target, MOMENTUM_DURATION_MS);
}
