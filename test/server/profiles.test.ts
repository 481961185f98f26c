import { userProfileSchema } from '@woolgather/domain/users/records';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { projects } from '../../server/src/projects/projects.table.ts';
import { getBody } from '../support/api-client.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const viewer = await server.createUser();

test('a profile is found in any letter case and holds only the public fields', async () => {
  await server.createUser({ username: 'YarnFox' });
  const profile = await getBody(viewer.get('/users/yARNfOX'));
  expect(userProfileSchema.validate(profile).error).toBeUndefined();
});

test('others see a new bio and avatar', async () => {
  const user = await server.createUser();
  const changes = {
    bio: 'Socks, mostly',
    avatarUrl: (await uploadPhoto(user)).url,
  };
  await user.patch('/me', changes);
  expect((await viewer.get(`/users/${user.username}`)).body).toMatchObject(
    changes,
  );
});

test('removing the avatar keeps the bio', async () => {
  const user = await server.createUser();
  await user.patch('/me', {
    bio: 'Socks',
    avatarUrl: (await uploadPhoto(user)).url,
  });
  expect((await user.patch('/me', { avatarUrl: null })).body).toMatchObject({
    bio: 'Socks',
    avatarUrl: null,
  });
});

test('another user’s upload is refused as an avatar', async () => {
  const { url } = await uploadPhoto(await server.createUser());
  expect(
    (await viewer.patch('/me', { avatarUrl: url })).body.fields,
  ).toHaveProperty('avatarUrl');
});

test('the role and Premium cannot be set', async () => {
  const response = await viewer.patch('/me', {
    role: 'moderator',
    premiumUntil: '2999-01-01',
  });
  expect(response.body).toMatchObject({ role: 'member', premium: false });
});

test('the project count leaves out what the viewer cannot see', async () => {
  const user = await server.createUser();
  await publishProject(user);
  const { id } = await publishProject(user);
  await server.database
    .update(projects)
    .set({ status: 'hidden' })
    .where(eq(projects.id, id));
  expect((await viewer.get(`/users/${user.username}`)).body.projectCount).toBe(
    1,
  );
  expect((await user.get(`/users/${user.username}`)).body.projectCount).toBe(2);
});

test('a block hides both profiles', async () => {
  const user = await server.createUser();
  await user.put(`/blocks/${viewer.id}`);
  expect((await viewer.get(`/users/${user.username}`)).status).toBe(404);
  expect((await user.get(`/users/${viewer.username}`)).status).toBe(404);
});

test.each(['nobody', '%00', '%25'])(
  'the username %s is not found',
  async username => {
    expect((await viewer.get(`/users/${username}`)).status).toBe(404);
  },
);

test('an author beside a project has the avatar’s thumbnail', async () => {
  const user = await server.createUser();
  const { url, thumbUrl } = await uploadPhoto(user);
  await user.patch('/me', { avatarUrl: url });
  expect((await publishProject(user)).owner.avatarUrl).toBe(thumbUrl);
});

test('a bio cannot push the profile off screen', async () => {
  const user = await server.createUser();
  const saveBio = async bio => (await user.patch('/me', { bio })).body;
  expect((await saveBio(`Hi${'\n'.repeat(200)}there`)).bio).toBe('Hi\n\nthere');
  expect((await saveBio('.\n'.repeat(100))).fields).toEqual({
    bio: 'Use at most 8 lines',
  });
});
