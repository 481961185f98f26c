import { randomUUID } from 'node:crypto';
import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import {
  REFRESH_TOKEN_LIMIT,
  ROUTE_LIMITS,
} from '@woolgather/domain/route-limits';
import { describe, expect, test } from 'vitest';
import {
  ACCESS_LEVEL_KEY,
  RATE_LIMIT_KEY,
} from '../../server/src/access/access.decorators.ts';
import { startTestServer } from '../support/test-server.ts';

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
