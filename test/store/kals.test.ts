import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { queryMessages } from '../../src/services/chatEndpoints';
import { queryKal, queryKals } from '../../src/services/kalEndpoints';
import { queryMilestones } from '../../src/services/milestoneEndpoints';
import {
  queryNotifications,
  queryUnreadNotifications,
} from '../../src/services/notificationEndpoints';
import { fetchQuery } from '../../src/store/cache/queryThunks';
import { markThreadRead } from '../../src/store/chatThunks';
import { getBody } from '../support/api-client.ts';
import { createKal, insertHostMessages } from '../support/kal-fixtures.ts';
import { recountKalMembers } from '../support/kal-histogram.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();

async function openKal(overrides = {}) {
  const kal = await createKal(server, overrides);
  const phone = await launchPhone(kal.member);
  const thread = { kind: 'kal', id: kal.id } as const;
  const queries = {
    detail: queryKal(kal.id),
    list: queryKals({ scope: 'mine' }),
    timeline: queryMilestones(kal.id),
    chat: queryMessages(thread),
    badge: queryUnreadNotifications(),
  };
  await phone.openQueries(...Object.values(queries));
  const socket = await connectSocket(kal.host);
  const sendMessage = async (fields = {}) =>
    (await socket.sendMessage({ kalId: kal.id, body: 'Hello', ...fields }))
      .message;
  return { ...kal, phone, thread, queries, sendMessage };
}

test('events keep a KAL’s screens equal to the server’s, with no request', async () => {
  const kal = await openKal({ mystery: true });
  const { host, member, path, phone, queries } = kal;
  phone.requestLog.length = 0;

  await kal.addStep(0);
  const { id: stepId } = await kal.addStep(7, { targetPercent: 100 });
  await kal.postMilestone(await kal.addMember(), 100, { note: 'Owls' });
  const parent = await kal.sendMessage();
  await kal.sendMessage({ replyToId: parent.id });
  await kal.sendMessage({ stepId });
  await getBody(host.delete(`/messages/${parent.id}`));
  await getBody(host.put(`${path}/announcement`, { body: 'Welcome' }));
  await server.runSweeps();
  await server.runJobs();

  for (const query of Object.values(queries)) {
    const expected = await getBody(member.get(`${query.url}?scope=mine`));
    await expect.poll(() => phone.getData(query)).toMatchObject(expected);
  }
  expect(
    Object.values(phone.state.api.queries).filter(
      ({ data }) => data.isExpired && data.subjectId === kal.id,
    ),
  ).toEqual([]);
  expect(
    phone.requestLog.filter(name => /kals|notifications/.test(name)),
  ).toEqual([]);
});

test('a deleted finish takes its entry and badge off another member’s phone', async () => {
  const { host, path, phone, queries, postMilestone } = await openKal();
  const { id } = await postMilestone(host, 100);
  await server.runJobs();
  await phone.waitUntil(
    () => phone.getData(queries.badge).unreadKeys.length === 1,
  );
  await phone.visitQueries(queryNotifications());

  await getBody(host.delete(`${path}/milestones/${id}`));
  await server.runJobs();
  await phone.waitUntil(
    () => phone.getData(queries.badge).unreadKeys.length === 0,
  );
  expect(phone.getData(queryNotifications()).items).toEqual([]);
});

test('in a full KAL, a burst of milestones arrives as counts, and the timeline offers the rest', async () => {
  const { id, host, phone, queries, postMilestone } = await openKal();
  await server.database.execute(sql`
    with created as (
      insert into users (username, created_at) select 'filler_' || index, now() from generate_series(1, 4998) index returning id)
    insert into kal_members (kal_id, user_id, joined_at) select ${id}, id, now() from created`);
  await recountKalMembers(server.database, id);

  await Promise.all(Array.from({ length: 10 }, () => postMilestone(host, 100)));
  await phone.waitUntil(
    () => phone.getData(queries.timeline).hasUnsentMilestones,
  );
  expect(phone.getData(queries.timeline).items.length).toBeLessThan(10);
  expect(phone.getData(queries.detail)).toMatchObject({
    memberCount: 5000,
    finisherCount: 1,
  });
});

describe('a chat with 130 unread messages', () => {
  async function openBusyKal() {
    const kal = await openKal();
    await insertHostMessages(server, kal, 130);
    return kal;
  }

  test('pages forward from the first without a gap, while others arrive', async () => {
    const { phone, thread, sendMessage } = await openBusyKal();
    const query = queryMessages(thread, { around: 0 });
    await phone.openQueries(query);
    while (phone.getData(query).previousCursor) {
      await sendMessage();
      await phone.dispatch(fetchQuery(query, 'previousPage'));
    }
    const { sequence } = await sendMessage();
    await expect
      .poll(() => phone.getData(query).items.map(message => message.sequence))
      .toEqual(
        Array.from({ length: sequence }, (_item, index) => sequence - index),
      );
  });

  test('keeps as unread what follows the read mark', async () => {
    const { id, phone, queries } = await openBusyKal();
    await phone.dispatch(fetchQuery(queries.detail, 'refresh'));
    phone.dispatch(markThreadRead(id, 40));
    await phone.waitForOutbox();
    expect(phone.getData(queries.list).items[0].membership.unreadCount).toBe(
      90,
    );
  });
});
