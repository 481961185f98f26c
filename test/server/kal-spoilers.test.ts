import { secondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { buildKalRequest, createKal, getDay } from '../support/kal-fixtures.ts';
import {
  postDecision,
  postReport,
  postUndo,
} from '../support/moderation-fixtures.ts';
import { createEntry } from '../support/notebook-fixtures.ts';
import { createNotificationFixtures } from '../support/notification-fixtures.ts';
import { addPattern, uploadPattern } from '../support/pattern-fixtures.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const { createRecipient, listActivity, listPushes } =
  createNotificationFixtures(server);

describe('a clue’s file', async () => {
  const kal = await createKal(server, { mystery: true });
  const { host, member } = kal;
  const file = await addPattern(server, host);
  const step = await kal.addStep(-1, { patternFileId: file.id });
  const getPageStatus = async user =>
    (await user.get(`/pattern-files/${file.id}/pages/1`)).status;

  test('must be the host’s own', async () => {
    const patternFileId = (await getBody(uploadPattern(member))).id;
    await expect(kal.addStep(1, { patternFileId })).rejects.toThrow(
      'isn’t in your library',
    );
  });

  test('is refused outside the KAL', async () => {
    expect(await getPageStatus(await server.createUser())).toBe(404);
  });

  test('enrolls whoever opens it for corrections', async () => {
    await getPageStatus(member);
    await getBody(
      host.patch(`${kal.path}/steps/${step.id}`, { notes: 'Row 3 was wrong' }),
    );
    expect(await listActivity(member)).toMatchObject([
      { kind: 'clue_corrected' },
    ]);
  });

  test('opens for a moderator only while it is reported', async () => {
    const moderator = await server.createUser({ moderator: true });
    expect(await getPageStatus(moderator)).toBe(404);
    const report = await getBody(postReport(member, 'step', step));
    expect(await getPageStatus(moderator)).toBe(200);
    await getBody(postDecision(moderator, report, 'dismiss'));
    expect(await getPageStatus(moderator)).toBe(404);
  });

  test('is refused to members while a moderator’s removal stands', async () => {
    const moderator = await server.createUser({ moderator: true });
    const report = await getBody(postReport(member, 'step', step));
    const action = await getBody(postDecision(moderator, report, 'hide'));
    expect(await getPageStatus(member)).toBe(404);
    await getBody(postUndo(moderator, action));
    expect(await getPageStatus(member)).toBe(200);
  });

  test('outlives both its deletion from the library and the KAL’s closing', async () => {
    await getBody(host.delete(`/pattern-files/${file.id}`));
    await getBody(host.post(`${kal.path}/close`));
    await server.advanceClock(40 * secondsInDay, member);
    await server.runSweeps();
    expect(await getPageStatus(member)).toBe(200);
  });
});

describe('a linked notebook entry', () => {
  test('follows a milestone', async () => {
    const { id, member, postMilestone } = await createKal(server);
    const entry = await createEntry(member, { kalId: id, status: 'active' });
    await postMilestone(member, 30);
    expect((await getBody(member.get(`/notebook/${entry.id}`))).progress).toBe(
      30,
    );
  });

  test('does not move the member’s progress in the KAL', async () => {
    const { id, member, getDetail } = await createKal(server);
    await createEntry(member, { kalId: id, status: 'active', progress: 60 });
    expect((await getDetail(member)).membership.progress).toBe(0);
  });
});

describe('a mystery', () => {
  const TARGETS = [30, 60, 100];
  const LISTS = [
    '',
    '/members',
    '/milestones',
    '/milestones?hasPhoto=true',
    '/messages',
    '/finishers',
  ];

  /** A photo's URL and its thumbnail's share this. */
  const getPhotoName = (url: string) => /(\w+)\.\w+$/.exec(url)![1];

  /** Clue `index` opens on day `index`. Each has three photos: its own, a milestone's and a message's. */
  function createClues(host) {
    return Promise.all(
      TARGETS.map(async (targetPercent, index) => ({
        index,
        targetPercent,
        patternFileId: (await getBody(uploadPattern(host))).id,
        photoUrls: await Promise.all(
          TARGETS.map(async () => (await uploadPhoto(host)).url),
        ),
      })),
    );
  }

  /** The rules, restated: maps each piece of content to whether the viewer may get it. */
  function listEntitlements(clues, project, { day, progress, isMember }) {
    const hasReached = percent => isMember && progress >= percent;
    return Object.fromEntries([
      ...[project.id, getPhotoName(project.photos[0].url)].map(secret => [
        secret,
        hasReached(100),
      ]),
      ...clues.flatMap(({ index, targetPercent, patternFileId, photoUrls }) => {
        const [cluePhoto, milestonePhoto, messagePhoto] =
          photoUrls.map(getPhotoName);
        const isReleased = day >= index;
        return [
          [`title-${index}`, isReleased],
          ...[`notes-${index}`, cluePhoto, patternFileId].map(secret => [
            secret,
            isReleased && isMember,
          ]),
          ...[`milestone-${index}`, milestonePhoto].map(secret => [
            secret,
            hasReached(targetPercent),
          ]),
          ...[`message-${index}`, `reply-${index}`, messagePhoto].map(
            secret => [
              secret,
              isReleased && hasReached(TARGETS[index - 1] ?? 0),
            ],
          ),
        ];
      }),
    ]);
  }

  async function postClue(
    kalId,
    { host, hostSocket, viewer, socket },
    { index, photoUrls, ...fields },
  ) {
    const { id: stepId } = await getBody(
      host.post(`/kals/${kalId}/steps`, {
        ...fields,
        title: `title-${index}`,
        notes: `notes-${index}`,
        date: getDay(server, index),
        photoUrls: [photoUrls[0]],
      }),
    );
    await getBody(
      host.post(`/kals/${kalId}/milestones`, {
        percent: fields.targetPercent,
        note: `milestone-${index}`,
        photoUrl: photoUrls[1],
      }),
    );
    const { message } = await hostSocket.sendMessage({
      kalId,
      stepId,
      body: `message-${index} @${viewer.username}`,
      photoUrl: photoUrls[2],
    });
    const { message: question = message } = await socket.sendMessage({
      kalId,
      body: 'What is it?',
      replyToId: message.id,
    });
    await hostSocket.sendMessage({
      kalId,
      body: `reply-${index}`,
      replyToId: question.id,
    });
  }

  test('gives any viewer, on any day and at any progress, exactly what is not withheld', async () => {
    const host = await server.createUser();
    const project = await publishProject(host);
    const clues = await createClues(host);
    const situations = fc.record({
      day: fc.integer({ min: 0, max: 2 }),
      progress: fc.constantFrom(0, 29, 30, 59, 60, 99, 100),
      isMember: fc.constantFrom(true, true, true, false),
      isClosed: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(situations, async situation => {
        await server.advanceClock(secondsInDay, host);
        const viewer = await createRecipient({ premium: true });
        const { id } = await getBody(
          host.post(
            '/kals',
            buildKalRequest(server, { mystery: true, projectId: project.id }),
          ),
        );
        if (situation.isMember) {
          await getBody(viewer.post(`/kals/${id}/join`));
          await getBody(
            viewer.post(`/kals/${id}/milestones`, {
              percent: situation.progress,
            }),
          );
        }
        const [hostSocket, socket] = await Promise.all(
          [host, viewer].map(user => connectSocket(user)),
        );
        for (const clue of clues) {
          await postClue(id, { host, hostSocket, viewer, socket }, clue);
        }
        await hostSocket.waitForEvent(
          'milestone:new',
          ({ percent, userId }) => percent === 100 && userId === host.id,
        );
        await server.advanceClock(situation.day * secondsInDay, host, viewer);
        const laterSocket = await connectSocket(viewer);
        await server.runSweeps();
        if (situation.isClosed) {
          await getBody(host.post(`/kals/${id}/close`));
        }

        const paths = [
          ...LISTS.map(list => `/kals/${id}${list}`),
          ...clues.map(clue => `/pattern-files/${clue.patternFileId}`),
          '/kals?scope=mine',
          '/kals?status=active,closed',
        ];
        const received = JSON.stringify([
          await listPushes(viewer),
          await listActivity(viewer),
          await Promise.all(
            paths.map(async path => (await viewer.get(path)).body),
          ),
          socket.events,
          laterSocket.events,
        ]);
        const expected = listEntitlements(clues, project, situation);
        expect(
          Object.fromEntries(
            Object.keys(expected).map(secret => [
              secret,
              received.includes(secret),
            ]),
          ),
        ).toEqual(expected);
        expect(
          (
            await getBody(
              viewer.get(`/kals?status=active,closed&projectId=${project.id}`),
            )
          ).items,
        ).toEqual([]);
      }),
      {
        numRuns: 12,
        endOnFailure: true,
        examples: [
          [{ day: 2, progress: 0, isMember: true, isClosed: true }],
          [{ day: 0, progress: 100, isMember: true, isClosed: false }],
          [{ day: 1, progress: 0, isMember: false, isClosed: true }],
        ],
      },
    );
  }, 180_000);
});
