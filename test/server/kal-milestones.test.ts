import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createKal, getDay } from '../support/kal-fixtures.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();

describe('progress', () => {
  test('a milestone sets the member’s and the group’s progress', async () => {
    const kal = await createKal(server);
    await kal.postMilestone(kal.member, 40);
    expect(await kal.getDetail(kal.member)).toMatchObject({
      groupProgress: 20,
      membership: { progress: 40, completedAt: null },
    });
  });

  test('a lower percent is refused', async () => {
    const kal = await createKal(server);
    await kal.postMilestone(kal.member, 40);
    expect(
      await kal.member.post(`${kal.path}/milestones`, { percent: 30 }),
    ).toMatchObject({ status: 409, body: { code: 'percent_too_low' } });
  });

  test('simultaneous posts never lower progress', async () => {
    const kal = await createKal(server);
    await Promise.allSettled(
      [50, 90, 10, 70, 30, 80].map(percent =>
        kal.postMilestone(kal.member, percent),
      ),
    );
    expect((await kal.getDetail(kal.member)).membership.progress).toBe(90);
    expect((await kal.listItems(kal.host, 'milestones'))[0].percent).toBe(90);
  });

  test('the counts stay exact when members post, delete and leave at once', async () => {
    const kal = await createKal(server);
    const [leaver, deleter] = [await kal.addMember(), await kal.addMember()];
    const { id } = await kal.postMilestone(deleter, 20);
    await Promise.allSettled([
      ...[kal.host, kal.member, leaver, deleter].map(user =>
        kal.postMilestone(user, 100),
      ),
      leaver.post(`${kal.path}/leave`),
      deleter.delete(`${kal.path}/milestones/${id}`),
    ]);
    expect(await kal.getDetail(kal.host)).toMatchObject({
      memberCount: 3,
      finisherCount: 3,
      groupProgress: 100,
    });
  });

  test('a retry returns the first milestone, even after later progress', async () => {
    const kal = await createKal(server);
    const id = randomUUID();
    const first = await kal.postMilestone(kal.member, 20, { id });
    await kal.postMilestone(kal.member, 60);
    expect(await kal.postMilestone(kal.member, 20, { id })).toEqual(first);
  });

  test('100 % marks the member completed', async () => {
    const kal = await createKal(server);
    const { createdAt } = await kal.postMilestone(kal.member, 100);
    expect((await kal.listItems(kal.host, 'members'))[0]).toMatchObject({
      userId: kal.member.id,
      completedAt: createdAt,
    });
  });

  test.each(['member', 'host'] as const)(
    'when the %s deletes a milestone, progress returns to the highest left',
    async role => {
      const kal = await createKal(server);
      await kal.postMilestone(kal.member, 40);
      const { id } = await kal.postMilestone(kal.member, 100);
      await kal[role].delete(`${kal.path}/milestones/${id}`);
      expect(await kal.getDetail(kal.member)).toMatchObject({
        finisherCount: 0,
        membership: { progress: 40, completedAt: null },
      });
    },
  );

  test('an upcoming KAL takes chat but no milestones', async () => {
    const kal = await createKal(server, { startDate: getDay(server, 5) });
    const socket = await connectSocket(kal.member);
    expect(
      await socket.sendMessage({ kalId: kal.id, body: 'Swatching' }),
    ).toHaveProperty('message');
    await expect(kal.postMilestone(kal.member, 5)).rejects.toThrow(
      'kal_not_started',
    );
  });

  test('a milestone cannot use another member’s photo', async () => {
    const kal = await createKal(server);
    const photoUrl = (await uploadPhoto(kal.host)).url;
    expect(
      (
        await kal.member.post(`${kal.path}/milestones`, {
          percent: 5,
          photoUrl,
        })
      ).body.fields,
    ).toHaveProperty('photoUrl');
  });

  test('members receive a new milestone', async () => {
    const kal = await createKal(server);
    const socket = await connectSocket(kal.host);
    const milestone = await kal.postMilestone(kal.member, 40, {
      note: 'Yoke done',
    });
    expect(await socket.waitForEvent('milestone:new')).toEqual(milestone);
  });
});

describe('cheers', () => {
  test('a repeated cheer is counted and broadcast once', async () => {
    const kal = await createKal(server);
    const { id } = await kal.postMilestone(kal.member, 40);
    const socket = await connectSocket(kal.member);
    await Promise.all(
      [1, 2].map(() => kal.host.put(`${kal.path}/milestones/${id}/cheer`)),
    );
    expect(await kal.listItems(kal.host, 'milestones')).toMatchObject([
      { cheerCount: 1, cheered: true },
    ]);
    await socket.waitForEvent('milestone:cheer');
    expect(await socket.listEvents('milestone:cheer')).toHaveLength(1);
  });

  test('a cheer can be taken back', async () => {
    const kal = await createKal(server);
    const { id } = await kal.postMilestone(kal.member, 40);
    await kal.host.put(`${kal.path}/milestones/${id}/cheer`);
    await kal.host.delete(`${kal.path}/milestones/${id}/cheer`);
    expect(await kal.listItems(kal.host, 'milestones')).toMatchObject([
      { cheerCount: 0, cheered: false },
    ]);
  });
});

