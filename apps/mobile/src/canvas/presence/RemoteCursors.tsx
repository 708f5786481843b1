import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getMemberColor } from '../../design/color';
import { timings } from '../../design/motion';
import { Text } from '../../design/Text';
import { useTheme } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';
import { barMaxFontScale } from '../../design/typography';
import type { Member } from '../../records/types';
import { usePresenceChannel } from '../../sync/hooks';
import { type Camera, toScreenPoint, type Viewport } from '../camera/camera';
import type { Point } from '../geometry';
import { getLabelPlacement, LABEL_OFFSET } from './cursorLabel';
import { usePresentMembers } from './usePresentMembers';

/** Spans two or three packets, so that the cursor does not stop between them. */
const MOVE_TIMING = { duration: 90, easing: Easing.linear };
/** A finger has no position between touches, so its cursor stays for a while after it lifts. */
const FADE_DELAY_MS = 4_000;
const ARROW_PATH = 'M2 2L16 8.2L9.8 10L7.4 16Z';

interface RemoteCursorProps {
  member: Member;
  camera: SharedValue<Camera>;
  viewport: SharedValue<Viewport>;
}

function RemoteCursor({ member, camera, viewport }: RemoteCursorProps) {
  const channel = usePresenceChannel();
  const { colors } = useTheme();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const opacity = useSharedValue(0);
  const labelWidth = useSharedValue(0);

  useEffect(() => {
    let target: Point | null = null;
    let wasActive = false;

    function updateCursor() {
      const presence = channel.getPresences().find(({ userId }) => userId === member.id);
      const position = presence?.lastPointer;
      if (!position) {
        return;
      }
      const isActive = presence.pointer !== null;
      if (position.x !== target?.x || position.y !== target.y) {
        x.value = target ? withTiming(position.x, MOVE_TIMING) : position.x;
        y.value = target ? withTiming(position.y, MOVE_TIMING) : position.y;
        target = position;
      }
      if (isActive !== wasActive) {
        opacity.value = 1;
        if (!isActive) {
          opacity.value = withDelay(FADE_DELAY_MS, withTiming(0, timings.slow), ReduceMotion.Never);
        }
        wasActive = isActive;
      }
    }

    updateCursor();
    return channel.subscribe(updateCursor);
  }, [channel, member.id, x, y, opacity]);

  const tip = useDerivedValue(() => toScreenPoint(camera.value, { x: x.value, y: y.value }));
  const positionStyle = useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [{ translateX: tip.value.x }, { translateY: tip.value.y }],
  }));
  const labelStyle = useAnimatedStyle(() => {
    const { isVisible, shiftX } = getLabelPlacement(tip.value, labelWidth.value, viewport.value);
    return { opacity: isVisible ? 1 : 0, transform: [{ translateX: shiftX }] };
  });

  const color = getMemberColor(member.id);
  return (
    <Animated.View testID={`cursor-${member.displayName}`} style={[styles.cursor, positionStyle]}>
      <Svg width={18} height={18}>
        <Path
          d={ARROW_PATH}
          fill={color}
          stroke={colors.onSwatch}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View
        style={[styles.label, { backgroundColor: color }, labelStyle]}
        onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
      >
        <Text
          variant="captionMedium"
          color="onSwatch"
          numberOfLines={1}
          maxFontSizeMultiplier={barMaxFontScale}
        >
          {member.displayName}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

interface RemoteCursorsProps extends Omit<RemoteCursorProps, 'member'> {
  boardId: string;
}

/** Views above the canvas, so that a moving cursor does not repaint the board. */
export function RemoteCursors({ boardId, ...cursorProps }: RemoteCursorsProps) {
  return (
    <View aria-hidden style={styles.overlay}>
      {usePresentMembers(boardId).map(member => (
        <RemoteCursor key={member.id} member={member} {...cursorProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  cursor: { position: 'absolute', left: -2, top: -2, alignItems: 'flex-start' },
  label: {
    maxWidth: 140,
    marginLeft: LABEL_OFFSET,
    marginTop: -2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.medium,
    borderTopLeftRadius: 3,
  },
});
