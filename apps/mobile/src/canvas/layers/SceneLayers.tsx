import { Group, Picture } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Colors } from '../../design/tokens';
import type { StrokeContent } from '../render/drawStroke';
import { recordPicture } from '../scene/sceneFrame';
import type { SharedState } from '../sharedState';
import { drawFeedback, drawLiveStroke } from './drawFeedback';
import { drawMovingLayers, drawMovingLinks } from './drawMovingItems';

interface SceneLayersProps {
  state: SharedState;
  colors: Colors;
  remoteStrokes: SharedValue<StrokeContent[]>;
}

/** Each derived value reads as few shared values as it can, so a pan changes only the transform. */
export function SceneLayers({ state, colors, remoteStrokes }: SceneLayersProps) {
  const { camera, frame, dragOffsets, transitionProgress, feedback, liveStrokes } = state;

  const zoom = useDerivedValue(() => camera.value.zoom);
  const transform = useDerivedValue(() => [
    { scale: camera.value.zoom },
    { translateX: -camera.value.x },
    { translateY: -camera.value.y },
  ]);

  const scenePicture = useDerivedValue(() => {
    const currentFrame = frame.value;
    const motionState = {
      dragOffsets: dragOffsets.value,
      transitionProgress: transitionProgress.value,
    };
    return recordPicture(currentFrame.region, canvas => {
      canvas.drawPicture(currentFrame.background);
      drawMovingLinks(canvas, currentFrame, motionState);
      canvas.drawPicture(currentFrame.foreground);
      drawMovingLayers(canvas, currentFrame, motionState);
    });
  });

  const inputPicture = useDerivedValue(() =>
    recordPicture(frame.value.region, canvas => {
      remoteStrokes.value.forEach(stroke => drawLiveStroke(canvas, stroke));
      for (const stroke of liveStrokes.value) {
        if (stroke.sequenceNumber > frame.value.strokeSequenceNumber)
          drawLiveStroke(canvas, stroke);
      }
      if (feedback.value) drawFeedback(canvas, feedback.value, colors, zoom.value);
    })
  );

  return (
    <Group transform={transform}>
      <Picture picture={scenePicture} />
      <Picture picture={inputPicture} />
    </Group>
  );
}
