import { randomUUID } from 'node:crypto';
import { commentSchema } from '@woolgather/domain/engagement/records';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  comments,
  likes,
} from '../../server/src/engagement/engagement.table.ts';
import { projects } from '../../server/src/projects/projects.table.ts';
import { getBody } from '../support/api-client.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const bystander = await server.createUser();
let maker, visitor, project, path;

beforeEach(async () => {
  [maker, visitor] = await server.createUsers(2);
  project = await publishProject(maker);
  path = `/projects/${project.id}`;
});

function postComment(user, fields = {}) {
  return user.post(`${path}/comments`, { body: 'Lovely cables', ...fields });
}

async function countRows() {
  return {
    likeCount: await server.database.$count(
      likes,
      eq(likes.targetId, project.id),
    ),
    commentCount: await server.database.$count(
      comments,
      eq(comments.targetId, project.id),
    ),
  };
}

async function getStoredProject() {
  const [row] = await server.database
    .select()
    .from(projects)
    .where(eq(projects.id, project.id));
  return row;
}

async function purgeUser(user) {
  await getBody(user.delete('/me', { password: user.password }));
  await server.runSweeps();
}

describe('likes', () => {
  test('a repeated like counts once', async () => {
    await visitor.put(`${path}/like`);
    expect((await visitor.put(`${path}/like`)).body).toEqual({
      liked: true,
      likeCount: 1,
    });
  });

  test('liked is the viewer’s own state', async () => {
    await visitor.put(`${path}/like`);
    expect((await visitor.get(path)).body).toMatchObject({
      liked: true,
      likeCount: 1,
    });
    expect((await bystander.get(path)).body).toMatchObject({
      liked: false,
      likeCount: 1,
    });
  });

  test('removing a like leaves those of others', async () => {
    await visitor.put(`${path}/like`);
    expect((await bystander.delete(`${path}/like`)).body).toEqual({
      liked: false,
      likeCount: 1,
    });
  });

  test('removing a like takes back its bonus', async () => {
    await visitor.put(`${path}/like`);
    await visitor.delete(`${path}/like`);
    expect((await maker.get(path)).body).toEqual(project);
  });
});

describe('comments', () => {
  test('a new comment is the documented record', async () => {
    expect(
      commentSchema.validate(await getBody(postComment(visitor))).error,
    ).toBeUndefined();
  });

  test('pages newest first', async () => {
    for (const body of ['First', 'Second', 'Third']) {
      await postComment(visitor, { body });
    }
    const first = await getBody(maker.get(`${path}/comments?limit=2`));
    const second = await getBody(
      maker.get(`${path}/comments?cursor=${first.nextCursor}`),
    );
    expect([...first.items, ...second.items].map(item => item.body)).toEqual([
      'Third',
      'Second',
      'First',
    ]);
  });

  test('simultaneous retries make one comment', async () => {
    const id = randomUUID();
    await Promise.all(
      [1, 2, 3, 4].map(() => getBody(postComment(visitor, { id }))),
    );
    expect((await getStoredProject()).commentCount).toBe(1);
  });

  test('the 31st in a minute is refused', async () => {
    await Promise.all(
      Array.from({ length: 30 }, () => getBody(postComment(visitor))),
    );
    expect((await postComment(visitor)).status).toBe(429);
  });

  test.each([
    ['its author', () => visitor, 204, 0],
    ['the maker', () => maker, 204, 0],
    ['anyone else', () => bystander, 403, 1],
  ])(
    'deletion by %s',
    async (_role, getUser, expectedStatus, expectedCount) => {
      const { id } = await getBody(postComment(visitor));
      expect((await getUser().delete(`/comments/${id}`)).status).toBe(
        expectedStatus,
      );
      expect((await getStoredProject()).commentCount).toBe(expectedCount);
    },
  );

  test('a block removes a comment from the list and the count', async () => {
    await postComment(visitor);
    await visitor.put(`/blocks/${bystander.id}`);
    expect((await bystander.get(`${path}/comments`)).body.items).toEqual([]);
    expect((await bystander.get(path)).body.commentCount).toBe(0);
  });

  test('only its author sees a hidden comment', async () => {
    const { id } = await getBody(postComment(visitor));
    await server.database
      .update(comments)
      .set({ hidden: true })
      .where(eq(comments.id, id));
    expect((await maker.get(`${path}/comments`)).body.items).toEqual([]);
    expect((await visitor.get(`${path}/comments`)).body.items).toMatchObject([
      { id, hidden: true },
    ]);
  });
});

describe('counters', () => {
  async function engageRepeatedly(user) {
    const [comment] = await Promise.all([
      postComment(user),
      postComment(user),
      user.put(`${path}/like`),
    ]);
    return Promise.all([
      user.delete(`/comments/${comment.body.id}`),
      user.delete(`/comments/${comment.body.id}`),
      user.delete(`${path}/like`),
      user.put(`${path}/like`),
    ]);
  }

  test('equal their rows after simultaneous changes', async () => {
    await Promise.all(
      [maker, visitor, bystander, visitor].map(engageRepeatedly),
    );
    expect(await getStoredProject()).toMatchObject({
      ...(await countRows()),
      commentCount: 4,
    });
  });

  test('a project deleted amid likes and comments leaves no rows', async () => {
    await engageRepeatedly(visitor);
    await Promise.all([
      engageRepeatedly(visitor),
      getBody(maker.delete(path)),
      engageRepeatedly(bystander),
    ]);
    expect(await countRows()).toEqual({ likeCount: 0, commentCount: 0 });
  });

  test('purging a user subtracts their likes and comments', async () => {
    await Promise.all([
      visitor.put(`${path}/like`),
      postComment(visitor),
      postComment(visitor),
      postComment(bystander),
    ]);
    await purgeUser(visitor);
    expect(await getStoredProject()).toMatchObject({
      likeCount: 0,
      commentCount: 1,
      engagementCount: 1,
    });
  });

  test('purging a maker removes what others left on their projects', async () => {
    await Promise.all([visitor.put(`${path}/like`), postComment(visitor)]);
    await purgeUser(maker);
    expect(await countRows()).toEqual({ likeCount: 0, commentCount: 0 });
  });
});
