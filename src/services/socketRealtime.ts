import { UPDATE_REQUIRED_CODE } from '@woolgather/domain/app-version';
import type { ErrorBody } from '@woolgather/domain/errors';
import type { SendMessageResult } from '@woolgather/domain/realtime/events';
import { io, type Socket } from 'socket.io-client';
import type { Api } from './api';
import { APP_VERSION } from './appVersion';
import { ApiError, NETWORK_ERROR_CODE, REVOCATION_CODES } from './errors';
import type { Realtime } from './realtime';

const MIN_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 10_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** An acknowledgement has no status. Any other code is a refusal. */
const STATUSES_BY_CODE: Record<string, number | undefined> = {
  not_found: 404,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

function throwConnectionError(cause: unknown): never {
  throw new ApiError({ code: NETWORK_ERROR_CODE, message: String(cause) });
}

/** A refresh either mends these or reports them to the session. */
const SESSION_REFUSAL_CODES = [
  UPDATE_REQUIRED_CODE,
  'unauthorized',
  ...REVOCATION_CODES,
];

interface Connection {
  socket: Socket;
  close(): void;
}

function openConnection(baseUrl: string, api: Api): Connection {
  let currentToken: string | undefined;
  let rejectedToken: string | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(baseUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: sendHandshake =>
      api.getAccessToken(rejectedToken).then(
        token => {
          currentToken = token;
          sendHandshake({ token, appVersion: APP_VERSION });
        },
        // socket.io retries after a closed transport. If the session was revoked, `api` signs the user out.
        () => socket.io.engine.close(),
      ),
  });

  /** socket.io reconnects after a lost transport, but not after the server refused or closed the socket. */
  function retryIfInactive(): void {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
  });
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (SESSION_REFUSAL_CODES.includes(error.data?.code ?? '')) {
      rejectedToken = currentToken;
    }
    retryIfInactive();
  });
  socket.on('disconnect', retryIfInactive);

  return {
    socket,
    close() {
      socket.off().disconnect();
      clearTimeout(retryTimer);
    },
  };
}

export function createSocketRealtime(baseUrl: string, api: Api): Realtime {
  const subscriptions = new Set<{
    name: string;
    listener: (payload: never) => void;
  }>();
  let connection: Connection | undefined;

  function notifyListeners(name: string, payload?: unknown): void {
    for (const subscription of [...subscriptions]) {
      if (subscription.name === name) {
        subscription.listener(payload as never);
      }
    }
  }

  return {
    connect() {
      connection?.close();
      connection = openConnection(baseUrl, api);
      connection.socket
        .onAny(notifyListeners)
        .on('connect', () => notifyListeners('connect'));
    },
    disconnect() {
      connection?.close();
      connection = undefined;
    },
    subscribe(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    async sendMessage(request) {
      const socket = connection?.socket;
      if (!socket?.connected) {
        throwConnectionError('The socket is not connected');
      }
      const { message, error }: SendMessageResult = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('message:send', request)
        .catch(throwConnectionError);
      if (error?.code === 'unauthorized') {
        // The next handshake refreshes the token.
        socket.io.engine.close();
        throwConnectionError('The connection’s access token has expired');
      }
      if (error) {
        const status = STATUSES_BY_CODE[error.code] ?? 400;
        throw new ApiError({ ...error, status });
      }
      return message;
    },
  };
}
