import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { createKal, listKalIds } from '../support/kal-fixtures.ts';
import { createNotificationFixtures } from '../support/notification-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const { listActivity } = createNotificationFixtures(server);

const blockUser = (user, other) => getBody(user.put(`/blocks/${other.id}`));
const unblockUser = (user, other) =>
  getBody(user.delete(`/blocks/${other.id}`));
const listKinds = async user =>
  (await listActivity(user)).map(item => item.kind);

describe('a block between the host and a member', () => {
  test('once lifted, leaves a closed KAL and its gallery as they were', async () => {
    const { host, member, path, postMilestone, getDetail, listItems } =
      await createKal(server);
    await postMilestone(member, 100);
    const projectId = (await publishProject(member)).id;
    await getBody(member.put(`${path}/finished-project`, { projectId }));
    await getBody(host.post(`${path}/close`));
    const expected = await getDetail(member);

    await blockUser(member, host);
    await unblockUser(member, host);
    expect(await getDetail(member)).toEqual(expected);
    expect(await listItems(host, 'finishers')).toMatchObject([
      { project: { id: projectId } },
    ]);
  });

  test('takes the member out of the others’ lists and counts meanwhile', async () => {
    const kal = await createKal(server);
    const other = await kal.addMember();
    await kal.postMilestone(kal.member, 100);
    await blockUser(kal.host, kal.member);
    expect(await kal.getDetail(other)).toMatchObject({
      memberCount: 2,
      finisherCount: 0,
    });
    expect(await kal.listItems(other, 'milestones')).toEqual([]);
    expect(await kal.listItems(other, 'finishers')).toEqual([]);
  });

  test('holds while a block in the other direction remains', async () => {
    const { host, member } = await createKal(server);
    await blockUser(host, member);
    await blockUser(member, host);
    await unblockUser(member, host);
    expect(await listKalIds(member, 'scope=mine')).toEqual([]);
  });

  test('once lifted, sends events to the same socket again', async () => {
    const { id, host, member, postMilestone } = await createKal(server);
    await blockUser(member, host);
    const socket = await connectSocket(member);
    await unblockUser(member, host);
    await postMilestone(host, 10);
    expect(await socket.waitForEvent('kal:joined')).toEqual({ kalId: id });
    expect(await socket.waitForEvent('milestone:new')).toMatchObject({
      percent: 10,
    });
  });

  test('keeps the member’s finish when the host, seemingly alone, deletes the KAL', async () => {
    const { host, member, path, postMilestone, getDetail } =
      await createKal(server);
    await postMilestone(member, 100);
    await blockUser(member, host);
    await getBody(host.delete(path));
    expect((await host.get(path)).status).toBe(404);

    await unblockUser(member, host);
    expect(await getDetail(member)).toMatchObject({
      status: 'closed',
      membership: { progress: 100 },
    });
  });

  test('ends with a handover to someone else', async () => {
    const kal = await createKal(server);
    const successor = await kal.addMember();
    await blockUser(kal.member, kal.host);
    await getBody(kal.host.put(`${kal.path}/host`, { userId: successor.id }));
    expect(await listKalIds(kal.member, 'scope=mine')).toEqual([kal.id]);
  });
});

describe('a handover', () => {
  async function handOver() {
    const kal = await createKal(server);
    const [blocker, blocked] = [await kal.addMember(), await kal.addMember()];
    const newHost = kal.member;
    await blockUser(blocker, newHost);
    await blockUser(newHost, blocked);
    await getBody(kal.host.put(`${kal.path}/host`, { userId: newHost.id }));
    return { ...kal, blocker, blocked, newHost };
  }

  test('tells a member who blocked the new host why the KAL is gone', async () => {
    const { blocker, newHost } = await handOver();
    expect(await listActivity(blocker)).toMatchObject([
      {
        body: expect.stringContaining(`${newHost.username}, whom you blocked`),
        path: 'settings/blocked',
      },
    ]);
  });

  test('tells neither host nor the blocked member of a block', async () => {
    const { host, blocked, newHost } = await handOver();
    expect(await listKinds(host)).toEqual([]);
    expect(await listKinds(blocked)).toEqual([]);
    expect(await listKinds(newHost)).toEqual(['kal_host']);
  });

  test('is undone for the blocker by unblocking', async () => {
    const { id, blocker, newHost } = await handOver();
    await unblockUser(blocker, newHost);
    expect(await listKalIds(blocker, 'scope=mine')).toEqual([id]);
    expect(await listKinds(blocker)).toEqual([]);
  });
});

test('any run of blocks and unblocks, once all are lifted, changes nothing in a KAL', async () => {
  const [openKal, closedKal] = [
    await createKal(server),
    await createKal(server),
  ];
  const kals = [openKal, closedKal];
  const users = kals.flatMap(kal => [kal.host, kal.member]);
  for (const [index, user] of users.entries()) {
    const socket = await connectSocket(user);
    for (const kal of kals) {
      await getBody(user.post(`${kal.path}/join`));
      await getBody(user.put(`/threads/${kal.id}/mute`, { muted: index < 2 }));
      await kal.postMilestone(user, index % 2 ? 100 : 40);
      await socket.sendMessage({ kalId: kal.id, body: 'Hello' });
    }
  }
  await getBody(closedKal.host.post(`${closedKal.path}/close`));
  const readState = () =>
    Promise.all(
      users.flatMap(user =>
        kals.flatMap(kal => [
          kal.getDetail(user),
          ...['members', 'milestones', 'messages', 'finishers'].map(list =>
            kal.listItems(user, list),
          ),
        ]),
      ),
    );
  const expected = await readState();
  const pair = fc.shuffledSubarray([0, 1, 2, 3], {
    minLength: 2,
    maxLength: 2,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.boolean(), pair), { minLength: 4 }),
      async changes => {
        await Promise.all(
          changes.map(([isBlock, [first, second]]) =>
            (isBlock ? blockUser : unblockUser)(users[first], users[second]),
          ),
        );
        await Promise.all(
          changes.map(([, [first, second]]) =>
            unblockUser(users[first], users[second]),
          ),
        );
        expect(await readState()).toEqual(expected);
      },
    ),
    { numRuns: 6, endOnFailure: true },
  );
});
