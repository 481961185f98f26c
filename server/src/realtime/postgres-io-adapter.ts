import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { MAX_JSON_BODY_BYTES } from '@woolgather/domain/limits';
import type { Server, ServerOptions } from 'socket.io';
import { createRelayPool, type RelayPool } from './relay-pool.ts';

const MAX_WAITING_EVENTS_PER_SOCKET = 200;

const logger = new Logger('Realtime');

/** Serves socket.io on the HTTP port, and relays packets between processes through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  private readonly relay: RelayPool;
  private server?: Server;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app, {
      // Stores one socket's messages in the order that it sent them.
      maxConcurrentMessages: 1,
      maxWaitingMessages: MAX_WAITING_EVENTS_PER_SOCKET,
      gracefulShutdown: true,
    });
    this.relay = createRelayPool(databaseUrl, () => this.closeTransports());
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server: Server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_JSON_BODY_BYTES,
      adapter: createAdapter(this.relay.pool, {
        errorHandler: error => logger.warn('Packet relay failed', error),
      }),
    } as ServerOptions);
    this.server = server;
    return server;
  }

  override async close(server: Server): Promise<void> {
    await this.relay.waitUntilListening();
    await super.close(server);
  }

  override async dispose(): Promise<void> {
    await this.relay.pool.end();
  }

  /** After this process has missed packets, reconnecting makes each app rejoin its rooms and catch up. */
  private closeTransports(): void {
    this.server?.sockets.sockets.forEach(socket => socket.conn.close());
  }
}
