import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Settings } from '../settings.ts';
import { ConnectionPool, type SessionTimeouts } from './connection-pool.ts';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The injection token for the Drizzle client. */
export abstract class Database extends NodePgDatabase {
  abstract readonly $client: pg.Pool;
}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Inside a transaction, always pass the transaction: taking a second connection can exhaust the pool. */
export type Executor = Database | Transaction;

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'databasePoolSize'>;

export function createDatabase(
  { databaseUrl, databasePoolSize }: DatabaseSettings,
  timeouts?: SessionTimeouts,
): Database {
  return drizzle(
    new ConnectionPool(databaseUrl, databasePoolSize, timeouts),
    DRIZZLE_OPTIONS,
  );
}

/** No request or job can keep one of its connections, or a lock, for long. */
export function createServerDatabase(settings: DatabaseSettings): Database {
  return createDatabase(settings, {
    statement_timeout: 15_000,
    lock_timeout: 10_000,
    idle_in_transaction_session_timeout: 30_000,
  });
}

@Injectable()
export class DatabaseShutdown implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
