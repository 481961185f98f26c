import { getHexDeltaE } from '@woolgather/domain/color/distance';
import { MAX_PHOTO_BYTES } from '@woolgather/domain/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { needsIsolation } from '../../server/src/media/isolated-decoding.ts';
import { getBody } from '../support/api-client.ts';
import { createHeic, HEIC_PIXEL_COLOR } from '../support/heic.ts';
import { createImage, createPhoto } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const RED = '#C0222F';
const BLUE = '#1F4FB5';

const server = await startTestServer();
const user = await server.createUser();
const displayP3 = (
  await sharp(
    await createImage().withIccProfile('p3').png().toBuffer(),
  ).metadata()
).icc;

// Pickers mislabel files, so every upload here claims to be a JPEG.
function sendFile(bytes) {
  return user.uploadFile('/media', bytes, 'a.jpg', 'image/jpg');
}

/** Returns the bytes of the served photo and of its thumbnail. */
async function uploadAndDownload(bytes) {
  const { url, thumbUrl } = await getBody(sendFile(bytes));
  return Promise.all(
    [url, thumbUrl].map(async fileUrl =>
      Buffer.from(await (await fetch(fileUrl)).arrayBuffer()),
    ),
  );
}

/** The distance from the top left pixel, read as sRGB, to `expectedHex`. */
async function getCornerDeltaE(file, expectedHex) {
  const pixels = await sharp(file, { ignoreIcc: true }).raw().toBuffer();
  return getHexDeltaE(`#${pixels.toString('hex', 0, 3)}`, expectedHex);
}

describe('accepted photos', () => {
  test.each([
    [
      { width: 3000, height: 2000 },
      { width: 1600, height: 1067 },
    ],
    [
      { width: 90, height: 60 },
      { width: 90, height: 60 },
    ],
    [
      { width: 1, height: 9000 },
      { width: 1, height: 1600 },
    ],
  ])('%o is stored as %o', async (size, expectedSize) => {
    expect((await sendFile(await createPhoto(size))).body).toMatchObject(
      expectedSize,
    );
  });

  test.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])(
    'orientation %i moves the %s corner to the top left',
    async (orientation, gravity) => {
      const marker = await createPhoto({ color: RED, width: 32, height: 32 });
      const photo = createImage({ color: BLUE, width: 128, height: 64 })
        .composite([{ input: marker, gravity }])
        .withMetadata({ orientation });
      for (const file of await uploadAndDownload(
        await photo.jpeg().toBuffer(),
      )) {
        expect(await getCornerDeltaE(file, RED)).toBeLessThan(3);
        expect((await sharp(file).metadata()).width).toBe(
          orientation < 5 ? 128 : 64,
        );
      }
    },
  );

  test.each([
    ['a Display P3 JPEG', image => image.withIccProfile('p3').jpeg()],
    [
      'a CMYK JPEG',
      image => image.withIccProfile('cmyk').toColorspace('cmyk').jpeg(),
    ],
    ['a 16-bit PNG', image => image.toColorspace('rgb16').png()],
    [
      'a 16-bit Display P3 PNG',
      image => image.withIccProfile('p3').toColorspace('rgb16').png(),
    ],
    ['a WebP', image => image.webp()],
    ['an AVIF', image => image.avif()],
    ['a GIF', image => image.gif()],
    ['a TIFF', image => image.tiff({ compression: 'none' })],
  ])('%s keeps its color', async (_format, encode) => {
    const [file] = await uploadAndDownload(
      await encode(createImage({ color: '#B0502B' })).toBuffer(),
    );
    expect(await getCornerDeltaE(file, '#B0502B')).toBeLessThan(3);
  });

  test('a HEIC is converted from its color profile', async () => {
    // `HEIC_PIXEL_COLOR` in Display P3 is this color in sRGB.
    const expectedHex = '#BF3528';
    const [file] = await uploadAndDownload(createHeic(displayP3));
    expect(getHexDeltaE(HEIC_PIXEL_COLOR, expectedHex)).toBeGreaterThan(8);
    expect(await getCornerDeltaE(file, expectedHex)).toBeLessThan(2);
  });

  test('a HEIC that is stored sideways is turned upright', async () => {
    const { body } = await sendFile(
      createHeic(displayP3, { quarterTurnCount: 1 }),
    );
    expect(body).toMatchObject({ width: 32, height: 64 });
  });

  test('a photo that is decoded in a child process keeps its orientation and color', async () => {
    const photo = await createImage({ color: RED, width: 5000, height: 3000 })
      .withMetadata({ orientation: 6 })
      .withIccProfile('p3')
      .jpeg({ progressive: true })
      .toBuffer();
    expect(needsIsolation(await sharp(photo).metadata())).toBe(true);

    const [file] = await uploadAndDownload(photo);

    expect(await sharp(file).metadata()).toMatchObject({
      width: 960,
      height: 1600,
    });
    expect(await getCornerDeltaE(file, RED)).toBeLessThan(3);
  });

  test.each([false, true])(
    'a whole JPEG without its end marker is stored, with progressive %s',
    async progressive => {
      const photo = await createImage({ color: RED })
        .jpeg({ progressive })
        .toBuffer();
      const [file] = await uploadAndDownload(photo.subarray(0, -2));
      expect(await getCornerDeltaE(file, RED)).toBeLessThan(3);
    },
  );

  test('transparency becomes white', async () => {
    const [file] = await uploadAndDownload(
      await createImage().ensureAlpha(0).png().toBuffer(),
    );
    expect(await getCornerDeltaE(file, '#FFFFFF')).toBeLessThan(1);
  });

  test('no served file keeps the location', async () => {
    const photo = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 9/1 0/1' } })
      .jpeg()
      .toBuffer();
    for (const file of await uploadAndDownload(photo)) {
      expect(await sharp(file).metadata()).not.toHaveProperty('exif');
    }
  });

  test('a photo of exactly the largest size is accepted', async () => {
    expect(
      (await sendFile(Buffer.concat([await createPhoto()], MAX_PHOTO_BYTES)))
        .status,
    ).toBe(201);
  });
});

