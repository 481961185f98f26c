import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { comments } from '../../server/src/engagement/engagement.table.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import { getBody } from '../support/api-client.ts';
import { sendDirectMessage } from '../support/conversation-fixtures.ts';
import { createNotificationFixtures } from '../support/notification-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer({ settings: { logLevel: 'error' } });
const { createRecipient, listActivity, listPushes } =
  createNotificationFixtures(server);

async function createScenario(ownerOptions = {}) {
  const owner = await createRecipient(ownerOptions);
  const actor = await server.createUser();
  const project = await publishProject(owner, { title: 'Harbor yoke' });
  const projectPath = `/projects/${project.id}`;
  return {
    owner,
    actor,
    project,
    projectPath,
    addLike: () => getBody(actor.put(`${projectPath}/like`)),
    addComment: (body = 'Lovely') =>
      getBody(actor.post(`${projectPath}/comments`, { body })),
  };
}

async function advanceMinutes(minutes, ...users) {
  await server.advanceClock(minutes * 60, ...users);
  await server.runSweeps();
}

async function markAllRead(user) {
  const [newest] = await listActivity(user);
  await getBody(user.put('/notifications/read', { through: newest.createdAt }));
}

describe('Activity', () => {
  test('lists likes and comments, newest first, each linking to its project', async () => {
    const { owner, actor, project, addLike, addComment } =
      await createScenario();
    await addLike();
    await addComment('Which\nneedles?');
    const common = {
      title: 'Harbor yoke',
      path: `projects/${project.id}`,
      read: false,
    };
    expect(await listActivity(owner)).toMatchObject([
      {
        ...common,
        body: `${actor.username} commented: Which needles?`,
        path: `${common.path}/comments`,
      },
      { ...common, body: `${actor.username} liked your project` },
    ]);
  });

  test('tells an open socket', async () => {
    const { owner, addLike } = await createScenario();
    const socket = await connectSocket(owner);
    await addLike();
    const [{ key }] = await listActivity(owner);
    expect(await socket.waitForEvent('notifications:changed')).toEqual({
      type: 'added',
      key,
    });
  });

  test('groups a project’s likes into one entry and one push', async () => {
    const { owner, actor, projectPath, addLike } = await createScenario({
      premium: true,
    });
    for (const user of await server.createUsers(2)) {
      await getBody(user.put(`${projectPath}/like`));
      await server.runJobs();
    }
    await addLike();
    expect(await listActivity(owner)).toMatchObject([
      { body: `${actor.username} and 2 others liked your project` },
    ]);
    expect(await listPushes(owner)).toHaveLength(1);
  });

  test('a further like makes a read entry unread, until it is removed', async () => {
    const { owner, actor, projectPath, addLike } = await createScenario();
    await getBody((await server.createUser()).put(`${projectPath}/like`));
    await markAllRead(owner);
    const expected = await listActivity(owner);
    await addLike();
    expect(await listActivity(owner)).toMatchObject([{ read: false }]);
    await getBody(actor.delete(`${projectPath}/like`));
    expect(await listActivity(owner)).toEqual(expected);
  });

  test('leaves out a member’s own actions', async () => {
    const { owner, projectPath } = await createScenario();
    await getBody(owner.put(`${projectPath}/like`));
    expect(await listActivity(owner)).toEqual([]);
  });

  test('marking as read spares what arrived later', async () => {
    const { owner, addLike, addComment } = await createScenario();
    await addLike();
    const [seen] = await listActivity(owner);
    await addComment();
    await owner.put('/notifications/read', { through: seen.createdAt });
    expect((await owner.get('/notifications/unread-count')).body).toEqual({
      unreadCount: 1,
    });
  });

  test.each(['yesterday', '0000-01-01T00:00:00Z', '+275760-09-13T00:00:00Z'])(
    'a read mark of %s is refused',
    async through => {
      const user = await server.createUser();
      expect((await user.put('/notifications/read', { through })).status).toBe(
        400,
      );
    },
  );

  test('an entry is removed after 90 days', async () => {
    const { owner, addLike } = await createScenario();
    await addLike();
    await advanceMinutes(90 * 24 * 60, owner);
    expect(await listActivity(owner)).toEqual([]);
  });
});

