import { randomUUID } from 'node:crypto';
import { projectSchema } from '@woolgather/domain/projects/records';
import { describe, expect, test } from 'vitest';
import {
  buildProjectRequest,
  buildProjectYarn,
  publishProject,
  uploadPhoto,
} from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const stranger = await server.createUser();

async function listPortfolio(user) {
  return (await user.get(`/projects?ownerId=${user.id}`)).body.items;
}

async function publishRepeatedly(user, count, fields = {}) {
  const request = await buildProjectRequest(user, fields);
  return Promise.all(
    Array.from({ length: count }, () => user.post('/projects', request)),
  );
}

describe('publishing', () => {
  test('returns the documented record', async () => {
    const project = await publishProject(await server.createUser());
    expect(projectSchema.validate(project).error).toBeUndefined();
  });

  test('keeps the order of photos, with the first as the cover', async () => {
    const user = await server.createUser();
    const photos = [
      await uploadPhoto(user, { width: 30 }),
      await uploadPhoto(user),
    ].reverse();
    const project = await publishProject(user, {
      photoUrls: photos.map(photo => photo.url),
    });
    expect(project).toMatchObject({ photos, cover: photos[0] });
  });

  test('derives the weight, palette and total from the yarns', async () => {
    const yarns = [
      buildProjectYarn({
        weight: 'lace',
        colorHex: '#FFFFFF',
        yardsNeeded: 20.5,
      }),
      buildProjectYarn({ weight: 'dk', colorHex: '#000000', yardsNeeded: 400 }),
    ];
    expect(
      await publishProject(await server.createUser(), { yarns }),
    ).toMatchObject({
      yarns,
      yarnWeight: 'dk',
      palette: ['#000000', '#FFFFFF'],
      totalYards: 420.5,
    });
  });

  test('ignores fields that only the server sets', async () => {
    const user = await server.createUser();
    const project = await publishProject(user, {
      ownerId: stranger.id,
      likeCount: 9,
      featured: true,
    });
    expect(project).toMatchObject({
      ownerId: user.id,
      likeCount: 0,
      featured: false,
    });
  });

  test.each([
    [10, 201],
    [11, 400],
  ])('with %i photos answers %i', async (photoCount, status) => {
    const user = await server.createUser();
    const photos = await Promise.all(
      Array.from({ length: photoCount }, () => uploadPhoto(user)),
    );
    const request = await buildProjectRequest(user, {
      photoUrls: photos.map(photo => photo.url),
    });
    expect((await user.post('/projects', request)).status).toBe(status);
  });

  test('names each photo that is not the author’s own upload', async () => {
    const user = await server.createUser();
    const photoUrls = [
      (await uploadPhoto(stranger)).url,
      (await uploadPhoto(user)).url,
      'https://example.com/hat.jpg',
    ];
    const response = await user.post(
      '/projects',
      await buildProjectRequest(user, { photoUrls }),
    );
    expect(response.body.code).toBe('upload_expired');
    expect(Object.keys(response.body.fields)).toEqual([
      'photoUrls.0',
      'photoUrls.2',
    ]);
  });

  test('shows a stash yarn’s id to the owner only', async () => {
    const stashYarnId = randomUUID();
    const project = await publishProject(await server.createUser(), {
      yarns: [buildProjectYarn({ stashYarnId })],
    });
    expect(project.yarns[0].stashYarnId).toBe(stashYarnId);
    expect(
      (await stranger.get(`/projects/${project.id}`)).body.yarns[0].stashYarnId,
    ).toBeNull();
  });
});

