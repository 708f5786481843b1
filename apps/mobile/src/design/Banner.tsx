import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from './color';
import { type IconName, LabelIcon } from './Icon';
import { LiveText } from './LiveText';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { useFontScale } from './useFontScale';

/** With less room for the message, the action moves below it. */
const minMessageWidth = 180;

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

/** An inline notice, such as "offline" or a failure that leaves the screen usable. */
export function Banner({
  message,
  tone = 'warning',
  icon = tone === 'danger' ? 'alert-circle-outline' : undefined,
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const flexBasis = minMessageWidth * useFontScale();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={[styles.message, { flexBasis }]}>
        {icon && <LabelIcon name={icon} size={20} color={foreground} />}
        <LiveText variant="small" color={foreground} style={styles.text}>
          {message}
        </LiveText>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    rowGap: spacing.sm,
    borderRadius: radii.large,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  // Offsets the button's own padding.
  action: { marginRight: -spacing.sm, marginVertical: -spacing.md },
});
