import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Settings } from '../settings.ts';
import { ConnectionPool } from './connection-pool.ts';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The injection token for the Drizzle client. */
export abstract class Database extends NodePgDatabase {
  abstract readonly $client: pg.Pool;
}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Inside a transaction, always pass the transaction: taking a second connection can exhaust the pool. */
export type Executor = Database | Transaction;

export function createDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'databasePoolSize'>,
): Database {
  return drizzle(
    new ConnectionPool(settings.databaseUrl, settings.databasePoolSize),
    DRIZZLE_OPTIONS,
  );
}

@Injectable()
export class DatabaseShutdown implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
