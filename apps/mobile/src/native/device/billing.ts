import type { Billing } from '../billing';

/** Lists no products, so the Paywall reports that purchases are unavailable. See docs/release.md. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchaseProduct: async () => ({ status: 'failed' }),
  restorePurchases: async () => [],
  getStatus: async () => ({ status: 'none' }),
};
