import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server, ServerOptions } from 'socket.io';
import { Relay } from './relay.ts';
import { dropStalledSockets } from './socket-limits.ts';

// Holds the longest message that `MAX_MESSAGE_LENGTH` allows.
const MAX_EVENT_BYTES = 128 * 1024;
const MAX_WAITING_EVENTS_PER_SOCKET = 200;

const logger = new Logger('Realtime');

/** Serves socket.io on the HTTP port, and relays packets between processes through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  private readonly relay: Relay;

  constructor(app: INestApplication) {
    super(app, {
      // Stores one socket's messages in the order that it sent them.
      maxConcurrentMessages: 1,
      maxWaitingMessages: MAX_WAITING_EVENTS_PER_SOCKET,
      gracefulShutdown: true,
    });
    this.relay = app.get(Relay);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server: Server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
      adapter: createAdapter(this.relay.pool, {
        errorHandler: error => logger.warn('Packet relay failed', error),
      }),
    } as ServerOptions);
    dropStalledSockets(server);
    return server;
  }

  override async close(server: Server): Promise<void> {
    // The adapter would keep a listening connection that it acquires after closing.
    await this.relay.waitUntilListening();
    await super.close(server);
  }

  override async dispose(): Promise<void> {
    await this.relay.close();
  }
}
