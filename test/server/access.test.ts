import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const openApi = (await server.guest.get('/openapi.json')).body;
const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
  })),
);

/** Returns the routes that do not answer `client` with the error `code`. */
async function findRoutesNotRefusing(client, candidateRoutes, code) {
  const responses = await Promise.all(
    candidateRoutes.map(({ method, path }) =>
      client.sendRequest(method, path.replace(/{\w+}/g, randomUUID())),
    ),
  );
  return candidateRoutes.filter(
    (_route, index) => responses[index].body.code !== code,
  );
}

describe('access rules', () => {
  test('every route declares one', () => {
    expect(routes).toContainEqual({
      method: 'GET',
      path: '/me',
      access: 'member',
    });
    expect(routes.filter(route => !route.access)).toEqual([]);
  });

  test('a guest is refused on every route that is not for guests', async () => {
    const memberRoutes = routes.filter(route => route.access !== 'guest');
    expect(
      await findRoutesNotRefusing(server.guest, memberRoutes, 'unauthorized'),
    ).toEqual([]);
  });

  test.each([
    ['verified', 'unverified'],
    ['premium', 'premium_required'],
    ['moderator', 'forbidden'],
  ])('a new account is refused on every %s route', async (access, code) => {
    const user = await server.createUser({ verified: false });
    const restrictedRoutes = routes.filter(route => route.access === access);
    expect(await findRoutesNotRefusing(user, restrictedRoutes, code)).toEqual(
      [],
    );
  });
});

describe('request handling', () => {
  const postRawJson = body =>
    fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });

  test('OpenAPI describes a body from its shared schema', () => {
    const { schema } =
      openApi.paths['/auth/login'].post.requestBody.content['application/json'];
    expect(schema.required.sort()).toEqual(['password', 'username']);
  });

  test.each(['{"username":', '', 'null', '[]'])(
    'answers 400 to the body "%s"',
    async body => {
      expect(await (await postRawJson(body)).json()).toMatchObject({
        code: 'invalid',
      });
    },
  );

  test('names the limit of an oversized body', async () => {
    const response = await postRawJson(
      JSON.stringify({ username: 'a'.repeat(1024 * 1024) }),
    );
    expect(await response.json()).toEqual({
      code: 'too_large',
      message: 'Send at most 0.1 MB at a time',
    });
  });

  test('answers an unknown route in the error format', async () => {
    expect(await server.guest.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  test('refuses a malformed cursor', async () => {
    const user = await server.createUser();
    expect((await user.get('/blocks?cursor=abc')).body.fields).toHaveProperty(
      'cursor',
    );
  });
});

describe('blocks', () => {
  test('pages the blocked users without repeats', async () => {
    const [user, ...others] = await Promise.all(
      [1, 2, 3, 4].map(() => server.createUser()),
    );
    await Promise.all(others.map(other => user.put(`/blocks/${other.id}`)));
    const first = (await user.get('/blocks?limit=2')).body;
    const second = (
      await user.get(`/blocks?limit=2&cursor=${first.nextCursor}`)
    ).body;
    expect(
      [...first.items, ...second.items].map(item => item.id).sort(),
    ).toEqual(others.map(other => other.id).sort());
    expect(second.nextCursor).toBeNull();
  });

  test('only the blocker can remove a block', async () => {
    const [blocker, blocked] = await server.createUsers(2);
    await blocker.put(`/blocks/${blocked.id}`);
    await blocked.delete(`/blocks/${blocker.id}`);
    expect((await blocker.get('/blocks')).body.items).toHaveLength(1);
    await blocker.delete(`/blocks/${blocked.id}`);
    expect((await blocker.get('/blocks')).body.items).toEqual([]);
  });

  test('blocking an unknown user answers 404', async () => {
    const user = await server.createUser();
    expect((await user.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

test('API responses forbid caching', async () => {
  const response = await fetch(`${server.url}/contact`);

  expect(response.headers.get('cache-control')).toBe('no-store');
});
