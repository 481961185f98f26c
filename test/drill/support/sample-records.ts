import { systemClock } from '../../../server/src/core/clock.ts';
import { getBody } from '../../support/api-client.ts';
import { sendDirectMessage } from '../../support/conversation-fixtures.ts';
import type { Deployment } from '../../support/deployment.ts';
import { buildKalRequest, getDay } from '../../support/kal-fixtures.ts';
import { publishProject } from '../../support/project-fixtures.ts';
import type { ServerProcess } from '../../support/server-process.ts';
import { createStashYarn } from '../../support/stash-fixtures.ts';

/** Creates a Premium moderator, whom no access rule stops, with one record of each kind. */
export async function createSampleRecords(
  deployment: Deployment,
  server: ServerProcess,
) {
  const [user, otherUser] = await Promise.all([
    deployment.createUser(server),
    deployment.createUser(server),
  ]);
  await deployment.queryRows(
    `update users set role = 'moderator', premium_until = now() + interval '1 year' where id = $1`,
    [user.id],
  );
  const createRecord = (path: string, body: object) =>
    getBody(user.post(path, body));

  const project = await publishProject(user);
  const kal = await createRecord(
    '/kals',
    buildKalRequest({ clock: systemClock }),
  );
  await getBody(otherUser.post(`/kals/${kal.id}/join`));
  const comment = await getBody(
    otherUser.post(`/projects/${project.id}/comments`, { body: 'Lovely' }),
  );
  const dismissedReport = await createRecord('/reports', {
    targetType: 'comment',
    targetId: comment.id,
    reason: 'spam',
  });
  const entry = await createRecord('/notebook', {
    title: 'Socks',
    counters: [{ name: 'Rows' }],
  });
  return {
    entry,
    note: await createRecord(`/notebook/${entry.id}/notes`, {
      body: 'Cast on',
    }),
    user,
    otherUser,
    project,
    kal,
    comment,
    yarn: await createStashYarn(user),
    message: await sendDirectMessage(user, otherUser, 'Hello'),
    milestone: await getBody(
      otherUser.post(`/kals/${kal.id}/milestones`, { percent: 10 }),
    ),
    step: await createRecord(`/kals/${kal.id}/steps`, {
      title: 'Cast on',
      notes: '',
      date: getDay({ clock: systemClock }, 1),
      targetPercent: 10,
    }),
    report: await createRecord('/reports', {
      targetType: 'user',
      targetId: otherUser.id,
      reason: 'spam',
    }),
    action: await createRecord(`/moderation/reports/${dismissedReport.id}`, {
      action: 'dismiss',
    }),
  };
}

export type SampleRecords = Awaited<ReturnType<typeof createSampleRecords>>;
