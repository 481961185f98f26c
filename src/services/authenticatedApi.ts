import { UPDATE_REQUIRED_CODE } from '@woolgather/domain/app-version';
import type { Session } from '@woolgather/domain/users/records';
import type { Api, ApiRequest, Credentials, SessionEvent } from './api';
import {
  ApiError,
  CANCELLED_ERROR_CODE,
  convertToFailure,
  getErrorCode,
  getErrorStatus,
  REVOCATION_CODES,
} from './errors';

/** Sends one request. Resolves to the response body, or rejects with an `ApiError`. */
export type Transport = (
  request: ApiRequest,
  accessToken?: string,
) => Promise<unknown>;

const MAX_UPLOAD_TOKEN_AGE_MS = 60_000;

interface ActiveSession extends Credentials {
  issuedAtMs: number;
  pendingRefresh?: Promise<string>;
}

/** Adds the bearer token to `baseTransport`, and refreshes it one request at a time because refresh tokens rotate. */
export function createAuthenticatedApi(baseTransport: Transport): Api {
  const listeners = new Set<(event: SessionEvent) => void>();
  let activeSession: ActiveSession | null = null;

  const transport: Transport = async (...parameters) => {
    try {
      return await baseTransport(...parameters);
    } catch (error) {
      if (getErrorCode(error) === UPDATE_REQUIRED_CODE) {
        listeners.forEach(listener => listener({ type: 'outdated' }));
      }
      throw error;
    }
  };

  function assertActive(session: ActiveSession | null): asserts session {
    if (!session || session !== activeSession) {
      throw new ApiError({
        code: CANCELLED_ERROR_CODE,
        message: 'The session has ended',
      });
    }
  }

  function emitEvent(session: ActiveSession, event: SessionEvent): void {
    if (session === activeSession) {
      listeners.forEach(listener => listener(event));
    }
  }

  async function refreshTokens(session: ActiveSession): Promise<string> {
    try {
      const refreshed = (await transport({
        url: '/auth/refresh',
        method: 'POST',
        body: { refreshToken: session.refreshToken },
      })) as Session;
      assertActive(session);
      session.issuedAtMs = Date.now();
      session.accessToken = refreshed.accessToken;
      session.refreshToken = refreshed.refreshToken;
      emitEvent(session, { type: 'refreshed', session: refreshed });
      return refreshed.accessToken;
    } catch (error) {
      // Only a refusal ends the session. A network or server failure does not.
      const failure = convertToFailure(error);
      if (failure.status === 401 || failure.status === 403) {
        emitEvent(session, { type: 'revoked', failure });
      }
      throw error;
    }
  }

  async function getAccessToken(
    session: ActiveSession | null,
    rejectedToken?: string,
  ): Promise<string> {
    assertActive(session);
    if (session.accessToken && session.accessToken !== rejectedToken) {
      return session.accessToken;
    }
    session.pendingRefresh ??= refreshTokens(session).finally(() => {
      session.pendingRefresh = undefined;
    });
    return session.pendingRefresh;
  }

  async function sendAuthenticated(
    session: ActiveSession,
    request: ApiRequest,
  ): Promise<unknown> {
    // An upload refused for an expired token would have to be sent twice, so it starts with a recent one.
    const shouldRefresh =
      request.file && Date.now() - session.issuedAtMs > MAX_UPLOAD_TOKEN_AGE_MS;
    const accessToken = await getAccessToken(
      session,
      shouldRefresh ? session.accessToken : undefined,
    );
    try {
      return await transport(request, accessToken);
    } catch (error) {
      if (REVOCATION_CODES.includes(getErrorCode(error))) {
        emitEvent(session, {
          type: 'revoked',
          failure: convertToFailure(error),
        });
      } else if (getErrorStatus(error) === 401) {
        return transport(request, await getAccessToken(session, accessToken));
      }
      throw error;
    }
  }

  return {
    async request<Response>(request: ApiRequest) {
      const session = activeSession;
      if (!session) {
        return (await transport(request)) as Response;
      }
      const response = await sendAuthenticated(session, request);
      // Otherwise the caller's next request would run as whoever signed in meanwhile.
      assertActive(session);
      return response as Response;
    },
    setCredentials(credentials) {
      activeSession = credentials && { ...credentials, issuedAtMs: Date.now() };
    },
    getAccessToken: rejectedToken =>
      getAccessToken(activeSession, rejectedToken),
    subscribeToSession(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
