import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { MAX_JSON_BODY_BYTES } from '@woolgather/domain/limits';
import type pg from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { createPool } from '../core/database/database.ts';

// One connection listens. The other publishes, so packets leave in the order that they were emitted.
const POOL_SIZE = 2;
const MAX_WAITING_EVENTS_PER_SOCKET = 200;

const logger = new Logger('Realtime');

/** The library never releases a listening connection that has ended, so a database restart would exhaust `pool`. */
function releaseEndedClients(pool: pg.Pool, onRelease: () => void): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
        onRelease();
      }
    }),
  );
}

/** Serves socket.io on the HTTP port, and relays packets between processes through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  private readonly pool: pg.Pool;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app, {
      // Stores one socket's messages in the order that it sent them.
      maxConcurrentMessages: 1,
      maxWaitingMessages: MAX_WAITING_EVENTS_PER_SOCKET,
      gracefulShutdown: true,
    });
    this.pool = createPool(databaseUrl, POOL_SIZE);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server: Server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_JSON_BODY_BYTES,
      adapter: createAdapter(this.pool, {
        errorHandler: error => logger.warn('Packet relay failed', error),
      }),
    } as ServerOptions);
    // This process is now missing packets. Reconnecting makes each app rejoin its rooms and catch up.
    releaseEndedClients(this.pool, () =>
      server.sockets.sockets.forEach(socket => socket.conn.close()),
    );
    return server;
  }

  override async dispose(): Promise<void> {
    await this.pool.end();
  }
}
