import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp } from '../canvas/geometry';
import { timings } from '../design/motion';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableImageProps {
  uri: string;
  label: string;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label }: ZoomableImageProps) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.value - 1;
      offsetX.value += (offsetX.value - focalX + size.value.width / 2) * growth;
      offsetY.value += (offsetY.value - focalY + size.value.height / 2) * growth;
      scale.value = nextScale;
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.value = clampOffset(offsetX.value + changeX, size.value.width, scale.value);
      offsetY.value = clampOffset(offsetY.value + changeY, size.value.height, scale.value);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.value = withTiming((size.value.width / 2 - x) * (nextScale - 1), timings.base);
      offsetY.value = withTiming((size.value.height / 2 - y) * (nextScale - 1), timings.base);
      scale.value = withTiming(nextScale, timings.base);
    },
  });
  // Otherwise two quick pinches or drags would also count as a double tap.
  const gesture = useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap);

  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.value, size.value.width, scale.value) },
      { translateY: clampOffset(offsetY.value, size.value.height, scale.value) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) => {
          size.value = { width: layout.width, height: layout.height };
        }}
      >
        <Animated.Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={[StyleSheet.absoluteFill, imageStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
