import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { milestones } from '../../server/src/kals/milestones.table.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import { getBody, type TestUser } from '../support/api-client.ts';
import {
  createKal,
  listKalIds,
  type TestKal,
} from '../support/kal-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket, type TestSocket } from '../support/test-socket.ts';

const server = await startTestServer();

/** Posts a message and a milestone as `author`, and returns those of the two that `listener` received. */
async function listReceivedPosts(
  kal: TestKal,
  author: TestUser,
  listener: TestSocket,
) {
  const authorSocket = await connectSocket(author);
  await authorSocket.sendMessage({ kalId: kal.id, body: 'Hello' });
  await kal.postMilestone(author, 50);
  await authorSocket.waitForEvent('milestone:new');
  return [
    ...(await listener.listEvents('message:new')),
    ...(await listener.listEvents('milestone:new')),
  ];
}

describe.each([
  [
    'the host removes a member',
    (kal: TestKal) => kal.host.delete(`${kal.path}/members/${kal.member.id}`),
    403,
  ],
  [
    'the host blocks a member',
    (kal: TestKal) => kal.host.put(`/blocks/${kal.member.id}`),
    404,
  ],
  [
    'a member blocks the host',
    (kal: TestKal) => kal.member.put(`/blocks/${kal.host.id}`),
    404,
  ],
])('when %s', (_title, removeMember, expectedJoinStatus) => {
  async function createKalAndRemoveMember() {
    const kal = await createKal(server);
    const socket = await connectSocket(kal.member);
    await getBody(removeMember(kal));
    return { kal, socket };
  }

  test('they are out of the KAL', async () => {
    const { kal, socket } = await createKalAndRemoveMember();
    expect(await socket.waitForEvent('kal:left')).toEqual({ kalId: kal.id });
    expect(await listKalIds(kal.member, 'scope=mine')).toEqual([]);
    expect((await kal.member.get(`${kal.path}/messages`)).status).toBe(404);
  });

  test('their open socket stops receiving', async () => {
    const { kal, socket } = await createKalAndRemoveMember();
    expect(await listReceivedPosts(kal, kal.host, socket)).toEqual([]);
  });

  test('their open socket cannot send', async () => {
    const { kal, socket } = await createKalAndRemoveMember();
    expect(
      (await socket.sendMessage({ kalId: kal.id, body: 'Hello' })).error.code,
    ).toBe('not_found');
  });

  test('they cannot join again', async () => {
    const { kal } = await createKalAndRemoveMember();
    expect((await kal.member.post(`${kal.path}/join`)).status).toBe(
      expectedJoinStatus,
    );
  });
});

test('a join that races a block does not survive it', async () => {
  const kal = await createKal(server);
  const users = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
  await Promise.all(
    users.flatMap(user => [
      user.post(`${kal.path}/join`),
      kal.host.put(`/blocks/${user.id}`),
    ]),
  );
  expect(await kal.listItems(kal.member, 'members')).toHaveLength(2);
});

