import { APP_VERSION_PATTERN } from '@woolgather/domain/app-version';
import { existsSync } from 'node:fs';
import { booleanSchema } from '@woolgather/domain/validation/scalars';
import {
  defineCommaList,
  defineEnum,
  defineObject,
  makeOptional,
  setDefault,
  type Infer,
  type Schema,
} from '@woolgather/domain/validation/schema';
import Joi from 'joi';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Settings } from './core/settings.ts';

const DEFAULT_SETTINGS_PATH = '/etc/woolgather/server.env';

export const environmentSchema = defineObject({
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .message('{#label} must start with postgresql://'),
  DATABASE_POOL_SIZE: setDefault(Joi.number().integer().min(8), 12),
  SIGNING_SECRET: Joi.string().min(32),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .replace(/\/+$/, ''),
  SMTP_URL: Joi.string().uri({ scheme: ['smtp', 'smtps'] }),
  MAIL_FROM: Joi.string(),
  CONTACT_EMAIL: makeOptional(Joi.string().email({ tlds: false })),
  MEDIA_DIR: setDefault(Joi.string(), '.data/media'),
  S3_BUCKET: makeOptional(Joi.string()),
  S3_ACCESS_KEY_ID: makeOptional(Joi.string()),
  S3_SECRET_ACCESS_KEY: makeOptional(Joi.string()),
  S3_ENDPOINT: makeOptional(Joi.string().uri({ scheme: ['http', 'https'] })),
  S3_REGION: setDefault(Joi.string(), 'us-east-1'),
  APPLE_CLIENT_ID: makeOptional(Joi.string()),
  APPLE_TEAM_ID: makeOptional(Joi.string()),
  APPLE_KEY_ID: makeOptional(Joi.string()),
  APPLE_KEY_FILE: makeOptional(Joi.string()),
  HOST: setDefault(Joi.string(), '127.0.0.1'),
  PORT: setDefault(Joi.number().port(), 3000),
  METRICS_HOST: setDefault(Joi.string(), '127.0.0.1'),
  METRICS_PORT: makeOptional(Joi.number().port()),
  RUN_API: setDefault(booleanSchema, true),
  RUN_WORKER: setDefault(booleanSchema, true),
  SHUTDOWN_TIMEOUT_SECONDS: setDefault(
    Joi.number().integer().min(1).max(3600),
    60,
  ),
  TRUSTED_PROXIES: setDefault(defineCommaList(Joi.string().ip(), 100), [
    '127.0.0.0/8',
    '::1',
  ]),
  GUEST_REQUESTS_PER_MINUTE: setDefault(Joi.number().integer().min(1), 300),
  MIN_APP_VERSION: makeOptional(
    Joi.string()
      .pattern(APP_VERSION_PATTERN)
      .message('{#label} must be a version such as 1.1.0'),
  ),
  IOS_TEAM_ID: makeOptional(Joi.string().alphanum().length(10)),
  ANDROID_CERTIFICATE_FINGERPRINTS: makeOptional(
    defineCommaList(
      Joi.string()
        .uppercase()
        .pattern(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/)
        .message(
          '{#label} must be SHA-256 fingerprints, as keytool prints them',
        ),
      10,
    ),
  ),
  APP_STORE_URL: makeOptional(Joi.string().uri({ scheme: 'https' })),
  LOG_LEVEL: setDefault(
    defineEnum(['debug', 'info', 'warn', 'error', 'silent']),
    'info',
  ),
})
  .and('APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE')
  .and('S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY')
  .with('S3_ENDPOINT', 'S3_BUCKET')
  .label('environment');

export type Environment = Infer<typeof environmentSchema>;

/** Reads `process.env`, or exits with one line that names each invalid variable. */
export function readEnvironment<Variables>(
  schema: Schema<Variables>,
): Variables {
  const definedVariables = Object.entries(process.env).filter(
    ([, value]) => value !== '',
  );
  const { value, error } = schema.validate(
    Object.fromEntries(definedVariables),
    { abortEarly: false, stripUnknown: true },
  );
  if (error) {
    console.error(`Invalid settings: ${error.message}`);
    process.exit(1);
  }
  return value;
}

/** Reads the settings of the server and of the operator's commands. A variable in the environment overrides the file. */
export function readServerEnvironment(): Environment {
  const { SETTINGS_FILE } = process.env;
  const path = SETTINGS_FILE || DEFAULT_SETTINGS_PATH;
  if (SETTINGS_FILE || existsSync(path)) {
    try {
      process.loadEnvFile(path);
    } catch (error) {
      console.error(`Cannot read the settings: ${(error as Error).message}`);
      process.exit(1);
    }
  }
  return readEnvironment(environmentSchema);
}

export function toSettings(environment: Environment): Settings {
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    signingSecret: environment.SIGNING_SECRET,
    publicUrl: environment.PUBLIC_URL,
    contactEmail:
      environment.CONTACT_EMAIL ??
      parseAddresses(environment.MAIL_FROM, { flatten: true })[0].address,
    trustedProxies: environment.TRUSTED_PROXIES,
    allowedOrigins: [],
    guestRequestsPerMinute: environment.GUEST_REQUESTS_PER_MINUTE,
    minAppVersion: environment.MIN_APP_VERSION,
    iosTeamId: environment.IOS_TEAM_ID ?? environment.APPLE_TEAM_ID,
    androidCertificateFingerprints:
      environment.ANDROID_CERTIFICATE_FINGERPRINTS,
    appStoreUrl: environment.APP_STORE_URL,
    logLevel: environment.LOG_LEVEL,
  };
}
