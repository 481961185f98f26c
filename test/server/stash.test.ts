import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { uploadPhoto } from '../support/project-fixtures.ts';
import {
  buildStashYarn,
  createStashYarn,
  listStashYarns,
} from '../support/stash-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const createUser = () => server.createUser({ verified: false });
const owner = await createUser();
const otherUser = await createUser();

describe('POST /stash', () => {
  test('stores every field, for an unverified user too', async () => {
    const yarn = buildStashYarn({
      brand: 'Fjellgarn',
      name: 'Sølje',
      dyeLot: '0417',
      fiber: { wool: 80, nylon: 20 },
      yardsPerSkein: 350 / 0.9144,
      skeins: 80 / 113,
      gramsPerSkein: 113,
      colorPattern: 'speckled',
      extraColorHexes: ['#C0222F', '#FFFFFF'],
      location: 'Cedar chest',
      notes: 'One has a knot',
      photoUrl: (await uploadPhoto(owner)).url,
    });
    const response = await owner.post('/stash', yarn);
    expect(response).toMatchObject({
      status: 201,
      body: { ...yarn, ownerId: owner.id, colorGuessed: false },
    });
  });

  test.each([
    ['skeins', 0],
    ['skeins', 999.5],
    ['fiber', { wool: 80, nylon: 10 }],
    ['yardsPerSkein', 0],
    ['weight', 'heavy'],
    ['colorHex', null],
    ['colorPattern', 'plaid'],
    ['extraColorHexes', Array(6).fill('#FFFFFF')],
    ['notes', 'a\0b'],
  ])('rejects %s = %j', async (field, value) => {
    const response = await owner.post(
      '/stash',
      buildStashYarn({ [field]: value }),
    );
    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fields)).toEqual([field]);
  });

  test('simultaneous retries of one id store one yarn', async () => {
    const user = await createUser();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => createStashYarn(user, { id })));
    expect(await listStashYarns(user)).toHaveLength(1);
  });

  test('refuses the id of another user’s yarn', async () => {
    const { id } = await createStashYarn(owner);
    const response = await otherUser.post('/stash', buildStashYarn({ id }));
    expect(response.status).toBe(409);
  });

  test('refuses another user’s photo', async () => {
    const { url } = await uploadPhoto(otherUser);
    const response = await owner.post(
      '/stash',
      buildStashYarn({ photoUrl: url }),
    );
    expect(response.body.fields).toHaveProperty('photoUrl');
  });
});

test('GET /stash pages through the viewer’s yarns only', async () => {
  const user = await createUser();
  await createStashYarn(owner);
  const yarns = Array.from({ length: 3 }, () => buildStashYarn());
  await getBody(user.post('/stash/import', { yarns }));

  const first = await getBody(user.get('/stash?limit=2'));
  const second = await getBody(
    user.get(`/stash?limit=2&cursor=${first.nextCursor}`),
  );
  const ids = [...first.items, ...second.items].map(yarn => yarn.id);
  expect(new Set(ids).size).toBe(3);
  expect(second.nextCursor).toBeNull();
});

test.each([
  ['GET', ''],
  ['PATCH', ''],
  ['DELETE', ''],
  ['POST', '/use-up'],
])(
  '%s /stash/:id%s answers 404 for another user’s yarn',
  async (method, suffix) => {
    const yarn = await createStashYarn(owner);
    const response = await otherUser.sendRequest(
      method,
      `/stash/${yarn.id}${suffix}`,
    );
    expect(response.status).toBe(404);
    expect(await getBody(owner.get(`/stash/${yarn.id}`))).toEqual(yarn);
  },
);

