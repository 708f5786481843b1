import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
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
import type { Member } from '../../records/types';
import { usePresenceChannel } from '../../sync/hooks';
import { type Camera, toScreenPoint } from '../camera/camera';
import type { Point } from '../geometry';
import { usePresentMembers } from './usePresentMembers';

/** Spans two or three packets, so that the cursor does not stop between them. */
const MOVE_TIMING = { duration: 90, easing: Easing.linear };
/** A finger has no position between touches, so its cursor stays for a while after it lifts. */
const FADE_DELAY_MS = 4_000;
const ARROW_PATH = 'M2 2L16 8.2L9.8 10L7.4 16Z';

interface RemoteCursorProps {
  member: Member;
  camera: SharedValue<Camera>;
}

function RemoteCursor({ member, camera }: RemoteCursorProps) {
  const channel = usePresenceChannel();
  const { colors } = useTheme();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const opacity = useSharedValue(0);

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

  const positionStyle = useAnimatedStyle(() => {
    const point = toScreenPoint(camera.value, { x: x.value, y: y.value });
    return {
      opacity: opacity.value,
      transform: [{ translateX: point.x }, { translateY: point.y }],
    };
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
      <View style={[styles.label, { backgroundColor: color }]}>
        <Text variant="captionMedium" color="onSwatch" numberOfLines={1} allowFontScaling={false}>
          {member.displayName}
        </Text>
      </View>
    </Animated.View>
  );
}

interface RemoteCursorsProps {
  boardId: string;
  camera: SharedValue<Camera>;
}

/** Views above the canvas, so that a moving cursor does not repaint the board. */
export function RemoteCursors({ boardId, camera }: RemoteCursorsProps) {
  return (
    <View aria-hidden style={styles.overlay}>
      {usePresentMembers(boardId).map(member => (
        <RemoteCursor key={member.id} member={member} camera={camera} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  cursor: { position: 'absolute', left: -2, top: -2, alignItems: 'flex-start' },
  label: {
    maxWidth: 140,
    marginLeft: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.medium,
    borderTopLeftRadius: 3,
  },
});
