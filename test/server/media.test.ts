import { RATE_LIMITS } from '@woolgather/domain/limits';
import { secondsInDay, secondsInWeek } from 'date-fns/constants';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { RateLimiter } from '../../server/src/core/rate-limits/rate-limiter.ts';
import { createMediaKey } from '../../server/src/media/media-keys.ts';
import { MediaStore } from '../../server/src/media/media-store.ts';
import { getBody } from '../support/api-client.ts';
import {
  createPhoto,
  publishProject,
  uploadPhoto,
} from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer({ settings: { logLevel: 'silent' } });
const store = server.app.get(MediaStore);
let user, photo;

beforeEach(async () => {
  user = await server.createUser();
  photo = await uploadPhoto(user);
});

const publishPhoto = () => publishProject(user, { photoUrls: [photo.url] });

/** Returns the HTTP statuses of the photo and its thumbnail. */
async function listStatuses() {
  const responses = await Promise.all(
    [photo.url, photo.thumbUrl].map(url => server.guest.get(url)),
  );
  return responses.map(response => response.status);
}

describe('serving', () => {
  async function download(headers = {}) {
    const response = await fetch(photo.url, { headers });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  }

  test('needs no token, and is cached briefly and privately', async () => {
    expect((await download()).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=300',
    });
  });

  test('confirms a cached copy without sending it again', async () => {
    const { etag } = (await download()).headers;
    expect((await download({ 'if-none-match': etag })).status).toBe(304);
  });

  test.each([
    ['its project is deleted', ({ id }) => user.delete(`/projects/${id}`)],
    [
      'it is swapped for another',
      async ({ id }) =>
        user.patch(`/projects/${id}`, {
          photoUrls: [(await uploadPhoto(user)).url],
        }),
    ],
    [
      'its owner’s account is deleted',
      () => user.delete('/me', { password: user.password }),
    ],
  ])('stops as soon as %s', async (_event, dropPhoto) => {
    await getBody(dropPhoto(await publishPhoto()));
    expect(await listStatuses()).toEqual([404, 404]);
  });

  test('stops as soon as an avatar is taken down', async () => {
    await user.patch('/me', { avatarUrl: photo.url });
    await user.patch('/me', { avatarUrl: null });
    expect(await listStatuses()).toEqual([404, 404]);
  });

  test.each([
    ['bytes=0-1', 0, 2],
    ['bytes=100-', 100, undefined],
    ['bytes=-10', -10, undefined],
    ['bytes=5-999999', 5, undefined],
  ])('answers %s with that part', async (range, start, end) => {
    const { bytes } = await download();
    expect(await download({ range })).toMatchObject({
      status: 206,
      bytes: bytes.subarray(start, end),
    });
  });

  test('answers a range past the end with the size', async () => {
    const { bytes } = await download();
    expect(await download({ range: 'bytes=999999-' })).toMatchObject({
      status: 416,
      headers: { 'content-range': `bytes */${bytes.length}` },
    });
  });

  test('never serves a file of a private type', async () => {
    const key = createMediaKey('clip');
    await store.writeFile(key, Buffer.from('original'));
    expect((await server.guest.get(`/media/${key}`)).status).toBe(404);
  });

  test.each([`${'0'.repeat(32)}.jpg`, '..%2F..%2Fphoto.jpg', '%00.jpg'])(
    '%s is not found',
    async key => {
      expect((await server.guest.get(`/media/${key}`)).status).toBe(404);
    },
  );
});

describe('uploading', () => {
  const sendPhoto = async () =>
    user.uploadFile('/media', await createPhoto(), 'a.jpg');

  test('answers 503 while storage is down', async () => {
    vi.spyOn(store, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    expect((await sendPhoto()).status).toBe(503);
  });

  test('the 201st upload in an hour is refused', async () => {
    for (let count = 1; count < 199; count++) {
      await server.app
        .get(RateLimiter)
        .consumeAttempt(`uploads:${user.id}`, RATE_LIMITS.uploads);
    }
    expect([(await sendPhoto()).status, (await sendPhoto()).status]).toEqual([
      201, 429,
    ]);
  });
});

describe('the sweep', () => {
  async function sweepAfter(seconds, ...signedInUsers) {
    await server.advanceClock(seconds, ...signedInUsers);
    await server.runSweeps();
    return listStatuses();
  }

  test('removes an unused upload after a day', async () => {
    expect(await sweepAfter(secondsInDay - 600)).toEqual([200, 200]);
    expect(await sweepAfter(600)).toEqual([404, 404]);
  });

  test.each([
    ['a project’s photo', publishPhoto],
    ['an avatar', () => user.patch('/me', { avatarUrl: photo.url })],
  ])('keeps %s', async (_use, attachPhoto) => {
    await attachPhoto();
    expect(await sweepAfter(secondsInWeek)).toEqual([200, 200]);
  });

  test('removes a photo once the last project that uses it is deleted', async () => {
    const [first, second] = [await publishPhoto(), await publishPhoto()];
    await user.delete(`/projects/${first.id}`);
    expect(await sweepAfter(secondsInDay, user)).toEqual([200, 200]);
    await user.delete(`/projects/${second.id}`);
    expect(await sweepAfter(0)).toEqual([404, 404]);
  });

  test('removes a deleted account’s photos', async () => {
    await publishPhoto();
    await user.patch('/me', { avatarUrl: photo.url });
    await getBody(user.delete('/me', { password: user.password }));
    await server.runSweeps();
    expect(await sweepAfter(0)).toEqual([404, 404]);
  });
});
