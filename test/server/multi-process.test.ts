import { RATE_LIMITS } from '@woolgather/domain/limits';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { systemClock } from '../../server/src/core/clock.ts';
import { MIGRATIONS_DIRECTORY } from '../../server/src/core/database/migrate.ts';
import { getBody } from '../support/api-client.ts';
import {
  sendDirectMessage,
  startConversation,
} from '../support/conversation-fixtures.ts';
import { createDeployment, routeUserTo } from '../support/deployment.ts';
import { buildKalRequest } from '../support/kal-fixtures.ts';
import { postDecision, postReport } from '../support/moderation-fixtures.ts';
import { createSourceEntry } from '../support/server-process.ts';
import { buildStashYarn } from '../support/stash-fixtures.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { connectSocket } from '../support/test-socket.ts';
import { waitUntil } from '../support/wait-until.ts';

const GUEST_REQUESTS_PER_MINUTE = 5;

const database = await createTestDatabase({ isMigrated: false });
const deployment = await createDeployment(
  createSourceEntry('server/src/main.ts'),
  database.url,
);
const { createUser, queryRows } = deployment;
afterAll(async () => {
  await deployment.close();
  await database.drop();
});
afterEach(() => queryRows('delete from rate_limits'));

const apiSettings = {
  RUN_WORKER: 'false',
  GUEST_REQUESTS_PER_MINUTE: String(GUEST_REQUESTS_PER_MINUTE),
};
const [directApi, proxiedApi, worker] = await Promise.all([
  deployment.startProcess({ ...apiSettings, TRUSTED_PROXIES: '192.0.2.1' }),
  // Loopback is trusted by default.
  deployment.startProcess(apiSettings),
  deployment.startProcess({ RUN_API: 'false' }),
]);

/** The host is on one process. The member and an observer, who receives every event, are on the other. */
async function createCrossProcessKal() {
  const host = await createUser(directApi);
  const member = await createUser(proxiedApi);
  const observer = await createUser(proxiedApi);
  const [hostSocket, memberSocket, observerSocket] = await Promise.all(
    [host, member, observer].map(user => connectSocket(user)),
  );
  const { id: kalId } = await getBody(
    host.post('/kals', buildKalRequest({ clock: systemClock })),
  );
  await getBody(routeUserTo(directApi, member).post(`/kals/${kalId}/join`));
  await getBody(observer.post(`/kals/${kalId}/join`));

  /** Sends a message as the host, and returns the messages that the member has received. */
  async function broadcastMessage() {
    await hostSocket.sendMessage({ kalId, body: 'Row 12' });
    await observerSocket.waitForEvent('message:new');
    return memberSocket.listEvents('message:new');
  }
  return { kalId, host, member, memberSocket, broadcastMessage };
}

test('processes that start together apply each migration once', async () => {
  const migrations = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  });
  expect(
    await queryRows(
      'select hash from drizzle.__drizzle_migrations order by id',
    ),
  ).toEqual(migrations.map(({ hash }) => ({ hash })));
});

test('the log of a failed query holds no token, URL or parameter', async () => {
  const user = await createUser(directApi);
  await queryRows(
    `alter table users add constraint refuses_marker check (bio <> 'secret-bio')`,
  );

  await user.patch('/me?marker=secret-query', { bio: 'secret-bio' });

  await waitUntil(
    () => directApi.findLogLines('"route":"/me","status":500').length,
  );
  expect(directApi.findLogLines('refuses_marker')).toHaveLength(1);
  expect(
    ['secret-bio', 'secret-query', user.accessToken].flatMap(text =>
      directApi.findLogLines(text),
    ),
  ).toEqual([]);
});

