import { hash, randomUUID } from 'node:crypto';
import { PLATFORM_REDIRECT_URL } from '@woolgather/domain/users/platform-sign-in';

export const CODE_VERIFIER =
  'a-code-verifier-of-at-least-forty-three-characters';

export function getAuthorizeUrl(server, parameters) {
  const query = new URLSearchParams({
    redirect_uri: PLATFORM_REDIRECT_URL,
    state: 'app-state',
    nonce: randomUUID(),
    code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
    code_challenge_method: 'S256',
    ...parameters,
  });
  return `${server.url}/auth/platform/authorize?${query}`;
}

/** Follows redirects as the system browser does, and returns the query that reaches the app. */
export async function authorizeApp(server, parameters = {}) {
  let url = getAuthorizeUrl(server, parameters);
  while (!url.startsWith(PLATFORM_REDIRECT_URL)) {
    url = (await fetch(url, { redirect: 'manual' })).headers.get('location');
  }
  return Object.fromEntries(new URL(url).searchParams);
}

export async function obtainCredentials(server) {
  const nonce = randomUUID();
  const { code } = await authorizeApp(server, { nonce });
  const { body } = await server.guest.post('/auth/platform/token', {
    code,
    codeVerifier: CODE_VERIFIER,
  });
  return { identityToken: body.identityToken, nonce };
}
