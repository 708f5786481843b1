import { StyleSheet, View } from 'react-native';

import { Icon } from '../design/Icon';
import { minTouchTarget, namedCategoryColors, radii, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {Object.entries(namedCategoryColors).map(([name, color]) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            style={styles.cell}
            onPress={() => onChange(color)}
          >
            <View style={[styles.ring, isSelected && { borderWidth: 2, borderColor: color }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="check" color="onSwatch" />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const circle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.full,
} as const;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '16.66%', alignItems: 'center' },
  ring: { ...circle, width: minTouchTarget, height: minTouchTarget },
  swatch: { ...circle, width: 36, height: 36 },
});
