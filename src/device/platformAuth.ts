import type { ExchangeCodeRequest } from '@woolgather/domain/users/platform-sign-in';

export interface PlatformAuth {
  /** Runs the server's authorization flow, with PKCE, in the system browser. Resolves to null if the user cancels. */
  authorize(nonce: string): Promise<ExchangeCodeRequest | null>;
}
