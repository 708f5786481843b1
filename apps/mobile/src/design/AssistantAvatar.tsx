import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import {
  type ArtworkShape,
  type AssistantExpression,
  assistantHeads,
  headRotationOrigin,
  headViewBox,
} from './assistantArtwork';

export interface AssistantArtworkProps {
  expression?: AssistantExpression;
  size?: number;
}

export function ArtworkPaths({ shapes }: { shapes: ArtworkShape[] }) {
  return shapes.map(({ path, fill = 'none', stroke, strokeWidth }, index) => (
    <Path
      key={index}
      d={path}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}

export function AssistantHeadGroup({ expression }: { expression: AssistantExpression }) {
  const { rotationDegrees, shapes } = assistantHeads[expression];
  return (
    <G transform={`rotate(${rotationDegrees} ${headRotationOrigin.x} ${headRotationOrigin.y})`}>
      <ArtworkPaths shapes={shapes} />
    </G>
  );
}

export const AssistantAvatar = memo(function AssistantAvatar({
  expression = 'curious',
  size = 40,
}: AssistantArtworkProps) {
  const { x, y, size: viewSize } = headViewBox;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${x} ${y} ${viewSize} ${viewSize}`}>
      <AssistantHeadGroup expression={expression} />
    </Svg>
  );
});
