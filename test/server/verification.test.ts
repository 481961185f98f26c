import { describe, expect, test, vi } from 'vitest';
import { codes } from '../../server/src/auth/codes.table.ts';
import { readCode } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const NEW_PASSWORD = 'slip-slip-knit';

const createUnverifiedUser = () => server.createUser({ verified: false });
const getEmail = user => `${user.username}@example.com`;

async function requestMailedCode(user, options = {}) {
  await user.post('/auth/code', { email: getEmail(user), ...options });
  return readCode(server.url, getEmail(user));
}

async function createUserWithKeptEmail() {
  const user = await createUnverifiedUser();
  await user.post('/auth/verify', {
    code: await requestMailedCode(user, { keepEmail: true }),
  });
  return user;
}

async function resetPassword(user) {
  await server.guest.post('/auth/reset-code', { username: user.username });
  const code = await readCode(server.url, getEmail(user));
  return server.guest.post('/auth/reset', {
    username: user.username,
    code,
    newPassword: NEW_PASSWORD,
  });
}

describe('verification codes', () => {
  test('a pushed code verifies the account', async () => {
    const user = await createUnverifiedUser();
    await user.put('/me/push-token', { token: 'device-1' });
    await user.post('/auth/code');
    const { body } = await user.post('/auth/verify', {
      code: await readCode(server.url, 'device-1'),
    });
    expect(body.verified).toBe(true);
  });

  test('asks for an address when no device is registered', async () => {
    const user = await createUnverifiedUser();
    expect((await user.post('/auth/code', {})).body.code).toBe(
      'email_required',
    );
  });

  test('stores no address unless asked to keep it', async () => {
    const user = await createUnverifiedUser();
    const code = await requestMailedCode(user);
    expect(
      JSON.stringify(await server.database.select().from(codes)),
    ).not.toContain(getEmail(user));
    expect((await user.post('/auth/verify', { code })).body.email).toBeNull();
  });

  test('a code expires after ten minutes', async () => {
    const user = await createUnverifiedUser();
    const code = await requestMailedCode(user);
    await server.advanceClock(600);
    expect((await user.post('/auth/verify', { code })).status).toBe(400);
  });

  test('five wrong attempts invalidate the code', async () => {
    const user = await createUnverifiedUser();
    const code = await requestMailedCode(user);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(
      Array.from({ length: 5 }, () =>
        user.post('/auth/verify', { code: wrongCode }),
      ),
    );
    expect((await user.post('/auth/verify', { code })).status).toBe(400);
  });

  test('refuses the sixth code in an hour', async () => {
    const user = await createUnverifiedUser();
    await Promise.all(Array.from({ length: 5 }, () => requestMailedCode(user)));
    expect(
      (await user.post('/auth/code', { email: getEmail(user) })).status,
    ).toBe(429);
  });

  test('a mail failure leaves the previous code valid', async () => {
    const user = await createUnverifiedUser();
    const code = await requestMailedCode(user);
    vi.spyOn(server.outbox, 'sendMail').mockRejectedValueOnce(undefined);
    expect(
      (await user.post('/auth/code', { email: getEmail(user) })).status,
    ).toBe(503);
    expect((await user.post('/auth/verify', { code })).status).toBe(200);
  });
});

describe('recovery address', () => {
  test('is kept once its code is confirmed', async () => {
    const user = await server.createUser();
    await user.post('/auth/email', {
      email: 'kept@example.com',
      password: user.password,
    });
    const { body } = await user.post('/auth/verify', {
      code: await readCode(server.url, 'kept@example.com'),
    });
    expect(body.email).toBe('kept@example.com');
  });

  test('cannot be replaced without the password', async () => {
    const user = await createUserWithKeptEmail();
    const email = 'other@example.com';
    expect(
      (await user.post('/auth/code', { email, keepEmail: true })).status,
    ).toBe(403);
    expect(
      (await user.post('/auth/email', { email, password: 'wrong-password' }))
        .status,
    ).toBe(400);
  });

  test('receives no reset code once removed', async () => {
    const user = await createUserWithKeptEmail();
    await user.delete('/auth/email');
    await server.guest.post('/auth/reset-code', { username: user.username });
    expect(server.outbox.listItems(getEmail(user))).toHaveLength(1);
  });
});

describe('passwords', () => {
  test('a reset sets the new password', async () => {
    const user = await createUserWithKeptEmail();
    await resetPassword(user);
    expect(
      (
        await server.guest.post('/auth/login', {
          username: user.username,
          password: NEW_PASSWORD,
        })
      ).status,
    ).toBe(200);
  });

  test('a reset ends existing sessions', async () => {
    const user = await createUserWithKeptEmail();
    await resetPassword(user);
    expect((await user.get('/me')).status).toBe(401);
  });

  test('a verification code cannot reset the password', async () => {
    const user = await createUserWithKeptEmail();
    const code = await requestMailedCode(user);
    expect(
      (
        await server.guest.post('/auth/reset', {
          username: user.username,
          code,
          newPassword: NEW_PASSWORD,
        })
      ).status,
    ).toBe(400);
  });

  test('a change needs the current password', async () => {
    const user = await server.createUser();
    const { body } = await user.post('/auth/password', {
      currentPassword: 'wrong-password',
      newPassword: NEW_PASSWORD,
    });
    expect(body.fields).toEqual({ currentPassword: 'Wrong password' });
  });

  test('a change signs out only the other devices', async () => {
    const user = await server.createUser();
    const otherRefreshToken = user.refreshToken;
    await user.startSession();
    await user.post('/auth/password', {
      currentPassword: user.password,
      newPassword: NEW_PASSWORD,
    });
    expect((await user.get('/me')).status).toBe(200);
    expect(
      (
        await server.guest.post('/auth/refresh', {
          refreshToken: otherRefreshToken,
        })
      ).status,
    ).toBe(401);
  });
});
