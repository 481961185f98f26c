import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import {
  REFRESH_TOKEN_LIMIT,
  ROUTE_LIMITS,
} from '@woolgather/domain/route-limits';
import { subDays } from 'date-fns/subDays';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  ACCESS_LEVEL_KEY,
  RATE_LIMIT_KEY,
} from '../../server/src/access/access.decorators.ts';
import {
  acquireLock,
  runTransaction,
} from '../../server/src/core/database/transactions.ts';
import { RECEIPT_DAYS } from '../../server/src/account/receipt-sweeper.ts';
import { publishReceipts } from '../../server/src/projects/projects.table.ts';
import { buildProjectRequest } from '../support/project-fixtures.ts';
import { getBody } from '../support/api-client.ts';
import { openRawRequest, openStalledJsonRequest } from '../support/raw-http.ts';
import { buildStashYarn } from '../support/stash-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { waitUntil } from '../support/wait-until.ts';

const server = await startTestServer();

const sendBurst = (count, send) =>
  Promise.all(Array.from({ length: count }, send));

describe('declarations', () => {
  test('every write route declares a rate limit', async () => {
    const { paths } = (await server.guest.get('/openapi.json')).body;
    const writes = Object.entries(paths)
      .filter(([path]) => !path.startsWith('/dev/'))
      .flatMap(([path, operations]) =>
        Object.entries(operations)
          .filter(([method]) => method !== 'get')
          .map(([method, operation]) => ({
            route: `${method} ${path}`,
            limit: operation['x-rate-limit'],
          })),
      );

    expect(writes).toContainEqual({ route: 'patch /me', limit: 'frequent' });
    expect(writes.filter(write => !write.limit)).toEqual([]);
  });

  test('every socket event declares a rate limit', () => {
    const handlers = [...server.app.get(ModulesContainer).values()]
      .flatMap(module => [...module.providers.values()])
      .flatMap(({ metatype }) =>
        new MetadataScanner()
          .getAllMethodNames(metatype?.prototype)
          .map(name => metatype.prototype[name]),
      )
      .filter(handler => Reflect.hasMetadata(ACCESS_LEVEL_KEY, handler));

    expect(handlers.map(handler => handler.name)).toContain('sendMessage');
    expect(
      handlers.filter(handler => !Reflect.hasMetadata(RATE_LIMIT_KEY, handler)),
    ).toEqual([]);
  });
});

describe('a member past a route limit', () => {
  const unblock = user => user.delete(`/blocks/${randomUUID()}`);

  async function createLimitedUser() {
    const user = await server.createUser();
    const responses = await sendBurst(ROUTE_LIMITS.occasional.maxCount, () =>
      unblock(user),
    );
    expect(responses.filter(({ status }) => status === 429)).toEqual([]);
    return user;
  }

  test('is refused on that route', async () => {
    const user = await createLimitedUser();

    expect((await unblock(user)).body.code).toBe('rate_limited');
  });

  test('does not affect other routes or other members', async () => {
    const user = await createLimitedUser();
    const other = await server.createUser();

    expect((await user.put(`/blocks/${other.id}`)).status).toBeLessThan(300);
    expect((await unblock(other)).status).not.toBe(429);
  });

  test('is served again after the window', async () => {
    const user = await createLimitedUser();
    await server.advanceClock(ROUTE_LIMITS.occasional.windowSeconds);

    expect((await unblock(user)).status).not.toBe(429);
  });
});

test('refreshes are limited for each sign-in', async () => {
  const credentials = { username: 'refresher', password: randomUUID() };
  const first = (await server.guest.post('/auth/register', credentials)).body;
  const second = (await server.guest.post('/auth/login', credentials)).body;
  const refresh = ({ refreshToken }) =>
    server.guest.post('/auth/refresh', { refreshToken });
  await sendBurst(REFRESH_TOKEN_LIMIT.maxCount, () => refresh(first));

  expect((await refresh(first)).status).toBe(429);
  expect((await refresh(second)).status).toBe(200);
});

