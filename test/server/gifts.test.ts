import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { giftSends } from '../../server/src/gifts/gifts.table.ts';
import { getBody } from '../support/api-client.ts';
import { buyProduct, getBalance } from '../support/purchase-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { createVideo, sendGift } from '../support/video-fixtures.ts';

const server = await startTestServer();

/** Returns a sender who has 50 tokens, and another member's video. */
async function createScenario() {
  const [sender, maker] = await server.createUsers(2);
  await buyProduct(sender, 'tokens_50');
  return { sender, maker, video: await createVideo(server, maker) };
}

const getTokenTotal = async (user, video) =>
  (await getBody(user.get(`/videos/${video.id}`))).giftTokenTotal;
const listGifts = video =>
  server.database
    .select()
    .from(giftSends)
    .where(eq(giftSends.videoId, video.id));

test('each gift in the catalog has an icon that needs no token', async () => {
  const user = await server.createUser();
  const { items } = await getBody(user.get('/gifts'));
  const icons = await Promise.all(
    items.map(item => server.guest.get(item.iconUrl)),
  );
  expect(new Set(icons.map(icon => icon.headers.get('content-type')))).toEqual(
    new Set(['image/png']),
  );
});

test('a gift moves its cost from the wallet to the video’s total', async () => {
  const { sender, video } = await createScenario();
  await getBody(sendGift(sender, video));
  expect(await getBalance(sender)).toBe(40);
  expect(await getTokenTotal(sender, video)).toBe(10);
});

test('a gift gives its recipient no tokens to spend', async () => {
  const { sender, maker, video } = await createScenario();
  await getBody(sendGift(sender, video));
  expect(await getBalance(maker)).toBe(0);
});

test('a gift that the balance does not cover records nothing', async () => {
  const { sender, video } = await createScenario();
  const response = await sendGift(sender, video, {
    giftItemId: 'golden-fleece',
  });
  expect(response.body.code).toBe('insufficient_tokens');
  expect(await listGifts(video)).toEqual([]);
  expect(await getBalance(sender)).toBe(50);
});

test('simultaneous gifts never overdraw a wallet', async () => {
  const { sender, maker, video } = await createScenario();
  const targets = [video, await createVideo(server, maker)];
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      sendGift(sender, targets[index % 2]),
    ),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    ...Array(5).fill(201),
    ...Array(15).fill(409),
  ]);
  expect(await getBalance(sender)).toBe(0);
  expect(
    (await getTokenTotal(maker, targets[0])) +
      (await getTokenTotal(maker, targets[1])),
  ).toBe(50);
});

test('simultaneous retries of a gift are charged once', async () => {
  const { sender, video } = await createScenario();
  const id = randomUUID();
  await Promise.all(
    [1, 2, 3].map(() => getBody(sendGift(sender, video, { id }))),
  );
  expect(await getBalance(sender)).toBe(40);
});

test('the id of another member’s gift is refused', async () => {
  const { sender, video } = await createScenario();
  const { id } = await getBody(sendGift(sender, video));
  expect(
    (await sendGift(await server.createUser(), video, { id })).body.code,
  ).toBe('id_conflict');
});

test('a member cannot gift their own video', async () => {
  const { sender } = await createScenario();
  expect(
    (await sendGift(sender, await createVideo(server, sender))).body.code,
  ).toBe('own_video');
});

test('a blocked member cannot send a gift', async () => {
  const { sender, maker, video } = await createScenario();
  await getBody(maker.put(`/blocks/${sender.id}`));
  expect((await sendGift(sender, video)).status).toBe(404);
});

test('a gift that is not in the catalog is refused', async () => {
  const { sender, video } = await createScenario();
  expect(
    (await sendGift(sender, video, { giftItemId: 'yacht' })).body.fields,
  ).toHaveProperty('giftItemId');
});

test('deleting the sender’s account anonymizes the gift and keeps the total', async () => {
  const { sender, maker, video } = await createScenario();
  await getBody(sendGift(sender, video));
  await getBody(sender.delete('/me', { password: sender.password }));
  await server.runJobs();
  expect(await listGifts(video)).toMatchObject([
    { fromId: null, toId: maker.id, tokens: 10 },
  ]);
  expect(await getTokenTotal(maker, video)).toBe(10);
});
