import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from './color';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Text variant="captionMedium" color={foreground} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content's width inside a column.
  container: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
});
