import type { OnModuleDestroy } from '@nestjs/common';
import {
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import { ROUTE_LIMITS } from '@woolgather/domain/route-limits';
import type { Server, Socket } from 'socket.io';
import { getHandshakeToken } from '../access/handshake-token.ts';
import { Authenticator } from '../access/authenticator.ts';
import { assertSupportedVersion } from '../core/app-version.ts';
import { Clock } from '../core/clock.ts';
import { UnavailableError } from '../core/errors.ts';
import { resolveApiError } from '../core/http/error-conversion.ts';
import { LocalRateLimiter } from '../core/rate-limits/local-rate-limiter.ts';
import { Settings } from '../core/settings.ts';
import { Relay } from './relay.ts';
import { getSessionRoom, getThreadRoom, getUserRoom } from './rooms.ts';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

type ThreadIdLoader = (userId: string) => Promise<string[]>;

/** socket.io sends `data` to the client with `connect_error`. */
function toHandshakeError(thrown: unknown): Error {
  const data = resolveApiError(thrown).toBody();
  return Object.assign(new Error(data.message), { data });
}

/**
 * Admits signed-in sockets, puts them in their rooms, and closes them when their access token expires. A process
 * whose relay is down would miss removals, so it holds no sockets. Each app then reconnects and catches up.
 */
@WebSocketGateway()
export class RealtimeGateway
  implements OnGatewayInit, OnGatewayConnection, OnModuleDestroy
{
  @WebSocketServer() readonly server!: Server;
  private loadThreadIds: ThreadIdLoader = async () => [];
  private expiryTimer?: NodeJS.Timeout;

  constructor(
    private readonly authenticator: Authenticator,
    private readonly clock: Clock,
    private readonly rateLimiter: LocalRateLimiter,
    private readonly relay: Relay,
    private readonly settings: Settings,
  ) {}

  registerThreadIdLoader(loader: ThreadIdLoader): void {
    this.loadThreadIds = loader;
  }

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.admitSocket(socket).then(
        () => next(),
        error => next(toHandshakeError(error)),
      );
    });
    this.relay.on('disconnect', () =>
      server.sockets.sockets.forEach(socket => socket.conn.close()),
    );
    // Not a sweep, which runs in one process: each process holds its own sockets.
    this.expiryTimer = setInterval(
      () => this.disconnectExpiredSockets(),
      EXPIRY_CHECK_INTERVAL_MS,
    );
  }

  /** A join, removal or sign-out does not reach a socket that is still in its handshake, so read them again. */
  async handleConnection(socket: Socket): Promise<void> {
    try {
      this.assertRelayListening();
      const admittedRooms = new Set(socket.rooms);
      const rooms = new Set([socket.id, ...(await this.listRooms(socket))]);
      // Applying only the difference keeps the effect of a command that arrived during the query.
      for (const room of admittedRooms) {
        if (!rooms.has(room)) {
          socket.leave(room);
        }
      }
      socket.join([...rooms].filter(room => !admittedRooms.has(room)));
    } catch {
      // The app reconnects, and that handshake reports the cause.
      socket.disconnect(true);
    }
  }

  disconnectExpiredSockets(): void {
    const now = this.clock.now().getTime();
    for (const socket of this.server.sockets.sockets.values()) {
      if (socket.data.expiresAtMs <= now) {
        socket.disconnect(true);
      }
    }
  }

  onModuleDestroy(): void {
    clearInterval(this.expiryTimer);
  }

  /** Joins before the client hears `connect`, so that nothing falls between its catch-up and its first event. */
  private async admitSocket(socket: Socket): Promise<void> {
    assertSupportedVersion(this.settings, socket.handshake.auth.appVersion);
    const {
      exp,
      sessionId,
      userId = sessionId,
    } = await this.authenticator.getClaims(getHandshakeToken(socket));
    this.rateLimiter.consumeAttempt(
      `handshake:${userId}`,
      ROUTE_LIMITS.frequent,
    );
    socket.data.expiresAtMs = exp * 1000;
    await this.relay.waitUntilListening();
    this.assertRelayListening();
    socket.join(await this.listRooms(socket));
  }

  private assertRelayListening(): void {
    if (!this.relay.isListening) {
      throw new UnavailableError(
        'Chat is unavailable right now. Try again in a moment',
      );
    }
  }

  private async listRooms(socket: Socket): Promise<string[]> {
    const viewer = await this.authenticator.getViewer(
      getHandshakeToken(socket),
    );
    const threadIds = await this.loadThreadIds(viewer.id);
    return [
      getUserRoom(viewer.id),
      getSessionRoom(viewer.sessionId),
      ...threadIds.map(getThreadRoom),
    ];
  }
}
