import { StyleSheet, View } from 'react-native';

import { mixColors, type Tone, toneColors } from './color';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { radii } from './tokens';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A category colour, which overrides `tone`. */
  tint?: string;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'neutral', tint, size = 44, isRound }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const backgroundColor = tint ? mixColors(tint, colors.surface, 0.18) : colors[background];
  const borderRadius = isRound ? radii.full : radii.large;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={foreground}
        tint={tint && mixColors(tint, colors.text, 0.8)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
