import { Logger } from '@nestjs/common';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

const SESSION_OPTIONS = [
  // JIT compilation, and starting a parallel worker, take longer than these queries run.
  '-c jit=off -c max_parallel_workers_per_gather=0',
  // The default of 4 suits spinning disks. With it, a few thousand index lookups lose to reading a whole table.
  '-c random_page_cost=1.1',
  // PostgreSQL then releases the locks of an unreachable machine after a minute instead of two hours.
  '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3',
].join(' ');

export type SessionTimeouts = Pick<
  pg.PoolConfig,
  'statement_timeout' | 'lock_timeout' | 'idle_in_transaction_session_timeout'
>;

const logger = new Logger('Database');

/** A pool that survives lost connections. */
export class ConnectionPool extends pg.Pool {
  private readonly openClients = new Set<pg.PoolClient>();

  constructor(databaseUrl: string, size: number, timeouts?: SessionTimeouts) {
    super({
      connectionString: databaseUrl,
      max: size,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      options: SESSION_OPTIONS,
      ...timeouts,
    });
    this.on('connect', client => {
      this.openClients.add(client);
      client.on('error', error =>
        logger.warn('Database connection lost', error),
      );
    });
    this.on('remove', client => this.openClients.delete(client));
    // The pool repeats the error of an idle client, and an `error` event without a listener ends the process.
    this.on('error', () => {});
  }

  /** Unlike the inherited method, resolves only after every connection has closed. */
  override async end(): Promise<void> {
    await super.end();
    while (this.openClients.size > 0) {
      await new Promise(resolve => this.once('remove', resolve));
    }
  }
}
