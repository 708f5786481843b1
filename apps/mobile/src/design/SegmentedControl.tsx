import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { minTouchTarget, radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

export interface RadioGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: RadioGroupProps<Value>) {
  const styles = useStyles();
  const textVariant = useIsNarrow() ? 'captionMedium' : 'smallMedium';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={isSelected ? undefined : () => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant={textVariant} color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: 3,
      borderRadius: radii.medium + 2,
      backgroundColor: colors.surfaceMuted,
    },
    target: { flexGrow: 1, minHeight: minTouchTarget, paddingVertical: 3 },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.medium,
    },
    selectedSegment: {
      backgroundColor: isDark ? colors.border : colors.surface,
      boxShadow: shadows.raised,
    },
  })
);