describe('across processes', () => {
  test.each([
    ['a short message', 'Cast on'],
    ['a message too large for NOTIFY', '🧶'.repeat(2000)],
  ])('%s is delivered', async (_name, body) => {
    const recipient = await createUser(proxiedApi);
    const socket = await connectSocket(recipient);
    await sendDirectMessage(await createUser(directApi), recipient, body);
    expect((await socket.waitForEvent('message:new')).body).toBe(body);
  });

  test('an open socket receives a KAL’s messages after joining it', async () => {
    const kal = await createCrossProcessKal();
    expect(await kal.broadcastMessage()).toMatchObject([{ body: 'Row 12' }]);
  });

  test('a removed member stops receiving the KAL’s messages', async () => {
    const kal = await createCrossProcessKal();
    await getBody(
      kal.host.delete(`/kals/${kal.kalId}/members/${kal.member.id}`),
    );
    expect(await kal.broadcastMessage()).toEqual([]);
  });

  test('a blocked member cannot send', async () => {
    const [blocker, sender] = [
      await createUser(directApi),
      await createUser(proxiedApi),
    ];
    const conversationId = await startConversation(sender, blocker);
    const socket = await connectSocket(sender);
    await getBody(blocker.put(`/blocks/${sender.id}`));
    expect(
      await socket.sendMessage({ conversationId, body: 'Hi' }),
    ).toMatchObject({ error: { code: 'not_found' } });
  });

  test('a suspension closes the socket and refuses the next request', async () => {
    const [moderator, user] = [
      await createUser(directApi),
      await createUser(proxiedApi),
    ];
    await queryRows(`update users set role = 'moderator' where id = $1`, [
      moderator.id,
    ]);
    const socket = await connectSocket(user);
    const report = await getBody(postReport(moderator, 'user', user));
    await getBody(postDecision(moderator, report, 'suspend'));
    expect(await socket.waitForDisconnect()).toBe('io server disconnect');
    expect((await user.get('/me')).body.code).toBe('suspended');
  });

  test('the message rate limit is shared', async () => {
    const sender = await createUser(directApi);
    const conversationId = await startConversation(
      sender,
      await createUser(directApi),
    );
    const sockets = [
      await connectSocket(sender),
      await connectSocket(sender, proxiedApi.url),
    ];
    const results = await Promise.all(
      Array.from({ length: RATE_LIMITS.messages.maxCount + 1 }, (_, index) =>
        sockets[index % 2].sendMessage({ conversationId, body: 'Hi' }),
      ),
    );
    expect(results.flatMap(result => result.error?.code ?? [])).toEqual([
      'rate_limited',
    ]);
  });

  test('an event emitted by a job reaches a socket', async () => {
    const kal = await createCrossProcessKal();
    await getBody(
      kal.host.put(`/kals/${kal.kalId}/announcement`, {
        body: 'Clue 2 is out',
      }),
    );
    await kal.memberSocket.waitForEvent('notifications:changed');
    expect(
      (await getBody(kal.member.get('/notifications'))).items,
    ).toHaveLength(1);
  });
});

describe('the client address', () => {
  /** Sends one request more than an address may, and returns whether the last one was refused. */
  async function isRateLimited(
    server,
    getForwardedFor: (index: number) => string,
  ) {
    let response;
    for (let index = 0; index <= GUEST_REQUESTS_PER_MINUTE; index++) {
      response = await fetch(`${server.url}/auth/login`, {
        method: 'POST',
        headers: { 'x-forwarded-for': getForwardedFor(index) },
      });
    }
    return response.status === 429;
  }

  test('cannot be forged without a trusted proxy', async () => {
    expect(await isRateLimited(directApi, index => `203.0.113.${index}`)).toBe(
      true,
    );
  });

  test('is the one that a trusted proxy reports', async () => {
    expect(await isRateLimited(proxiedApi, index => `203.0.113.${index}`)).toBe(
      false,
    );
  });

  test('ignores what the client sent to the proxy', async () => {
    expect(
      await isRateLimited(
        proxiedApi,
        index => `203.0.113.${index}, 198.51.100.7`,
      ),
    ).toBe(true);
  });
});

// Each test stops one of the three processes, so these come last.
describe('SIGTERM', () => {
  /** Signals `server` while the work waits for a lock on `tableName`, and releases the lock once it is stopping. */
  async function stopDuringWork(
    server,
    tableName: string,
    startWork: () => Promise<unknown>,
  ) {
    const lockHolder = new pg.Client(database.url);
    await lockHolder.connect();
    await lockHolder.query(`begin; lock table ${tableName} in exclusive mode`);
    const work = startWork();
    await waitUntil(
      async () =>
        (
          await lockHolder.query(
            'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
          )
        ).rowCount,
    );
    const exit = server.stop('SIGTERM');
    await waitUntil(() => server.findLogLines('Server stopping').length);
    await lockHolder.end();
    return { result: await work, exitCode: await exit };
  }

  test('lets a running job finish', async () => {
    const user = await createUser(directApi);
    const { exitCode } = await stopDuringWork(worker, 'likes', () =>
      user.delete('/me', { password: user.password }),
    );
    expect(exitCode).toBe(0);
    expect(
      await queryRows('select from users where id = $1', [user.id]),
    ).toEqual([]);
    expect(
      await queryRows(
        `select from graphile_worker.jobs where task_identifier = 'purge_user'`,
      ),
    ).toEqual([]);
  });

  test('lets a socket event be acknowledged', async () => {
    const sender = await createUser(proxiedApi);
    const conversationId = await startConversation(
      sender,
      await createUser(directApi),
    );
    const socket = await connectSocket(sender);
    expect(
      await stopDuringWork(proxiedApi, 'messages', () =>
        socket.sendMessage({ conversationId, body: 'Bind off' }),
      ),
    ).toMatchObject({ result: { message: { body: 'Bind off' } }, exitCode: 0 });
  });

  test('lets a request finish', async () => {
    const user = await createUser(directApi);
    expect(
      await stopDuringWork(directApi, 'stash_yarns', () =>
        user.post('/stash', buildStashYarn()),
      ),
    ).toMatchObject({
      result: { status: 201 },
      exitCode: 0,
    });
  });
});
