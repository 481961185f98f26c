import { randomUUID } from 'node:crypto';
import {
  decodeJwt,
  decodeProtectedHeader,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from 'jose';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAppleProvider } from '../../server/src/platform-auth/apple-provider.ts';
import {
  authorizeApp,
  CODE_VERIFIER,
  getAuthorizeUrl,
  obtainCredentials,
} from '../support/platform-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

let subject;
beforeEach(() => {
  subject = randomUUID();
});
server.identityService.on('beforeTokenSigning', token => {
  token.payload.sub = subject;
});

const postSignIn = (credentials, username?) =>
  server.guest.post('/auth/platform', { ...credentials, username });

describe('the relay', () => {
  test('returns the app’s state with the code', async () => {
    expect(await authorizeApp(server)).toEqual({
      code: expect.any(String),
      state: 'app-state',
    });
  });

  test('refuses a redirect that is not the app’s', async () => {
    const response = await fetch(
      getAuthorizeUrl(server, { redirect_uri: 'other.app://callback' }),
      { redirect: 'manual' },
    );
    expect(response.status).toBe(400);
  });

  test('tells the app when the member cancels', async () => {
    server.identityService.once('beforeAuthorizeRedirect', ({ url }) =>
      url.searchParams.delete('code'),
    );
    expect(await authorizeApp(server)).toEqual({
      error: 'access_denied',
      state: 'app-state',
    });
  });

  test('refuses a code with the wrong PKCE verifier', async () => {
    const { code } = await authorizeApp(server);
    expect(
      (
        await server.guest.post('/auth/platform/token', {
          code,
          codeVerifier: 'another-verifier',
        })
      ).status,
    ).toBe(401);
  });

  test('exchanges a code only once', async () => {
    const request = {
      code: (await authorizeApp(server)).code,
      codeVerifier: CODE_VERIFIER,
    };
    expect(
      (await server.guest.post('/auth/platform/token', request)).status,
    ).toBe(200);
    expect(
      (await server.guest.post('/auth/platform/token', request)).status,
    ).toBe(401);
  });
});

describe('signing in', () => {
  test('a first sign-in asks for a username, then creates a verified account', async () => {
    const credentials = await obtainCredentials(server);
    expect((await postSignIn(credentials)).body.code).toBe('username_required');
    expect(
      (await postSignIn(credentials, 'apple_first')).body.user,
    ).toMatchObject({ verified: true, hasPassword: false });
  });

  test('a taken username can be corrected with the same token', async () => {
    const existing = await server.createUser();
    const credentials = await obtainCredentials(server);
    expect((await postSignIn(credentials, existing.username)).body.code).toBe(
      'username_taken',
    );
    expect((await postSignIn(credentials, 'apple_retry')).status).toBe(200);
  });

  test('a later sign-in finds the same account', async () => {
    const first = await postSignIn(
      await obtainCredentials(server),
      'apple_again',
    );
    expect(
      (await postSignIn(await obtainCredentials(server))).body.user.id,
    ).toBe(first.body.user.id);
  });

  test('a sign-up whose answer was lost can be repeated', async () => {
    const request = {
      ...(await obtainCredentials(server)),
      requestId: randomUUID(),
    };
    const first = await postSignIn(request, 'apple_repeat');
    expect((await postSignIn(request, 'apple_repeat')).body.user.id).toBe(
      first.body.user.id,
    );
  });

  test('a staff-like username is refused', async () => {
    expect(
      (await postSignIn(await obtainCredentials(server), 'Support')).body.code,
    ).toBe('username_taken');
  });

  test('an identity token cannot be replayed', async () => {
    const credentials = await obtainCredentials(server);
    await postSignIn(credentials, 'apple_replay');
    expect((await postSignIn(credentials)).status).toBe(401);
  });

  test.each([
    ['unchanged claims', {}, 200],
    ['a wrong audience', { aud: 'another-app' }, 401],
    ['a wrong issuer', { iss: 'another-issuer' }, 401],
    ['a wrong nonce', { nonce: 'another-nonce' }, 401],
    ['a past expiry', { exp: 1 }, 401],
  ])(
    'a token signed by the provider with %s',
    async (_description, claims, expectedStatus) => {
      const { identityToken, nonce } = await obtainCredentials(server);
      const changedToken = await server.identityService.issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, decodeJwt(identityToken), claims),
      });
      expect(
        (
          await postSignIn(
            { identityToken: changedToken, nonce },
            'apple_claims',
          )
        ).status,
      ).toBe(expectedStatus);
    },
  );

  test('refuses a token signed with another key', async () => {
    const { identityToken, nonce } = await obtainCredentials(server);
    const { privateKey } = await generateKeyPair('ES256');
    const forgedToken = await new SignJWT(decodeJwt(identityToken))
      .setProtectedHeader(decodeProtectedHeader(identityToken))
      .sign(privateKey);
    expect(
      (await postSignIn({ identityToken: forgedToken, nonce }, 'apple_forged'))
        .status,
    ).toBe(401);
  });
});

test('the Apple provider authenticates with an ES256 client secret', async () => {
  const { privateKey, publicKey } = await generateKeyPair('ES256', {
    extractable: true,
  });
  const provider = await createAppleProvider({
    clientId: 'service',
    teamId: 'team',
    keyId: 'key',
    privateKey: await exportPKCS8(privateKey),
  });
  const fetchMock = vi
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());
  onTestFinished(() => fetchMock.mockRestore());

  await provider.revokeToken('refresh-token');

  const clientSecret = new URLSearchParams(fetchMock.mock.calls[0][1].body).get(
    'client_secret',
  );
  expect(await jwtVerify(clientSecret, publicKey)).toMatchObject({
    protectedHeader: { kid: 'key' },
    payload: { iss: 'team', sub: 'service', aud: 'https://appleid.apple.com' },
  });
});
