import { Injectable } from '@nestjs/common';
import type {
  LedgerEntry,
  LedgerReason,
  Wallet,
} from '@woolgather/domain/billing/records';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { ConflictError } from '../core/errors.ts';
import { ledgerEntries, wallets } from './wallet.table.ts';

export interface BalanceChange {
  userId: string;
  tokenCount: number;
  /** The id of the purchase or the gift that causes the change. */
  referenceId: string;
}

/** Each change runs in the caller's transaction, so the balance, its ledger entry and its cause commit together. */
@Injectable()
export class WalletService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getWallet(viewer: Viewer): Promise<Wallet> {
    const [wallet] = await this.database
      .select({ balance: wallets.balance })
      .from(wallets)
      .where(eq(wallets.userId, viewer.id));
    return wallet ?? { balance: 0 };
  }

  async listLedgerEntries(
    viewer: Viewer,
    query: PageQuery,
  ): Promise<Page<LedgerEntry>> {
    const keyset = createTimeKeyset(ledgerEntries, query);
    const rows = await this.database
      .select()
      .from(ledgerEntries)
      .where(and(eq(ledgerEntries.userId, viewer.id), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => ({
      id: row.id,
      amount: row.amount,
      reason: row.reason,
      referenceId: row.referenceId,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  async creditTokens(
    transaction: Transaction,
    change: BalanceChange,
    reason: 'purchase' | 'refund_reversal' | 'grant',
  ): Promise<void> {
    await transaction
      .insert(wallets)
      .values({ userId: change.userId, balance: change.tokenCount })
      .onConflictDoUpdate({
        target: wallets.userId,
        set: { balance: sql`${wallets.balance} + ${change.tokenCount}` },
      });
    await this.addLedgerEntry(transaction, change, change.tokenCount, reason);
  }

  /** Returns the new balance. Throws `insufficient_tokens` if the balance is below `change.tokenCount`. */
  spendTokens(
    transaction: Transaction,
    change: BalanceChange,
  ): Promise<number> {
    return this.debitTokens(transaction, change, 'gift');
  }

  /** Debits as much of `change.tokenCount` as the balance covers, and returns that count. */
  async revokeTokens(
    transaction: Transaction,
    change: BalanceChange,
    reason: 'refund' | 'grant_revocation' = 'refund',
  ): Promise<number> {
    const [{ balance }] = await transaction
      .select({ balance: wallets.balance })
      .from(wallets)
      .where(eq(wallets.userId, change.userId))
      .for('update');
    const tokenCount = Math.min(balance, change.tokenCount);
    await this.debitTokens(transaction, { ...change, tokenCount }, reason);
    return tokenCount;
  }

  private async debitTokens(
    transaction: Transaction,
    change: BalanceChange,
    reason: LedgerReason,
  ): Promise<number> {
    const [wallet] = await transaction
      .update(wallets)
      .set({ balance: sql`${wallets.balance} - ${change.tokenCount}` })
      .where(
        and(
          eq(wallets.userId, change.userId),
          gte(wallets.balance, change.tokenCount),
        ),
      )
      .returning();
    if (!wallet) {
      throw new ConflictError(
        'insufficient_tokens',
        'You don’t have enough tokens',
      );
    }
    await this.addLedgerEntry(transaction, change, -change.tokenCount, reason);
    return wallet.balance;
  }

  private async addLedgerEntry(
    transaction: Transaction,
    { userId, referenceId }: BalanceChange,
    amount: number,
    reason: LedgerReason,
  ): Promise<void> {
    await transaction.insert(ledgerEntries).values({
      userId,
      amount,
      reason,
      referenceId,
      createdAt: this.clock.now(),
    });
  }
}
