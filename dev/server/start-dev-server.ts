import { migrateDatabase } from '../../server/src/core/database/migrate.ts';
import { JobWorker } from '../../server/src/core/jobs/job-worker.ts';
import { isFfmpegInstalled } from '../../server/src/videos/ffmpeg-program.ts';
import { seedDatabase } from '../seed/seed-database.ts';
import { createDevServer, type DevServer } from './create-dev-server.ts';
import { ensureDatabase, SetupError } from './database-setup.ts';
import type { DevEnvironment } from './dev-environment.ts';

/** Creates and migrates the database, then runs the API and the job worker. */
export async function startDevServer(
  environment: DevEnvironment,
): Promise<DevServer> {
  await ensureDatabase(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);
  const server = await createDevServer(environment);
  await seedDatabase(server, environment.SEED, {
    onStart: () => console.log('Adding sample members and projects…'),
  });
  await server.app.get(JobWorker).start();
  await server.app.listen(environment.PORT, environment.HOST).catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(
          `Port ${environment.PORT} is in use. Stop the other program, or set PORT.`,
        )
      : error;
  });
  if (!(await isFfmpegInstalled())) {
    console.log('Video upload is off, because FFmpeg is not installed.');
  }
  return server;
}

/** Prints a `SetupError` as its one line, and any other error in full. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