describe('priority pushes', () => {
  test('a Premium member is told at once', async () => {
    const { owner, project, addLike } = await createScenario({ premium: true });
    await addLike();
    expect(await listPushes(owner)).toMatchObject([
      {
        priority: 'high',
        data: { kind: 'like', path: `projects/${project.id}` },
      },
    ]);
  });

  test('liking again after an unlike repeats nothing', async () => {
    const { owner, actor, projectPath, addLike } = await createScenario({
      premium: true,
    });
    await addLike();
    await server.runJobs();
    await actor.delete(`${projectPath}/like`);
    await addLike();
    expect(await listPushes(owner)).toHaveLength(1);
    expect(await listActivity(owner)).toHaveLength(1);
  });

  test('a category that is switched off reaches only Activity', async () => {
    const { owner, addLike, addComment } = await createScenario({
      premium: true,
    });
    await owner.patch('/notifications/settings', {
      category: 'likes',
      enabled: false,
    });
    await addLike();
    await addComment();
    expect(await listPushes(owner)).toMatchObject([
      { data: { kind: 'comment' } },
    ]);
    expect(await listActivity(owner)).toHaveLength(2);
  });

  test('a push that the service refused is sent again', async () => {
    const { owner, addLike } = await createScenario({ premium: true });
    vi.spyOn(server.outbox, 'sendPush').mockRejectedValueOnce(
      new Error('Service unavailable'),
    );
    await addLike();
    expect(await listPushes(owner)).toEqual([]);
    await advanceMinutes(5);
    expect(await listPushes(owner)).toMatchObject([{ priority: 'high' }]);
  });

  test('signing out stops pushes to that device', async () => {
    const { owner, addLike } = await createScenario({ premium: true });
    await owner.post('/auth/logout', { refreshToken: owner.refreshToken });
    await addLike();
    expect(await listPushes(owner)).toEqual([]);
  });

  test('a lapsed member returns to the digest', async () => {
    const { owner, addLike } = await createScenario({ premium: true });
    await updateUser(server.database, owner.id, {
      premiumUntil: server.clock.now(),
    });
    await addLike();
    await advanceMinutes(15);
    expect(await listPushes(owner)).toMatchObject([
      { priority: 'normal', data: { kind: 'like' } },
    ]);
  });
});

describe('digests', () => {
  test('one push covers the 15 minutes after the first event', async () => {
    const { owner, actor, addLike, addComment } = await createScenario();
    await addLike();
    await advanceMinutes(14, actor);
    await addComment();
    expect(await listPushes(owner)).toEqual([]);

    await advanceMinutes(1);
    const expected = [
      {
        title: '2 updates for you',
        priority: 'normal',
        data: { path: 'activity' },
      },
    ];
    expect(await listPushes(owner)).toMatchObject(expected);
    await advanceMinutes(15);
    expect(await listPushes(owner)).toMatchObject(expected);
  });

  test.each([
    ['was read', ({ owner }) => markAllRead(owner)],
    [
      'was deleted',
      ({ actor, comment }) => actor.delete(`/comments/${comment.id}`),
    ],
    [
      'was hidden',
      ({ comment }) =>
        server.database
          .update(comments)
          .set({ hidden: true })
          .where(eq(comments.id, comment.id)),
    ],
    ['lost its project', ({ owner, projectPath }) => owner.delete(projectPath)],
    [
      'has a blocked author',
      ({ owner, actor }) => owner.put(`/blocks/${actor.id}`),
    ],
    [
      'has a suspended author',
      ({ actor }) => updateUser(server.database, actor.id, { suspended: true }),
    ],
  ])(
    'a comment that meanwhile %s is dropped',
    async (_description, applyChange) => {
      const scenario = await createScenario();
      await applyChange({ ...scenario, comment: await scenario.addComment() });
      await advanceMinutes(15);
      expect(await listPushes(scenario.owner)).toEqual([]);
    },
  );

  test('a like that was removed is dropped', async () => {
    const { owner, actor, projectPath, addLike } = await createScenario();
    await addLike();
    await actor.delete(`${projectPath}/like`);
    await advanceMinutes(15);
    expect(await listPushes(owner)).toEqual([]);
  });
});

describe('direct messages', () => {
  test('are pushed at once without Premium', async () => {
    const [sender, recipient] = [
      await server.createUser(),
      await createRecipient(),
    ];
    const { threadId } = await sendDirectMessage(
      sender,
      recipient,
      'Cast on tonight?',
    );
    expect(await listPushes(recipient)).toMatchObject([
      {
        title: sender.username,
        body: 'Cast on tonight?',
        priority: 'high',
        data: { path: `messages/${threadId}` },
      },
    ]);
  });

  test.each([
    [
      'read',
      ({ recipient, threadId }) =>
        recipient.put(`/threads/${threadId}/read`, { sequence: 1 }),
    ],
    [
      'muted',
      ({ recipient, threadId }) =>
        recipient.put(`/threads/${threadId}/mute`, { muted: true }),
    ],
    [
      'switched off',
      ({ recipient }) =>
        recipient.patch('/notifications/settings', {
          category: 'messages',
          enabled: false,
        }),
    ],
    ['deleted', ({ sender, id }) => sender.delete(`/messages/${id}`)],
    [
      'blocked',
      ({ recipient, sender }) => recipient.put(`/blocks/${sender.id}`),
    ],
  ])('are not pushed once %s', async (_description, applyChange) => {
    const [sender, recipient] = [
      await server.createUser(),
      await createRecipient(),
    ];
    const message = await sendDirectMessage(sender, recipient, 'Hi');
    await applyChange({ ...message, sender, recipient });
    expect(await listPushes(recipient)).toEqual([]);
  });
});
