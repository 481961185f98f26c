import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Settings } from '../settings.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

const logger = new Logger('Database');

/** The injection token for the Drizzle client. */
export abstract class Database extends NodePgDatabase {
  abstract readonly $client: pg.Pool;
}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Inside a transaction, always pass the transaction: taking a second connection can exhaust the pool. */
export type Executor = Database | Transaction;

export function createPool(databaseUrl: string, size: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of these queries runs.
    options: '-c jit=off',
  });
  // Without listeners, a connection that PostgreSQL closes would crash the process.
  const logDisconnection = (error: Error) =>
    logger.warn('Database connection lost', error);
  pool.on('error', logDisconnection);
  pool.on('connect', client => client.on('error', logDisconnection));
  return pool;
}

export function createDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'databasePoolSize'>,
): Database {
  return drizzle(createPool(settings.databaseUrl, settings.databasePoolSize), {
    casing: 'snake_case',
  });
}

@Injectable()
export class DatabaseShutdown implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
