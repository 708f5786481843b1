import { type Ref, useContext, useImperativeHandle, useRef } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { InputFocusContext } from './InputFocusContext';
import { useTheme } from './theme';
import type { ColorName } from './tokens';
import { getMaxFontScale, type TextVariant, textVariants } from './typography';
import { limitTextEdit } from './unicode';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  /** In code points, unlike React Native's `maxLength`, which counts UTF-16 units. */
  maxLength?: number;
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<TextInputHandle>;
}

/** An input with no frame, for editing text in place. Forms use `TextField`. */
export function TextInput({
  label,
  value,
  maxLength = Infinity,
  variant = 'body',
  color = 'text',
  onChangeText,
  onFocus,
  onBlur,
  style,
  ref,
  ...props
}: TextInputProps) {
  const { colors, isDark } = useTheme();
  const setFocusedInput = useContext(InputFocusContext);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as NativeTextInput, []);
  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      value={value}
      onChangeText={text => onChangeText?.(limitTextEdit(value, text, maxLength))}
      onFocus={event => {
        setFocusedInput?.(inputRef.current);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocusedInput?.(null);
        onBlur?.(event);
      }}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textVariants[variant],
        styles.input,
        // On iOS a line height moves single-line text off its vertical centre.
        props.multiline ? styles.multiline : styles.singleLine,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { verticalAlign: 'top' },
  singleLine: { lineHeight: undefined },
});
