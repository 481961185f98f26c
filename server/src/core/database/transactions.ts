import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { isDeadlock } from './database-errors.ts';
import {
  DRIZZLE_OPTIONS,
  type Database,
  type Transaction,
} from './database.ts';

const MAX_ATTEMPTS = 3;

const logger = new Logger('Transactions');
const commitCallbacks = new WeakMap<Transaction, (() => unknown)[]>();
const drizzleClients = new WeakMap<pg.PoolClient, NodePgDatabase>();

/** Cached, because each Drizzle client builds its own table of column names. */
function getDrizzleClient(connection: pg.PoolClient): NodePgDatabase {
  const client =
    drizzleClients.get(connection) ?? drizzle(connection, DRIZZLE_OPTIONS);
  drizzleClients.set(connection, client);
  return client;
}

async function attemptTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const callbacks: (() => unknown)[] = [];
  const connection = await database.$client.connect();
  const result = await getDrizzleClient(connection)
    .transaction(transaction => {
      commitCallbacks.set(transaction, callbacks);
      return work(transaction);
    }, config)
    .finally(() => connection.release());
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

/**
 * Runs `work` in a transaction, then the callbacks that it registered with `runAfterCommit`. Use it instead of
 * `database.transaction`, which never returns its connection to the pool if BEGIN fails.
 *
 * Cascades lock rows in an order that callers cannot control, so after a deadlock `work` runs again. It must have no
 * effect outside `transaction`.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await attemptTransaction(database, work, config);
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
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