describe('spoilers', () => {
  const WITHHELD = { spoiler: true, note: null, photoUrl: null };
  const SHOWN = {
    spoiler: false,
    note: 'It has owls',
    photoUrl: expect.any(String),
  };

  async function createMystery() {
    const kal = await createKal(server, { mystery: true });
    const photoUrl = (await uploadPhoto(kal.host)).url;
    return {
      ...kal,
      postSpoiler: (percent = 60) =>
        kal.postMilestone(kal.host, percent, { note: SHOWN.note, photoUrl }),
    };
  }

  test.each([
    [59, 'withheld', WITHHELD],
    [60, 'whole', SHOWN],
  ])(
    'a viewer at %d gets a 60 percent milestone %s, in the list and on the socket',
    async (progress, _form, expected) => {
      const kal = await createMystery();
      await kal.postMilestone(kal.member, progress);
      const socket = await connectSocket(kal.member);
      const { id } = await kal.postSpoiler();
      expect((await kal.listItems(kal.member, 'milestones'))[0]).toMatchObject(
        expected,
      );
      expect(
        await socket.waitForEvent('milestone:new', event => event.id === id),
      ).toMatchObject(expected);
      expect(
        (await socket.listEvents('milestone:new')).filter(
          event => event.id === id,
        ),
      ).toHaveLength(1);
    },
  );

  test('the author gets their own milestone whole', async () => {
    const kal = await createMystery();
    expect(await kal.postSpoiler()).toMatchObject(SHOWN);
  });

  test('a revealed milestone stays shown to that viewer alone', async () => {
    const kal = await createMystery();
    const { id } = await kal.postSpoiler();
    expect(
      (await kal.member.post(`${kal.path}/milestones/${id}/reveal`)).body,
    ).toMatchObject(SHOWN);
    expect(await kal.listItems(kal.member, 'milestones')).toMatchObject([
      SHOWN,
    ]);
    expect(
      await kal.listItems(await kal.addMember(), 'milestones'),
    ).toMatchObject([WITHHELD]);
  });

  test('a member can ask to see every spoiler', async () => {
    const kal = await createMystery();
    await kal.member.patch(`${kal.path}/membership`, { showsSpoilers: true });
    const socket = await connectSocket(kal.member);
    await kal.postSpoiler();
    expect(await kal.listItems(kal.member, 'milestones')).toMatchObject([
      SHOWN,
    ]);
    await socket.waitForEvent('milestone:new');
    expect(await socket.listEvents('milestone:new')).toMatchObject([SHOWN]);
  });

  test('a finisher’s photo is withheld from the gallery', async () => {
    const kal = await createMystery();
    await kal.postSpoiler(100);
    expect(await kal.listItems(kal.member, 'finishers')).toMatchObject([
      { thumbUrl: null },
    ]);
    expect(await kal.listItems(kal.host, 'finishers')).toMatchObject([
      { thumbUrl: expect.any(String) },
    ]);
  });

  test('a finisher’s notification holds neither the note nor the photo', async () => {
    const kal = await createMystery();
    await kal.postSpoiler(100);
    await server.runSweeps();
    const { items } = (await kal.member.get('/notifications')).body;
    expect(items).toHaveLength(1);
    expect(JSON.stringify(items)).not.toMatch(/owls|\/media\//);
  });

  test('only the host reads a clue before its day', async () => {
    const kal = await createMystery();
    await kal.addStep(-1, { notes: 'Cast on' });
    await kal.addStep(3, { notes: 'Chart B' });
    expect((await kal.getDetail(kal.member)).steps).toMatchObject([
      { notes: 'Cast on' },
      { notes: null },
    ]);
    expect((await kal.getDetail(kal.host)).steps[1].notes).toBe('Chart B');
  });
});

describe('the Finished gallery', () => {
  async function createFinishedKal(overrides = {}, percent = 100) {
    const kal = await createKal(server, overrides);
    await kal.postMilestone(kal.member, percent);
    const project = await publishProject(kal.member);
    return {
      ...kal,
      project,
      addProject: (projectId = project.id) =>
        kal.member.put(`${kal.path}/finished-project`, { projectId }),
    };
  }

  test('shows a finisher’s project', async () => {
    const kal = await createFinishedKal();
    await kal.addProject();
    expect(await kal.listItems(kal.host, 'finishers')).toMatchObject([
      { project: { id: kal.project.id } },
    ]);
  });

  test('refuses a member who has not finished', async () => {
    const kal = await createFinishedKal({}, 99);
    expect((await kal.addProject()).body.code).toBe('not_finished');
  });

  test('refuses another maker’s project', async () => {
    const kal = await createFinishedKal();
    expect(
      (await kal.addProject((await publishProject(kal.host)).id)).status,
    ).toBe(400);
  });

  test('takes a mystery’s projects only after it closes', async () => {
    const kal = await createFinishedKal({ mystery: true });
    expect((await kal.addProject()).body.code).toBe('mystery_open');
    await kal.host.post(`${kal.path}/close`);
    expect((await kal.addProject()).status).toBe(204);
  });
});
