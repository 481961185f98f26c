import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { getHexDeltaE } from '@woolgather/domain/color/distance';
import { MAX_CLIP_BYTES } from '@woolgather/domain/limits';
import { execa } from 'execa';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { MediaStore } from '../../server/src/media/media-store.ts';
import { probeClip } from '../../server/src/videos/clip-probe.ts';
import {
  listMissingFfmpegParts,
  UnreadableClipError,
} from '../../server/src/videos/ffmpeg-program.ts';
import {
  LEASE_SECONDS,
  MAX_TRANSCODE_ATTEMPTS,
} from '../../server/src/videos/transcoder.ts';
import { getBody } from '../support/api-client.ts';
import { createPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  publishClip,
  SAMPLE_CLIP_PATH,
  shouldSkipUploadTests,
  uploadClip,
} from '../support/video-fixtures.ts';

const CLIP_COLOR = '#1F4E79';

const server = await startTestServer({ settings: { logLevel: 'silent' } });
const store = server.app.get(MediaStore);

async function encodeClip({
  seconds = 1,
  color = CLIP_COLOR,
  size = '64x32',
  extension = 'mp4',
  options = [],
} = {}) {
  const path = join(server.mediaDirectory, `${randomUUID()}.${extension}`);
  await execa`ffmpeg -f lavfi -i color=c=${color}:s=${size}:r=50:d=${seconds} ${options} ${path}`;
  return readFile(path);
}

/** Writes a quarter turn into the track header's display matrix, as a phone held upright does. */
function rotateClip(bytes) {
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    bytes.writeInt32BE(value, matrixOffset + index * 4),
  );
  return bytes;
}

const downloadFile = async url =>
  Buffer.from(await (await fetch(url)).arrayBuffer());
const getVideo = (user, { id }) => getBody(user.get(`/videos/${id}`));

async function publishAndTranscode(bytes) {
  const maker = await server.createUser();
  const video = await publishClip(maker, bytes);
  await server.runJobs();
  return getVideo(maker, video);
}

async function describeStreams(video) {
  const input = await downloadFile(video.url);
  return (await execa({ input })`ffprobe -show_streams -`).stdout;
}

async function getThumbnailDeltaE(video, expectedHex) {
  const pixels = await sharp(await downloadFile(video.thumbUrl))
    .raw()
    .toBuffer();
  return getHexDeltaE(`#${pixels.toString('hex', 0, 3)}`, expectedHex);
}

async function expireLease() {
  await server.advanceClock(LEASE_SECONDS);
  await server.runSweeps();
}

test('without FFmpeg an upload is refused as unavailable', async () => {
  const maker = await server.createUser();
  vi.stubEnv('PATH', server.mediaDirectory);
  expect((await uploadClip(maker)).body.message).toBe(
    'Video upload isn’t available right now',
  );
});

test('a photo sent as a clip is refused', async () => {
  const maker = await server.createUser();
  const { body } = await maker.uploadFile(
    '/media?kind=clip',
    await createPhoto(),
    'clip.mp4',
    'video/mp4',
  );
  expect(body).toEqual({
    code: 'unsupported_file',
    message: 'This file isn’t a video. Choose another',
  });
});

