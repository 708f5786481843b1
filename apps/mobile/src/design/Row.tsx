import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, LabelIcon } from './Icon';
import { Text } from './Text';
import { type ColorName, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useFontScale } from './useFontScale';

interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Cuts both texts in the middle, for those with no spaces to wrap at, such as an address. */
  isSingleLine?: boolean;
  color?: ColorName;
}

/** A row of a `Panel`. With `onPress` it is a button. */
export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isSingleLine,
  color = 'text',
  style,
  ...props
}: RowProps) {
  const maxLineCount = Math.ceil(4 * useFontScale());
  const lineProps = isSingleLine
    ? ({ numberOfLines: 1, ellipsizeMode: 'middle' } as const)
    : { numberOfLines: maxLineCount };
  const content = (
    <>
      {icon && <LabelIcon name={icon} color={color === 'text' ? 'textMuted' : color} />}
      {leading}
      <View style={styles.text}>
        <Text
          variant={subtitle || color === 'accent' ? 'bodyStrong' : 'body'}
          color={color}
          {...lineProps}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted" {...lineProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="small" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <LabelIcon name="chevron-right" color="textMuted" />}
    </>
  );
  return props.onPress ? (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      feedback="highlight"
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: 1, paddingVertical: spacing.md },
  value: { maxWidth: '45%' },
});
