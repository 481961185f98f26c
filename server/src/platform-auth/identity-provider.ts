export interface AuthorizationChecks {
  state: string;
  nonce: string;
}

export interface IdentityGrant {
  subject: string;
  identityToken: string;
  /** Kept only to revoke the grant when the account is deleted. */
  refreshToken: string | null;
}

export abstract class IdentityProvider {
  /** Whether the app may ask to receive its code at `url`. */
  abstract isAppRedirectUrl(url: string): boolean;
  abstract getAuthorizationUrl(
    callbackUrl: string,
    checks: AuthorizationChecks,
  ): string;
  /** `responseUrl` is the callback URL with the query that the provider added. */
  abstract redeemCode(
    responseUrl: URL,
    checks: AuthorizationChecks,
  ): Promise<IdentityGrant>;
  /** Checks signature, issuer, audience, expiry and nonce. Returns the subject, or null for an invalid token. */
  abstract verifyIdentityToken(
    identityToken: string,
    nonce: string,
  ): Promise<string | null>;
  abstract revokeToken(refreshToken: string): Promise<void>;
}
