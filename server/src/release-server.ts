import { readFile } from 'node:fs/promises';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { systemClock } from './core/clock.ts';
import { createServer, type ServerDependencies } from './create-server.ts';
import { toSettings, type Environment } from './environment.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { createDiskMediaStore } from './media/disk-media-store.ts';
import type { MediaStore } from './media/media-store.ts';
import { createS3MediaStore } from './media/s3-media-store.ts';
import { createAppleProvider } from './platform-auth/apple-provider.ts';
import type { IdentityProvider } from './platform-auth/identity-provider.ts';

async function createIdentityProvider(
  environment: Environment,
): Promise<IdentityProvider | null> {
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

function createMediaStore(environment: Environment): MediaStore {
  const {
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    S3_ENDPOINT: endpoint,
    S3_REGION: region,
  } = environment;
  if (!bucket || !accessKeyId || !secretAccessKey) {
    return createDiskMediaStore(environment.MEDIA_DIR);
  }
  return createS3MediaStore({
    bucket,
    region,
    endpoint,
    accessKeyId,
    secretAccessKey,
  });
}

type VendorAdapters = Pick<
  ServerDependencies,
  'pushSender' | 'purchaseVerifier'
>;

/** The application as the server and the operator's commands run it. */
export async function createReleaseServer(
  environment: Environment,
  vendorAdapters: VendorAdapters = { pushSender: null, purchaseVerifier: null },
): Promise<NestFastifyApplication> {
  return createServer({
    settings: toSettings(environment),
    clock: systemClock,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    identityProvider: await createIdentityProvider(environment),
    mediaStore: createMediaStore(environment),
    ...vendorAdapters,
  });
}