describe('PATCH /stash/:id', () => {
  test('keeps the fields that it does not name', async () => {
    const { url } = await uploadPhoto(owner);
    const yarn = await createStashYarn(owner, { dyeLot: '07', photoUrl: url });
    const updatedYarn = await getBody(
      owner.patch(`/stash/${yarn.id}`, { skeins: 5 }),
    );
    expect(updatedYarn).toEqual({
      ...yarn,
      skeins: 5,
      updatedAt: expect.any(String),
    });
  });

  test.each([
    [{ colorHex: '#1F4E79' }, false],
    [{ skeins: 3 }, true],
  ])(
    'after %j a guessed color has colorGuessed = %s',
    async (changes, expected) => {
      const yarn = buildStashYarn({ id: randomUUID(), colorGuessed: true });
      await getBody(owner.post('/stash/import', { yarns: [yarn] }));
      const updatedYarn = await getBody(
        owner.patch(`/stash/${yarn.id}`, changes),
      );
      expect(updatedYarn.colorGuessed).toBe(expected);
    },
  );
});

test('importing a deleted yarn restores it as it was', async () => {
  const { url } = await uploadPhoto(owner);
  const { id } = await createStashYarn(owner, { photoUrl: url });
  const yarn = await getBody(owner.post(`/stash/${id}/use-up`));
  await getBody(owner.delete(`/stash/${id}`));
  expect((await owner.get(`/stash/${id}`)).status).toBe(404);

  await getBody(
    owner.post('/stash/import', { yarns: [{ ...yarn, usedUp: true }] }),
  );
  expect(await getBody(owner.get(`/stash/${id}`))).toEqual({
    ...yarn,
    skeins: 0,
    updatedAt: expect.any(String),
  });
});

describe('POST /stash/import', () => {
  test('stores nothing if one yarn is invalid', async () => {
    const user = await createUser();
    const yarns = [buildStashYarn(), buildStashYarn({ skeins: 0 })];
    const response = await user.post('/stash/import', { yarns });
    expect(Object.keys(response.body.fields)).toEqual(['yarns.1.skeins']);
    expect(await listStashYarns(user)).toEqual([]);
  });

  test('rejects an id that is listed twice', async () => {
    const yarn = buildStashYarn({ id: randomUUID() });
    const response = await owner.post('/stash/import', { yarns: [yarn, yarn] });
    expect(response.status).toBe(400);
  });

  test('a retry adds nothing', async () => {
    const yarns = [buildStashYarn({ id: randomUUID() })];
    await getBody(owner.post('/stash/import', { yarns }));
    expect(await getBody(owner.post('/stash/import', { yarns }))).toEqual({
      importedCount: 0,
    });
  });

  test('leaves out another user’s photo', async () => {
    const { url } = await uploadPhoto(otherUser);
    const yarn = buildStashYarn({ id: randomUUID(), photoUrl: url });
    await getBody(owner.post('/stash/import', { yarns: [yarn] }));
    expect((await getBody(owner.get(`/stash/${yarn.id}`))).photoUrl).toBeNull();
  });
});

test('a stash holds 10,000 yarns and no more', async () => {
  const user = await createUser();
  const yarns = Array.from({ length: 10_000 }, () => buildStashYarn());
  await getBody(user.post('/stash/import', { yarns }));

  const response = await user.post('/stash', buildStashYarn());
  expect(response).toMatchObject({ status: 409, body: { code: 'stash_full' } });
  expect(await listStashYarns(user)).toHaveLength(10_000);
});

describe.each([
  ['deleted', (user, path) => user.delete(path)],
  ['left without it', (user, path) => user.patch(path, { photoUrl: null })],
])('the photo of a yarn that is %s', (_name, dropPhoto) => {
  async function getStatusAfter(hourCount) {
    const user = await server.createUser();
    const { url } = await uploadPhoto(user);
    const { id } = await createStashYarn(user, { photoUrl: url });
    await server.advanceClock(25 * 3600, user);
    await server.runSweeps();
    await dropPhoto(user, `/stash/${id}`);
    await server.advanceClock(hourCount * 3600, user);
    await server.runSweeps();
    await user.post('/stash/import', {
      yarns: [buildStashYarn({ photoUrl: url })],
    });
    return (await server.guest.get(url)).status;
  }

  test('stays for an undo', async () => {
    expect(await getStatusAfter(1)).toBe(200);
  });

  test('is gone after a day', async () => {
    expect(await getStatusAfter(25)).toBe(404);
  });
});
