import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Schemas } from '../api/types';
import { resolveStrokeColor } from '../canvas/render/drawStroke';
import { mixColors } from '../design/color';
import { DotGrid } from '../design/DotGrid';
import { useTheme } from '../design/theme';
import { type Colors, radii } from '../design/tokens';
import { layoutMiniature, MINIATURE_SIZE, type MiniatureLayout } from './miniatureLayout';

export const MINIATURE_ASPECT_RATIO = MINIATURE_SIZE.width / MINIATURE_SIZE.height;

function getCardAppearance(
  { kind, color, rect }: MiniatureLayout['cards'][number],
  colors: Colors
) {
  if (kind === 'sticky') {
    return { rx: 1, fill: colors.sticky };
  }
  if (kind === 'cluster') {
    const fill = color ? mixColors(color, colors.surface, 0.6) : colors.text;
    return { rx: rect.height / 2, fill, stroke: color ?? colors.text };
  }
  return {
    rx: Math.min(3, rect.height / 4),
    fill: color ? mixColors(color, colors.surface, 0.22) : colors.surface,
    stroke: color ?? colors.connection,
  };
}

interface BoardMiniatureProps {
  miniature: Schemas['Miniature'];
}

export const BoardMiniature = memo(function BoardMiniature({ miniature }: BoardMiniatureProps) {
  const { colors } = useTheme();
  const { cards, connectionPath, strokes } = layoutMiniature(miniature);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.background }]}>
      <DotGrid cellSize={13} />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${MINIATURE_SIZE.width} ${MINIATURE_SIZE.height}`}
        >
          {connectionPath !== '' && (
            <Path d={connectionPath} fill="none" stroke={colors.connection} strokeWidth={0.8} />
          )}
          {cards.map(card => (
            <Rect
              key={card.id}
              {...card.rect}
              strokeWidth={0.9}
              {...getCardAppearance(card, colors)}
            />
          ))}
          {strokes.map(({ path, color }, index) => (
            <Path
              key={index}
              d={path}
              fill="none"
              stroke={resolveStrokeColor(colors, color)}
              strokeWidth={1.2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { aspectRatio: MINIATURE_ASPECT_RATIO, overflow: 'hidden', borderRadius: radii.medium },
});
