import { randomUUID } from 'node:crypto';
import { applyKalUpdate } from '@woolgather/domain/kals/events';
import { secondsInDay } from 'date-fns/constants';
import { beforeAll, describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { createKal, getDay, listKalIds } from '../support/kal-fixtures.ts';
import { createNotificationFixtures } from '../support/notification-fixtures.ts';
import { uploadPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const { listActivity } = createNotificationFixtures(server);

const createMystery = (overrides = {}) =>
  createKal(server, { mystery: true, ...overrides });

describe('the yarn list', () => {
  const yarn = { weight: 'fingering', yardsNeeded: 400, note: 'A solid' };
  const supplies = {
    yarns: [yarn, yarn],
    contrasts: [{ firstIndex: 0, secondIndex: 1, level: 'high' }],
    needles: '3.5 mm circular',
    notions: 'Four markers',
  };

  test('is visible before joining', async () => {
    const kal = await createMystery({ supplies });
    expect((await kal.getDetail(await server.createUser())).supplies).toEqual(
      supplies,
    );
  });

  test('refuses a contrast with a color that it lacks', async () => {
    await expect(
      createMystery({ supplies: { ...supplies, yarns: [yarn] } }),
    ).rejects.toThrow('Pair two different colors');
  });
});

describe('the schedule', () => {
  const buildRun = (dayOffsets: number[]) => ({
    steps: dayOffsets.map(offset => ({
      id: randomUUID(),
      title: 'Clue',
      date: getDay(server, offset),
      targetPercent: 50,
    })),
  });

  test('a retried run of clues is added once', async () => {
    const { host, path } = await createMystery();
    const run = buildRun([1, 8, 15]);
    await host.post(`${path}/steps/batch`, run);
    expect(
      (await getBody(host.post(`${path}/steps/batch`, run))).steps,
    ).toMatchObject(run.steps);
  });

  test('a run that passes the end adds nothing', async () => {
    const { host, path, getDetail } = await createMystery();
    expect(
      (await host.post(`${path}/steps/batch`, buildRun([1, 30]))).status,
    ).toBe(400);
    expect((await getDetail(host)).steps).toEqual([]);
  });

  test('postponing moves the steps, the finish-by date and the end', async () => {
    const kal = await createMystery({
      startDate: getDay(server, 2),
      finishByDate: getDay(server, 15),
    });
    await kal.addStep(2);
    await kal.addStep(9);
    expect(
      await getBody(
        kal.host.patch(kal.path, { startDate: getDay(server, 32) }),
      ),
    ).toMatchObject({
      endDate: getDay(server, 50),
      finishByDate: getDay(server, 45),
      steps: [{ date: getDay(server, 32) }, { date: getDay(server, 39) }],
    });
  });

  test('correcting a past start moves nothing', async () => {
    const kal = await createMystery();
    const { date } = await kal.addStep(2);
    expect(
      (
        await getBody(
          kal.host.patch(kal.path, { startDate: getDay(server, -9) }),
        )
      ).steps,
    ).toMatchObject([{ date }]);
  });

  test('a corrected clue tells only those who have opened it', async () => {
    const kal = await createMystery();
    const other = await kal.addMember();
    const stepPath = `${kal.path}/steps/${(await kal.addStep(-1)).id}`;
    await getBody(kal.member.put(`${stepPath}/opened`));
    await getBody(kal.host.patch(stepPath, { notes: 'Cast on 98 stitches' }));
    expect(await listActivity(kal.member)).toMatchObject([
      { kind: 'clue_corrected' },
    ]);
    expect(await listActivity(other)).toEqual([]);
  });
});

test.each(['member', 'host'] as const)(
  'events alone keep the %s’s copy equal to the server’s',
  async role => {
    const kal = await createMystery({ startDate: getDay(server, 2) });
    const { host, path } = kal;
    const blocked = await kal.addMember();
    await getBody(kal.member.put(`/blocks/${blocked.id}`));
    const socket = await connectSocket(kal[role]);
    const initial = await kal.getDetail(kal[role]);

    await kal.addStep(2, { photoUrls: [(await uploadPhoto(host)).url] });
    await kal.addStep(9, { title: 'Owls', targetPercent: 60 });
    await getBody(host.delete(`${path}/steps/${(await kal.addStep(12)).id}`));
    await getBody(
      host.patch(path, { name: 'Lantern', startDate: getDay(server, 0) }),
    );
    await getBody(host.put(`${path}/announcement`, { body: 'Welcome' }));
    await kal.postMilestone(blocked, 100);
    await kal.postMilestone(kal.member, 30);
    await kal.addMember();
    await getBody(host.post(`${path}/close`));

    const expected = await kal.getDetail(kal[role]);
    await expect
      .poll(async () =>
        (await socket.listEvents('kal:updated')).reduce(
          applyKalUpdate,
          initial,
        ),
      )
      .toEqual(expected);
  },
);

describe('chat', () => {
  let kal, first, second, hostSocket, memberSocket;
  const sendMessage = async (socket, fields) =>
    (
      await socket.sendMessage({
        kalId: kal.id,
        body: 'It has owls',
        ...fields,
      })
    ).message;

  beforeAll(async () => {
    kal = await createMystery();
    first = await kal.addStep(-2);
    second = await kal.addStep(-1, { targetPercent: 60 });
    [hostSocket, memberSocket] = await Promise.all(
      [kal.host, kal.member].map(user => connectSocket(user)),
    );
  });

  test('a photo defaults to its sender’s current clue', async () => {
    const user = await kal.addMember();
    await kal.postMilestone(user, 30);
    const photoUrl = (await uploadPhoto(user)).url;
    expect(
      await sendMessage(await connectSocket(user), {
        body: undefined,
        photoUrl,
      }),
    ).toMatchObject({ body: '', photoUrl, stepId: second.id });
  });

  test('a reply takes its parent’s clue, even if sent as general', async () => {
    const parent = await sendMessage(hostSocket, { stepId: first.id });
    expect(
      await sendMessage(memberSocket, { replyToId: parent.id, stepId: null }),
    ).toMatchObject({
      stepId: first.id,
      replyTo: { body: 'It has owls' },
    });
  });

  test('replying to a withheld message does not uncover it', async () => {
    const parent = await sendMessage(hostSocket, { stepId: second.id });
    expect(
      (await sendMessage(memberSocket, { replyToId: parent.id })).replyTo,
    ).toMatchObject({ body: '', spoiler: true });
  });

  test('a revealed message stays shown', async () => {
    const { id } = await sendMessage(hostSocket, { stepId: second.id });
    await getBody(kal.member.post(`/messages/${id}/reveal`));
    expect((await kal.listItems(kal.member, 'messages'))[0]).toMatchObject({
      body: 'It has owls',
      spoiler: false,
    });
  });

  test('filters by clue', async () => {
    const { id } = await sendMessage(hostSocket, {});
    expect(
      await kal.listItems(kal.member, 'messages?stepId=general'),
    ).toMatchObject([{ id }]);
    const items = await kal.listItems(
      kal.member,
      `messages?stepId=${first.id}`,
    );
    expect(new Set(items.map(item => item.stepId))).toEqual(
      new Set([first.id]),
    );
  });

  test('a reply notifies once, even with a mention', async () => {
    const user = await kal.addMember();
    const parent = await sendMessage(await connectSocket(user), {});
    await sendMessage(hostSocket, {
      replyToId: parent.id,
      body: `Yes @${user.username}`,
    });
    expect(await listActivity(user)).toMatchObject([
      { kind: 'reply', path: `kals/${kal.id}/chat` },
    ]);
  });

  test('a mention notifies a member, and no one outside', async () => {
    const [user, outsider] = [await kal.addMember(), await server.createUser()];
    await sendMessage(hostSocket, {
      body: `@${user.username.toUpperCase()}, @${outsider.username}`,
    });
    expect(await listActivity(user)).toMatchObject([{ kind: 'mention' }]);
    expect(await listActivity(outsider)).toEqual([]);
  });

  test('a reply quotes no one whom the viewer has blocked', async () => {
    const blocker = await kal.addMember();
    await getBody(blocker.put(`/blocks/${kal.member.id}`));
    const socket = await connectSocket(blocker);
    const parent = await sendMessage(memberSocket, {});
    await sendMessage(hostSocket, { replyToId: parent.id });
    expect((await socket.waitForEvent('message:new')).replyTo).toBeNull();
    expect((await kal.listItems(blocker, 'messages'))[0].replyTo).toBeNull();
  });

  test('history opens around a message, and pages forward', async () => {
    const user = await kal.addMember();
    const { sequence } = await sendMessage(hostSocket, { body: 'read' });
    await sendMessage(hostSocket, { body: 'unread' });
    await sendMessage(hostSocket, { body: 'latest' });
    const getPage = query =>
      getBody(user.get(`${kal.path}/messages?limit=1&${query}`));
    const { items, previousCursor } = await getPage(`around=${sequence}`);
    expect(items).toMatchObject([{ body: 'unread' }, { body: 'read' }]);
    expect(await getPage(`cursor=${previousCursor}`)).toMatchObject({
      items: [{ body: 'latest' }],
      previousCursor: null,
    });
  });
});

describe('a prize draw', () => {
  let kal, lateFinisher, draw;
  const request = { id: randomUUID(), prize: 'Two skeins' };

  beforeAll(async () => {
    kal = await createMystery({ finishByDate: getDay(server, 1) });
    lateFinisher = await kal.addMember();
    await kal.postMilestone(kal.host, 100);
    await kal.postMilestone(kal.member, 100);
    await server.advanceClock(
      2 * secondsInDay,
      kal.host,
      kal.member,
      lateFinisher,
    );
    await kal.postMilestone(lateFinisher, 100);
    draw = await getBody(kal.host.post(`${kal.path}/draws`, request));
  });

  test('is among those who finished in time, without the host', () => {
    expect(draw).toMatchObject({
      entrantCount: 1,
      winner: { id: kal.member.id },
    });
  });

  test('is recorded for every member', async () => {
    expect((await kal.getDetail(lateFinisher)).draws).toEqual([draw]);
  });

  test('is announced', async () => {
    expect((await listActivity(kal.member))[0].body).toBe(
      'You won the prize draw: Two skeins',
    );
    expect((await listActivity(lateFinisher))[0].body).toBe(
      'A winner was drawn for: Two skeins',
    );
  });

  test('gives a retry the same result', async () => {
    expect(await getBody(kal.host.post(`${kal.path}/draws`, request))).toEqual(
      draw,
    );
  });

  test('gives no one a second prize', async () => {
    expect(
      (await kal.host.post(`${kal.path}/draws`, { prize: 'A bag' })).body.code,
    ).toBe('no_entrants');
  });

  test('fixes the finish-by date', async () => {
    expect(
      (await kal.host.patch(kal.path, { finishByDate: null })).body.fields,
    ).toHaveProperty('finishByDate');
  });

  test('is only the host’s to make', async () => {
    expect(
      (await kal.member.post(`${kal.path}/draws`, { prize: 'A bag' })).status,
    ).toBe(403);
  });

  test('waits until the finish-by date has passed', async () => {
    const { host, path } = await createMystery({
      finishByDate: getDay(server, 0),
    });
    expect(
      (await host.post(`${path}/draws`, { prize: 'A bag' })).body.code,
    ).toBe('draw_not_open');
  });
});

describe('closing', () => {
  test('the host is reminded, and again before an extended end', async () => {
    const { host, path } = await createMystery({ endDate: getDay(server, 1) });
    await server.runSweeps();
    expect(await listActivity(host)).toMatchObject([{ kind: 'kal_ending' }]);
    await getBody(host.patch(path, { endDate: getDay(server, 10) }));
    expect(await listActivity(host)).toEqual([]);

    await server.advanceClock(9 * secondsInDay, host);
    await server.runSweeps();
    expect(await listActivity(host)).toMatchObject([
      { kind: 'kal_ending', read: false },
    ]);
  });

  test('a KAL closed early shows the day on which it closed', async () => {
    const { host, path } = await createMystery();
    expect((await getBody(host.post(`${path}/close`))).endDate).toBe(
      getDay(server, 0),
    );
  });

  test('the host can leave a closed KAL, which its members keep', async () => {
    const { host, member, path, getDetail } = await createMystery();
    await getBody(host.post(`${path}/close`));
    await getBody(host.post(`${path}/leave`));
    expect(await listKalIds(host, 'scope=mine')).toEqual([]);
    expect(await getDetail(member)).toMatchObject({
      hostId: host.id,
      memberCount: 1,
    });
  });

  test('an archived KAL moves out of My KALs', async () => {
    const { id, host, path } = await createMystery();
    await getBody(host.post(`${path}/close`));
    await getBody(host.patch(`${path}/membership`, { archived: true }));
    expect(await listKalIds(host, 'scope=mine')).toEqual([]);
    expect(await listKalIds(host, 'scope=archived')).toEqual([id]);
  });
});
