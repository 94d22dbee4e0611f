/** The one non-consumable product, under the same id in both stores. */
export const PRO_PRODUCT_ID = 'app.bunting.planner.pro';

export interface BillingResult {
  /** `ok` means that the store answered, whether or not Pro is owned. */
  status: 'ok' | 'cancelled' | 'failed';
  /** True only if the store vouched for a purchase just now, which it may do with no price. */
  proUnlocked: boolean;
  /** From `getPrice()`, as the store writes it. */
  price?: string;
  /** A purchase awaits approval or payment. The status is `ok`, and `onChange` tells the outcome. */
  pending?: boolean;
  /** The store says that it took the purchase back, which is more than not finding one. */
  refunded?: boolean;
}

/** No call rejects. Pass every result to `nextEntitlement`. */
export interface Billing {
  /** Also the silent check of ownership, to be made at launch and on each return to the app. */
  getPrice(): Promise<BillingResult>;
  buy(productId: string): Promise<BillingResult>;
  /** May ask the parent to sign in to the store, so call it only on a tap. */
  restore(): Promise<BillingResult>;
  /** Tells of a late approval or a refund. Returns the function that stops listening. */
  onChange(listener: (result: BillingResult) => void): () => void;
}
