import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyReply } from 'fastify';

/** A connection that moves no byte of a request or a reply for this long is closed. */
export const STALL_TIMEOUT_MS = 60_000;

const DRAINING_STALL_TIMEOUT_MS = 2000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** With a `timeout` listener Node leaves the connection open, which is right while the server is the one at work. */
export function closeIfClientStalls({ raw: response }: FastifyReply): void {
  response.on('timeout', (socket: Socket) => {
    if (!response.req.complete || response.headersSent) {
      socket.destroy();
    }
  });
}

/** Create it before `server` listens. */
export class ConnectionDrainer {
  private readonly sockets = new Set<Socket>();

  constructor(private readonly server: Server) {
    server.on('connection', socket => {
      this.sockets.add(socket);
      socket.once('close', () => this.sockets.delete(socket));
    });
  }

  /** Stops accepting connections. Closes each one once it is idle or stalled, and all of them after `timeoutMs`. */
  startDraining(timeoutMs: number): void {
    this.server.close().setTimeout(DRAINING_STALL_TIMEOUT_MS);
    for (const socket of this.sockets) {
      socket.setTimeout(DRAINING_STALL_TIMEOUT_MS);
    }
    setInterval(
      () => this.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    setTimeout(() => this.server.closeAllConnections(), timeoutMs);
  }
}
