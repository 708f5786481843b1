import type { Product } from '../native/billing';

const MONTHS_PER_YEAR = 12;

export function formatMonthlyPrice({ price, currencyCode }: Product): string {
  const format = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay: 'narrowSymbol',
  });
  return format.format(price / MONTHS_PER_YEAR);
}

/** Rounded down, so that the saving is never overstated. */
export function getSavingPercentage(product: Product, products: readonly Product[]): number {
  const monthly = products.find(({ period }) => period === 'month');
  return product.period === 'year' && monthly
    ? Math.floor(100 - (100 * product.price) / (monthly.price * MONTHS_PER_YEAR))
    : 0;
}
