import { migrateDatabase } from './core/database/migrate.ts';
import { JobWorker } from './core/jobs/job-worker.ts';
import { environmentSchema, readEnvironment } from './environment.ts';
import { createReleaseServer } from './release-server.ts';

const environment = readEnvironment(environmentSchema);

await migrateDatabase(environment.DATABASE_URL);

const app = await createReleaseServer(environment);
app.enableShutdownHooks();

if (environment.RUN_WORKER) {
  await app.get(JobWorker).start();
}
if (environment.RUN_API) {
  await app.listen(environment.PORT, environment.HOST);
}
