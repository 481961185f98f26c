import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDevServer,
  type DependencyOverrides,
} from '../../dev/server/create-dev-server.ts';
import { Database } from '../../server/src/core/database/database.ts';
import { JobWorker } from '../../server/src/core/jobs/job-worker.ts';
import { ApiClient, type TestUser } from './api-client.ts';
import { findFreePort } from './free-port.ts';
import { createTestDatabase } from './test-database.ts';
import { createUser, type UserOptions } from './user-fixtures.ts';

/**
 * Starts the real server on its own database.
 * Jobs and sweeps run only through `runJobs` and `runSweeps`, so a test controls their order.
 */
export async function createTestServer(
  overrides: DependencyOverrides = {},
  existingDatabase?: Awaited<ReturnType<typeof createTestDatabase>>,
) {
  const testDatabase = existingDatabase ?? (await createTestDatabase());
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'woolgather-media-'));
  const port = await findFreePort();
  const server = await createDevServer(
    {
      DATABASE_URL: testDatabase.url,
      HOST: '127.0.0.1',
      PORT: port,
      MEDIA_DIR: mediaDirectory,
      SEED: 'none',
    },
    overrides,
  );
  const { app, url, clock } = server;
  await app.listen(port, '127.0.0.1');

  return {
    ...server,
    database: app.get(Database),
    databaseUrl: testDatabase.url,
    mediaDirectory,
    guest: new ApiClient(url),
    runJobs: () => app.get(JobWorker).runQueuedJobs(),
    runSweeps: () => app.get(JobWorker).runSweeps(),

    async close() {
      await app.close();
      await testDatabase.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },

    createUser: (options?: UserOptions) => createUser(server, options),
    createUsers: (count: number) =>
      Promise.all(Array.from({ length: count }, () => createUser(server))),

    /** Signs `users` in again, since their access tokens expire with the clock. */
    async advanceClock(seconds: number, ...users: TestUser[]) {
      clock.advanceSeconds(seconds);
      await Promise.all(users.map(user => user.startSession()));
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
