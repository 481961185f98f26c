import { beforeAll, describe, expect, test, vi } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed-database.ts';
import {
  TEST_LOGINS,
  TEST_PASSWORD,
  TEST_USERNAMES,
} from '../../dev/seed/test-logins.ts';
import { projects } from '../../server/src/projects/projects.table.ts';
import { findUserByUsername } from '../../server/src/users/users.queries.ts';
import { ApiClient, getBody } from '../support/api-client.ts';
import { EVERYDAY_QUERIES } from '../support/everyday-queries.ts';
import { listAllSuggestions } from '../support/suggestion-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

function signIn(username) {
  return getBody(
    server.guest.post('/auth/login', { username, password: TEST_PASSWORD }),
  );
}

test('mode none adds nothing to an empty database', async () => {
  const runStep = vi.fn();
  await seedDatabase(server, 'none', { steps: [runStep] });
  expect(runStep).not.toHaveBeenCalled();
});

describe('a seed that follows an interrupted one', () => {
  beforeAll(async () => {
    const steps = [
      () => server.createUser({ username: 'half_seeded' }),
      () => Promise.reject(new Error('Interrupted')),
    ];
    await expect(seedDatabase(server, 'sample', { steps })).rejects.toThrow(
      'Interrupted',
    );
    await seedDatabase(server, 'sample');
  }, 180_000);

  test('discards what the interrupted one stored', async () => {
    expect(
      await findUserByUsername(server.database, 'half_seeded'),
    ).toBeUndefined();
  });

  test('publishes at least 48 projects', async () => {
    expect(await server.database.$count(projects)).toBeGreaterThanOrEqual(48);
  });

  test('gives each test login the account that it describes', async () => {
    const sessions = await Promise.all(
      TEST_LOGINS.map(({ username }) => signIn(username)),
    );
    expect(sessions.map(session => session.user)).toMatchObject([
      { verified: true, premium: false, role: 'member' },
      { premium: true },
      { role: 'moderator' },
      { verified: false },
    ]);
  });

  test.each(['ready', 'one_short', 'any_color'])(
    'gives the member %s suggestions',
    async mode => {
      const member = new ApiClient(
        server.url,
        (await signIn(TEST_USERNAMES.member)).accessToken,
      );
      expect(
        (await listAllSuggestions(member, { mode })).length,
      ).toBeGreaterThanOrEqual(5);
    },
  );

  describe('search', () => {
    let member;
    beforeAll(async () => {
      member = await server.createUser();
    });

    test.each(EVERYDAY_QUERIES)(
      '"%s" finds %j and not %j',
      async (q, expected, unexpected) => {
        const { items } = await getBody(
          member.get(`/projects?${new URLSearchParams({ q, limit: '100' })}`),
        );
        const titles = items.map(item => item.title);
        expect(
          [...expected, ...unexpected].filter(title => titles.includes(title)),
        ).toEqual(expected);
      },
    );
  });

  test('does not run again', async () => {
    const runStep = vi.fn();
    await seedDatabase(server, 'sample', { steps: [runStep] });
    expect(runStep).not.toHaveBeenCalled();
  });
});
