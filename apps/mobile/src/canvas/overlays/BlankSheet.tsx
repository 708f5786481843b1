import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../design/Text';
import { useTheme } from '../../design/theme';
import { spacing } from '../../design/tokens';
import type { Point, Rect } from '../geometry';

/** The share of the area's height above the arrow's tail. */
const TEXT_BOTTOM_RATIO = 0.52;
const ARROW_HEAD_SIZE = 13;

interface BlankSheetProps {
  /** Screen coordinates. */
  area: Rect;
  /** Where the arrow points, in screen coordinates. Null for a viewer, who has no toolbar. */
  arrowTip: Point | null;
}

/** A line that tapers towards `tail`, and a head that points down at `tip`. */
function getArrowPaths(tail: Point, tip: Point) {
  const controlY = tail.y + (tip.y - tail.y) * 0.22;
  const headY = tip.y - ARROW_HEAD_SIZE * 1.3;
  return {
    shaft:
      `M${tail.x} ${tail.y}Q${tip.x - 14} ${controlY} ${tip.x - 1} ${tip.y}` +
      `h2Q${tip.x - 6} ${controlY} ${tail.x} ${tail.y}`,
    head: `M${tip.x - ARROW_HEAD_SIZE} ${headY}L${tip.x} ${tip.y}L${tip.x + ARROW_HEAD_SIZE} ${headY}`,
  };
}

export function BlankSheet({ area, arrowTip }: BlankSheetProps) {
  const { colors } = useTheme();
  const textBottom = area.y + area.height * TEXT_BOTTOM_RATIO;
  const tail = { x: area.x + area.width / 2 - spacing.xl, y: textBottom + spacing.xl };
  const arrow = arrowTip && getArrowPaths(tail, arrowTip);
  const lineProps = {
    stroke: colors.textMuted,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View style={styles.layer}>
      <View style={[styles.text, { height: textBottom }]}>
        <Text role="heading" variant="title" align="center">
          A blank sheet
        </Text>
        <Text variant="assistant" color="textMuted" align="center">
          {arrow
            ? 'Put down the first thought.\nIt doesn’t have to be good.'
            : 'Nobody has put anything here yet.'}
        </Text>
      </View>
      {arrow && (
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={arrow.shaft} fill={colors.textMuted} strokeWidth={1} {...lineProps} />
          <Path d={arrow.head} fill="none" strokeWidth={3} {...lineProps} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  text: { justifyContent: 'flex-end', gap: spacing.xs, paddingHorizontal: spacing.xl },
});
