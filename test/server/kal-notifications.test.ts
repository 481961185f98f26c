import { secondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { notifications } from '../../server/src/notifications/notifications.table.ts';
import { getBody } from '../support/api-client.ts';
import { createKal, getDay } from '../support/kal-fixtures.ts';
import { createNotificationFixtures } from '../support/notification-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const { createRecipient, listActivity, listPushes } =
  createNotificationFixtures(server);

/** The recipient has Premium, so each push is sent at once. */
async function createScenario(overrides = {}) {
  const kal = await createKal(server, overrides);
  const recipient = await createRecipient({ premium: true });
  await getBody(recipient.post(`${kal.path}/join`));
  return {
    ...kal,
    recipient,
    pinAnnouncement: body =>
      getBody(kal.host.put(`${kal.path}/announcement`, { body })),
  };
}

async function advanceDays(dayCount, ...users) {
  await server.advanceClock(dayCount * secondsInDay, ...users);
  await server.runSweeps();
}

const listKinds = async user =>
  (await listActivity(user)).map(item => item.kind);

test('an announcement reaches every member but its author', async () => {
  const { id, host, member, recipient, pinAnnouncement } =
    await createScenario();
  await pinAnnouncement('Errata in row 12');
  expect(await listPushes(recipient)).toMatchObject([
    {
      title: 'Winter yoke-along',
      body: `${host.username} announced: Errata in row 12`,
      data: { path: `kals/${id}` },
    },
  ]);
  expect(await listKinds(member)).toEqual(['announcement']);
  expect(await listKinds(host)).toEqual([]);
});

test('a new announcement replaces the old one in Activity', async () => {
  const { member, pinAnnouncement } = await createScenario();
  await pinAnnouncement('First');
  await pinAnnouncement('Second');
  expect(await listActivity(member)).toMatchObject([
    { body: expect.stringContaining('Second') },
  ]);
});

test('the start and the end are each announced once', async () => {
  const { member } = await createScenario({
    startDate: getDay(server, 2),
    endDate: getDay(server, 5),
  });
  await advanceDays(2);
  await advanceDays(1);
  await advanceDays(4, member);
  expect(await listKinds(member)).toEqual(['kal_ended', 'kal_started']);
});

test('a mystery’s notifications hold no clue notes and no milestone note', async () => {
  const { member, recipient, addStep, postMilestone } = await createScenario({
    mystery: true,
  });
  await addStep(2, { title: 'Clue 2', notes: 'SPOILER bobbles' });
  await advanceDays(2, member, recipient);
  await postMilestone(member, 100, { note: 'SPOILER it is a fox' });

  const pushes = await listPushes(recipient);
  expect(pushes.map(push => push.body)).toEqual([
    `${member.username} finished!`,
    'A new clue is out: Clue 2',
  ]);
  expect(JSON.stringify([pushes, await listActivity(recipient)])).not.toContain(
    'SPOILER',
  );
});

test('finishing again after deleting the milestone repeats no push', async () => {
  const { path, member, recipient, postMilestone } = await createScenario();
  const milestone = await postMilestone(member, 100);
  await server.runJobs();
  await getBody(member.delete(`${path}/milestones/${milestone.id}`));
  expect(await listKinds(recipient)).toEqual([]);

  await postMilestone(member, 100);
  expect(await listPushes(recipient)).toHaveLength(1);
});

test('really finishing three days after a mistyped 100 gives a new entry and push', async () => {
  const { path, member, recipient, postMilestone } = await createScenario();
  const mistake = await postMilestone(member, 100);
  await server.runJobs();
  await getBody(member.delete(`${path}/milestones/${mistake.id}`));
  await advanceDays(3, member, recipient);

  const { createdAt } = await postMilestone(member, 100);
  expect(await listActivity(recipient)).toMatchObject([
    { createdAt, read: false },
  ]);
  expect(await listPushes(recipient)).toHaveLength(2);
});

test('a deleted finish is taken off the other members’ phones', async () => {
  const { path, member, recipient, postMilestone } = await createScenario();
  const socket = await connectSocket(recipient);
  const milestone = await postMilestone(member, 100);
  const [{ key }] = await listActivity(recipient);
  await getBody(member.delete(`${path}/milestones/${milestone.id}`));
  await server.runJobs();
  expect(
    await socket.waitForEvent(
      'notifications:changed',
      change => change.type === 'retracted',
    ),
  ).toEqual({
    type: 'retracted',
    key,
    isUnread: false,
  });
});

test('many finishers share one row for each member', async () => {
  const { id, host, member, recipient, postMilestone } = await createScenario();
  for (const user of [member, recipient, host]) {
    await postMilestone(user, 100);
  }
  expect(await listActivity(recipient)).toMatchObject([
    { body: `${host.username} and 1 other finished!` },
  ]);
  expect(
    await server.database.$count(notifications, eq(notifications.kalId, id)),
  ).toBe(3);
});

test('repeated announcements push once, and again after the digest interval', async () => {
  const { host, recipient, pinAnnouncement } = await createScenario();
  for (const body of ['First', 'Second', 'Third']) {
    await pinAnnouncement(body);
    await server.runJobs();
  }
  expect(await listPushes(recipient)).toHaveLength(1);
  await server.advanceClock(15 * 60, host, recipient);
  await pinAnnouncement('Fourth');
  expect(await listPushes(recipient)).toHaveLength(2);
});

test('a cheer notifies only the milestone’s author', async () => {
  const { path, host, member, recipient, postMilestone } =
    await createScenario();
  const milestone = await postMilestone(recipient, 40);
  await getBody(member.put(`${path}/milestones/${milestone.id}/cheer`));
  expect(await listPushes(recipient)).toMatchObject([
    { body: `${member.username} cheered your 40% milestone` },
  ]);
  expect(await listKinds(host)).toEqual([]);
});

test('a blocked member’s finish is not announced to the blocker', async () => {
  const { host, member, recipient, postMilestone } = await createScenario();
  await recipient.put(`/blocks/${member.id}`);
  await postMilestone(member, 100);
  expect(await listKinds(host)).toEqual(['finisher']);
  expect(await listKinds(recipient)).toEqual([]);
  expect(await listPushes(recipient)).toEqual([]);
});

test('a muted KAL reaches only Activity', async () => {
  const { id, recipient, pinAnnouncement } = await createScenario();
  await recipient.put(`/threads/${id}/mute`, { muted: true });
  await pinAnnouncement('Hello');
  expect(await listPushes(recipient)).toEqual([]);
  expect(await listKinds(recipient)).toEqual(['announcement']);
});

test('a removed member loses the KAL’s entries', async () => {
  const { path, host, recipient, pinAnnouncement } = await createScenario();
  await pinAnnouncement('Members only');
  await server.runJobs();
  await getBody(host.delete(`${path}/members/${recipient.id}`));
  expect(await listKinds(recipient)).toEqual([]);
});

test('a new host is told', async () => {
  const { path, host, recipient } = await createScenario();
  await getBody(host.put(`${path}/host`, { userId: recipient.id }));
  expect(await listKinds(recipient)).toEqual(['kal_host']);
});

describe('a clue that is postponed after its release', () => {
  async function postponeReleasedClue() {
    const { host, path, recipient, addStep } = await createScenario({
      mystery: true,
    });
    const step = await addStep(0);
    await server.runSweeps();
    await getBody(
      host.patch(`${path}/steps/${step.id}`, { date: getDay(server, 2) }),
    );
    return recipient;
  }

  test('leaves Activity', async () => {
    expect(await listActivity(await postponeReleasedClue())).toEqual([]);
  });

  test('is pushed again on its new day', async () => {
    const recipient = await postponeReleasedClue();
    await advanceDays(2, recipient);
    expect(await listPushes(recipient)).toHaveLength(2);
  });
});
