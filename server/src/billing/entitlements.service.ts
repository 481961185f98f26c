import { Injectable } from '@nestjs/common';
import { isRenewing } from '@woolgather/domain/billing/premium';
import {
  isPlanId,
  PACK_TOKEN_COUNTS,
} from '@woolgather/domain/billing/products';
import { addMinutes } from 'date-fns/addMinutes';
import { eq, lte } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { acquireLock } from '../core/database/transactions.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { updateUser } from '../users/users.queries.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import { findPremiumEnd } from './billing.queries.ts';
import { purchases, subscriptions, type PurchaseRow } from './billing.table.ts';
import type {
  StoreSubscription,
  StoreTransaction,
} from './purchase-verifier.ts';

const RECHECK_INTERVAL_MINUTES = 15;

type TokenCounts = Pick<PurchaseRow, 'tokensGranted' | 'tokensRevoked'>;

/** A subscription is checked when it expires, and repeatedly while the store has yet to decide on its renewal. */
function getRecheckTime(
  subscription: StoreSubscription,
  now: Date,
): Date | null {
  if (subscription.expiresAt > now) {
    return subscription.expiresAt;
  }
  return isRenewing(subscription)
    ? addMinutes(now, RECHECK_INTERVAL_MINUTES)
    : null;
}

export function lockEntitlements(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  return acquireLock(transaction, `entitlements:${userId}`);
}

/** Brings a user's tokens and `premiumUntil` in line with what the store says. Applying one answer twice changes nothing. */
@Injectable()
export class EntitlementsService {
  constructor(
    private readonly clock: Clock,
    private readonly broadcaster: Broadcaster,
    private readonly wallet: WalletService,
  ) {}

  /** `storeTransaction` must be purchased or refunded, and belong to `userId`. */
  async applyStoreTransaction(
    transaction: Transaction,
    userId: string,
    storeTransaction: StoreTransaction,
  ): Promise<PurchaseRow> {
    await lockEntitlements(transaction, userId);
    const { subscription } = storeTransaction;
    if (subscription) {
      await this.saveSubscription(
        transaction,
        userId,
        subscription,
        storeTransaction,
      );
    }
    const purchase = await this.savePurchase(
      transaction,
      userId,
      storeTransaction,
    );
    this.announcePurchase(transaction, userId, purchase.id);
    return purchase;
  }

  async updatePremiumUntil(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    await updateUser(transaction, userId, {
      premiumUntil: await findPremiumEnd(transaction, userId),
    });
  }

  announcePurchase(
    transaction: Transaction,
    userId: string,
    purchaseId: string,
  ): void {
    this.broadcaster.emitToUsers(transaction, [userId], 'billing:changed', {
      purchaseId,
    });
  }

  private async saveSubscription(
    transaction: Transaction,
    userId: string,
    subscription: StoreSubscription,
    { id: transactionId, signedAt }: StoreTransaction,
  ): Promise<void> {
    const recheckAt = getRecheckTime(subscription, this.clock.now());
    const values = {
      ...subscription,
      userId,
      transactionId,
      signedAt,
      recheckAt,
    };
    await transaction
      .insert(subscriptions)
      .values(values)
      .onConflictDoUpdate({
        target: subscriptions.id,
        set: values,
        setWhere: lte(subscriptions.signedAt, signedAt),
      });
    await this.updatePremiumUntil(transaction, userId);
  }

  private async savePurchase(
    transaction: Transaction,
    userId: string,
    storeTransaction: StoreTransaction,
  ): Promise<PurchaseRow> {
    const {
      id: transactionId,
      productId,
      purchasedAt,
      signedAt,
    } = storeTransaction;
    const refunded = storeTransaction.state === 'refunded';
    await transaction
      .insert(purchases)
      .values({
        userId,
        transactionId,
        productId,
        refunded,
        signedAt,
        createdAt: purchasedAt,
      })
      .onConflictDoNothing();
    const [stored] = await transaction
      .select()
      .from(purchases)
      .where(eq(purchases.transactionId, transactionId));
    if (stored.signedAt > signedAt) {
      return stored;
    }
    const tokenCounts = await this.settleTokens(
      transaction,
      userId,
      stored,
      storeTransaction,
    );
    const [updated] = await transaction
      .update(purchases)
      .set({ ...tokenCounts, refunded, signedAt })
      .where(eq(purchases.id, stored.id))
      .returning();
    return updated;
  }

  /** Moves tokens if the store's state differs from `stored`, and returns the counts that changed. */
  private async settleTokens(
    transaction: Transaction,
    userId: string,
    stored: PurchaseRow,
    { productId, quantity, state }: StoreTransaction,
  ): Promise<Partial<TokenCounts>> {
    if (isPlanId(productId)) {
      return {};
    }
    const createChange = (tokenCount: number) => ({
      userId,
      tokenCount,
      referenceId: stored.id,
    });
    const wasGranted = stored.tokensGranted > 0;

    if (state === 'purchased' && !wasGranted) {
      const tokensGranted = PACK_TOKEN_COUNTS[productId] * quantity;
      await this.wallet.creditTokens(
        transaction,
        createChange(tokensGranted),
        'purchase',
      );
      return { tokensGranted };
    }
    if (state === 'purchased' && stored.refunded) {
      await this.wallet.creditTokens(
        transaction,
        createChange(stored.tokensRevoked),
        'refund_reversal',
      );
      return { tokensRevoked: 0 };
    }
    if (state === 'refunded' && wasGranted && !stored.refunded) {
      const tokensRevoked = await this.wallet.revokeTokens(
        transaction,
        createChange(stored.tokensGranted),
      );
      return { tokensRevoked };
    }
    return {};
  }
}
