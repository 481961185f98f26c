import { secondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { kals } from '../../server/src/kals/kals.table.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import type { TestUser } from '../support/api-client.ts';
import { createKal, getDay } from '../support/kal-fixtures.ts';
import { buyProduct } from '../support/purchase-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();

const LISTS = ['members', 'milestones', 'messages', 'finishers'];
const MEMBER_WRITES = ['sendMessage', 'postMilestone', 'cheer'] as const;
const HOST_WRITES = [
  'edit',
  'announce',
  'addStep',
  'editStep',
  'deleteStep',
  'deleteMessage',
  'deleteMilestone',
  'removeMember',
] as const;

/** A KAL with a step, a message and a milestone by the host. `getErrorCode` attempts one write on it. */
async function createPopulatedKal(overrides = {}) {
  const kal = await createKal(server, overrides);
  const { id: kalId, path } = kal;
  const sendMessage = async (user: TestUser) =>
    (await connectSocket(user)).sendMessage({ kalId, body: 'Hello' });
  const step = await kal.addStep(-1);
  const milestone = await kal.postMilestone(kal.host, 100);
  const { message } = await sendMessage(kal.host);
  await kal.host.put(`${path}/announcement`, { body: 'Welcome' });
  const writes = {
    sendMessage: async user => ({ body: (await sendMessage(user)).error }),
    postMilestone: user => user.post(`${path}/milestones`, { percent: 100 }),
    cheer: user => user.put(`${path}/milestones/${milestone.id}/cheer`),
    edit: user => user.patch(path, { endDate: getDay(server, 60) }),
    announce: user => user.put(`${path}/announcement`, { body: 'News' }),
    addStep: user => user.post(`${path}/steps`, { ...step, id: undefined }),
    editStep: user => user.patch(`${path}/steps/${step.id}`, { title: 'Hem' }),
    deleteStep: user => user.delete(`${path}/steps/${step.id}`),
    deleteMessage: user => user.delete(`/messages/${message.id}`),
    deleteMilestone: user => user.delete(`${path}/milestones/${milestone.id}`),
    removeMember: user => user.delete(`${path}/members/${kal.member.id}`),
    transfer: user => user.put(`${path}/host`, { userId: kal.member.id }),
    close: user => user.post(`${path}/close`),
    join: user => user.post(`${path}/join`),
    leave: user => user.post(`${path}/leave`),
  } satisfies Record<string, (user: TestUser) => unknown>;
  return {
    ...kal,
    getErrorCode: async (user: TestUser, write: keyof typeof writes) =>
      (await writes[write](user)).body?.code,
  };
}

const endPremium = (user: TestUser) =>
  updateUser(server.database, user.id, { premiumUntil: server.clock.now() });

let kal: Awaited<ReturnType<typeof createPopulatedKal>>;

describe('someone outside a KAL', () => {
  let outsider: TestUser;
  beforeAll(async () => {
    kal = await createPopulatedKal();
    outsider = await server.createUser();
  });

  test('sees its size and step titles, but no notes or announcement', async () => {
    expect(await kal.getDetail(outsider)).toMatchObject({
      memberCount: 2,
      membership: null,
      announcement: null,
      steps: [{ title: 'Clue 1', notes: null, reachedCount: null }],
    });
  });

  test.each(LISTS)('cannot list its %s', async list => {
    expect((await outsider.get(`${kal.path}/${list}`)).status).toBe(404);
  });

  test.each(MEMBER_WRITES)('cannot %s', async write => {
    expect(await kal.getErrorCode(outsider, write)).toMatch(
      /^(forbidden|not_found)$/,
    );
  });

  test('receives its events only after joining, on the same socket', async () => {
    const user = await server.createUser();
    const socket = await connectSocket(user);
    const memberSocket = await connectSocket(kal.member);
    await kal.postMilestone(kal.member, 10);
    await memberSocket.waitForEvent('milestone:new');
    await user.post(`${kal.path}/join`);
    await kal.postMilestone(kal.member, 20);
    await socket.waitForEvent('milestone:new');
    expect(await socket.listEvents('milestone:new')).toMatchObject([
      { percent: 20 },
    ]);
  });
});

describe('a member who is not the host', () => {
  beforeAll(async () => {
    kal = await createPopulatedKal();
  });

  test.each(MEMBER_WRITES)('can %s', async write => {
    expect(await kal.getErrorCode(kal.member, write)).toBeUndefined();
  });

  test.each([...HOST_WRITES, 'transfer', 'close'] as const)(
    'cannot %s',
    async write => {
      expect(await kal.getErrorCode(kal.member, write)).toBe('forbidden');
    },
  );

  test.each(['sendMessage', 'postMilestone'] as const)(
    'cannot %s while unverified',
    async write => {
      expect(
        await kal.getErrorCode(await kal.addMember({ verified: false }), write),
      ).toBe('unverified');
    },
  );
});

describe('the host of an open KAL', () => {
  beforeAll(async () => {
    kal = await createPopulatedKal();
  });

  test.each(HOST_WRITES)('can %s', async write => {
    expect(await kal.getErrorCode(kal.host, write)).toBeUndefined();
  });
});

describe.each([
  ['its host', () => kal.host.post(`${kal.path}/close`)],
  [
    'its end date',
    () => server.advanceClock(22 * secondsInDay, kal.host, kal.member),
  ],
])('a KAL closed by %s', (_cause, closeKal) => {
  beforeAll(async () => {
    kal = await createPopulatedKal();
    await closeKal();
  });

  test.each([...MEMBER_WRITES, ...HOST_WRITES, 'transfer'] as const)(
    'refuses %s',
    async write => {
      expect(await kal.getErrorCode(kal.host, write)).toBe('kal_closed');
    },
  );

  test('refuses a new member', async () => {
    expect(await kal.getErrorCode(await server.createUser(), 'join')).toBe(
      'kal_closed',
    );
  });

  test.each(LISTS)('still lists its %s', async list => {
    expect(await kal.listItems(kal.member, list)).not.toEqual([]);
  });
});

describe('a Premium KAL after a lapse', () => {
  beforeAll(async () => {
    kal = await createPopulatedKal({ premiumOnly: true });
    await endPremium(kal.host);
    await endPremium(kal.member);
  });

  test('refuses a new member without Premium', async () => {
    expect(await kal.getErrorCode(await server.createUser(), 'join')).toBe(
      'premium_required',
    );
  });

  test.each(MEMBER_WRITES)('refuses a member’s %s', async write => {
    expect(await kal.getErrorCode(kal.member, write)).toBe('premium_required');
  });

  test.each(HOST_WRITES)('refuses the host’s %s', async write => {
    expect(await kal.getErrorCode(kal.host, write)).toBe('premium_required');
  });

  test.each(LISTS)('still lists its %s', async list => {
    expect(await kal.listItems(kal.member, list)).not.toEqual([]);
  });

  test('still sends its events to the lapsed member', async () => {
    const socket = await connectSocket(kal.member);
    await kal.postMilestone(await kal.addMember(), 10);
    await socket.waitForEvent('milestone:new');
    expect(await socket.listEvents('milestone:new')).toHaveLength(1);
  });

  test('refuses a message on a socket opened before the lapse', async () => {
    const user = await kal.addMember();
    const socket = await connectSocket(user);
    await endPremium(user);
    expect(
      (await socket.sendMessage({ kalId: kal.id, body: 'Hello' })).error.code,
    ).toBe('premium_required');
  });

  test('is writable again after renewing', async () => {
    const user = await kal.addMember();
    await endPremium(user);
    await buyProduct(user, 'premium_monthly');
    expect(await kal.getErrorCode(user, 'postMilestone')).toBeUndefined();
  });

  test.each([
    ['host', 'transfer'],
    ['host', 'close'],
    ['member', 'leave'],
  ] as const)('lets the %s %s', async (role, write) => {
    const otherKal = await createPopulatedKal({ premiumOnly: true });
    await endPremium(otherKal[role]);
    expect(await otherKal.getErrorCode(otherKal[role], write)).toBeUndefined();
  });
});

describe('a KAL hidden by moderation', () => {
  beforeAll(async () => {
    kal = await createPopulatedKal();
    await server.database
      .update(kals)
      .set({ hidden: true })
      .where(eq(kals.id, kal.id));
  });

  test('is marked for its host', async () => {
    expect((await kal.getDetail(kal.host)).hidden).toBe(true);
  });

  test.each(['', ...LISTS.map(list => `/${list}`)])(
    'answers 404 to a member at /kals/:id%s',
    async suffix => {
      expect((await kal.member.get(kal.path + suffix)).status).toBe(404);
    },
  );

  test.each([...MEMBER_WRITES, 'edit', 'announce'] as const)(
    'refuses the host’s %s',
    async write => {
      expect(await kal.getErrorCode(kal.host, write)).toBe('kal_under_review');
    },
  );
});
