import 'reflect-metadata';
import { Module, type DynamicModule } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AdmissionInterceptor } from './access/admission.interceptor.ts';
import { AppModule } from './app.module.ts';
import { PurchaseVerifier } from './billing/purchase-verifier.ts';
import { Clock } from './core/clock.ts';
import { ErrorFilter } from './core/http/error.filter.ts';
import { createFastifyAdapter } from './core/http/fastify-adapter.ts';
import { compressLargeReplies } from './core/http/large-replies.ts';
import { serveOpenApi } from './core/http/openapi.ts';
import { ValidationPipe } from './core/http/validation.pipe.ts';
import { createLogger, createNestLogger } from './core/logger.ts';
import { Settings } from './core/settings.ts';
import { Mailer } from './mail/mailer.ts';
import { MediaStore } from './media/media-store.ts';
import { IdentityProvider } from './platform-auth/identity-provider.ts';
import { PushSender } from './push/push-sender.ts';
import { PostgresIoAdapter } from './realtime/postgres-io-adapter.ts';

/** Everything that an entry point hands in. Null turns the capability off. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  identityProvider: IdentityProvider | null;
  pushSender: PushSender | null;
  purchaseVerifier: PurchaseVerifier | null;
}

@Module({})
class RootModule {}

function createRootModule(
  dependencies: ServerDependencies,
  extraModules: DynamicModule[],
): DynamicModule {
  const providers = [
    { provide: Settings, useValue: dependencies.settings },
    { provide: Clock, useValue: dependencies.clock },
    { provide: Mailer, useValue: dependencies.mailer },
    { provide: MediaStore, useValue: dependencies.mediaStore },
    { provide: IdentityProvider, useValue: dependencies.identityProvider },
    { provide: PushSender, useValue: dependencies.pushSender },
    { provide: PurchaseVerifier, useValue: dependencies.purchaseVerifier },
  ];
  return {
    module: RootModule,
    global: true,
    imports: [AppModule, ...extraModules],
    providers,
    exports: providers,
  };
}

/** Builds the application on a migrated database. The caller starts listening, starts `JobWorker`, or both. */
export async function createServer(
  dependencies: ServerDependencies,
  extraModules: DynamicModule[] = [],
): Promise<NestFastifyApplication> {
  const { settings } = dependencies;
  const logger = createLogger(settings.logLevel);
  const app = await NestFactory.create<NestFastifyApplication>(
    createRootModule(dependencies, extraModules),
    createFastifyAdapter(settings, logger),
    {
      logger: createNestLogger(logger),
      bodyParser: false,
      abortOnError: false,
    },
  );
  app.useGlobalInterceptors(new AdmissionInterceptor(app.get(Reflector)));
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(new PostgresIoAdapter(app));
  if (settings.allowedOrigins.length > 0) {
    app.enableCors({
      origin: settings.allowedOrigins,
      methods: '*',
      exposedHeaders: '*',
      maxAge: 3600,
    });
  }
  await compressLargeReplies(app.getHttpAdapter().getInstance());
  serveOpenApi(app);
  return app.init();
}