describe('refused files', () => {
  test.each([1, MAX_PHOTO_BYTES])('%i bytes too many', async excessBytes => {
    const photo = Buffer.concat(
      [await createPhoto()],
      MAX_PHOTO_BYTES + excessBytes,
    );
    expect((await sendFile(photo)).body).toEqual({
      code: 'too_large',
      message: 'Photos can be up to 25 MB',
    });
  });

  test('a small file that declares a huge picture', async () => {
    const photo = await createPhoto();
    const frameHeaderOffset = photo.indexOf('ffc0', 'hex');
    photo.writeUInt16BE(30_000, frameHeaderOffset + 5);
    photo.writeUInt16BE(30_000, frameHeaderOffset + 7);
    expect((await sendFile(photo)).body).toEqual({
      code: 'too_large',
      message: 'Photos can be up to 64 megapixels',
    });
  });

  test.each([
    ['an empty file', () => ''],
    ['text', () => 'Cast on 96 stitches'],
    [
      'an SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    [
      'a truncated JPEG',
      async () =>
        (await createPhoto({ width: 900, height: 900 })).subarray(0, 1500),
    ],
    [
      'a truncated PNG',
      async () =>
        (
          await createImage({ width: 900, height: 900 }).png().toBuffer()
        ).subarray(0, 1500),
    ],
    [
      'a HEIC with a damaged frame',
      () => {
        const heic = createHeic(displayP3);
        return heic.fill(0, heic.indexOf('mdat') + 8);
      },
    ],
  ])('%s', async (_description, createFile) => {
    expect((await sendFile(await createFile())).status).toBe(415);
  });

  test.each([
    ['JSON', 'application/json', '{}'],
    ['a form without a file', 'multipart/form-data; boundary=b', '--b--\r\n'],
    ['a form without a boundary', 'multipart/form-data', 'text'],
    [
      'a form that ends early',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
    ],
  ])('%s as the body', async (_description, contentType, body) => {
    const response = await fetch(`${server.url}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.accessToken}`,
        'content-type': contentType,
      },
      body,
    });
    expect((await response.json()).fields).toHaveProperty('file');
  });
});
