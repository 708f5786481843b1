import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { RadioGroupProps } from './SegmentedControl';

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={option.value === value ? 'selected' : 'muted'}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
