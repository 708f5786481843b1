import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from './color';
import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { useTheme } from './theme';
import { minTouchTarget, radii, spacing } from './tokens';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

/** An inline notice, such as "offline" or a failure that leaves the screen usable. */
export function Banner({ message, tone = 'warning', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <LiveText variant="small" color={foreground} style={styles.message}>
        {message}
      </LiveText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.large,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
