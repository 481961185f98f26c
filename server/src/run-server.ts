import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Logger } from 'pino';
import { getDriverError } from './core/database/database-errors.ts';
import { migrateDatabase } from './core/database/migrate.ts';
import { ConnectionDrainer } from './core/http/stalled-connections.ts';
import { JobWorker } from './core/jobs/job-worker.ts';
import { createLogger } from './core/logger.ts';
import { readServerEnvironment, type Environment } from './environment.ts';
import { serveMetrics } from './metrics.ts';
import { reportDependencies } from './startup-report.ts';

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

/**
 * Finishes the running requests, socket events and jobs. Requests get half of `timeoutSeconds`, so that a slow client
 * cannot fail the stop. Exits with code 1 after all of it.
 */
async function drainServer(
  app: NestFastifyApplication,
  connections: ConnectionDrainer,
  timeoutSeconds: number,
  logger: Logger,
): Promise<void> {
  setTimeout(() => {
    logger.error(`Shutdown timed out after ${timeoutSeconds} s`);
    process.exit(1);
  }, timeoutSeconds * 1000);
  // Nest would accept new connections until the last job has finished.
  connections.startDraining((timeoutSeconds * 1000) / 2);
  await app.close();
}

/** Migrates the database, runs the API, the worker or both until SIGTERM or SIGINT, and exits. */
export async function runServer(
  createApp: (environment: Environment) => Promise<NestFastifyApplication>,
): Promise<never> {
  const environment = readServerEnvironment();
  const { RUN_API, RUN_WORKER, HOST, PORT, METRICS_HOST, METRICS_PORT } =
    environment;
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
  const connections = new ConnectionDrainer(app.getHttpServer());
  const stopSignal = waitForStopSignal();
  if (METRICS_PORT !== undefined) {
    await serveMetrics(app, METRICS_HOST, METRICS_PORT).catch(error =>
      exitWithFailure('Cannot serve metrics on METRICS_PORT', error),
    );
  }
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
  reportDependencies(environment, logger);

  logger.info({ signal: await stopSignal }, 'Server stopping');
  await drainServer(
    app,
    connections,
    environment.SHUTDOWN_TIMEOUT_SECONDS,
    logger,
  );
  logger.info('Server stopped');
  process.exit(0);
}