describe.skipIf(await shouldSkipUploadTests())('with FFmpeg', () => {
  test('a 61-second clip is refused with the limit', async () => {
    const response = await uploadClip(
      await server.createUser(),
      await encodeClip({ seconds: 61 }),
    );
    expect(response).toMatchObject({
      status: 413,
      body: { message: 'Videos can be up to 60 seconds long' },
    });
  });

  test('a 60.02-second clip is published as 60 seconds', async () => {
    expect(
      await publishAndTranscode(await encodeClip({ seconds: 60.02 })),
    ).toMatchObject({ status: 'published', durationSec: 60 });
  });

  test('a clip over 100 MB is refused with the limit', async () => {
    const bytes = Buffer.concat(
      [await readFile(SAMPLE_CLIP_PATH)],
      MAX_CLIP_BYTES + 1,
    );
    expect(
      (await uploadClip(await server.createUser(), bytes)).body.message,
    ).toBe('Videos can be up to 100 MB');
  });

  test('a clip cut off in its header is refused', async () => {
    const bytes = (await readFile(SAMPLE_CLIP_PATH)).subarray(0, 100);
    expect((await uploadClip(await server.createUser(), bytes)).status).toBe(
      415,
    );
  });

  test('a playlist that names a local file is not followed', async () => {
    const playlistPath = join(server.mediaDirectory, 'playlist');
    await writeFile(
      join(server.mediaDirectory, 'private.mp4'),
      await readFile(SAMPLE_CLIP_PATH),
    );
    await writeFile(
      playlistPath,
      'ffconcat version 1.0\nfile private.mp4\nduration 4\n',
    );
    await expect(probeClip(playlistPath)).rejects.toThrow(UnreadableClipError);
  });

  test('an unverified member cannot upload a clip', async () => {
    expect(
      (await uploadClip(await server.createUser({ verified: false }))).body
        .code,
    ).toBe('unverified');
  });

  test('another member’s clip cannot be published', async () => {
    const { url } = await getBody(uploadClip(await server.createUser()));
    const otherUser = await server.createUser();
    expect(
      (await otherUser.post('/videos', { url })).body.fields,
    ).toHaveProperty('url');
  });

  test('the original is never served', async () => {
    const maker = await server.createUser();
    const { url } = await getBody(uploadClip(maker));
    expect((await maker.get(url)).status).toBe(404);
  });

  test('the original is deleted once the copy exists', async () => {
    const maker = await server.createUser();
    const { url } = await getBody(uploadClip(maker, await encodeClip()));
    await getBody(maker.post('/videos', { url }));
    await server.runJobs();
    await server.runSweeps();
    expect(await store.getFileSize(basename(url))).toBeNull();
  });

  test('a retried publish creates one video', async () => {
    const maker = await server.createUser();
    const { url } = await getBody(uploadClip(maker, await encodeClip()));
    const request = { id: randomUUID(), url };
    await Promise.all(
      [1, 2].map(() => getBody(maker.post('/videos', request))),
    );
    expect(
      (await getBody(maker.get(`/videos?ownerId=${maker.id}`))).items,
    ).toHaveLength(1);
  });

  test('only its maker sees a video that is processing', async () => {
    const [maker, visitor] = await server.createUsers(2);
    await publishClip(maker, await encodeClip());
    const path = `/videos?ownerId=${maker.id}`;
    expect((await getBody(maker.get(path))).items).toMatchObject([
      { status: 'processing', url: null },
    ]);
    expect((await getBody(visitor.get(path))).items).toEqual([]);
  });

  test('a rotated clip gets an upright copy and thumbnail', async () => {
    const video = await publishAndTranscode(
      rotateClip(await encodeClip({ extension: 'mov' })),
    );
    const expectedSize = { width: 32, height: 64 };
    expect(video).toMatchObject(expectedSize);
    expect(
      await sharp(await downloadFile(video.thumbUrl)).metadata(),
    ).toMatchObject(expectedSize);
  });

  test('the copy has no location', async () => {
    const location = '+40.6358-111.8084/';
    const bytes = await encodeClip({
      extension: 'mov',
      options: ['-metadata', `location=${location}`],
    });
    const copy = await downloadFile((await publishAndTranscode(bytes)).url);
    const { stdout } = await execa({ input: copy })`ffprobe -show_format -`;
    expect(bytes.includes(location)).toBe(true);
    expect(stdout).not.toContain('location');
  });

  test('a large WebM with odd dimensions becomes H.264 within 1280 pixels', async () => {
    const video = await publishAndTranscode(
      await encodeClip({
        seconds: 0.1,
        extension: 'webm',
        options: ['-vf', 'scale=1921:201,setsar=1'],
      }),
    );
    expect(video).toMatchObject({ width: 1280, height: 134 });
    expect((await downloadFile(video.url)).includes('avcC')).toBe(true);
  });

  test('nothing that transcoding needs is reported missing', async () => {
    expect(await listMissingFfmpegParts()).toEqual([]);
  });

  // Each color is `CLIP_COLOR` as that HDR format stores it.
  test.each([
    ['HLG', 'arib-std-b67', '#324472', 9],
    ['HLG with a reserved color matrix', 'arib-std-b67', '#324472', 3],
    ['PQ', 'smpte2084', '#434F65', 9],
  ])(
    'a clip in %s keeps its color in BT.709',
    async (_name, transfer, color, matrixCode) => {
      const options =
        `-vf format=rgb24,scale=out_color_matrix=bt2020,setparams=color_trc=${transfer}:color_primaries=bt2020 -pix_fmt yuv420p10le -bsf:v h264_metadata=matrix_coefficients=${matrixCode}`.split(
          ' ',
        );
      const video = await publishAndTranscode(
        await encodeClip({ seconds: 0.2, color, options }),
      );
      expect(await describeStreams(video)).toContain('color_transfer=bt709');
      expect(await getThumbnailDeltaE(video, CLIP_COLOR)).toBeLessThan(4);
    },
  );

  test('a clip with spatial audio first keeps its AAC track', async () => {
    const options = '-f lavfi -i sine=d=1 -map 0 -map 1 -map 1'.split(' ');
    const bytes = await encodeClip({ options });
    // Leaves the first track as an iPhone's: tagged `apac`, with no AAC descriptor.
    bytes.write('apac', bytes.indexOf('mp4a'));
    bytes.write('dapa', bytes.indexOf('esds'));
    expect(await describeStreams(await publishAndTranscode(bytes))).toContain(
      'codec_name=aac',
    );
  });

  test('a streamed WebM with no duration in its header is published', async () => {
    const bytes = await encodeClip({
      seconds: 3,
      extension: 'webm',
      options: ['-r', '5', '-live', '1'],
    });
    expect(await publishAndTranscode(bytes)).toMatchObject({
      status: 'published',
      durationSec: 3,
    });
  });

  test('a streamed WebM of 61 seconds is refused', async () => {
    const bytes = await encodeClip({
      seconds: 61,
      extension: 'webm',
      options: ['-r', '1', '-live', '1'],
    });
    expect((await uploadClip(await server.createUser(), bytes)).status).toBe(
      413,
    );
  });

  test('a clip that fades in has a thumbnail from after the fade', async () => {
    const video = await publishAndTranscode(
      await encodeClip({ seconds: 3, options: ['-vf', 'fade=in:d=1'] }),
    );
    expect(await getThumbnailDeltaE(video, CLIP_COLOR)).toBeLessThan(4);
  });

  test('a clip whose frames cannot be decoded fails', async () => {
    const bytes = await readFile(SAMPLE_CLIP_PATH);
    bytes.fill(0, bytes.indexOf('mdat') + 4);
    expect((await publishAndTranscode(bytes)).status).toBe('failed');
  });

  test('a second clip does not hold a job slot while the first is transcoded', async () => {
    const maker = await server.createUser();
    const bytes = await encodeClip();
    let resumeRead;
    const readSpy = vi
      .spyOn(store, 'readFile')
      .mockImplementationOnce(async key => {
        await new Promise(resolve => (resumeRead = resolve));
        return store.readFile(key);
      });
    await publishClip(maker, bytes);
    const firstRun = server.runJobs();
    await vi.waitUntil(() => resumeRead, { timeout: 10_000 });
    const secondVideo = await publishClip(maker, bytes);

    await server.runJobs();
    expect(readSpy).toHaveBeenCalledOnce();

    resumeRead();
    await firstRun;
    expect((await getVideo(maker, secondVideo)).status).toBe('published');
  });

  test('an interrupted transcode resumes when its lease expires', async () => {
    const maker = await server.createUser();
    const video = await publishClip(maker, await encodeClip());
    vi.spyOn(store, 'readFile').mockRejectedValueOnce(
      new Error('Store is down'),
    );
    await server.runJobs();
    expect((await getVideo(maker, video)).status).toBe('processing');
    await expireLease();
    expect((await getVideo(maker, video)).status).toBe('published');
  });

  test('a video fails once its attempts are used up', async () => {
    const maker = await server.createUser();
    const video = await publishClip(maker);
    vi.spyOn(store, 'readFile').mockRejectedValue(new Error('Store is down'));
    for (let attempt = 0; attempt <= MAX_TRANSCODE_ATTEMPTS; attempt++) {
      await expireLease();
    }
    expect((await getVideo(maker, video)).status).toBe('failed');
  });
});

test.skipIf(await shouldSkipUploadTests())(
  'a caption with a filter term is held for review',
  async () => {
    const maker = await server.createUser({ moderator: true });
    await getBody(maker.post('/moderation/terms', { text: 'buy followers' }));
    const { url } = await getBody(uploadClip(maker, await encodeClip()));
    const video = await getBody(
      maker.post('/videos', { url, caption: 'Buy followers' }),
    );
    await server.runJobs();
    expect((await getVideo(maker, video)).status).toBe('hidden');
  },
);