test('a caller with no token is refused before its body has arrived', async () => {
  const socket = await openStalledJsonRequest(server.guest, '/stash', 1000);

  const [response] = await once(socket, 'data');
  socket.destroy();

  expect(String(response)).toMatch(/^HTTP\/1.1 401.*connection: close/s);
});

test('the pool sets statement, lock and idle timeouts', async () => {
  const { rows } = await server.database.execute(sql`
    select name from pg_settings
    where name in ('statement_timeout', 'lock_timeout', 'idle_in_transaction_session_timeout') and setting <> '0'`);

  expect(rows).toHaveLength(3);
});

describe('while a member’s stash is locked', () => {
  async function countWaitingConnections() {
    const { rowCount } = await server.database.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  }

  function runWithStashLocked(user, work) {
    return runTransaction(server.database, async transaction => {
      await acquireLock(transaction, `stash:${user.id}`);
      return work();
    });
  }

  test('their burst of writes holds two connections', async () => {
    const [user, other] = await server.createUsers(2);

    const { burst, waitingCount } = await runWithStashLocked(user, async () => {
      const responses = sendBurst(30, () =>
        user.post('/stash', buildStashYarn()),
      );
      await waitUntil(async () => (await countWaitingConnections()) >= 2);
      await getBody(other.post('/stash', buildStashYarn()));
      return {
        burst: responses,
        waitingCount: await countWaitingConnections(),
      };
    });

    expect(waitingCount).toBe(2);
    expect((await burst).filter(({ status }) => status !== 201)).toEqual([]);
  });

  test('their import stops when they hang up', async () => {
    const user = await server.createUser();
    const body = JSON.stringify({ yarns: [buildStashYarn()] });

    await runWithStashLocked(user, async () => {
      const socket = await openRawRequest(user, 'POST /stash/import', {
        'content-type': 'application/json',
        'content-length': Buffer.byteLength(body),
      });
      socket.write(body);
      await waitUntil(countWaitingConnections);
      socket.destroy();
      await waitUntil(
        async () => (await countWaitingConnections()) === 0,
        8000,
      );
    });

    expect((await getBody(user.get('/stash'))).items).toEqual([]);
  });
});

test('a stash of several pages is sent whole and compressed', async () => {
  const user = await server.createUser();
  await getBody(
    user.post('/stash/import', { yarns: Array(250).fill(buildStashYarn()) }),
  );

  const { headers, body } = await user.get('/stash/all');

  expect(new Set(body.items.map(yarn => yarn.id)).size).toBe(250);
  expect(headers.get('content-encoding')).toBe('gzip');
});

describe('the sweep', () => {
  async function retryPublishAfter(dayCount) {
    const user = await server.createUser();
    const request = await buildProjectRequest(user, { id: randomUUID() });
    await getBody(user.post('/projects', request));
    await server.database
      .update(publishReceipts)
      .set({ createdAt: subDays(server.clock.now(), dayCount) })
      .where(eq(publishReceipts.id, request.id));
    await server.runSweeps();
    return user.post('/projects', request);
  }

  test('keeps a receipt for as long as a sign-in lasts', async () => {
    expect((await retryPublishAfter(365)).status).toBe(201);
  });

  test('deletes an older receipt, whose retry still creates nothing', async () => {
    expect((await retryPublishAfter(RECEIPT_DAYS + 1)).body.code).toBe(
      'id_conflict',
    );
  });

  test('deletes a job a month after it gave up', async () => {
    await server.database.execute(sql`
      select from generate_series(29, 31, 2) as days,
        graphile_worker.add_job('failed_' || days, run_at => now() - days * interval '1 day') as job,
        graphile_worker.permanently_fail_jobs(array[job.id])`);

    await server.runSweeps();

    const { rows } = await server.database.execute(
      sql`select task_identifier as name from graphile_worker.jobs where attempts = max_attempts`,
    );
    expect(rows).toEqual([{ name: 'failed_29' }]);
  });
});
