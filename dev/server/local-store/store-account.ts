import { randomUUID } from 'node:crypto';
import {
  isPlanId,
  PLAN_MONTH_COUNTS,
  type PlanId,
  type ProductId,
} from '@woolgather/domain/billing/products';
import type { SubscriptionState } from '@woolgather/domain/billing/records';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import type {
  ListedTransaction,
  StoreEvent,
} from '../../local-store-contract.ts';

const GRACE_PERIOD_DAYS = 16;

// Times are milliseconds since the epoch, because an account is stored as JSON.

export interface TransactionData {
  id: string;
  productId: ProductId;
  state: ListedTransaction['state'];
  purchasedAt: number;
  isFinished: boolean;
  subscriptionId?: string;
  /** The user that the app attached. A renewal has none. */
  userId?: string;
}

export interface SubscriptionData {
  id: string;
  latestTransactionId: string;
  planId: PlanId;
  renewalPlanId: PlanId | null;
  state: SubscriptionState;
  paidUntil: number;
  /** Later than `paidUntil` during a grace period. */
  expiresAt: number;
}

export interface AccountData {
  transactions: TransactionData[];
  subscriptions: SubscriptionData[];
}

function isRunning({ state }: SubscriptionData): boolean {
  return state === 'active' || state === 'grace';
}

/** The store's rules for one customer. Methods change `data` in place. A subscription renews only on a `renew` event. */
export class StoreAccount {
  constructor(
    readonly data: AccountData,
    private readonly now: number,
  ) {
    for (const subscription of data.subscriptions) {
      if (isRunning(subscription) && subscription.expiresAt <= now) {
        this.endSubscription(subscription, 'expired');
      }
    }
  }

  getTransaction(transactionId: string): TransactionData {
    return this.data.transactions.find(({ id }) => id === transactionId)!;
  }

  findSubscription({
    subscriptionId,
  }: TransactionData): SubscriptionData | undefined {
    return this.data.subscriptions.find(({ id }) => id === subscriptionId);
  }

  /** A subscriber is charged now only for a longer plan. Any other choice takes effect at the next renewal. */
  buyProduct(
    productId: ProductId,
    state: 'purchased' | 'pending' | 'cancelled',
  ): TransactionData {
    const running = this.data.subscriptions.find(isRunning);
    if (
      running &&
      state === 'purchased' &&
      isPlanId(productId) &&
      PLAN_MONTH_COUNTS[productId] <= PLAN_MONTH_COUNTS[running.planId]
    ) {
      running.renewalPlanId = productId;
      return this.getTransaction(running.latestTransactionId);
    }
    const transaction = this.addTransaction(productId, state);
    if (state === 'purchased') {
      this.chargeTransaction(transaction, running);
    }
    return transaction;
  }

  listEvents(transaction: TransactionData): StoreEvent[] {
    if (transaction.state === 'pending') {
      return ['approve', 'cancel'];
    }
    if (transaction.state !== 'purchased') {
      return [];
    }
    const subscription = this.findSubscription(transaction);
    if (!subscription || subscription.state === 'revoked') {
      return ['refund'];
    }
    return isRunning(subscription)
      ? [
          'renew',
          subscription.renewalPlanId ? 'cancel' : 'resume',
          'grace',
          'expire',
          'refund',
        ]
      : ['renew', 'grace', 'refund'];
  }

  /** An event that `listEvents` does not name changes nothing. */
  applyEvent(transaction: TransactionData, event: StoreEvent): void {
    if (!this.listEvents(transaction).includes(event)) {
      return;
    }
    const subscription = this.findSubscription(transaction);
    if (event === 'refund') {
      transaction.state = 'refunded';
    }
    if (subscription) {
      this.applySubscriptionEvent(subscription, event);
    } else if (event === 'approve') {
      this.chargeTransaction(
        transaction,
        this.data.subscriptions.find(isRunning),
      );
    } else if (event === 'cancel') {
      transaction.state = 'cancelled';
    }
  }

  private applySubscriptionEvent(
    subscription: SubscriptionData,
    event: StoreEvent,
  ): void {
    const nextPlanId = subscription.renewalPlanId ?? subscription.planId;
    switch (event) {
      case 'renew':
        this.chargeTransaction(
          this.addTransaction(nextPlanId, 'purchased'),
          subscription,
        );
        break;
      case 'cancel':
        subscription.renewalPlanId = null;
        break;
      case 'resume':
        subscription.renewalPlanId = nextPlanId;
        break;
      case 'grace':
        subscription.state = 'grace';
        subscription.renewalPlanId = nextPlanId;
        subscription.expiresAt = addDays(
          subscription.paidUntil,
          GRACE_PERIOD_DAYS,
        ).getTime();
        break;
      case 'expire':
        this.endSubscription(subscription, 'expired');
        break;
      case 'refund':
        this.endSubscription(subscription, 'revoked');
        break;
    }
  }

  private addTransaction(
    productId: ProductId,
    state: TransactionData['state'],
  ): TransactionData {
    const transaction = {
      id: `local-${randomUUID()}`,
      productId,
      state,
      purchasedAt: this.now,
      isFinished: false,
    };
    this.data.transactions.push(transaction);
    return transaction;
  }

  /** A plan's charge extends `current`, or starts a subscription if there is none. */
  private chargeTransaction(
    transaction: TransactionData,
    current?: SubscriptionData,
  ): void {
    transaction.state = 'purchased';
    const planId = transaction.productId;
    if (!isPlanId(planId)) {
      return;
    }
    const periodStart = Math.max(this.now, current?.paidUntil ?? 0);
    const paidUntil = addMonths(
      periodStart,
      PLAN_MONTH_COUNTS[planId],
    ).getTime();
    transaction.subscriptionId = current?.id ?? transaction.id;
    this.data.subscriptions = [
      ...this.data.subscriptions.filter(
        subscription => subscription !== current,
      ),
      {
        id: transaction.subscriptionId,
        latestTransactionId: transaction.id,
        planId,
        renewalPlanId: planId,
        state: 'active',
        paidUntil,
        expiresAt: paidUntil,
      },
    ];
  }

  private endSubscription(
    subscription: SubscriptionData,
    state: 'expired' | 'revoked',
  ): void {
    subscription.state = state;
    subscription.renewalPlanId = null;
    subscription.paidUntil = Math.min(subscription.paidUntil, this.now);
    subscription.expiresAt = Math.min(subscription.expiresAt, this.now);
  }
}
