import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, minTouchTarget, radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

const variants = {
  muted: { background: 'surfaceMuted', foreground: 'textMuted', border: 'transparent' },
  strong: { background: 'surfaceMuted', foreground: 'text', border: 'transparent' },
  selected: { background: 'text', foreground: 'background', border: 'transparent' },
  accent: { background: 'accentMuted', foreground: 'accent', border: 'transparent' },
  outlined: { background: 'surface', foreground: 'text', border: 'border' },
  dashed: { background: 'transparent', foreground: 'textMuted', border: 'connection' },
} satisfies Record<string, Record<'background' | 'foreground' | 'border', ColorName>>;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** A chip with only an icon needs `aria-label`. */
  label?: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
  maxFontSizeMultiplier?: number;
  /** Takes the place of `label`. */
  children?: ReactNode;
}

/** A 36 pt pill inside a 44 pt touch target. Without `onPress` it is plain text. */
export function Chip({
  label,
  variant = 'muted',
  icon,
  trailingIcon,
  dotColor,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { background, foreground, border } = variants[variant];
  const pill = (
    <View
      style={[
        styles.pill,
        isNarrow && styles.narrow,
        variant === 'dashed' && styles.dashed,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {dotColor && <ColorDot color={dotColor} />}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      {label !== undefined && (
        <Text
          variant={isNarrow ? 'captionMedium' : 'smallMedium'}
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {children}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </View>
  );
  return props.onPress ? (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      {pill}
    </Touchable>
  ) : (
    <View style={[styles.target, style]}>{pill}</View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: minTouchTarget,
    minWidth: minTouchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  narrow: { paddingHorizontal: spacing.sm + 1 },
  dashed: { borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
