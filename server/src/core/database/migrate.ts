import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { jobLogger } from '../jobs/job-logger.ts';
import { ConnectionPool } from './connection-pool.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../../migrations', import.meta.url),
);

/** Applies pending migrations. A session lock makes it safe for several processes to start at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new ConnectionPool(databaseUrl, 2);
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: jobLogger });
  } finally {
    client.release();
    await pool.end();
  }
}
