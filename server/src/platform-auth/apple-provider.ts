import { PLATFORM_REDIRECT_URL } from '@woolgather/domain/users/platform-sign-in';
import { importPKCS8, SignJWT } from 'jose';
import type { IdentityProvider } from './identity-provider.ts';
import { createOpenIdProvider } from './openid-provider.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleCredentials {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The contents of the .p8 file. */
  privateKey: string;
}

export async function createAppleProvider({
  clientId,
  teamId,
  keyId,
  privateKey,
}: AppleCredentials): Promise<IdentityProvider> {
  const signingKey = await importPKCS8(privateKey, 'ES256');
  return createOpenIdProvider({
    metadata: {
      issuer: APPLE_ISSUER,
      authorization_endpoint: `${APPLE_ISSUER}/auth/authorize`,
      token_endpoint: `${APPLE_ISSUER}/auth/token`,
      revocation_endpoint: `${APPLE_ISSUER}/auth/revoke`,
      jwks_uri: `${APPLE_ISSUER}/auth/keys`,
    },
    clientId,
    // Apple's client secret is a JWT that expires, so each request signs a new one.
    getClientSecret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuer(teamId)
        .setSubject(clientId)
        .setAudience(APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(signingKey),
    isAppRedirectUrl: url => url === PLATFORM_REDIRECT_URL,
  });
}
