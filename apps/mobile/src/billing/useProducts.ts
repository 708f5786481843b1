import { useCallback, useEffect, useState } from 'react';

import type { Product } from '../native/billing';
import { useServices } from '../native/services';

/** `products` is null while loading, and empty when the store offers none or cannot be reached. */
export function useProducts() {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);
  const loadProducts = useCallback(() => {
    setProducts(null);
    billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing]);
  useEffect(loadProducts, [loadProducts]);
  return { products, loadProducts };
}
