import {
  PointerType,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import type { SharedState } from '../sharedState';
import { updatePressure } from './liveStroke';
import {
  handleGestureEnd,
  handleLongPress,
  handleRelease,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
  TAP_SLOP,
} from './touchHandlers';

const LONG_PRESS_DURATION_MS = 450;
const STYLUS_POINTER_TYPE = PointerType.STYLUS;

/**
 * One pan gesture feeds every touch to the state machine in touchHandlers.ts, so that tap, drag,
 * pinch and ink never compete. A pan is the only gesture that reports pressure and velocity.
 */
export function useCanvasGesture(state: SharedState) {
  const pan = usePanGesture({
    testID: 'canvas-pan',
    minDistance: 0,
    onTouchesDown: ({ allTouches, pointerType }) => {
      handleTouchesDown(state, allTouches, pointerType === STYLUS_POINTER_TYPE);
    },
    onTouchesMove: ({ allTouches }) => {
      handleTouchesMove(state, allTouches);
    },
    onTouchesUp: ({ allTouches, changedTouches }) => {
      const liftedIds = changedTouches.map(touch => touch.id);
      const remainingTouches = allTouches.filter(touch => !liftedIds.includes(touch.id));
      handleTouchesUp(state, remainingTouches);
    },
    // stylusData is absent for a finger, despite its type.
    onBegin: ({ stylusData }) => {
      if (stylusData) updatePressure(state, stylusData.pressure);
    },
    onUpdate: ({ stylusData }) => {
      if (stylusData) updatePressure(state, stylusData.pressure);
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      if (!canceled) handleRelease(state, { x: velocityX, y: velocityY });
    },
    onFinalize: () => {
      handleGestureEnd(state);
    },
  });
  const longPress = useLongPressGesture({
    testID: 'canvas-long-press',
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: TAP_SLOP,
    onActivate: () => {
      handleLongPress(state);
    },
  });
  return useSimultaneousGestures(pan, longPress);
}