describe('retries', () => {
  test('simultaneous requests with one id make one project', async () => {
    const user = await server.createUser();
    const id = randomUUID();
    const responses = await publishRepeatedly(user, 15, { id });
    expect(responses.map(response => response.body.id)).toEqual(
      Array(15).fill(id),
    );
    expect(await listPortfolio(user)).toHaveLength(1);
  });

  test('a retry returns the first record', async () => {
    const user = await server.createUser();
    const project = await publishProject(user);
    expect(
      await publishProject(user, { id: project.id, title: 'Changed' }),
    ).toEqual(project);
  });

  test('a refused request does not use up its id', async () => {
    const user = await server.createUser();
    const id = randomUUID();
    await publishRepeatedly(user, 1, { id, photoUrls: ['expired.jpg'] });
    expect((await publishProject(user, { id })).id).toBe(id);
  });

  test('a late retry does not restore a deleted project', async () => {
    const user = await server.createUser();
    const { id } = await publishProject(user);
    await user.delete(`/projects/${id}`);
    const [retry] = await publishRepeatedly(user, 1, { id });
    expect(retry.status).toBe(404);
    expect(await listPortfolio(user)).toEqual([]);
  });

  test('another user’s id is refused', async () => {
    const { id } = await publishProject(await server.createUser());
    const [response] = await publishRepeatedly(stranger, 1, { id });
    expect(response.body.code).toBe('id_conflict');
  });
});

describe('the hourly limit', () => {
  test('admits ten of many simultaneous publishes', async () => {
    const responses = await publishRepeatedly(await server.createUser(), 14);
    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(4).fill(429),
    ]);
  });

  test('is not refunded by deleting', async () => {
    const user = await server.createUser();
    const [first] = await publishRepeatedly(user, 10);
    await user.delete(`/projects/${first.body.id}`);
    const [eleventh] = await publishRepeatedly(user, 1);
    expect(eleventh.body.message).toBe('Try again later');
    expect(Number(eleventh.headers.get('retry-after'))).toBeGreaterThan(3000);
  });

  test('does not refuse a retry', async () => {
    const user = await server.createUser();
    const [first] = await publishRepeatedly(user, 10);
    expect(await publishProject(user, { id: first.body.id })).toEqual(
      first.body,
    );
  });

  test('lifts after an hour', async () => {
    const user = await server.createUser();
    await publishRepeatedly(user, 10);
    await server.advanceClock(3601, user, stranger);
    const [eleventh] = await publishRepeatedly(user, 1);
    expect(eleventh.status).toBe(201);
  });
});

describe('editing and deleting', () => {
  test('an edit leaves the other fields as they were', async () => {
    const user = await server.createUser();
    const project = await publishProject(user, {
      craft: 'crochet',
      needleMm: 1,
      patternNotes: 'Ch 4',
    });
    const response = await user.patch(`/projects/${project.id}`, {
      title: 'Doily',
    });
    expect(response.body).toEqual({ ...project, title: 'Doily' });
  });

  test('new photos and yarns replace the cover and the palette', async () => {
    const user = await server.createUser();
    const project = await publishProject(user);
    const photo = await uploadPhoto(user);
    const response = await user.patch(`/projects/${project.id}`, {
      photoUrls: [photo.url, project.cover.url],
      yarns: [buildProjectYarn({ colorHex: '#AA0000' })],
    });
    expect(response.body).toMatchObject({
      cover: photo,
      photos: [photo, project.cover],
      palette: ['#AA0000'],
    });
  });

  test('a change of craft is checked against the stored size', async () => {
    const user = await server.createUser();
    const { id } = await publishProject(user, {
      craft: 'crochet',
      needleMm: 1,
    });
    expect(
      (await user.patch(`/projects/${id}`, { craft: 'knit' })).body.fields,
    ).toEqual({ needleMm: 'Enter 2.0–25.0 mm' });
  });

  test.each(['PATCH', 'DELETE'])(
    '%s by another user changes nothing',
    async method => {
      const user = await server.createUser();
      const project = await publishProject(user);
      const path = `/projects/${project.id}`;
      expect(
        (await stranger.sendRequest(method, path, { title: 'Mine' })).status,
      ).toBe(403);
      expect((await user.get(path)).body).toEqual(project);
    },
  );
});
