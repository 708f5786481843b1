import { Canvas } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../design/theme';
import { useCameraEvents } from './camera/useCameraEvents';
import type { CanvasSession } from './CanvasSession';
import { useCanvasGesture } from './gestures/useCanvasGesture';
import { GridLayer } from './layers/GridLayer';
import { SceneLayers } from './layers/SceneLayers';
import { AccessibilityLayer } from './overlays/AccessibilityLayer';
import { RemoteCursors } from './presence/RemoteCursors';
import { useRemoteStrokes } from './presence/useRemoteStrokes';

interface BoardCanvasProps {
  boardId: string;
  session: CanvasSession;
}

/** Memoised, because every render makes Skia record its scene graph again. */
export const BoardCanvas = memo(function BoardCanvas({ boardId, session }: BoardCanvasProps) {
  const { state } = session;
  const { colors } = useTheme();
  const gesture = useCanvasGesture(state);
  const remoteStrokes = useRemoteStrokes(boardId);
  useCameraEvents(state);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <Canvas style={StyleSheet.absoluteFill}>
          <GridLayer camera={state.camera} colors={colors} />
          <SceneLayers state={state} colors={colors} remoteStrokes={remoteStrokes} />
        </Canvas>
        <RemoteCursors boardId={boardId} camera={state.camera} viewport={state.viewport} />
        <AccessibilityLayer session={session} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
