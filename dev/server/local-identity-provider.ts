import { PLATFORM_REDIRECT_URL } from '@woolgather/domain/users/platform-sign-in';
import type { FastifyInstance } from 'fastify';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import type { IdentityProvider } from '../../server/src/platform-auth/identity-provider.ts';
import { createOpenIdProvider } from '../../server/src/platform-auth/openid-provider.ts';

const ENDPOINTS = {
  authorize: '/dev/openid/authorize',
  token: '/dev/openid/token',
  revoke: '/dev/openid/revoke',
  jwks: '/dev/openid/jwks',
};

export interface LocalIdentityProvider {
  provider: IdentityProvider;
  service: OAuth2Service;
  addRoutes(fastify: FastifyInstance): void;
}

/** Stands in for Apple: an OpenID provider that approves every request as one person, behind the real client code. */
export async function createLocalIdentityProvider(
  publicUrl: string,
  previewOriginPattern: RegExp,
): Promise<LocalIdentityProvider> {
  const issuer = new OAuth2Issuer();
  issuer.url = publicUrl;
  await issuer.keys.generate('ES256');
  const service = new OAuth2Service(issuer, ENDPOINTS);

  return {
    service,
    provider: createOpenIdProvider({
      metadata: {
        issuer: publicUrl,
        authorization_endpoint: publicUrl + ENDPOINTS.authorize,
        token_endpoint: publicUrl + ENDPOINTS.token,
        revocation_endpoint: publicUrl + ENDPOINTS.revoke,
        jwks_uri: publicUrl + ENDPOINTS.jwks,
        id_token_signing_alg_values_supported: ['ES256'],
      },
      clientId: 'woolgather-dev',
      getClientSecret: async () => 'development-client-secret',
      isAppRedirectUrl: url =>
        url === PLATFORM_REDIRECT_URL ||
        (URL.canParse(url) && previewOriginPattern.test(new URL(url).origin)),
    }),
    addRoutes(fastify) {
      fastify.route({
        method: ['GET', 'POST'],
        url: '/dev/openid/*',
        // The provider parses the body itself, so it takes the request before Fastify reads it.
        onRequest: (request, reply) =>
          service.requestHandler(request.raw, reply.hijack().raw),
        handler: () => {},
      });
    },
  };
}
