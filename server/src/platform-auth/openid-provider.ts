import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as openid from 'openid-client';
import type { IdentityProvider } from './identity-provider.ts';

export interface OpenIdOptions {
  metadata: openid.ServerMetadata & { jwks_uri: string };
  clientId: string;
  getClientSecret(): Promise<string>;
  isAppRedirectUrl(url: string): boolean;
}

export function createOpenIdProvider({
  metadata,
  clientId,
  getClientSecret,
  isAppRedirectUrl,
}: OpenIdOptions): IdentityProvider {
  const signingKeys = createRemoteJWKSet(new URL(metadata.jwks_uri));

  function createConfiguration(clientSecret?: string): openid.Configuration {
    const configuration = new openid.Configuration(
      metadata,
      clientId,
      clientSecret,
    );
    if (metadata.issuer.startsWith('http:')) {
      openid.allowInsecureRequests(configuration);
    }
    return configuration;
  }

  return {
    isAppRedirectUrl,

    // No scope is requested: Woolgather needs neither name nor email, and a scope would force `form_post`.
    getAuthorizationUrl(callbackUrl, { state, nonce }) {
      return openid.buildAuthorizationUrl(createConfiguration(), {
        redirect_uri: callbackUrl,
        response_mode: 'query',
        state,
        nonce,
      }).href;
    },

    async redeemCode(responseUrl, { state, nonce }) {
      const tokens = await openid.authorizationCodeGrant(
        createConfiguration(await getClientSecret()),
        responseUrl,
        {
          expectedState: state,
          expectedNonce: nonce,
        },
      );
      // `expectedNonce` makes the library reject a response that has no identity token.
      return {
        subject: tokens.claims()!.sub,
        identityToken: tokens.id_token!,
        refreshToken: tokens.refresh_token ?? null,
      };
    },

    async verifyIdentityToken(identityToken, nonce) {
      try {
        const { payload } = await jwtVerify(identityToken, signingKeys, {
          issuer: metadata.issuer,
          audience: clientId,
          requiredClaims: ['exp'],
        });
        return payload.nonce === nonce && payload.sub ? payload.sub : null;
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return null;
        }
        throw error;
      }
    },

    async revokeToken(refreshToken) {
      await openid.tokenRevocation(
        createConfiguration(await getClientSecret()),
        refreshToken,
        { token_type_hint: 'refresh_token' },
      );
    },
  };
}
