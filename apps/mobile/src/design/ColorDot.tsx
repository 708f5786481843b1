import { View } from 'react-native';

import { radii } from './tokens';

interface ColorDotProps {
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 9 }: ColorDotProps) {
  return (
    <View style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: color }} />
  );
}
