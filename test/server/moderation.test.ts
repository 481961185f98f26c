import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { reportGroupSchema } from '@woolgather/domain/moderation/records';
import { secondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { MediaStore } from '../../server/src/media/media-store.ts';
import { getBody, readCode } from '../support/api-client.ts';
import { sendDirectMessage } from '../support/conversation-fixtures.ts';
import {
  postDecision,
  postReport,
  postUndo,
  reportTarget,
} from '../support/moderation-fixtures.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const moderator = await server.createUser({ moderator: true });
const reporters = await server.createUsers(3);

const isProjectVisible = async project =>
  (await reporters[0].get(`/projects/${project.id}`)).status === 200;

async function createReportedProject(reporterCount) {
  const owner = await server.createUser();
  const project = await publishProject(owner, {
    title: 'Reported hat',
    patternNotes: '',
  });
  const report = await reportTarget(
    reporters.slice(0, reporterCount),
    'project',
    project,
  );
  return { owner, project, report };
}

async function findReportGroup(targetId) {
  const { items } = await getBody(
    moderator.get('/moderation/reports?limit=100'),
  );
  return items.find(group => group.targetId === targetId);
}

const getStatus = (user, project) =>
  getBody(
    user.get(`/content-status?targetType=project&targetId=${project.id}`),
  );

const getHttpStatus = async url => (await server.guest.get(url)).status;

async function getLatestNotice(user) {
  await server.runJobs();
  return (await getBody(user.get('/notifications'))).items[0];
}

async function createRemovedProject() {
  const reported = await createReportedProject(1);
  const action = await getBody(
    postDecision(moderator, reported.report, 'hide'),
  );
  return { ...reported, action };
}

async function createUserVerifiedBy(email) {
  const user = await server.createUser({ verified: false });
  await getBody(user.post('/auth/code', { email }));
  await getBody(
    user.post('/auth/verify', { code: await readCode(server.url, email) }),
  );
  return user;
}

describe('the report threshold', () => {
  test('accounts verified from one mailbox count once', async () => {
    const { project } = await createReportedProject(1);
    const accounts = [
      await createUserVerifiedBy('jo@example.com'),
      await createUserVerifiedBy('JO@example.com'),
      await createUserVerifiedBy('jo+2@example.com'),
    ];
    await reportTarget(accounts, 'project', project);
    expect(await isProjectVisible(project)).toBe(true);
    await postReport(reporters[1], 'project', project);
    expect(await isProjectVisible(project)).toBe(false);
  });

  test('deleting an account does not let its mailbox count again', async () => {
    const { project } = await createReportedProject(1);
    const first = await createUserVerifiedBy('sam@example.com');
    await postReport(first, 'project', project);
    await getBody(first.delete('/me', { password: first.password }));
    await server.runJobs();
    await postReport(
      await createUserVerifiedBy('sam@example.com'),
      'project',
      project,
    );
    expect(await isProjectVisible(project)).toBe(true);
  });

  test('three simultaneous reports hide a project from all but its owner', async () => {
    const { owner, project } = await createReportedProject(3);
    expect(await isProjectVisible(project)).toBe(false);
    expect((await owner.get(`/projects/${project.id}`)).body.status).toBe(
      'hidden',
    );
  });

  test('a repeated report counts once', async () => {
    const { project } = await createReportedProject(2);
    await postReport(reporters[0], 'project', project);
    expect(await isProjectVisible(project)).toBe(true);
  });

  test('an unverified reporter does not count', async () => {
    const { project } = await createReportedProject(2);
    await getBody(
      postReport(
        await server.createUser({ verified: false }),
        'project',
        project,
      ),
    );
    expect(await isProjectVisible(project)).toBe(true);
  });

  test('the same reporters cannot hide a project again after a dismissal', async () => {
    const { project, report } = await createReportedProject(3);
    await postDecision(moderator, report, 'dismiss');
    await reportTarget(reporters, 'project', project);
    expect(await isProjectVisible(project)).toBe(true);
  });

  test('three reports hide a comment', async () => {
    const { owner, project } = await createReportedProject(0);
    const comment = await getBody(
      owner.post(`/projects/${project.id}/comments`, { body: 'Buy followers' }),
    );
    await reportTarget(reporters, 'comment', comment);
    expect(
      (await moderator.get(`/projects/${project.id}/comments`)).body.items,
    ).toEqual([]);
  });

  test('three reports do not hide an account', async () => {
    const reported = await server.createUser();
    await reportTarget(reporters, 'user', reported);
    expect((await moderator.get(`/users/${reported.username}`)).status).toBe(
      200,
    );
  });
});

describe('reporting', () => {
  test('a block does not prevent a report', async () => {
    const { owner, project } = await createReportedProject(0);
    await owner.put(`/blocks/${reporters[1].id}`);
    expect((await postReport(reporters[1], 'project', project)).status).toBe(
      201,
    );
  });

  test('a second report brings its note to the moderator', async () => {
    const { project } = await createReportedProject(1);
    await postReport(reporters[0], 'project', project, {
      note: 'It got worse',
    });
    expect(await findReportGroup(project.id)).toMatchObject({
      reportCount: 1,
      reports: [{ note: '' }, { note: 'It got worse' }],
    });
  });

  test('an unknown target answers 404', async () => {
    expect(
      (await postReport(reporters[0], 'kal', { id: randomUUID() })).status,
    ).toBe(404);
  });
});

describe('a member who sends abuse and then blocks', () => {
  async function createAbuse() {
    const [sender, recipient] = await server.createUsers(2);
    await sendDirectMessage(recipient, sender, 'Hello');
    await sendDirectMessage(sender, recipient, 'Go away');
    await getBody(sender.put(`/blocks/${recipient.id}`));
    return { sender, recipient };
  }

  test('is found among recent conversations, and by username', async () => {
    const { sender, recipient } = await createAbuse();
    const expected = { items: [{ id: sender.id, username: sender.username }] };
    expect((await recipient.get('/reports/members')).body).toEqual(expected);
    expect(
      (await recipient.get(`/reports/members?username=${sender.username}`))
        .body,
    ).toEqual(expected);
  });

  test.each([
    [
      true,
      [
        { fromReporter: true, body: 'Hello' },
        { fromReporter: false, body: 'Go away' },
      ],
    ],
    [undefined, []],
  ])(
    'is reported with the messages if includeMessages is true (%s)',
    async (includeMessages, messages) => {
      const { sender, recipient } = await createAbuse();
      await postReport(recipient, 'user', sender, { includeMessages });
      expect((await findReportGroup(sender.id)).reports).toMatchObject([
        { messages },
      ]);
    },
  );
});

describe('the queue', () => {
  test('answers with exactly the fields of its schema', async () => {
    const { project } = await createReportedProject(1);
    expect(
      reportGroupSchema.validate(await findReportGroup(project.id)).error,
    ).toBeUndefined();
  });

  test('shows a photo that was swapped after the report, to moderators only', async () => {
    const { owner, project } = await createReportedProject(1);
    const photoUrls = [(await uploadPhoto(owner)).url];
    await getBody(owner.patch(`/projects/${project.id}`, { photoUrls }));
    const { reportedPhotoUrls, content } = await findReportGroup(project.id);
    expect(content.photoUrls).toEqual(photoUrls);
    expect(reportedPhotoUrls).toEqual([
      expect.stringContaining(project.cover.url),
    ]);
    expect(await getHttpStatus(reportedPhotoUrls[0])).toBe(200);
    expect(await getHttpStatus(project.cover.url)).toBe(404);
  });

  test('links to an owner who has blocked the moderator', async () => {
    const { owner, project } = await createReportedProject(1);
    await owner.put(`/blocks/${moderator.id}`);
    expect((await moderator.get(`/users/${owner.username}`)).status).toBe(200);
    expect((await moderator.get(`/projects/${project.id}`)).status).toBe(200);
  });

  test('groups reports by target and shows the content', async () => {
    const { owner, project } = await createReportedProject(2);
    expect(await findReportGroup(project.id)).toMatchObject({
      reportCount: 2,
      owner: { id: owner.id },
      content: { text: 'Reported hat', photoUrls: [project.photos[0].url] },
    });
  });

  test('keeps the reported text after the owner deletes the content', async () => {
    const { owner, project } = await createReportedProject(1);
    await owner.delete(`/projects/${project.id}`);
    expect(await findReportGroup(project.id)).toMatchObject({
      content: null,
      reportedText: 'Reported hat',
    });
  });
});

describe('decisions', () => {
  test('hiding removes the project and closes its reports', async () => {
    const { project, report } = await createReportedProject(2);
    await postDecision(moderator, report, 'hide');
    expect(await isProjectVisible(project)).toBe(false);
    expect(await findReportGroup(project.id)).toBeUndefined();
  });

  test('undoing a hide restores the project and reopens its reports', async () => {
    const { project, report } = await createReportedProject(2);
    await postUndo(
      moderator,
      await getBody(postDecision(moderator, report, 'hide')),
    );
    expect(await isProjectVisible(project)).toBe(true);
    expect((await findReportGroup(project.id)).reportCount).toBe(2);
  });

  test('suspending locks the owner out and hides their work', async () => {
    const { owner, project, report } = await createReportedProject(1);
    await postDecision(moderator, report, 'suspend');
    expect((await owner.get('/me')).body.code).toBe('suspended');
    expect(await isProjectVisible(project)).toBe(false);
  });

  test('undoing a suspension allows a new sign-in but not the old session', async () => {
    const { owner, report } = await createReportedProject(1);
    await postUndo(
      moderator,
      await getBody(postDecision(moderator, report, 'suspend')),
    );
    expect((await owner.get('/me')).status).toBe(401);
    await owner.startSession();
    expect((await owner.get('/me')).status).toBe(200);
  });

  test('one undo reverses a suspension that was sent twice', async () => {
    const { project, report } = await createReportedProject(1);
    const [{ body: action }] = await Promise.all([
      postDecision(moderator, report, 'suspend'),
      postDecision(moderator, report, 'suspend'),
    ]);
    await getBody(postUndo(moderator, action));
    expect(await isProjectVisible(project)).toBe(true);
  });

  test('a stale dismissal does not reverse a removal', async () => {
    const { project, report } = await createRemovedProject();
    expect((await postDecision(moderator, report, 'dismiss')).body.code).toBe(
      'already_decided',
    );
    expect(await isProjectVisible(project)).toBe(false);
  });

  test('a removal can be followed by a suspension', async () => {
    const { owner, action } = await createRemovedProject();
    await getBody(postDecision(moderator, { id: action.reportId }, 'suspend'));
    expect((await owner.get('/me')).body.code).toBe('suspended');
  });

  test('one undo lifts two suspensions, and restores only its own item', async () => {
    const { owner, project, report } = await createReportedProject(1);
    const otherProject = await publishProject(owner);
    const otherReport = await reportTarget(reporters, 'project', otherProject);
    await postDecision(moderator, otherReport, 'suspend');
    await postUndo(
      moderator,
      await getBody(postDecision(moderator, report, 'suspend')),
    );
    await expect(owner.startSession()).resolves.toBeUndefined();
    expect(await isProjectVisible(project)).toBe(true);
    expect((await getStatus(owner, otherProject)).state).toBe('removed');
  });

  test('a moderator cannot be suspended', async () => {
    const report = await getBody(postReport(reporters[0], 'user', moderator));
    expect((await postDecision(moderator, report, 'suspend')).status).toBe(409);
  });

  test('the log names who acted and who undid it', async () => {
    const { owner, report } = await createReportedProject(1);
    await postUndo(
      moderator,
      await getBody(postDecision(moderator, report, 'dismiss')),
    );
    expect(
      (await moderator.get('/moderation/actions')).body.items[0],
    ).toMatchObject({
      action: 'dismiss',
      ownerUsername: owner.username,
      moderatorUsername: moderator.username,
      undoneByUsername: moderator.username,
    });
  });

  test('featuring lifts a project above a newer one until it is undone', async () => {
    const older = (await createReportedProject(0)).project;
    const newer = (await createReportedProject(0)).project;
    const getFirstProjectId = async () =>
      (await moderator.get('/projects')).body.items[0].id;
    const action = await getBody(
      moderator.put(`/projects/${older.id}/featured`),
    );
    expect(await getFirstProjectId()).toBe(older.id);
    await postUndo(moderator, action);
    expect(await getFirstProjectId()).toBe(newer.id);
  });
});

describe('the two states', () => {
  test('three reports put a project under review, and tell its owner', async () => {
    const { owner, project } = await createReportedProject(3);
    expect((await getStatus(owner, project)).state).toBe('under_review');
    expect((await getLatestNotice(owner)).kind).toBe('content_review');
  });

  test('a removal tells the owner the guideline and how to appeal', async () => {
    const { owner, project } = await createRemovedProject();
    expect(await getStatus(owner, project)).toEqual({
      state: 'removed',
      reason: 'spam',
      excerpt: 'Reported hat',
    });
    expect((await getLatestNotice(owner)).body).toMatch(
      /removed your project.*No spam or scams.*appeal/,
    );
  });

  test('others learn the state but not the reason', async () => {
    const { project } = await createRemovedProject();
    expect(await getStatus(reporters[1], project)).toEqual({
      state: 'removed',
      reason: null,
      excerpt: '',
    });
  });

  test('the owner hears of a restoration', async () => {
    const { owner, action } = await createRemovedProject();
    await postUndo(moderator, action);
    expect((await getLatestNotice(owner)).kind).toBe('content_restored');
  });

  test.each([
    ['hide', 'took action'],
    ['dismiss', 'found no breach'],
  ])('the reporter hears of the decision to %s', async (decision, outcome) => {
    const { project } = await createReportedProject(0);
    const reporter = await server.createUser();
    await postDecision(
      moderator,
      await reportTarget([reporter], 'project', project),
      decision,
    );
    expect((await getLatestNotice(reporter)).body).toContain(outcome);
  });
});

describe('a removed photo', () => {
  async function advanceDays(dayCount) {
    await server.advanceClock(dayCount * secondsInDay, moderator, ...reporters);
    await server.runSweeps();
    await server.runJobs();
  }

  test('stops being served until the removal is undone', async () => {
    const { project, action } = await createRemovedProject();
    expect(await getHttpStatus(project.cover.url)).toBe(404);
    expect(await getHttpStatus(project.cover.thumbUrl)).toBe(404);
    await postUndo(moderator, action);
    expect(await getHttpStatus(project.cover.url)).toBe(200);
  });

  test('opens for a moderator who judges an appeal', async () => {
    const { project, action } = await createRemovedProject();
    const { photos } = await getBody(moderator.get(`/projects/${project.id}`));
    const { content } = await getBody(
      moderator.get(`/moderation/reports/${action.reportId}`),
    );
    expect(await getHttpStatus(photos[0].url)).toBe(200);
    expect(await getHttpStatus(content.photoUrls[0])).toBe(200);
  });

  test('is not opened by the signature of another file, or an expired one', async () => {
    const { project } = await createRemovedProject();
    const { cover } = await getBody(moderator.get(`/projects/${project.id}`));
    expect(
      await getHttpStatus(project.cover.thumbUrl + new URL(cover.url).search),
    ).toBe(404);
    await advanceDays(1);
    expect(await getHttpStatus(cover.url)).toBe(404);
  });

  test('is erased after 90 days, which ends the undo', async () => {
    const { project, action } = await createRemovedProject();
    const getFileSize = () =>
      server.app.get(MediaStore).getFileSize(basename(project.cover.url));
    await advanceDays(89);
    expect(await getFileSize()).toBeGreaterThan(0);
    await advanceDays(2);
    expect(await getFileSize()).toBeNull();
    expect((await postUndo(moderator, action)).body.code).toBe('undo_expired');
  });
});
