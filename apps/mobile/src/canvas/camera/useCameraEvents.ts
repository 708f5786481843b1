import { useAnimatedReaction } from 'react-native-reanimated';
import { containsRect } from '../geometry';
import { getBandZoom } from '../scene/zoomBand';
import type { SharedState } from '../sharedState';
import { getVisibleRect } from './camera';

/** A new frame is requested while this many screen points of the published one remain unseen. */
const REMAINING_MARGIN = 80;

/** Tells the JS thread when the camera needs a new frame, and when motion starts and ends. */
export function useCameraEvents(state: SharedState): void {
  const { camera, viewport, frame, isRegionRequested, isCameraAnimating, interaction, emit } =
    state;

  useAnimatedReaction(
    () =>
      !isRegionRequested.value &&
      (frame.value.bandZoom !== getBandZoom(camera.value.zoom) ||
        !containsRect(
          frame.value.region,
          getVisibleRect(camera.value, viewport.value, REMAINING_MARGIN)
        )),
    isFrameStale => {
      if (!isFrameStale) return;
      isRegionRequested.value = true;
      emit({ type: 'regionExit', camera: camera.value });
    }
  );

  useAnimatedReaction(
    () => {
      const { mode } = interaction.value;
      const isMoving = isCameraAnimating.value || mode === 'navigate' || mode === 'drag';
      return isMoving ? null : camera.value;
    },
    (restingCamera, previousCamera) => {
      if (restingCamera === previousCamera) return;
      emit(restingCamera ? { type: 'motionEnd', camera: restingCamera } : { type: 'motionStart' });
    }
  );
}
