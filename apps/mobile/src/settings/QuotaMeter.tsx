import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../api/types';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { useHasLargeText } from '../design/useHasLargeText';

interface QuotaMeterProps {
  label: string;
  allowance: Schemas['Allowance'];
}

export function QuotaMeter({ label, allowance: { remaining, limit } }: QuotaMeterProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const valueText = `${remaining} of ${limit} left`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={limit}
      aria-valuenow={remaining}
      aria-valuetext={valueText}
      style={styles.meter}
    >
      <View style={!hasLargeText && styles.labelRow}>
        <Text variant="small">{label}</Text>
        <Text variant="small" color="textMuted">
          {valueText}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(remaining / limit) * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    meter: { gap: spacing.xs },
    labelRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    track: { height: 6, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
    fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.accent },
  })
);
