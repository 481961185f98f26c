import {
  addDaysToDay,
  getDayInTimeZone,
} from '@woolgather/domain/kals/calendar';
import { sql } from 'drizzle-orm';
import type { Clock } from '../../server/src/core/clock.ts';
import { getBody, type TestUser } from './api-client.ts';
import type { TestServer } from './create-test-server.ts';

/** The UTC day that is `dayOffset` days from the server's clock. */
export function getDay(server: { clock: Clock }, dayOffset: number) {
  return addDaysToDay(getDayInTimeZone(server.clock.now(), 'UTC'), dayOffset);
}

/** The request for an active KAL. */
export function buildKalRequest(server: { clock: Clock }, overrides = {}) {
  return {
    name: 'Winter yoke-along',
    description: 'A colorwork yoke, together',
    startDate: getDay(server, -3),
    endDate: getDay(server, 20),
    timeZone: 'UTC',
    ...overrides,
  };
}

/** Creates a KAL with a host and one other member. Everyone in a Premium KAL has Premium. */
export async function createKal(
  server: TestServer,
  overrides: Record<string, unknown> = {},
) {
  const premium = overrides.premiumOnly === true;
  const host = await server.createUser({ premium });
  const { id } = await getBody(
    host.post('/kals', buildKalRequest(server, overrides)),
  );
  const path = `/kals/${id}`;

  async function addMember(
    options: Parameters<TestServer['createUser']>[0] = {},
  ) {
    const user = await server.createUser({ premium, ...options });
    await getBody(user.post(`${path}/join`));
    return user;
  }

  return {
    id,
    path,
    host,
    member: await addMember(),
    addMember,
    getDetail: (user: TestUser) => getBody(user.get(path)),
    /** `list` is `members`, `milestones`, `messages` or `finishers`, with an optional query. */
    listItems: async (user: TestUser, list: string) =>
      (await getBody(user.get(`${path}/${list}`))).items,
    postMilestone: (user: TestUser, percent: number, fields = {}) =>
      getBody(user.post(`${path}/milestones`, { percent, ...fields })),
    addStep: (dayOffset: number, fields = {}) =>
      getBody(
        host.post(`${path}/steps`, {
          title: 'Clue 1',
          notes: 'Cast on 96 stitches',
          date: getDay(server, dayOffset),
          targetPercent: 30,
          ...fields,
        }),
      ),
  };
}

export type TestKal = Awaited<ReturnType<typeof createKal>>;

export async function listKalIds(
  user: TestUser,
  query: string,
): Promise<string[]> {
  const { items } = await getBody(user.get(`/kals?limit=100&${query}`));
  return items.map((kal: { id: string }) => kal.id);
}

/** Fills an empty chat with the host's messages, more than the rate limit would let them send. */
export async function insertHostMessages(
  server: TestServer,
  kal: TestKal,
  count: number,
) {
  await server.database.execute(sql`
    with thread as (update threads set last_sequence = ${count} where id = ${kal.id})
    insert into messages (thread_id, sequence, sender_id, body, created_at)
    select ${kal.id}, index, ${kal.host.id}, 'Message ' || index, now() - interval '1 hour'
    from generate_series(1, ${count}::int) index`);
}
