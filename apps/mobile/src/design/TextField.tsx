import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { countCodePoints } from './unicode';

interface TextFieldProps extends TextInputProps {
  /** Shows `label` above the field. */
  isLabelVisible?: boolean;
  /** Always shows "46 / 500". Otherwise the counter appears close to `maxLength`. */
  hasCounter?: boolean;
  /** Uses the paper's colour, to stand out on a sheet or panel. */
  isRecessed?: boolean;
  error?: string | null;
  icon?: IconName;
  /** A control inside the frame, after the text. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

const counterThresholdRatio = 0.9;

export function TextField({
  isLabelVisible,
  hasCounter,
  isRecessed,
  error,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { label, value, maxLength } = props;
  const length = countCodePoints(value);
  const isCounterVisible =
    maxLength !== undefined && (hasCounter || length >= maxLength * counterThresholdRatio);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={[styles.container, containerStyle]}>
      {isLabelVisible && (
        <Text aria-hidden variant="smallMedium" color="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: isRecessed ? colors.background : colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <View style={styles.row}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color="textMuted" />
            </View>
          )}
          <TextInput
            style={[styles.input, icon && styles.inputAfterIcon, style]}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
          {trailing && (
            <View style={[styles.trailing, props.multiline && styles.multilineTrailing]}>
              {trailing}
            </View>
          )}
        </View>
        {isCounterVisible && (
          <Text
            variant="caption"
            color={length >= maxLength ? 'warning' : 'textMuted'}
            align="right"
            style={styles.counter}
          >
            {length} / {maxLength}
          </Text>
        )}
      </View>
      {error ? (
        <LiveText role="alert" variant="small" color="danger">
          {error}
        </LiveText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: { borderWidth: 1, borderRadius: radii.large },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { paddingLeft: 14 },
  input: { flex: 1, minHeight: 50, paddingHorizontal: spacing.lg, paddingVertical: 13 },
  inputAfterIcon: { paddingLeft: spacing.sm },
  trailing: { padding: 3, paddingLeft: 0 },
  multilineTrailing: { alignSelf: 'flex-end' },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
