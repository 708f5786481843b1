import { v4 as generateUuid } from 'uuid';

import type { Billing, BillingStatus, Product, PurchaseResult } from '../../src/native/billing';

const SANDBOX_PRODUCTS: Product[] = [
  { id: 'yearly', period: 'year', price: 47.99, currencyCode: 'USD', displayPrice: '$47.99' },
  { id: 'monthly', period: 'month', price: 5.99, currencyCode: 'USD', displayPrice: '$5.99' },
];

/** Simulates a store. Only the development server accepts its receipts. */
export class SandboxBilling implements Billing {
  products = SANDBOX_PRODUCTS;
  /** The outcome of the next purchase. */
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  receipt: string | null = null;

  async getProducts() {
    return this.products;
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    if (this.purchaseStatus !== 'purchased') {
      return { status: this.purchaseStatus };
    }
    this.receipt = `sandbox:${productId}:${generateUuid()}`;
    return { status: 'purchased', receipt: this.receipt };
  }

  async restorePurchases() {
    return this.receipt === null ? [] : [this.receipt];
  }

  async getStatus(): Promise<BillingStatus> {
    return this.receipt === null ? { status: 'none' } : { status: 'active', receipt: this.receipt };
  }
}
