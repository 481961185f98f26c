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

export interface TransactionOptions extends PgTransactionConfig {
  /** Aborting it stops the running statement and rolls back. */
  signal?: AbortSignal;
  /** For a job whose statements need longer than the pool allows. */
  statementTimeoutSeconds?: number;
}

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

/** PostgreSQL notices a closed connection only once the statement has finished, so that is canceled too. */
function abortConnection(pool: pg.Pool, connection: pg.PoolClient): void {
  const { processID } = connection as pg.PoolClient & { processID: number };
  connection.release(true);
  pool
    .query('select pg_cancel_backend($1)', [processID])
    .catch(error => logger.warn('A statement was not canceled', error));
}

async function attemptTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
  { signal, statementTimeoutSeconds, ...config }: TransactionOptions,
): Promise<Result> {
  const callbacks: (() => unknown)[] = [];
  const connection = await database.$client.connect();
  let isReleased = false;
  const handleAbort = () => {
    isReleased = true;
    abortConnection(database.$client, connection);
  };
  signal?.addEventListener('abort', handleAbort);
  const result = await getDrizzleClient(connection)
    .transaction(async transaction => {
      signal?.throwIfAborted();
      if (statementTimeoutSeconds !== undefined) {
        await transaction.execute(
          sql`select set_config('statement_timeout', ${`${statementTimeoutSeconds}s`}, true)`,
        );
      }
      commitCallbacks.set(transaction, callbacks);
      return work(transaction);
    }, config)
    .finally(() => {
      signal?.removeEventListener('abort', handleAbort);
      if (!isReleased) {
        connection.release();
      }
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
  options: TransactionOptions = {},
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await attemptTransaction(database, work, options);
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
