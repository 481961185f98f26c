import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createAdsCommand } from '../../server/src/ads/ads.commands.ts';
import { AdsService } from '../../server/src/ads/ads.service.ts';
import { getBody } from '../support/api-client.ts';
import { postDecision, postReport } from '../support/moderation-fixtures.ts';
import { runCommand, runOperator } from '../support/operator.ts';
import { createPhoto } from '../support/project-fixtures.ts';
import { buyProduct } from '../support/purchase-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const member = await server.createUser();

const SPONSOR_AD = {
  sponsor: 'Fell Yarns',
  title: 'New shades',
  linkUrl: 'https://example.com/yarn',
};

async function listAds(user = member) {
  return (await user.get('/ads')).body.items;
}

async function listAdIds() {
  return (await listAds()).map(ad => ad.id);
}

async function addAd() {
  return server.app
    .get(AdsService)
    .addSponsorAd(SPONSOR_AD, await createPhoto());
}

test('the house card comes after every sponsor card', async () => {
  await addAd();
  expect((await listAds()).at(-1)).toMatchObject({
    kind: 'house',
    linkUrl: null,
  });
});

test('a subscriber gets no ads', async () => {
  const user = await server.createUser();
  await buyProduct(user, 'premium_monthly');
  expect(await listAds(user)).toEqual([]);
});

test('an ad that a moderator hides stops running', async () => {
  const id = await addAd();
  const moderator = await server.createUser({ moderator: true });
  const report = await getBody(postReport(member, 'ad', { id }));
  await getBody(postDecision(moderator, report, 'hide'));
  expect(await listAdIds()).not.toContain(id);
});

describe('the operator’s command', () => {
  async function runAddCommand({ sponsor, title, linkUrl }) {
    const imagePath = join(server.mediaDirectory, 'sponsor.jpg');
    await writeFile(imagePath, await createPhoto());
    return runOperator(server, [
      'ads',
      'add',
      `--sponsor=${sponsor}`,
      `--title=${title}`,
      `--link-url=${linkUrl}`,
      `--image=${imagePath}`,
    ]);
  }

  test('adds a sponsor card with its picture', async () => {
    const { stdout: id } = await runAddCommand(SPONSOR_AD);
    const [ad] = await listAds();
    expect(ad).toMatchObject({ id, kind: 'sponsor', ...SPONSOR_AD });
    expect((await server.guest.get(ad.imageUrl)).status).toBe(200);
  });

  test('names the option that is invalid', async () => {
    expect(
      await runAddCommand({ ...SPONSOR_AD, linkUrl: 'tel:5550100' }),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/--link-url.*Enter a link such as/),
    });
  });

  test('retires a card', async () => {
    const id = await addAd();
    await runCommand(server, createAdsCommand, ['retire', id]);
    expect(await listAdIds()).not.toContain(id);
  });
});
