import { randomInt, randomUUID } from 'node:crypto';
import { purchaseSchema } from '@woolgather/domain/billing/records';
import { definePage } from '@woolgather/domain/pagination';
import {
  projectSchema,
  projectSummarySchema,
} from '@woolgather/domain/projects/records';
import {
  sessionSchema,
  userProfileSchema,
} from '@woolgather/domain/users/records';
import { describe, expect, test } from 'vitest';
import { createAuthenticatedApi } from '../../src/services/authenticatedApi.ts';
import { createAxiosApi } from '../../src/services/axiosApi.ts';
import { sendFile } from '../../src/services/media.ts';
import { MemoryServer } from '../memory-api/memory-server.ts';
import { readCode, TEST_PASSWORD, TestUser } from '../support/api-client.ts';
import { obtainCredentials } from '../support/platform-fixtures.ts';
import { buildProjectYarn, createPhoto } from '../support/project-fixtures.ts';
import { createStoreTransaction } from '../support/purchase-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const memoryServer = new MemoryServer();

async function createFormData({ name }) {
  const formData = new FormData();
  formData.set('file', new Blob([await createPhoto()]), name);
  return formData;
}

const BACKENDS = {
  'the server': {
    createApi: () => createAxiosApi({ baseUrl: server.url, createFormData }),
    readCode: email => readCode(server.url, email),
    obtainCredentials: () => obtainCredentials(server),
    createTransaction: (id, productId) =>
      createStoreTransaction(
        Object.assign(new TestUser(server.url), { id }),
        productId,
      ),
  },
  'the in-memory API': {
    createApi: () => createAuthenticatedApi(memoryServer.handleRequest),
    readCode: email => memoryServer.readCode(email),
    obtainCredentials: () => ({ identityToken: randomUUID(), nonce: 'nonce' }),
    createTransaction: (_id, productId) =>
      memoryServer.createStoreTransaction(productId),
  },
};

function expectFailure(request, failure) {
  return expect(request).rejects.toMatchObject({ failure });
}

describe.each(Object.entries(BACKENDS))('%s', (_name, backend) => {
  function createGuest() {
    const api = backend.createApi();
    return {
      api,
      get: (url, params?) => api.request({ url, params }),
      post: (url, body) => api.request({ url, method: 'POST', body }),
      put: url => api.request({ url, method: 'PUT' }),
    };
  }

  async function createUser({ verified = true } = {}) {
    const client = createGuest();
    const username = `maker_${randomInt(1e9)}`;
    const email = `${username}@example.com`;
    const session = await client.post('/auth/register', {
      username,
      password: TEST_PASSWORD,
    });
    // Without the access token, the next request has to refresh.
    client.api.setCredentials({ refreshToken: session.refreshToken });
    await client.post('/auth/code', { email });
    if (verified) {
      await client.post('/auth/verify', {
        code: await backend.readCode(email),
      });
    }
    return { ...client, username, id: session.user.id };
  }

  async function publishProject(user, fields = {}) {
    const photo = await sendFile(user.api, {
      name: 'hat.jpg',
      type: 'image/jpeg',
    });
    return user.post('/projects', {
      title: 'Ember beanie',
      difficulty: 'easy',
      needleMm: 4.5,
      photoUrls: [photo.url],
      yarns: [buildProjectYarn()],
      ...fields,
    });
  }

  test('signs a verified user in', async () => {
    const { username } = await createUser();
    const session = await createGuest().post('/auth/login', {
      username,
      password: TEST_PASSWORD,
    });
    expect(session).toEqual(expect.schemaMatching(sessionSchema));
    expect(session.user).toMatchObject({ username, verified: true });
  });

  test('refuses a wrong password', async () => {
    const { username } = await createUser();
    await expectFailure(
      createGuest().post('/auth/login', { username, password: 'wrong' }),
      { status: 401, message: 'Wrong username or password' },
    );
  });

  test('refuses a taken username in any letter case', async () => {
    const username = (await createUser()).username.toUpperCase();
    await expectFailure(
      createGuest().post('/auth/register', {
        username,
        password: TEST_PASSWORD,
      }),
      { status: 409, code: 'username_taken', message: 'Username taken' },
    );
  });

  test('asks a first platform sign-in for a username', async () => {
    const credentials = await backend.obtainCredentials();
    const guest = createGuest();
    await expectFailure(guest.post('/auth/platform', credentials), {
      status: 409,
      code: 'username_required',
    });
    const { user } = await guest.post('/auth/platform', {
      ...credentials,
      username: 'private_purl',
    });
    expect(user).toMatchObject({ verified: true, hasPassword: false });
  });

  test('credits a transaction once', async () => {
    const user = await createUser();
    const transactionId = await backend.createTransaction(user.id, 'tokens_50');
    await user.post('/purchases', { transactionId });
    expect(await user.post('/purchases', { transactionId })).toEqual(
      expect.schemaMatching(purchaseSchema),
    );
    expect(await user.get('/wallet')).toEqual({ balance: 50 });
  });

  test('refuses an unknown transaction', async () => {
    const user = await createUser();
    await expectFailure(
      user.post('/purchases', { transactionId: 'invented' }),
      { status: 409, code: 'purchase_unknown' },
    );
  });

  test('refuses the feed to a guest', () =>
    expectFailure(createGuest().get('/projects'), { status: 401 }));

  test('refuses a publish by an unverified user', async () => {
    await expectFailure(publishProject(await createUser({ verified: false })), {
      status: 403,
      code: 'unverified',
    });
  });

  test('names an invalid field', async () => {
    await expectFailure(publishProject(await createUser(), { needleMm: 30 }), {
      status: 400,
      fields: { needleMm: expect.stringContaining('2.0–25.0') },
    });
  });

  test('returns a published project with its likes', async () => {
    const { id } = await publishProject(await createUser());
    const viewer = await createUser();
    await viewer.put(`/projects/${id}/like`);
    const project = await viewer.get(`/projects/${id}`);
    expect(project).toEqual(expect.schemaMatching(projectSchema));
    expect(project).toMatchObject({
      title: 'Ember beanie',
      liked: true,
      likeCount: 1,
    });
  });

  test('counts a repeated publish once on the profile', async () => {
    const user = await createUser();
    const id = randomUUID();
    await publishProject(user, { id });
    await publishProject(user, { id });
    const profile = await user.get(`/users/${user.username}`);
    expect(profile).toEqual(expect.schemaMatching(userProfileSchema));
    expect(profile.projectCount).toBe(1);
  });

  test('filters the feed by a list of difficulties', async () => {
    const user = await createUser();
    const { id } = await publishProject(user, { difficulty: 'beginner' });
    await publishProject(user, { difficulty: 'advanced' });
    const page = await user.get('/projects', {
      ownerId: user.id,
      difficulty: ['beginner', 'easy'],
      weight: [],
      cursor: null,
    });
    expect(page).toEqual(
      expect.schemaMatching(definePage(projectSummarySchema)),
    );
    expect(page).toMatchObject({ items: [{ id }], nextCursor: null });
  });

  test('hides a project from a user whom its owner blocked', async () => {
    const [owner, viewer] = [await createUser(), await createUser()];
    const { id } = await publishProject(owner);
    await owner.put(`/blocks/${viewer.id}`);
    await expectFailure(viewer.get(`/projects/${id}`), {
      status: 404,
      code: 'not_found',
    });
  });
});
