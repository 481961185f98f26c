import type { IncomingHttpHeaders } from 'node:http';
import type { PlanId, ProductId } from '@woolgather/domain/billing/products';
import type { SubscriptionState } from '@woolgather/domain/billing/records';

/** The present state of a subscription, whichever of its transactions was looked up. */
export interface StoreSubscription {
  /** Shared by all renewals: Apple's `originalTransactionId`, or Play's `purchaseToken`. */
  id: string;
  planId: PlanId;
  /** The plan of the next period. Null when the subscription does not renew. */
  renewalPlanId: PlanId | null;
  state: SubscriptionState;
  /** When access ends or ended: the end of the paid period or of the grace period, or the time of revocation. */
  expiresAt: Date;
}

export interface StoreTransaction {
  /** Unique to one charge. Each renewal has its own. */
  id: string;
  productId: ProductId;
  quantity: number;
  state: 'pending' | 'cancelled' | 'purchased' | 'refunded';
  /** The lowercase user id that the app attached to the purchase. Null for one made outside the app. */
  accountId: string | null;
  purchasedAt: Date;
  /** When the store produced this data. Of two answers about one transaction or subscription, the later one wins. */
  signedAt: Date;
  /** Null for a token pack. */
  subscription: StoreSubscription | null;
}

export interface StoreNotification {
  headers: IncomingHttpHeaders;
  body: unknown;
}

/** The server's side of an app store. Each method rejects when the store cannot be reached. */
export abstract class PurchaseVerifier {
  /** Resolves to null unless the store issued `transactionId` for this app, environment and product list. */
  abstract verifyTransaction(
    transactionId: string,
  ): Promise<StoreTransaction | null>;

  /** Tells the store that the purchase was delivered. Play refunds it after three days otherwise. Must be idempotent. */
  abstract acknowledgeTransaction(transactionId: string): Promise<void>;

  /** Resolves to the id of the transaction that changed, or to null unless the store sent `notification`. */
  abstract decodeNotification(
    notification: StoreNotification,
  ): Promise<string | null>;
}
