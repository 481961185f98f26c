import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { createDeployment, routeUserTo } from '../support/deployment.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { publishClip } from '../support/video-fixtures.ts';
import { createClip } from './support/clips.ts';
import { runDocumentedCommands } from './support/documented-commands.ts';
import { createReleaseEntry, setUpDrill } from './support/drill-deployment.ts';
import { VENDOR_ENTRY_PATH } from './support/install-release.ts';
import { createSampleRecords } from './support/sample-records.ts';

const entry = createReleaseEntry(VENDOR_ENTRY_PATH);
const { cluster, deployment: original } = await setUpDrill(entry);
const restored = await createDeployment(
  entry,
  await cluster.createDatabase('restored'),
);
afterAll(restored.close);

let records, waitingVideo, restoredUser, expectedState, restoredState;

/** Every row of every table, and the checksum of every media file. */
async function readState({ queryRows, environment }) {
  const rowsByTable = {};
  for (const { name } of await queryRows(
    'select relid::regclass::text as name from pg_stat_user_tables',
  )) {
    rowsByTable[name] = await queryRows(
      `select record::text from ${name} as record order by 1`,
    );
  }
  const { stdout } = await execa({
    cwd: environment.MEDIA_DIR,
    lines: true,
  })`find . -type f -exec sha256sum {} +`;
  return { rowsByTable, checksums: stdout.toSorted() };
}

beforeAll(async () => {
  const server = await original.startProcess({ RUN_WORKER: 'false' });
  records = await createSampleRecords(original, server);
  const { user } = records;
  await getBody(
    user.post('/purchases', { transactionId: `tokens_50:${user.id}:1` }),
  );
  waitingVideo = await publishClip(user, await createClip());
  expectedState = await readState(original);

  const BACKUP_DIR = join(restored.directory, 'backup');
  await runDocumentedCommands('backup', {
    env: { ...original.environment, BACKUP_DIR },
  });
  await server.stop('SIGKILL');
  await rm(original.environment.MEDIA_DIR, { recursive: true });
  await runDocumentedCommands('restore', {
    env: { ...restored.environment, BACKUP_DIR },
  });

  restoredState = await readState(restored);
  const { SIGNING_SECRET } = original.environment;
  restoredUser = routeUserTo(
    await restored.startProcess({ SIGNING_SECRET }),
    user,
  );
});

test('every row is restored', () => {
  expect(expectedState.rowsByTable.messages).not.toHaveLength(0);
  expect(restoredState.rowsByTable).toEqual(expectedState.rowsByTable);
});

test('every file is restored', () => {
  expect(expectedState.checksums).not.toHaveLength(0);
  expect(restoredState.checksums).toEqual(expectedState.checksums);
});

test('a member is still signed in, with their tokens', async () => {
  expect(await getBody(restoredUser.get('/wallet'))).toEqual({ balance: 50 });
});

test('a photo is served from the new address', async () => {
  const { photos } = await getBody(
    restoredUser.get(`/projects/${records.project.id}`),
  );
  expect((await restoredUser.get(photos[0].url)).status).toBe(200);
});

test('a clip that was waiting is transcoded', async () => {
  await expect
    .poll(() => getBody(restoredUser.get(`/videos/${waitingVideo.id}`)), {
      timeout: 120_000,
      interval: 200,
    })
    .toMatchObject({ status: 'published' });
});

test('a new project can be published and found', async () => {
  const { id } = await publishProject(restoredUser, { title: 'Phoenix shawl' });
  expect(
    (await getBody(restoredUser.get('/projects?q=phoenix'))).items,
  ).toMatchObject([{ id }]);
});
