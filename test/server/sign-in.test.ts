import { secondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { getUser, updateUser } from '../../server/src/users/users.queries.ts';
import { ApiClient, TEST_PASSWORD } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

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
