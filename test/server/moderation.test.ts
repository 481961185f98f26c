import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import {
  postDecision,
  postReport,
  postUndo,
  reportTarget,
} from '../support/moderation-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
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

describe('the report threshold', () => {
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

  test('an unknown target answers 404', async () => {
    expect(
      (await postReport(reporters[0], 'kal', { id: randomUUID() })).status,
    ).toBe(404);
  });
});

describe('the queue', () => {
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
