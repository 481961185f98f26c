import { Injectable } from '@nestjs/common';
import { isPlanId } from '@woolgather/domain/billing/products';
import type { Membership, Purchase } from '@woolgather/domain/billing/records';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { ConflictError } from '../core/errors.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { hasPremium } from '../users/user-mappers.ts';
import { getUser } from '../users/users.queries.ts';
import { findLatestSubscription } from './billing.queries.ts';
import { purchases, type PurchaseRow } from './billing.table.ts';
import { StoreSyncService } from './store-sync.service.ts';

const REFUSAL_MESSAGES = {
  purchase_unknown: 'The store has no record of this purchase',
  purchase_pending: 'This purchase is still waiting for approval',
  purchase_cancelled: 'This purchase wasn’t completed',
  purchase_refunded: 'This purchase was refunded',
  purchase_other_account:
    'This purchase belongs to another Woolgather account. Sign in to that account to use it',
};

function createRefusal(code: keyof typeof REFUSAL_MESSAGES): ConflictError {
  return new ConflictError(code, REFUSAL_MESSAGES[code]);
}

function toPurchase(row: PurchaseRow, viewer: Viewer): Purchase {
  return {
    id: row.id,
    userId: viewer.id,
    productId: row.productId,
    transactionId: row.transactionId,
    kind:
      isPlanId(row.productId) || row.grantedUntil ? 'subscription' : 'tokens',
    tokensGranted: row.tokensGranted,
    refunded: row.refunded,
    createdAt: row.createdAt.toISOString(),
  };
}

@Injectable()
export class BillingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: RateLimiter,
    private readonly storeSync: StoreSyncService,
  ) {}

  async submitPurchase(
    viewer: Viewer,
    transactionId: string,
  ): Promise<Purchase> {
    await this.rateLimiter.consumeAttempt(
      `purchases:${viewer.id}`,
      RATE_LIMITS.purchaseSubmissions,
    );
    const storeTransaction =
      await this.storeSync.verifySubmission(transactionId);
    if (!storeTransaction) {
      throw createRefusal('purchase_unknown');
    }
    if (storeTransaction.state === 'pending') {
      throw createRefusal('purchase_pending');
    }
    if (storeTransaction.state === 'cancelled') {
      throw createRefusal('purchase_cancelled');
    }
    const purchase = await this.storeSync.applyTransaction(
      storeTransaction,
      viewer.id,
    );
    if (!purchase) {
      throw createRefusal('purchase_other_account');
    }
    // Thrown after the commit, so that a refund first seen here still takes effect.
    if (purchase.refunded) {
      throw createRefusal('purchase_refunded');
    }
    return toPurchase(purchase, viewer);
  }

  async listPurchases(
    viewer: Viewer,
    query: PageQuery,
  ): Promise<Page<Purchase>> {
    const keyset = createTimeKeyset(purchases, query);
    const rows = await this.database
      .select()
      .from(purchases)
      .where(and(eq(purchases.userId, viewer.id), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => toPurchase(row, viewer));
  }

  async getMembership(viewer: Viewer): Promise<Membership> {
    const subscription = await findLatestSubscription(this.database, viewer.id);
    const user = await getUser(this.database, viewer.id);
    return {
      premium: hasPremium(user, this.clock.now()),
      premiumUntil: user.premiumUntil?.toISOString() ?? null,
      subscription: subscription
        ? {
            planId: subscription.planId,
            renewalPlanId: subscription.renewalPlanId,
            state: subscription.state,
            expiresAt: subscription.expiresAt.toISOString(),
          }
        : null,
      acceptsPurchases: this.storeSync.hasVerifier(),
    };
  }
}
