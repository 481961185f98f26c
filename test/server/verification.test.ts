import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { codes } from '../../server/src/auth/codes.table.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import { getBody, readCode } from '../support/api-client.ts';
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

async function requestResetCode(user) {
  await server.guest.post('/auth/reset-code', { username: user.username });
  return readCode(server.url, getEmail(user));
}

async function verifyByPush(user, token) {
  await getBody(user.put('/me/push-token', { token }));
  await getBody(user.post('/auth/code'));
  return user.post('/auth/verify', { code: await readCode(server.url, token) });
}

const setSuspended = (user, suspended) =>
  updateUser(server.database, user.id, { suspended });

const resetPassword = async user =>
  postReset(user, await requestResetCode(user));

function postReset(user, code, requestId?) {
  return server.guest.post('/auth/reset', {
    username: user.username,
    code,
    newPassword: NEW_PASSWORD,
    requestId,
  });
}

describe('verification codes', () => {
  test('a pushed code verifies the account', async () => {
    const user = await createUnverifiedUser();
    const { body } = await verifyByPush(user, 'device-1');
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

  test('a mailed code outlives a later code by push', async () => {
    const user = await createUnverifiedUser();
    const code = await requestMailedCode(user, { keepEmail: true });
    await user.put('/me/push-token', { token: randomUUID() });
    await getBody(user.post('/auth/code'));
    expect((await user.post('/auth/verify', { code })).body.email).toBe(
      getEmail(user),
    );
  });

  test('a restarted app learns that a code is on its way', async () => {
    const user = await createUnverifiedUser();
    await requestMailedCode(user, { keepEmail: true });
    expect((await user.get('/auth/code')).body).toEqual({
      channel: 'mail',
      email: getEmail(user),
    });
  });

  test('a mailbox gets ten codes an hour, and reset codes apart from them', async () => {
    const owner = await createUserWithKeptEmail();
    const responses = await Promise.all(
      (await server.createUsers(10)).map((user, index) =>
        user.post('/auth/code', {
          email: `${owner.username}+${index}@EXAMPLE.com`,
        }),
      ),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
    expect((await resetPassword(owner)).status).toBe(200);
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

  test('needs no password straight after verification', async () => {
    const user = await createUnverifiedUser();
    await verifyByPush(user, randomUUID());
    await user.post('/auth/first-email', { email: getEmail(user) });
    const code = await readCode(server.url, getEmail(user));
    expect((await user.post('/auth/verify', { code })).body.email).toBe(
      getEmail(user),
    );
  });

  test('needs the password half an hour after verification', async () => {
    const user = await createUnverifiedUser();
    await verifyByPush(user, randomUUID());
    await server.advanceClock(30 * 60, user);
    const { body } = await user.post('/auth/first-email', {
      email: getEmail(user),
    });
    expect(body.code).toBe('password_required');
  });

  test('cannot be replaced without the password', async () => {
    const user = await createUserWithKeptEmail();
    const email = 'other@example.com';
    expect((await user.post('/auth/first-email', { email })).status).toBe(409);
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

  test('a reset lifts the limit that wrong guesses reached', async () => {
    const user = await createUserWithKeptEmail();
    const signIn = password =>
      server.guest.post('/auth/login', { username: user.username, password });
    await Promise.all(Array.from({ length: 10 }, () => signIn('wrong')));
    await resetPassword(user);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('a reset code outlives a later one', async () => {
    const user = await createUserWithKeptEmail();
    const code = await requestResetCode(user);
    await requestResetCode(user);
    expect((await postReset(user, code)).status).toBe(200);
  });

  test('a change of password revokes a reset code', async () => {
    const user = await createUserWithKeptEmail();
    const code = await requestResetCode(user);
    await getBody(
      user.post('/auth/password', {
        currentPassword: user.password,
        newPassword: 'knit-front-and-back',
      }),
    );
    expect((await postReset(user, code)).status).toBe(400);
  });

  test('a change of address revokes a reset code', async () => {
    const user = await createUserWithKeptEmail();
    const code = await requestResetCode(user);
    const email = `new.${getEmail(user)}`;
    await user.post('/auth/email', { email, password: user.password });
    await getBody(
      user.post('/auth/verify', { code: await readCode(server.url, email) }),
    );
    expect((await postReset(user, code)).status).toBe(400);
  });

  test('a suspended member’s reset leaves the password as it was', async () => {
    const user = await createUserWithKeptEmail();
    await setSuspended(user, true);
    expect((await resetPassword(user)).body.code).toBe('suspended');
    await setSuspended(user, false);
    await expect(user.startSession()).resolves.toBeUndefined();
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

describe('while an account is suspended', () => {
  test('its mailbox verifies no other, in any spelling', async () => {
    const suspendedUser = await createUnverifiedUser();
    await suspendedUser.post('/auth/verify', {
      code: await requestMailedCode(suspendedUser),
    });
    await setSuspended(suspendedUser, true);
    const user = await createUnverifiedUser();
    const email = `${suspendedUser.username.toUpperCase()}+new@example.com`;
    await user.post('/auth/code', { email });
    const code = await readCode(server.url, email);
    expect((await user.post('/auth/verify', { code })).body.code).toBe(
      'verifier_barred',
    );
    await setSuspended(suspendedUser, false);
    expect((await user.post('/auth/verify', { code })).status).toBe(200);
  });

  test('its push token falls back to mail', async () => {
    const token = randomUUID();
    const suspendedUser = await createUnverifiedUser();
    await verifyByPush(suspendedUser, token);
    await setSuspended(suspendedUser, true);
    const user = await createUnverifiedUser();
    await user.put('/me/push-token', { token });
    expect((await user.post('/auth/code')).body.code).toBe('email_required');
  });
});

describe('a write whose answer was lost', () => {
  /** Returns the statuses of a request, of its repeat, and of the same request under another id. */
  async function listStatuses(sendRequest) {
    const requestId = randomUUID();
    const responses = [
      await sendRequest(requestId),
      await sendRequest(requestId),
      await sendRequest(randomUUID()),
    ];
    return responses.map(response => response.status);
  }

  test('can be repeated for a verification', async () => {
    const user = await createUnverifiedUser();
    const code = await requestMailedCode(user);
    expect(
      await listStatuses(requestId =>
        user.post('/auth/verify', { requestId, code }),
      ),
    ).toEqual([200, 200, 400]);
  });

  test('can be repeated for a reset', async () => {
    const user = await createUserWithKeptEmail();
    const code = await requestResetCode(user);
    expect(
      await listStatuses(requestId => postReset(user, code, requestId)),
    ).toEqual([200, 200, 400]);
  });

  test('can be repeated for a change of password', async () => {
    const user = await server.createUser();
    const request = {
      currentPassword: user.password,
      newPassword: NEW_PASSWORD,
    };
    expect(
      await listStatuses(requestId =>
        user.post('/auth/password', { ...request, requestId }),
      ),
    ).toEqual([204, 204, 400]);
  });
});
