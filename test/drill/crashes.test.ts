import { setTimeout } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { Random } from '../../bench/data/random.ts';
import { systemClock } from '../../server/src/core/clock.ts';
import { createDiskMediaStore } from '../../server/src/media/disk-media-store.ts';
import { getThumbnailKey } from '../../server/src/core/media-urls.ts';
import { getBody } from '../support/api-client.ts';
import { sendDirectMessage } from '../support/conversation-fixtures.ts';
import { buildKalRequest } from '../support/kal-fixtures.ts';
import { createPhoto, publishProject } from '../support/project-fixtures.ts';
import { connectSocket } from '../support/test-socket.ts';
import { publishClip } from '../support/video-fixtures.ts';
import { waitUntil } from '../support/wait-until.ts';
import { createClip } from './support/clips.ts';
import { createReleaseEntry, setUpDrill } from './support/drill-deployment.ts';
import { IS_SHORT, SEED } from './support/drill-options.ts';
import { VENDOR_ENTRY_PATH } from './support/install-release.ts';
import { VIOLATION_QUERIES } from './support/invariants.ts';
import { Workload } from './support/workload.ts';

const KILL_COUNT = IS_SHORT ? 6 : 50;
const CLIENT_COUNT = 4;
const DATABASE_DOWNTIME_MS = 3000;
const RECOVERY_TIMEOUT_MS = 240_000;

const { cluster, deployment } = await setUpDrill(
  createReleaseEntry(VENDOR_ENTRY_PATH),
);
const { queryRows } = deployment;
const processes = await Promise.all([
  deployment.startProcess({ RUN_WORKER: 'false' }),
  deployment.startProcess({ RUN_WORKER: 'false' }),
  deployment.startProcess({ RUN_API: 'false' }),
]);
const [firstApi, secondApi, worker] = processes;
const workload = await createWorkload();

async function hasRows(query: string) {
  return (await queryRows(`${query} limit 1`)).length > 0;
}

async function isWorkerIdle() {
  return !(await hasRows(`
    select from videos where status = 'processing'
    union all select from graphile_worker.jobs where attempts < max_attempts or locked_at is not null`));
}

function waitForRunningJob() {
  return waitUntil(() =>
    hasRows(
      `select from graphile_worker.jobs where locked_at > now() - interval '1 second'`,
    ),
  );
}

async function createWorkload() {
  const files = { photo: await createPhoto(), clip: await createClip() };
  const host = await deployment.createUser(firstApi);
  const project = await publishProject(host);
  const video = await publishClip(host, files.clip);
  const kal = await getBody(
    host.post('/kals', buildKalRequest({ clock: systemClock })),
  );
  await getBody(host.put('/me/push-token', { token: 'host-phone' }));
  await waitUntil(isWorkerIdle);
  return new Workload({
    deployment,
    servers: [firstApi, secondApi],
    targets: {
      username: host.username,
      projectId: project.id,
      videoId: video.id,
      kalId: kal.id,
    },
    files,
  });
}

async function restartDatabase(mode: 'fast' | 'immediate') {
  await waitForRunningJob();
  await cluster.stop(mode);
  await setTimeout(DATABASE_DOWNTIME_MS);
  await cluster.start();
}

async function injectFaults() {
  const random = new Random(SEED);
  for (let killNumber = 1; killNumber <= KILL_COUNT; killNumber++) {
    const target = processes[killNumber % processes.length];
    await setTimeout(random.nextInteger(200, 1000));
    if (target === worker) {
      await waitForRunningJob();
    }
    await target.stop('SIGKILL');
    await target.start();
    if (killNumber === KILL_COUNT / 2) {
      await restartDatabase('fast');
    }
  }
  // No kill follows, so each process has to recover from this one by itself.
  await restartDatabase('immediate');
}

beforeAll(async () => {
  await Promise.all([
    workload.run(CLIENT_COUNT),
    injectFaults().finally(() => workload.stop()),
  ]);
  await waitUntil(isWorkerIdle, RECOVERY_TIMEOUT_MS);
  console.table({
    kills: KILL_COUNT,
    'interrupted requests': workload.interruptedCount,
    'requeued jobs': worker.findLogLines('was interrupted').length,
    ...Object.fromEntries(
      Object.entries(workload.acknowledgedIds).map(([tableName, ids]) => [
        tableName,
        ids.length,
      ]),
    ),
  });
});

test.each([
  'projects',
  'messages',
  'purchases',
  'gift_sends',
  'videos',
  'comments',
  'milestones',
  'stash_yarns',
  'conversations',
])('%s holds exactly what was acknowledged', async tableName => {
  const { projectId, videoId } = workload.options.targets;
  const rows = await queryRows(
    `select id from ${tableName} where id <> all($1) order by id`,
    [[projectId, videoId]],
  );
  expect(rows.map(row => row.id)).toEqual(
    workload.acknowledgedIds[tableName].toSorted(),
  );
});

test.each(Object.entries(VIOLATION_QUERIES))(
  '%s',
  async (_invariant, query) => {
    expect(await queryRows(query)).toEqual([]);
  },
);

test('every published photo and video has its files', async () => {
  const store = createDiskMediaStore(deployment.environment.MEDIA_DIR);
  const rows = await queryRows(
    'select key from project_photos union all select key from videos',
  );
  for (const key of rows.flatMap(row => [row.key, getThumbnailKey(row.key)])) {
    expect(await store.getFileSize(key)).toBeGreaterThan(0);
  }
});

test('no process exited by itself', () => {
  expect(deployment.listCrashLogs()).toEqual([]);
});

test('no request failed with status 500', () => {
  expect(
    processes.flatMap(server => server.findLogLines('failed with status 500')),
  ).toEqual([]);
});

test('chat crosses between the processes afterwards', async () => {
  const recipient = await deployment.createUser(secondApi);
  const socket = await connectSocket(recipient);
  await sendDirectMessage(
    await deployment.createUser(firstApi),
    recipient,
    'Still here',
  );
  expect((await socket.waitForEvent('message:new')).body).toBe('Still here');
});
