import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { projects } from '../../server/src/projects/projects.table.ts';
import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  createPhoto,
  publishProject,
} from '../support/project-fixtures.ts';
import {
  drawCushion,
  publishDrawnProject,
  uploadCover,
} from '../support/recolor-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const [BLUE, GOLD, GREEN, PINK] = ['#224F7A', '#D3A038', '#2F7D4F', '#E8A0B4'];

const server = await startTestServer();
const [maker, viewer] = await server.createUsers(2);
const project = await publishDrawnProject(maker, [BLUE, GOLD]);
await server.runJobs();

function requestPreview(user, { id }, colors, options = {}) {
  const query = new URLSearchParams({
    colors: colors.join(),
    size: 'thumbnail',
    ...options,
  });
  return fetch(`${server.url}/projects/${id}/recolor?${query}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
}

async function readPixels(request) {
  const data = await sharp(await (await request).arrayBuffer())
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return Array.from({ length: data.length / 3 }, (_, index) => [
    ...data.subarray(index * 3, index * 3 + 3),
  ]);
}

const parseColor = hex => [...Buffer.from(hex.slice(1), 'hex')];
const getDistance = (first, second) =>
  Math.hypot(...first.map((value, channel) => value - second[channel]));
const getMedian = values =>
  values.toSorted((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];

async function isRecolorable({ id }) {
  return (await getBody(viewer.get(`/projects/${id}`))).recolorable;
}

describe('a preview', async () => {
  const original = await readPixels(fetch(project.cover.thumbUrl));
  const recolored = await readPixels(
    requestPreview(viewer, project, [GREEN, PINK]),
  );
  const listRecoloredPixels = color =>
    recolored.filter((_, index) => getDistance(original[index], color) < 30);

  test.each([
    [BLUE, GREEN],
    [GOLD, PINK],
  ])('shows the yarn that was %s in %s', (oldColor, newColor) => {
    const distances = listRecoloredPixels(parseColor(oldColor)).map(pixel =>
      getDistance(pixel, parseColor(newColor)),
    );
    expect(distances.length).toBeGreaterThan(original.length / 20);
    expect(getMedian(distances)).toBeLessThan(30);
  });

  test('leaves the background as it was', () => {
    const background = listRecoloredPixels(original[0]);
    const changedPixels = background.filter(
      pixel => getDistance(pixel, original[0]) > 45,
    );
    expect(background.length).toBeGreaterThan(original.length / 10);
    expect(changedPixels.length).toBeLessThan(background.length / 100);
  });

  test('has no color in grayscale', async () => {
    const pixels = await readPixels(
      requestPreview(viewer, project, [GREEN, PINK], { grayscale: 'true' }),
    );
    expect(
      pixels.filter(([red, green, blue]) => red !== green || green !== blue),
    ).toEqual([]);
  });

  test('needs one color for each yarn', async () => {
    expect((await requestPreview(viewer, project, [GREEN])).status).toBe(400);
  });

  test('is hidden from a member whom the maker blocked', async () => {
    const blockedUser = await server.createUser();
    await getBody(maker.put(`/blocks/${blockedUser.id}`));
    expect(
      (await requestPreview(blockedUser, project, [GREEN, PINK])).status,
    ).toBe(404);
  });

  test('follows the maker’s switch', async () => {
    for (const allowsRecolor of [false, true]) {
      await getBody(maker.patch(`/projects/${project.id}`, { allowsRecolor }));
      expect(await isRecolorable(project)).toBe(allowsRecolor);
      expect((await requestPreview(viewer, project, [GREEN, PINK])).ok).toBe(
        allowsRecolor,
      );
    }
  });
});

describe('the gate', () => {
  async function publishAnalyzed(photo, colors) {
    const published = await publishProject(maker, {
      photoUrls: [await uploadCover(maker, photo)],
      yarns: colors.map(colorHex => buildProjectYarn({ colorHex })),
    });
    await server.runJobs();
    const [row] = await server.database
      .select()
      .from(projects)
      .where(eq(projects.id, published.id));
    return row;
  }

  test('declines a cover with no outline', async () => {
    const photo = await createPhoto({ color: BLUE, width: 320, height: 320 });
    expect((await publishAnalyzed(photo, [BLUE])).maskStatus).toBe('declined');
  });

  test('declines yarns that the photo does not tell apart', async () => {
    const colors = [BLUE, '#25527C'];
    expect(
      (await publishAnalyzed(await drawCushion(colors), colors)).maskStatus,
    ).toBe('declined');
  });
});

describe('a mask', () => {
  test('is kept by an edit of the title', async () => {
    await getBody(
      maker.patch(`/projects/${project.id}`, { title: 'Deck cushion' }),
    );
    expect(await isRecolorable(project)).toBe(true);
  });

  test('is dropped by a change of cover', async () => {
    const photoUrls = [
      await uploadCover(maker, await drawCushion([GOLD, BLUE])),
    ];
    await getBody(maker.patch(`/projects/${project.id}`, { photoUrls }));
    expect(await isRecolorable(project)).toBe(false);
  });

  test('is made by the sweep for a project without a job', async () => {
    await publishProject(maker);
    await server.runSweeps();
    expect(await isRecolorable(project)).toBe(true);
  });
});
