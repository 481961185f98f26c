import type { Session } from '@woolgather/domain/users/records';
import type { LocalFile } from '../device/files';
import type { ApiFailure } from './errors';

type QueryValue = string | number | boolean;

export interface ApiRequest {
  /** A path on the server, such as `/projects`. */
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Arrays are joined by commas. Empty values are omitted. */
  params?: Record<
    string,
    QueryValue | readonly QueryValue[] | null | undefined
  >;
  body?: unknown;
  /** Sent instead of `body`, as the multipart field `file`. */
  file?: LocalFile;
  /** Receives the fraction sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
  /** Makes the request in the client's place, so that the response goes to a file. Its result is the request's. */
  download?: (url: string, headers: Record<string, string>) => Promise<unknown>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Credentials {
  refreshToken: string;
  /** Absent after a restart, since it is held in memory only. */
  accessToken?: string;
}

export type SessionEvent =
  | { type: 'refreshed'; session: Session }
  /** The server refuses this version of the app. The session, if any, stays valid. */
  | { type: 'outdated' }
  | { type: 'revoked'; failure: ApiFailure };

export interface Api {
  /** Resolves to the response body. Rejects with an `ApiError`. */
  request<Response>(request: ApiRequest): Promise<Response>;
  /** Switches account. Requests still pending for the previous one reject. */
  setCredentials(credentials: Credentials | null): void;
  /** Returns an access token, refreshing first if the current one is absent or equals `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
  /** Returns the function that unsubscribes. */
  subscribeToSession(listener: (event: SessionEvent) => void): () => void;
}
