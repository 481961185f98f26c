import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import { createPool } from '../core/database/database.ts';

// One connection listens. The other publishes, so packets leave in the order that they were emitted.
const POOL_SIZE = 2;
const LISTEN_TIMEOUT_MS = 5000;

export interface RelayPool {
  pool: pg.Pool;
  /** Await it before closing the relay, which otherwise keeps a connection that it acquires afterwards. */
  waitUntilListening(): Promise<void>;
}

/** The pool for @socket.io/postgres-adapter, which reports nothing about its listening connection. */
export function createRelayPool(
  databaseUrl: string,
  onListeningResumed: () => void,
): RelayPool {
  const pool = createPool(databaseUrl, POOL_SIZE);
  let handleListening: () => void;
  const firstListening = new Promise<void>(resolve => {
    handleListening = resolve;
  });

  function watchListeningClient(client: pg.PoolClient): void {
    // Its query queue first empties when LISTEN has completed.
    client.once('drain', () => {
      handleListening();
      handleListening = onListeningResumed;
    });
    // The library replaces a lost connection without releasing it, which would exhaust the pool.
    client.once('error', client.release);
  }

  // Releasing twice throws.
  pool.on('release', (_error, client) => client.off('error', client.release));
  pool.on('connect', client =>
    client.addListener('newListener', eventName => {
      if (eventName === 'notification') {
        watchListeningClient(client);
      }
    }),
  );

  return {
    pool,
    waitUntilListening: () =>
      Promise.race([
        firstListening,
        setTimeout(LISTEN_TIMEOUT_MS, undefined, { ref: false }),
      ]),
  };
}
