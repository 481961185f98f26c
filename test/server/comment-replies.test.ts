import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();

/** A project with one visitor's question. */
async function askQuestion() {
  const [maker, asker, visitor] = await server.createUsers(3);
  const project = await publishProject(maker);
  const path = `/projects/${project.id}/comments`;
  const question = await getBody(asker.post(path, { body: 'Which cast-on?' }));
  return {
    maker,
    asker,
    visitor,
    project,
    question,
    postComment: (user, body) => getBody(user.post(path, { body })),
    postReply: (user, body, replyToId = question.id) =>
      getBody(user.post(path, { body, replyToId })),
    getNewestComment: async user => (await getBody(user.get(path))).items[0],
  };
}

async function listNotifications(user) {
  return (await getBody(user.get('/notifications'))).items;
}

describe('a reply', () => {
  test('quotes the comment that it answers', async () => {
    const { maker, visitor, question, postReply, getNewestComment } =
      await askQuestion();
    await postReply(maker, 'Tubular');

    expect((await getNewestComment(visitor)).replyTo).toMatchObject({
      id: question.id,
      body: 'Which cast-on?',
    });
  });

  test('notifies the asker once, although it also mentions them', async () => {
    const { maker, asker, project, postReply } = await askQuestion();
    await postReply(maker, `@${asker.username} Tubular`);

    expect(await listNotifications(asker)).toMatchObject([
      {
        body: `${maker.username} replied to you: @${asker.username} Tubular`,
        path: `projects/${project.id}/comments`,
      },
    ]);
  });

  test('has no quote for a viewer who has blocked the asker', async () => {
    const { maker, asker, visitor, postReply, getNewestComment } =
      await askQuestion();
    await postReply(maker, 'Tubular');
    await visitor.put(`/blocks/${asker.id}`);

    expect(await getNewestComment(visitor)).toMatchObject({
      body: 'Tubular',
      replyTo: null,
    });
  });

  test('outlives the comment that it answers', async () => {
    const { maker, asker, question, postReply, getNewestComment } =
      await askQuestion();
    await postReply(maker, 'Tubular');
    await asker.delete(`/comments/${question.id}`);

    expect(await getNewestComment(asker)).toMatchObject({
      body: 'Tubular',
      replyTo: null,
    });
  });

  test('cannot quote a comment on another project', async () => {
    const [{ visitor, postReply }, { question }] = await Promise.all([
      askQuestion(),
      askQuestion(),
    ]);

    expect(
      (await postReply(visitor, 'Tubular', question.id)).replyTo,
    ).toBeNull();
  });

  test('once deleted, is taken off the asker’s open app', async () => {
    const { maker, asker, postReply } = await askQuestion();
    const reply = await postReply(maker, 'Tubular');
    const socket = await connectSocket(asker);
    await maker.delete(`/comments/${reply.id}`);
    await server.runJobs();

    expect(await socket.waitForEvent('notifications:changed')).toMatchObject({
      type: 'retracted',
      key: `reply:${reply.id}`,
    });
    socket.close();
  });
});

describe('a mention', () => {
  test('notifies that member, in any letter case', async () => {
    const { asker, visitor, postComment } = await askQuestion();
    await postComment(asker, `Look, @${visitor.username.toUpperCase()}`);

    expect(await listNotifications(visitor)).toMatchObject([
      { kind: 'mention', title: 'Harbor hat' },
    ]);
  });

  test('is hidden from a member whom the maker then blocks', async () => {
    const { maker, asker, visitor, postComment } = await askQuestion();
    await postComment(asker, `Look, @${visitor.username}`);
    await maker.put(`/blocks/${visitor.id}`);

    expect(await listNotifications(visitor)).toEqual([]);
  });
});

describe('a shared link', () => {
  test('its page leads a guest into the app', async () => {
    const id = randomUUID();
    const { body } = await server.guest.get(`/open/projects/${id}/comments`);

    expect(body).toContain(`href="woolgather://projects/${id}/comments"`);
  });

  test('its page is the same for a project that exists and one that does not', async () => {
    const { project } = await askQuestion();
    const readPage = async id =>
      (await server.guest.get(`/open/projects/${id}`)).body.replace(id, '');

    expect(await readPage(project.id)).toBe(await readPage(randomUUID()));
  });

  test('a path with markup is refused', async () => {
    const { status } = await server.guest.get(
      `/open/users/${encodeURIComponent('"><b>')}`,
    );
    expect(status).toBe(404);
  });

  test('iOS is told that the app opens it', async () => {
    const { body } = await server.guest.get(
      '/.well-known/apple-app-site-association',
    );
    expect(body.applinks.details).toEqual([
      {
        appIDs: ['LOCALTEAM1.com.woolgather.app'],
        components: [{ '/': '/open/*' }],
      },
    ]);
  });

  test('Android is told that the app opens it', async () => {
    const { body } = await server.guest.get('/.well-known/assetlinks.json');
    expect(body).toMatchObject([
      {
        target: {
          package_name: 'com.woolgather.app',
          sha256_cert_fingerprints: [expect.any(String)],
        },
      },
    ]);
  });
});
