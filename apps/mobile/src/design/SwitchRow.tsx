import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timings } from './motion';
import { Row } from './Row';
import { createThemedStyles } from './theme';
import { radii } from './tokens';

const trackWidth = 50;
const thumbSize = 24;
const thumbInset = 3;
const thumbTravel = trackWidth - thumbSize - 2 * thumbInset;

interface SwitchRowProps {
  title: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a `Panel` that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ title, value, disabled, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? thumbTravel : 0, timings.fast) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      disabled={disabled}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      width: trackWidth,
      padding: thumbInset,
      borderRadius: radii.full,
      backgroundColor: colors.connection,
    },
    activeTrack: { backgroundColor: colors.accent },
    thumb: {
      width: thumbSize,
      height: thumbSize,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
  })
);
