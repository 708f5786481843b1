import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `scale` suits filled controls, and `highlight` those with no background. */
  feedback?: 'scale' | 'highlight';
}

/** A button with the app's pressed and disabled states. */
export function Touchable({ style, feedback = 'scale', disabled, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'scale' ? styles.scaled : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.82, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
