import { Module } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { OAuth2Service } from 'oauth2-mock-server';
import type { Settings } from '../../server/src/core/settings.ts';
import {
  createServer,
  type ServerDependencies,
} from '../../server/src/create-server.ts';
import { createDiskMediaStore } from '../../server/src/media/disk-media-store.ts';
import { AdjustableClock } from './adjustable-clock.ts';
import type { DevEnvironment } from './dev-environment.ts';
import { DevController } from './dev.controller.ts';
import { createLocalIdentityProvider } from './local-identity-provider.ts';
import { LocalStoreController } from './local-store/local-store.controller.ts';
import { LocalStore } from './local-store/local-store.ts';
import { createLocalVerifier } from './local-store/local-verifier.ts';
import { Outbox } from './outbox.ts';

// The preview on any port of this machine or of a private network, but no website.
const PREVIEW_ORIGIN_PATTERN =
  /^http:\/\/(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?$/;

export interface DevServer {
  app: NestFastifyApplication;
  url: string;
  identityService: OAuth2Service;
  clock: AdjustableClock;
  outbox: Outbox;
}

export type DependencyOverrides = Partial<
  Omit<ServerDependencies, 'settings'>
> & { settings?: Partial<Settings> };

@Module({})
class DevModule {}

function createDevSettings(environment: DevEnvironment): Settings {
  const publicHost =
    environment.HOST === '0.0.0.0' ? '127.0.0.1' : environment.HOST;
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: 10,
    signingSecret: 'development-signing-secret-not-for-release',
    publicUrl:
      environment.PUBLIC_URL ?? `http://${publicHost}:${environment.PORT}`,
    contactEmail: 'hello@woolgather.example',
    iosTeamId: 'LOCALTEAM1',
    // Of android/app/debug.keystore.
    androidCertificateFingerprints: [
      'FA:C6:17:45:DC:09:03:78:6F:B9:ED:E6:2A:96:2B:39:9F:73:48:F0:BB:6F:89:9B:83:32:66:75:91:03:3B:9C',
    ],
    trustedProxies: [],
    allowedOrigins: [PREVIEW_ORIGIN_PATTERN],
    guestRequestsPerMinute: null,
    logLevel: 'warn',
  };
}

/** The real server with the stand-ins handed in. It is not yet listening. */
export async function createDevServer(
  environment: DevEnvironment,
  overrides: DependencyOverrides = {},
): Promise<DevServer> {
  const settings = { ...createDevSettings(environment), ...overrides.settings };
  const clock = new AdjustableClock();
  const outbox = new Outbox(clock);
  const store = new LocalStore(settings.databaseUrl, clock);
  const identity = await createLocalIdentityProvider(
    settings.publicUrl,
    PREVIEW_ORIGIN_PATTERN,
  );
  const app = await createServer(
    {
      clock,
      mailer: outbox,
      mediaStore: createDiskMediaStore(environment.MEDIA_DIR),
      identityProvider: identity.provider,
      pushSender: outbox,
      purchaseVerifier: createLocalVerifier(store),
      ...overrides,
      settings,
    },
    [
      {
        module: DevModule,
        controllers: [DevController, LocalStoreController],
        providers: [
          { provide: AdjustableClock, useValue: clock },
          { provide: Outbox, useValue: outbox },
          { provide: LocalStore, useValue: store },
        ],
      },
    ],
  );
  identity.addRoutes(app.getHttpAdapter().getInstance());
  return {
    app,
    identityService: identity.service,
    url: settings.publicUrl,
    clock,
    outbox,
  };
}
