import { beforeEach, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const maker = await server.createUser();
const olderProject = await publishProject(maker, { title: 'Older' });
const newerProject = await publishProject(maker, { title: 'Newer' });
let visitor;

beforeEach(async () => {
  visitor = await server.createUser();
  await visitor.put(`/projects/${newerProject.id}/like`);
  await visitor.post('/dev/clock', { advanceSeconds: 1 });
  await visitor.put(`/projects/${olderProject.id}/like`);
});

async function listTitles(user, query = '') {
  const { items } = await getBody(user.get(`/me/liked-projects${query}`));
  return items.map(project => project.title);
}

test('the most recently liked project comes first', async () => {
  expect(await listTitles(visitor)).toEqual(['Older', 'Newer']);
});

test('the cursor continues after the last like', async () => {
  const { nextCursor } = await getBody(
    visitor.get('/me/liked-projects?limit=1'),
  );

  expect(await listTitles(visitor, `?cursor=${nextCursor}`)).toEqual(['Newer']);
});

test('another user’s likes are not listed', async () => {
  expect(await listTitles(maker)).toEqual([]);
});

test('a block hides the maker’s projects', async () => {
  await maker.put(`/blocks/${visitor.id}`);

  expect(await listTitles(visitor)).toEqual([]);
});
