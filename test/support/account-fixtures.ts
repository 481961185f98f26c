import { randomUUID } from 'node:crypto';
import { getBody, readCode } from './api-client.ts';
import { sendDirectMessage } from './conversation-fixtures.ts';
import { buildKalRequest, createKal, getDay } from './kal-fixtures.ts';
import { postDecision, postReport, postUndo } from './moderation-fixtures.ts';
import { createEntry } from './notebook-fixtures.ts';
import { buildMark, uploadPattern } from './pattern-fixtures.ts';
import {
  buildProjectYarn,
  publishProject,
  uploadPhoto,
} from './project-fixtures.ts';
import { createStashYarn } from './stash-fixtures.ts';
import { buyProduct } from './purchase-fixtures.ts';
import { connectSocket } from './test-socket.ts';
import { createVideo, sendGift } from './video-fixtures.ts';

/** Lists each foreign key to `users` as `table.column`. */
export async function listUserReferences(server): Promise<string[]> {
  const { rows } = await server.database.$client.query(`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass order by 1`);
  return rows.map(row => row.name);
}

/** Creates a member who has used every feature. All that they wrote is `ownText`, and all that `other` wrote is `otherText`. */
export async function createActiveMember(server) {
  const ownText = `Own ${randomUUID()}`;
  const otherText = `Other ${randomUUID()}`;
  const email = `${randomUUID()}@example.com`;
  const pushToken = randomUUID();
  const mediaUrls: string[] = [];

  const member = await server.createUser({ moderator: true });
  const otherKal = await createKal(server, {
    description: otherText,
    mystery: true,
  });
  const other = otherKal.host;
  const otherProject = await publishProject(other, { title: otherText });

  async function addPhoto() {
    const { url } = await uploadPhoto(member);
    mediaUrls.push(url);
    return url;
  }

  await getBody(
    member.patch('/me', { bio: ownText, avatarUrl: await addPhoto() }),
  );
  await getBody(
    member.post('/auth/email', { email, password: member.password }),
  );
  await getBody(
    member.post('/auth/verify', { code: await readCode(server.url, email) }),
  );
  await getBody(member.post('/auth/reset-code', { username: member.username }));
  await getBody(member.put('/me/push-token', { token: pushToken }));
  await buyProduct(member, 'tokens_50');
  await buyProduct(member, 'premium_monthly');

  const yarn = await createStashYarn(member, {
    notes: ownText,
    photoUrl: await addPhoto(),
  });
  const entry = await createEntry(member, {
    title: ownText,
    counters: [{ name: ownText }],
    yarns: [buildProjectYarn({ stashYarnId: yarn.id, yardsNeeded: 10 })],
  });
  await getBody(
    member.post(`/notebook/${entry.id}/notes`, {
      body: ownText,
      photoUrl: await addPhoto(),
    }),
  );
  const pattern = await getBody(uploadPattern(member, undefined, ownText));
  await getBody(
    member.patch(`/readings/${pattern.id}?entryId=${entry.id}`, {
      savedMarks: [buildMark(ownText)],
    }),
  );
  const project = await publishProject(member, {
    notebookEntryId: entry.id,
    yarns: [buildProjectYarn({ stashYarnId: yarn.id, yardsNeeded: 10 })],
    title: ownText,
    photoUrls: [await addPhoto(), await addPhoto()],
  });
  await getBody(member.put(`/projects/${otherProject.id}/like`));
  await getBody(
    member.post(`/projects/${otherProject.id}/comments`, { body: ownText }),
  );
  await getBody(other.put(`/projects/${project.id}/like`));
  await getBody(
    other.post(`/projects/${project.id}/comments`, { body: otherText }),
  );

  const video = await createVideo(server, member, ownText);
  mediaUrls.push(video.url);
  await buyProduct(other, 'tokens_50');
  await getBody(sendGift(other, video));
  await getBody(sendGift(member, await createVideo(server, other, otherText)));

  await sendDirectMessage(member, other, ownText);
  await sendDirectMessage(otherKal.member, member, otherText);

  const hostedKal = await getBody(
    member.post(
      '/kals',
      buildKalRequest(server, { coverUrl: await addPhoto() }),
    ),
  );
  await getBody(
    member.post(`/kals/${hostedKal.id}/steps`, {
      title: 'Cast on',
      notes: '',
      date: getDay(server, 0),
      targetPercent: 10,
      photoUrls: [await addPhoto()],
    }),
  );
  await getBody(other.post(`/kals/${hostedKal.id}/join`));
  await getBody(member.post(`${otherKal.path}/join`));
  await otherKal.postMilestone(member, 40, {
    note: ownText,
    photoUrl: await addPhoto(),
  });
  const milestone = await otherKal.postMilestone(other, 80, {
    note: otherText,
  });
  await getBody(
    member.put(`${otherKal.path}/milestones/${milestone.id}/cheer`),
  );
  await getBody(
    member.post(`${otherKal.path}/milestones/${milestone.id}/reveal`),
  );
  const step = await otherKal.addStep(-1);
  await getBody(member.put(`${otherKal.path}/steps/${step.id}/opened`));
  const { message } = await (
    await connectSocket(other)
  ).sendMessage({ kalId: otherKal.id, body: otherText });
  await getBody(member.post(`/messages/${message.id}/reveal`));
  await (
    await connectSocket(member)
  ).sendMessage({ kalId: otherKal.id, photoUrl: await addPhoto() });
  const closedKal = await createKal(server);
  await getBody(member.post(`${closedKal.path}/join`));
  await closedKal.postMilestone(member, 100);
  await getBody(closedKal.host.post(`${closedKal.path}/close`));
  await getBody(
    closedKal.host.post(`${closedKal.path}/draws`, { prize: 'A skein' }),
  );
  const formerKal = await createKal(server);
  await getBody(member.post(`${formerKal.path}/join`));
  await getBody(
    formerKal.host.delete(`${formerKal.path}/members/${member.id}`),
  );

  await getBody(member.put(`/follows/${other.id}`));
  await getBody(other.put(`/follows/${member.id}`));
  await getBody(member.put(`/blocks/${formerKal.member.id}`));
  await getBody(formerKal.host.put(`/blocks/${member.id}`));
  await getBody(postReport(member, 'project', otherProject, { note: ownText }));
  const report = await getBody(
    postReport(other, 'project', project, { note: otherText }),
  );
  const action = await getBody(postDecision(member, report, 'dismiss'));
  await getBody(postUndo(member, action));

  await server.runJobs();
  await getBody(
    member.patch('/notifications/settings', {
      category: 'likes',
      enabled: false,
    }),
  );

  return {
    member,
    email,
    pushToken,
    ownText,
    mediaUrls,
    project,
    hostedKal,
    other,
    otherText,
    otherProject,
    otherKal,
    blocker: formerKal.host,
  };
}
