import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from './motion';
import { spacing } from './tokens';

/** Fades and lifts its content into position when it mounts. */
export function FadeIn({ style, ...props }: ViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, timings.slow)), [progress]);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));
  return <Animated.View style={[style, enterStyle]} {...props} />;
}
