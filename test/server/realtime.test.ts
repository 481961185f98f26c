import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { runTransaction } from '../../server/src/core/database/transactions.ts';
import { EventBus } from '../../server/src/core/event-bus.ts';
import { RealtimeGateway } from '../../server/src/realtime/realtime.gateway.ts';
import {
  UserDeletedEvent,
  UserSuspendedEvent,
} from '../../server/src/users/users.events.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import {
  sendDirectMessage,
  startConversation,
} from '../support/conversation-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const TOKEN_LIFETIME_SECONDS = 15 * 60;

const server = await startTestServer({ settings: { logLevel: 'error' } });

test('a handshake without a valid token is refused', async () => {
  await expect(connectSocket(server.guest)).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  });
});

test('access is read again for each event', async () => {
  const user = await server.createUser({ verified: false });
  const socket = await connectSocket(user);
  expect((await socket.sendMessage({ body: 'Hi' })).error.code).toBe(
    'unverified',
  );

  await updateUser(server.database, user.id, { verified: true });
  const conversationId = await startConversation(
    user,
    await server.createUser(),
  );
  expect(
    (await socket.sendMessage({ conversationId, body: 'Hi' })).message.body,
  ).toBe('Hi');
});

test('signing out closes that session’s socket and no other', async () => {
  const user = await server.createUser();
  const otherDeviceSocket = await connectSocket(user);
  await user.startSession();
  const socket = await connectSocket(user);
  await user.post('/auth/logout', { refreshToken: user.refreshToken });
  expect(await socket.waitForDisconnect()).toBe('io server disconnect');

  await sendDirectMessage(await server.createUser(), user, 'Still there?');
  expect((await otherDeviceSocket.waitForEvent('message:new')).body).toBe(
    'Still there?',
  );
});

test.each([
  ['suspension', UserSuspendedEvent],
  ['deletion', UserDeletedEvent],
])('%s closes the account’s sockets', async (_name, EventClass) => {
  const user = await server.createUser();
  const socket = await connectSocket(user);
  await runTransaction(server.database, transaction =>
    server.app.get(EventBus).emit(transaction, new EventClass(user.id)),
  );
  expect(await socket.waitForDisconnect()).toBe('io server disconnect');
});

test('a socket is closed when its token expires', async () => {
  const socket = await connectSocket(await server.createUser());
  await server.advanceClock(TOKEN_LIFETIME_SECONDS);
  server.app.get(RealtimeGateway).disconnectExpiredSockets();
  expect(await socket.waitForDisconnect()).toBe('io server disconnect');
});

test('losing the relay drops the sockets, and delivery resumes once they reconnect', async () => {
  const [sender, recipient] = await server.createUsers(2);
  const droppedSocket = await connectSocket(recipient);
  await server.database.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN %'`,
  );
  expect(await droppedSocket.waitForDisconnect()).toBe('transport close');

  const socket = await connectSocket(recipient);
  await sendDirectMessage(sender, recipient, 'Back again');
  expect((await socket.waitForEvent('message:new')).body).toBe('Back again');
});
