import { readFile } from 'node:fs/promises';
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
import { createDiskMediaStore } from './media/disk-media-store.ts';
import { createAppleProvider } from './platform-auth/apple-provider.ts';
import type { IdentityProvider } from './platform-auth/identity-provider.ts';

const environment = readEnvironment(environmentSchema);

async function createIdentityProvider(): Promise<IdentityProvider | null> {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_KEY_FILE: keyFile,
  } = environment;
  if (!clientId || !teamId || !keyId || !keyFile) {
    return null;
  }
  return createAppleProvider({
    clientId,
    teamId,
    keyId,
    privateKey: await readFile(keyFile, 'utf8'),
  });
}

await migrateDatabase(environment.DATABASE_URL);

const app = await createServer({
  settings: toSettings(environment),
  clock: systemClock,
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  identityProvider: await createIdentityProvider(),
  mediaStore: createDiskMediaStore(environment.MEDIA_DIR),
  pushSender: null,
  purchaseVerifier: null,
});
app.enableShutdownHooks();

if (environment.RUN_WORKER) {
  await app.get(JobWorker).start();
}
if (environment.RUN_API) {
  await app.listen(environment.PORT, environment.HOST);
}
