import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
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
