import { StyleSheet, View } from 'react-native';

import { Banner } from '../design/Banner';
import { Skeleton } from '../design/Skeleton';
import { radii, spacing } from '../design/tokens';
import type { Product } from '../native/billing';
import { getSavingPercentage } from './prices';
import { ProductOption } from './ProductOption';

interface ProductListProps {
  /** `null` while loading. */
  products: readonly Product[] | null;
  selectedProduct: Product | undefined;
  onSelect: (product: Product) => void;
}

export function ProductList({ products, selectedProduct, onSelect }: ProductListProps) {
  if (products === null) {
    return (
      <View accessible role="progressbar" aria-label="Loading prices" style={styles.list}>
        <Skeleton height={68} radius={radii.large} />
        <Skeleton height={68} radius={radii.large} />
      </View>
    );
  }
  if (products.length === 0) {
    return (
      <Banner
        icon="store-off-outline"
        message="Subscriptions aren’t available on this device right now."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.list}>
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          savingPercentage={getSavingPercentage(product, products)}
          isSelected={product === selectedProduct}
          onSelect={() => onSelect(product)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
