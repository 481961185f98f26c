import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Logger } from 'pino';
import { getDriverError } from './core/database/database-errors.ts';
import { migrateDatabase } from './core/database/migrate.ts';
import { JobWorker } from './core/jobs/job-worker.ts';
import { createLogger } from './core/logger.ts';
import {
  environmentSchema,
  readEnvironment,
  type Environment,
} from './environment.ts';

/** Prints `summary` and the cause on one line. */
function exitWithFailure(summary: string, error: unknown): never {
  // The AggregateError for a host name with several addresses has only a code.
  const { message, code } = getDriverError(error) as NodeJS.ErrnoException;
  console.error(`${summary}: ${message || code}`);
  process.exit(1);
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
}

/** Finishes the running requests, socket events and jobs. Exits with code 1 if that exceeds `timeoutSeconds`. */
async function drainServer(
  app: NestFastifyApplication,
  timeoutSeconds: number,
  logger: Logger,
): Promise<void> {
  setTimeout(() => {
    logger.error(`Shutdown timed out after ${timeoutSeconds} s`);
    process.exit(1);
  }, timeoutSeconds * 1000);
  // Nest would accept new connections until the last job has finished.
  app.getHttpServer().close();
  await app.close();
}

/** Migrates the database, runs the API, the worker or both until SIGTERM or SIGINT, and exits. */
export async function runServer(
  createApp: (environment: Environment) => Promise<NestFastifyApplication>,
): Promise<never> {
  const environment = readEnvironment(environmentSchema);
  const { RUN_API, RUN_WORKER, HOST, PORT } = environment;
  const logger = createLogger(environment.LOG_LEVEL);

  await migrateDatabase(environment.DATABASE_URL).catch(error =>
    exitWithFailure('Cannot use the database at DATABASE_URL', error),
  );
  if (!RUN_API && !RUN_WORKER) {
    logger.info('Database migrated');
    process.exit(0);
  }

  const app = await createApp(environment).catch(error =>
    exitWithFailure('Cannot start the server', error),
  );
  const stopSignal = waitForStopSignal();
  if (RUN_API) {
    // Nest logs the cause.
    await app.listen(PORT, HOST).catch(() => process.exit(1));
  }
  if (RUN_WORKER) {
    await app.get(JobWorker).start();
  }
  logger.info(
    { api: RUN_API && `${HOST}:${PORT}`, worker: RUN_WORKER },
    'Server started',
  );

  logger.info({ signal: await stopSignal }, 'Server stopping');
  await drainServer(app, environment.SHUTDOWN_TIMEOUT_SECONDS, logger);
  logger.info('Server stopped');
  process.exit(0);
}
