import { hash } from 'node:crypto';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { lte } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import {
  ConflictError,
  ForbiddenError,
  UnavailableError,
} from '../core/errors.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { findOwnerId } from './billing.queries.ts';
import { subscriptions, type PurchaseRow } from './billing.table.ts';
import { EntitlementsService } from './entitlements.service.ts';
import {
  PurchaseVerifier,
  type StoreNotification,
  type StoreTransaction,
} from './purchase-verifier.ts';

type TransactionJob = JobType<{ transactionId: string }>;

const SYNC_JOB: TransactionJob = { name: 'sync_store_transaction' };
const ACKNOWLEDGE_JOB: TransactionJob = {
  name: 'acknowledge_store_transaction',
};

function throwStoreUnavailable(cause: unknown): never {
  throw new UnavailableError(
    'The store isn’t answering. Try again soon',
    cause,
  );
}

/** Copies the store's state into the database. A request or a notification supplies only the id to ask about. */
@Injectable()
export class StoreSyncService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
    private readonly entitlements: EntitlementsService,
    @Inject(PurchaseVerifier)
    private readonly verifier: PurchaseVerifier | null,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SYNC_JOB, ({ transactionId }) =>
      this.syncTransaction(transactionId),
    );
    this.jobs.registerHandler(ACKNOWLEDGE_JOB, ({ transactionId }) =>
      this.getVerifier().acknowledgeTransaction(transactionId),
    );
    this.jobs.registerSweep('recheck_subscriptions', () =>
      this.enqueueDueRechecks(),
    );
  }

  hasVerifier(): boolean {
    return this.verifier !== null;
  }

  /** If the store is down, a job keeps asking, so the buyer is credited without submitting again. */
  async verifySubmission(
    transactionId: string,
  ): Promise<StoreTransaction | null> {
    const verifier = this.getVerifier();
    try {
      return await verifier.verifyTransaction(transactionId);
    } catch (error) {
      await this.jobs.enqueue(
        this.database,
        SYNC_JOB,
        { transactionId },
        { key: `sync:${hash('sha256', transactionId)}` },
      );
      throwStoreUnavailable(error);
    }
  }

  /**
   * Applies a purchased or refunded transaction to its owner. Changes nothing and returns null if it has no owner, or if
   * `claimantId` is given and the owner is someone else.
   */
  applyTransaction(
    storeTransaction: StoreTransaction,
    claimantId: string | null,
  ): Promise<PurchaseRow | null> {
    const { id: transactionId, subscription } = storeTransaction;
    return runTransaction(this.database, async transaction => {
      await acquireLock(
        transaction,
        `purchase-owner:${subscription?.id ?? transactionId}`,
      );
      const ownerId = await findOwnerId(
        transaction,
        storeTransaction,
        claimantId,
      );
      if (ownerId === null || (claimantId !== null && claimantId !== ownerId)) {
        return null;
      }
      const purchase = await this.entitlements.applyStoreTransaction(
        transaction,
        ownerId,
        storeTransaction,
      );
      if (!purchase.refunded) {
        await this.jobs.enqueue(
          transaction,
          ACKNOWLEDGE_JOB,
          { transactionId },
          { key: `acknowledge:${purchase.id}` },
        );
      }
      return purchase;
    });
  }

  /** Reads the present state from the store, so a repeated or late notification is harmless. */
  async handleNotification(notification: StoreNotification): Promise<void> {
    const transactionId = await this.getVerifier()
      .decodeNotification(notification)
      .catch(throwStoreUnavailable);
    if (transactionId === null) {
      throw new ForbiddenError('This notification isn’t from the store');
    }
    await this.syncTransaction(transactionId);
  }

  private async syncTransaction(transactionId: string): Promise<void> {
    const storeTransaction = await this.getVerifier()
      .verifyTransaction(transactionId)
      .catch(throwStoreUnavailable);
    if (
      storeTransaction?.state === 'purchased' ||
      storeTransaction?.state === 'refunded'
    ) {
      await this.applyTransaction(storeTransaction, null);
    }
  }

  private enqueueDueRechecks(): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const dueSubscriptions = await transaction
        .update(subscriptions)
        .set({ recheckAt: null })
        .where(lte(subscriptions.recheckAt, this.clock.now()))
        .returning({ transactionId: subscriptions.transactionId });
      for (const { transactionId } of dueSubscriptions) {
        await this.jobs.enqueue(transaction, SYNC_JOB, { transactionId });
      }
    });
  }

  private getVerifier(): PurchaseVerifier {
    if (!this.verifier) {
      throw new ConflictError('purchases_unavailable', 'Buying is unavailable');
    }
    return this.verifier;
  }
}
