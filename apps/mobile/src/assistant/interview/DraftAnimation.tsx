import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AssistantFigure } from '../../design/AssistantFigure';
import { mixColors } from '../../design/color';
import { timings } from '../../design/motion';
import { useTheme } from '../../design/theme';
import { namedCategoryColors, radii } from '../../design/tokens';

const WIDTH = 300;
const HEIGHT = 216;

const BRANCHES = [
  { left: 0, top: 0, color: namedCategoryColors.Sky, path: 'M48 38Q50 98 130 104' },
  { left: 204, top: 10, color: namedCategoryColors.Yellow, path: 'M252 48Q250 100 170 104' },
  { left: 8, top: 176, color: namedCategoryColors.Pink, path: 'M56 176Q60 110 130 106' },
  { left: 200, top: 172, color: namedCategoryColors.Green, path: 'M248 172Q244 110 170 106' },
];

export const BRANCH_COUNT = BRANCHES.length;

interface ClusterShapeProps {
  branch: (typeof BRANCHES)[number];
  isFilled: boolean;
}

function ClusterShape({ branch: { left, top, color }, isFilled }: ClusterShapeProps) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(isFilled ? 1 : 0, timings.slow)), [progress, isFilled]);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));
  const backgroundColor = mixColors(color, colors.surface, 0.24);
  return (
    <View style={[styles.cluster, { left, top, backgroundColor: colors.surfaceMuted }]}>
      <Animated.View style={[styles.fill, { backgroundColor, borderColor: color }, fillStyle]} />
    </View>
  );
}

interface DraftAnimationProps {
  filledCount: number;
}

export function DraftAnimation({ filledCount }: DraftAnimationProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.stage}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT}>
          {BRANCHES.map(({ path }, index) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={colors.connection}
              strokeWidth={1.5}
              strokeDasharray={index < filledCount ? undefined : [4, 5]}
            />
          ))}
        </Svg>
      </View>
      {BRANCHES.map((branch, index) => (
        <ClusterShape key={branch.path} branch={branch} isFilled={index < filledCount} />
      ))}
      <View>
        <AssistantFigure expression="thinking" size={120} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  cluster: { position: 'absolute', width: 96, height: 38, borderRadius: radii.full },
  fill: { flex: 1, borderWidth: 1, borderRadius: radii.full },
});
