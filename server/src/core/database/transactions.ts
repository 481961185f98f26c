import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Database, Transaction } from './database.ts';

const logger = new Logger('Transactions');
const commitCallbacks = new WeakMap<Transaction, (() => unknown)[]>();

/** Runs `work` in a transaction, then the callbacks that it registered with `runAfterCommit`. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => unknown)[] = [];
  const result = await database.transaction(transaction => {
    commitCallbacks.set(transaction, callbacks);
    return work(transaction);
  });
  for (const callback of callbacks) {
    try {
      await callback();
    } catch (error) {
      // The data is committed, so the request has succeeded.
      logger.error('After-commit callback failed', error);
    }
  }
  return result;
}

/** For effects that may be lost, such as a socket broadcast. Enqueue a job for one that must happen. */
export function runAfterCommit(
  transaction: Transaction,
  callback: () => unknown,
): void {
  const callbacks = commitCallbacks.get(transaction);
  if (!callbacks) {
    throw new Error('transaction must be started by runTransaction');
  }
  callbacks.push(callback);
}

/** Serializes the transactions that pass the same `key`, across processes, until commit or rollback. */
export async function acquireLock(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
