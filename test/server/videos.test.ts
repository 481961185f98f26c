import { expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { uploadPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { createVideo } from '../support/video-fixtures.ts';

const server = await startTestServer();

async function createScenario() {
  const [maker, viewer] = await server.createUsers(2);
  const video = await createVideo(server, maker);
  return { maker, viewer, video, path: `/videos/${video.id}` };
}

const listIds = async (user, query = '') =>
  (await getBody(user.get(`/videos?${query}`))).items.map(video => video.id);

test('the list pages from the newest video', async () => {
  const { maker, viewer, video } = await createScenario();
  await server.advanceClock(1);
  const newerVideo = await createVideo(server, maker);
  const firstPage = await getBody(viewer.get('/videos?limit=1'));
  expect(firstPage.items).toMatchObject([{ id: newerVideo.id }]);
  expect(
    await listIds(viewer, `limit=1&cursor=${firstPage.nextCursor}`),
  ).toEqual([video.id]);
});

test('ownerId lists only that member’s videos', async () => {
  const { maker, viewer, video } = await createScenario();
  await createVideo(server, viewer);
  expect(await listIds(viewer, `ownerId=${maker.id}`)).toEqual([video.id]);
});

test.each([
  ['maker', 'viewer'],
  ['viewer', 'maker'],
])('a video is hidden once the %s blocks the %s', async (blocker, blocked) => {
  const scenario = await createScenario();
  await getBody(scenario[blocker].put(`/blocks/${scenario[blocked].id}`));
  expect(await listIds(scenario.viewer)).not.toContain(scenario.video.id);
  expect((await scenario.viewer.get(scenario.path)).status).toBe(404);
});

test('a video counts its likes and comments', async () => {
  const { viewer, path } = await createScenario();
  await getBody(viewer.put(`${path}/like`));
  await getBody(viewer.post(`${path}/comments`, { body: 'So even!' }));
  expect(await getBody(viewer.get(path))).toMatchObject({
    liked: true,
    likeCount: 1,
    commentCount: 1,
  });
});

test('a video answers the two-byte range that iOS asks for first', async () => {
  const { video } = await createScenario();
  const response = await fetch(video.url, { headers: { range: 'bytes=0-1' } });
  expect(response.status).toBe(206);
  expect(response.headers.get('content-type')).toBe('video/mp4');
  expect((await response.arrayBuffer()).byteLength).toBe(2);
});

test('a photo cannot be published as a video', async () => {
  const maker = await server.createUser();
  const { url } = await uploadPhoto(maker);
  expect((await maker.post('/videos', { url })).body.fields).toHaveProperty(
    'url',
  );
});

test('only its maker can delete a video', async () => {
  const { viewer, path } = await createScenario();
  expect((await viewer.delete(path)).status).toBe(403);
});

test('deleting a video removes its record and its files', async () => {
  const { maker, video, path } = await createScenario();
  await getBody(maker.delete(path));
  await server.runSweeps();
  const responses = await Promise.all(
    [path, video.url, video.thumbUrl].map(url => maker.get(url)),
  );
  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
});
