import { eq } from 'drizzle-orm';
import { giftSends } from '../../server/src/gifts/gifts.table.ts';
import { videos } from '../../server/src/videos/videos.table.ts';
import { wallets } from '../../server/src/wallet/wallet.table.ts';
import { getBody } from '../support/api-client.ts';
import {
  createVideo,
  SAMPLE_CLIP_PATH,
  shouldSkipUploadTests,
} from '../support/video-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

async function createScenario(server) {
  const [viewer, maker] = await Promise.all([
    server.createUser(),
    server.createUser({ username: 'fernloop' }),
  ]);
  return {
    viewer,
    maker,
    video: await createVideo(server, maker, 'Turning the heel'),
  };
}

function expectPlayingUrls(phone, expectedUrls) {
  const listPlayingUrls = () =>
    phone.page
      .locator('video')
      .evaluateAll(players =>
        players
          .filter(player => !player.paused && player.currentTime > 0)
          .map(player => player.src),
      );
  return expect.poll(listPlayingUrls).toEqual(expectedUrls);
}

function scrollToNextVideo(phone) {
  return phone.page
    .getByTestId('pager')
    .evaluate(pager => pager.scrollBy(0, pager.clientHeight));
}

async function sendYarnBall(phone) {
  await phone.getButton(/^Send a gift/).click();
  await phone.page.getByRole('radio', { name: 'Ball of yarn' }).click();
  await phone.getButton('Send for 10 tokens').click();
}

test('acceptance check 9: a gift above the balance opens the token packs and is not sent', async ({
  server,
  phone,
}) => {
  const { viewer } = await createScenario(server);
  await server.database
    .insert(wallets)
    .values({ userId: viewer.id, balance: 5 });
  await phone.launchApp(viewer, 'videos');

  await sendYarnBall(phone);

  await expect(
    phone.getText('This gift takes 10 tokens. You have 5 tokens.'),
  ).toBeVisible();
  await expect(phone.getButton(/^Buy 50 tokens/)).toBeVisible();
  expect(await server.database.$count(giftSends)).toBe(0);
  expect(await getBody(viewer.get('/wallet'))).toEqual({ balance: 5 });
});

test('after buying tokens the chosen gift can be sent', async ({
  server,
  phone,
}) => {
  const { viewer } = await createScenario(server);
  await phone.launchApp(viewer, 'videos');
  await sendYarnBall(phone);
  await phone.getButton(/^Buy 50 tokens/).click();
  await phone.getButton('Approve').click();
  await expect(phone.getText('You have 50 tokens')).toBeVisible();

  await phone.getButton('Send for 10 tokens').click();

  await expect(phone.getButton('Send a gift, 10 tokens so far')).toBeVisible();
});

test('only the visible clip plays', async ({ server, addPhone }) => {
  const { viewer, maker, video } = await createScenario(server);
  const newerVideo = await createVideo(server, maker);
  const phone = await addPhone({ reducedMotion: 'no-preference' });
  await phone.launchApp(viewer);

  await phone.openTab('Videos');
  await expectPlayingUrls(phone, [newerVideo.url]);
  await scrollToNextVideo(phone);
  await expectPlayingUrls(phone, [video.url]);
  await phone.openTab('Home');
  await expectPlayingUrls(phone, []);
});

test('under Reduce Motion a clip waits for a tap', async ({
  server,
  phone,
}) => {
  const { viewer, video } = await createScenario(server);
  await phone.launchApp(viewer);
  await phone.openTab('Videos');
  await expect(phone.getButton('Play')).toBeVisible();
  await expectPlayingUrls(phone, []);

  await phone.getButton('Play').click();

  await expectPlayingUrls(phone, [video.url]);
});

test('a reload that adds a newer video keeps the current one on screen', async ({
  server,
  phone,
}) => {
  const { viewer, maker } = await createScenario(server);
  await phone.launchApp(viewer, 'videos');
  await expect(phone.getText('Turning the heel')).toBeInViewport();
  await phone.goOffline();
  await createVideo(server, maker, 'Casting on');

  await phone.goOnline();

  await expect(phone.getText('Casting on')).toBeAttached();
  await expect(phone.getText('Turning the heel')).toBeInViewport();
});

test('a like and a comment update the video’s counts', async ({
  server,
  phone,
}) => {
  const { viewer } = await createScenario(server);
  await phone.launchApp(viewer, 'videos');

  await phone.page.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await phone.getButton('0 comments').click();
  await phone.getField('Add a comment').fill('So neat');
  await phone.getButton('Post comment').click();
  await expect(phone.getField('Add a comment')).toHaveValue('');
  await phone.page.keyboard.press('Escape');

  await expect(phone.getButton('1 comment')).toBeVisible();
  await expect(
    phone.page.getByRole('checkbox', { name: 'Like, 1 like' }),
  ).toBeChecked();
});

test('an upload that failed offline is retried and published', async ({
  server,
  phone,
}) => {
  test.skip(await shouldSkipUploadTests(), 'FFmpeg is not installed');
  await phone.launchApp(await server.createUser(), 'videos');
  await expect(phone.getText('No videos yet')).toBeVisible();
  await phone.goOffline();
  await phone.getButton('Upload video').click();
  await phone.pickFiles(
    phone.getButton('Choose from library'),
    SAMPLE_CLIP_PATH,
  );
  await phone.getField(/^Caption/).fill('Plum lattice');
  await expect(phone.getText('No connection')).toBeVisible();
  await phone.expectAccessible();

  await phone.goOnline();
  await phone.getButton('Retry').click();
  await phone.getButton('Publish').click();

  await expect(phone.getButton('Video options')).toBeVisible({
    timeout: 45_000,
  });
  await phone.getButton('Back').click();
  await expect(phone.getButton('Refresh')).toBeVisible();
  await expect(phone.getText('Plum lattice')).toBeVisible();
});

test('a maker finds a failed video on their profile and deletes it', async ({
  server,
  phone,
}) => {
  const { maker, video } = await createScenario(server);
  await server.database
    .update(videos)
    .set({ status: 'failed', key: null })
    .where(eq(videos.id, video.id));
  await phone.launchApp(maker, 'profile');

  await phone.getButton('Video: Turning the heel, Failed').click();
  await phone.getButton('Delete video').click();
  await phone.getButton('Delete').click();

  await expect(phone.getButton('Edit profile')).toBeVisible();
  await expect(phone.getButton(/^Video: /)).toHaveCount(0);
});

test('a moderator can play a video that was reported from its menu', async ({
  server,
  phone,
  addPhone,
}) => {
  const { viewer, video } = await createScenario(server);
  await phone.launchApp(viewer, `videos/${video.id}`);
  await phone.getButton('Video options').click();
  await phone.getButton('Report video').click();
  await phone.page.getByRole('radio', { name: 'Spam' }).click();
  await phone.getButton('Send report').click();
  await expect(phone.getButton('Send report')).toBeHidden();

  const moderatorPhone = await addPhone();
  await moderatorPhone.launchApp(
    await server.createUser({ moderator: true }),
    'moderation',
  );
  await moderatorPhone.getButton('Play video').click();
  await moderatorPhone.getButton('Play').click();

  await expectPlayingUrls(moderatorPhone, [video.url]);
});
