import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { type ColorName, minTouchTarget, radii } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  plain: { background: 'transparent', foreground: 'text' },
  tonal: { background: 'accentMuted', foreground: 'accent' },
  muted: { background: 'surfaceMuted', foreground: 'textMuted' },
  primary: { background: 'accent', foreground: 'onAccent' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof variants;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = 24,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const isMuted = Boolean(props.disabled) && variant === 'primary';
  const { background, foreground } = variants[isMuted ? 'muted' : variant];
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      feedback={variant === 'plain' ? 'highlight' : 'scale'}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isMuted && styles.opaque,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minTouchTarget,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
  },
  opaque: { opacity: 1 },
});
