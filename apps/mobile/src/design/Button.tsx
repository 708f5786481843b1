import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type IconName, LabelIcon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, minTouchTarget, radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { background: 'accent', foreground: 'onAccent', border: 'transparent' },
  secondary: { background: 'surface', foreground: 'text', border: 'border' },
  tonal: { background: 'accentMuted', foreground: 'accent', border: 'transparent' },
  muted: { background: 'surfaceMuted', foreground: 'textMuted', border: 'transparent' },
  inverse: { background: 'text', foreground: 'background', border: 'transparent' },
  danger: { background: 'danger', foreground: 'onAccent', border: 'transparent' },
  ghost: { background: 'transparent', foreground: 'textMuted', border: 'transparent' },
  link: { background: 'transparent', foreground: 'accent', border: 'transparent' },
} satisfies Record<string, Record<'background' | 'foreground' | 'border', ColorName>>;

type ButtonVariant = keyof typeof variants;

const solidVariants: ButtonVariant[] = ['primary', 'inverse', 'danger'];

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Artwork shown before the label. */
  leading?: ReactNode;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  leading,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  // A translucent fill would let the paper's dots show through.
  const isMuted = Boolean(props.disabled) && solidVariants.includes(variant);
  const { background, foreground, border } = variants[isMuted ? 'muted' : variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      feedback={background === 'transparent' ? 'highlight' : 'scale'}
      style={[
        styles.button,
        isSmall && styles.small,
        isMuted && styles.opaque,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && leading}
      {!isLoading && icon && <LabelIcon name={icon} size={isSmall ? 18 : 22} color={foreground} />}
      <Text
        variant={isSmall ? 'smallStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.large,
    borderWidth: 1,
  },
  small: { minHeight: minTouchTarget, gap: 6, paddingHorizontal: spacing.md },
  opaque: { opacity: 1 },
  label: { flexShrink: 1 },
});
