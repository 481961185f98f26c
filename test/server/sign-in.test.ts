import { randomUUID } from 'node:crypto';
import { secondsInDay } from 'date-fns/constants';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { TokenSigner } from '../../server/src/access/token-signer.ts';
import { getUser, updateUser } from '../../server/src/users/users.queries.ts';
import {
  ApiClient,
  generateUsername,
  getBody,
  TEST_PASSWORD,
  TestUser,
} from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();

const postRegister = (username, password = TEST_PASSWORD) =>
  server.guest.post('/auth/register', { username, password });
const postLogin = (username, password = TEST_PASSWORD) =>
  server.guest.post('/auth/login', { username, password });
const postRefresh = refreshToken =>
  server.guest.post('/auth/refresh', { refreshToken });
const failSignIns = (username, count) =>
  Promise.all(
    Array.from({ length: count }, () => postLogin(username, 'wrong-password')),
  );

describe('registration', () => {
  test('creates an unverified account', async () => {
    const { status, body } = await postRegister('yarnfox1', 'k2p2-rib');
    expect(status).toBe(201);
    expect(body.user).toMatchObject({
      username: 'yarnfox1',
      verified: false,
      role: 'member',
    });
  });

  test('refuses a username that differs only in case', async () => {
    await postRegister('FernLoop');
    expect(await postRegister('fernloop')).toMatchObject({
      status: 409,
      body: { message: 'Username taken' },
    });
  });

  test.each(['ab', 'a'.repeat(21), 'two words', 'sølje'])(
    'refuses the username "%s"',
    async username => {
      expect((await postRegister(username)).body.fields).toEqual({
        username: 'Use 3–20 letters, digits or underscores',
      });
    },
  );

  test.each(['seven77', 'Password1'])(
    'refuses the short or common password "%s"',
    async password => {
      expect(
        (await postRegister('oddskein', password)).body.fields,
      ).toHaveProperty('password');
    },
  );

  test.each([
    'admin',
    'moderator',
    'support',
    'Woolgather',
    'W00l_gather_HQ',
    'adm1n',
    'support_team2',
    'moderator_jo',
  ])('refuses the staff-like username "%s"', async username => {
    expect((await postRegister(username)).body.code).toBe('username_taken');
  });

  test.each(['support_spindle', 'badminton', 'modern_knits', '555'])(
    'accepts the username "%s"',
    async username => {
      expect((await postRegister(username)).status).toBe(201);
    },
  );

  test('ignores a role in the request', async () => {
    const { body } = await server.guest.post('/auth/register', {
      username: 'climber',
      password: TEST_PASSWORD,
      role: 'moderator',
    });
    expect(body.user.role).toBe('member');
  });

  test('stores the password as an Argon2id hash', async () => {
    const { user } = (await postRegister('mosswick')).body;
    expect((await getUser(server.database, user.id)).passwordHash).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
    );
  });
});

describe('a repeated registration', () => {
  const buildRequest = () => ({
    requestId: randomUUID(),
    username: generateUsername(),
    password: TEST_PASSWORD,
  });
  const sendRequest = request => server.guest.post('/auth/register', request);

  test('yields the same session, at the same instant or later', async () => {
    const request = buildRequest();
    const responses = [
      ...(await Promise.all([sendRequest(request), sendRequest(request)])),
      await sendRequest(request),
    ];
    expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
    expect(new Set(responses.map(({ body }) => body.refreshToken)).size).toBe(
      1,
    );
  });

  test('is refused for someone else with the same password', async () => {
    const request = buildRequest();
    await sendRequest(request);
    expect(
      (await sendRequest({ ...request, requestId: randomUUID() })).body.message,
    ).toBe('Username taken');
  });

  test('is refused once its session has rotated its tokens', async () => {
    const request = buildRequest();
    const first = await sendRequest(request);
    const second = await postRefresh(first.body.refreshToken);
    await postRefresh(second.body.refreshToken);
    expect((await sendRequest(request)).status).toBe(401);
  });
});

describe('a stranger’s wrong guesses', () => {
  async function createLockedUser() {
    const user = await server.createUser();
    const { deviceToken, refreshToken } = (await postLogin(user.username)).body;
    await server.guest.post('/auth/logout', { refreshToken });
    await failSignIns(user.username, 10);
    return { user, deviceToken };
  }

  const signInFromDevice = ({ username, password }, deviceToken) =>
    server.guest.post('/auth/login', { username, password, deviceToken });

  test('do not lock out a phone on which the owner has signed in', async () => {
    const { user, deviceToken } = await createLockedUser();
    expect((await signInFromDevice(user, deviceToken)).status).toBe(200);
  });

  test('cannot continue with the device token of another account', async () => {
    const { user } = await createLockedUser();
    const { deviceToken } = (await postRegister(generateUsername())).body;
    expect((await signInFromDevice(user, deviceToken)).status).toBe(429);
  });

  test('do not keep the owner from changing the password', async () => {
    const { user } = await createLockedUser();
    const response = await user.post('/auth/password', {
      currentPassword: user.password,
      newPassword: 'slip-slip-knit',
    });
    expect(response.status).toBe(204);
  });
});

