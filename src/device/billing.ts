import type { ProductId } from '@woolgather/domain/billing/products';

export interface StoreProduct {
  id: ProductId;
  /** The price as the store words it, such as "$4.99". */
  displayPrice: string;
  /** The price in millionths of the currency's unit. */
  priceMicros: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type PurchaseOutcome =
  | { status: 'purchased'; transactionId: string }
  | { status: 'pending' | 'cancelled' | 'declined' };

/** The phone's side of an app store. `accountId` is the signed-in user's id, which the store attaches to a purchase. */
export interface Billing {
  /** Omits a product that the store does not sell in the user's country. */
  getProducts(productIds: readonly ProductId[]): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. For a subscriber, buying another plan replaces the current one. */
  purchase(productId: ProductId, accountId: string): Promise<PurchaseOutcome>;
  /** Resolves to the transaction ids of the store account's current subscriptions. */
  restore(accountId: string): Promise<string[]>;
  /** Resolves to the ids of the transactions that are paid for and not yet finished. */
  getUnfinished(accountId: string): Promise<string[]>;
  /** Marks a transaction as delivered. Does nothing if it is already finished. */
  finish(transactionId: string): Promise<void>;
  /** Calls `listener` when `getUnfinished` may have a new result. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Opens the store's page for cancelling and for changing the payment method. */
  openSubscriptionSettings(accountId: string): Promise<void>;
}
