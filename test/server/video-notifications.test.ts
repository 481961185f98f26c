import { expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { createNotificationFixtures } from '../support/notification-fixtures.ts';
import { buyProduct } from '../support/purchase-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { createVideo, sendGift } from '../support/video-fixtures.ts';

const server = await startTestServer();
const { createRecipient, listActivity, listPushes } =
  createNotificationFixtures(server);

async function createScenario() {
  const [maker, actor] = await Promise.all([
    createRecipient({ premium: true }),
    server.createUser(),
  ]);
  await buyProduct(actor, 'tokens_50');
  const video = await createVideo(server, maker, 'Turning the heel');
  return { maker, actor, video, path: `videos/${video.id}` };
}

test('a like links to its video', async () => {
  const { maker, actor, video, path } = await createScenario();
  await getBody(actor.put(`/${path}/like`));
  expect(await listActivity(maker)).toMatchObject([
    {
      title: 'Turning the heel',
      body: `${actor.username} liked your video`,
      thumbUrl: video.thumbUrl,
      path,
    },
  ]);
});

test('a removed like leaves Activity', async () => {
  const { maker, actor, path } = await createScenario();
  await getBody(actor.put(`/${path}/like`));
  await getBody(actor.delete(`/${path}/like`));
  expect(await listActivity(maker)).toEqual([]);
});

test('a comment links to the video’s comments', async () => {
  const { maker, actor, path } = await createScenario();
  await getBody(actor.post(`/${path}/comments`, { body: 'Neat!' }));
  expect(await listActivity(maker)).toMatchObject([
    { path: `${path}/comments` },
  ]);
});

test('each gift is pushed, with its name', async () => {
  const { maker, actor, video, path } = await createScenario();
  await getBody(sendGift(actor, video));
  await getBody(sendGift(actor, video));
  const expectedPush = {
    body: `${actor.username} sent you a gift: Ball of yarn`,
    data: { path },
  };
  expect(await listPushes(maker)).toMatchObject([expectedPush, expectedPush]);
});

test('deleting a video removes its notifications', async () => {
  const { maker, actor, video, path } = await createScenario();
  await getBody(sendGift(actor, video));
  await getBody(maker.delete(`/${path}`));
  expect(await listActivity(maker)).toEqual([]);
});
