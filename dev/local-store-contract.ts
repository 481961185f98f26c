import type { PlanId, ProductId } from '@woolgather/domain/billing/products';
import type { SubscriptionState } from '@woolgather/domain/billing/records';

/** `approve` and `cancel` settle a pending purchase. On a subscription, `cancel` and `resume` turn renewal off and on. */
export const STORE_EVENTS = [
  'approve',
  'renew',
  'cancel',
  'resume',
  'grace',
  'expire',
  'refund',
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export interface ListedTransaction {
  id: string;
  accountId: string;
  productId: ProductId;
  state: 'pending' | 'cancelled' | 'purchased' | 'refunded';
  isFinished: boolean;
  /** Present on the newest transaction of a subscription only. */
  subscription: {
    state: SubscriptionState;
    renewalPlanId: PlanId | null;
    expiresAt: string;
  } | null;
  /** The events that the store accepts for it now. */
  events: StoreEvent[];
}

/** The response of `GET /dev/store/transactions`. */
export interface TransactionList {
  items: ListedTransaction[];
  /** By `accountId`. */
  usernames: Record<string, string>;
}
