import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { postDecision, reportTarget } from '../support/moderation-fixtures.ts';
import {
  buildProjectYarn,
  publishProject,
  uploadPhoto,
} from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const subscriber = await server.createUser({ premium: true });
const moderator = await server.createUser({ moderator: true });
const reporters = await server.createUsers(3);

async function savePattern() {
  const owner = await server.createUser();
  const { id } = await publishProject(owner, { patternNotes: 'Cast on 56.' });
  const download = await getBody(subscriber.get(`/saved-patterns/${id}`));
  return { id, owner, ...download };
}

async function getStatus({ id, owner }) {
  const patterns = [{ projectId: id, ownerId: owner.id }];
  const { items } = await getBody(
    subscriber.post('/saved-patterns/check', { patterns }),
  );
  return items[0];
}

async function moderateProject(pattern, action) {
  const report = await reportTarget([reporters[0]], 'project', pattern);
  await getBody(postDecision(moderator, report, action));
}

describe('downloading', () => {
  test('gives the notes, yarns and photos', async () => {
    expect((await savePattern()).project).toMatchObject({
      patternNotes: 'Cast on 56.',
      yarns: [buildProjectYarn()],
      photos: [{ url: expect.stringContaining('/media/') }],
    });
  });

  test('needs Premium', async () => {
    const { id, owner } = await savePattern();
    expect((await owner.get(`/saved-patterns/${id}`)).body.code).toBe(
      'premium_required',
    );
  });

  test('answers 404 across a block', async () => {
    const { id, owner } = await savePattern();
    await owner.put(`/blocks/${subscriber.id}`);
    expect((await subscriber.get(`/saved-patterns/${id}`)).status).toBe(404);
  });
});

describe('the revision', () => {
  test.each([
    ['notes', () => ({ patternNotes: 'Cast on 64.' })],
    ['yarns', () => ({ yarns: [buildProjectYarn({ fiber: { silk: 100 } })] })],
    [
      'photos',
      async owner => ({ photoUrls: [(await uploadPhoto(owner)).url] }),
    ],
  ])('changes with the %s', async (_name, buildChanges) => {
    const pattern = await savePattern();
    await getBody(
      pattern.owner.patch(
        `/projects/${pattern.id}`,
        await buildChanges(pattern.owner),
      ),
    );
    expect((await getStatus(pattern)).revision).not.toBeOneOf([
      pattern.revision,
      null,
    ]);
  });

  test('ignores likes and comments', async () => {
    const pattern = await savePattern();
    await getBody(subscriber.put(`/projects/${pattern.id}/like`));
    await getBody(
      subscriber.post(`/projects/${pattern.id}/comments`, { body: 'Lovely' }),
    );
    expect((await getStatus(pattern)).revision).toBe(pattern.revision);
  });
});

describe('a copy stays', () => {
  test.each([
    [
      'the project is deleted',
      ({ id, owner }) => owner.delete(`/projects/${id}`),
    ],
    [
      'the maker’s account is deleted',
      ({ owner }) => owner.delete('/me', { password: owner.password }),
    ],
    [
      'three reports hide the project',
      pattern => reportTarget(reporters, 'project', pattern),
    ],
  ])('when %s', async (_name, makeUnavailable) => {
    const pattern = await savePattern();
    await makeUnavailable(pattern);
    expect(await getStatus(pattern)).toMatchObject({
      revision: null,
      revoked: false,
    });
  });
});

describe.each([
  [
    'a moderator hides the project',
    pattern => moderateProject(pattern, 'hide'),
  ],
  [
    'a moderator suspends the maker for it',
    pattern => moderateProject(pattern, 'suspend'),
  ],
])('when %s', (_name, revokePattern) => {
  test('the copy is revoked', async () => {
    const pattern = await savePattern();
    await revokePattern(pattern);
    expect((await getStatus(pattern)).revoked).toBe(true);
  });

  test('deleting the project does not undo that', async () => {
    const pattern = await savePattern();
    await revokePattern(pattern);
    await pattern.owner.delete(`/projects/${pattern.id}`);
    expect((await getStatus(pattern)).revoked).toBe(true);
  });
});

test.each([
  [
    'the maker blocks the subscriber',
    ({ owner }) => owner.put(`/blocks/${subscriber.id}`),
  ],
  [
    'the subscriber blocks the maker',
    ({ owner }) => subscriber.put(`/blocks/${owner.id}`),
  ],
])('the copy is hidden, not revoked, when %s', async (_name, blockUser) => {
  const pattern = await savePattern();
  await blockUser(pattern);
  expect(await getStatus(pattern)).toMatchObject({
    hidden: true,
    revoked: false,
  });
});

test('a check of more than 500 patterns names the limit', async () => {
  const patterns = Array(501).fill({
    projectId: randomUUID(),
    ownerId: randomUUID(),
  });
  expect(
    (await subscriber.post('/saved-patterns/check', { patterns })).body.fields,
  ).toEqual({ patterns: 'Check at most 500 patterns at a time' });
});