describe('sign-in', () => {
  test('ignores the case of the username', async () => {
    const user = await server.createUser();
    expect((await postLogin(user.username.toUpperCase())).body.user.id).toBe(
      user.id,
    );
  });

  test('answers a wrong password and an unknown username alike', async () => {
    const user = await server.createUser();
    const expected = {
      status: 401,
      body: { message: 'Wrong username or password' },
    };
    expect(await postLogin(user.username, 'wrong-password')).toMatchObject(
      expected,
    );
    expect(await postLogin('nobody_here')).toMatchObject(expected);
  });

  test('checks only 10 of 15 simultaneous wrong passwords', async () => {
    const user = await server.createUser();
    const responses = await failSignIns(user.username, 15);
    expect(responses.filter(response => response.status === 429)).toHaveLength(
      5,
    );
  });

  test('refuses the right password for 15 minutes after 10 failures', async () => {
    const user = await server.createUser();
    await failSignIns(user.username, 10);
    const refusal = await postLogin(user.username);
    expect(refusal.status).toBe(429);
    await server.advanceClock(Number(refusal.headers.get('retry-after')));
    expect((await postLogin(user.username)).status).toBe(200);
  });
});

describe('sessions', () => {
  test('an access token expires after 15 minutes', async () => {
    const user = await server.createUser();
    await server.advanceClock(15 * 60);
    expect((await user.get('/me')).status).toBe(401);
  });

  test('a refresh token is not an access token', async () => {
    const user = await server.createUser();
    expect(
      (await new ApiClient(server.url, user.refreshToken).get('/me')).status,
    ).toBe(401);
  });

  test('a refresh token can be repeated after a lost reply', async () => {
    const user = await server.createUser();
    await postRefresh(user.refreshToken);
    const retry = await postRefresh(user.refreshToken);
    expect((await postRefresh(retry.body.refreshToken)).status).toBe(200);
  });

  test('reusing a refresh token after its successor ends the session', async () => {
    const user = await server.createUser();
    const second = await postRefresh(user.refreshToken);
    const third = await postRefresh(second.body.refreshToken);
    expect((await postRefresh(user.refreshToken)).status).toBe(401);
    expect((await postRefresh(third.body.refreshToken)).status).toBe(401);
  });

  test('a session expires after a year', async () => {
    const user = await server.createUser();
    await server.advanceClock(366 * secondsInDay);
    expect((await postRefresh(user.refreshToken)).status).toBe(401);
  });

  test('signing out invalidates the access token', async () => {
    const user = await server.createUser();
    await server.guest.post('/auth/logout', {
      refreshToken: user.refreshToken,
    });
    expect((await user.get('/me')).status).toBe(401);
  });

  test('a suspension refuses requests, refreshes and sign-ins', async () => {
    const user = await server.createUser();
    await updateUser(server.database, user.id, { suspended: true });
    const responses = [
      await user.get('/me'),
      await postRefresh(user.refreshToken),
      await postLogin(user.username),
    ];
    expect(responses.map(response => response.body.code)).toEqual([
      'suspended',
      'suspended',
      'suspended',
    ]);
  });
});

describe('a deleted account', () => {
  const deleteAccount = user =>
    getBody(user.delete('/me', { password: user.password }));

  /** Returns the distinct error codes that a request, a refresh and a socket handshake get. */
  async function listErrorCodes(user) {
    const errors = [
      (await user.get('/me')).body,
      (await postRefresh(user.refreshToken)).body,
      await connectSocket(user).catch(error => error.data),
    ];
    return [...new Set(errors.map(error => error.code))];
  }

  async function signInOtherPhone({ username }) {
    const phone = new TestUser(server.url);
    phone.setSession((await postLogin(username)).body);
    return phone;
  }

  test('is reported to its other phones at once', async () => {
    const user = await server.createUser();
    await deleteAccount(await signInOtherPhone(user));
    expect(await listErrorCodes(user)).toEqual(['account_deleted']);
  });

  test('is reported after its rows are purged and its tokens have expired', async () => {
    const user = await server.createUser();
    await deleteAccount(user);
    await server.advanceClock(400 * secondsInDay);
    await server.runSweeps();
    await expect(getUser(server.database, user.id)).rejects.toThrow();
    expect(await listErrorCodes(user)).toEqual(['account_deleted']);
  });

  test('is reported for a token that names only its session', async () => {
    const user = await server.createUser();
    const refreshToken = await server.app.get(TokenSigner).signRefreshToken({
      sessionId: decodeJwt<{ sessionId: string }>(user.refreshToken).sessionId,
      generation: 0,
    });
    await deleteAccount(user);
    expect(await postRefresh(refreshToken)).toMatchObject({
      status: 401,
      body: { code: 'account_deleted' },
    });
  });

  test('is not reported for a revoked sign-in', async () => {
    const user = await server.createUser();
    await server.guest.post('/auth/logout', {
      refreshToken: user.refreshToken,
    });
    expect(await listErrorCodes(user)).toEqual(['unauthorized']);
  });

  test('is not reported for an expired sign-in', async () => {
    const user = await server.createUser();
    await server.advanceClock(366 * secondsInDay);
    expect(await listErrorCodes(user)).toEqual(['unauthorized']);
  });

  test('keeps its username reserved for 90 days', async () => {
    const user = await server.createUser();
    await deleteAccount(user);
    await server.runJobs();
    await server.advanceClock(89 * secondsInDay);
    expect((await postRegister(user.username.toUpperCase())).status).toBe(409);
    await server.advanceClock(2 * secondsInDay);
    expect((await postRegister(user.username)).status).toBe(201);
  });
});
