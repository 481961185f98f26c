import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { GrantId } from '@woolgather/domain/billing/products';
import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { and, desc, eq, gt, not, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError } from '../core/errors.ts';
import { getUser } from '../users/users.queries.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import { purchases, type PurchaseRow } from './billing.table.ts';
import {
  EntitlementsService,
  lockEntitlements,
} from './entitlements.service.ts';

function isStandingGrant(userId: string, grantId: GrantId): SQL | undefined {
  return and(
    eq(purchases.userId, userId),
    eq(purchases.productId, grantId),
    not(purchases.refunded),
  );
}

/** Gives Premium and tokens without a store. A grant is recorded as a purchase, and its revocation as a refund. */
@Injectable()
export class GrantsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly entitlements: EntitlementsService,
    private readonly wallet: WalletService,
  ) {}

  /** Adds `dayCount` days after any Premium that the user has. Returns when it ends. */
  grantPremium(userId: string, dayCount: number): Promise<Date> {
    return this.runLocked(userId, async transaction => {
      const { premiumUntil } = await getUser(transaction, userId);
      const grantedUntil = addDays(
        max([premiumUntil ?? 0, this.clock.now()]),
        dayCount,
      );
      await this.insertGrant(transaction, userId, {
        productId: 'premium_grant',
        grantedUntil,
      });
      await this.entitlements.updatePremiumUntil(transaction, userId);
      return grantedUntil;
    });
  }

  /** Ends every grant of Premium. A subscription is left as it is. */
  revokePremium(userId: string): Promise<void> {
    return this.runLocked(userId, async transaction => {
      const [grant] = await transaction
        .update(purchases)
        .set({ refunded: true })
        .where(
          and(
            isStandingGrant(userId, 'premium_grant'),
            gt(purchases.grantedUntil, this.clock.now()),
          ),
        )
        .returning();
      if (!grant) {
        throw new ConflictError(
          'nothing_granted',
          'This account has no granted Premium',
        );
      }
      await this.entitlements.updatePremiumUntil(transaction, userId);
      this.entitlements.announcePurchase(transaction, userId, grant.id);
    });
  }

  grantTokens(userId: string, tokenCount: number): Promise<void> {
    return this.runLocked(userId, async transaction => {
      const referenceId = await this.insertGrant(transaction, userId, {
        productId: 'tokens_grant',
        tokensGranted: tokenCount,
      });
      await this.wallet.creditTokens(
        transaction,
        { userId, tokenCount, referenceId },
        'grant',
      );
    });
  }

  /** Revokes the latest grant of tokens. Returns how many were taken back, which leaves out those already spent. */
  revokeTokens(userId: string): Promise<number> {
    return this.runLocked(userId, async transaction => {
      const [grant] = await transaction
        .select()
        .from(purchases)
        .where(isStandingGrant(userId, 'tokens_grant'))
        .orderBy(desc(purchases.createdAt))
        .limit(1);
      if (!grant) {
        throw new ConflictError(
          'nothing_granted',
          'This account has no granted tokens',
        );
      }
      const tokensRevoked = await this.wallet.revokeTokens(
        transaction,
        { userId, tokenCount: grant.tokensGranted, referenceId: grant.id },
        'grant_revocation',
      );
      await transaction
        .update(purchases)
        .set({ refunded: true, tokensRevoked })
        .where(eq(purchases.id, grant.id));
      this.entitlements.announcePurchase(transaction, userId, grant.id);
      return tokensRevoked;
    });
  }

  private async insertGrant(
    transaction: Transaction,
    userId: string,
    values: Partial<PurchaseRow> & { productId: GrantId },
  ): Promise<string> {
    const id = randomUUID();
    const now = this.clock.now();
    await transaction.insert(purchases).values({
      ...values,
      id,
      userId,
      transactionId: `grant:${id}`,
      refunded: false,
      signedAt: now,
      createdAt: now,
    });
    this.entitlements.announcePurchase(transaction, userId, id);
    return id;
  }

  private runLocked<Result>(
    userId: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return runTransaction(this.database, async transaction => {
      await lockEntitlements(transaction, userId);
      return work(transaction);
    });
  }
}
