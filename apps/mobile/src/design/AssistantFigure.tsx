import { memo } from 'react';
import Svg from 'react-native-svg';

import { assistantBody, figureViewBox } from './assistantArtwork';
import { ArtworkPaths, type AssistantArtworkProps, AssistantHeadGroup } from './AssistantAvatar';

export const AssistantFigure = memo(function AssistantFigure({
  expression = 'curious',
  size = 160,
}: AssistantArtworkProps) {
  const { x, y, size: viewSize } = figureViewBox;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${x} ${y} ${viewSize} ${viewSize}`}>
      <ArtworkPaths shapes={assistantBody} />
      <AssistantHeadGroup expression={expression} />
    </Svg>
  );
});
