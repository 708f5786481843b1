import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from './color';
import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { useTheme } from './theme';
import { minTouchTarget, radii, spacing } from './tokens';
import { useFontScale } from './useFontScale';

/** With less room for the message, the action moves below it. */
const minMessageWidth = 150;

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
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.content}>
        <LiveText variant="small" color={foreground} style={[styles.message, { flexBasis }]}>
          {message}
        </LiveText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  // Offsets the button's own padding.
  action: { marginRight: -spacing.sm },
});
