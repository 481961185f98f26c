import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

/** A user whose stash holds two skeins of 200 yd. */
async function createOwner() {
  const user = await server.createUser();
  const { id } = await createStashYarn(user);
  return {
    user,
    yarnPath: `/stash/${id}`,
    getSkeins: async () => (await getBody(user.get(`/stash/${id}`))).skeins,
    buildUsage: (...lengths) => ({
      deductFromStash: true,
      yarns: lengths.map(yardsNeeded =>
        buildProjectYarn({ stashYarnId: id, yardsNeeded }),
      ),
    }),
  };
}

test.each([
  [[350], 0.25],
  [[100, 200], 0.5],
  [[400], 0],
  [[900], 0],
])('publishing with %j yd leaves %d skeins', async (lengths, expected) => {
  const { user, buildUsage, getSkeins } = await createOwner();
  await publishProject(user, buildUsage(...lengths));
  expect(await getSkeins()).toBe(expected);
});

test('nothing is deducted unless the request asks', async () => {
  const { user, buildUsage, getSkeins } = await createOwner();
  await publishProject(user, { yarns: buildUsage(100).yarns });
  expect(await getSkeins()).toBe(2);
});

test('simultaneous retries of one publish deduct once', async () => {
  const { user, buildUsage, getSkeins } = await createOwner();
  const project = { id: randomUUID(), ...buildUsage(100) };
  await Promise.all([1, 2, 3].map(() => publishProject(user, project)));
  expect(await getSkeins()).toBe(1.5);
});

test('another user’s publish cannot deduct', async () => {
  const { buildUsage, getSkeins } = await createOwner();
  await publishProject(await server.createUser(), buildUsage(100));
  expect(await getSkeins()).toBe(2);
});

test('changing and deleting the yarn leaves the project as it was', async () => {
  const { user, yarnPath, buildUsage } = await createOwner();
  const project = await publishProject(user, buildUsage(100));
  await getBody(user.patch(yarnPath, { colorHex: '#000000', weight: 'lace' }));
  await getBody(user.delete(yarnPath));
  expect(await getBody(user.get(`/projects/${project.id}`))).toEqual(project);
});

test.each([
  [350, 100, 1.5],
  [100, 300, 0.5],
  [900, 100, 1.5],
  [900, 500, 0],
])(
  'correcting a publish from %d yd to %d leaves %d skeins',
  async (firstYards, secondYards, expected) => {
    const { user, buildUsage, getSkeins } = await createOwner();
    const { id } = await publishProject(user, buildUsage(firstYards));
    const correction = { ...buildUsage(secondYards), stashDeducted: true };
    await Promise.all(
      [1, 2].map(() => getBody(user.patch(`/projects/${id}`, correction))),
    );
    expect(await getSkeins()).toBe(expected);
  },
);

test('an edit as release 1.0.0 sends it leaves the stash as it is', async () => {
  const { user, buildUsage, getSkeins } = await createOwner();
  const { id } = await publishProject(user, buildUsage(100));
  await getBody(user.patch(`/projects/${id}`, buildUsage(300)));
  expect(await getSkeins()).toBe(1.5);
});

describe('withdrawing a publish', () => {
  test('deletes the project and returns only what it took', async () => {
    const { user, buildUsage, getSkeins } = await createOwner();
    const { id } = await publishProject(user, buildUsage(900));
    await Promise.all(
      [1, 2].map(() => getBody(user.post(`/projects/${id}/withdraw`))),
    );
    expect((await user.get(`/projects/${id}`)).status).toBe(404);
    expect(await getSkeins()).toBe(2);
  });

  test('stops a request that arrives afterwards', async () => {
    const { user, buildUsage, getSkeins } = await createOwner();
    const id = randomUUID();
    await getBody(user.post(`/projects/${id}/withdraw`));
    await expect(
      publishProject(user, { id, ...buildUsage(100) }),
    ).rejects.toThrow('404');
    expect(await getSkeins()).toBe(2);
  });

  test('costs nothing of the hourly limit, whether or not the publish arrived', async () => {
    const user = await server.createUser();
    const [{ id }] = await Promise.all(
      Array.from({ length: RATE_LIMITS.publishes.maxCount }, () =>
        publishProject(user),
      ),
    );
    await getBody(user.post(`/projects/${randomUUID()}/withdraw`));
    await getBody(user.post(`/projects/${id}/withdraw`));

    await publishProject(user);

    await expect(publishProject(user)).rejects.toThrow('429');
  });

  test('of another user leaves their project', async () => {
    const [maker, stranger] = await server.createUsers(2);
    const { id } = await publishProject(maker);
    await stranger.post(`/projects/${id}/withdraw`);
    expect((await maker.get(`/projects/${id}`)).status).toBe(200);
  });
});

describe('adding skeins', () => {
  async function createAdder() {
    const owner = await createOwner();
    return {
      ...owner,
      addSkeins: (id, fields, user = owner.user) =>
        user.put(`${owner.yarnPath}/additions/${id}`, {
          yardsPerSkein: 200,
          ...fields,
        }),
    };
  }

  test('counts simultaneous retries once, notes included', async () => {
    const { addSkeins } = await createAdder();
    const id = randomUUID();
    const responses = await Promise.all(
      [1, 2, 3].map(() => addSkeins(id, { skeins: 2, notes: 'From the fair' })),
    );
    for (const { body } of responses) {
      expect(body).toMatchObject({ skeins: 4, notes: 'From the fair' });
    }
  });

  test('adds up across phones, whatever the size of the skeins', async () => {
    const { addSkeins, getSkeins } = await createAdder();
    await Promise.all([
      addSkeins(randomUUID(), { skeins: 2 }),
      addSkeins(randomUUID(), { skeins: 1, yardsPerSkein: 100 }),
    ]);
    expect(await getSkeins()).toBe(4.5);
  });

  test.each([
    [3, 5],
    [0, 2],
  ])('corrected to %d leaves %d', async (skeins, expected) => {
    const { addSkeins, getSkeins } = await createAdder();
    const id = randomUUID();
    await addSkeins(id, { skeins: 2 });
    await addSkeins(id, { skeins });
    expect(await getSkeins()).toBe(expected);
  });

  test('is refused past the limit', async () => {
    const { addSkeins } = await createAdder();
    const { body } = await addSkeins(randomUUID(), { skeins: 998 });
    expect(body.fields).toEqual({
      skeins: 'One yarn holds at most 999 skeins',
    });
  });

  test('to another user’s yarn answers 404', async () => {
    const { addSkeins } = await createAdder();
    const stranger = await server.createUser();
    expect(
      (await addSkeins(randomUUID(), { skeins: 1 }, stranger)).status,
    ).toBe(404);
  });
});
