import { EventEmitter, once } from 'node:events';
import { Injectable } from '@nestjs/common';
import type pg from 'pg';
import { ConnectionPool } from '../core/database/connection-pool.ts';
import { Settings } from '../core/settings.ts';

export const COMMAND_CHANNEL = 'socket_commands';

// One connection listens. The other publishes, so packets leave in the order that they were emitted.
const POOL_SIZE = 2;
const LISTEN_TIMEOUT_MS = 10_000;

interface RelayEvents {
  listening: [];
  disconnect: [];
  command: [payload: string];
}

/**
 * The connections between this process's sockets and the other processes. @socket.io/postgres-adapter opens and
 * reopens the listening one, but reports nothing about it. Commands share it, so they stay in order with packets.
 */
@Injectable()
export class Relay extends EventEmitter<RelayEvents> {
  readonly pool: pg.Pool;
  isListening = false;

  constructor(settings: Settings) {
    super();
    // Each waiting handshake adds a listener.
    this.setMaxListeners(Infinity);
    this.pool = new ConnectionPool(settings.databaseUrl, POOL_SIZE);
    // Releasing twice throws.
    this.pool.on('release', (_error, client) =>
      client.off('error', client.release),
    );
    this.pool.on('connect', client => {
      const detectAdapter = (eventName: string) => {
        if (eventName === 'notification') {
          client.off('newListener', detectAdapter);
          this.watchListeningClient(client);
        }
      };
      client.addListener('newListener', detectAdapter);
    });
  }

  /** Also resolves after `LISTEN_TIMEOUT_MS`, with `isListening` still false. */
  async waitUntilListening(): Promise<void> {
    if (!this.isListening) {
      const signal = AbortSignal.timeout(LISTEN_TIMEOUT_MS);
      await once(this, 'listening', { signal }).catch(() => {});
    }
  }

  async close(): Promise<void> {
    // `end` would drop the packets that wait for a connection. This query queues behind them.
    await this.pool.query('select').catch(() => {});
    await this.pool.end();
  }

  private watchListeningClient(client: pg.PoolClient): void {
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === COMMAND_CHANNEL) {
        this.emit('command', payload);
      }
    });
    // The query queue first empties when the adapter's own LISTEN has completed.
    client.once('drain', () =>
      client.query(`LISTEN ${COMMAND_CHANNEL}`, error => {
        if (!error) {
          this.isListening = true;
          this.emit('listening');
        }
      }),
    );
    // The adapter replaces a lost connection without releasing it, which would exhaust the pool.
    client.once('error', client.release);
    client.once('error', () => {
      this.isListening = false;
      this.emit('disconnect');
    });
  }
}
