import { Fill, Shader, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Colors } from '../../design/tokens';
import type { Camera } from '../camera/camera';

/** Board units. */
const GRID_SPACING = 24;
/** Screen points. Below this, every other dot is left out. */
const MIN_SCREEN_SPACING = 12;

const GRID_SHADER = `
uniform float2 offset;
uniform float spacing;
uniform half4 paperColor;
uniform half4 dotColor;

half4 main(float2 position) {
  float distanceToDot = length(mod(position + offset, spacing) - spacing * 0.5);
  // A constant alpha lets Skia draw without blending.
  return half4(mix(dotColor.rgb, paperColor.rgb, saturate(distanceToDot * 1.5 - 1.1)), 1);
}`;

interface GridLayerProps {
  camera: SharedValue<Camera>;
  colors: Colors;
}

/** Paper and dots in one draw call, whatever the zoom. */
export function GridLayer({ camera, colors }: GridLayerProps) {
  const effect = useMemo(() => Skia.RuntimeEffect.Make(GRID_SHADER), []);
  const paperColor = useMemo(() => Array.from(Skia.Color(colors.background)), [colors]);
  const dotColor = useMemo(() => Array.from(Skia.Color(colors.grid)), [colors]);

  const uniforms = useDerivedValue(() => {
    const { x, y, zoom } = camera.value;
    const spacing = GRID_SPACING * zoom * (GRID_SPACING * zoom < MIN_SCREEN_SPACING ? 2 : 1);
    // The remainder is taken here, in double precision, so that dots stay even far from the origin.
    const offset = [x, y].map(position => (position * zoom + spacing / 2) % spacing);
    return { offset, spacing, paperColor, dotColor };
  });

  if (!effect) throw new Error('GRID_SHADER failed to compile');
  return (
    <Fill>
      <Shader source={effect} uniforms={uniforms} />
    </Fill>
  );
}
