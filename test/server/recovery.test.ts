import {
  mkdir,
  mkdtemp,
  readdir,
  rm,
  utimes,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from '../../server/src/core/database/database.ts';
import { runTransaction } from '../../server/src/core/database/transactions.ts';
import { JobLeases } from '../../server/src/core/jobs/job-leases.ts';
import { JobQueue } from '../../server/src/core/jobs/job-queue.ts';
import { deleteStaleTemporaryFiles } from '../../server/src/core/temporary-file-sweeper.ts';
import { getBody } from '../support/api-client.ts';
import { createKal } from '../support/kal-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const TEST_JOB = { name: 'test_job' };

const server = await startTestServer({ settings: { logLevel: 'error' } });
const queue = server.app.get(JobQueue);
const leases = server.app.get(JobLeases);
const handleJob = vi.fn();
queue.registerHandler(TEST_JOB, handleJob);

afterEach(async () => {
  handleJob.mockReset();
  await server.database.execute(sql`delete from graphile_worker._private_jobs`);
});

/** Leaves a job as a worker would that took it `ageSeconds` ago and then died. Returns how often it runs afterwards. */
async function countRunsAfterCrash({
  ageSeconds = 60,
  attempts = 1,
  maxAttempts = 25,
}) {
  await queue.enqueue(server.database, TEST_JOB, {}, { maxAttempts });
  await server.database.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = 'dead-worker', locked_at = now() - make_interval(secs => ${ageSeconds}), attempts = ${attempts}`);
  await leases.runCycle();
  await server.runJobs();
  return handleJob.mock.calls.length;
}

test('the job of a dead worker runs again', async () => {
  expect(await countRunsAfterCrash({})).toBe(1);
});

test('a job that was taken a moment ago stays locked', async () => {
  expect(await countRunsAfterCrash({ ageSeconds: 1 })).toBe(0);
});

test('an interrupted last attempt is repeated', async () => {
  expect(await countRunsAfterCrash({ attempts: 3, maxAttempts: 3 })).toBe(1);
});

test('a job that keeps crashing its worker is given up', async () => {
  expect(await countRunsAfterCrash({ attempts: 30, maxAttempts: 30 })).toBe(0);
});

test('a long job stays locked while it runs', async () => {
  let lockedJobCount;
  handleJob.mockImplementationOnce(async () => {
    await server.database.execute(
      sql`update graphile_worker._private_jobs set locked_at = now() - interval '1 hour'`,
    );
    await leases.runCycle();
    lockedJobCount = await server.database.$count(
      sql`graphile_worker.jobs`,
      sql`locked_by is not null`,
    );
  });
  await queue.enqueue(server.database, TEST_JOB, {});
  await server.runJobs();
  expect(lockedJobCount).toBe(1);
});

test('a connection lost at BEGIN returns to the pool', async () => {
  const database = createDatabase({
    databaseUrl: server.databaseUrl,
    databasePoolSize: 1,
  });
  database.$client.once('acquire', client => client.end());
  await expect(runTransaction(database, async () => {})).rejects.toThrow(
    'begin',
  );
  expect(await runTransaction(database, async () => 'committed')).toBe(
    'committed',
  );
  await database.$client.end();
});

test('a socket receives no KAL events after a removal that its relay missed', async () => {
  const kal = await createKal(server);
  const socket = await connectSocket(kal.member);
  await server.database.execute(sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN %'`);
  await server.database.execute(
    sql`delete from thread_members where user_id = ${kal.member.id}`,
  );
  await getBody(kal.host.post(`${kal.path}/milestones`, { percent: 10 }));
  await socket.waitForDisconnect();
  expect(await socket.listEvents('milestone:new')).toEqual([]);
});

test('only the server’s own stale temporary files are deleted', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'woolgather-sweep-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(join(directory, 'woolgather-transcode-old'));
  for (const name of [
    'woolgather-transcode-old/input',
    'woolgather-upload-old',
    'unrelated',
  ]) {
    await writeFile(join(directory, name), '');
  }
  for (const name of await readdir(directory)) {
    await utimes(join(directory, name), 0, 0);
  }
  await writeFile(join(directory, 'woolgather-upload-new'), '');

  await deleteStaleTemporaryFiles(directory);
  expect(await readdir(directory)).toEqual([
    'unrelated',
    'woolgather-upload-new',
  ]);
});
