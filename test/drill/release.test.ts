import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/test-logins.ts';
import { ApiClient, getBody, registerUser } from '../support/api-client.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { createWorkbook } from '../support/stash-fixtures.ts';
import { setUpDrill } from './support/drill-deployment.ts';
import { startMailServer } from './support/mail-server.ts';

const releaseDirectory = inject('releaseDirectory');
const { cluster, deployment } = await setUpDrill();
const mailServer = await startMailServer();
const server = await deployment.startProcess({ SMTP_URL: mailServer.url });
const guest = new ApiClient(server.url);

test.each([
  'react-native',
  '@swc/core',
  'vitest',
  'drizzle-kit',
  'oauth2-mock-server',
])('%s is not installed', name => {
  expect(existsSync(join(releaseDirectory, 'node_modules', name))).toBe(false);
});

test('a member registers, verifies by mail and publishes, and another finds the project', async () => {
  const maker = await registerUser(server.url, { verified: false });
  await getBody(maker.post('/auth/code', { email: 'maker@example.com' }));
  await getBody(
    maker.post('/auth/verify', {
      code: mailServer.readCode('maker@example.com'),
    }),
  );
  const project = await publishProject(maker);

  const viewer = await registerUser(server.url, { verified: false });
  expect((await getBody(viewer.get('/projects'))).items).toMatchObject([
    { id: project.id },
  ]);
  expect(
    (await guest.get(project.photos[0].url)).headers.get('content-type'),
  ).toBe('image/jpeg');
});

test('the compiled worker thread reads a stash file', async () => {
  const user = await deployment.createUser(server);
  const workbook = createWorkbook({
    Stash: [
      ['Weight', 'Color', 'Yards per skein', 'Skeins'],
      ['DK', 'Navy', 230, 2],
    ],
  });
  const preview = await getBody(
    user.uploadFile('/stash/import/preview', workbook, 'stash.xlsx'),
  );
  expect(preview.rows).toMatchObject([{ status: 'ready' }]);
});

test('no dev route is declared', async () => {
  const paths = Object.keys((await getBody(guest.get('/openapi.json'))).paths);
  expect(paths).toContain('/projects');
  expect(paths.filter(path => path.startsWith('/dev'))).toEqual([]);
});

test.each([
  ['GET', '/dev/outbox'],
  ['GET', '/dev/openid/jwks'],
  ['POST', '/dev/clock'],
  ['POST', '/dev/store/purchases'],
])('%s %s does not exist', async (method, path) => {
  expect((await guest.sendRequest(method, path)).status).toBe(404);
});

test.each(TEST_LOGINS)(
  'the test login $username does not exist',
  async ({ username }) => {
    expect(
      (await guest.post('/auth/login', { username, password: TEST_PASSWORD }))
        .status,
    ).toBe(401);
  },
);

test('a purchase is refused without a verifier', async () => {
  const user = await deployment.createUser(server);
  expect(
    (await user.post('/purchases', { transactionId: '1' })).body.code,
  ).toBe('purchases_unavailable');
});

test('a process without the API and the worker migrates and exits', async () => {
  await expect(
    deployment.startProcess({
      DATABASE_URL: await cluster.createDatabase('unmigrated'),
      RUN_API: 'false',
      RUN_WORKER: 'false',
    }),
  ).rejects.toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('Database migrated'),
  });
});

test.each([
  [
    'a missing setting',
    { SIGNING_SECRET: '' },
    /^Invalid settings: .*SIGNING_SECRET.*$/,
  ],
  [
    'a port in use',
    { PORT: new URL(server.directUrl).port },
    /^.*address already in use.*$/,
  ],
])('%s fails the start with one line', async (_name, settings, pattern) => {
  await expect(deployment.startProcess(settings)).rejects.toMatchObject({
    exitCode: 1,
    output: expect.stringMatching(pattern),
  });
});
