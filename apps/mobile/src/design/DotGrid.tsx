import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { useTheme } from './theme';

interface DotGridProps {
  cellSize?: number;
}

/** Fills its parent with the paper's dot pattern. */
export function DotGrid({ cellSize = 24 }: DotGridProps) {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.grid]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={cellSize} height={cellSize} patternUnits="userSpaceOnUse">
            <Circle cx={cellSize / 2} cy={cellSize / 2} r={1} fill={colors.grid} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { pointerEvents: 'none' },
});
