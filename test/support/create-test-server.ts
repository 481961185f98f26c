import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addYears } from 'date-fns/addYears';
import {
  createDevServer,
  type DependencyOverrides,
} from '../../dev/server/create-dev-server.ts';
import { Database } from '../../server/src/core/database/database.ts';
import { JobWorker } from '../../server/src/core/jobs/job-worker.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import { ApiClient, registerUser, type TestUser } from './api-client.ts';
import { findFreePort } from './free-port.ts';
import { createTestDatabase } from './test-database.ts';

interface UserOptions {
  username?: string;
  verified?: boolean;
  premium?: boolean;
  moderator?: boolean;
}

/**
 * Starts the real server on its own database.
 * Jobs and sweeps run only through `runJobs` and `runSweeps`, so a test controls their order.
 */
export async function createTestServer(overrides: DependencyOverrides = {}) {
  const testDatabase = await createTestDatabase();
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

  const database = app.get(Database);
  return {
    ...server,
    database,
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

    /** The user is verified unless `options.verified` is false. */
    async createUser({ premium, moderator, ...options }: UserOptions = {}) {
      const user = await registerUser(url, options);
      await updateUser(database, user.id, {
        premiumUntil: premium ? addYears(clock.now(), 1) : null,
        role: moderator ? 'moderator' : 'member',
      });
      return user;
    },

    createUsers: (count: number) =>
      Promise.all(Array.from({ length: count }, () => registerUser(url))),

    /** Signs `users` in again, since their access tokens expire with the clock. */
    async advanceClock(seconds: number, ...users: TestUser[]) {
      clock.advanceSeconds(seconds);
      await Promise.all(users.map(user => user.startSession()));
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
