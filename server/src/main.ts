import { systemClock } from './core/clock.ts';
import { migrateDatabase } from './core/database/migrate.ts';
import { JobWorker } from './core/jobs/job-worker.ts';
import { createServer } from './create-server.ts';
import {
  environmentSchema,
  readEnvironment,
  toSettings,
} from './environment.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';

const environment = readEnvironment(environmentSchema);

await migrateDatabase(environment.DATABASE_URL);

const app = await createServer({
  settings: toSettings(environment),
  clock: systemClock,
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  pushSender: null,
});
app.enableShutdownHooks();

if (environment.RUN_WORKER) {
  await app.get(JobWorker).start();
}
if (environment.RUN_API) {
  await app.listen(environment.PORT, environment.HOST);
}
