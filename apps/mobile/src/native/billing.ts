export interface Product {
  id: string;
  period: 'month' | 'year';
  /** The billed price in major units of `currencyCode`. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** The billed price as the store formats it. */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'pending' | 'cancelled' | 'failed' };

export type BillingStatus = { status: 'active'; receipt: string } | { status: 'pending' | 'none' };

/** The app store's side of a subscription. Only a receipt that the server verifies changes a plan. */
export interface Billing {
  /** An empty list means that purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  /** Resolves to the receipts of the store account's active subscriptions. */
  restorePurchases(): Promise<string[]>;
  getStatus(): Promise<BillingStatus>;
}
