import { StyleSheet, View } from 'react-native';

import { Badge } from '../design/Badge';
import { LabelIcon } from '../design/Icon';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useHasLargeText } from '../design/useHasLargeText';
import type { Product } from '../native/billing';
import { formatMonthlyPrice } from './prices';

interface ProductOptionProps {
  product: Product;
  savingPercentage: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductOption({
  product,
  savingPercentage,
  isSelected,
  onSelect,
}: ProductOptionProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isYearly = product.period === 'year';
  const name = isYearly ? 'Yearly' : 'Monthly';
  const price = <Text variant="bodyStrong">{product.displayPrice}</Text>;
  const savingBadge = savingPercentage > 0 && (
    <Badge label={`Save ${savingPercentage}%`} tone="accent" />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${product.displayPrice} a ${product.period}`}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onSelect}
    >
      <LabelIcon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View style={styles.text}>
        <View style={[styles.nameRow, hasLargeText && styles.priceRow]}>
          <Text variant="bodyStrong">{name}</Text>
          {hasLargeText ? price : savingBadge}
        </View>
        <Text variant="small" color="textMuted">
          {isYearly ? `${formatMonthlyPrice(product)} a month` : 'Cancel any time'}
        </Text>
        {hasLargeText && <View style={styles.nameRow}>{savingBadge}</View>}
      </View>
      {!hasLargeText && price}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.large,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.accent },
    text: { flex: 1 },
    nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    priceRow: { justifyContent: 'space-between' },
  })
);