describe('two members with a block between them', () => {
  async function createKalWithBlock() {
    const kal = await createKal(server);
    const blocked = await kal.addMember();
    await kal.member.put(`/blocks/${blocked.id}`);
    return { kal, blocker: kal.member, blocked };
  }

  const DIRECTIONS = [
    ['blocker', 'blocked'],
    ['blocked', 'blocker'],
  ] as const;

  test.each(DIRECTIONS)(
    'the %s member receives no events from the %s',
    async (viewerRole, authorRole) => {
      const { kal, ...users } = await createKalWithBlock();
      expect(
        await listReceivedPosts(
          kal,
          users[authorRole],
          await connectSocket(users[viewerRole]),
        ),
      ).toEqual([]);
    },
  );

  test.each(DIRECTIONS)(
    'the %s member’s lists and counts leave out the %s',
    async (viewerRole, authorRole) => {
      const { kal, ...users } = await createKalWithBlock();
      const viewer = users[viewerRole];
      expect(
        await listReceivedPosts(
          kal,
          users[authorRole],
          await connectSocket(kal.host),
        ),
      ).toHaveLength(2);
      await kal.postMilestone(users[authorRole], 100);
      for (const list of ['messages', 'milestones', 'finishers']) {
        expect(await kal.listItems(viewer, list)).toEqual([]);
      }
      expect(await kal.listItems(viewer, 'members')).toHaveLength(2);
      expect(await kal.getDetail(viewer)).toMatchObject({
        memberCount: 2,
        finisherCount: 0,
        groupProgress: 0,
      });
    },
  );

  test('they cannot cheer each other', async () => {
    const { kal, blocker, blocked } = await createKalWithBlock();
    const { id } = await kal.postMilestone(blocker, 10);
    expect(
      (await blocked.put(`${kal.path}/milestones/${id}/cheer`)).status,
    ).toBe(404);
  });

  test('they do not count each other’s cheers', async () => {
    const { kal, blocker, blocked } = await createKalWithBlock();
    const { id } = await kal.postMilestone(kal.host, 10);
    await getBody(blocked.put(`${kal.path}/milestones/${id}/cheer`));
    expect(await kal.listItems(blocker, 'milestones')).toMatchObject([
      { cheerCount: 0 },
    ]);
  });

  test('one leaves when the other becomes the host', async () => {
    const { kal, blocker, blocked } = await createKalWithBlock();
    await kal.host.put(`${kal.path}/host`, { userId: blocker.id });
    expect((await blocked.get(kal.path)).status).toBe(404);
  });
});

describe('moderation', () => {
  test('a hidden milestone is listed only for its author', async () => {
    const kal = await createKal(server);
    const { id } = await kal.postMilestone(kal.member, 10);
    await server.database
      .update(milestones)
      .set({ hidden: true })
      .where(eq(milestones.id, id));
    expect(await kal.listItems(kal.host, 'milestones')).toEqual([]);
    expect(await kal.listItems(kal.member, 'milestones')).toMatchObject([
      { hidden: true },
    ]);
  });

  test('a suspended host’s KAL remains only for its members', async () => {
    const kal = await createKal(server);
    await updateUser(server.database, kal.host.id, { suspended: true });
    expect(await kal.getDetail(kal.member)).toMatchObject({
      host: null,
      memberCount: 1,
    });
    expect((await (await server.createUser()).get(kal.path)).status).toBe(404);
  });
});

describe('deleting an account', () => {
  const deleteAccount = (user: TestUser) =>
    getBody(user.delete('/me', { password: user.password }));

  test('takes the member out of the counts', async () => {
    const kal = await createKal(server);
    await kal.postMilestone(kal.member, 100);
    await deleteAccount(kal.member);
    await server.runSweeps();
    expect(await kal.getDetail(kal.host)).toMatchObject({
      memberCount: 1,
      finisherCount: 0,
      groupProgress: 0,
    });
  });

  test('passes a KAL to the longest-standing eligible member', async () => {
    const kal = await createKal(server, { premiumOnly: true });
    await updateUser(server.database, kal.member.id, { premiumUntil: null });
    await kal.addMember({ verified: false });
    const successor = await kal.addMember();
    await kal.addMember();
    await deleteAccount(kal.host);
    expect(await kal.getDetail(successor)).toMatchObject({
      hostId: successor.id,
      status: 'active',
    });
  });

  test('closes a KAL that no member can take over', async () => {
    const kal = await createKal(server);
    await updateUser(server.database, kal.member.id, { verified: false });
    await deleteAccount(kal.host);
    expect(await kal.getDetail(kal.member)).toMatchObject({
      host: null,
      status: 'closed',
    });
  });
});

describe('the target project', () => {
  async function createKalWithProject(overrides = {}) {
    const project = await publishProject(await server.createUser());
    return {
      project,
      ...(await createKal(server, { projectId: project.id, ...overrides })),
    };
  }

  test('is not the thumbnail of an open mystery', async () => {
    const { member, getDetail } = await createKalWithProject({ mystery: true });
    expect((await getDetail(member)).thumbUrl).toBeNull();
  });

  test('survives an edit by a host who cannot see it', async () => {
    const { project, path, host, member, getDetail } =
      await createKalWithProject();
    await getBody(host.put(`/blocks/${project.ownerId}`));
    await getBody(host.patch(path, await getDetail(host)));
    expect((await getDetail(member)).projectId).toBe(project.id);
  });
});
